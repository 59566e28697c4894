import { createFigure } from '@/scripts/figure/figure';
import { countSet } from '@/testing/counting';

const framesOf = (moves, centreX) =>
  createFigure({ exercise: 'squat', moves, centreX, scale: 0.8 }).poseFrames(20);

/** Someone stands and is shown, while every other frame is of someone who moves. */
function inTurn(moves) {
  const [standing] = framesOf([{ holdSec: 1 }], 0.75);
  return framesOf([{ holdSec: 1 }, ...moves, { holdSec: 1 }], 0.25).map((frame, index) =>
    index % 2
      ? { ...frame, personId: 2, secondary: true }
      : { ...frame, personId: 1, landmarks: standing.landmarks },
  );
}

test('the rep of someone who is not shown counts, though their way down is not shown', () => {
  const { reps, readings } = countSet('squat', inTurn([{ reps: 1 }]));
  expect(reps).toBe(1);
  expect(readings.filter(({ phase }) => phase === 'down')).toEqual([]);
});

test('their half rep draws no advice', () => {
  expect(countSet('squat', inTurn([{ reps: 1, bottomDeg: 125 }])).partials).toEqual([]);
});
