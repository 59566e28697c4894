import { median } from 'simple-statistics';
import { shiftDay } from '@/lib/calendar/days';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { countOf, type Session } from '@/lib/model/session';
import { sessionsIn, type Span } from './spans';
import type { PerExercise } from './tally';

/** Training days on each side of the comparison. */
const MIN_DAYS = 3;
const MAX_DAYS = 10;
/** Older sets no longer say where the trainee stood when the span began. */
const BASELINE_DAYS = 56;
const STEADY_WITHIN = 0.05;
/** Chance alone passes this about one time in twenty. */
const MIN_Z = 1.96;

/** The typical best set of a training day, earlier and lately. */
export interface Trend {
  direction: 'up' | 'down' | 'steady';
  from: number;
  to: number;
}

/** The best set of each of the first `limit` training days, in the order of `sessions`. */
function dailyBests(sessions: readonly Session[], exercise: ExerciseId, limit: number): number[] {
  const bests: number[] = [];
  let day;
  for (const session of sessions) {
    const count = countOf(session);
    if (session.exercise !== exercise || count === 0) continue;
    if (session.day === day) bests[bests.length - 1] = Math.max(bests[bests.length - 1], count);
    else if (bests.length < limit) bests.push(count);
    else break;
    day = session.day;
  }
  return bests;
}

/** Mann and Whitney's statistic: it goes by rank, so one freak set moves it little. */
function rankZ(earlier: number[], lately: number[]): number {
  let lead = 0;
  for (const before of earlier) for (const after of lately) lead += Math.sign(after - before) / 2;
  const [m, n] = [earlier.length, lately.length];
  return lead / Math.sqrt((m * n * (m + n + 1)) / 12);
}

function sidesOf(sessions: readonly Session[], exercise: ExerciseId, span: Span) {
  const within = sessionsIn(sessions, span);
  const latest = dailyBests(within, exercise, 2 * MAX_DAYS);
  const baseline = { first: shiftDay(span.first, -BASELINE_DAYS), last: shiftDay(span.first, -1) };
  const before = dailyBests(sessionsIn(sessions, baseline), exercise, MAX_DAYS);
  if (before.length >= MIN_DAYS) return { earlier: before, lately: latest.slice(0, MAX_DAYS) };

  const half = latest.length >> 1;
  return { earlier: dailyBests(within.reverse(), exercise, half), lately: latest.slice(0, half) };
}

/**
 * The span's latest training days against those just before it, or else against its own first
 * ones. Null when there are too few days, or when the difference could well be chance.
 */
export function trendOf(
  sessions: readonly Session[],
  exercise: ExerciseId,
  span: Span,
): Trend | null {
  const { earlier, lately } = sidesOf(sessions, exercise, span);
  if (lately.length < MIN_DAYS) return null;

  const from = Math.round(median(earlier));
  const to = Math.round(median(lately));
  if (Math.abs(to - from) < STEADY_WITHIN * from) return { direction: 'steady', from, to };
  if (Math.sign(to - from) * rankZ(earlier, lately) < MIN_Z) return null;
  return { direction: to > from ? 'up' : 'down', from, to };
}

/** "Your typical best set rose from 20 to 24 push-ups and held at about 30 squats." */
export function trendSentence(trends: PerExercise<Trend | null>): string | null {
  const clauses = EXERCISE_IDS.flatMap((exercise) => {
    const trend = trends[exercise];
    if (!trend) return [];
    const reached = `${formatNumber(trend.to)} ${EXERCISES[exercise].name.toLowerCase()}`;
    if (trend.direction === 'steady') return `held at about ${reached}`;
    const verb = trend.direction === 'up' ? 'rose' : 'fell';
    return `${verb} from ${formatNumber(trend.from)} to ${reached}`;
  });
  return clauses.length > 0 ? `Your typical best set ${clauses.join(' and ')}.` : null;
}
