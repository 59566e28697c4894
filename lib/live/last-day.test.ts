import { newestFirst } from '@/lib/calendar/session-order';
import { makeSet } from '@/testing/history-generator';
import { comparison, suggestedTarget, trainingBefore, trainingOn, trainingText } from './last-day';

const [MONDAY, WEDNESDAY] = ['2027-01-04', '2027-01-06'];
const monday = { day: MONDAY, counts: [27, 23, 19] };
const today = (...counts) => ({ day: WEDNESDAY, counts });

test("the last training day is that exercise's, in order, and never today", () => {
  const sessions = [
    ['2027-01-01', 9, 40],
    [MONDAY, 9, 27],
    [MONDAY, 10, 23],
    [MONDAY, 11, 19],
    ['2027-01-05', 9, 50, 'squat'],
    [WEDNESDAY, 9, 28],
  ]
    .map(([day, hour, reps, exercise = 'pushup']) => ({
      ...makeSet({ day, reps, exercise }).session,
      startedAt: `${day}T${String(hour).padStart(2, '0')}:00:00.000Z`,
    }))
    .sort(newestFirst);
  expect(trainingText(trainingBefore(sessions, 'pushup', WEDNESDAY), WEDNESDAY)).toBe(
    'Monday: 27 · 23 · 19',
  );
  expect(trainingText(trainingOn(sessions, 'pushup', WEDNESDAY), WEDNESDAY)).toBe('Today: 28');
  expect(trainingBefore(sessions, 'squat', MONDAY)).toBeNull();
});

test('a day a week ago or more is named by its date', () => {
  expect(trainingText(monday, '2027-01-11')).toMatch(/^(4 Jan|Jan 4): 27/);
});

test.each([
  ['a first set', today(), monday, 28],
  ['a second set', today(28), monday, 24],
  ['a set beyond the last day', today(28, 24, 20), monday, 20],
  ['a first set after a break', today(), { ...monday, day: '2026-11-01' }, 27],
  ['a first day', today(12), null, 12],
  ['a first set ever', today(), null, null],
  ['a set at the limit', today(), { ...monday, counts: [600] }, 500],
])('the target for %s', (_, soFar, last, target) => {
  expect(suggestedTarget(soFar, last)).toBe(target);
});

test.each([
  [[28], '1 rep ahead of Monday after 1 set'],
  [[28, 22], 'Level with Monday after 2 sets'],
  [[20, 20, 20], '9 reps behind Monday after 3 sets'],
  [[20, 20, 20, 20], '11 reps ahead of Monday in all'],
])('%j is compared with as many sets', (counts, text) => {
  expect(comparison(today(...counts), monday).text).toBe(text);
});
