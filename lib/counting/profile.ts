import type { Landmarks, LimbJoint, Side } from '@/lib/pose/frame';
import type { Exercise } from '@/lib/exercises';
import { trackedSides } from './framing';
import { angleAt3, type Vector } from './geometry';

/** The body with its two sides merged into one. */
export type Profile = Record<LimbJoint, Vector>;

/** The body at one instant, smoothed. */
export interface Moment {
  timeMs: number;
  angleDeg: number;
  /** The angle between the two forearms or shins. */
  splayDeg: number;
  pose: Profile;
}

export interface SideShare {
  side: Side;
  /** The shares of one frame add up to 1. */
  share: number;
}

/** Keeps two wholly hidden sides from dividing by zero. */
const MIN_WEIGHT = 1e-3;

/**
 * How far to believe each tracked side: the better its working limb is seen, the more. Blending,
 * not choosing, means that nothing jumps when the better side changes in the middle of a rep.
 */
export function sideShares(landmarks: Landmarks, exercise: Exercise): SideShare[] {
  const sides = trackedSides(landmarks, exercise.neededJoints);
  const weights = sides.map((side) => {
    const seen = exercise.limb.map((joint) => landmarks[`${side}${joint}`].visibility ?? 1);
    return Math.min(...seen) ** 2 + MIN_WEIGHT;
  });
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return sides.map((side, index) => ({ side, share: weights[index] / total }));
}

const JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'] as const;

/** The merged joints as x, y, x, y and so on, which is the form that is smoothed. */
export function mergeSides(landmarks: Landmarks, shares: SideShare[]): number[] {
  const coordinates = new Array<number>(2 * JOINTS.length).fill(0);
  for (const { side, share } of shares) {
    JOINTS.forEach((joint, index) => {
      const { x, y } = landmarks[`${side}${joint}`];
      coordinates[2 * index] += share * x;
      coordinates[2 * index + 1] += share * y;
    });
  }
  return coordinates;
}

export function profileOf(coordinates: number[]): Profile {
  const profile: Partial<Profile> = {};
  JOINTS.forEach((joint, index) => {
    profile[joint] = { x: coordinates[2 * index], y: coordinates[2 * index + 1] };
  });
  return profile as Profile;
}

/** 0 unless both sides are tracked in three dimensions. */
export function splayOf(landmarks: Landmarks, shares: SideShare[], exercise: Exercise): number {
  const [, hinge, tip] = exercise.limb;
  const [first, second] = shares.map(({ side }) => {
    const from = landmarks[`${side}${tip}`].world;
    const to = landmarks[`${side}${hinge}`].world;
    return from && to && { x: to.x - from.x, y: to.y - from.y, z: to.z - from.z };
  });
  return first && second ? angleAt3({ x: 0, y: 0, z: 0 }, first, second) : 0;
}
