// People are told apart by where they are and how large they look.
'worklet';
import type { Place } from '../frame';
import { TRACKING } from './config';
import { distance } from './plane';

export const isNearer = (a: Place, b: Place): boolean => a.size > TRACKING.nearer * b.size;

export const isSameSize = (a: Place, b: Place): boolean => !isNearer(a, b) && !isNearer(b, a);

export const isSamePlace = (a: Place, b: Place): boolean =>
  isSameSize(a, b) && distance(a, b) < TRACKING.samePlace * a.size;

/** Someone larger than the frame's `shortSide` is just close up, and puts nobody further behind. */
export const isFarBehind = (a: Place, b: Place, shortSide: number): boolean =>
  a.size < TRACKING.background * Math.min(b.size, shortSide);
