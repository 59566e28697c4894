// People are told apart by where they are and how large they look.
import type { Place } from '../frame';
import { TRACKING } from './config';
import { distanceBetween } from './crop';

export function isNearer(a: Place, b: Place): boolean {
  'worklet';
  return a.size > TRACKING.nearer * b.size;
}

export function isSameSize(a: Place, b: Place): boolean {
  'worklet';
  return !isNearer(a, b) && !isNearer(b, a);
}

export function isSamePlace(a: Place, b: Place): boolean {
  'worklet';
  return isSameSize(a, b) && distanceBetween(a, b) < TRACKING.samePlace * a.size;
}

/** Someone larger than the frame's `shortSide` is just close up, and puts nobody further behind. */
export function isFarBehind(a: Place, b: Place, shortSide: number): boolean {
  'worklet';
  return a.size < TRACKING.background * Math.min(b.size, shortSide);
}
