export interface Vector {
  x: number;
  y: number;
}

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export const minus = (a: Vector, b: Vector): Vector => ({ x: a.x - b.x, y: a.y - b.y });
export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y;
export const cross = (a: Vector, b: Vector): number => a.x * b.y - a.y * b.x;
export const distance = (a: Vector, b: Vector): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Degrees, 0 to 180, between the lines from `vertex` to `a` and to `b`. */
export function angleAt(vertex: Vector, a: Vector, b: Vector): number {
  const toA = minus(a, vertex);
  const toB = minus(b, vertex);
  return DEGREES_PER_RADIAN * Math.atan2(Math.abs(cross(toA, toB)), dot(toA, toB));
}
