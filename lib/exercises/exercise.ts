import type { ExerciseId } from '@/lib/model/exercise-id';
import type { LimbJoint } from '@/lib/pose/frame';

interface Words {
  /** Where to put the phone. */
  placementHint: string;
  /** The cue for a rep that did not reach the top. */
  straightenCue: string;
  phases: { up: string; down: string };
  /** What to try when no rep gets deep enough. */
  easierVersion: string;
}

export interface Drawings {
  /** The start position, in centimetres, with a margin. Each part is a line with round ends. */
  outline: {
    width: number;
    height: number;
    parts: readonly (readonly [path: string, thickness: number])[];
  };
  /** A side view on a canvas of 120 by 84. */
  pictogram: { head: readonly [x: number, y: number]; trunk: string; limbs: string };
}

export interface Exercise {
  id: ExerciseId;
  /** "Push-ups" */
  name: string;
  words: Words;
  drawings: Drawings;
  /** Holding the start position is work, as a plank is, so it keeps a set open. */
  topIsEffort: boolean;
  /** A frame is usable when all of these are seen on one side of the body. */
  neededJoints: readonly LimbJoint[];
  /** The working limb, from the body outwards. Its middle joint is the one measured. */
  limb: readonly [root: LimbJoint, hinge: LimbJoint, tip: LimbJoint];
  downBelowDeg: number;
  upAboveDeg: number;
  /** The model's 3D angle understates this joint's bend, so reach alone says how bent it is. */
  timidIn3D: boolean;
  /** At the top, these joints are between these heights above the limb's tip, in limb lengths. */
  startPosture: readonly { joint: LimbJoint; minHeight: number; maxHeight?: number }[];
  /** A planted tip may seem to lift by this share of the body's descent. Wrists are the vaguer. */
  maxTipLift: number;
  /** A joint that the limb carries down and up with it. */
  carriedJoint?: LimbJoint;
  /** The exercise is done standing, so this joint does not rest on the floor. */
  freeJoint?: LimbJoint;
  /** Both limbs work alike: their outer halves point within this angle of each other. */
  maxSplayDeg?: number;
  /** The hips must stay straighter than this, or a cue shows. */
  bodyLineAboveDeg?: number;
}
