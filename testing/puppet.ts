// A jointed body that is posed key by key, for movements that the drawn figure cannot make.
import type { ExerciseId } from '@/lib/model/exercise-id';
import {
  LIMB_JOINTS,
  SIDES,
  type Joint,
  type Landmarks,
  type LimbJoint,
  type PoseFrame,
} from '@/lib/pose/frame';
import { POSTURES } from '@/scripts/figure/posture';

const HALF_WIDTHS = [0.18, 0.18, 0.18, 0.1, 0.1, 0.1];
const PIXELS_PER_METRE = 200;

/** `[forwards, up, right]` in metres for each joint. */
export type Pose = Record<Joint, number[]>;
/** A name without a side sets both, and the third number defaults to the body's own width. */
export type Points = Partial<Record<Joint | LimbJoint, number[]>>;
/** The seconds that it takes to reach a pose. A null pose is an empty room. */
export type Key = [seconds: number, pose: Pose | null];

/** The head carries on the line of the torso, and faces forwards. */
function noseOf({ leftShoulder, rightShoulder, leftHip, rightHip }: Pose): number[] {
  const neck = leftShoulder.map((value, axis) => (value + rightShoulder[axis]) / 2);
  const [x, y] = neck.map((value, axis) => value - (leftHip[axis] + rightHip[axis]) / 2);
  return [neck[0] + 0.34 * x + 0.25 * y, neck[1] + 0.34 * y - 0.25 * x, neck[2]];
}

export function pose(points: Points, base: Points = {}): Pose {
  const entries = SIDES.flatMap((side) =>
    LIMB_JOINTS.map((joint, index) => {
      const name = `${side}${joint}` as const;
      const width = side === 'right' ? HALF_WIDTHS[index] : -HALF_WIDTHS[index];
      const [x, y, z = width] = (points[name] ?? points[joint] ?? base[name])!;
      return [name, [x, y, z]];
    }),
  );
  const limbs = Object.fromEntries(entries);
  return { ...limbs, nose: noseOf(limbs) };
}

/** The drawn figure's own pose at this angle of its measured joint. */
export function poseAt(exercise: ExerciseId, angleDeg: number): Pose {
  const posture = POSTURES[exercise](angleDeg, 0);
  return pose(
    Object.fromEntries(LIMB_JOINTS.map((name) => [name, [posture[name].x, posture[name].y]])),
  );
}

/** Keys that bend a joint from one angle to another, in steps that keep the bones' lengths. */
export const sweep = (
  at: (angleDeg: number) => Pose,
  fromDeg: number,
  toDeg: number,
  seconds = 1,
) =>
  Array.from({ length: 10 }, (_, index): Key => [
    seconds / 10,
    at(fromDeg + ((toDeg - fromDeg) * (index + 1)) / 10),
  ]);

export const bend = (
  exercise: ExerciseId,
  fromDeg: number,
  toDeg: number,
  seconds = 1,
  points: Points = {},
) => sweep((angleDeg) => pose(points, poseAt(exercise, angleDeg)), fromDeg, toDeg, seconds);

export const mapPose = (from: Pose, change: (point: number[], joint: Joint) => number[]) =>
  Object.fromEntries(
    Object.entries(from).map(([joint, point]) => [joint, change(point, joint as Joint)]),
  ) as Pose;

/** The pose in each frame, of a body that stays in `first` and in its last pose for a second. */
export function animate(first: Pose, keys: Key[], fps: number, offsetSec = 0): (Pose | null)[] {
  const poses: (Pose | null)[] = [];
  let [from, fromSec, timeSec]: [Pose | null, number, number] = [first, 0, offsetSec];
  for (const [seconds, to] of [[1, first], ...keys, [1, keys[keys.length - 1][1]]] as Key[]) {
    for (; timeSec < fromSec + seconds; timeSec += 1 / fps) {
      const toGo = 1 - (timeSec - fromSec) / seconds;
      poses.push(
        to &&
          mapPose(to, (point, joint) =>
            point.map((end, axis) => end + toGo * ((from ?? to)[joint][axis] - end)),
          ),
      );
    }
    [from, fromSec] = [to, fromSec + seconds];
  }
  return poses;
}

function landmarksOf(body: Pose, yawDeg: number): Landmarks {
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f((yawDeg * Math.PI) / 180));
  const entries = Object.entries(body).map(([joint, [x, y, z]]) => {
    const world = { x: x * cos - z * sin, y: -y, z: -(x * sin + z * cos) };
    const at = { x: 320 + world.x * PIXELS_PER_METRE, y: 440 + world.y * PIXELS_PER_METRE };
    return [joint, { ...at, confidence: 0.99, visibility: 0.99, world }];
  });
  return Object.fromEntries(entries);
}

/** Frames with no perspective. At a yaw of 0 the body is side on, and at 90 it faces the camera. */
export const perform = (
  first: Pose,
  keys: Key[],
  { fps = 15, yawDeg = 0, offsetSec = 0 } = {},
): PoseFrame[] =>
  animate(first, keys, fps, offsetSec).map((body, index) => ({
    timestampMs: 5e7 + 1000 * (offsetSec + index / fps),
    width: 640,
    height: 480,
    landmarks: body && landmarksOf(body, yawDeg),
  }));
