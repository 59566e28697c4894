import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';

const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

/** By day first, so that a day's sessions stay together after travel across time zones. */
export const newestFirst = (a: Session, b: Session): number =>
  descending(a.day, b.day) || descending(a.startedAt, b.startedAt);

/** Binary search: `holds` must be false for a prefix of the list and true for the rest. */
function firstIndexWhere(sessions: readonly Session[], holds: (session: Session) => boolean) {
  let low = 0;
  let high = sessions.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(sessions[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The sessions from day `first` to day `last` inclusive, out of a list that is newest first. */
export const sessionsBetween = (sessions: readonly Session[], first: Day, last: Day): Session[] =>
  sessions.slice(
    firstIndexWhere(sessions, ({ day }) => day <= last),
    firstIndexWhere(sessions, ({ day }) => day < first),
  );

/** A copy of a newest-first list, with the session in its place or in that of its older version. */
export function withSession(sessions: readonly Session[], session: Session): Session[] {
  const next = sessions.filter(({ id }) => id !== session.id);
  const place = firstIndexWhere(next, (other) => newestFirst(session, other) <= 0);
  next.splice(place, 0, session);
  return next;
}
