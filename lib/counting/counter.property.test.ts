import * as fc from 'fast-check';
import { createFigure } from '@/scripts/figure/figure';
import { alterLandmarks, countSet } from '@/testing/counting';
import { EXERCISES } from '@/lib/exercises';

const RUNS = { seed: 20_270_106, numRuns: 150 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const HOLD = { holdSec: 0.6 };

const sets = (minRepSec) =>
  fc.record({
    exercise: fc.constantFrom(...Object.values(EXERCISES)),
    facing: fc.constantFrom('left', 'right'),
    fps: between(5, 30),
    repSec: between(minRepSec, 4),
    kinds: fc.array(fc.constantFrom('full', 'shallow', 'soft'), { maxLength: 6 }),
    // Repeated in turn over all coordinates, so that fast-check owns every random choice.
    jitterPx: fc.array(between(-1.5, 1.5), { minLength: 97, maxLength: 97 }),
  });

function perform({ exercise, facing, fps, repSec, kinds, jitterPx }) {
  const angles = {
    full: {},
    shallow: { bottomDeg: exercise.downBelowDeg + 10 },
    soft: { topDeg: exercise.upAboveDeg - 15 },
  };
  const moves = [HOLD, ...kinds.map((kind) => ({ reps: 1, ...angles[kind] })), HOLD];
  let drawn = 0;
  const jitter = () => jitterPx[drawn++ % jitterPx.length];
  const frames = createFigure({ exercise: exercise.id, facing, repSec, moves })
    .poseFrames(fps)
    .map((frame) => alterLandmarks(frame, ({ x, y }) => ({ x: x + jitter(), y: y + jitter() })));
  const trueReps = kinds.filter((kind) => kind === 'full').length;
  // When the turn between them is missed, a soft rep and a shallow one are one rep with a wobble.
  const joinable = kinds.filter((kind, i) => kind === 'shallow' && kinds[i - 1] === 'soft').length;
  return { frames, trueReps, mostReps: trueReps + joinable };
}

const FAULTS = {
  none: (frame) => frame,
  lost: (frame) => ({ ...frame, landmarks: null }),
  unsure: (frame) => alterLandmarks(frame, () => ({ confidence: 0.2, x: 0 })),
  nanPosition: (frame) =>
    alterLandmarks(frame, (_, joint) => (/Knee/.test(joint) ? { y: NaN } : {})),
  nanScores: (frame) => alterLandmarks(frame, () => ({ visibility: NaN })),
  collapsed: (frame) => alterLandmarks(frame, () => ({ x: 5, y: 5 })),
  nanTime: (frame) => ({ ...frame, timestampMs: NaN }),
  repeatedTime: (frame, previous = frame) => ({ ...frame, timestampMs: previous.timestampMs }),
  backwardTime: (frame) => ({ ...frame, timestampMs: frame.timestampMs - 300 }),
  restartedClock: (frame) => ({ ...frame, timestampMs: 0 }),
};
const faults = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(FAULTS)) },
  ),
  { minLength: 20, maxLength: 60 },
);

test('counts exactly at any steady tempo and frame rate', () => {
  fc.assert(
    fc.property(sets(1.6), (set) => {
      const { frames, trueReps } = perform(set);
      expect(countSet(set.exercise.id, frames).reps).toBe(trueReps);
    }),
    RUNS,
  );
});

test('never counts too many or reads NaN, whatever goes wrong', () => {
  fc.assert(
    fc.property(sets(0.3), faults, (set, names) => {
      const { frames, mostReps } = perform(set);
      const spoiled = frames.map((frame, index) =>
        FAULTS[names[index % names.length]](frame, frames[index - 1]),
      );
      const { reps, readings } = countSet(set.exercise.id, spoiled);
      expect(reps).toBeLessThanOrEqual(mostReps);
      expect(readings.filter(({ depth, angleDeg }) => Number.isNaN(depth + angleDeg))).toEqual([]);
    }),
    { ...RUNS, numRuns: 300 },
  );
});
