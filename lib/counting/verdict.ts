import type { Exercise, ShapeLimit } from '@/lib/exercises/exercise';
import type { PartialReason } from '@/lib/model/session';
import { trackedSides } from './framing';
import { unseenMsBetween } from './moments';
import { isClear, isHalfwayBack, isUsable, lowStepsOf, type Movement } from './movement';
import type { Hidden, Verdict } from './reading';
import { breaks, shapeOf } from './shape';
import { TUNING } from './tuning';

/** What a movement was, or null if it was not this exercise. `ready`: the top has been seen. */
export function judge(movement: Movement, exercise: Exercise, ready: boolean): Verdict | null {
  const { start, bottom, end, down, shaken, minAngleDeg: minAngle } = movement;
  const deep = minAngle < exercise.downBelowDeg;
  const straightened = end.angleDeg > exercise.upAboveDeg;
  const cameBack = end.inPosture && (isHalfwayBack(movement, end) || (deep && straightened));
  if (!cameBack) return null;

  const measured = { minAngle, durationSec: (end.seenMs - start.seenMs) / 1000 };
  const partial = (reason: PartialReason): Verdict => ({ type: 'partial', reason, ...measured });
  const outOfView = (hidden: Hidden): Verdict => ({
    type: 'partial',
    reason: 'outOfView',
    hidden,
    ...measured,
  });

  const shape = shapeOf(movement, exercise);
  const fits = (limits: readonly ShapeLimit[]) => !limits.some((limit) => breaks(shape, limit));
  const inPlace = shape.drift <= TUNING.maxDrift && fits(exercise.shape.body);
  const tipMistaken = shape.tipSink < -TUNING.maxTipLift;
  const isExercise = inPlace && !tipMistaken && fits(exercise.shape.limb);
  const wentDown = down !== null && unseenMsBetween(start, down) < TUNING.maxGapMs;
  if (isExercise && ready && wentDown && straightened && isUsable(end))
    return { type: 'rep', ...measured };

  if (shaken && deep && straightened && isClear(bottom)) return outOfView('picture');
  const unseenMs = unseenMsBetween(start, end);
  const low = lowStepsOf(movement);
  const limbClear = !tipMistaken && isClear(end) && low.filter(isClear).length > low.length / 2;
  // Where the joint's angle is a guess, there is no advice to give on it.
  const likely = limbClear ? isExercise : inPlace && shape.sink > TUNING.minUnseenSink;
  if (!likely || unseenMs > TUNING.patienceMs) return null;
  if (unseenMs > TUNING.blinkMs) return outOfView('body');
  if (!limbClear) return outOfView(exercise.limb[2] === 'Wrist' ? 'hands' : 'feet');

  if (!deep) return partial('tooShallow');
  if (wentDown && isUsable(end) && (ready || isUsable(start))) return partial('notStraightened');
  const feetOut = [start, bottom, end].some(
    ({ landmarks }) => trackedSides(landmarks, ['Ankle']).length === 0,
  );
  return outOfView(feetOut ? 'feet' : 'body');
}
