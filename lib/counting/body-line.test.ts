import { createFigure } from '@/scripts/figure/figure';
import { countSet, profileAtAngle } from '@/testing/counting';
import { createBodyLineWatch } from './body-line';
import { EXERCISES } from '@/lib/exercises';

const plank = (hipSagDeg, options = {}) => ({
  angleDeg: 140,
  pose: profileAtAngle('pushup', 140, { hipSagDeg, ...options }),
});
const cueAfterASecond = (moment) => createBodyLineWatch(EXERCISES.pushup)(moment, 1000);

test.each([
  [29.9, false],
  [30.1, true],
  [-29.9, false],
  [-30.1, true],
])('hips bent by %d°: cue %s', (hipSagDeg, shown) => {
  expect(cueAfterASecond(plank(hipSagDeg))).toBe(shown);
});

test('judges a kneeling push-up by shoulder, hip and knee', () => {
  const kneeling = ({ pose }, angleDeg = 140) => ({
    angleDeg,
    pose: { ...pose, Ankle: { x: pose.Knee.x, y: pose.Knee.y - 150 } },
  });
  expect(cueAfterASecond(kneeling(plank(0)))).toBe(false);
  expect(cueAfterASecond(kneeling(plank(-40)))).toBe(true);
  expect(cueAfterASecond(kneeling(plank(-40), 170))).toBe(false);
});

test('gives no verdict from the front', () => {
  expect(cueAfterASecond(plank(-40, { facing: 'camera' }))).toBe(false);
});

test('does not flicker around the limit', () => {
  const watch = createBodyLineWatch(EXERCISES.pushup);
  const wavering = () => Array.from({ length: 30 }, (_, i) => watch(plank(i % 3 ? 35 : 25), 100));
  expect(wavering()).not.toContain(true);
  watch(plank(35), 1000);
  expect(wavering()).not.toContain(false);
});

test.each([40, -40])('reps with the hips bent by %d° still count', (hipSagDeg) => {
  const figure = createFigure({
    exercise: 'pushup',
    hipSagDeg,
    moves: [{ reps: 3 }, { holdSec: 1 }],
  });
  const { reps, readings } = countSet('pushup', figure.poseFrames(15));
  expect(reps).toBe(3);
  expect(readings.slice(15).every((reading) => reading.hipsOutOfLine)).toBe(true);
});
