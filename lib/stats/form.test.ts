import { noPartials } from '@/lib/model/session';
import { attemptsOf, formChange, motionOf } from './form';

const repsOf = (durations, { minAngle = 80, gapSec = 0 } = {}) =>
  durations.map((durationSec, index) => ({
    tSeconds: index * (3 + gapSec),
    minAngle,
    durationSec,
  }));

const set = (reps, partials, more) => ({
  source: 'camera',
  reps,
  manualAdjust: 0,
  partials: { ...noPartials(), ...partials },
  ...more,
});

const TIRING = [1, 1, 1, 1.25, 1.5, 1.5, 1.5];

describe('motion', () => {
  test('is depth, seconds a rep and slowdown', () => {
    expect(motionOf([repsOf(TIRING)])).toEqual({
      sets: 1,
      depthDeg: 80,
      secondsPerRep: 1.25,
      slowdown: 0.5,
    });
  });

  test('weighs every rep the same, and counts only measured sets', () => {
    const sets = [repsOf([1, 1, 1], { minAngle: 70 }), [], repsOf([2], { minAngle: 86 })];
    expect(motionOf(sets)).toEqual({ sets: 2, depthDeg: 74, secondsPerRep: 1.25, slowdown: null });
    expect(motionOf([[]])).toBeNull();
  });

  test('ignores rests between reps, and a rest in the middle of one', () => {
    const plain = motionOf([repsOf(TIRING)]);
    expect(motionOf([repsOf(TIRING, { gapSec: 60 })])).toEqual(plain);
    expect(motionOf([repsOf([...TIRING, 25])])).toEqual(plain);
  });

  test('gives no NaN for reps without a duration', () => {
    expect(motionOf([repsOf([0, 0, 0, 0, 0, 0])])).toMatchObject({
      secondsPerRep: 0,
      slowdown: null,
    });
  });
});

describe('attempts', () => {
  test('leave out corrections, and reps that the camera could not see', () => {
    const sets = [
      set(10, { tooShallow: 1, outOfView: 9 }, { manualAdjust: 9 }),
      set(5, { notStraightened: 3, tooFast: 1 }),
      set(0, { outOfView: 4 }, { manualAdjust: 20 }),
    ];
    expect(attemptsOf(sets)).toMatchObject({
      sets: 2,
      total: 20,
      countedShare: 0.75,
      commonestMiss: { reason: 'notStraightened', count: 3 },
    });
    expect(attemptsOf(sets.slice(2))).toBeNull();
  });

  test('are not crowded out by sets that were counted by hand or imported', () => {
    const squat = set(8, {}, { exercise: 'squat' });
    const byHand = set(0, {}, { exercise: 'squat', manualAdjust: 5 });
    const sets = [
      ...Array(40).fill(set(10, {}, { source: 'import' })),
      ...Array(40).fill(byHand),
      squat,
    ];
    expect(attemptsOf(sets)).toMatchObject({
      sets: 1,
      commonestMiss: null,
      sample: [squat],
    });
  });

  test('are sampled from the whole period', () => {
    const sets = Array.from({ length: 59 }, (_, index) => set(index + 1));
    const sampled = attemptsOf(sets).sample.map(({ reps }) => reps);
    expect(sampled).toEqual(Array.from({ length: 30 }, (_, index) => 2 * index + 1));
  });
});

describe('a change of form', () => {
  const form = (sets, misses, minAngle) => ({
    attempts: attemptsOf(Array(sets).fill(set(20, { tooShallow: misses }))),
    motion: motionOf(Array(sets).fill(repsOf([1], { minAngle }))),
  });

  test.each([
    ['fewer misses and deeper reps', form(10, 4, 84), form(10, 1, 78), { counted: 1, depth: 1 }],
    ['the reverse', form(10, 1, 78), form(10, 4, 84), { counted: -1, depth: -1 }],
    ['a few misses and two degrees', form(4, 2, 80), form(4, 1, 78), { counted: 0, depth: 0 }],
    ['no misses at all', form(4, 0, 80), form(4, 0, 80), { counted: 0, depth: 0 }],
    ['two sets', form(10, 9, 88), form(2, 0, 70), null],
  ])('for %s', (_, before, now, change) => {
    expect(formChange(before, now)).toEqual(change);
  });
});
