import { monthOf } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import { itemsOf, type Documents, type OpenDocument } from './documents';
import { sessionCodec } from './formats';
import { monthKey } from './keys';

/** So many rows of the largest size stay under 1 MB: no later edit can overfill a key. */
const SESSIONS_PER_KEY = 180;
/** Past this, it is the storage that fails and not a key. */
const MAX_UNREAD_KEYS = 2;

/** The keys of a month, or of all months, in order. */
export type Month = readonly OpenDocument<Session>[];

/** Newest first. Of a session that is in two keys, the later key's copy holds. */
export function sessionsIn(months: Month): Session[] {
  const byId = new Map<string, Session>();
  for (const session of itemsOf(months)) byId.set(session.id, session);
  return [...byId.values()].reverse().sort(newestFirst);
}

/**
 * A move to another month that was cut off leaves a session in two keys, and so does a save that
 * was repeated while its first key was unreadable. Keeps only the copies among `sessions`.
 */
export async function removeOtherCopies(months: Month, sessions: readonly Session[]) {
  if (itemsOf(months).length === sessions.length) return;
  const kept = new Set(sessions);
  await removeWhere(months, (session) => !kept.has(session));
}

const roomIn = ({ writeError, items }: OpenDocument<Session>) =>
  writeError ? 0 : Math.max(0, SESSIONS_PER_KEY - items.length);

/** A month's keys, with enough new ones for `roomFor` more sessions. */
export async function openMonth(documents: Documents, month: string, roomFor = 0): Promise<Month> {
  const parts: OpenDocument<Session>[] = [];
  let unreadKeys = 0;
  // A key that failed to read may turn out not to exist, which leaves a gap to look past.
  for (let missingInARow = 0; missingInARow <= MAX_UNREAD_KEYS || roomFor > 0;) {
    const part = await documents.open(monthKey(month, parts.length + 1), sessionCodec);
    parts.push(part);
    roomFor -= roomIn(part);
    missingInARow = part.exists ? 0 : missingInARow + 1;
    if (part.writeError && ++unreadKeys > MAX_UNREAD_KEYS) throw part.writeError;
  }
  return parts;
}

export const idsIn = (month: Month) => new Set(itemsOf(month).map(({ id }) => id));

/** Undefined if the month does not hold it. Throws if a key that could not be read may. */
export function findSession(month: Month, id: string): Session | undefined {
  const session = itemsOf(month).findLast((other) => other.id === id);
  const unread = month.find(({ writeError }) => writeError);
  if (!session && unread) throw unread.writeError;
  return session;
}

/** Replaces the sessions that the month holds, and adds the others where there is room. */
export async function putSessions(month: Month, sessions: readonly Session[]): Promise<void> {
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const held = idsIn(month);
  const toAdd = [...byId.values()].filter(({ id }) => !held.has(id));
  for (const part of month) {
    const added = toAdd.splice(0, roomIn(part));
    if (added.length === 0 && !part.items.some(({ id }) => byId.has(id))) continue;
    await part.write([...part.items.map((old) => byId.get(old.id) ?? old), ...added]);
  }
}

async function removeWhere(month: Month, isRemoved: (session: Session) => boolean) {
  // An emptied key stays, because a month's keys are found by counting up.
  for (const part of month) if (part.items.some(isRemoved)) await part.removeWhere(isRemoved);
}

/** Throws if a key that could not be read may hold one of them. */
export async function removeSessions(month: Month, ids: readonly string[]): Promise<void> {
  const held = new Set(ids.filter((id) => findSession(month, id)));
  await removeWhere(month, ({ id }) => held.has(id));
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
