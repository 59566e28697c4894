import * as fc from 'fast-check';
import { formatDay } from '@/lib/locale/dates';
import { makeSet } from '@/testing/history-generator';
import { dayAgo, judgeYear, simulate, SIMULATED_TODAY, through } from '@/testing/trainee';
import { strengthLineOf, typicalOn } from './line';
import { isTrend, verdictOf } from './verdict';
import { wordsFor } from './wording';

const verdictOn = (sessions) => verdictOf(strengthLineOf(sessions, 'pushup'), SIMULATED_TODAY);

function textOn(sessions) {
  const { title, detail } = wordsFor(verdictOn(sessions));
  return `${title}. ${detail}`;
}

const setAgo = (ago, reps, more) =>
  makeSet({ day: dayAgo(ago), reps: 0, manualAdjust: reps, ...more }).session;
/** One count a day, oldest first, ending today. */
const daily = (counts) => [...counts].reverse().map((reps, ago) => setAgo(ago, reps));
const adding = (sessions, set) => [set, ...sessions].sort((a, b) => b.day.localeCompare(a.day));
const exactly = (trainee) => simulate({ daysAWeek: 7, noise: 0, ...trainee });
const around = (ago) => `around ${formatDay(dayAgo(ago), 'dayMonth')}`;
const inMonth = (ago) => `in ${formatDay(dayAgo(ago), 'monthYear')}`;

const GAIN = { days: 1095, level: through([1095, 12], [0, 46]) };
const DECLINE = { days: 1095, level: through([1095, 13], [540, 50], [0, 30]) };
const FLAT = { days: 730, level: () => 25 };

describe.each([2, 3, 4, 5, 6])(
  'on every day of a year, at %i days a week and ±12%',
  (daysAWeek) => {
    const judge = (trainee, truth) =>
      judgeYear({ ...trainee, daysAWeek, seed: 900 + daysAWeek }, truth);

    test('a slow gain reads as one', () => {
      expect(judge(GAIN, 'up').share).toBeGreaterThanOrEqual(0.95);
    });

    test('a slow decline reads as one', () => {
      expect(judge(DECLINE, 'down').share).toBeGreaterThanOrEqual(0.95);
    });

    test('a flat history holds steady', () => {
      const { share, changes } = judge(FLAT, 'steady');
      expect(share).toBeGreaterThanOrEqual(0.95);
      expect(changes).toBeLessThanOrEqual(4);
    });
  },
);

describe('with the luck of each day', () => {
  const BREAK = { days: 500, rests: (ago) => ago > 42 && ago < 150 };
  test.each([
    ['three years of gain', GAIN, /^Getting stronger.* from 1[1-3] to 4[5-7] over 3 years\.$/],
    [
      '18 months of decline',
      DECLINE,
      /^Trending down.* from (49|5[01]) to (29|3[01]) over 1[78] months\. It peaked/,
    ],
    [
      'a gain that stopped 46 days ago',
      { ...GAIN, rests: (ago) => ago < 46 },
      /^Last trained 4\d days ago/,
    ],
    [
      '20, up to 35 and back',
      { days: 57, level: through([56, 20], [28, 35], [0, 20]) },
      /^Trending down.* from 3\d to (1[89]|2[0-2]) over [45] weeks\. It peaked around/,
    ],
    [
      'up in December, down in January',
      { days: 200, level: through([62, 25], [31, 38], [0, 24]) },
      /^Trending down.* over [4-6] weeks\. It peaked around/,
    ],
    [
      'small counts',
      { days: 730, level: through([730, 2], [0, 6]) },
      /^Getting stronger.* from 2 to 6 over (2\d months|2 years)/,
    ],
    [
      'an easy week just now',
      { ...GAIN, daysAWeek: 6, level: (ago) => GAIN.level(ago) * (ago < 7 ? 0.5 : 1) },
      /^Getting stronger.* to 4[5-7] over 3 years/,
    ],
    [
      'a lasting drop',
      { days: 300, daysAWeek: 6, level: (ago) => (ago < 21 ? 15 : 30) },
      /^Trending down.* from (29|3[01]) to 1[4-6] /,
    ],
    ['easy days among hard ones', { ...GAIN, easyShare: 0.25 }, /^Getting stronger/],
    [
      'a return from a break',
      { ...BREAK, level: through([150, 35], [43, 18], [0, 28]) },
      /^Getting stronger.* over [5-7] weeks\. It peaked at 3[4-6] in/,
    ],
    [
      'a gain with a month’s holiday',
      { ...GAIN, rests: (ago) => ago > 30 && ago < 65 },
      /^Getting stronger.* over 3 years/,
    ],
  ])('%s', (_, trainee, text) => {
    for (const seed of [901, 902, 903])
      expect(textOn(simulate({ ...trainee, seed }))).toMatch(text);
  });
});

describe('the words', () => {
  const TOO_EARLY = 'A trend takes 5 training days across 14 days.';
  const away = (from, to) => (ago) => ago <= from && ago > to;
  test.each([
    ['nothing', [], 'No sets yet. Start one from Home to begin your strength line.'],
    ['one day', daily([20]), `Too early to tell. Your first day’s best set is 20. ${TOO_EARLY}`],
    [
      'six days',
      daily([11, 11, 12, 13, 14, 14]),
      `Too early to tell. Typical best set went from 11 to 14 over 6 days. ${TOO_EARLY}`,
    ],
    [
      'the same each day',
      daily(Array(56).fill(20)),
      'Holding steady. Typical best set has been about 20 for 8 weeks.',
    ],
    [
      'a recent turn',
      exactly({ days: 57, level: through([56, 20], [28, 48], [0, 20]) }),
      `Trending down. Typical best set fell from 48 to 20 over 4 weeks. It peaked ${around(28)}, after a rise from 20.`,
    ],
    [
      'a past peak',
      exactly({ days: 400, level: through([360, 20], [330, 50], [300, 50], [270, 20]) }),
      `Holding steady. Typical best set has been about 20 for 9 months. It peaked at 50 ${inMonth(300)}.`,
    ],
    [
      'a round top',
      exactly({ days: 57, level: (ago) => (ago > 37 || ago < 19 ? 20 : 35) }),
      expect.stringMatching(/^Trending down.* from 35 to 20 /),
    ],
    [
      'a recovery',
      exactly({ days: 200, level: through([60, 40], [40, 20], [20, 40]) }),
      expect.stringMatching(/^Getting stronger.* after a fall from 40\.$/),
    ],
    [
      'a plateau',
      exactly({ days: 200, level: through([199, 10], [179, 30]) }),
      'Holding steady. Typical best set has been about 30 for 6 months. Before that it rose from 10.',
    ],
    [
      'a pause in a rise',
      exactly({ days: 42, level: through([41, 10], [21, 30]) }),
      `Getting stronger. Typical best set rose from 10 to 30 over 6 weeks. It levelled off ${around(21)}.`,
    ],
    [
      'two weeks off',
      exactly({ ...FLAT, rests: away(13, -1) }),
      `Last trained 14 days ago. On ${formatDay(dayAgo(14))}, your typical best set was 25.`,
    ],
    [
      'a day less',
      exactly({ ...FLAT, rests: away(12, -1) }),
      'Holding steady. Typical best set has been about 25 for 2 years.',
    ],
    [
      'the first days back',
      exactly({ days: 300, level: (ago) => (ago > 50 ? 35 : 18), rests: away(120, 1) }),
      'Back in training. Typical best set was 35 before a break of 4 months. Your best since is 18.',
    ],
    [
      'a lower level since a break',
      exactly({ days: 300, level: (ago) => (ago > 50 ? 35 : 18), rests: away(120, 20) }),
      `Holding steady. Typical best set has been about 18 for 3 weeks. It peaked at 35 ${inMonth(121)}.`,
    ],
    [
      'the same level since a break',
      exactly({ ...FLAT, rests: away(400, 27) }),
      'Holding steady. Typical best set has been about 25 for 4 weeks.',
    ],
  ])('for %s', (_, sessions, text) => {
    expect(textOn(sessions)).toEqual(text);
  });
});

describe.each(Object.entries({ GAIN, DECLINE, FLAT, NEW: { days: 28, level: () => 12 } }))(
  'in the %s history',
  (_, trainee) => {
    const sessions = simulate({ ...trainee, seed: 904 });
    const { from, to, kind } = verdictOn(sessions);

    test.each([0, 1, 7, sessions.length - 1])(
      'a freak set on training day %i changes nothing',
      (at) => {
        const freak = setAgo(0, 200, { day: sessions[at].day });
        expect(textOn(adding(sessions, freak))).toBe(textOn(sessions));
      },
    );

    test.each([1, 200])('nor does a day of its own with %i reps', (reps) => {
      const restDay = [0, 1, 2, 3, 4, 5, 6].find(
        (ago) => !sessions.some(({ day }) => day === dayAgo(ago)),
      );
      const verdict = verdictOn(adding(sessions, setAgo(restDay, reps)));
      const near = ({ reps }) => ({ reps: expect.closeTo(reps, 1) });
      expect(verdict).toMatchObject({ kind, from: near(from), to: near(to) });
    });

    test('nor do easy sets, empty ones or another exercise', () => {
      const more = sessions.flatMap((set) => [
        { ...set, reps: 3 },
        set,
        { ...set, manualAdjust: -500 },
        { ...set, exercise: 'squat', reps: 90 },
      ]);
      expect(verdictOn(more)).toEqual(verdictOn(sessions));
    });
  },
);

test('whatever the history, the verdict’s numbers are the line’s, and go its way', () => {
  const day = fc.record({
    gap: fc.oneof(
      { weight: 12, arbitrary: fc.integer({ min: 1, max: 4 }) },
      fc.integer({ min: 1, max: 200 }),
    ),
    step: fc.oneof(
      { weight: 12, arbitrary: fc.integer({ min: -2, max: 2 }) },
      fc.integer({ min: -60, max: 60 }),
    ),
  });
  const agrees = fc.property(fc.array(day, { maxLength: 80, size: 'max' }), (days) => {
    let [ago, reps] = [-1, 15];
    const sessions = days.map(({ gap, step }) =>
      setAgo((ago += gap), (reps = Math.max(1, reps + step))),
    );
    const line = strengthLineOf(sessions, 'pushup');
    const verdict = verdictOf(line, SIMULATED_TODAY);
    expect(wordsFor(verdict).detail).not.toMatch(/NaN|undefined|∞|-\d/);
    if (!isTrend(verdict)) return;
    const [from, to] = [verdict.from, verdict.to].map(({ at }) => typicalOn(line, at));
    expect([verdict.from.reps, verdict.to.reps]).toEqual([
      expect.closeTo(from),
      expect.closeTo(to),
    ]);
    if (verdict.kind === 'up') expect(to - from).toBeGreaterThan(0.99);
    if (verdict.kind === 'down') expect(from - to).toBeGreaterThan(0.99);
    if (verdict.kind === 'steady') expect(Math.abs(to - from)).toBeLessThan(Math.max(1, 0.06 * to));
  });
  fc.assert(agrees, { seed: 5, numRuns: 300 });
});
