import { shownCount, willBeSaved, type LiveSet } from './live-set';
import type { Plan } from './plan';

/** Tells, once a set, that it has reached its target, and that it has passed the best set. */
export function createMilestones({ bestSets }: Plan) {
  const reachedTarget = new Set<string>();
  const passedBest = new Set<string>();
  const isFirstTime = (ids: Set<string>, { id }: LiveSet) => !ids.has(id) && Boolean(ids.add(id));

  return {
    justReachedTarget: (set: LiveSet): boolean =>
      shownCount(set) >= (set.targetReps ?? Infinity) && isFirstTime(reachedTarget, set),

    justPassedBest(set: LiveSet, workout: readonly LiveSet[]): boolean {
      if (!bestSets) return false;
      const rivals = workout.filter(
        (other) => other.id !== set.id && other.exercise === set.exercise && willBeSaved(other),
      );
      const best = Math.max(bestSets[set.exercise] ?? 0, ...rivals.map(shownCount));
      // The first rep of a first set passes nothing.
      return best > 0 && shownCount(set) > best && isFirstTime(passedBest, set);
    },
  };
}
