// What a finished movement was. The recogniser says whether it is the exercise, and the angle
// whether it is a full rep.
import { median } from 'simple-statistics';
import type { Exercise } from '@/lib/exercises';
import type { PartialReason } from '@/lib/model/session';
import { SIDES } from '@/lib/pose/frame';
import { worldAngleOf } from './body-view';
import { isNearEdge, trackedSides } from './framing';
import { along, lengthOf, minus } from './geometry';
import { isHalfwayBack, lowStepsOf, travelOf, type Movement, type Step } from './movement';
import type { Hidden, RepResult } from './reading';
import type { Recogniser } from './recogniser/recogniser';
import { isClear, isUsable, pixelsPerMetreOf, unseenMsBetween } from './samples';
import { TUNING } from './tuning';

const mostly = (steps: Step[], holds: (step: Step) => boolean) =>
  steps.filter(holds).length > steps.length / 2;

const lacksFeet = ({ frame }: Step) => trackedSides(frame.landmarks, ['Ankle']).length === 0;

const hasFoldedKnees = ({ frame: { landmarks } }: Step) =>
  SIDES.every(
    (side) =>
      worldAngleOf([landmarks[`${side}Hip`], landmarks[`${side}Knee`], landmarks[`${side}Ankle`]]) <
      TUNING.foldedBelowDeg,
  );

/**
 * The recogniser cannot tell a wall from the floor, since it must not know which way is up. Here
 * the body stands in the picture, and its feet are a limb's length from the plane of its hands.
 */
function isAgainstWall({ start: { pose }, up }: Movement, { limb }: Exercise): boolean {
  const torso = minus(pose.Shoulder, pose.Hip);
  const stands = Math.abs(up.x) > Math.abs(up.y) && -torso.y > Math.abs(torso.x);
  return stands && along(minus(pose.Knee, pose[limb[2]]), up) > 1;
}

/** Whether the joint's angle was measured, and is not the pose model's guess at a hidden limb. */
function isLimbSeen(movement: Movement, exercise: Exercise, sankDeep: boolean): boolean {
  const { start, bottom, end, up, minAngleDeg } = movement;
  const tip = exercise.limb[2];
  const low = lowStepsOf(movement, exercise);
  const tipLift = median(low.map(({ pose }) => along(minus(pose[tip], start.pose[tip]), up)));
  // A limb that ends outside the picture is squeezed into it, and so reads as deeply bent.
  const margin = TUNING.edgeMargin * lengthOf(up);
  const maySqueeze = mostly(
    low,
    ({ pose, frame, clarity }) =>
      clarity < TUNING.sureClarity && isNearEdge(pose[tip], frame, margin),
  );
  if (maySqueeze && minAngleDeg < exercise.downBelowDeg && !sankDeep) return false;
  return tipLift < TUNING.maxTipLift * bottom.drop && isClear(end) && mostly(low, isClear);
}

/** Null for a movement that is not this exercise. `ready`: the top has been seen. */
export function judge(
  movement: Movement,
  exercise: Exercise,
  ready: boolean,
  recognise: Recogniser,
): RepResult | null {
  const { start, bottom, end, down, up, shaken, minAngleDeg: minAngle } = movement;
  const [root, , tip] = exercise.limb;
  const deep = minAngle < exercise.downBelowDeg;
  const straightened = end.angleDeg > exercise.upAboveDeg;
  const cameBack = end.inPosture && (isHalfwayBack(movement, end) || (deep && straightened));
  if (!cameBack) return null;

  const sankDeep = (bottom.drop * lengthOf(up)) / pixelsPerMetreOf(start) > exercise.deepSinkM;
  const limbSeen = isLimbSeen(movement, exercise, sankDeep);
  const drift = Math.max(travelOf(movement, root, end), travelOf(movement, tip, end));
  const isOnTheSpot = drift <= TUNING.maxDrift && !isAgainstWall(movement, exercise);
  const recognised = isOnTheSpot && recognise(movement);
  const measured = {
    minAngle,
    durationSec: (end.seenMs - start.seenMs) / 1000,
    kneeling: tip === 'Wrist' && [start, end].every(hasFoldedKnees),
  };
  const partial = (reason: PartialReason): RepResult => ({ type: 'partial', reason, ...measured });
  const outOfView = (hidden: Hidden): RepResult => ({
    type: 'partial',
    reason: 'outOfView',
    hidden,
    mayBeShallow: !(limbSeen ? deep : sankDeep && recognised),
    ...measured,
  });

  const tracked = down !== null && unseenMsBetween(start, down) < TUNING.maxGapMs && isUsable(end);
  if (recognised && ready && tracked && straightened && (limbSeen || sankDeep))
    return { type: 'rep', ...measured };
  if (shaken && deep && straightened && isClear(bottom)) return outOfView('picture');

  const unseenMs = unseenMsBetween(start, end);
  // The recogniser cannot judge a hidden limb, so then any deep movement may have been a rep.
  const isHidden = !limbSeen || unseenMs > TUNING.blinkMs;
  const mayBeRep = recognised || (isOnTheSpot && isHidden && sankDeep);
  if (!mayBeRep || unseenMs > TUNING.patienceMs) return null;
  // Where the joint's angle is a guess, there is no advice to give on it.
  if (unseenMs > TUNING.blinkMs) return outOfView('body');
  if (!limbSeen) return outOfView(tip === 'Wrist' ? 'hands' : 'feet');

  if (!deep) return partial('tooShallow');
  if (tracked && (ready || isUsable(start))) return partial('notStraightened');
  return outOfView([start, bottom, end].some(lacksFeet) ? 'feet' : 'body');
}
