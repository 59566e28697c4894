import { isFull, startOf, type Attempt } from './attempt';

/** Reps of one set follow each other more closely than this; getting down and up again does not. */
const MAX_GAP_MS = 8000;
/** One squat may be someone sitting down. */
const REPS_TO_PROVE = 2;

/** Attempts at one exercise that follow each other, and belong to no set yet. */
export type Streak = readonly Attempt[];

/** It holds enough full reps in a row to be this exercise, whichever one was expected. */
export function isProven(streak: Streak): boolean {
  let inARow = 0;
  return streak.some((attempt) => (inARow = isFull(attempt) ? inARow + 1 : 0) >= REPS_TO_PROVE);
}

/** After a gap the streak begins anew. A proven one is kept, since it is on offer. */
export function extended(streak: Streak, attempt: Attempt): Streak {
  const last = streak.at(-1);
  const follows = last && startOf(attempt).activeMs - last.at.activeMs <= MAX_GAP_MS;
  return follows || isProven(streak) ? [...streak, attempt] : [attempt];
}
