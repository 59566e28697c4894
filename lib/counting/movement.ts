import { max } from 'simple-statistics';
import type { Exercise } from '@/lib/exercises';
import type { LimbJoint } from '@/lib/pose/frame';
import { distance, type Point } from '@/lib/pose/tracker/plane';
import { along, lengthOf, minus } from './geometry';
import { isUsable, type Sample } from './samples';
import { TUNING } from './tuning';

export interface Step extends Sample {
  angleDeg: number;
  /** How far the shoulders are below where the movement began. */
  drop: number;
  /** The body lies as it does at the top of this exercise, whatever the joint's angle. */
  inPosture: boolean;
}

/** One down-and-up, however deep or high, or as much of it as has happened. */
export interface Movement {
  /** One limb length upwards, in pixels. Every length of the movement is in this unit. */
  up: Point;
  steps: Step[];
  /** A few samples from the seconds before the start. */
  before: Sample[];
  start: Step;
  /** Where the shoulders are lowest. */
  bottom: Step;
  /** The highest step in posture since then. */
  end: Step;
  /** Where the body last got clearly lower, or clearly higher on its way back. */
  progress: Step;
  minAngleDeg: number;
  /** The first usable step past the lower threshold: from it on, the state is Down. */
  down: Step | null;
  /** The picture has moved since the start, so places in it cannot be compared. */
  shaken: boolean;
}

export function beginMovement(start: Step, up: Point, before: Sample[]): Movement {
  const minAngleDeg = start.angleDeg;
  const marks = { start, bottom: start, end: start, progress: start, down: null };
  return { ...marks, up, steps: [start], before, minAngleDeg, shaken: false };
}

export function extendMovement(movement: Movement, now: Step, { downBelowDeg }: Exercise): void {
  // A hold may last for any time, and its steps are all alike.
  if (stillMsOf(movement) > TUNING.longHoldMs) movement.steps.pop();
  movement.steps.push(now);
  movement.shaken ||= now.frame.shaken === true;
  movement.minAngleDeg = Math.min(movement.minAngleDeg, now.angleDeg);
  if (now.angleDeg < downBelowDeg && isUsable(now)) movement.down ??= now;
  if (now.drop > movement.bottom.drop) movement.bottom = movement.end = now;
  else if (now.inPosture && now.drop < movement.end.drop) movement.end = now;
  const gained = Math.abs(movement.end.drop - movement.progress.drop);
  if (gained > TUNING.minSwing / 3) movement.progress = now;
}

export const hasLeftTop = ({ bottom }: Movement): boolean => bottom.drop >= TUNING.minSwing;

export const isHalfwayBack = ({ bottom }: Movement, { drop }: Step): boolean =>
  drop <= bottom.drop / 2;

export const lastStepOf = ({ steps }: Movement): Step => steps[steps.length - 1];

export const secondsOf = (steps: Step[]): number =>
  (steps[steps.length - 1].seenMs - steps[0].seenMs) / 1000;

export const stillMsOf = (movement: Movement): number =>
  lastStepOf(movement).seenMs - movement.progress.seenMs;

/** How far a joint is from where it was at the start. */
export const travelOf = ({ start, up }: Movement, joint: LimbJoint, { pose }: Sample): number =>
  distance(start.pose[joint], pose[joint]) / lengthOf(up);

/** The hands or feet have stayed where they were, and have not gone along with the body. */
export function isPlanted(movement: Movement, { limb }: Exercise): boolean {
  const now = lastStepOf(movement);
  const [rootTravel, , tipTravel] = limb.map((joint) => travelOf(movement, joint, now));
  return tipTravel < Math.min(TUNING.maxDrift, rootTravel + TUNING.minSwing);
}

/** The lowest part, by the limb's root: someone who sits down raises their shoulders again. */
export function lowStepsOf({ steps, start, up }: Movement, { limb: [root] }: Exercise): Step[] {
  const sinks = steps.map(({ pose }) => along(minus(start.pose[root], pose[root]), up));
  const lowFrom = TUNING.lowShare * max(sinks);
  return steps.filter((_, index) => sinks[index] >= lowFrom);
}
