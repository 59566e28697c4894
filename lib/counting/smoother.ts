import { TUNING } from './tuning';

/** The five frames of the moving average are those of a 30 Hz camera. */
const STEP_MS = 1000 / 30;
const WINDOW = 5;

const ROUNDING_MS = 1e-3;

export interface Weighted<T> {
  value: T;
  weight: number;
}

interface Timed<T> {
  timeMs: number;
  value: T;
}

/** Resamples by timestamp before averaging, so that a slow camera does not flatten a rep. */
export function createSmoother<T>(meanOf: (parts: Weighted<T>[]) => T) {
  let previous: Timed<T> | null = null;
  let sampledAtMs = 0;
  /** Two for each step: the frames before and after it. */
  let recent: Weighted<T>[] = [];
  const addStep = (before: T, after: T, share: number) =>
    recent.push({ value: before, weight: 1 - share }, { value: after, weight: share });

  /** Returns the smoothed samples that fall due with this frame. */
  return function smooth(frame: Timed<T>): Timed<T>[] {
    const from = previous;
    previous = frame;
    if (!from || frame.timeMs - from.timeMs > TUNING.maxGapMs) {
      sampledAtMs = frame.timeMs;
      recent = [];
      addStep(frame.value, frame.value, 1);
      return [frame];
    }
    const samples: Timed<T>[] = [];
    while (sampledAtMs + STEP_MS <= frame.timeMs + ROUNDING_MS) {
      sampledAtMs += STEP_MS;
      const share = Math.min(1, (sampledAtMs - from.timeMs) / (frame.timeMs - from.timeMs));
      if (addStep(from.value, frame.value, share) > 2 * WINDOW) recent.splice(0, 2);
      samples.push({ timeMs: sampledAtMs, value: meanOf(recent) });
    }
    return samples;
  };
}
