import * as fc from 'fast-check';
import { shiftDay } from '@/lib/calendar/days';
import { makeSet } from '@/testing/history-generator';
import { withImportedChallenges } from './merge';
import { challengesOn } from './progress';
import { rollOver } from './weeks';

const [SUNDAY, MONDAY] = [0, 1];
// 4 January 2027 is a Monday.
const jan = (date) => shiftDay('2026-12-31', date);
const set = (date, reps, exercise = 'pushup') =>
  makeSet({ day: jan(date), reps, exercise }).session;
const opened = (dates, startsOn, sessions = [], from = []) =>
  dates.reduce((challenges, date) => rollOver(challenges, sessions, jan(date), startsOn), from);
const each = (field, challenges, date) => challengesOn(challenges, jan(date)).map((c) => c[field]);

test.each([
  ['Monday', MONDAY, [4], [set(10, 90, 'squat'), set(5, 80), set(4, 0)]],
  ['Monday', MONDAY, [4, 11], [set(10, 90, 'squat'), set(5, 80), set(4, 0)]],
  ['Sunday', SUNDAY, [3], [set(9, 90, 'squat'), set(5, 80), set(3, 0)]],
])(
  'a backup of %s weeks keeps its results on a phone with the other start (%#)',
  (_name, startsOn, dates, old) => {
    const own = opened([12], 1 - startsOn, [set(12, 5)]);
    const merged = withImportedChallenges(own, opened(dates, startsOn, old));
    const challenges = opened([12], 1 - startsOn, [set(12, 5), ...old], merged);
    expect(each('status', challenges, 5)).toEqual(['completed', 'completed', 'completed']);
    expect(each('target', challenges, 12)).toEqual([88, 99, 3]);
  },
);

test('a week that both have keeps its stored target', () => {
  const merged = withImportedChallenges(
    opened([11], MONDAY),
    opened([4, 11], MONDAY, [set(5, 80)]),
  );
  expect(merged).toHaveLength(6);
  expect(each('target', merged, 11)).toEqual([50, 75, 3]);
});

test('of any two runs of weeks, no day is in two, no single day in none, and a second import changes nothing', () => {
  const run = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 5 }), fc.constantFrom(SUNDAY, MONDAY))
    .map(([first, weeks, startsOn]) =>
      opened(
        Array.from({ length: weeks }, (_, week) => first + 7 * week),
        startsOn,
      ),
    );
  const property = fc.property(run, run, (own, imported) => {
    const merged = withImportedChallenges(own, imported);
    for (let index = 3; index < merged.length; index++) {
      expect(merged[index].weekStart > merged[index - 3].weekEnd).toBe(true);
      expect(merged[index].weekStart).not.toBe(shiftDay(merged[index - 3].weekEnd, 2));
    }
    for (const { weekStart } of [...own, ...imported]) {
      expect(challengesOn(merged, shiftDay(weekStart, 3))).toHaveLength(3);
    }
    expect(withImportedChallenges(merged, imported)).toEqual(merged);
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
