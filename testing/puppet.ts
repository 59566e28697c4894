// A jointed body that is posed key by key, for movements that the drawn figure cannot make.
import { SIDES } from '@/lib/pose/frame';
import { POSTURES } from '@/scripts/figure/posture';

const JOINTS = ['Shoulder', 'Elbow', 'Wrist', 'Hip', 'Knee', 'Ankle'];
const HALF_WIDTHS = [0.18, 0.18, 0.18, 0.1, 0.1, 0.1];
const PIXELS_PER_METRE = 200;

/**
 * A pose is `[forwards, up, right]` in metres for each joint. A name without a side sets both,
 * and the third number defaults to the body's own width.
 */
export function pose(points, base = {}) {
  const entries = SIDES.flatMap((side) =>
    JOINTS.map((joint, index) => {
      const width = side === 'right' ? HALF_WIDTHS[index] : -HALF_WIDTHS[index];
      const [x, y, z = width] = points[side + joint] ?? points[joint] ?? base[side + joint];
      return [side + joint, [x, y, z]];
    }),
  );
  return Object.fromEntries(entries);
}

/** The drawn figure's own pose at this angle of its measured joint. */
export function poseAt(exercise, angleDeg) {
  const posture = POSTURES[exercise](angleDeg, 0);
  return pose(Object.fromEntries(JOINTS.map((name) => [name, [posture[name].x, posture[name].y]])));
}

/** Keys that bend the joint from one angle to another, in steps that keep the bones' lengths. */
export const bend = (exercise, fromDeg, toDeg, seconds = 1, points = {}) =>
  Array.from({ length: 10 }, (_, index) => [
    seconds / 10,
    pose(points, poseAt(exercise, fromDeg + ((toDeg - fromDeg) * (index + 1)) / 10)),
  ]);

function landmarksOf(from, to, share, yawDeg) {
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f((yawDeg * Math.PI) / 180));
  const entries = Object.keys(to).map((joint) => {
    const [x, y, z] = to[joint].map((end, axis) => end + (1 - share) * (from[joint][axis] - end));
    const world = { x: x * cos - z * sin, y: -y, z: -(x * sin + z * cos) };
    const at = { x: 320 + world.x * PIXELS_PER_METRE, y: 440 + world.y * PIXELS_PER_METRE };
    return [joint, { ...at, confidence: 0.99, visibility: 0.99, world }];
  });
  return Object.fromEntries(entries);
}

/**
 * Frames of a body that starts in `first` and takes each key's seconds to reach its pose. A null
 * pose is an empty room. At a yaw of 0 the body is side on, and at 90 it faces the camera.
 */
export function perform(first, keys, { fps = 15, yawDeg = 0, offsetSec = 0 } = {}) {
  const frames = [];
  let [from, fromSec, timeSec] = [first, 0, offsetSec];
  for (const [seconds, to] of [[1, first], ...keys, [1, keys.at(-1)[1]]]) {
    for (; timeSec < fromSec + seconds; timeSec += 1 / fps) {
      const landmarks = to && landmarksOf(from ?? to, to, (timeSec - fromSec) / seconds, yawDeg);
      frames.push({ timestampMs: 5e7 + 1000 * timeSec, width: 640, height: 480, landmarks });
    }
    [from, fromSec] = [to, fromSec + seconds];
  }
  return frames;
}
