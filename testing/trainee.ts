// Simulated trainees for the verdict: a true level, a habit, and the luck of each day.
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Variation } from '@/lib/model/variation';
import { dayNumbered, dayNumberOf } from '@/lib/stats/day-number';
import { makeSet, seededRandom } from './history-generator';

export const SIMULATED_TODAY = '2027-01-06';

/** From −1 to 1, or normal with a standard deviation of 1. */
const LUCK = {
  even: (random: () => number) => 2 * random() - 1,
  normal: (random: () => number) =>
    Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random()),
};

export interface Trainee {
  /** The history's length. It ends on `SIMULATED_TODAY`. */
  days: number;
  /** The true best set, so many days ago. */
  level: (ago: number) => number;
  seed?: number;
  daysAWeek?: number;
  /** Each week's first training day is always the same weekday. */
  onMondays?: boolean;
  /** Luck is multiplied by this share of the level. */
  noise?: number;
  luck?: keyof typeof LUCK;
  rests?: (ago: number) => boolean;
  onKnees?: (ago: number) => boolean;
  /** The share of training days with only 40% to 70% of the reps. */
  easyShare?: number;
  /** The sets of the week's `nth` training day, given the most that could be done. One, by default. */
  workout?: (best: number, nth: number, ago: number) => number[];
}

/** A level that runs straight between stops, oldest first, and is flat beyond them. */
export const through =
  (...stops: [ago: number, reps: number][]) =>
  (ago: number): number => {
    const next = stops.findIndex(([stop]) => stop <= ago);
    if (next <= 0) return stops.at(next)![1];
    const [[from, start], [to, end]] = stops.slice(next - 1);
    return start + ((end - start) * (from - ago)) / (from - to);
  };

export const dayAgo = (ago: number): Day => dayNumbered(dayNumberOf(SIMULATED_TODAY) - ago);

/** The sets of each training day, oldest first. Days are given by their numbers. */
export type Log = { at: number; sets: number[]; variation?: Variation }[];

const TODAY_NUMBER = dayNumberOf(SIMULATED_TODAY);

export function simulate(trainee: Trainee): Log {
  const { days, level, rests, workout, seed = 1, daysAWeek = 4 } = trainee;
  const { noise = 0.12, luck = 'even', easyShare = 0 } = trainee;
  const random = seededRandom(seed);
  const log: Log = [];
  let [owed, done] = [0, 0];
  for (let ago = days - 1; ago >= 0; ago--) {
    // Each week has its number of training days, at random places.
    const daysLeft = (ago % 7) + 1;
    if (daysLeft === 7 || ago === days - 1) {
      [owed, done] = [Math.ceil((daysAWeek * daysLeft) / 7), 0];
    }
    const isFixed = trainee.onMondays && daysLeft === 7;
    if (!isFixed && random() >= (owed - done) / daysLeft) continue;
    const share = random() < easyShare ? 0.4 + 0.3 * random() : 1;
    const best = share * level(ago) * (1 + noise * LUCK[luck](random));
    const sets = (workout?.(best, done, ago) ?? [best]).map((reps) =>
      Math.max(1, Math.round(reps)),
    );
    done++;
    const variation = trainee.onKnees?.(ago) ? 'knees' : 'full';
    if (!rests?.(ago)) log.push({ at: TODAY_NUMBER - ago, sets, variation });
  }
  return log;
}

const TEMPLATE = makeSet({ day: SIMULATED_TODAY, reps: 0 }).session;

/** As push-ups, newest first. Only a set's id, day, count and variation are its own. */
export const sessionsOf = (log: Log): Session[] =>
  log
    .flatMap(({ at, sets, variation = 'full' }) => {
      const day = dayNumbered(at);
      return sets.map((reps, set) => ({ ...TEMPLATE, id: `${day} ${set}`, day, reps, variation }));
    })
    .reverse();
