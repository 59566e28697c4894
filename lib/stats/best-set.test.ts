import { makeSet } from '@/testing/history-generator';
import { bestSetOf, lastVariationOf } from './best-set';

const sessions = [
  { day: '2027-01-04', reps: 50, exercise: 'squat' },
  { day: '2027-01-04', reps: 30, variation: 'knees' },
  { day: '2027-01-03', reps: 18, manualAdjust: 3 },
  { day: '2027-01-02', reps: 25, manualAdjust: -10 },
].map((fields) => makeSet(fields).session);

test('the best set is the corrected count of one exercise and variation', () => {
  expect(bestSetOf(sessions, 'pushup', 'full')).toBe(21);
  expect(bestSetOf(sessions, 'pushup', 'knees')).toBe(30);
  expect(bestSetOf([], 'pushup', 'full')).toBe(0);
});

test('the last variation is that of the exercise’s newest set', () => {
  expect(lastVariationOf(sessions, 'pushup')).toBe('knees');
  expect(lastVariationOf([], 'pushup')).toBe('full');
});
