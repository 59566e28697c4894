import type { SessionWithReps } from '@/lib/model/session';
import type { SessionStore } from '@/lib/storage/session-store';

/** Every session with its reps, newest first. */
export const readSets = async (store: SessionStore): Promise<SessionWithReps[]> =>
  (await store.withReps(await store.listSessions())).sets;
