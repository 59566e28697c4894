// Every `sessions` here is newest first.
import { sessionsBetween } from '@/lib/calendar/session-order';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import { countOf, type Session } from '@/lib/model/session';

export type Week = Pick<Challenge, 'weekStart' | 'weekEnd'>;

const METRICS: Record<Challenge['metric'], (sessions: Session[]) => number> = {
  reps: (sessions) => sessions.reduce((sum, session) => sum + countOf(session), 0),
  activeDays: (sessions) => new Set(sessions.map(({ day }) => day)).size,
  bestSet: (sessions) => sessions.reduce((best, session) => Math.max(best, countOf(session)), 0),
};

export function achieved(
  { exercise, metric }: Pick<Challenge, 'exercise' | 'metric'>,
  sessions: Session[],
): number {
  return METRICS[metric](
    exercise === 'any' ? sessions : sessions.filter((session) => session.exercise === exercise),
  );
}

/** The months (`yyyy-MM`) whose sessions could not be read. The empty text stands for all. */
export type UnreadMonths = readonly string[];

export const isPartlyUnread = (unread: UnreadMonths, { weekStart, weekEnd }: Week): boolean =>
  unread.some((month) => weekStart.slice(0, month.length) <= month && month <= weekEnd);

const covers = ({ weekStart, weekEnd }: Challenge, day: Day) => weekStart <= day && day <= weekEnd;

/** The challenges of the week that holds `day`. */
export const challengesOn = (challenges: readonly Challenge[], day: Day): Challenge[] =>
  challenges.filter((challenge) => covers(challenge, day));

/** The challenge with its progress and status up to date; the same object if they were. */
export function scored(
  challenge: Challenge,
  sessions: readonly Session[],
  today: Day,
  unread: UnreadMonths,
): Challenge {
  const { weekStart, weekEnd, target } = challenge;
  const counted = achieved(challenge, sessionsBetween(sessions, weekStart, weekEnd));
  // Part of a week can show that a target was reached, but never that it was missed.
  const partly = isPartlyUnread(unread, challenge);
  const progress = partly ? Math.max(counted, challenge.progress) : counted;
  const over = today > weekEnd && (!partly || challenge.status === 'missed');
  const status = progress >= target ? 'completed' : over ? 'missed' : 'active';
  const unchanged = progress === challenge.progress && status === challenge.status;
  return unchanged ? challenge : { ...challenge, progress, status };
}

interface ChallengeGain {
  challenge: Challenge;
  before: number;
  after: number;
}

/** The challenges that `sets` move forward. The answer is the same once they are saved. */
export function challengeGains(
  challenges: readonly Challenge[],
  sessions: readonly Session[],
  sets: readonly Session[],
): ChallengeGain[] {
  return challenges.flatMap((challenge) => {
    const added = sets.filter((set) => countOf(set) > 0 && covers(challenge, set.day));
    if (added.length === 0) return [];
    const others = sessionsBetween(sessions, challenge.weekStart, challenge.weekEnd).filter(
      ({ id }) => !sets.some((set) => set.id === id),
    );
    const before = achieved(challenge, others);
    const after = achieved(challenge, [...added, ...others]);
    return after > before ? { challenge, before, after } : [];
  });
}
