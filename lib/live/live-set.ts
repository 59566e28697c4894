import type { Hidden } from '@/lib/counting/reading';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { noPartials, type Session } from '@/lib/model/session';
import { counts, isPartial, type Attempt, type PartialAttempt } from './attempt';
import type { Moment } from './stopwatch';

export const MAX_ACTIVE_SECONDS = 3600;
/** So many attempts are a set even if none of them counted. Fewer may be getting up or down. */
export const ATTEMPTS_OF_A_SET = 3;

/** A set that is not saved yet. Every change makes a new object. */
export interface LiveSet {
  id: string;
  exercise: ExerciseId;
  targetReps: number | null;
  start: Moment;
  /** When it closed or, while it is open, lately. */
  end: Moment;
  /** In a workout of several sets, the time after the last rep is rest. */
  endsAtLastRep: boolean;
  attempts: readonly Attempt[];
  /** The sum of the +1 and −1 taps. */
  corrections: number;
}

export const shownCount = ({ attempts, corrections }: LiveSet): number =>
  Math.max(0, attempts.filter(counts).length + corrections);

export const partialsOf = ({ attempts }: LiveSet): PartialAttempt[] => attempts.filter(isPartial);

export function partialTally(set: LiveSet): Session['partials'] {
  const tally = noPartials();
  for (const { reason } of partialsOf(set)) tally[reason] += 1;
  return tally;
}

/** All that kept reps of the set out of view. */
export const hiddenIn = (set: LiveSet): Hidden[] => [
  ...new Set(partialsOf(set).flatMap(({ hidden }) => hidden ?? [])),
];

/** The partial reps that are not in the count. */
export const addableCount = ({ attempts }: LiveSet): number =>
  attempts.length - attempts.filter(counts).length;

export const isWorthKeeping = (set: LiveSet): boolean =>
  shownCount(set) > 0 || addableCount(set) >= ATTEMPTS_OF_A_SET;

/** Where the set's duration ends. */
export function finishOf({ attempts, end, endsAtLastRep }: LiveSet): Moment {
  const lastRep = attempts.filter(counts).at(-1) ?? attempts.at(-1);
  return endsAtLastRep && lastRep ? lastRep.at : end;
}

export const corrected = (set: LiveSet, by: 1 | -1): LiveSet =>
  shownCount(set) + by < 0 ? set : { ...set, corrections: set.corrections + by };

export const withPartialsAdded = (set: LiveSet): LiveSet => ({
  ...set,
  attempts: set.attempts.map((attempt) =>
    isPartial(attempt) ? { ...attempt, added: true } : attempt,
  ),
});
