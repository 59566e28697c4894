import type { Reading } from '@/lib/counting/reading';
import type { TimeSource } from './stopwatch';

/** Of the way between the two thresholds. Standing at ease changes the depth by less. */
const MIN_DEPTH_CHANGE = 0.25;
/** A slow rep turns round within this time. Someone who is still for longer sits or lies there. */
const MAX_STILL_MS = 4000;

/** Tells whether the trainee is at work between two attempts: holding a plank, or in a rep. */
export function createWorkWatch(now: TimeSource) {
  let moved = { toDepth: 0, atMs: -Infinity };

  return function isAtWork({ atTop, holding, inPosition, depth }: Reading): boolean {
    if (!inPosition) return false;
    if (Math.abs(depth - moved.toDepth) >= MIN_DEPTH_CHANGE)
      moved = { toDepth: depth, atMs: now() };
    return atTop ? holding : now() - moved.atMs < MAX_STILL_MS;
  };
}
