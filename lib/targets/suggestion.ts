import { sum } from 'simple-statistics';
import { daysBetween } from '@/lib/calendar/days';
import { countsOf, type PastWorkout, type RecentWorkouts } from './recent-workouts';
import { MAX_TARGET_REPS } from './typed-target';

/** The fewest whose median ignores one test, miscount or bad day. */
const WORKOUTS_COMPARED = 3;
/** A first set this close to the usual one is progress or tiredness, and not an exception. */
const ORDINARY_SHARE = 0.2;
/** Later sets follow a heavy or a light day this far. More than that is a test or a miscount. */
const DAY_SCALE = { min: 0.5, max: 1.25 };
/** Opening sets below this share of the usual best set are a warm-up. */
const WARM_UP_SHARE = 0.5;
/** A set so many times all other recent ones is a test or a miscount. */
const OUTLIER_RATIO = 3;
/** After a longer break, matching the usual is enough. */
const STEP_UP_WITHIN_DAYS = 14;

const MAX_PREVIEWED = 6;

type Sets = PastWorkout['sets'];

/** Of two, the lower, so that it is always a number that was done. */
const lowMedian = (values: readonly number[]): number | undefined =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];

function withoutOutlier(workouts: readonly PastWorkout[]): PastWorkout[] {
  const [top, second, third] = workouts.flatMap(countsOf).sort((a, b) => b - a);
  // Of two sets, the smaller may as well be a warm-up.
  const limit = third !== undefined && top > OUTLIER_RATIO * second ? second : Infinity;
  return workouts
    .map(({ day, sets }) => ({ day, sets: sets.filter(({ count }) => count <= limit) }))
    .filter(({ sets }) => sets.length > 0);
}

export function usualBestOf(earlier: readonly PastWorkout[]): number {
  const bests = withoutOutlier(earlier).map((workout) => Math.max(...countsOf(workout)));
  return lowMedian(bests.slice(0, WORKOUTS_COMPARED)) ?? 0;
}

/** The sets from the first that is no warm-up for someone whose best set is usually `usualBest`. */
export function afterWarmUp(sets: Sets, usualBest: number): Sets {
  const first = sets.findIndex(({ count }) => count >= WARM_UP_SHARE * usualBest);
  return first < 0 ? [] : sets.slice(first);
}

const totalOf = (sets: Sets) => sum(sets.map(({ count }) => count));

/** The set that would follow `done`, going by `workouts`. Undefined if none of them got so far. */
function expectedAfter(done: Sets, workouts: readonly Sets[]): number | undefined {
  const at = done.length;
  const compared = workouts.filter((sets) => sets.length > at).slice(0, WORKOUTS_COMPARED);
  if (at > 0) {
    const scaleOf = (sets: Sets) => totalOf(done) / totalOf(sets.slice(0, at));
    const limited = (scale: number) => Math.min(DAY_SCALE.max, Math.max(DAY_SCALE.min, scale));
    return lowMedian(compared.map((sets) => sets[at].count * limited(scaleOf(sets))));
  }
  const firsts = compared.map(([{ count }]) => count);
  const usual = lowMedian(firsts);
  return usual && Math.abs(firsts[0] - usual) <= ORDINARY_SHARE * usual ? firsts[0] : usual;
}

/** A set without a target is held to what the workouts before it would have suggested. */
const metItsTargets = ([last, ...before]: readonly Sets[]): boolean =>
  last.every(
    ({ count, targetReps }, at) =>
      count >= (targetReps ?? Math.floor(expectedAfter(last.slice(0, at), before) ?? 0)),
  );

/** A target for each set of the current workout, from the workouts before it. */
export function createSuggestions({ current, earlier }: RecentWorkouts) {
  const usualBest = usualBestOf(earlier);
  const workouts = withoutOutlier(earlier)
    .map(({ sets }) => afterWarmUp(sets, usualBest))
    .filter((sets) => sets.length > 0);
  const stepsUp =
    workouts.length > 0 &&
    daysBetween(earlier[0].day, current.day) <= STEP_UP_WITHIN_DAYS &&
    metItsTargets(workouts);

  /** The set just done again, unless it stands far above the usual best or today's others. */
  function beyondTheUsual(done: Sets): number | undefined {
    const counts = done.map(({ count }) => count);
    const usual = usualBest || lowMedian(counts);
    return counts.length > 0 && usual
      ? Math.min(counts[counts.length - 1], DAY_SCALE.max * usual)
      : undefined;
  }

  /** For the set that follows the saved ones and these. Null for a first set ever. */
  function next(unsaved: readonly number[] = []): number | null {
    const sets = [...current.sets, ...unsaved.map((count) => ({ count, targetReps: null }))];
    const done = afterWarmUp(sets, usualBest);
    const expected = expectedAfter(done, workouts) ?? beyondTheUsual(done);
    if (expected === undefined) return null;
    // The first set takes the step, and the others follow it in proportion.
    const stepped = done.length === 0 ? expected + 1 : Math.ceil(expected - 1e-9);
    return Math.min(MAX_TARGET_REPS, stepsUp ? stepped : Math.round(expected));
  }

  /** The next set's target, and those of the sets that usually follow it. */
  function remaining(): number[] {
    const usualSets = lowMedian(workouts.slice(0, WORKOUTS_COMPARED).map(({ length }) => length));
    const left = (usualSets ?? 0) - afterWarmUp(current.sets, usualBest).length;
    const targets: number[] = [];
    for (let target = next(); target !== null; target = next(targets)) {
      if (targets.push(target) >= Math.min(left, MAX_PREVIEWED)) break;
    }
    return targets;
  }

  return { next, remaining };
}
