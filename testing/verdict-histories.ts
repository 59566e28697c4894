// Simulated histories whose right verdict is known.
import { lastVariationOf, setsOf } from '@/lib/stats/best-set';
import { dayNumbered, dayNumberOf } from '@/lib/stats/day-number';
import { strengthOf } from '@/lib/stats/strength/strength';
import type { Verdict } from '@/lib/stats/strength/verdict';
import { sessionsOf, SIMULATED_TODAY, through, type Log, type Trainee } from './trainee';

/** A comeback is "back" until it has lasted long enough to be "up". */
type Truth = Verdict['kind'] | 'back or up' | 'more in a day';
/** The last `daysJudged` days are judged: a year, by default. */
type History = [name: string, truth: Truth, trainee: Trainee, daysJudged?: number];

const repeat = (sets: number, reps: number) => Array<number>(sets).fill(reps);
const weeklyTest: Trainee['workout'] = (best, nth) => (nth === 0 ? [best] : repeat(3, 20));

const gain = { days: 1095, level: through([1095, 12], [0, 46]) };
const decline = { days: 1095, level: through([1095, 12], [548, 50], [0, 30]) };
const flat = { days: 1095, level: () => 25 };

const withEasyWeeks = (level: Trainee['level']) => (ago: number) =>
  level(ago) * (ago % 42 < 7 ? 0.6 : 1);

export const HISTORIES: History[] = [
  ['12 to 46 over three years', 'up', gain],
  ['50 down to 30 over 18 months', 'down', decline],
  ['Flat at 25', 'steady', flat],
  ['Gain, normal noise', 'up', { ...gain, luck: 'normal' }],
  ['Decline, normal noise', 'down', { ...decline, luck: 'normal' }],
  ['Flat, normal noise', 'steady', { ...flat, luck: 'normal' }],
  ['Gain, a quarter of the days easy', 'up', { ...gain, easyShare: 0.25 }],
  ['Flat, a quarter of the days easy', 'steady', { ...flat, easyShare: 0.25 }],
  ['2 to 8 over three years', 'up', { days: 1095, level: through([1095, 2], [0, 8]) }],
  ['Flat, from its sixth week', 'steady', { ...flat, days: 400 }],
  ['A gain that fades', 'up', { days: 1095, level: (ago) => 63 - 17 * Math.exp(ago / 900) }],
  ['Gain, every sixth week easy', 'up', { ...gain, level: withEasyWeeks(gain.level) }],
  ['Flat, every sixth week easy', 'steady', { ...flat, level: withEasyWeeks(flat.level) }],
  ['40 to 60 over two years', 'up', { days: 730, level: through([730, 40], [0, 60]) }],
  ['9 down to 4 over two years', 'down', { days: 730, level: through([730, 9], [0, 4]) }],
  ['Flat at 3', 'steady', { days: 730, level: () => 3 }],
  ['Flat at 120', 'steady', { days: 730, level: () => 120 }],
  ['Gain in steps of 3', 'up', { days: 900, level: (ago) => 45 - 3 * Math.floor(ago / 90) }],
  [
    'Gain, with summers off until last year',
    'up',
    { ...gain, rests: (ago) => ago > 400 && ago % 365 > 130 && ago % 365 < 200 },
  ],
  [
    'Regaining after five months off',
    'up',
    {
      days: 1095,
      level: through([1095, 20], [600, 45], [450, 20], [0, 40]),
      rests: (ago) => ago > 450 && ago < 600,
    },
  ],
  [
    'Flat at 35 after a rise',
    'steady',
    { days: 1095, level: through([1095, 10], [550, 35], [0, 35]) },
  ],

  ['Flat, in weeks 6 to 16', 'steady', { ...flat, days: 112 }, 77],
  [
    'The month after a rise of a quarter',
    'up',
    { ...flat, level: through([90, 32], [30, 40]) },
    30,
  ],
  [
    'The month after a fall of a quarter',
    'down',
    { ...flat, level: through([120, 40], [30, 30]) },
    30,
  ],
  [
    '3×20 and a weekly test, 25 to 50 in 26 weeks, from week 9',
    'up',
    { days: 182, level: through([182, 25], [0, 50]), workout: weeklyTest },
    126,
  ],
  [
    'The same, 50 to 28, from week 13',
    'down',
    { days: 182, level: through([182, 50], [0, 28]), workout: weeklyTest },
    98,
  ],
  [
    '3×20 and a monthly test, 25 to 50 in two years',
    'up',
    {
      days: 730,
      level: through([730, 25], [0, 50]),
      daysAWeek: 7,
      workout: (best, _, ago) => (ago % 30 === 0 ? [best] : repeat(3, 20)),
    },
  ],
  [
    '36, 37, 38, 39 on Mondays, and about 5×20, in week 4',
    'up',
    {
      days: 28,
      level: () => 20,
      onMondays: true,
      workout: (easy, nth, ago) => (nth === 0 ? [39 - Math.floor(ago / 7)] : repeat(5, easy)),
    },
    7,
  ],
  [
    'Heavy, light and medium days, up 44% in 13 weeks, from week 11',
    'up',
    {
      days: 91,
      level: through([91, 25], [0, 36]),
      workout: (best, nth) => repeat(3, best * [1, 0.6, 0.8][nth % 3]),
    },
    21,
  ],
  [
    'Weeks of 24, 27, 30 and 23 for a year, from week 9',
    'steady',
    { days: 364, level: (ago) => [23, 30, 27, 24][Math.floor(ago / 7) % 4] },
    308,
  ],
  [
    'About 30, nine weeks off, then 17 to 25 in two weeks',
    'back or up',
    {
      days: 280,
      level: through([77, 30], [13, 17], [0, 25]),
      rests: (ago) => ago > 13 && ago < 77,
    },
    7,
  ],
  [
    'Up to 40, 24 days off, then a week of 24',
    'back',
    {
      days: 210,
      level: through([210, 15], [31, 40], [6, 24]),
      daysAWeek: 3,
      rests: (ago) => ago > 6 && ago < 31,
    },
    3,
  ],
  [
    'A first week of 10 to 20',
    'early',
    { days: 7, level: through([6, 10], [0, 20]), daysAWeek: 4 },
    4,
  ],
  [
    'Knees from 6 to 18, then toes from 5 to 13 in 13 weeks, from their week 7',
    'up',
    { days: 182, level: through([182, 6], [91, 18], [90, 5], [0, 13]), onKnees: (ago) => ago > 90 },
    49,
  ],
  [
    '3×15 to 6×15 in 26 weeks, from week 15',
    'more in a day',
    {
      days: 182,
      level: () => 15,
      noise: 0.05,
      workout: (best, _, ago) => repeat(6 - Math.floor(ago / 46), best),
    },
    84,
  ],
];

/** The verdict on each of the last `days` days, from the sets done by then, as Stats opens on it. */
export function* verdictsOn(log: Log, days: number, end = dayNumberOf(SIMULATED_TODAY)) {
  const sessions = sessionsOf(log);
  for (let today = end - days + 1; today <= end; today++) {
    const day = dayNumbered(today);
    const soFar = sessions.filter((set) => set.day <= day);
    const variation = lastVariationOf(soFar, 'pushup');
    const { verdict, outlier } = strengthOf(setsOf(soFar, 'pushup', variation), day);
    yield { today, verdict, outlier };
  }
}

export function isRight(verdict: Verdict | null, truth: Truth): boolean {
  if (truth === 'back or up') return verdict?.kind === 'back' || verdict?.kind === 'up';
  if (truth === 'more in a day') return verdict?.dailyReps !== undefined;
  return verdict?.kind === truth;
}
