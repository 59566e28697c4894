/** Monotonic milliseconds. Only differences mean anything. */
export type TimeSource = () => number;

/** An instant of a workout, on each of its three time scales. */
export interface TimePoint {
  /** Since the start, without pauses: for durations. */
  activeMs: number;
  /** Since the start, with pauses: for rests. */
  realMs: number;
  /** Since 1970: for dates. It jumps when the device's clock is set. */
  wallMs: number;
}

export const earlierBy = ({ activeMs, realMs, wallMs }: TimePoint, ms: number): TimePoint => ({
  activeMs: activeMs - ms,
  realMs: realMs - ms,
  wallMs: wallMs - ms,
});

/** It starts running at once, and is read from the clock, never summed from ticks. */
export function createStopwatch(now: TimeSource, wallNow: TimeSource) {
  let sinceMs = now();
  let since: TimePoint = { activeMs: 0, realMs: 0, wallMs: wallNow() };
  let running = true;

  function read(): TimePoint {
    const [passedMs, wallMs] = [now() - sinceMs, wallNow()];
    if (running) return { ...earlierBy(since, -passedMs), wallMs };
    // The monotonic clock stands still while a locked Android phone sleeps.
    return { ...since, realMs: since.realMs + Math.max(passedMs, wallMs - since.wallMs), wallMs };
  }

  /** `agoMs` dates the change back: to a deadline that a late timer missed, or to a rep's start. */
  const setRunning = (next: boolean) =>
    function change(agoMs = 0) {
      if (running === next) return;
      const backMs = Math.min(agoMs, now() - sinceMs);
      const earlier = earlierBy(read(), backMs);
      since = running ? earlier : { ...earlier, activeMs: since.activeMs };
      sinceMs = now() - backMs;
      running = next;
    };

  return { read, stop: setRunning(false), run: setRunning(true) };
}
