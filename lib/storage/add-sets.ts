import { newestFirst } from '@/lib/calendar/session-order';
import type { Session, SessionWithReps } from '@/lib/model/session';
import { byMonth } from './months';
import type { SessionStore } from './session-store';
import { createYielder } from './slices';

export interface AddedSets {
  added: number;
  /** Sets whose id was stored already. */
  known: number;
  /** Storage failed partway. What was added stays, and another run adds the rest. */
  stopped?: { remaining: number; error: unknown };
}

/** Stores those of `sets` that are not among `stored`, and lets the screen answer meanwhile. */
export async function addMissingSets(
  store: SessionStore,
  stored: readonly Session[],
  sets: readonly SessionWithReps[],
): Promise<AddedSets> {
  const byId = new Map(sets.map((set) => [set.session.id, set]));
  const known = stored.filter(({ id }) => byId.delete(id)).length;
  const missing = [...byId.values()].sort((a, b) => newestFirst(a.session, b.session));
  const yieldIfDue = createYielder();
  let added = 0;
  try {
    // The latest months first, in case not all of them fit.
    for (const itsSets of byMonth(missing, ({ session }) => session.day).values()) {
      added += (await store.saveSessions(itsSets.reverse())).length;
      await yieldIfDue();
    }
    return { added, known };
  } catch (error) {
    return { added, known, stopped: { remaining: missing.length - added, error } };
  }
}
