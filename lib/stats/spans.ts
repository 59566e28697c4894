import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { dateOf, dayOf, monthOf, shiftDay, weekStartOf } from '@/lib/calendar/days';
import { sessionsBetween } from '@/lib/calendar/session-order';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';

export type Unit = 'day' | 'week' | 'month' | 'year';

/** From `first` to `last`, both included. */
export interface Span {
  first: Day;
  last: Day;
}

/** Where the trainee stands in the calendar. */
export interface Now extends Pick<Settings, 'weekStartsOn'> {
  today: Day;
}

const ADD = { day: addDays, week: addWeeks, month: addMonths, year: addYears };

/** A date that the other month lacks becomes its last: a month before 31 March is 28 February. */
export const shiftBy = (day: Day, amount: number, unit: Unit): Day =>
  dayOf(ADD[unit](dateOf(day), amount));

/** The day, week, month or year that holds `day`. */
export function spanAround(day: Day, unit: Unit, { weekStartsOn }: Now): Span {
  switch (unit) {
    case 'day':
      return { first: day, last: day };
    case 'week': {
      const first = weekStartOf(day, weekStartsOn);
      return { first, last: shiftDay(first, 6) };
    }
    case 'month': {
      const first = `${monthOf(day)}-01`;
      return { first, last: shiftDay(shiftBy(first, 1, 'month'), -1) };
    }
    case 'year':
      return { first: `${day.slice(0, 4)}-01-01`, last: `${day.slice(0, 4)}-12-31` };
  }
}

/** `span` cut at the start of each day, week, month or year, oldest first. */
export function splitSpan(span: Span, unit: Unit, now: Now): Span[] {
  const parts: Span[] = [];
  for (let { first } = span; first <= span.last;) {
    const { last } = spanAround(first, unit, now);
    parts.push({ first, last: last < span.last ? last : span.last });
    first = shiftDay(last, 1);
  }
  return parts;
}

export const overlaps = (one: Span, other: Span): boolean =>
  one.first <= other.last && other.first <= one.last;

export const holds = ({ first, last }: Span, day: Day): boolean => first <= day && day <= last;

export const sessionsIn = (sessions: readonly Session[], { first, last }: Span): Session[] =>
  sessionsBetween(sessions, first, last);

/** Time zones lie up to 26 hours apart. */
const MAX_TRAVEL_DAYS = 2;

/**
 * From the first session to today, or to one that travel west left just after it. A later one
 * came from a wrong clock, and lies outside.
 */
export function spanOfHistory(sessions: readonly Session[], today: Day): Span {
  const reach = shiftDay(today, MAX_TRAVEL_DAYS);
  const oldest = sessions[sessions.length - 1]?.day ?? today;
  const newest = sessions.find(({ day }) => day <= reach)?.day ?? today;
  return { first: oldest < today ? oldest : today, last: newest > today ? newest : today };
}
