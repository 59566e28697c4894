import type { Exercise } from '@/lib/exercises';
import {
  LIMB_JOINTS,
  SIDES,
  type Landmark,
  type Landmarks,
  type LimbJoint,
  type Side,
} from '@/lib/pose/frame';
import { distance, type Point } from '@/lib/pose/tracker/plane';
import { trackedSides } from './framing';
import { angleAt, angleAt3, distance3 } from './geometry';
import type { Weighted } from './smoother';

/** Keeps two wholly hidden sides from dividing by zero. */
const MIN_WEIGHT = 1e-3;

/** The body with its two sides merged into one. */
export type Profile = Record<LimbJoint, Point>;

/** What the camera shows of a body. Every number can be averaged over frames. */
export interface BodyView {
  pose: Profile;
  /** The working joint's angle in the picture, and in the model's 3D guess. */
  flatDeg: number;
  worldDeg: number;
  /** Pixels from the working limb's root to its tip: direct, and along the limb. */
  reach: number;
  length: number;
  /** Between torso and thigh, in 3D. */
  hipDeg: number;
  /** 0 when seen from the side, 1 from the front or the back. */
  frontness: number;
  /** The 3D angle on the side where it is straighter. */
  straighterDeg: number;
  /** 1 when the exercise's needed joints are tracked, or else 0. */
  usable: number;
  /** 0 to 1: how plainly the better working limb is seen. */
  clarity: number;
}

const profileOf = (pointOf: (joint: LimbJoint) => Point): Profile => ({
  Shoulder: pointOf('Shoulder'),
  Elbow: pointOf('Elbow'),
  Wrist: pointOf('Wrist'),
  Hip: pointOf('Hip'),
  Knee: pointOf('Knee'),
  Ankle: pointOf('Ankle'),
});

export function meanView(views: Weighted<BodyView>[]): BodyView {
  const total = views.reduce((sum, { weight }) => sum + weight, 0);
  function mean(key: Exclude<keyof BodyView, 'pose'>): number {
    let sum = 0;
    for (let i = 0; i < views.length; i++) sum += views[i].weight * views[i].value[key];
    return sum / total;
  }
  function meanOf(joint: LimbJoint, axis: keyof Point): number {
    let at = 0;
    for (let i = 0; i < views.length; i++) at += views[i].weight * views[i].value.pose[joint][axis];
    return at / total;
  }
  return {
    pose: profileOf((joint) => ({ x: meanOf(joint, 'x'), y: meanOf(joint, 'y') })),
    flatDeg: mean('flatDeg'),
    worldDeg: mean('worldDeg'),
    reach: mean('reach'),
    length: mean('length'),
    hipDeg: mean('hipDeg'),
    frontness: mean('frontness'),
    straighterDeg: mean('straighterDeg'),
    usable: mean('usable'),
    clarity: mean('clarity'),
  };
}

/** At the middle joint: in 3D, if the source gives that. */
export const worldAngleOf = ([root, hinge, tip]: Landmark[]): number =>
  root.world && hinge.world && tip.world
    ? angleAt3(hinge.world, root.world, tip.world)
    : angleAt(hinge, root, tip);

function frontnessOf({ leftShoulder, rightShoulder }: Landmarks): number {
  const [left, right] = [leftShoulder.world, rightShoulder.world];
  return left && right ? (distance(left, right) / distance3(left, right)) ** 2 : 0;
}

function viewOfSide(landmarks: Landmarks, side: Side, exercise: Exercise): Weighted<BodyView> {
  const at = (joint: LimbJoint) => landmarks[`${side}${joint}`];
  const limb = exercise.limb.map(at);
  const [root, hinge, tip] = limb;
  const worldDeg = worldAngleOf(limb);
  const presence = Math.min(root.confidence, hinge.confidence, tip.confidence);
  const clarity = Math.min(presence, ...limb.map(({ visibility = 1 }) => visibility));
  const value = {
    pose: profileOf(at),
    flatDeg: angleAt(hinge, root, tip),
    worldDeg,
    reach: distance(root, tip),
    length: distance(root, hinge) + distance(hinge, tip),
    hipDeg: worldAngleOf([at('Shoulder'), at('Hip'), at('Knee')]),
    frontness: frontnessOf(landmarks),
    straighterDeg: worldDeg,
    usable: 0,
    clarity,
  };
  return { value, weight: clarity ** 2 + MIN_WEIGHT * presence };
}

/**
 * Null when not even a shoulder or a hip is tracked. The sides are blended, not chosen, so that
 * nothing jumps when the better one changes.
 */
export function viewOf(landmarks: Landmarks, exercise: Exercise): BodyView | null {
  const isTracked = (joints: readonly LimbJoint[]) => trackedSides(landmarks, joints).length > 0;
  if (!isTracked(['Shoulder']) && !isTracked(['Hip'])) return null;
  const [left, right] = SIDES.map((side) => viewOfSide(landmarks, side, exercise));
  const view = meanView([left, right]);
  view.straighterDeg = Math.max(left.value.worldDeg, right.value.worldDeg);
  view.clarity = Math.max(left.value.clarity, right.value.clarity);
  view.usable = Number(isTracked(exercise.neededJoints));
  const { pose, flatDeg, worldDeg, hipDeg, frontness } = view;
  const places = LIMB_JOINTS.reduce((sum, joint) => sum + pose[joint].x + pose[joint].y, 0);
  return Number.isFinite(places + flatDeg + worldDeg + hipDeg + frontness) ? view : null;
}
