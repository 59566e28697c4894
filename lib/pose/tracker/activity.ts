// Whether a body is rising or sinking on its arms or legs, and how fast. This only sets how often
// the model runs. What a rep is, the counter alone knows.
'worklet';
import type { LimbJoint } from '../frame';
import type { Body } from './body';
import { TRACKING } from './config';
import { distance, type Point } from './plane';

/** Shares of an adult's height. */
const ARM_LENGTH = 0.32;
const LEG_LENGTH = 0.48;

export const createActivity = (body: Body) => ({
  /** The body when it was last found to have risen or sunk. */
  anchor: body,
  activeAtMs: -Infinity,
  /** The shortest time that `maxStep` has taken, and when that was. */
  stepMs: Infinity,
  stepAtMs: -Infinity,
});

export type Activity = ReturnType<typeof createActivity>;

function middleOf({ landmarks }: Body, joint: LimbJoint): Point {
  const left = landmarks[`left${joint}`];
  const right = landmarks[`right${joint}`];
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

/**
 * How far a limb has moved the body, as a share of the body's size. Walking moves the limb's root
 * without bending it, and waving does the reverse.
 */
function limbTravel(before: Body, after: Body, root: LimbJoint, tip: LimbJoint): number {
  const from = middleOf(before, root);
  const to = middleOf(after, root);
  const spanBefore = distance(from, middleOf(before, tip)) / before.size;
  const spanAfter = distance(to, middleOf(after, tip)) / after.size;
  return Math.min(Math.abs(spanAfter - spanBefore), distance(from, to) / after.size);
}

/** How far the body has risen or sunk, in limb lengths. */
function travelBetween(before: Body, after: Body): number {
  const arms = limbTravel(before, after, 'Shoulder', 'Wrist') / ARM_LENGTH;
  const legs = limbTravel(before, after, 'Hip', 'Ankle') / LEG_LENGTH;
  return Math.max(arms, legs);
}

/** The longest wait between model runs that the body's speed allows. */
export const stepMsOf = ({ stepMs, stepAtMs }: Activity, nowMs: number): number =>
  nowMs - stepAtMs > TRACKING.stillMs ? Infinity : stepMs;

/** Takes the latest two readings of a body, which lie `gapMs` apart. */
export function noteActivity(
  activity: Activity,
  before: Body,
  body: Body,
  gapMs: number,
  nowMs: number,
): void {
  if (travelBetween(activity.anchor, body) < TRACKING.minTravel) return;
  activity.anchor = body;
  activity.activeAtMs = nowMs;
  const stepMs = (gapMs * TRACKING.maxStep) / travelBetween(before, body);
  if (stepMs < stepMsOf(activity, nowMs)) {
    activity.stepMs = stepMs;
    activity.stepAtMs = nowMs;
  }
}
