// A body's shape in 3D, as numbers that stay the same however the phone is turned or mirrored.
import type { Exercise } from '@/lib/exercises';
import { JOINTS, LIMB_JOINTS, type LimbJoint, type Point3 } from '@/lib/pose/frame';
import { angleAt3, cross3, distance3, dot3, minus3, unit3 } from '../geometry';
import { pixelsPerMetreOf, type Sample } from '../samples';

/** Joints go by their places in `JOINTS`, where each right one follows its left. */
const leftOf = (joint: LimbJoint) => JOINTS.indexOf(`left${joint}`);
const LEFT = LIMB_JOINTS.map(leftOf);
const [SHOULDER, ELBOW, WRIST, HIP, KNEE, ANKLE] = LEFT;
const MIRRORED = JOINTS.map((_, index) => index && index + (index % 2 ? 1 : -1));
/** Every two joints, but only one of each two pairs that mirror each other. */
const PAIRS = JOINTS.flatMap((_, a) => JOINTS.map((_, b) => ({ a, b }))).filter(
  ({ a, b }) => a < b && (a === 0 ? b % 2 === 1 : a % 2 === 1),
);
const ANGLES = [
  { vertex: ELBOW, a: SHOULDER, b: WRIST },
  { vertex: SHOULDER, a: WRIST, b: HIP },
  { vertex: HIP, a: SHOULDER, b: KNEE },
  { vertex: KNEE, a: HIP, b: ANKLE },
];

/** In metres. A source with no 3D points is taken to see the body from its side. */
function pointsOf(sample: Sample): Point3[] {
  const scale = pixelsPerMetreOf(sample);
  return JOINTS.map((joint, index) => {
    const { x, y, world } = sample.frame.landmarks[joint];
    return world ?? { x: x / scale, y: y / scale, z: 0.15 * (MIRRORED[index] - index) };
  });
}

function middleOf(points: Point3[], left: number): Point3 {
  const { x, y, z } = points[left + 1];
  return { x: (points[left].x + x) / 2, y: (points[left].y + y) / 2, z: (points[left].z + z) / 2 };
}

/** Measures shapes along the axes that the body has at the `top`: forwards, up its limb and across. */
export function shapeMeasureFrom(top: Sample, { limb: [root, , tip] }: Exercise) {
  const atTop = pointsOf(top);
  const up = unit3(minus3(middleOf(atTop, leftOf(root)), middleOf(atTop, leftOf(tip))));
  const forwards = unit3(cross3(minus3(atTop[SHOULDER], atTop[SHOULDER + 1]), up));
  const across = cross3(up, forwards);

  return function shapeOf(sample: Sample): number[] {
    const points = pointsOf(sample);
    const planted = middleOf(points, leftOf(tip));
    const shape: number[] = [];
    const addUnsided = (a: number, b: number) => shape.push((a + b) / 2, Math.abs(a - b));
    LEFT.forEach((left) => {
      const place = minus3(middleOf(points, left), planted);
      const apart = minus3(points[left], points[left + 1]);
      shape.push(dot3(place, forwards), dot3(place, up), Math.abs(dot3(place, across)));
      shape.push(Math.abs(dot3(apart, forwards)), Math.abs(dot3(apart, up)));
    });
    ANGLES.forEach(({ vertex, a, b }) => {
      const leftDeg = angleAt3(points[vertex], points[a], points[b]);
      addUnsided(leftDeg / 180, angleAt3(points[vertex + 1], points[a + 1], points[b + 1]) / 180);
    });
    PAIRS.forEach(({ a, b }) => {
      const gap = distance3(points[a], points[b]);
      if (MIRRORED[a] === b) shape.push(gap);
      else addUnsided(gap, distance3(points[MIRRORED[a]], points[MIRRORED[b]]));
    });
    return shape;
  };
}
