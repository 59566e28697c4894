import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';

/**
 * The most reps of `exercise` in one session, or 0 without any. With `before`, an ISO instant,
 * only sessions that started earlier count: a set with more reps than that is a new best.
 */
export function bestSetOf(
  sessions: readonly Session[],
  exercise: ExerciseId,
  before?: string,
): number {
  let best = 0;
  for (const session of sessions) {
    if (session.exercise === exercise && (before === undefined || session.startedAt < before)) {
      best = Math.max(best, countOf(session));
    }
  }
  return best;
}
