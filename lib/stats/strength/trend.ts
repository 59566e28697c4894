// Where a run of training is heading, by the best set of each week. See docs/statistics.md.
import { segmentsEndingAt } from './segments';
import { bestOf, bestOfEach, type DayReps } from './training-days';

/** Long enough to hold a whole training cycle. */
export const RECENT_DAYS = 28;
const MAX_WEEKS = 156;
/** A week is easy under this share of the best of the weeks on each side. */
export const EASY = { share: 0.75, weeks: 4 };
/** New highs in the last four weeks are a rise when there are this many, or they gain this much. */
const HIGHS = { count: 3, factor: 1.15 };
/** A level segment is a step up or down until it has lasted this many weeks. */
const PLATEAU_WEEKS = 10;

export interface Trend {
  direction: 'up' | 'down' | 'steady';
  /** The best set where it began, or the peak of a fall. */
  from: DayReps;
}

/** The best set until then, if the last four weeks have plainly outdone it. */
function outdone(days: readonly DayReps[]): DayReps | undefined {
  const recentFrom = days[days.length - 1].at - RECENT_DAYS;
  // A first week only shows what the trainee can already do.
  const earlier = bestOf(days.filter(({ at }) => at <= recentFrom || at < days[0].at + 7));
  let [best, count] = [earlier.reps, 0];
  for (const { reps } of days) if (reps > best) [best, count] = [reps, count + 1];
  const isLeap = days[0].at <= recentFrom && best >= HIGHS.factor * earlier.reps;
  return isLeap || count >= HIGHS.count ? earlier : undefined;
}

/** Each week's best, but for easy weeks, and for an unfinished one that may yet do better. */
function hardWeeks(days: readonly DayReps[]): DayReps[] {
  const weeks = bestOfEach(7, days).slice(-MAX_WEEKS);
  const [before, latest] = weeks.slice(-2);
  if (latest && latest.reps < before.reps) weeks.pop();
  const bestFrom = (start: number) =>
    Math.max(...weeks.slice(Math.max(0, start), start + EASY.weeks).map(({ reps }) => reps));
  return weeks.filter(({ reps }, index) => {
    const after = index + EASY.weeks < weeks.length ? bestFrom(index + 1) : Infinity;
    return reps >= EASY.share * Math.min(bestFrom(index - EASY.weeks), after);
  });
}

/** There must be a day. */
export function trendOf(days: readonly DayReps[]): Trend {
  const weeks = hardWeeks(days);
  const segments = segmentsEndingAt(weeks);
  const last = weeks.length - 1;
  let { start, slope } = segments[last];
  const beaten = outdone(start > 0 ? days.filter(({ at }) => at >= weeks[start].at) : days);
  if (slope === 0 && start > 0 && last - start + 1 < PLATEAU_WEEKS) {
    const before = segments[start - 1];
    slope = segments[last].endReps - before.endReps;
    start = before.slope * slope > 0 ? before.start : start - 1;
  }
  if (slope > 0) return { direction: 'up', from: weeks[start] };
  if (beaten) return { direction: 'up', from: beaten };
  if (slope < 0) return { direction: 'down', from: bestOf(weeks.slice(start)) };
  return { direction: 'steady', from: bestOf(weeks.slice(start, start + RECENT_DAYS / 7)) };
}
