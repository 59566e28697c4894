import { TUNING } from './tuning';

/** The five frames of the moving average are those of a 30 Hz camera. */
const STEP_MS = 1000 / 30;
const WINDOW = 5;

const ROUNDING_MS = 1e-3;

export interface Sample {
  timeMs: number;
  values: number[];
}

function meanOf(rows: number[][]): number[] {
  const mean = rows[0].map(() => 0);
  for (const row of rows) {
    for (let i = 0; i < mean.length; i++) mean[i] += row[i];
  }
  return mean.map((sum) => sum / rows.length);
}

/** Resamples by timestamp before averaging, so that a slow camera does not flatten a rep. */
export function createSmoother() {
  let previous: Sample | null = null;
  let sampledAtMs = 0;
  let recent: number[][] = [];

  /** Returns the smoothed samples that fall due with this frame. */
  return function smooth(frame: Sample): Sample[] {
    const from = previous;
    previous = frame;
    if (!from || frame.timeMs - from.timeMs > TUNING.maxGapMs) {
      sampledAtMs = frame.timeMs;
      recent = [frame.values];
      return [frame];
    }
    const samples: Sample[] = [];
    while (sampledAtMs + STEP_MS <= frame.timeMs + ROUNDING_MS) {
      sampledAtMs += STEP_MS;
      const share = Math.min(1, (sampledAtMs - from.timeMs) / (frame.timeMs - from.timeMs));
      recent.push(from.values.map((value, i) => value + share * (frame.values[i] - value)));
      if (recent.length > WINDOW) recent.shift();
      samples.push({ timeMs: sampledAtMs, values: meanOf(recent) });
    }
    return samples;
  };
}
