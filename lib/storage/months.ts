import { monthOf } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import type { Session } from '@/lib/model/session';
import { monthKey, MONTH_PREFIX } from './keys';
import { sessionRows } from './rows';
import type { SessionRef } from './session-store';
import type { Shelf, Slot } from './shelf';

/** So many rows of the largest size stay under 1 MB: no later edit can overfill a key. */
const SESSIONS_PER_KEY = 180;
/** Past this, it is the storage that fails and not a key. */
const MAX_LOCKED_KEYS = 2;

export async function readAllSessions(shelf: Shelf): Promise<Session[]> {
  const byId = new Map<string, Session>();
  // A save repeated while its first key was unreadable is also in a later key, which wins.
  for (const session of await shelf.readAll(MONTH_PREFIX, sessionRows))
    byId.set(session.id, session);
  return [...byId.values()].reverse().sort(newestFirst);
}

interface Month {
  /** The keys that hold the session. */
  holding: Slot<Session>[];
  /** Where it would be added. */
  withRoom: Slot<Session>;
  /** Some key could not be read, and may hold it too. */
  partlyLocked: boolean;
}

/** Reads a session's month afresh, so that a write keeps what another browser tab has saved. */
export async function openMonthOf(shelf: Shelf, { id, day }: SessionRef): Promise<Month> {
  const slots: Slot<Session>[] = [];
  let lockedKeys = 0;
  // A key that failed to read may turn out not to exist, which leaves a gap to look past.
  for (let missingInARow = 0; missingInARow <= MAX_LOCKED_KEYS;) {
    const slot = await shelf.open(monthKey(monthOf(day), slots.length + 1), sessionRows);
    slots.push(slot);
    missingInARow = slot.exists ? 0 : missingInARow + 1;
    if (slot.locked && ++lockedKeys > MAX_LOCKED_KEYS) throw new Error('Storage cannot be read.');
  }

  return {
    holding: slots.filter(({ items }) => items.some((session) => session.id === id)),
    withRoom: slots.filter(({ locked, items }) => !locked && items.length < SESSIONS_PER_KEY)[0],
    partlyLocked: lockedKeys > 0,
  };
}

export async function putSession({ holding, withRoom }: Month, session: Session): Promise<void> {
  if (holding.length === 0) return withRoom.write([...withRoom.items, session]);
  for (const slot of holding) {
    await slot.write(slot.items.map((other) => (other.id === session.id ? session : other)));
  }
}

export async function dropSession({ holding, partlyLocked }: Month, id: string): Promise<void> {
  if (holding.length === 0 && partlyLocked) throw new Error('The session cannot be read.');
  // An emptied key stays, because a month's keys are found by counting up.
  for (const slot of holding) await slot.write(slot.items.filter((other) => other.id !== id));
}
