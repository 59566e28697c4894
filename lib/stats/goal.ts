import { formatNumber } from '@/lib/locale/numbers';
import { plainDigits } from '@/lib/locale/typed-digits';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import type { Goal } from '@/lib/model/settings';
import { bestSetOf, setsOf } from './best-set';
import { dayNumbered, dayNumberOf } from './day-number';
import { strengthOf } from './strength/strength';
import type { Verdict } from './strength/verdict';

const MAX_GOAL_REPS = 1000;
/** A rise is carried forward for at most this many times its own length, and a year. */
const FORECAST = { factor: 2, days: 365 };

type CheckedGoal = { reps: number; error?: undefined } | { error: string };

/** Reads a goal as it was typed. `best` is the best set of its variation. */
export function checkGoal(typed: string, best: number): CheckedGoal {
  const text = plainDigits(typed);
  const reps = Number(text);
  if (!/^\d+$/.test(text) || reps < 1)
    return { error: 'Enter a whole number of reps, such as 20.' };
  if (reps > MAX_GOAL_REPS) return { error: `The highest goal is ${formatNumber(MAX_GOAL_REPS)}.` };
  if (reps <= best) return { error: `You have already done ${formatNumber(best)}. Aim higher.` };
  return { reps };
}

/** When the verdict's rise would reach `reps`. Null without a rise, or if that is too far to say. */
function dateOfReaching(reps: number, verdict: Verdict | null, today: number): Day | null {
  if (verdict?.kind !== 'up' || !verdict.from) return null;
  const { from, recent } = verdict;
  const riseDays = today - from.at;
  const days = Math.ceil((riseDays * (reps - recent.reps)) / (recent.reps - from.reps));
  const isNear = days <= Math.min(FORECAST.factor * riseDays, FORECAST.days);
  return isNear ? dayNumbered(today + days) : null;
}

export function goalProgress(
  goal: Goal,
  exercise: ExerciseId,
  sessions: readonly Session[],
  today: Day,
) {
  const toGo = Math.max(0, goal.reps - bestSetOf(sessions, exercise, goal.variation));
  const { verdict } = strengthOf(setsOf(sessions, exercise, goal.variation), today);
  return { toGo, date: toGo > 0 ? dateOfReaching(goal.reps, verdict, dayNumberOf(today)) : null };
}

export type GoalProgress = ReturnType<typeof goalProgress>;

/** The first of `sets` that reaches a goal which has not been celebrated yet. */
export function goalReachedBy(
  goal: Goal | null | undefined,
  exercise: ExerciseId,
  sets: readonly Session[],
): Session | undefined {
  if (!goal || goal.celebrated) return undefined;
  return setsOf(sets, exercise, goal.variation).find((set) => countOf(set) >= goal.reps);
}
