import type { Exercise, ShapeLimit } from '@/lib/exercises/exercise';
import type { PartialReason } from '@/lib/model/session';
import { trackedSides } from './framing';
import { unseenMsBetween } from './moments';
import { isClear, isHalfwayBack, isUsable, lowStepsOf, type Movement, type Step } from './movement';
import type { Hidden, RepResult } from './reading';
import { breaks, shapeOf } from './shape';
import { TUNING } from './tuning';

/** How well a movement fits the exercise, and how much of that could really be seen. */
function examine(movement: Movement, exercise: Exercise) {
  const { start, end } = movement;
  const shape = shapeOf(movement, exercise);
  const fits = (limits: readonly ShapeLimit[]) => !limits.some((limit) => breaks(shape, limit));
  const bodyFits =
    shape.sink > TUNING.minSwing / 2 &&
    shape.drift <= TUNING.maxDrift &&
    1000 * shape.lowSec < TUNING.maxBottomMs + TUNING.patienceMs &&
    fits(exercise.shape.body);
  const tipMistaken = shape.tipSink < -TUNING.maxTipLift;
  const unfolded = Math.max(start.hipDeg, end.hipDeg) > TUNING.foldedBelowDeg;
  // The model folds a whole body into half of one, such as legs that pass close by.
  const isBody = unfolded || movement.steps.every(isClear);
  const low = lowStepsOf(movement, exercise);
  return {
    isExercise: isBody && bodyFits && !tipMistaken && fits(exercise.shape.limb),
    /** Judged without the limb, which takes a movement as large as a rep's. */
    looksLikeRep: bodyFits && unfolded && shape.sink > TUNING.minUnseenSink,
    limbClear: !tipMistaken && isClear(end) && low.filter(isClear).length > low.length / 2,
  };
}

const lacksFeet = ({ landmarks }: Step) => trackedSides(landmarks, ['Ankle']).length === 0;

/** What a movement was, or null if it was not this exercise. `ready`: the top has been seen. */
export function judge(movement: Movement, exercise: Exercise, ready: boolean): RepResult | null {
  const { start, bottom, end, down, shaken, minAngleDeg: minAngle } = movement;
  const deep = minAngle < exercise.downBelowDeg;
  const straightened = end.angleDeg > exercise.upAboveDeg;
  const cameBack = end.inPosture && (isHalfwayBack(movement, end) || (deep && straightened));
  if (!cameBack) return null;

  const measured = { minAngle, durationSec: (end.seenMs - start.seenMs) / 1000 };
  const partial = (reason: PartialReason): RepResult => ({ type: 'partial', reason, ...measured });
  const outOfView = (hidden: Hidden): RepResult => ({
    type: 'partial',
    reason: 'outOfView',
    hidden,
    ...measured,
  });

  const { isExercise, looksLikeRep, limbClear } = examine(movement, exercise);
  const tracked = down !== null && unseenMsBetween(start, down) < TUNING.maxGapMs && isUsable(end);
  if (isExercise && ready && tracked && straightened) return { type: 'rep', ...measured };
  if (shaken && deep && straightened && isClear(bottom)) return outOfView('picture');

  const unseenMs = unseenMsBetween(start, end);
  if (!(limbClear ? isExercise : looksLikeRep) || unseenMs > TUNING.patienceMs) return null;
  // Where the joint's angle is a guess, there is no advice to give on it.
  if (unseenMs > TUNING.blinkMs) return outOfView('body');
  if (!limbClear) return outOfView(exercise.limb[2] === 'Wrist' ? 'hands' : 'feet');

  if (!deep) return partial('tooShallow');
  if (tracked && (ready || isUsable(start))) return partial('notStraightened');
  return outOfView([start, bottom, end].some(lacksFeet) ? 'feet' : 'body');
}
