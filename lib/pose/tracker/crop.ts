'worklet';
import type { Point } from './plane';

/** A rotated square of the frame: its centre, and the vector to the middle of its top edge. */
export interface Crop extends Point {
  upX: number;
  upY: number;
}

/** BlazePose is trained on crops that reach this far past the top of the head. */
const BODY_MARGIN = 1.25;

export function bodyCrop(hipCentre: Point, beyondHead: Point): Crop {
  return {
    x: hipCentre.x,
    y: hipCentre.y,
    upX: BODY_MARGIN * (beyondHead.x - hipCentre.x),
    upY: BODY_MARGIN * (beyondHead.y - hipCentre.y),
  };
}

/** The whole frame, letterboxed. The detector finds people whichever way up they are. */
export function frameCrop(width: number, height: number): Crop {
  return { x: width / 2, y: height / 2, upX: 0, upY: -Math.max(width, height) / 2 };
}

export const radiusOf = (crop: Crop): number => Math.hypot(crop.upX, crop.upY);

/** How far apart two crops' centres or top edges are, in radii of the first. */
export function gapBetween(a: Crop, b: Crop): number {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const topGap = Math.hypot(dx + b.upX - a.upX, dy + b.upY - a.upY);
  return Math.max(Math.hypot(dx, dy), topGap) / radiusOf(a);
}

/** Where a point of a model's `side` by `side` input lies in the frame. */
export function toFrame(crop: Crop, side: number, x: number, y: number): Point {
  const right = (2 * x) / side - 1;
  const down = (2 * y) / side - 1;
  return {
    x: crop.x - right * crop.upY - down * crop.upX,
    y: crop.y + right * crop.upX - down * crop.upY,
  };
}
