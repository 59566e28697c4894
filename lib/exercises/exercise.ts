import type { ExerciseId } from '@/lib/model/exercise-id';
import type { LimbJoint } from '@/lib/pose/frame';

interface Words {
  /** Where to put the phone. */
  placementHint: string;
  /** Added to it while the phone is upright. */
  uprightHint?: string;
  /** What to do when the feet are out of view, and there is no room to step back. */
  smallRoomHint: string;
  /** The cue for a rep that did not reach the top. */
  straightenCue: string;
  phases: { up: string; down: string };
  /** What to try when no rep gets deep enough. */
  easierVersion: string;
}

/** The start position, in centimetres, with a margin. Each part is a line with round ends. */
export interface Outline {
  width: number;
  height: number;
  parts: readonly (readonly [path: string, thickness: number])[];
}

export interface Drawings {
  outline: Outline;
  /** As seen from the head, where that takes less room. */
  headOnOutline?: Outline;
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
  topIsWork: boolean;
  /** A frame is usable when all of these are seen on one side of the body. */
  neededJoints: readonly LimbJoint[];
  /** The working limb, from the body outwards. Its middle joint is the one measured. */
  limb: readonly [root: LimbJoint, hinge: LimbJoint, tip: LimbJoint];
  downBelowDeg: number;
  upAboveDeg: number;
  /** Shoulders that sink this many metres show a deep rep, when the limb itself does not. */
  deepSinkM: number;
  /**
   * For a joint whose bend the model understates: the limb's shortening is believed more and more
   * from the first angle down, and alone below the second.
   */
  reachTrust?: { fromDeg: number; wholeDeg: number };
  /** At the top, these joints are between these heights above the limb's tip, in limb lengths. */
  startPosture: readonly { joint: LimbJoint; minHeight: number; maxHeight?: number }[];
  /** The hips must stay straighter than this, or a cue shows. */
  bodyLineAboveDeg?: number;
}
