import { daysBetween, shiftDay, weekStartOf } from '@/lib/calendar/days';
import { sessionsBetween } from '@/lib/calendar/session-order';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import {
  achieved,
  challengesOn,
  isPartlyUnread,
  scored,
  type UnreadMonths,
  type Week,
} from './progress';
import { CHALLENGE_TEMPLATES } from './templates';

type WeekStartsOn = Settings['weekStartsOn'];

/** Today included. */
export const daysRemaining = ({ weekEnd }: Week, today: Day): number =>
  daysBetween(today, weekEnd) + 1;

/** The week for a day that no challenge covers. `challenges` is oldest first. */
function weekAround(today: Day, challenges: readonly Challenge[], startsOn: WeekStartsOn): Week {
  let weekStart = weekStartOf(today, startsOn);
  let weekEnd = shiftDay(weekStart, 6);

  const previous = challenges.findLast((challenge) => challenge.weekEnd < today);
  if (previous) {
    // The next week ends with the calendar week that holds its middle. After a change of the
    // week start that gives six or eight days, never one.
    const nextStart = shiftDay(previous.weekEnd, 1);
    const nextEnd = shiftDay(weekStartOf(shiftDay(nextStart, 3), startsOn), 6);
    if (today <= nextEnd) [weekStart, weekEnd] = [nextStart, nextEnd];
  }

  // There is a later week only if the clock was set back.
  const later = challenges.find((challenge) => challenge.weekStart > today);
  if (later && later.weekStart <= weekEnd) weekEnd = shiftDay(later.weekStart, -1);
  return { weekStart, weekEnd };
}

/** The days of the week that were active before `day`, and those that were still to come. */
function possibleActiveDays(week: Week, sessions: readonly Session[], day: Day): number {
  const earlier = sessionsBetween(sessions, week.weekStart, shiftDay(day, -1));
  return achieved({ exercise: 'any', metric: 'activeDays' }, earlier) + daysRemaining(week, day);
}

/** The stored week that ends as this one begins or, without one, the seven days before. */
function weekBefore({ weekStart }: Week, challenges: readonly Challenge[]): Week {
  const weekEnd = shiftDay(weekStart, -1);
  return challengesOn(challenges, weekEnd)[0] ?? { weekStart: shiftDay(weekStart, -7), weekEnd };
}

/** The challenges of today's week, with the targets that last week's sets now call for. */
function thisWeeksChallenges(
  challenges: readonly Challenge[],
  sessions: readonly Session[],
  today: Day,
  weekStartsOn: WeekStartsOn,
  unread: UnreadMonths,
): Challenge[] {
  const existing = challengesOn(challenges, today);
  const { weekStart, weekEnd } = existing[0] ?? weekAround(today, challenges, weekStartsOn);
  const week = { weekStart, weekEnd };
  const lastWeek = weekBefore(week, challenges);
  const lastSets = sessionsBetween(sessions, lastWeek.weekStart, lastWeek.weekEnd);
  const incomplete = isPartlyUnread(unread, { weekStart: lastWeek.weekStart, weekEnd });

  return CHALLENGE_TEMPLATES.map(({ id: templateId, exercise, metric, baseTarget }) => {
    const old = existing.find((challenge) => challenge.templateId === templateId);
    const createdOn = old?.createdOn ?? today;
    const reached = achieved({ exercise, metric }, lastSets);
    const grown = Math.min(2 * baseTarget, Math.max(baseTarget, Math.round((reached * 11) / 10)));
    const limit = metric === 'activeDays' ? possibleActiveDays(week, sessions, createdOn) : grown;
    // Sets that could not be read are no reason to lower a target.
    const target = Math.max(Math.min(grown, limit), incomplete && old ? old.target : 1);
    if (old) return target === old.target ? old : { ...old, target };
    const id = `${weekStart}:${templateId}`;
    const start = { progress: 0, status: 'active', createdOn } as const;
    return { id, ...week, templateId, exercise, metric, target, ...start };
  });
}

/**
 * All challenges up to date, oldest first, with three that cover today. One that has not changed
 * is the same object.
 */
export function rollOver(
  stored: readonly Challenge[],
  sessions: readonly Session[],
  today: Day,
  weekStartsOn: WeekStartsOn,
  unread: UnreadMonths = [],
): Challenge[] {
  return [
    ...stored.filter(({ weekEnd }) => weekEnd < today),
    ...thisWeeksChallenges(stored, sessions, today, weekStartsOn, unread),
    ...stored.filter(({ weekStart }) => weekStart > today),
  ].map((challenge) => scored(challenge, sessions, today, unread));
}

/** The week start that the latest challenges were made with, for when the setting is unread. */
export function weekStartIn(challenges: readonly Challenge[]): WeekStartsOn | undefined {
  const latest = challenges.at(-1);
  if (!latest) return undefined;
  const nextStart = shiftDay(latest.weekEnd, 1);
  return weekStartOf(nextStart, 0) === nextStart ? 0 : 1;
}

export interface PastWeek extends Week {
  challenges: Challenge[];
}

/** The weeks that have ended, latest first. */
export function pastWeeks(challenges: readonly Challenge[], today: Day): PastWeek[] {
  const weeks: PastWeek[] = [];
  for (const challenge of challenges) {
    const { weekStart, weekEnd } = challenge;
    if (weekEnd >= today) break;
    if (weeks.at(-1)?.weekStart !== weekStart) weeks.push({ weekStart, weekEnd, challenges: [] });
    weeks[weeks.length - 1].challenges.push(challenge);
  }
  return weeks.reverse();
}
