import type { LimbJoint, Point3 } from '@/lib/pose/frame';
import { seededRandom } from '@/testing/history-generator';
import { pose, type Key, type Pose } from '@/testing/puppet';

/** A number from `min` to `max`. */
export type Between = (min: number, max: number) => number;

/** One performance by the jointed body: its first pose and its keys. Each call gives another. */
export type Example = (between: Between) => [first: Pose, keys: Key[]];

export interface Examples {
  /** Reps of the exercise, deep or shallow. */
  reps: Record<string, Example>;
  /** Movements that bend the same joint, and are no exercise of the app's. */
  lookAlikes: Record<string, Example>;
}

export const flat = ({ x, y }: Point3) => [x, y];

/** From points in the body's side plane. */
export const poseOf = (points: Partial<Record<LimbJoint, Point3>>, base: Pose) =>
  pose(Object.fromEntries(Object.entries(points).map(([joint, at]) => [joint, flat(at)])), base);

/** Through the keys, and back the same way. */
export function thereAndBack(first: Pose, ...keys: Key[]): ReturnType<Example> {
  const back = keys.map(([seconds], index): Key => [seconds, keys[index - 1]?.[1] ?? first]);
  return [first, [...keys, ...back.reverse()]];
}

export function seededBetween(seed: number): Between {
  const random = seededRandom(seed);
  return (min, max) => min + (max - min) * random();
}
