import type { Reading } from '@/lib/counting/reading';
import type { Clock } from './stopwatch';

/** Less than this is someone standing at ease. */
const MIN_DEPTH = 0.25;
/** Someone who has stayed low for longer is sitting or lying down. */
const LONGEST_REP_MS = 8000;

/** Tells whether the trainee is at work between two attempts: holding a plank, or in a rep. */
export function createEffortWatch(now: Clock) {
  let lastAtTopMs = -Infinity;

  return function isAtWork({ atTop, holding, inPosition, depth }: Reading): boolean {
    if (!atTop) return inPosition && depth > MIN_DEPTH && now() - lastAtTopMs < LONGEST_REP_MS;
    lastAtTopMs = now();
    return holding;
  };
}
