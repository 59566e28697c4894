import { countOf, type Session } from '@/lib/model/session';
import { perExercise } from './tally';

/** A set with more reps than any before it. */
export interface SetRecord {
  session: Session;
  reps: number;
  /** The best until then; 0 for the first set of an exercise. */
  previous: number;
}

/** Newest first. */
export function recordsOf(sessions: readonly Session[]): SetRecord[] {
  const best = perExercise(() => 0);
  const records: SetRecord[] = [];
  for (let index = sessions.length - 1; index >= 0; index--) {
    const session = sessions[index];
    const reps = countOf(session);
    if (reps > best[session.exercise]) {
      records.push({ session, reps, previous: best[session.exercise] });
      best[session.exercise] = reps;
    }
  }
  return records.reverse();
}
