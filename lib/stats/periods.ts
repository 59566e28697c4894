import { daysBetween, shiftDay } from '@/lib/calendar/days';
import type { Day } from '@/lib/model/day';
import { shiftBy, spanAround, type Now, type Span, type Unit } from './spans';

export type PeriodKind = 'week' | 'month' | 'weeks' | 'year' | 'all';

export interface Period extends Span {
  kind: PeriodKind;
  /** What one bar stands for. */
  unit: Unit;
  /** The period of the same length before it. All time has none. */
  previous: Span | null;
}

/** Each period is `length` times its `unit`, which is also what one bar stands for. */
const PERIOD_SIZES = {
  week: { length: 7, unit: 'day' },
  month: { length: 30, unit: 'day' },
  weeks: { length: 8, unit: 'week' },
  year: { length: 12, unit: 'month' },
} as const;

/** The finest unit that keeps all time under about fifty bars. */
function unitForHistory({ first, last }: Span): Unit {
  const days = daysBetween(first, last);
  if (days < 31) return 'day';
  if (days < 26 * 7) return 'week';
  return days < 4 * 365 ? 'month' : 'year';
}

/** The period that ends today, or one `stepsBack` before that, or the whole of `history`. */
export function periodOf(kind: PeriodKind, stepsBack: number, history: Span, now: Now): Period {
  if (kind === 'all') {
    // At least a week, so that a first set is a bar and not a wall.
    const weekAgo = shiftDay(history.last, -6);
    const span = { first: history.first < weekAgo ? history.first : weekAgo, last: history.last };
    return { kind, ...span, unit: unitForHistory(span), previous: null };
  }

  const { length, unit } = PERIOD_SIZES[kind];
  // Weeks are the calendar's, so the latest is unfinished.
  const end = unit === 'week' ? spanAround(history.last, unit, now).last : history.last;
  const back = (day: Day, steps: number) => shiftBy(day, -steps * length, unit);
  const spanAt = (steps: number, last: Day) => ({
    first: shiftDay(back(end, steps + 1), 1),
    last: back(last, steps),
  });
  const last = stepsBack === 0 ? history.last : end;
  return { kind, ...spanAt(stepsBack, last), unit, previous: spanAt(stepsBack + 1, last) };
}
