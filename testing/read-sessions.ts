import type { SessionWithReps } from '@/lib/model/session';
import type { SessionStore } from '@/lib/storage/session-store';

/** Every session with its reps, newest first, in the shape in which they were saved. */
export async function readSets(store: SessionStore): Promise<SessionWithReps[]> {
  const workouts: SessionWithReps[] = [];
  for (const session of await store.listSessions()) {
    const events = await store.getRepEvents(session.id);
    const reps = events.map(({ tSeconds, minAngle, durationSec }) => ({
      tSeconds,
      minAngle,
      durationSec,
    }));
    workouts.push({ session, reps });
  }
  return workouts;
}
