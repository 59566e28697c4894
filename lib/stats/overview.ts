import type { Session } from '@/lib/model/session';
import { bucketsOf } from './buckets';
import { sessionsIn, shiftBy, spanAround, type Now } from './spans';
import { perExercise, tally } from './tally';
import { trendOf } from './trend';

export const RECENT_WEEKS = 8;

/** The figures at the top of Stats, which no period or filter changes. */
export function overviewOf(sessions: readonly Session[], now: Now) {
  const week = spanAround(now.today, 'week', now);
  const recent = { first: shiftBy(week.first, 1 - RECENT_WEEKS, 'week'), last: week.last };
  return {
    allTime: tally(sessions),
    thisMonth: tally(sessionsIn(sessions, spanAround(now.today, 'month', now))),
    weeks: bucketsOf(sessions, recent, 'week', now),
    trends: perExercise((exercise) => trendOf(sessions, exercise, recent)),
  };
}

export type Overview = ReturnType<typeof overviewOf>;
