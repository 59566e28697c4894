import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import { dayNumberOf } from '../day-number';

/** Reps on a day, which is given by its number. */
export interface DayReps {
  at: number;
  reps: number;
}

/** `reps` is the best of its sets. */
export interface TrainingDay extends DayReps {
  sets: number[];
}

// Good and bad days differ by a share of the count, so days are compared on a logarithmic scale.
// The offset keeps one rep from looking like a leap to someone who does two.
export const OFFSET_REPS = 3;
export const scaled = (reps: number) => Math.log(reps + OFFSET_REPS);

/** Oldest first. */
export function trainingDaysOf(sessions: readonly Session[], exercise: ExerciseId): TrainingDay[] {
  const days: TrainingDay[] = [];
  let day;
  for (let index = sessions.length - 1; index >= 0; index--) {
    const session = sessions[index];
    const reps = session.exercise === exercise ? countOf(session) : 0;
    if (reps === 0) continue;
    if (session.day !== day) days.push({ at: dayNumberOf((day = session.day)), reps, sets: [] });
    const latest = days[days.length - 1];
    latest.sets.push(reps);
    if (reps > latest.reps) latest.reps = reps;
  }
  return days;
}

export const stepsOf = (values: number[]) =>
  values.slice(1).map((value, index) => value - values[index]);

/** Where `size` days around `index` start. Near an end they lie more to the other side. */
export const windowStart = (index: number, size: number, length: number) =>
  Math.max(0, Math.min(index - (size >> 1), length - size));
