import { daysBetween, shiftDay, weekStartOf } from '@/lib/calendar/days';
import { sessionsBetween } from '@/lib/calendar/session-order';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import { achieved, challengesOn, scored } from './progress';
import { CHALLENGE_TEMPLATES } from './templates';

type Week = Pick<Challenge, 'weekStart' | 'weekEnd'>;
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

function possibleActiveDays(week: Week, sessions: readonly Session[], today: Day): number {
  const earlier = sessionsBetween(sessions, week.weekStart, shiftDay(today, -1));
  return achieved({ exercise: 'any', metric: 'activeDays' }, earlier) + daysRemaining(week, today);
}

function newChallenges(
  week: Week,
  challenges: readonly Challenge[],
  sessions: readonly Session[],
  today: Day,
): Challenge[] {
  const lastWeek = challengesOn(challenges, shiftDay(week.weekStart, -1));
  return CHALLENGE_TEMPLATES.map(({ id: templateId, exercise, metric, baseTarget }) => {
    const reached = lastWeek.find((last) => last.templateId === templateId)?.progress ?? 0;
    const grown = Math.min(2 * baseTarget, Math.max(baseTarget, Math.round((reached * 11) / 10)));
    const reachable = metric === 'activeDays' ? possibleActiveDays(week, sessions, today) : grown;
    const target = Math.min(grown, reachable);
    const id = `${week.weekStart}:${templateId}`;
    return scored(
      { id, ...week, templateId, exercise, metric, target, progress: 0, status: 'active' },
      sessions,
      today,
    );
  });
}

/** All challenges up to date, oldest first, with three new ones if none covers today. */
export function rollOver(
  stored: readonly Challenge[],
  sessions: readonly Session[],
  today: Day,
  weekStartsOn: WeekStartsOn,
): Challenge[] {
  const challenges = stored.map((challenge) => scored(challenge, sessions, today));
  if (challengesOn(challenges, today).length > 0) return challenges;

  const week = weekAround(today, challenges, weekStartsOn);
  return [
    ...challenges.filter(({ weekEnd }) => weekEnd < today),
    ...newChallenges(week, challenges, sessions, today),
    ...challenges.filter(({ weekStart }) => weekStart > today),
  ];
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
