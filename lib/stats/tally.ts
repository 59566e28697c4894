// Every list of sessions in this folder is newest first, as the store keeps it.
import type { Day } from '@/lib/model/day';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';

export type PerExercise<Value> = Record<ExerciseId, Value>;

export function perExercise<Value>(make: (exercise: ExerciseId) => Value): PerExercise<Value> {
  const values = {} as PerExercise<Value>;
  for (const exercise of EXERCISE_IDS) values[exercise] = make(exercise);
  return values;
}

export interface Tally {
  reps: number;
  sets: number;
  /** Of the `timedSets` alone, which are those that the camera counted. */
  activeSeconds: number;
  timedSets: number;
  /** Reps a set; 0 without sets. */
  averageSet: number;
  activeDays: number;
  repsOf: PerExercise<number>;
}

export function tally(sessions: readonly Session[]): Tally {
  const repsOf = perExercise(() => 0);
  let reps = 0;
  let activeSeconds = 0;
  let timedSets = 0;
  let activeDays = 0;
  let day: Day | undefined;

  for (const session of sessions) {
    const count = countOf(session);
    reps += count;
    repsOf[session.exercise] += count;
    activeSeconds += session.activeSeconds ?? 0;
    if (session.activeSeconds !== null) timedSets++;
    if (session.day !== day) activeDays++;
    day = session.day;
  }

  const sets = sessions.length;
  const averageSet = sets > 0 ? reps / sets : 0;
  return { reps, sets, activeSeconds, timedSets, averageSet, activeDays, repsOf };
}
