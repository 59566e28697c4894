// Movements are found from the shoulders' travel, which shows even when the working limb does not.
import type { Exercise } from '@/lib/exercises';
import { along, minus } from './geometry';
import { createJointGauge } from './joint-angle';
import { isClear, isUsable, unseenMsBetween, type Sample } from './samples';
import {
  beginMovement,
  extendMovement,
  hasLeftTop,
  isHalfwayBack,
  isPlanted,
  stillMsOf,
  travelOf,
  type Movement,
  type Step,
} from './movement';
import { isStartPosture, upOf } from './posture';
import { TUNING } from './tuning';

/** What is remembered of the time before a movement. */
const BEFORE = { everyMs: 500, count: 6 };

/** The joint as it looks by itself, with nothing learnt from a top that may be out of date. */
const lookDeg = ({ flatDeg, worldDeg }: Sample) => Math.min(flatDeg, worldDeg);

/** The body is lower than at the start because it has gone somewhere, not because the limb is bent. */
function hasMovedOn(movement: Movement, now: Step, exercise: Exercise): boolean {
  const { limb, downBelowDeg, upAboveDeg } = exercise;
  const unbent = lookDeg(now) + TUNING.maxCorrectionDeg > upAboveDeg;
  const settled = stillMsOf(movement) > TUNING.blinkMs;
  if (!now.inPosture || !isClear(now)) return false;
  if (movement.minAngleDeg < downBelowDeg) return settled && now.angleDeg > upAboveDeg;
  const tipCameAlong =
    travelOf(movement, limb[2], now) > Math.max(2 * TUNING.minSwing, now.drop / 2);
  const asAtStart = lookDeg(now) > lookDeg(movement.start) - TUNING.jitterDeg;
  return unbent && (tipCameAlong || (settled && asAtStart));
}

/** The step at which a movement that has left the top ends, if it has ended. */
function endOf(movement: Movement, now: Step, exercise: Exercise): Step | null {
  const { bottom, end, down } = movement;
  const stillMs = stillMsOf(movement);
  if (!isHalfwayBack(movement, end)) {
    const isBent = now.angleDeg < (exercise.downBelowDeg + exercise.upAboveDeg) / 2;
    const isRest = stillMs > TUNING.longHoldMs && !(isBent && isPlanted(movement, exercise));
    return isRest || hasMovedOn(movement, now, exercise) ? now : null;
  }
  const isUp = now.inPosture && now.angleDeg > exercise.upAboveDeg && isHalfwayBack(movement, now);
  if (isUp && (isUsable(now) || !down || stillMs > TUNING.blinkMs)) return now;
  const sankAgain = now.drop - end.drop > Math.max(TUNING.minSwing, TUNING.turnShare * bottom.drop);
  const mayYetCount = down !== null && now.inPosture;
  const gaveUp = stillMs > (mayYetCount ? TUNING.patienceMs : TUNING.blinkMs);
  // A body that rises right on, out of the posture, never came to a top.
  if (gaveUp && stillMs < 2 * TUNING.blinkMs && end.drop - now.drop > TUNING.minSwing) return now;
  return (sankAgain && !movement.shaken) || gaveUp ? end : null;
}

/** Cuts one person's samples into movements, each of which starts where the last one ended. */
export function createMovementFinder(exercise: Exercise) {
  const gauge = createJointGauge(exercise);
  /** Null while the body is not in position. */
  let movement: Movement | null = null;
  let latest: Step | null = null;
  let atTopSinceMs = Infinity;
  /** The newest comes first. */
  let recent: Sample[] = [];

  function stepOf(sample: Sample): Step {
    const drop = movement
      ? along(minus(movement.start.pose.Shoulder, sample.pose.Shoulder), movement.up)
      : 0;
    const inPosture = isStartPosture(sample.pose, exercise);
    return { ...sample, angleDeg: gauge.read(sample), drop, inPosture };
  }

  function beginAt(top: Step): void {
    if (top.inPosture) gauge.learnTop(top);
    else gauge.forget();
    latest = { ...top, angleDeg: gauge.read(top), drop: 0 };
    const before = recent.filter(({ timeMs }) => timeMs <= top.timeMs);
    movement = top.inPosture ? beginMovement(latest, upOf(top.pose, exercise), before) : null;
  }

  /** A movement starts where the shoulders last stopped rising. */
  function waitAtTop(waiting: Movement, previous: Step, now: Step): void {
    atTopSinceMs = Math.min(atTopSinceMs, now.seenMs);
    if (now.seenMs - atTopSinceMs >= TUNING.blinkMs) gauge.learnHeld(now);
    const rising = now.drop <= (now.angleDeg > exercise.upAboveDeg ? previous.drop : 0);
    if (rising || now.timeMs - waiting.start.timeMs > TUNING.patienceMs) beginAt(now);
  }

  /** `ended` is the movement that this sample ends, if any. */
  function step(sample: Sample): { now: Step; ended: Movement | null } {
    if (!(sample.timeMs - recent[0]?.timeMs < BEFORE.everyMs))
      recent = [sample, ...recent.slice(0, BEFORE.count - 1)];
    const previous = latest;
    const now = (latest = stepOf(sample));
    // Whoever was lost at the top and is found at the top starts afresh, wherever they now are.
    const found =
      previous &&
      unseenMsBetween(previous, now) > TUNING.maxGapMs &&
      now.angleDeg > exercise.upAboveDeg;
    const current = found && movement && !hasLeftTop(movement) ? null : movement;
    if (current) extendMovement(current, now, exercise);
    if (current && previous && !hasLeftTop(current)) {
      waitAtTop(current, previous, now);
      return { now, ended: null };
    }

    atTopSinceMs = Infinity;
    const end = current ? endOf(current, now, exercise) : now;
    if (end) beginAt(end);
    if (!current || !end) return { now, ended: null };
    // A soft top is only known for one once the next descent has begun.
    current.steps.splice(current.steps.indexOf(end) + 1).forEach(step);
    return { now, ended: { ...current, end } };
  }

  return { step, current: () => movement, latest: () => latest };
}
