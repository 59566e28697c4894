import type { Session } from '@/lib/model/session';
import { dayNumberOf } from './day-number';
import type { Now } from './spans';

export interface Streak {
  /** Consecutive active days or weeks that end with the present one or the one before. */
  current: number;
  longest: number;
  /** The present day or week already counts. */
  kept: boolean;
}

const THURSDAY = 4;
/** After this many days in a row, someone is training daily. */
const DAILY_HABIT = 7;

/** `active` descends, and may repeat a number or pass `present`. */
function streakIn(active: readonly number[], present: number): Streak {
  const streak = { current: 0, longest: 0, kept: false };
  let run = 0;
  active.forEach((number, index) => {
    if (number === active[index - 1]) return;
    run = number === active[index - 1] - 1 ? run + 1 : 1;
    if (run > streak.longest) streak.longest = run;
    if (number === present) streak.kept = true;
    if (number === present || number === present - streak.current - (streak.kept ? 0 : 1)) {
      streak.current++;
    }
  });
  return streak;
}

export function streaksOf(sessions: readonly Session[], { today, weekStartsOn }: Now) {
  const activeDays: number[] = [];
  let reached;
  for (const { day } of sessions)
    if (day !== reached) activeDays.push(dayNumberOf((reached = day)));

  const present = dayNumberOf(today);
  const weekOf = (day: number) => Math.floor((day + THURSDAY - weekStartsOn) / 7);
  const day = streakIn(activeDays, present);
  const week = streakIn(activeDays.map(weekOf), weekOf(present));

  const firstWeek = weekOf(present) - week.current + (week.kept ? 1 : 0);
  const daysInWeeks = activeDays.filter((at) => at <= present && weekOf(at) >= firstWeek).length;
  const takesRestDays = daysInWeeks > day.current && day.current < DAILY_HABIT;
  /** `leading` is the one that describes this trainee's habit. */
  return { day, week, leading: takesRestDays ? ('week' as const) : ('day' as const) };
}

export type Streaks = ReturnType<typeof streaksOf>;
