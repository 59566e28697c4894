import type { MeasuredRep } from '@/lib/model/session';

/** When a rep was added is not stored, so many of them would make the pace up. */
const MIN_MEASURED_SHARE = 0.75;

/**
 * Reps per minute from the start of the first measured rep to the end of the last, so that walking
 * to and from the phone plays no part. `count` includes corrections. Null when too few reps were
 * measured for their span to stand for the set.
 */
export function paceOf(count: number, reps: readonly MeasuredRep[]): number | null {
  if (count === 0 || reps.length < Math.max(2, MIN_MEASURED_SHARE * count)) return null;
  const [first, last] = [reps[0], reps[reps.length - 1]];
  const spanSec = last.tSeconds - first.tSeconds + first.durationSec;
  return spanSec > 0 ? (60 * count) / spanSec : null;
}
