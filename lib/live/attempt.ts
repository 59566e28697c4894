import type { RepResult } from '@/lib/counting/reading';
import { earlierBy, type TimePoint } from './stopwatch';

/** A full or partial rep, and when it ended. */
export type Attempt = RepResult & {
  at: TimePoint;
  /** Who put a partial rep into the count. */
  addedBy?: 'trainee' | 'lenientCount';
};

export type PartialAttempt = Extract<Attempt, { type: 'partial' }>;

export const isFull = (attempt: Attempt) => attempt.type === 'rep';
export const isPartial = (attempt: Attempt) => attempt.type === 'partial';
export const counts = (attempt: Attempt): boolean => isFull(attempt) || !!attempt.addedBy;

/** A partial rep that surely went deep enough. Lenient count adds these, and Finish offers them. */
export const isDeepPartial = (result: RepResult): boolean =>
  result.type === 'partial' && result.reason !== 'tooShallow' && !result.mayBeShallow;

export const startOf = ({ at, durationSec }: Attempt): TimePoint =>
  earlierBy(at, 1000 * durationSec);

/** Two counters saw one movement: each attempt's middle lies within the other. */
export function isSameMovement(a: Attempt, b: Attempt): boolean {
  const middleMs = ({ at, durationSec }: Attempt) => at.realMs - 500 * durationSec;
  return Math.abs(middleMs(a) - middleMs(b)) < 500 * Math.min(a.durationSec, b.durationSec);
}
