import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';

/** The most reps of `exercise` in one set, or 0 without any. */
export const bestSetOf = (sessions: readonly Session[], exercise: ExerciseId): number =>
  sessions.reduce(
    (best, session) => (session.exercise === exercise ? Math.max(best, countOf(session)) : best),
    0,
  );
