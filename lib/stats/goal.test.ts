import { dayAgo, sessionsOf, simulate, SIMULATED_TODAY, through } from '@/testing/trainee';
import { checkGoal, goalProgress, goalReachedBy } from './goal';

const goalOf = (reps, more) => ({ reps, variation: 'full', celebrated: false, ...more });
const history = (level, more) =>
  sessionsOf(simulate({ days: 71, daysAWeek: 7, noise: 0, level, ...more }));
/** One rep a week. */
const rise = through([70, 10], [0, 20]);
const progress = (goal, sessions) => goalProgress(goal, 'pushup', sessions, SIMULATED_TODAY);

test('a rise is carried forward to a goal that is near', () => {
  expect(progress(goalOf(25), history(rise))).toEqual({ toGo: 5, date: dayAgo(-37) });
  expect(progress(goalOf(20), history(rise))).toEqual({ toGo: 0, date: null });
});

test.each([
  ['a goal beyond twice the rise', goalOf(41), history(rise), 21],
  ['a level history', goalOf(25), history(() => 20), 5],
  ['training that stopped', goalOf(25), history(rise, { rests: (ago) => ago < 14 }), 7],
  ['another variation’s rise', goalOf(25), history(rise, { onKnees: () => true }), 25],
])('there is no date for %s', (_, goal, sessions, toGo) => {
  expect(progress(goal, sessions)).toEqual({ toGo, date: null });
});

test('only a set of its exercise and variation reaches a goal, and only once', () => {
  const sets = history(rise);
  expect(goalReachedBy(goalOf(20), 'pushup', sets)).toBe(sets[0]);
  expect(goalReachedBy(goalOf(21), 'pushup', sets)).toBeUndefined();
  expect(goalReachedBy(goalOf(20), 'squat', sets)).toBeUndefined();
  expect(goalReachedBy(goalOf(20, { variation: 'knees' }), 'pushup', sets)).toBeUndefined();
  expect(goalReachedBy(goalOf(20, { celebrated: true }), 'pushup', sets)).toBeUndefined();
});

test.each([
  [' 20 ', { reps: 20 }],
  ['٢٠', { reps: 20 }],
  ['', { error: expect.stringMatching(/whole number/) }],
  ['2.5', { error: expect.stringMatching(/whole number/) }],
  ['12', { error: 'You have already done 12. Aim higher.' }],
  ['1001', { error: expect.stringMatching(/highest/) }],
])('a goal typed as "%s"', (typed, result) => {
  expect(checkGoal(typed, 12)).toEqual(result);
});
