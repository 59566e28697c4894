import { createRepCounter } from '@/lib/counting/counter';
import { EXERCISES } from '@/lib/exercises';
import { mergeSides, profileOf } from '@/lib/counting/profile';
import { createFigure } from '@/scripts/figure/figure';

/** Runs frames through a fresh counter. */
export function countSet(exercise, frames) {
  const counter = createRepCounter(EXERCISES[exercise]);
  const readings = frames.map((frame) => counter.read(frame));
  const events = readings.flatMap((reading) => reading.events);
  return {
    readings,
    events,
    reps: events.filter(({ type }) => type === 'rep').length,
    partials: events.filter(({ type }) => type === 'partial').map(({ reason }) => reason),
  };
}

/** The drawn figure, holding its measured joint at one angle. */
export const frameAtAngle = (exercise, topDeg, options = {}) =>
  createFigure({ exercise, topDeg, moves: [{ holdSec: 1 }], ...options }).poseAt(0);

export const profileAtAngle = (exercise, angleDeg, options = {}) =>
  profileOf(
    mergeSides(frameAtAngle(exercise, angleDeg, options).landmarks, [{ side: 'right', share: 1 }]),
  );

/** A copy of the frame with `change(landmark, joint)` merged into each landmark. */
export const alterLandmarks = (frame, change) => ({
  ...frame,
  landmarks:
    frame.landmarks &&
    Object.fromEntries(
      Object.entries(frame.landmarks).map(([joint, landmark]) => [
        joint,
        { ...landmark, ...change(landmark, joint) },
      ]),
    ),
});
