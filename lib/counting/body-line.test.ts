import { createFigure } from '@/scripts/figure/figure';
import { countSet } from '@/testing/counting';
import { bend, perform, pose, poseAt } from '@/testing/puppet';

const cuesOf = (frames) =>
  countSet('pushup', frames).readings.map((reading) => reading.hipsOutOfLine);
const drawn = (hipSagDeg, moves, options = {}) =>
  createFigure({ exercise: 'pushup', hipSagDeg, moves, ...options }).poseFrames(15);

test.each([
  [29, false],
  [31, true],
  [-29, false],
  [-31, true],
])(
  'reps with the hips bent by %d° count, with the cue %s from the first on',
  (hipSagDeg, shown) => {
    const frames = drawn(hipSagDeg, [{ reps: 3 }]);
    expect(countSet('pushup', frames).reps).toBe(3);
    expect(new Set(cuesOf(frames).slice(15))).toEqual(new Set([shown]));
  },
);

test('a held plank is cued when it sags, but raised hips are a rest', () => {
  expect(cuesOf(drawn(40, [{ holdSec: 2 }])).at(-1)).toBe(true);
  expect(cuesOf(drawn(-40, [{ holdSec: 2 }]))).not.toContain(true);
});

test('judges a kneeling push-up by shoulder, hip and knee', () => {
  const lowering = (Hip) => {
    const legs = { Hip, Knee: [-0.32, 0.06], Ankle: [-0.5, 0.44] };
    return cuesOf(perform(pose(legs, poseAt('pushup', 175)), bend('pushup', 175, 70, 2, legs)));
  };
  expect(lowering([0.05, 0.25])).not.toContain(true);
  expect(lowering([-0.1, 0.5])).toContain(true);
});

test('gives no verdict from the front', () => {
  expect(cuesOf(drawn(-40, [{ reps: 2 }], { facing: 'camera' }))).not.toContain(true);
});

test('does not flicker around the limit', () => {
  const [bent, level] = [35, 25].map((sagDeg) => drawn(sagDeg, [{ holdSec: 6 }]));
  const cues = cuesOf(bent.map((frame, index) => (index % 12 < 8 ? frame : level[index])));
  expect(cues.slice(cues.indexOf(true))).not.toContain(false);
});
