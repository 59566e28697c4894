// What tells an exercise from other movements that bend the same joint. An exercise's definition
// sets limits on these measures. Most are medians over the lowest part of the movement.
import { mean, median } from 'simple-statistics';
import type { Exercise, ShapeLimit } from '@/lib/exercises/exercise';
import { SIDES, type LimbJoint, type Side } from '@/lib/pose/frame';
import { along, angleAt3, cross, distance, dot, minus, minus3, mix, type Vector } from './geometry';
import { isUsable, lowStepsOf, travelOf, type Movement, type Step } from './movement';
import { TUNING } from './tuning';

/** Within about 25° of facing the camera. */
const HEAD_ON = 0.8;
/** How much smaller a body looks once it has sat back, 2.5 m from the camera. */
const MAX_RECEDING = 1.15;
const ORIGIN = { x: 0, y: 0, z: 0 };

/** In 3D. Without 3D points it has no length, and an angle to it is no number. */
const boneOf = ({ landmarks }: Step, side: Side, from: LimbJoint, to: LimbJoint) =>
  minus3(landmarks[`${side}${to}`].world ?? ORIGIN, landmarks[`${side}${from}`].world ?? ORIGIN);

const widthOf = ({ landmarks }: Step) => distance(landmarks.leftShoulder, landmarks.rightShoulder);

export type Shape = ReturnType<typeof shapeOf>;

export function shapeOf(movement: Movement, exercise: Exercise) {
  const [root, hinge, tip] = exercise.limb;
  const { start, bottom, end, up } = movement;
  const low = lowStepsOf(movement, exercise);
  const whileLow = (measure: (step: Step) => number) => median(low.map(measure));
  const betweenSides = (measure: (step: Step, side: Side) => number) =>
    mix(TUNING.farSideTrust, 1, start.frontness) *
    whileLow((step) => Math.abs(measure(step, 'left') - measure(step, 'right')));
  const rise = (from: Vector, to: Vector) => along(minus(to, from), up);
  const across = (from: Vector, to: Vector) => cross(minus(to, from), up) / dot(up, up);
  const aboveFloor = (point: Vector) => rise(start.pose[tip], point);
  const sink = Math.max(
    Number.EPSILON,
    whileLow(({ pose }) => rise(pose[root], start.pose[root])),
  );
  const torsoHeight =
    whileLow(({ pose }) => rise(pose.Hip, pose.Shoulder)) /
    rise(start.pose.Hip, start.pose.Shoulder);
  const torso = minus(start.pose.Shoulder, start.pose.Hip);
  const standsInPicture = Math.abs(up.x) > Math.abs(up.y) && -torso.y > Math.abs(torso.x);
  const footHeight =
    isUsable(start) && isUsable(end)
      ? Math.min(aboveFloor(start.pose.Ankle), aboveFloor(start.pose.Knee))
      : Infinity;

  return {
    lowSec: (low[low.length - 1].seenMs - low[0].seenMs) / 1000,
    /** How far the limb's root goes down. */
    sink,
    /** How far its root or tip ends from where it began. */
    drift: Math.max(travelOf(movement, root, end), travelOf(movement, tip, end)),
    /** How far the working joint bends from its straightest. */
    bendDeg: Math.max(start.angleDeg, end.angleDeg) - movement.minAngleDeg,

    /** How far the tips go down with the body, and how far they move at all, against `sink`. */
    tipSink: -whileLow(({ pose }) => aboveFloor(pose[tip])) / sink,
    tipSlip: whileLow((step) => travelOf(movement, tip, step)) / sink,
    /** How far the shoulders go sideways, against how far they go down. */
    sway:
      whileLow(({ pose }) => Math.abs(across(start.pose.Shoulder, pose.Shoulder))) / bottom.drop,

    /** Heights above the planted tip. */
    hingeHeight: whileLow(({ pose }) => rise(pose[tip], pose[hinge])),
    handHeight: whileLow(({ landmarks }) =>
      Math.min(aboveFloor(landmarks.leftWrist), aboveFloor(landmarks.rightWrist)),
    ),
    /**
     * For someone who stands in the picture with the limb held out, how far the feet are from the
     * plane of the tips. On the floor, seen by a phone on its side, they are close to it.
     */
    wallGap: standsInPicture ? footHeight : 0,
    /** Between arm and torso at the top, in 3D. */
    shoulderDeg: mean(
      SIDES.map((side) =>
        angleAt3(
          ORIGIN,
          boneOf(start, side, 'Shoulder', 'Wrist'),
          boneOf(start, side, 'Shoulder', 'Hip'),
        ),
      ),
    ),
    /** How far folded hips are above the shoulders at the top. */
    pike: Math.min(
      ...[start, end].map(({ pose, hipDeg }) =>
        hipDeg < TUNING.foldedBelowDeg ? rise(pose.Shoulder, pose.Hip) : 0,
      ),
    ),
    /** How much more upright the limb's upper half stands than its lower half. */
    propped: whileLow(
      ({ pose }) => rise(pose[hinge], pose[root]) - Math.abs(rise(pose[tip], pose[hinge])),
    ),
    /** The share of its height at the top that the torso keeps. */
    torsoHeight,
    /** The same as seen from the front, allowing for shoulders that come nearer or go further. */
    uprightness:
      start.frontness > HEAD_ON
        ? torsoHeight * Math.min(MAX_RECEDING, widthOf(start) / whileLow(widthOf))
        : 0,
    /** How far the shoulders are in front of the ankles, the way that the knees point. */
    balance:
      Math.sign(across(bottom.pose.Hip, bottom.pose.Knee)) *
      whileLow(({ pose }) => across(pose.Ankle, pose.Shoulder)),

    /** How the two sides differ, in 3D: in the slope of the limb's upper half, and in its bend. */
    slopeGapDeg: betweenSides((step, side) =>
      angleAt3(ORIGIN, boneOf(step, side, root, hinge), { ...up, z: 0 }),
    ),
    bendGapDeg: betweenSides((step, side) =>
      angleAt3(ORIGIN, boneOf(step, side, hinge, root), boneOf(step, side, hinge, tip)),
    ),

    /** How the end differs from the start: hips more folded, and knees lower. */
    hipFoldDeg: start.hipDeg - end.hipDeg,
    kneeDrop: rise(end.pose.Knee, start.pose.Knee),
  };
}

/** A measure that is no number breaks no limit. */
export const breaks = (
  shape: Shape,
  { measure, min = -Infinity, max = Infinity, afterSec = 0 }: ShapeLimit,
): boolean => shape.lowSec >= afterSec && (shape[measure] < min || shape[measure] > max);
