'worklet';
export interface Point {
  x: number;
  y: number;
}

/** An upright rectangle of the frame. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const contains = ({ left, top, right, bottom }: Box, { x, y }: Point): boolean =>
  x >= left && x <= right && y >= top && y <= bottom;

export const boxAround = (points: Point[], marginX: number, marginY: number): Box => ({
  left: points.reduce((least, { x }) => Math.min(least, x), Infinity) - marginX,
  top: points.reduce((least, { y }) => Math.min(least, y), Infinity) - marginY,
  right: points.reduce((most, { x }) => Math.max(most, x), -Infinity) + marginX,
  bottom: points.reduce((most, { y }) => Math.max(most, y), -Infinity) + marginY,
});

export function spreadOf(points: Point[]): number {
  let sumX = 0;
  let sumY = 0;
  let squares = 0;
  for (let i = 0; i < points.length; i++) {
    const { x, y } = points[i];
    sumX += x;
    sumY += y;
    squares += x * x + y * y;
  }
  return Math.sqrt(squares - (sumX * sumX + sumY * sumY) / points.length);
}
