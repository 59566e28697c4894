import { daysBetween } from '@/lib/calendar/days';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import { countsOf, type PastWorkout } from './recent-workouts';

/** "Today", "Monday" within the last week, and the date before that. */
export function dayName(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today);
  if (daysAgo === 0) return 'Today';
  return formatDay(day, daysAgo < 7 ? 'weekdayName' : daysAgo < 300 ? 'dayMonth' : 'date');
}

/** "27 · 23 · 19" */
export const countsText = (counts: readonly number[]): string =>
  counts.map((count) => formatNumber(count)).join(' · ');

/** "Monday: 27 · 23 · 19" */
export const workoutText = (workout: PastWorkout, today: Day): string =>
  `${dayName(workout.day, today)}: ${countsText(countsOf(workout))}`;
