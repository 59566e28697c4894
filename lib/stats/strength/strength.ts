import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import { dayNumberOf } from '../day-number';
import { outlierAmong, trainingDaysOf } from './training-days';
import { verdictOf } from './verdict';

/** What the sets of one exercise and variation show on `today`. Later ones are left out. */
export function strengthOf(sets: readonly Session[], today: Day) {
  const soFar = sets.filter(({ day }) => day <= today);
  const outlier = outlierAmong(soFar);
  const days = trainingDaysOf(soFar.filter((set) => set !== outlier));
  return { days, outlier, verdict: days.length > 0 ? verdictOf(days, dayNumberOf(today)) : null };
}

export type Strength = ReturnType<typeof strengthOf>;
