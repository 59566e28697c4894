import type { Hidden } from '@/lib/counting/reading';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { noPartials, type Session } from '@/lib/model/session';
import type { Variation } from '@/lib/model/variation';
import {
  counts,
  isDeepPartial,
  isFull,
  isPartial,
  startOf,
  type Attempt,
  type PartialAttempt,
} from './attempt';
import type { TimePoint } from './stopwatch';

export const MAX_ACTIVE_SECONDS = 3600;
/** So many attempts are a set even if none of them counted. Fewer may be getting up or down. */
export const ATTEMPTS_OF_A_SET = 3;
/** One full rep may be someone sitting down, or reaching for a bottle. */
export const REPS_OF_A_SET = 2;

/** Attempts at one exercise that follow each other, not saved yet. Every change makes a new object. */
export interface LiveSet {
  id: string;
  exercise: ExerciseId;
  variation: Variation;
  targetReps: number | null;
  /** False while it may be no set: a lone rep, or another exercise than the one chosen. */
  confirmed: boolean;
  /** Its duration runs from its first rep to its last, and not from `start` to `end`. */
  timedByReps: boolean;
  start: TimePoint;
  /** Its last change or, for a set that runs by the timer, the timer's last reading. */
  end: TimePoint;
  attempts: readonly Attempt[];
  /** The sum of the +1 and −1 taps. */
  corrections: number;
}

export const shownCount = ({ attempts, corrections }: LiveSet): number =>
  Math.max(0, attempts.filter(counts).length + corrections);

/** Save would store it as it is. */
export const willBeSaved = (set: LiveSet): boolean => set.confirmed && shownCount(set) > 0;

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
export const addableOf = ({ attempts }: LiveSet): Attempt[] =>
  attempts.filter((attempt) => !counts(attempt));

/** Something was done in it, so it is shown and checkpointed until the trainee lets it go. */
export const hasReps = (set: LiveSet): boolean =>
  set.confirmed
    ? shownCount(set) > 0 || addableOf(set).length >= ATTEMPTS_OF_A_SET
    : set.attempts.some(isFull) || set.attempts.length >= ATTEMPTS_OF_A_SET;

/** The two ends of the set's duration. */
export function spanOf({ attempts, start, end, timedByReps }: LiveSet): [TimePoint, TimePoint] {
  const reps = attempts.some(counts) ? attempts.filter(counts) : attempts;
  return timedByReps && reps.length > 0
    ? [startOf(reps[0]), reps[reps.length - 1].at]
    : [start, end];
}

export const corrected = (set: LiveSet, by: 1 | -1): LiveSet =>
  shownCount(set) + by < 0 ? set : { ...set, corrections: set.corrections + by };

export const withPartialsAdded = (set: LiveSet, added = addableOf(set)): LiveSet => ({
  ...set,
  attempts: set.attempts.map((attempt) =>
    added.includes(attempt) ? { ...attempt, addedBy: 'trainee' } : attempt,
  ),
});

/** The set as it is once the trainee keeps it. One at 0 takes its deep partial reps, or else all. */
export function kept(set: LiveSet): LiveSet {
  if (shownCount(set) > 0) return set;
  const deep = addableOf(set).filter(isDeepPartial);
  return withPartialsAdded(set, deep.length > 0 ? deep : undefined);
}

/** It would not be saved, though it holds a full rep or a run of deep partial ones. */
export const deservesAsking = (set: LiveSet): boolean =>
  !willBeSaved(set) &&
  ((!set.confirmed && set.attempts.some(isFull)) ||
    (set.confirmed ? addableOf(set) : set.attempts).filter(isDeepPartial).length >=
      ATTEMPTS_OF_A_SET);
