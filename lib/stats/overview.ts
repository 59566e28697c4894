import type { Session } from '@/lib/model/session';
import { bucketsOf } from './buckets';
import { presentOf, sessionsIn, shiftBy, spanAround, spanOfHistory, type Now } from './spans';
import { streaksOf } from './streaks';
import { strengthLineOf } from './strength/line';
import { verdictOf } from './strength/verdict';
import { perExercise, tally } from './tally';

export const RECENT_WEEKS = 8;

/** The figures at the top of Stats, which no period or filter changes. */
export function overviewOf(sessions: readonly Session[], now: Now) {
  const history = spanOfHistory(sessions, now.today);
  const present = presentOf(history, now.today);
  const soFar = sessionsIn(sessions, { first: history.first, last: present });
  const lines = perExercise((exercise) => strengthLineOf(soFar, exercise));
  const week = spanAround(now.today, 'week', now);
  const recent = { first: shiftBy(week.first, 1 - RECENT_WEEKS, 'week'), last: week.last };
  return {
    history,
    present,
    lines,
    verdicts: perExercise((exercise) => verdictOf(lines[exercise], now.today)),
    allTime: tally(sessions),
    thisMonth: tally(sessionsIn(sessions, spanAround(now.today, 'month', now))),
    streaks: streaksOf(sessions, now),
    weeks: bucketsOf(sessions, recent, 'week', now),
  };
}

export type Overview = ReturnType<typeof overviewOf>;
