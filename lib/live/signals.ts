import type { PartialReason } from '@/lib/model/session';

export type Cue = 'moveIntoFrame' | 'getIntoPosition' | 'hipsLevel' | PartialReason;

/** Something that the trainee should learn without looking at the phone. */
export type Signal =
  | { type: 'countdown'; secondsLeft: number }
  | { type: 'ready' }
  | { type: 'rep'; count: number; reachedTarget: boolean }
  /** A correction, not a rep, brought the count to the target. */
  | { type: 'target' }
  | { type: 'cue'; cue: Cue }
  | { type: 'autoPaused' }
  | { type: 'timeUp' };

export type Emit = (signal: Signal) => void;
