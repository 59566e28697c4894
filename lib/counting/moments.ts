import type { Exercise } from '@/lib/exercises';
import type { Landmarks, PoseFrame } from '@/lib/pose/frame';
import { sight, sightingOf, type Sighting } from './sighting';
import { createSmoother } from './smoother';
import { TUNING } from './tuning';

/** The body at one instant, smoothed. */
export interface Moment extends Sighting {
  timeMs: number;
  /** A clock that runs only while the body is seen. */
  seenMs: number;
  shaken: boolean;
  /** The latest frame's own joints, for what the merged sides hide. */
  landmarks: Landmarks;
}

export const unseenMsBetween = (from: Moment, to: Moment): number =>
  to.timeMs - from.timeMs - (to.seenMs - from.seenMs);

/** Turns one person's frames into evenly spaced moments. */
export function createMomentStream(exercise: Exercise) {
  const smooth = createSmoother();
  let previousStampMs = NaN;
  let clockMs = 0;
  let sightedAtMs = -Infinity;
  let sampledAtMs = 0;
  let seenMs = 0;

  return function momentsOf({ landmarks, timestampMs, shaken = false }: PoseFrame): Moment[] {
    // A timestamp that repeats, goes back or is no number lets no time pass.
    const elapsedMs = timestampMs - previousStampMs;
    previousStampMs = timestampMs;
    if (Number.isFinite(elapsedMs)) clockMs += Math.max(0, elapsedMs);

    const values = landmarks && sight(landmarks, exercise);
    const unbroken = clockMs - sightedAtMs <= TUNING.maxGapMs;
    sightedAtMs = values ? clockMs : -Infinity;
    if (!values) return [];
    return smooth({ timeMs: clockMs, values }).map(({ timeMs, values: row }) => {
      if (unbroken) seenMs += timeMs - sampledAtMs;
      sampledAtMs = timeMs;
      return { ...sightingOf(row), timeMs, seenMs, shaken, landmarks };
    });
  };
}
