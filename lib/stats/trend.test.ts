import * as fc from 'fast-check';
import { makeSet } from '@/testing/history-generator';
import { shiftDay } from '@/lib/calendar/days';
import { trendOf, trendSentence } from './trend';

const MARCH = { first: '2027-03-01', last: '2027-03-31' };

/** One entry a day, oldest first; a day of several sets is an array. */
const daily = (first, days, exercise = 'pushup') =>
  days
    .flatMap((sets, index) =>
      [sets].flat().map((reps) => makeSet({ day: shiftDay(first, index), reps, exercise })),
    )
    .map(({ session }) => session)
    .reverse();

const marchTrend = (march, february = []) =>
  trendOf([...daily(MARCH.first, march), ...daily('2027-02-10', february)], 'pushup', MARCH);

test.each([
  ['a rise', [24, 25, 23], [20, 19, 21], { direction: 'up', from: 20, to: 24 }],
  ['a fall', [15, 16, 14], [20, 19, 21], { direction: 'down', from: 20, to: 15 }],
  ['a plateau', [41, 40, 42], [40, 39, 41], { direction: 'steady', from: 40, to: 41 }],
  ['a first month', [10, 11, 12, 14, 15, 16], [], { direction: 'up', from: 11, to: 15 }],
])('it finds %s', (_, march, february, trend) => {
  expect(marchTrend(march, february)).toEqual(trend);
});

test.each([
  ['no sets', [], []],
  ['two days in the period', [30, 31], [20, 19, 21]],
  ['five days in all', [10, 12, 14, 16, 18], []],
  ['many sets on one day', [[10, 12, 14, 16, 18, 20, 22]], []],
  ['days that overlap widely', [30, 12, 25], [20, 28, 10]],
])('it says nothing on %s', (_, march, february) => {
  expect(marchTrend(march, february)).toBeNull();
});

test('easy sets after the best one, and one freak set, change nothing', () => {
  const march = [[20, 8, 5], [20, 6], 900, [20, 0], 20];
  expect(marchTrend(march, [20, 20, 20])).toEqual({ direction: 'steady', from: 20, to: 20 });
});

test('the other exercise, later sets and a long-gone past are no evidence', () => {
  const sessions = [
    ...daily('2027-04-01', [50, 50, 50]),
    ...daily(MARCH.first, [30, 30, 30]),
    ...daily('2027-02-10', [10, 10, 10], 'squat'),
    ...daily('2026-06-01', [10, 10, 10]),
  ];
  expect(trendOf(sessions, 'pushup', MARCH)).toBeNull();
});

test('noise alone is called a change less than one time in ten', () => {
  const day = fc.noBias(fc.integer({ min: 15, max: 25 }));
  const side = fc.array(day, { minLength: 3, maxLength: 12 });
  const claims = fc
    .sample(fc.tuple(side, side), { seed: 5, numRuns: 400 })
    .filter((sides) => ['up', 'down'].includes(marchTrend(...sides)?.direction));
  expect(claims.length).toBeLessThan(40);
});

test('one sentence covers whatever has a trend', () => {
  const up = { direction: 'up', from: 20, to: 24 };
  expect(trendSentence({ pushup: null, squat: null })).toBeNull();
  expect(trendSentence({ pushup: up, squat: { direction: 'steady', from: 30, to: 31 } })).toBe(
    'Your typical best set rose from 20 to 24 push-ups and held at about 31 squats.',
  );
  expect(trendSentence({ pushup: null, squat: { direction: 'down', from: 30, to: 25 } })).toBe(
    'Your typical best set fell from 30 to 25 squats.',
  );
});
