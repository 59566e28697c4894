import type { Session } from '@/lib/model/session';
import { bucketsOf } from './buckets';
import type { Period } from './periods';
import type { SetRecord } from './records';
import { holds, sessionsIn, type Now } from './spans';
import { tally } from './tally';

/** Everything that Stats shows of one period. `records` are those of all `sessions`. */
export function reportOf(
  sessions: readonly Session[],
  records: readonly SetRecord[],
  period: Period,
  now: Now,
) {
  const sets = sessionsIn(sessions, period);
  const previousSets = period.previous ? sessionsIn(sessions, period.previous) : [];
  return {
    sets,
    previousSets,
    totals: tally(sets),
    previous: period.previous && tally(previousSets),
    buckets: bucketsOf(sets, period, period.unit, now),
    records: records.filter(({ session }) => holds(period, session.day)),
  };
}

export type Report = ReturnType<typeof reportOf>;
