// Simulated trainees for the strength line: a true level, a habit, and the luck of each day.
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import { dayNumbered, dayNumberOf } from '@/lib/stats/day-number';
import { strengthLineOf } from '@/lib/stats/strength/line';
import { verdictOf, type Verdict } from '@/lib/stats/strength/verdict';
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
  /** Luck is multiplied by this share of the level. */
  noise?: number;
  luck?: keyof typeof LUCK;
  rests?: (ago: number) => boolean;
  /** The share of training days with only 40% to 70% of the effort. */
  easyShare?: number;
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

/** One set of push-ups on each training day, newest first. Only its day and count are its own. */
export function simulate(trainee: Trainee): Session[] {
  const { days, level, rests, seed = 1, daysAWeek = 4 } = trainee;
  const { noise = 0.12, luck = 'even', easyShare = 0 } = trainee;
  const random = seededRandom(seed);
  const { session } = makeSet({ day: SIMULATED_TODAY, reps: 0 });
  const sessions: Session[] = [];
  let owed = 0;
  for (let ago = days - 1; ago >= 0; ago--) {
    // Each week has its number of training days, at random places.
    const daysLeft = (ago % 7) + 1;
    if (daysLeft === 7 || ago === days - 1) owed = Math.ceil((daysAWeek * daysLeft) / 7);
    if (random() >= owed / daysLeft) continue;
    owed--;
    const effort = random() < easyShare ? 0.4 + 0.3 * random() : 1;
    const reps = Math.max(1, Math.round(effort * level(ago) * (1 + noise * LUCK[luck](random))));
    if (!rests?.(ago)) sessions.push({ ...session, day: dayAgo(ago), reps });
  }
  return sessions.reverse();
}

/** On how many days of the last year the verdict was `truth`, and how often it changed. */
export function judgeYear(trainee: Trainee, truth: Verdict['kind']) {
  const sessions = simulate(trainee);
  const kinds: Verdict['kind'][] = [];
  let line;
  for (let ago = 364; ago >= 0; ago--) {
    const today = dayAgo(ago);
    const newest = sessions.findIndex(({ day }) => day <= today);
    if (!line || sessions[newest]?.day === today) {
      line = strengthLineOf(newest < 0 ? [] : sessions.slice(newest), 'pushup');
    }
    kinds.push(verdictOf(line, today).kind);
  }
  return {
    share: kinds.filter((kind) => kind === truth).length / kinds.length,
    changes: kinds.slice(1).filter((kind, index) => kind !== kinds[index]).length,
  };
}
