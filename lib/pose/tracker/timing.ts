'worklet';
import { TRACKING } from './config';

/** Timestamps are rounded, and cameras are not quite regular. */
const SLACK_MS = 5;

/** The tracker's own time, which goes on when the camera's timestamps restart or stick. */
export const createTiming = () => ({
  nowMs: 0,
  /** Since the frame before. */
  gapMs: 0,
  /** When to expect the next: the longer of the last two gaps, as frames may come unevenly. */
  nextGapMs: 0,
  timestampMs: NaN,
});

type FrameTiming = ReturnType<typeof createTiming>;

export function tick(timing: FrameTiming, timestampMs: number): void {
  const sinceMs = timestampMs - timing.timestampMs;
  const gapMs = sinceMs > 0 && sinceMs < Infinity ? sinceMs : TRACKING.activeMs;
  timing.nextGapMs = Math.max(timing.gapMs, gapMs);
  timing.gapMs = gapMs;
  timing.nowMs += gapMs;
  timing.timestampMs = timestampMs;
}

/** Whether the next frame would come too late. So a slow camera loses none that are needed. */
export const isDue = ({ nowMs, nextGapMs }: FrameTiming, lastMs: number, intervalMs: number) =>
  nowMs + nextGapMs > lastMs + intervalMs + SLACK_MS;
