import type { Point3 } from '@/lib/pose/frame';

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export const between = (from: Point3, to: Point3, share: number): Point3 => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
  z: mix(from.z, to.z, share),
});

/** Moves within the body's side plane. A heading of 0 is forwards and 90 is up. */
export const step = (from: Point3, headingDeg: number, metres: number): Point3 => ({
  x: from.x + Math.cos(radians(headingDeg)) * metres,
  y: from.y + Math.sin(radians(headingDeg)) * metres,
  z: from.z,
});

export const headingDeg = (from: Point3, to: Point3) =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

/** The distance between the ends of two bones that meet at this angle. */
export const span = (first: number, second: number, angleDeg: number) =>
  Math.sqrt(first ** 2 + second ** 2 - 2 * first * second * Math.cos(radians(angleDeg)));

/** The point at these distances from `from` and `to`, to the left (1) or right (-1) of their line. */
export function apex(from: Point3, to: Point3, first: number, second: number, turn: number) {
  const base = Math.hypot(to.x - from.x, to.y - from.y);
  const cosine = (first ** 2 + base ** 2 - second ** 2) / (2 * first * base);
  const offDeg = (Math.acos(Math.min(1, cosine)) * 180) / Math.PI;
  return step(from, headingDeg(from, to) + turn * offDeg, first);
}
