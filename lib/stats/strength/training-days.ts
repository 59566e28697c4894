import { countOf, type Session } from '@/lib/model/session';
import { dayNumberOf } from '../day-number';

/** Reps that were done on a day, which is given by its number. */
export interface DayReps {
  at: number;
  reps: number;
}

/** `reps` is the best of the day's sets, and `total` their sum. */
export interface TrainingDay extends DayReps {
  total: number;
}

/** A set may be a miscount when it is this far above all of several others. */
const OUTLIER = { factor: 2, reps: 10, otherSets: 3 };

export function outlierAmong(sets: readonly Session[]): Session | undefined {
  if (sets.length <= OUTLIER.otherSets) return undefined;
  const top = sets.reduce((best, set) => (countOf(set) > countOf(best) ? set : best));
  const next = sets.reduce((best, set) => (set === top ? best : Math.max(best, countOf(set))), 0);
  return countOf(top) > Math.max(OUTLIER.factor * next, next + OUTLIER.reps) ? top : undefined;
}

/** Oldest first. */
export function trainingDaysOf(sets: readonly Session[]): TrainingDay[] {
  const days: TrainingDay[] = [];
  for (let index = sets.length - 1; index >= 0; index--) {
    const { day } = sets[index];
    if (day !== sets[index + 1]?.day) days.push({ at: dayNumberOf(day), reps: 0, total: 0 });
    const latest = days[days.length - 1];
    latest.reps = Math.max(latest.reps, countOf(sets[index]));
    latest.total += countOf(sets[index]);
  }
  return days.filter(({ reps }) => reps > 0);
}

/** Of equals, the latest. There must be a day. */
export const bestOf = (days: readonly DayReps[]): DayReps =>
  days.reduce((best, day) => (day.reps >= best.reps ? day : best));

/** The best of each `size` days that had training, counted from day `origin`. */
export function bestOfEach(size: number, days: readonly DayReps[], origin = days[0].at): DayReps[] {
  const blockOf = ({ at }: DayReps) => Math.floor((at - origin) / size);
  const bests: DayReps[] = [];
  for (const day of days) {
    const best = bests[bests.length - 1];
    if (!best || blockOf(best) !== blockOf(day)) bests.push(day);
    else if (day.reps > best.reps) bests[bests.length - 1] = day;
  }
  return bests;
}
