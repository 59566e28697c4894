import * as fc from 'fast-check';
import { formatDay } from '@/lib/locale/dates';
import { dayAgo, sessionsOf, simulate, SIMULATED_TODAY, through } from '@/testing/trainee';
import { falseClaimIn } from '@/testing/verdict-claims';
import { HISTORIES, isRight, verdictsOn } from '@/testing/verdict-histories';
import { dayNumberOf } from '../day-number';
import { strengthOf } from './strength';
import { wordsFor } from './wording';

const TODAY = dayNumberOf(SIMULATED_TODAY);
const strengthOn = (log) => strengthOf(sessionsOf(log), SIMULATED_TODAY);

function textOn(log) {
  const { title, detail } = wordsFor(strengthOn(log).verdict, TODAY);
  return `${title}. ${detail}`;
}

/** One count every `step` days, oldest first, ending `ago` days ago. */
const every = (step, counts, ago = 0) =>
  counts.map((reps, index) => ({
    at: TODAY - ago - step * (counts.length - 1 - index),
    sets: [reps].flat(),
  }));
const times = (count, reps) => Array(count).fill(reps);
const exactly = (trainee) => simulate({ daysAWeek: 7, noise: 0, ...trainee });
const on = (ago) => `on ${formatDay(dayAgo(ago), 'dayMonth')}`;
const inMonth = (ago, style = 'monthName') => `in ${formatDay(dayAgo(ago), style)}`;

// The benchmark judges every day, and many more trainees.
test.each(HISTORIES.map((history) => [history[0], history]))('%s', (_, history) => {
  const [, truth, trainee, daysJudged = 365] = history;
  const verdicts = [2, 3, 4, 5, 6].flatMap((daysAWeek) => {
    const log = simulate({ daysAWeek, ...trainee, seed: 900 + daysAWeek });
    return [0, 0.2, 0.4, 0.6, 0.8].flatMap((share) => [
      ...verdictsOn(log, 1, TODAY - Math.floor(share * daysJudged)),
    ]);
  });
  expect(verdicts.filter(({ verdict }) => !isRight(verdict, truth)).length).toBeLessThanOrEqual(2);
});

test.each([
  [
    'a first week',
    every(2, [10, 13, 15, 20]),
    `Too early to tell. Your best set so far is 20, up from 10 ${on(6)}. A trend takes a few weeks to show.`,
  ],
  [
    'three level weeks',
    every(2, times(11, 20)),
    'Too early to tell. Your best set so far is 20. A trend takes a few weeks to show.',
  ],
  [
    'the same each day',
    every(1, times(200, 20)),
    `Holding steady. Your best set in the last 4 weeks was 20. You did 20 ${inMonth(178)}.`,
  ],
  [
    'weekly records among easy days',
    every(3.5, [36, 20, 37, 20, 38, 20, 39, 20]).map((day) => ({ ...day, at: Math.ceil(day.at) })),
    `Getting stronger. Your best set so far is 39, up from 36 ${on(24)}.`,
  ],
  [
    'a slow gain',
    exactly({ days: 730, level: through([729, 12], [0, 46]) }),
    `Getting stronger. Your best set in the last 4 weeks was 46, up from 12 ${inMonth(729, 'monthYear')}.`,
  ],
  [
    'a rise after a plateau',
    every(7, [10, ...times(20, 26), 28, 30, 32, 34]),
    expect.stringMatching(/^Getting stronger.* was 34, up from 2[68] .* You began at 10\.$/),
  ],
  [
    'a fall',
    every(7, [...times(10, 50), 48, 46, 44, 42, 40, 38, 36, 34, 32, 30]),
    expect.stringMatching(/^Trending down.* last 4 weeks was 36, down from (50|48) /),
  ],
  [
    'an easy month',
    every(2, [...times(60, 40), ...times(15, 20)]),
    expect.stringMatching(/^Holding steady\. Your best set in the last 8 weeks was 40\./),
  ],
  [
    'easy days after one good one',
    every(2, [40, ...times(25, 25)]),
    expect.stringMatching(/^Holding steady/),
  ],
  [
    'a step down, long ago',
    every(2, [...times(60, 40), ...times(50, 35)]),
    expect.stringMatching(/^Holding steady.* 4 weeks was 35\. You did 35 .* Your record was 40 /),
  ],
  [
    'more sets of the same',
    every(
      3,
      [3, 4, 5, 6].flatMap((sets) => times(12, times(sets, 15))),
    ),
    expect.stringMatching(
      /^Holding steady.* was 15\..* daily reps have grown, from 45 .* to 90\.$/,
    ),
  ],
  [
    'the first days back',
    [...every(2, [15, 20, 25, 30, 35, 40], 28), ...every(2, [24, 24, 24])],
    `Back in training. Your best set since your break is 24. That is 16 short of the 40 ${on(28)}, before your break.`,
  ],
  [
    'a comeback',
    [...every(2, times(30, 30), 79), ...every(4, [17, 19, 21, 23, 25])],
    `Getting stronger. Your best set since your break is 25, up from 19 ${on(12)}. That is 5 short of the 30 ${inMonth(79)}, before your break.`,
  ],
  [
    'a holiday that cost nothing',
    exactly({
      days: 730,
      level: through([729, 12], [0, 46]),
      rests: (ago) => ago > 30 && ago < 65,
    }),
    expect.stringMatching(/^Getting stronger.* was 46, up from 12 /),
  ],
  [
    'no training lately',
    every(2, [30, 34, 31], 46),
    `Last trained 46 days ago. Your best set in the 4 weeks to ${formatDay(dayAgo(46))} was 34. You began at 30.`,
  ],
  [
    'a set in the future',
    every(1, [9], -400),
    'Too early to tell. There are no reps up to today to go by.',
  ],
])('the words for %s', (_, log, text) => {
  expect(textOn(log)).toEqual(text);
});

test('a lone set far above the others is left out, until there is a second like it', () => {
  const miscount = every(2, [...times(30, 20), [20, 200]]);
  expect(strengthOn(miscount)).toMatchObject({
    outlier: { reps: 200 },
    verdict: { kind: 'steady', recent: { reps: 20 } },
  });
  expect(strengthOn(every(2, [...times(30, 20), 50, 46]))).toMatchObject({
    outlier: undefined,
    verdict: { kind: 'up', recent: { reps: 50 } },
  });
  expect(strengthOn(every(2, [2, 2, 2, 8])).outlier).toBeUndefined();
});

test('every number in a verdict was done when it says, whatever the log', () => {
  const gap = fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 1, max: 6 }) },
    fc.integer({ min: 7, max: 90 }),
  );
  const sets = fc.array(fc.integer({ min: 15, max: 30 }), { minLength: 1, maxLength: 4 });
  const days = fc.array(fc.record({ gap, sets }), { minLength: 1, maxLength: 80, size: 'max' });
  const isTrue = fc.property(days, fc.integer({ min: -3, max: 3 }), (newestFirst, drift) => {
    let at = TODAY + 1;
    const log = newestFirst
      .map(({ gap, sets }, index) => ({
        at: (at -= gap),
        sets: sets.map((reps) => 40 + reps + Math.round((drift * index) / 5)),
      }))
      .reverse();
    expect(falseClaimIn(wordsFor(strengthOn(log).verdict, TODAY).detail, log, TODAY)).toBeNull();
  });
  fc.assert(isTrue, { seed: 5, numRuns: 400 });
});

test.each([
  'Your best set in the last 4 weeks was 30.',
  `Your best set in the last 4 weeks was 20, up from 14 ${on(40)}.`,
  `Your best set in the last 4 weeks was 20, up from 15 ${on(41)}.`,
  'Your best set has been about 20.',
])('that check finds the fault in "%s"', (detail) => {
  expect(falseClaimIn(detail, every(40, [30, 15, 20]), TODAY)).not.toBeNull();
});
