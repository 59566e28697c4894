/** Monotonic milliseconds. Only differences mean anything. */
export type Clock = () => number;

/** A point of a workout, on its active time and on the wall clock. */
export interface Moment {
  activeMs: number;
  wallMs: number;
}

/** Active time. It starts running at once, and is read from the clock, never summed from ticks. */
export function createStopwatch(now: Clock) {
  let bankedMs = 0;
  let runningSinceMs: number | null = now();

  const elapsedMs = (atMs = now()) =>
    bankedMs + (runningSinceMs === null ? 0 : atMs - runningSinceMs);

  return {
    elapsedMs,
    /** `atMs` may lie in the past, when a late timer finds that a deadline has gone by. */
    stop(atMs = now()) {
      bankedMs = elapsedMs(atMs);
      runningSinceMs = null;
    },
    run() {
      runningSinceMs ??= now();
    },
  };
}
