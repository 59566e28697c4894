import { dayOf } from '@/lib/calendar/days';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import type { Variation } from '@/lib/model/variation';

/** After midnight, a set this soon after the last one belongs to the evening's workout. */
const MAX_BREAK_MS = 60 * 60_000;
export const WORKOUTS_READ = 5;

/** One day's sets of an exercise and variation, in the order in which they were done. */
export interface PastWorkout {
  day: Day;
  sets: { count: number; targetReps: number | null }[];
}

export interface RecentWorkouts {
  /** The one that a set done now would belong to. It may have no sets yet. */
  current: PastWorkout;
  /** Newest first. */
  earlier: PastWorkout[];
}

export const countsOf = ({ sets }: PastWorkout): number[] => sets.map(({ count }) => count);

/** `sessions` is newest first, and `nowMs` is on the wall clock. */
export function recentWorkouts(
  sessions: readonly Session[],
  { exercise, variation }: { exercise: ExerciseId; variation: Variation },
  nowMs: number,
): RecentWorkouts {
  const today = dayOf(new Date(nowMs));
  const workouts: PastWorkout[] = [];
  // Going back from now: the sets since the last long break. They take the day of their first.
  let unbroken: PastWorkout = { day: today, sets: [] };
  let nextStartMs = nowMs;

  function addUnbroken() {
    const later = workouts.at(-1);
    if (later?.day === unbroken.day) later.sets.push(...unbroken.sets);
    else workouts.push(unbroken);
  }

  for (const session of sessions) {
    if (workouts.length > WORKOUTS_READ + 1) break;
    const { day, targetReps, hasTimeOfDay } = session;
    if (session.exercise !== exercise || session.variation !== variation) continue;
    if (countOf(session) === 0 || day > today) continue;
    if (!hasTimeOfDay || nextStartMs - Date.parse(session.endedAt) > MAX_BREAK_MS) {
      addUnbroken();
      unbroken = { day, sets: [] };
    }
    unbroken.day = day;
    unbroken.sets.push({ count: countOf(session), targetReps });
    nextStartMs = hasTimeOfDay ? Date.parse(session.startedAt) : Infinity;
  }
  addUnbroken();
  for (const { sets } of workouts) sets.reverse();
  return { current: workouts[0], earlier: workouts.slice(1, WORKOUTS_READ + 1) };
}
