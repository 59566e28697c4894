import { mean } from 'simple-statistics';
import type { Challenge } from '@/lib/model/challenge';
import type { Session } from '@/lib/model/session';
import { bestSetOf, lastVariationOf } from './best-set';
import { bucketsOf } from './buckets';
import { sessionsIn, spanAround, type Now } from './spans';
import { streaksOf } from './streaks';
import { perExercise, tally } from './tally';

/** The figures on Home. */
export function todayOf(sessions: readonly Session[], now: Now) {
  return {
    totals: tally(sessionsIn(sessions, spanAround(now.today, 'day', now))),
    streaks: streaksOf(sessions, now),
    week: bucketsOf(sessions, spanAround(now.today, 'week', now), 'day', now),
    /** Of the variation last trained. */
    bestOf: perExercise((exercise) => {
      const variation = lastVariationOf(sessions, exercise);
      return { variation, reps: bestSetOf(sessions, exercise, variation) };
    }),
  };
}

export type Today = ReturnType<typeof todayOf>;

/** From 0 to 1. Each challenge is capped, so that one cannot make up for another. */
export const challengeFraction = (challenges: readonly Challenge[]): number =>
  challenges.length > 0
    ? mean(challenges.map(({ progress, target }) => Math.min(1, progress / target)))
    : 0;
