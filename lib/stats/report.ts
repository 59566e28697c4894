import type { Session } from '@/lib/model/session';
import { bucketsOf } from './buckets';
import { FORM_SETS } from './form';
import type { Period } from './periods';
import type { SetRecord } from './records';
import { holds, sessionsIn, type Now } from './spans';
import { perExercise, tally } from './tally';
import { trendOf } from './trend';

/** Everything that Stats shows of one period. `records` are those of all `sessions`. */
export function reportOf(
  sessions: readonly Session[],
  records: readonly SetRecord[],
  period: Period,
  now: Now,
) {
  const within = sessionsIn(sessions, period);
  return {
    totals: tally(within),
    previous: period.previous && tally(sessionsIn(sessions, period.previous)),
    buckets: bucketsOf(within, period, period.unit, now),
    records: records.filter(({ session }) => holds(period, session.day)),
    trends: perExercise((exercise) => trendOf(sessions, exercise, period)),
    /** The sets whose rep events `formOf` needs. */
    formSets: within.slice(0, FORM_SETS),
  };
}

export type Report = ReturnType<typeof reportOf>;
