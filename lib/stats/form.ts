import { mean, median } from 'simple-statistics';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { MeasuredRep } from '@/lib/model/session';
import { perExercise, type PerExercise } from './tally';

/** Form is judged on this many of a period's latest sets. */
export const FORM_SETS = 30;
/** A rep this many times longer than its set's median holds a rest, so its time is left out. */
const REST_FACTOR = 3;
/** The reps compared at each end of a set. */
const END_REPS = 3;

/** What the camera measured. It knows nothing of the timer's pauses or of corrections. */
interface MeasuredSet {
  exercise: ExerciseId;
  reps: readonly MeasuredRep[];
}

export interface Form {
  /** The working joint's mean angle at the bottom. Lower is deeper. */
  depthDeg: number;
  secondsPerRep: number;
  /** 0.2 when a set's last reps take 20% longer than its first. Null if every set is too short. */
  slowdown: number | null;
}

function repTimes({ reps }: MeasuredSet): number[] {
  const times = reps.map((rep) => rep.durationSec);
  const longest = REST_FACTOR * median(times);
  return times.filter((time) => time <= longest);
}

function slowdownOf(times: number[]): number[] {
  if (times.length < 2 * END_REPS) return [];
  const first = median(times.slice(0, END_REPS));
  return first > 0 ? [median(times.slice(-END_REPS)) / first - 1] : [];
}

/** Null for an exercise without measured reps. */
export const formOf = (sets: readonly MeasuredSet[]): PerExercise<Form | null> =>
  perExercise((exercise) => {
    const own = sets.filter((set) => set.exercise === exercise && set.reps.length > 0);
    if (own.length === 0) return null;
    const times = own.map(repTimes);
    const slowdowns = times.flatMap(slowdownOf);
    return {
      depthDeg: mean(own.flatMap(({ reps }) => reps.map((rep) => rep.minAngle))),
      secondsPerRep: mean(times.flat()),
      slowdown: slowdowns.length > 0 ? median(slowdowns) : null,
    };
  });
