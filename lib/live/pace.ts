import type { MeasuredRep } from '@/lib/model/session';

/**
 * Reps per minute from the start of the first measured rep to the end of the last, so that walking
 * to and from the phone plays no part. `count` includes corrections. Null when too few reps were
 * measured for their span to stand for the set: under two, or under half of the count.
 */
export function paceOf(count: number, reps: readonly MeasuredRep[]): number | null {
  if (count === 0 || reps.length < Math.max(2, count / 2)) return null;
  const [first, last] = [reps[0], reps[reps.length - 1]];
  const spanSec = last.tSeconds - first.tSeconds + first.durationSec;
  return spanSec > 0 ? (60 * count) / spanSec : null;
}
