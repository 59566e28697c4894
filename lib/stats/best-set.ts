import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import type { Variation } from '@/lib/model/variation';

export const setsOf = (sessions: readonly Session[], exercise: ExerciseId, variation: Variation) =>
  sessions.filter((set) => set.exercise === exercise && set.variation === variation);

/** The most reps in one set, or 0 without any. */
export const bestSetOf = (
  sessions: readonly Session[],
  exercise: ExerciseId,
  variation: Variation,
): number =>
  setsOf(sessions, exercise, variation).reduce((best, set) => Math.max(best, countOf(set)), 0);

/** That of the exercise's newest set, or Full without any. */
export const lastVariationOf = (sessions: readonly Session[], exercise: ExerciseId): Variation =>
  sessions.find((set) => set.exercise === exercise)?.variation ?? 'full';
