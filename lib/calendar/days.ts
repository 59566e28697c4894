import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';

const padded = (value: number, digits: number) => String(value).padStart(digits, '0');

/** The local calendar date of a moment. */
export const dayOf = (date: Date): Day =>
  `${padded(date.getFullYear(), 4)}-${padded(date.getMonth() + 1, 2)}-${padded(date.getDate(), 2)}`;

/** Minutes that the local clock is ahead of UTC at a moment. */
export const utcOffsetMinOf = (date: Date): number => 0 - Math.round(date.getTimezoneOffset());

/** A date whose UTC fields read what the trainee's clock read when a set began. */
export function localStartOf(session: Pick<Session, 'startedAt' | 'utcOffsetMin'>): Date {
  const start = new Date(session.startedAt);
  return addMinutes(start, session.utcOffsetMin ?? utcOffsetMinOf(start));
}

/** Local noon of a day, which no daylight-saving change can move to another date. */
export const dateOf = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(dateOf(day), days));

/** Positive when `to` is the later one. */
export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(dateOf(to), dateOf(from));

/** The session on another day, at the same time by the clock that it was done by. */
export function movedToDay(session: Session, day: Day): Session {
  const days = daysBetween(session.day, day);
  // The session keeps its UTC offset, in which every day has 24 hours.
  const moved = (instant: string) => addHours(instant, 24 * days).toISOString();
  if (days === 0) return session;
  return { ...session, day, startedAt: moved(session.startedAt), endedAt: moved(session.endedAt) };
}

export const weekStartOf = (day: Day, weekStartsOn: Settings['weekStartsOn']): Day =>
  dayOf(startOfWeek(dateOf(day), { weekStartsOn }));

/** `yyyy-MM` */
export const monthOf = (day: Day): string => day.slice(0, 7);
