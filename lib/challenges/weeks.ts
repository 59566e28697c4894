import { daysBetween, shiftDay, weekStartOf } from '@/lib/calendar/days';
import { sessionsBetween } from '@/lib/calendar/session-order';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import { achieved, challengesOn, NO_GAPS, scored, touches, type Gaps } from './progress';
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

const weekBefore = ({ weekStart }: Week, challenges: readonly Challenge[]): Week | undefined =>
  challengesOn(challenges, shiftDay(weekStart, -1))[0];

function newChallenges(
  { weekStart, weekEnd }: Week,
  lastWeek: Week | undefined,
  sessions: readonly Session[],
  today: Day,
  { unread, unsaved }: Gaps,
): Challenge[] {
  const week = { weekStart, weekEnd };
  const lastSets = lastWeek ? sessionsBetween(sessions, lastWeek.weekStart, lastWeek.weekEnd) : [];
  const provisional = touches(
    [...unread, ...unsaved],
    (lastWeek ?? week).weekStart,
    shiftDay(today, -1),
  );
  return CHALLENGE_TEMPLATES.map(({ id: templateId, exercise, metric, baseTarget }) => {
    const reached = achieved({ exercise, metric }, lastSets);
    const grown = Math.min(2 * baseTarget, Math.max(baseTarget, Math.round((reached * 11) / 10)));
    const reachable = metric === 'activeDays' ? possibleActiveDays(week, sessions, today) : grown;
    const target = Math.min(grown, reachable);
    const id = `${weekStart}:${templateId}`;
    return {
      id,
      ...week,
      templateId,
      exercise,
      metric,
      target,
      progress: 0,
      status: 'active',
      provisional,
    };
  });
}

/** Gives today's week each challenge that it lacks, and looks again at provisional targets. */
export function withThisWeek(
  challenges: readonly Challenge[],
  sessions: readonly Session[],
  today: Day,
  weekStartsOn: WeekStartsOn,
  gaps = NO_GAPS,
): Challenge[] {
  const existing = challengesOn(challenges, today);
  const week = existing[0] ?? weekAround(today, challenges, weekStartsOn);
  const thisWeek = newChallenges(week, weekBefore(week, challenges), sessions, today, gaps).map(
    (fresh) => {
      const old = existing.find(({ templateId }) => templateId === fresh.templateId);
      if (!old?.provisional) return old ?? fresh;
      return { ...old, target: Math.max(old.target, fresh.target), provisional: fresh.provisional };
    },
  );
  return [
    ...challenges.filter(({ weekEnd }) => weekEnd < today),
    ...thisWeek.map((challenge) => scored(challenge, sessions, today, gaps)),
    ...challenges.filter(({ weekStart }) => weekStart > today),
  ];
}

/** All challenges up to date, oldest first, with three that cover today. */
export function rollOver(
  stored: readonly Challenge[],
  sessions: readonly Session[],
  today: Day,
  weekStartsOn: WeekStartsOn,
  gaps = NO_GAPS,
): Challenge[] {
  const challenges = stored.map((challenge) => scored(challenge, sessions, today, gaps));
  return withThisWeek(challenges, sessions, today, weekStartsOn, gaps);
}

/** Sets that arrive late for last week, unlike edits to it, still count towards this week's targets. */
export function reopenTargets(
  challenges: readonly Challenge[],
  arrived: readonly Session[],
  today: Day,
): Challenge[] {
  const thisWeek = challengesOn(challenges, today);
  const lastWeek = thisWeek[0] && weekBefore(thisWeek[0], challenges);
  const days = arrived.map(({ day }) => day);
  const late = lastWeek && touches(days, lastWeek.weekStart, lastWeek.weekEnd);
  return challenges.map((challenge) =>
    late && thisWeek.includes(challenge) ? { ...challenge, provisional: true } : challenge,
  );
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
