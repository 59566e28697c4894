// What the recogniser knows of a movement. A change here takes `npm run train`.
import { max, mean, median } from 'simple-statistics';
import type { Exercise } from '@/lib/exercises';
import { LIMB_JOINTS } from '@/lib/pose/frame';
import { distance, type Point } from '@/lib/pose/tracker/plane';
import { bothOf } from '../framing';
import { along, clamp, cross, dot, lengthOf, minus } from '../geometry';
import { lowStepsOf, secondsOf, travelOf, type Movement, type Step } from '../movement';
import { pixelsPerMetreOf, type Sample } from '../samples';
import { shapeMeasureFrom } from './body-shape';

/** A few steps stand for all, so a slow movement costs no more than a quick one. */
const spreadOver = (steps: Step[], count: number) =>
  Array.from({ length: count }, (_, i) => steps[Math.floor(((i + 0.5) * steps.length) / count)]);

function summarise(summary: (values: number[]) => number, rows: number[][]): number[] {
  const values = rows.map(() => 0);
  return rows[0].map((_, column) => {
    for (let row = 0; row < rows.length; row++) values[row] = rows[row][column];
    return summary(values);
  });
}

/** Beyond a few seconds, longer says nothing more. */
const logTime = (seconds: number) => Math.log(0.1 + Math.min(seconds, 4));

/** How far the shoulders rise between two lows, as when someone sits back and leans to get up. */
function reboundOf({ steps, bottom }: Movement): number {
  const drops = steps.map(({ drop }) => drop);
  const lowest = steps.indexOf(bottom);
  const rises = [drops.slice(0, lowest), drops.slice(lowest).reverse()].flatMap((descent) => {
    let deepest = 0;
    return descent.map((drop) => (deepest = Math.max(deepest, drop)) - drop);
  });
  return max(rises) / bottom.drop;
}

export function featuresOf(movement: Movement, exercise: Exercise): number[] {
  const { start, bottom, end, steps, before, up, minAngleDeg } = movement;
  const tip = exercise.limb[2];
  const lowSteps = lowStepsOf(movement, exercise);
  const low = spreadOver(lowSteps, 5);
  const shapeOf = shapeMeasureFrom(start, exercise);

  // The picture is surer than the 3D points, though it hides whatever points at the camera.
  const height = (from: Point, to: Point) => along(minus(to, from), up);
  const sideways = (from: Point, to: Point) => Math.abs(cross(minus(to, from), up) / dot(up, up));
  const pictureOf = (sample: Sample) =>
    LIMB_JOINTS.flatMap((joint) => {
      const [left, right] = bothOf(sample.frame.landmarks, joint);
      const above = height(start.pose[tip], sample.pose[joint]);
      const onFloor = clamp(1.5 - 6 * above, 0, 1);
      return [above, onFloor, Math.abs(height(left, right)), sideways(left, right)];
    });
  const travelsOf = (step: Step) =>
    LIMB_JOINTS.flatMap((joint) =>
      [height, sideways].map((measure) =>
        Math.tanh(measure(start.pose[joint], step.pose[joint]) / bottom.drop),
      ),
    );
  const sidesOf = ({ frame: { landmarks } }: Step) => {
    const planted = bothOf(start.frame.landmarks, tip);
    const slips = bothOf(landmarks, tip).map((at, i) => distance(planted[i], at) / lengthOf(up));
    const gaps = exercise.limb.map((joint) => {
      const [left, right] = bothOf(landmarks, joint);
      return Math.abs(height(left, right));
    });
    return [Math.min(...slips), Math.max(...slips), ...gaps];
  };
  /** Walking and turning, which come before sitting down more often than before a rep. */
  const changesAt = (sample: Sample) => [
    Math.tanh(travelOf(movement, tip, sample)),
    Math.abs(sample.frontness - start.frontness),
    Math.tanh(3 * Math.abs(Math.log(pixelsPerMetreOf(sample) / pixelsPerMetreOf(start)))),
  ];
  const widthOf = ({ frame: { landmarks } }: Sample) =>
    distance(landmarks.leftShoulder, landmarks.rightShoulder);
  const nearing = Math.tanh(3 * (median(low.map(widthOf)) / widthOf(start) - 1));
  const bendDeg = Math.max(start.angleDeg, end.angleDeg) - minAngleDeg;
  const topOf = (at: Step) => shapeOf(at).concat(pictureOf(at), at.clarity);
  const lowOf = (at: Step) => shapeOf(at).concat(pictureOf(at), travelsOf(at), at.clarity);

  return [
    ...summarise(mean, [start, end].map(topOf)),
    ...summarise(median, low.map(lowOf)),
    ...summarise(mean, spreadOver(steps, 9).map(sidesOf)),
    ...summarise(max, [start, ...before].map(changesAt)),
    ...summarise(max, [...low, end].map(changesAt)),
    ...LIMB_JOINTS.map((joint) => travelOf(movement, joint, end)),
    Math.abs(start.hipDeg - end.hipDeg) / 180,
    start.frontness,
    start.frontness * nearing,
    Math.tanh(bendDeg / 20),
    Math.log(bottom.drop),
    Math.tanh(8 * reboundOf(movement)),
    logTime(secondsOf(lowSteps)),
    logTime(secondsOf(steps)),
  ].map((value) => (Number.isFinite(value) ? value : 0));
}
