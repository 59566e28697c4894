import type { PartialReason } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';

/** What kept a rep out of view. `picture`: the phone itself moved. */
export type Hidden = 'feet' | 'hands' | 'body' | 'picture';

/** What one movement was. It gets one result at most. */
export type RepResult = {
  minAngle: number;
  durationSec: number;
  /** The knees looked to be on the floor. That is often missed, so it can only prompt a question. */
  kneeling?: boolean;
} & (
  | { type: 'rep' }
  | {
      type: 'partial';
      reason: PartialReason;
      hidden?: Hidden;
      /** It was out of view, and what could be seen did not plainly go deep enough. */
      mayBeShallow?: boolean;
    }
);

/** `ready`: the top position was seen, so counting has begun. */
export type CounterEvent = RepResult | { type: 'ready' };

export type RepPhase = 'up' | 'down';

/** Who the trainee is, among the people tracked. */
export interface TraineeChoice {
  /** Null while they are out of view. */
  personId: PoseFrame['personId'] | null;
  /** Someone else has just done a rep while they did none, and it was not counted. */
  isContested: boolean;
}

/** What the counter makes of one frame. */
export interface Reading {
  /** The exercise's joints are tracked. */
  usable: boolean;
  /** The body is in the exercise's start position. */
  atTop: boolean;
  /** The body is in the exercise's posture, at the top or part of the way through a rep. */
  inPosition: boolean;
  /** The top is being held as work, as a plank is, and not as a rest on all fours. */
  holding: boolean;
  /** A deep rep has stopped short of the top. Straightening now still counts it. */
  stalled: boolean;
  phase: RepPhase;
  /** The smoothed angle that the thresholds apply to, or null when the frame is not usable. */
  angleDeg: number | null;
  /** 0 at the top threshold and 1 at the bottom one; more than 1 is deeper still. */
  depth: number;
  /** "Keep hips level" applies. It is already steady enough to show as it is. */
  hipsOutOfLine: boolean;
  events: CounterEvent[];
  /** Absent until someone has done a rep. */
  trainee?: TraineeChoice;
}

export interface RepCounter {
  /** A `trainee` that another exercise's counter chose overrules this one's own choice. */
  read(frame: PoseFrame, trainee?: TraineeChoice): Reading;
  /** Forgets any rep under way and waits for the top position again, as after a pause. */
  restart(): void;
}
