import type { Point3 } from '@/lib/pose/frame';
import { distance, type Point } from '@/lib/pose/tracker/plane';

const DEGREES_PER_RADIAN = 180 / Math.PI;

export const minus = (a: Point, b: Point): Point => ({ x: a.x - b.x, y: a.y - b.y });
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
/** How far `v` goes in the direction of `unit`, in lengths of `unit`. */
export const along = (v: Point, unit: Point): number => dot(v, unit) / dot(unit, unit);
export const minus3 = (a: Point3, b: Point3): Point3 => ({ ...minus(a, b), z: a.z - b.z });
export const dot3 = (a: Point3, b: Point3): number => dot(a, b) + a.z * b.z;
export const cross3 = (a: Point3, b: Point3): Point3 => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: cross(a, b),
});
export function unit3({ x, y, z }: Point3): Point3 {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}
export const lengthOf = ({ x, y }: Point): number => Math.hypot(x, y);
export const distance3 = (a: Point3, b: Point3) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));
export const mix = (from: number, to: number, share: number) => from + share * (to - from);

/** Degrees, 0 to 180, of the angle between sides `a` and `b` of a triangle. */
export function angleOfSides(a: number, b: number, opposite: number): number {
  const cosine = (a * a + b * b - opposite * opposite) / (2 * a * b);
  return DEGREES_PER_RADIAN * Math.acos(clamp(cosine, -1, 1));
}

/** Degrees, 0 to 180, between the lines from `vertex` to `a` and to `b`. */
export const angleAt = (vertex: Point, a: Point, b: Point): number =>
  angleOfSides(distance(vertex, a), distance(vertex, b), distance(a, b));

export const angleAt3 = (vertex: Point3, a: Point3, b: Point3): number =>
  angleOfSides(distance3(vertex, a), distance3(vertex, b), distance3(a, b));
