import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import type { Goal } from '@/lib/model/settings';
import { setsOf } from './best-set';

/** The first of `sets` that reaches a goal which has not been celebrated yet. */
export function goalReachedBy(
  goal: Goal | null | undefined,
  exercise: ExerciseId,
  sets: readonly Session[],
): Session | undefined {
  if (!goal || goal.celebrated) return undefined;
  return setsOf(sets, exercise, goal.variation).find((set) => countOf(set) >= goal.reps);
}
