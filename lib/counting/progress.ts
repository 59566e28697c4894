// What the screen shows of a movement that has no verdict yet.
import type { Exercise } from '@/lib/exercises';
import {
  hasLeftTop,
  isHalfwayBack,
  isUsable,
  lastStepOf,
  stillMsOf,
  travelOf,
  type Movement,
  type Step,
} from './movement';
import type { Reading } from './reading';
import { TUNING } from './tuning';

export const isAtTop = (now: Step, { upAboveDeg }: Exercise): boolean =>
  now.inPosture && now.angleDeg > upAboveDeg && isUsable(now);

/** The movement, as long as the body is still doing it on the spot. */
export function attemptOf(movement: Movement | null, { limb }: Exercise): Movement | null {
  if (!movement) return null;
  const now = lastStepOf(movement);
  const [rootTravel, , tipTravel] = limb.map((joint) => travelOf(movement, joint, now));
  const planted = tipTravel < Math.min(TUNING.maxDrift, rootTravel + TUNING.minSwing);
  const inPlace = hasLeftTop(movement) ? planted : now.inPosture;
  return inPlace ? movement : null;
}

function isStalled(attempt: Movement): boolean {
  const now = lastStepOf(attempt);
  return now.inPosture && isHalfwayBack(attempt, now) && stillMsOf(attempt) > TUNING.cueLingerMs;
}

export function progressOf(
  movement: Movement | null,
  latest: Step | null,
  usable: boolean,
  exercise: Exercise,
): Omit<Reading, 'hipsOutOfLine' | 'events'> {
  const { downBelowDeg, upAboveDeg, topIsEffort } = exercise;
  const attempt = attemptOf(movement, exercise);
  const down = attempt !== null && attempt.down !== null && hasLeftTop(attempt);
  const now = usable ? latest : null;
  const working = attempt && now;
  const atTop = working !== null && isAtTop(working, exercise);
  return {
    usable: now !== null,
    atTop,
    holding: atTop && topIsEffort && working.hipDeg > TUNING.foldedBelowDeg,
    inPosition: working !== null,
    stalled: down && working !== null && isStalled(attempt),
    phase: down ? 'down' : 'up',
    angleDeg: now && now.angleDeg,
    depth: working ? Math.max(0, upAboveDeg - working.angleDeg) / (upAboveDeg - downBelowDeg) : 0,
  };
}
