// What the screen shows of a movement that has no result yet.
import type { Exercise } from '@/lib/exercises';
import {
  hasLeftTop,
  isHalfwayBack,
  isPlanted,
  lastStepOf,
  stillMsOf,
  type Movement,
  type Step,
} from './movement';
import type { Reading } from './reading';
import { isUsable } from './samples';
import { TUNING } from './tuning';

export const isAtTop = (now: Step, { upAboveDeg }: Exercise): boolean =>
  now.inPosture && now.angleDeg > upAboveDeg && isUsable(now);

/** The movement, as long as the body is still doing it on the spot. */
export function attemptOf(movement: Movement | null, exercise: Exercise): Movement | null {
  if (!movement) return null;
  const inPlace = hasLeftTop(movement)
    ? isPlanted(movement, exercise)
    : lastStepOf(movement).inPosture;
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
  const { downBelowDeg, upAboveDeg, topIsWork } = exercise;
  const attempt = attemptOf(movement, exercise);
  const down = attempt !== null && attempt.down !== null && hasLeftTop(attempt);
  const now = usable ? latest : null;
  const working = attempt && now;
  const atTop = working !== null && isAtTop(working, exercise);
  return {
    usable: now !== null,
    atTop,
    holding: atTop && topIsWork && working.hipDeg > TUNING.foldedBelowDeg,
    inPosition: working !== null,
    stalled: down && working !== null && isStalled(attempt),
    phase: down ? 'down' : 'up',
    angleDeg: now && now.angleDeg,
    depth: working ? Math.max(0, upAboveDeg - working.angleDeg) / (upAboveDeg - downBelowDeg) : 0,
  };
}
