// People are told apart by place and size alone.
import type { Body } from './body';
import { TRACKING } from './config';
import { distanceBetween } from './crop';

export function isNearer(a: Body, b: Body): boolean {
  'worklet';
  return a.size > TRACKING.nearer * b.size;
}

export function isAlike(a: Body, b: Body): boolean {
  'worklet';
  return !isNearer(a, b) && !isNearer(b, a);
}

export function isSame(a: Body, b: Body): boolean {
  'worklet';
  return isAlike(a, b) && distanceBetween(a.crop, b.crop) < TRACKING.samePlace * a.size;
}

/** The model can read one person at two sizes, above all close up. */
export function isTwin(a: Body, b: Body): boolean {
  'worklet';
  const { nose } = a.landmarks;
  const head = (TRACKING.samePlace / 3) * Math.max(a.size, b.size);
  return isSame(a, b) || distanceBetween(nose, b.landmarks.nose) < head;
}

/** Nobody looks more like the trainee for being larger than the frame's `shortSide`. */
export function isBehind(a: Body, b: Body, shortSide: number): boolean {
  'worklet';
  return a.size < TRACKING.background * Math.min(b.size, shortSide);
}
