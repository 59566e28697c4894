import type { Point3 } from '@/lib/pose/frame';

export interface Vector {
  x: number;
  y: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;

export const minus = (a: Vector, b: Vector): Vector => ({ x: a.x - b.x, y: a.y - b.y });
export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y;
export const cross = (a: Vector, b: Vector): number => a.x * b.y - a.y * b.x;
/** How far `v` goes in the direction of `unit`, in lengths of `unit`. */
export const along = (v: Vector, unit: Vector): number => dot(v, unit) / dot(unit, unit);
export const minus3 = (a: Point3, b: Point3): Point3 => ({ ...minus(a, b), z: a.z - b.z });
export const lengthOf = ({ x, y }: Vector): number => Math.hypot(x, y);
export const distance = (a: Vector, b: Vector): number => Math.hypot(a.x - b.x, a.y - b.y);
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
export const angleAt = (vertex: Vector, a: Vector, b: Vector): number =>
  angleOfSides(distance(vertex, a), distance(vertex, b), distance(a, b));

export const angleAt3 = (vertex: Point3, a: Point3, b: Point3): number =>
  angleOfSides(distance3(vertex, a), distance3(vertex, b), distance3(a, b));
