import type { RepResult } from '@/lib/counting/reading';
import type { Moment } from './stopwatch';

/** One movement, with the counter's verdict and the moment at which it ended. */
export type Attempt = RepResult & {
  at: Moment;
  /** A partial rep that the trainee added, by a tap or through Lenient count. */
  added?: boolean;
};

export type PartialAttempt = Extract<Attempt, { type: 'partial' }>;

export const isFull = (attempt: Attempt) => attempt.type === 'rep';
export const isPartial = (attempt: Attempt) => attempt.type === 'partial';
export const counts = (attempt: Attempt): boolean => isFull(attempt) || attempt.added === true;

export function startOf(attempt: Attempt): Moment {
  const lengthMs = 1000 * attempt.durationSec;
  return { activeMs: attempt.at.activeMs - lengthMs, wallMs: attempt.at.wallMs - lengthMs };
}
