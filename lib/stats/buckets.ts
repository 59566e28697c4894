import type { Session } from '@/lib/model/session';
import { sessionsIn, splitSpan, type Now, type Span, type Unit } from './spans';
import { tally, type Tally } from './tally';

/** One bar of a chart, or one day of the calendar. */
export type Bucket = Span & Tally;

/** The first and last are cut short where `span` ends, so that they add up to its tally. */
export const bucketsOf = (
  sessions: readonly Session[],
  span: Span,
  unit: Unit,
  now: Now,
): Bucket[] =>
  splitSpan(span, unit, now).map((part) => ({ ...part, ...tally(sessionsIn(sessions, part)) }));
