import { monthOf } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import { monthKey } from './keys';
import { sessionCodec } from './formats';
import { itemsOf, type Shelf, type Slot } from './shelf';

/** So many rows of the largest size stay under 1 MB: no later edit can overfill a key. */
const SESSIONS_PER_KEY = 180;
/** Past this, it is the storage that fails and not a key. */
const MAX_LOCKED_KEYS = 2;

/** The keys of a month, or of all months, in order. */
type Month = readonly Slot<Session>[];

/** Newest first. */
export function sessionsIn(slots: Month): Session[] {
  const byId = new Map<string, Session>();
  // A save repeated while its first key was unreadable is also in a later key, which wins.
  for (const session of itemsOf(slots)) byId.set(session.id, session);
  return [...byId.values()].reverse().sort(newestFirst);
}

const roomIn = ({ lock, items }: Slot<Session>) =>
  lock ? 0 : Math.max(0, SESSIONS_PER_KEY - items.length);

/** Reads a month afresh, so that a write keeps what another browser tab has saved. */
export async function openMonth(shelf: Shelf, month: string, roomFor = 0): Promise<Month> {
  const slots: Slot<Session>[] = [];
  let lockedKeys = 0;
  // A key that failed to read may turn out not to exist, which leaves a gap to look past.
  for (let missingInARow = 0; missingInARow <= MAX_LOCKED_KEYS || roomFor > 0;) {
    const slot = await shelf.open(monthKey(month, slots.length + 1), sessionCodec);
    slots.push(slot);
    roomFor -= roomIn(slot);
    missingInARow = slot.exists ? 0 : missingInARow + 1;
    if (slot.lock && ++lockedKeys > MAX_LOCKED_KEYS) throw slot.lock;
  }
  return slots;
}

/** Undefined if the month does not hold it. Throws if a key that could not be read may. */
export function findSession(month: Month, id: string): Session | undefined {
  const session = itemsOf(month).findLast((other) => other.id === id);
  const locked = month.find(({ lock }) => lock);
  if (!session && locked) throw locked.lock;
  return session;
}

/** Replaces the sessions that the month holds, and adds the others where there is room. */
export async function putSessions(month: Month, sessions: readonly Session[]): Promise<void> {
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const held = new Set(itemsOf(month).map(({ id }) => id));
  const toAdd = [...byId.values()].filter(({ id }) => !held.has(id));
  for (const slot of month) {
    const added = toAdd.splice(0, roomIn(slot));
    if (added.length === 0 && !slot.items.some(({ id }) => byId.has(id))) continue;
    await slot.write([...slot.items.map((old) => byId.get(old.id) ?? old), ...added]);
  }
}

export async function dropSession(month: Month, id: string): Promise<void> {
  if (!findSession(month, id)) return;
  for (const slot of month) {
    const others = slot.items.filter((other) => other.id !== id);
    // An emptied key stays, because a month's keys are found by counting up.
    if (others.length < slot.items.length) await slot.write(others);
  }
}

/** The items of each month, in the order in which the months first appear. */
export function byMonth<Item>(items: readonly Item[], dayOfItem: (item: Item) => Day) {
  const months = new Map<string, Item[]>();
  for (const item of items) {
    const month = monthOf(dayOfItem(item));
    if (!months.has(month)) months.set(month, []);
    months.get(month)!.push(item);
  }
  return months;
}
