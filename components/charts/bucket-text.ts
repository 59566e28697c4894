import { EXERCISES } from '@/lib/exercises';
import { formatDay, formatDayRange, type DayStyle } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Bucket } from '@/lib/stats/buckets';
import type { Span, Unit } from '@/lib/stats/spans';
import type { PerExercise } from '@/lib/stats/tally';

export interface BucketChartProps {
  buckets: Bucket[];
  unit: Unit;
  exercises: readonly ExerciseId[];
}

const NAME_STYLES = { day: 'weekdayDate', month: 'monthYear', year: 'year' } as const;

export const spanName = ({ first, last }: Span, unit: Unit): string =>
  unit === 'week' ? formatDayRange(first, last) : formatDay(first, NAME_STYLES[unit]);

function axisStyle(unit: Unit, slots: number): DayStyle {
  if (unit === 'year') return 'year';
  if (unit === 'month') return slots <= 12 ? 'month' : 'shortMonthYear';
  return unit === 'day' && slots <= 7 ? 'weekday' : 'dayMonth';
}

export const axisLabels = (buckets: Bucket[], unit: Unit) => (slot: number) =>
  formatDay(buckets[slot].first, axisStyle(unit, buckets.length));

/** "Push-ups 40 · Squats 25" */
export const byExercise = (values: PerExercise<number>, exercises: readonly ExerciseId[]): string =>
  exercises.map((id) => `${EXERCISES[id].name} ${formatNumber(values[id])}`).join(' · ');
