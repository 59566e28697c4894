import type { Exercise } from '@/lib/exercises';
import { SIDES, type Landmark, type Landmarks, type LimbJoint, type Side } from '@/lib/pose/frame';
import { trackedSides } from './framing';
import { angleAt, angleAt3, distance, distance3, type Vector } from './geometry';

const JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;
/** Keeps two wholly hidden sides from dividing by zero. */
const MIN_WEIGHT = 1e-3;

/** The body with its two sides merged into one. */
export type Profile = Record<LimbJoint, Vector>;

/** What the camera shows of a body. Every number can be averaged over frames. */
export interface Sighting {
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

const worldAngle = ([root, hinge, tip]: Landmark[]) =>
  root.world && hinge.world && tip.world && angleAt3(hinge.world, root.world, tip.world);

function frontnessOf({ leftShoulder, rightShoulder }: Landmarks): number {
  const [left, right] = [leftShoulder.world, rightShoulder.world];
  return left && right ? (distance(left, right) / distance3(left, right)) ** 2 : 0;
}

function sightSide(landmarks: Landmarks, side: Side, exercise: Exercise) {
  const limb = exercise.limb.map((joint) => landmarks[`${side}${joint}`]);
  const [root, hinge, tip] = limb;
  const trunk = [landmarks[`${side}Shoulder`], landmarks[`${side}Hip`], landmarks[`${side}Knee`]];
  const flatDeg = angleAt(hinge, root, tip);
  const worldDeg = worldAngle(limb) ?? flatDeg;
  const row = [
    flatDeg,
    worldDeg,
    distance(root, tip),
    distance(root, hinge) + distance(hinge, tip),
    worldAngle(trunk) ?? angleAt(trunk[1], trunk[0], trunk[2]),
  ];
  for (const joint of JOINTS)
    row.push(landmarks[`${side}${joint}`].x, landmarks[`${side}${joint}`].y);
  const presence = Math.min(root.confidence, hinge.confidence, tip.confidence);
  const clarity = Math.min(
    presence,
    root.visibility ?? 1,
    hinge.visibility ?? 1,
    tip.visibility ?? 1,
  );
  return { row, worldDeg, clarity, weight: clarity ** 2 + MIN_WEIGHT * presence };
}

/**
 * A frame's sighting as a row of numbers, or null when not even a shoulder or a hip is tracked.
 * The sides are blended, not chosen, so that nothing jumps when the better one changes.
 */
export function sight(landmarks: Landmarks, exercise: Exercise): number[] | null {
  const isTracked = (joints: readonly LimbJoint[]) => trackedSides(landmarks, joints).length > 0;
  if (!isTracked(['Shoulder']) && !isTracked(['Hip'])) return null;
  const [left, right] = SIDES.map((side) => sightSide(landmarks, side, exercise));
  const share = right.weight / (left.weight + right.weight);
  const row = left.row.map((value, index) => value + share * (right.row[index] - value));
  row.push(
    frontnessOf(landmarks),
    Math.max(left.worldDeg, right.worldDeg),
    Number(isTracked(exercise.neededJoints)),
    Math.max(left.clarity, right.clarity),
  );
  return row.every(Number.isFinite) ? row : null;
}

export function sightingOf(row: number[]): Sighting {
  let at = 0;
  const next = () => row[at++];
  const point = () => ({ x: next(), y: next() });
  return {
    flatDeg: next(),
    worldDeg: next(),
    reach: next(),
    length: next(),
    hipDeg: next(),
    pose: {
      Shoulder: point(),
      Elbow: point(),
      Wrist: point(),
      Hip: point(),
      Knee: point(),
      Ankle: point(),
    },
    frontness: next(),
    straighterDeg: next(),
    usable: next(),
    clarity: next(),
  };
}
