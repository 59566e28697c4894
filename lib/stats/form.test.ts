import { formOf } from './form';

const set = (durations, { minAngle = 80, exercise = 'pushup', gapSec = 0 } = {}) => ({
  exercise,
  reps: durations.map((durationSec, index) => ({
    tSeconds: index * (3 + gapSec),
    minAngle,
    durationSec,
  })),
});

const TIRING = [1, 1, 1, 1.25, 1.5, 1.5, 1.5];

test('it gives depth, seconds a rep and slowdown for each exercise apart', () => {
  expect(formOf([set(TIRING), set([2, 2], { exercise: 'squat', minAngle: 95 })])).toEqual({
    pushup: { depthDeg: 80, secondsPerRep: 1.25, slowdown: 0.5 },
    squat: { depthDeg: 95, secondsPerRep: 2, slowdown: null },
  });
});

test('every rep weighs the same in the averages', () => {
  const { pushup } = formOf([set([1, 1, 1], { minAngle: 70 }), set([2], { minAngle: 86 })]);
  expect(pushup).toMatchObject({ depthDeg: 74, secondsPerRep: 1.25 });
});

test('rests between reps, and a rest in the middle of one, distort nothing', () => {
  const plain = formOf([set(TIRING)]);
  expect(formOf([set(TIRING, { gapSec: 60 })])).toEqual(plain);
  expect(formOf([set([...TIRING, 25])])).toEqual(plain);
});

test('sets counted only by hand give no form', () => {
  expect(formOf([set([])])).toEqual({ pushup: null, squat: null });
});

test('reps without a duration give no NaN', () => {
  expect(formOf([set([0, 0, 0, 0, 0, 0])]).pushup).toEqual({
    depthDeg: 80,
    secondsPerRep: 0,
    slowdown: null,
  });
});
