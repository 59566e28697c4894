import * as fc from 'fast-check';
import { makeSet } from '@/testing/history-generator';
import { daysBetween, shiftDay } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import { achieved, challengeGains, challengesOn } from './progress';
import { daysRemaining, pastWeeks, rollOver } from './weeks';

const [SUNDAY, MONDAY] = [0, 1];
// 4 January 2027 is a Monday.
const jan = (date) => shiftDay('2026-12-31', date);
const set = (date, reps, exercise = 'pushup') =>
  makeSet({ day: jan(date), reps, exercise }).session;
const history = (...sessions) => sessions.sort(newestFirst);

/** The challenges after opening the app on each of these dates. */
const opened = (dates, sessions = [], startsOn = MONDAY, from = []) =>
  dates.reduce((challenges, date) => rollOver(challenges, sessions, jan(date), startsOn), from);
const each = (field, challenges, date) => challengesOn(challenges, jan(date)).map((c) => c[field]);
const spans = (challenges) => [...new Set(challenges.map((c) => `${c.weekStart}..${c.weekEnd}`))];
const span = (first, last) => `${jan(first)}..${jan(last)}`;

describe('targets', () => {
  test('the first week has the base targets, made once', () => {
    expect(opened([4, 5, 10])).toMatchObject([
      { exercise: 'pushup', metric: 'reps', target: 50, progress: 0, status: 'active' },
      { exercise: 'squat', metric: 'reps', target: 75 },
      { exercise: 'any', metric: 'activeDays', target: 3 },
    ]);
  });

  test.each([
    [0, 50],
    [45, 50],
    [46, 51],
    [55, 61],
    [90, 99],
    [91, 100],
    [400, 100],
  ])('%d push-ups lead to a target of %d', (reps, target) => {
    expect(each('target', opened([4, 11], [set(5, reps)]), 11)[0]).toBe(target);
  });

  test('active days grow too, up to twice the base', () => {
    const everyDay = history(...[4, 5, 6, 7, 8, 9, 10].map((date) => set(date, 1)));
    expect(each('target', opened([4, 11], everyDay), 11)[2]).toBe(6);
  });

  test('active days are capped at the days that can still be active', () => {
    expect(each('target', opened([9]), 9)[2]).toBe(2);
    expect(each('target', opened([10]), 10)[2]).toBe(1);
    expect(each('target', opened([10], history(set(5, 1), set(10, 1))), 10)[2]).toBe(2);
  });

  test('those of the current week follow last week’s sets, up and down', () => {
    const raised = opened([12], [set(5, 80)], MONDAY, opened([4, 11]));
    expect(each('target', raised, 12)[0]).toBe(88);
    expect(each('target', opened([13], [set(5, 60)], MONDAY, raised), 13)[0]).toBe(66);
  });

  test('sets from before the first launch count as last week’s', () => {
    expect(each('target', opened([12], history(set(4, 80), set(3, 500))), 12)[0]).toBe(88);
  });

  test('the cap on active days does not tighten as the week goes by', () => {
    expect(each('target', opened([4, 10]), 10)[2]).toBe(3);
  });

  test('an unread month lowers none', () => {
    const challenges = opened([4, 11], [set(5, 80)]);
    expect(each('target', rollOver(challenges, [], jan(12), MONDAY, ['2027-01']), 12)[0]).toBe(88);
  });

  test('skipped weeks get no challenges, and the next starts from the base', () => {
    const challenges = opened([4, 25], [set(5, 90)]);
    expect(spans(challenges)).toEqual([span(4, 10), span(25, 31)]);
    expect(each('target', challenges, 25)).toEqual([50, 75, 3]);
  });
});

describe('progress', () => {
  const sessions = history(set(3, 99), set(4, 100), set(4, 75), set(10, 20, 'squat'), set(11, 9));

  test('counts its own week and exercise, past the target too', () => {
    expect(each('progress', opened([4], sessions), 4)).toEqual([175, 20, 2]);
  });

  test('uses the corrected count', () => {
    const corrected = [
      { ...set(4, 10), manualAdjust: -3 },
      { ...set(4, 1), manualAdjust: -5 },
    ];
    expect(achieved({ exercise: 'pushup', metric: 'reps' }, corrected)).toBe(7);
    expect(achieved({ exercise: 'any', metric: 'bestSet' }, corrected)).toBe(7);
  });

  test('is missed only once the last day is over', () => {
    expect(each('status', opened([4, 10], sessions), 4)).toEqual(['completed', 'active', 'active']);
    const challenges = opened([4, 11, 18], sessions);
    expect(each('status', challenges, 4)).toEqual(['completed', 'missed', 'missed']);
    expect(pastWeeks(challenges, jan(18)).map((week) => week.weekStart)).toEqual([jan(11), jan(4)]);
  });

  test('days remaining include today', () => {
    const [week] = opened([4]);
    expect([4, 10].map((date) => daysRemaining(week, jan(date)))).toEqual([7, 1]);
  });

  test('an edit to a past week moves it either way, and no target of a week that has ended', () => {
    const session = set(5, 60);
    const before = opened([4, 11, 18], [session]);
    const lowered = opened([18], [{ ...session, manualAdjust: -11 }], MONDAY, before);
    expect(lowered[0]).toMatchObject({ progress: 49, status: 'missed' });
    expect(each('target', lowered, 11)[0]).toBe(66);
    expect(opened([18], [session], MONDAY, lowered)).toEqual(before);
  });

  test('a session gains on the challenges that it moves, before and after it is saved', () => {
    const [first, second] = [set(4, 45), set(4, 10)];
    const challenges = opened([4], [first]);
    const gains = [{ challenge: challenges[0], before: 45, after: 55 }];
    expect(challengeGains(challenges, [first], [second])).toEqual(gains);
    expect(challengeGains(challenges, [second, first], [second])).toEqual(gains);
    expect(challengeGains(challenges, [first], [set(5, 1)]).map(({ after }) => after)).toEqual([
      46, 2,
    ]);
    expect(challengeGains(challenges, [first], [set(5, 0)])).toEqual([]);
  });

  test('the sets of a workout gain together, each in its own week', () => {
    const gains = challengeGains(opened([4, 11]), [], [set(10, 12), set(10, 8), set(11, 5)]);
    expect(gains.map(({ challenge, after }) => [challenge.id, after])).toEqual([
      ['2027-01-04:pushup-reps', 20],
      ['2027-01-04:active-days', 1],
      ['2027-01-11:pushup-reps', 5],
      ['2027-01-11:active-days', 1],
    ]);
  });
});

describe('a changed week start', () => {
  test('to Sunday keeps this week, and the next has six days', () => {
    const challenges = opened([10, 11, 17], [set(5, 60)], SUNDAY, opened([4]));
    expect(spans(challenges)).toEqual([span(4, 10), span(11, 16), span(17, 23)]);
    expect(each('target', challenges, 11)[0]).toBe(66);
  });

  test.each([10, 13])('to Monday gives eight days, when next opened on the %dth', (date) => {
    const challenges = opened([date, 18], [], MONDAY, opened([4], [], SUNDAY));
    expect(spans(challenges)).toEqual([span(3, 9), span(10, 17), span(18, 24)]);
  });
});

describe('a clock set back', () => {
  test('returns to the earlier week and makes no duplicate', () => {
    const challenges = opened([4, 11, 9]);
    expect(spans(challenges)).toEqual([span(4, 10), span(11, 17)]);
    expect(each('status', challenges, 9)).toEqual(['active', 'active', 'active']);
    expect(pastWeeks(challenges, jan(9))).toEqual([]);
    expect(opened([11], [], MONDAY, challenges)).toEqual(opened([4, 11]));
  });

  test('into last week, where a set is then done, raises the target that was already made', () => {
    const challenges = opened([10, 11], [set(10, 60)], MONDAY, opened([4, 11]));
    expect(each('target', challenges, 11)[0]).toBe(66);
  });

  test('from a year ahead does not stop the weeks in between', () => {
    expect(spans(opened([4, 368, 11]))).toEqual([span(4, 10), span(11, 17), span(368, 374)]);
  });
});

const walk = (steps) =>
  fc.array(fc.tuple(steps, fc.constantFrom(SUNDAY, MONDAY)), { maxLength: 40 });

test('whatever the clock and the setting do, today has three challenges and no weeks overlap', () => {
  const property = fc.property(walk(fc.integer({ min: -12, max: 12 })), (steps) => {
    let [date, challenges] = [70, []];
    for (const [days, startsOn] of steps) {
      challenges = opened([(date += days)], [], startsOn, challenges);
      expect(challengesOn(challenges, jan(date))).toHaveLength(3);
    }
    for (let index = 3; index < challenges.length; index++) {
      expect(challenges[index].weekStart > challenges[index - 3].weekEnd).toBe(true);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});

test('opened every few days, no day belongs to no week, and a week has six to eight days', () => {
  const property = fc.property(walk(fc.integer({ min: 0, max: 6 })), (steps) => {
    let [date, challenges] = [70, []];
    for (const [days, startsOn] of steps)
      challenges = opened([(date += days)], [], startsOn, challenges);
    challenges.forEach(({ weekStart, weekEnd }, index) => {
      expect([6, 7, 8]).toContain(daysBetween(weekStart, weekEnd) + 1);
      if (index >= 3) expect(weekStart).toBe(shiftDay(challenges[index - 3].weekEnd, 1));
    });
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});
