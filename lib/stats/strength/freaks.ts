// Tells sets that say little of strength, such as a miscount or an easy day, from the rest.
import { quantile } from 'simple-statistics';
import {
  OFFSET_REPS,
  scaled,
  stepsOf,
  windowStart,
  type DayReps,
  type TrainingDay,
} from './training-days';

/** A set is a freak this many standard deviations from the usual, within these factors. */
const FREAK = { deviations: 5, minFactor: 1.35, maxFactor: 2.5 };
/** A third of the gaps between normal values are under 0.61 standard deviations. */
const SMALL_GAP = { share: 1 / 3, deviations: 0.61 };
/** The usual level is the third best of two weeks' training, so an easy week does not lower it. */
const USUAL = { rank: 3, daysAround: 7, minTrainingDays: 7 };

/** How many times above or below the usual level a set of this trainee's is a freak. */
export function freakFactorOf(days: TrainingDay[]): number {
  const steps = stepsOf(days.map(({ reps }) => scaled(reps))).map(Math.abs);
  const noise = quantile(steps, SMALL_GAP.share) / SMALL_GAP.deviations;
  return Math.max(FREAK.minFactor, Math.min(FREAK.maxFactor, Math.exp(FREAK.deviations * noise)));
}

/** Each day's usual level, by its neighbours. */
export function usualLevels(days: TrainingDay[]): number[] {
  const latest = days[days.length - 1].at;
  // One sorted window slides along, since a fresh sort for each day is slow on a phone.
  const sorted: number[] = [];
  let [start, end] = [0, 0];
  return days.map(({ at }, index) => {
    const nearest = windowStart(index, USUAL.minTrainingDays, days.length);
    const from = Math.min(at, latest - USUAL.daysAround) - USUAL.daysAround;
    const to = at + USUAL.daysAround;
    while (end < days.length && (end < nearest + USUAL.minTrainingDays || days[end].at <= to)) {
      const { reps } = days[end++];
      let place = sorted.length;
      for (; place > 0 && sorted[place - 1] < reps; place--) sorted[place] = sorted[place - 1];
      sorted[place] = reps;
    }
    while (start < nearest && days[start].at < from)
      sorted.splice(sorted.indexOf(days[start++].reps), 1);
    return sorted[Math.min(USUAL.rank - 1, sorted.length >> 1)];
  });
}

export interface BelievedSet extends DayReps {
  expected: number;
}

/** Each day's best set among those within `factor` of what was expected, if it has one. */
export function believedSets(
  days: TrainingDay[],
  expected: number[],
  factor: number,
): BelievedSet[] {
  const believed: BelievedSet[] = [];
  for (let index = 0; index < days.length; index++) {
    const { at, reps: best, sets } = days[index];
    const level = expected[index] + OFFSET_REPS;
    const ceiling = level * factor - OFFSET_REPS;
    const reps = best <= ceiling ? best : Math.max(0, ...sets.filter((set) => set <= ceiling));
    if (reps > 0 && reps >= level / factor - OFFSET_REPS) {
      believed.push({ at, reps, expected: expected[index] });
    }
  }
  return believed;
}
