import type { ExerciseId } from '@/lib/model/exercise-id';
import type { LimbJoint } from '@/lib/pose/frame';

export interface Exercise {
  id: ExerciseId;
  /** "Push-ups" */
  name: string;
  /** Where to put the phone. */
  placementHint: string;
  /** The cue for a rep that did not reach the top. */
  straightenCue: string;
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

export const EXERCISES: Record<ExerciseId, Exercise> = {
  pushup: {
    id: 'pushup',
    name: 'Push-ups',
    placementHint: 'Side view: put the phone low, about two metres away.',
    straightenCue: 'Straighten your arms',
    neededJoints: ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Ankle'],
    limb: ['Shoulder', 'Elbow', 'Wrist'],
    downBelowDeg: 90,
    upAboveDeg: 155,
    timidIn3D: true,
    // Standing or dipping, the hips are level with the hands; hanging, the knees are far "above".
    startPosture: [
      { joint: 'Hip', minHeight: 0.2 },
      { joint: 'Knee', minHeight: -0.25, maxHeight: 2 },
    ],
    maxTipLift: 0.7,
    bodyLineAboveDeg: 150,
  },
  squat: {
    id: 'squat',
    name: 'Squats',
    placementHint: 'Front or side view: prop the phone about two metres away.',
    straightenCue: 'Stand tall',
    neededJoints: ['Hip', 'Knee', 'Ankle'],
    limb: ['Hip', 'Knee', 'Ankle'],
    downBelowDeg: 100,
    upAboveDeg: 160,
    timidIn3D: false,
    // The torso continues the line of legs at full length, and the hands are off the floor.
    startPosture: [
      { joint: 'Shoulder', minHeight: 1.2, maxHeight: 2.3 },
      { joint: 'Wrist', minHeight: 0.4 },
    ],
    maxTipLift: 0.3,
    carriedJoint: 'Shoulder',
    freeJoint: 'Wrist',
    // A wide squat's shins are up to 45° apart, and a lunge's about 90°.
    maxSplayDeg: 60,
  },
};
