import { makeSet } from '@/testing/history-generator';
import { bestSetOf } from './best-set';

const sessions = [
  { day: '2027-01-04', reps: 50, exercise: 'squat' },
  { day: '2027-01-03', reps: 18, manualAdjust: 3 },
  { day: '2027-01-02', reps: 25, manualAdjust: -10 },
].map((fields) => makeSet(fields).session);

test('the best set is the corrected count of one exercise', () => {
  expect(bestSetOf(sessions, 'pushup')).toBe(21);
  expect(bestSetOf([], 'pushup')).toBe(0);
});
