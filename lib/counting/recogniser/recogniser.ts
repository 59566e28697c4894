import { rootMeanSquare } from 'simple-statistics';
import type { Exercise } from '@/lib/exercises';
import { lowStepsOf, secondsOf, type Movement } from '../movement';
import { TUNING } from '../tuning';
import { featuresOf } from './features';
import { scoreOf, standardise, type Network } from './network';

/** Whether a movement is the exercise, deep or not. It is given one person's movements in order. */
export type Recogniser = (movement: Movement) => boolean;

const REMEMBERED_REPS = 3;

export function createRecogniser(exercise: Exercise, network: Network): Recogniser {
  /** The latest movements that needed no benefit of the doubt. */
  let sureReps: number[][] = [];

  return function recognise(movement) {
    const inputs = standardise(featuresOf(movement, exercise), network);
    const score = scoreOf(inputs, network);
    const isLike = (rep: number[]) =>
      rootMeanSquare(rep.map((value, i) => value - inputs[i])) < TUNING.alikeWithin;
    const isPaused = 1000 * secondsOf(lowStepsOf(movement, exercise)) > TUNING.pauseMs;
    const benefit = sureReps.some(isLike) ? TUNING.doubtScore : 0;
    const caution = isPaused ? TUNING.doubtScore : 0;
    if (score > TUNING.minScore + TUNING.doubtScore)
      sureReps = [...sureReps, inputs].slice(-REMEMBERED_REPS);
    return score + benefit - caution > TUNING.minScore;
  };
}
