import { shiftDay } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import { compareWithLast } from '@/lib/summary/comparison';
import { makeSet } from '@/testing/history-generator';
import { countsOf, recentWorkouts } from './recent-workouts';
import { createSuggestions } from './suggestion';
import { workoutText } from './workout-text';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-01-04', '2027-01-05', '2027-01-06'];
const PUSHUPS = { exercise: 'pushup', variation: 'full' };

/** Earlier workouts, oldest first and two days apart. A set is its count, or `[count, target]`. */
function recent(earlier, today = []) {
  const workout = (sets, daysAgo) => ({
    day: shiftDay(WEDNESDAY, -daysAgo),
    sets: sets
      .map((set) => [set].flat())
      .map(([count, targetReps = null]) => ({ count, targetReps })),
  });
  return {
    current: workout(today, 0),
    earlier: [...earlier].reverse().map((sets, index) => workout(sets, 2 * (index + 1))),
  };
}

describe('the targets', () => {
  test.each([
    ['a first set ever', [], [], []],
    ['a first day', [], [12], [12]],
    ['a second workout', [[27, 23, 19]], [], [28, 24, 20]],
    ['a workout under way', [[27, 23, 19]], [28], [24, 20]],
    ['a light day', [[30, 20]], [18], [12]],
    ['a miscount today', [[9, 8]], [109], [10]],
    ['a miscount as the only set today', [[8], [8]], [109], [10]],
    ['a miscount on a first day', [], [8, 8, 109], [10]],
    ['a set beyond the usual', [[27, 23]], [28, 22], [22]],
    ['steady progress', [[20], [21], [22]], [], [23]],
    [
      'a missed target',
      [
        [20, 15],
        [20, 15],
        [
          [21, 21],
          [15, 16],
        ],
      ],
      [],
      [21, 16],
    ],
    [
      'a workout below the ones before',
      [
        [20, 15],
        [20, 15],
        [20, 14],
      ],
      [],
      [20, 15],
    ],
    ['a bad day', [[30], [31], [18]], [], [30]],
    ['the day after a test', [[30, 30], [30, 30], [80]], [], [31, 31]],
    ['a test as the second workout', [[30, 30], [80]], [], [31]],
    ['a miscount', [[9], [9], [109]], [], [10]],
    ['a miscount in the only workout', [[9, 109, 9]], [], [10, 10]],
    ['a warm-up last time', [[5, 30, 25]], [], [31, 26]],
    ['a warm-up today', [[30, 25]], [5], [31, 26]],
    ['a day of only a warm-up', [[30], [30], [5]], [], [31]],
    ['the limit', [[600]], [], [500]],
  ])('for %s', (_, earlier, today, targets) => {
    expect(createSuggestions(recent(earlier, today)).remaining()).toEqual(targets);
  });

  test('after a break there is no step up', () => {
    const { current, earlier } = recent([[27]]);
    const long = { current, earlier: [{ ...earlier[0], day: '2026-11-01' }] };
    expect(createSuggestions(long).next()).toBe(27);
  });
});

describe('a workout', () => {
  const at = (day, time) => new Date(`${day}T${time}`);
  const history = (...sets) =>
    sets
      .map(([day, time, reps, more]) => {
        const startedAt = at(day, time).toISOString();
        return { ...makeSet({ day, reps, ...more }).session, startedAt, endedAt: startedAt };
      })
      .sort(newestFirst);
  const textsAt = (sessions, day, time) => {
    const { current, earlier } = recentWorkouts(sessions, PUSHUPS, at(day, time).getTime());
    return [current, ...earlier].map((workout) => workoutText(workout, day));
  };

  test("is one day's sets of one exercise and variation, and never a later day's", () => {
    const sessions = history(
      [MONDAY, '09:00', 27],
      [MONDAY, '09:03', 23],
      [MONDAY, '18:00', 19],
      [TUESDAY, '09:00', 50, { exercise: 'squat' }],
      [TUESDAY, '10:00', 40, { variation: 'knees' }],
      [WEDNESDAY, '09:00', 28],
      ['2030-01-01', '09:00', 99],
    );
    expect(textsAt(sessions, WEDNESDAY, '20:00')).toEqual(['Today: 28', 'Monday: 27 · 23 · 19']);
  });

  test('runs on over midnight', () => {
    const sessions = history([MONDAY, '23:55', 27], [MONDAY, '23:58', 23], [TUESDAY, '00:02', 19]);
    expect(textsAt(sessions.slice(1), TUESDAY, '00:01')).toEqual(['Monday: 27 · 23']);
    expect(textsAt(sessions, TUESDAY, '18:00')).toEqual(['Today: ', 'Monday: 27 · 23 · 19']);
  });

  test('is whole even when it is the last of many to be read', () => {
    const days = Array.from({ length: 9 }, (_, index) => shiftDay(MONDAY, -index));
    const sessions = history(
      ...days.flatMap((day) => [
        [day, '09:00', 20],
        [day, '18:00', 10],
      ]),
    );
    const { earlier } = recentWorkouts(sessions, PUSHUPS, at(WEDNESDAY, '09:00').getTime());
    expect(earlier.map(countsOf)).toEqual(Array(5).fill([20, 10]));
  });
});

test.each([
  [[28], '1 rep ahead of Monday after 1 set'],
  [[28, 22], 'Level with Monday after 2 sets'],
  [[20, 20, 20], '9 reps behind Monday after 3 sets'],
  [[20, 20, 20, 20], '11 reps ahead of Monday in all'],
  [[5, 32], '5 reps ahead of Monday after 1 set, without the warm-up'],
  [[5], undefined],
])('%j is compared with as many sets', (today, text) => {
  expect(compareWithLast(recent([[27, 23, 19]], today))?.text).toBe(text);
});
