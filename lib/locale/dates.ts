import { localStartOf } from '@/lib/calendar/days';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';

const DAY_STYLES = {
  /** "Wednesday, 6 January 2027" */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** "6 Jan 2027" */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** "Wed 6 Jan" */
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** "6 Jan" */
  dayMonth: { day: 'numeric', month: 'short' },
  /** "January 2027" */
  monthYear: { month: 'long', year: 'numeric' },
  /** "Jan 2027" */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** "January" */
  monthName: { month: 'long' },
  /** "Jan" */
  month: { month: 'short' },
  /** "Wednesday" */
  weekdayName: { weekday: 'long' },
  /** "Wed" */
  weekday: { weekday: 'short' },
  /** "W" */
  weekdayInitial: { weekday: 'narrow' },
  /** "2027" */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

// A formatter is slow to make, above all in Hermes.
const formatters: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};
let clock: Intl.DateTimeFormat | undefined;

/** A calendar date in the device's locale. It is read and written as UTC, so no zone moves it. */
export function formatDay(day: Day, style: DayStyle = 'date'): string {
  const formatter = (formatters[style] ??= new Intl.DateTimeFormat(undefined, {
    ...DAY_STYLES[style],
    calendar: 'gregory',
    timeZone: 'UTC',
  }));
  return formatter.format(new Date(`${day}T00:00:00Z`));
}

/** "4 Jan – 10 Jan 2027". Hermes has no `formatRange`. */
export function formatDayRange(first: Day, last: Day): string {
  if (first === last) return formatDay(last);
  const sameYear = first.slice(0, 4) === last.slice(0, 4);
  return `${formatDay(first, sameYear ? 'dayMonth' : 'date')} – ${formatDay(last)}`;
}

/** The time on the trainee's clock when a set began, wherever it is viewed. */
export function formatStartTime(session: Pick<Session, 'startedAt' | 'utcOffsetMin'>): string {
  clock ??= new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return clock.format(localStartOf(session));
}
