import type { Hidden } from '@/lib/counting/reading';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { PartialReason } from '@/lib/model/session';

export type Cue =
  | 'moveIntoFrame'
  | 'crowded'
  | 'getIntoPosition'
  | 'hipsLevel'
  | Exclude<PartialReason, 'outOfView'>
  | `${Hidden}Hidden`;

/** Something that the trainee should learn without looking at the phone. */
export type Signal =
  | { type: 'countdown'; secondsLeft: number }
  | { type: 'ready' }
  | { type: 'rep'; count: number; reachedTarget: boolean; passedBest: boolean }
  /** A correction, not a rep, brought the count to the target. */
  | { type: 'target' }
  /** A `warning` means that reps are not being counted. With `advice` they still are. */
  | { type: 'warning' | 'advice'; cue: Cue; exercise: ExerciseId }
  | { type: 'otherExercise'; exercise: ExerciseId }
  | { type: 'setClosed'; count: number }
  | { type: 'restOver'; targetReps: number | null }
  | { type: 'autoPaused' }
  | { type: 'timeUp' };

export type Emit = (signal: Signal) => void;
