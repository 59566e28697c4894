// Every `sessions` here is newest first.
import { daysBetween } from '@/lib/calendar/days';
import { sessionsBetween } from '@/lib/calendar/session-order';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import { sum } from 'simple-statistics';
import { MAX_TARGET_REPS } from '@/lib/targets/typed-target';

/** After a longer break, matching the last day is enough. */
const STEP_UP_WITHIN_DAYS = 14;

/** The counts of one exercise's sets on one day, in the order in which they were done. */
export interface TrainingDay {
  day: Day;
  counts: number[];
}

const isSetOf = (exercise: ExerciseId, session: Session) =>
  session.exercise === exercise && countOf(session) > 0;

export function trainingOn(
  sessions: readonly Session[],
  exercise: ExerciseId,
  day: Day,
): TrainingDay {
  const sets = sessionsBetween(sessions, day, day).filter((set) => isSetOf(exercise, set));
  return { day, counts: sets.map(countOf).reverse() };
}

export function trainingBefore(
  sessions: readonly Session[],
  exercise: ExerciseId,
  day: Day,
): TrainingDay | null {
  const last = sessions.find((set) => set.day < day && isSetOf(exercise, set));
  return last ? trainingOn(sessions, exercise, last.day) : null;
}

/** One more than the same set of the last day, since a third set is no match for a first. */
export function suggestedTarget(today: TrainingDay, last: TrainingDay | null): number | null {
  const match = last?.counts[today.counts.length];
  const stepUp = last && daysBetween(last.day, today.day) <= STEP_UP_WITHIN_DAYS ? 1 : 0;
  const target = match === undefined ? today.counts.at(-1) : match + stepUp;
  return target === undefined ? null : Math.min(MAX_TARGET_REPS, target);
}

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
export const trainingText = ({ day, counts }: TrainingDay, today: Day): string =>
  `${dayName(day, today)}: ${countsText(counts)}`;

/** Today's sets against as many of the last day's, so that a first set is not "behind" three. */
export function comparison(today: TrainingDay, last: TrainingDay) {
  const sets = today.counts.length;
  const lead = sum(today.counts) - sum(last.counts.slice(0, sets));
  const standing =
    lead === 0
      ? 'Level with'
      : `${plural(Math.abs(lead), 'rep')} ${lead > 0 ? 'ahead of' : 'behind'}`;
  const span = sets > last.counts.length ? 'in all' : `after ${plural(sets, 'set')}`;
  return { lead, text: `${standing} ${dayName(last.day, today.day)} ${span}` };
}
