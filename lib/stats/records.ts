import { countOf, type Session } from '@/lib/model/session';

/** A set with more reps than any of its exercise and variation that began before it. */
export interface SetRecord {
  session: Session;
  reps: number;
  /** The best until then; 0 for a first set. */
  previous: number;
}

const categoryOf = ({ exercise, variation }: Session) => `${exercise} ${variation}`;

// Instants are stored in UTC at one length, so their text sorts as they do.
const earliestFirst = (a: Session, b: Session) =>
  a.startedAt < b.startedAt ? -1 : a.startedAt > b.startedAt ? 1 : 0;

/** The few sets that may be records, so that a whole history need not be sorted. */
function contendersIn(sessions: readonly Session[]): Session[] {
  const leaders: Partial<Record<string, Session>> = {};
  const contenders: Session[] = [];
  for (let index = sessions.length - 1; index >= 0; index--) {
    const session = sessions[index];
    const leader = leaders[categoryOf(session)];
    if (!leader || countOf(session) > countOf(leader)) leaders[categoryOf(session)] = session;
    else if (leader.startedAt <= session.startedAt) continue;
    contenders.push(session);
  }
  return contenders;
}

/** Latest first. Sets are ordered by instant, since after a flight west the day can go back. */
export function recordsOf(sessions: readonly Session[]): SetRecord[] {
  const best: Partial<Record<string, number>> = {};
  const records: SetRecord[] = [];
  for (const session of contendersIn(sessions).sort(earliestFirst)) {
    const reps = countOf(session);
    const previous = best[categoryOf(session)] ?? 0;
    if (reps > previous) {
      records.push({ session, reps, previous });
      best[categoryOf(session)] = reps;
    }
  }
  return records.reverse();
}

/** The records among `sets`, latest first. The answer is the same before and after they are saved. */
export function recordsAmong(sets: readonly Session[], history: readonly Session[]): SetRecord[] {
  const ids = new Set(sets.map(({ id }) => id));
  const others = history.filter(({ id }) => !ids.has(id));
  return recordsOf([...sets.slice().reverse(), ...others]).filter(({ session }) =>
    ids.has(session.id),
  );
}
