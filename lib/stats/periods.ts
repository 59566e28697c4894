import { daysBetween, shiftDay } from '@/lib/calendar/days';
import { shiftBy, spanAround, type Now, type Span, type Unit } from './spans';

export type PeriodKind = 'week' | 'month' | 'year' | 'all';

export interface Period extends Span {
  kind: PeriodKind;
  /** What one bar stands for. */
  unit: Unit;
  /** The period before, cut at the point that this one has reached. All time has none. */
  previous: Span | null;
}

const BAR_UNITS = { week: 'day', month: 'day', year: 'month' } as const;

/** The finest unit that keeps all time under about fifty bars. */
function unitForHistory({ first, last }: Span): Unit {
  const days = daysBetween(first, last);
  if (days < 31) return 'day';
  if (days < 26 * 7) return 'week';
  return days < 4 * 365 ? 'month' : 'year';
}

/** The week, month or year `stepsBack` before today's, or the whole of `history`. */
export function periodOf(kind: PeriodKind, stepsBack: number, history: Span, now: Now): Period {
  if (kind === 'all') {
    // At least a week, so that a first set is a bar and not a wall.
    const weekAgo = shiftDay(history.last, -6);
    const span = { first: history.first < weekAgo ? history.first : weekAgo, last: history.last };
    return { kind, ...span, unit: unitForHistory(span), previous: null };
  }

  const spanAt = (steps: number) => spanAround(shiftBy(now.today, -steps, kind), kind, now);
  const previous = spanAt(stepsBack + 1);
  if (stepsBack === 0) previous.last = shiftBy(now.today, -1, kind);
  return { kind, ...spanAt(stepsBack), unit: BAR_UNITS[kind], previous };
}
