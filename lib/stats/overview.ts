import type { Session } from '@/lib/model/session';
import { sessionsIn, spanAround, spanOfHistory, type Now } from './spans';
import { streaksOf } from './streaks';
import { tally } from './tally';

/** The figures of Stats that no period or filter changes. */
export function overviewOf(sessions: readonly Session[], now: Now) {
  const history = spanOfHistory(sessions, now.today);
  return {
    history,
    /** Sets from a clock that was ahead. They are in `allTime`, but in no period. */
    future: sessions.filter(({ day }) => day > history.last),
    allTime: tally(sessions),
    thisMonth: tally(sessionsIn(sessions, spanAround(now.today, 'month', now))),
    streaks: streaksOf(sessions, now),
  };
}

export type Overview = ReturnType<typeof overviewOf>;
