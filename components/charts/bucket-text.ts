import { EXERCISES } from '@/lib/exercises';
import { formatDay, type DayStyle } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Bucket } from '@/lib/stats/buckets';
import { spanAround, type Now, type Span, type Unit } from '@/lib/stats/spans';
import type { PerExercise } from '@/lib/stats/tally';

/** Completes "749 reps": "on Wed 6 Jan", "this week", "in the week of 28 Dec", "in May 2026". */
export function during({ first, last }: Span, unit: Unit, now: Now): string {
  const whole = spanAround(first, unit, now);
  if (first === whole.first && first <= now.today && now.today <= last)
    return unit === 'day' ? 'today' : `this ${unit}`;
  if (first === last) return `on ${formatDay(first, 'weekdayDate')}`;
  if (first !== whole.first || last !== whole.last) {
    return `from ${formatDay(first, 'dayMonth')} to ${formatDay(last)}`;
  }
  if (unit === 'week') return `in the week of ${formatDay(first, 'dayMonth')}`;
  return `in ${formatDay(first, unit === 'year' ? 'year' : 'monthYear')}`;
}

function axisStyle(unit: Unit, slots: number): DayStyle {
  if (unit === 'year') return 'year';
  // Twelve months that end today touch thirteen.
  if (unit === 'month') return slots <= 13 ? 'month' : 'shortMonthYear';
  return unit === 'day' && slots <= 7 ? 'weekday' : 'dayMonth';
}

export const axisLabels = (buckets: Bucket[], unit: Unit) => (slot: number) =>
  formatDay(buckets[slot].first, axisStyle(unit, buckets.length));

/** "Push-ups 40 · Squats 25" */
export const byExercise = (values: PerExercise<number>, exercises: readonly ExerciseId[]): string =>
  exercises.map((id) => `${EXERCISES[id].name} ${formatNumber(values[id])}`).join(' · ');
