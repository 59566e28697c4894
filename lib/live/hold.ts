import type { TimeSource } from './stopwatch';

const HOLD_MS = 1000;

/** Tells when every frame of the last second has met a condition. */
export function createHold(now: TimeSource) {
  let sinceMs: number | null = null;
  let lastFrameMs = -Infinity;

  return function isHeld(met: boolean): boolean {
    // Two frames a long gap apart say nothing of the time between them.
    if (!met || now() - lastFrameMs > HOLD_MS) sinceMs = null;
    lastFrameMs = now();
    if (!met) return false;
    sinceMs ??= now();
    return now() - sinceMs >= HOLD_MS;
  };
}
