import type { Reading, RepResult } from '@/lib/counting/reading';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Clock } from './stopwatch';

/** Less than this is someone standing at ease. */
const MIN_DEPTH = 0.25;
/** Someone who has stayed low for longer is sitting or lying down. */
const LONGEST_REP_MS = 8000;
/** Quicker than any rep may be, and this little of the way between the two thresholds. */
const BOUNCE = { maxSec: 0.6, maxDepth: 1 / 3 };

/** Jumping jacks or shaking out the legs, which would otherwise run one set into the next. */
export function isBounce({ minAngle, durationSec }: RepResult, exercise: ExerciseId): boolean {
  const { upAboveDeg, downBelowDeg } = EXERCISES[exercise];
  const depth = (upAboveDeg - minAngle) / (upAboveDeg - downBelowDeg);
  return durationSec < BOUNCE.maxSec && depth < BOUNCE.maxDepth;
}

/** Tells whether the trainee is at work between two attempts: holding a plank, or in a rep. */
export function createEffortWatch(now: Clock) {
  let lastAtTopMs = -Infinity;

  return function isAtWork({ atTop, holding, inPosition, depth }: Reading): boolean {
    if (!atTop) return inPosition && depth > MIN_DEPTH && now() - lastAtTopMs < LONGEST_REP_MS;
    lastAtTopMs = now();
    return holding;
  };
}
