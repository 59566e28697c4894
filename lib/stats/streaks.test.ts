import { dayAgo } from '@/testing/trainee';
import { streaksOf } from './streaks';

// Today is a Wednesday.
const streaksAfter = (daysAgo, todayAgo = 0) =>
  streaksOf(
    daysAgo.map((ago) => ({ day: dayAgo(ago) })),
    { today: dayAgo(todayAgo), weekStartsOn: 1 },
  );

test('Monday, Wednesday and Friday for six months is a week streak, on a Sunday too', () => {
  const days = Array.from({ length: 26 }, (_, week) => [5, 7, 9].map((ago) => ago + 7 * week));
  expect(streaksAfter(days.flat(), 3)).toEqual({
    day: { current: 0, longest: 1, kept: false },
    week: { current: 26, longest: 26, kept: true },
    leading: 'week',
  });
});

test.each([
  ['nothing', [], 'day'],
  ['a first set', [0], 'day'],
  ['days in a row across a weekend', [0, 1, 2, 3], 'day'],
  ['a rest day', [0, 2], 'week'],
  ['a week without rest', [0, 1, 2, 3, 4, 5, 6, 9], 'day'],
  ['a fresh start after weeks off', [0, 40, 42], 'day'],
])('the right streak leads after %s', (_, days, leading) => {
  expect(streaksAfter(days).leading).toBe(leading);
});
