import { median } from 'simple-statistics';
import { bestOf, bestOfEach, type DayReps, type TrainingDay } from './training-days';
import { EASY, RECENT_DAYS, trendOf, type Trend } from './trend';

/** A rise or fall needs this much training, from the start or since a break. */
const MIN_EVIDENCE = { days: 14, trainingDays: 5 };
const IDLE_DAYS = 14;
/** A break is at least this long, and this many times the median of the gaps before it. */
const BREAK = { days: 21, factor: 4, gaps: 9 };
/** Two best sets differ plainly when one is this many times the other. */
const PLAINLY_MORE = 1.12;
/** The least change that is told: of a best set, and of a day's reps. */
const MIN_CHANGE = { set: 1.05, day: 1.2 };
/** How far back daily reps are compared. */
const DAILY_DAYS = 182;
/** A fall is from a level that was reached in this many weeks, not from one good day. */
const MIN_HIGHER_WEEKS = 3;

/** Every count in it was done: a set, or under `dailyReps` a day. */
export interface Verdict {
  kind: Trend['direction'] | 'early' | 'back' | 'idle';
  /** The best set of the last `recentDays` days or, with null, since the start or the break. */
  recent: DayReps;
  recentDays: number | null;
  /** The earlier best set that it rose from, fell from or has held. */
  from?: DayReps;
  /** The best set of the four weeks before the break that this run of training follows. */
  beforeBreak?: DayReps;
  /** A day's reps then and now, where only they have grown. */
  dailyReps?: { from: DayReps; to: DayReps };
  first: DayReps;
  last: DayReps;
  record: DayReps;
}

const bestWithin = (days: readonly DayReps[], count: number, last: number) =>
  bestOf(days.filter(({ at }) => last - count < at && at <= last));

export function followsBreak(days: readonly DayReps[], index: number): boolean {
  const gap = index > 0 ? days[index].at - days[index - 1].at : 0;
  if (gap < BREAK.days) return false;
  const earlier = days.slice(Math.max(0, index - 1 - BREAK.gaps), index);
  const gaps = earlier.slice(1).map(({ at }, place) => at - earlier[place].at);
  return gaps.length === 0 || gap >= BREAK.factor * median(gaps);
}

const isEnough = (days: readonly DayReps[]) =>
  days.length >= MIN_EVIDENCE.trainingDays &&
  days[days.length - 1].at - days[0].at + 1 >= MIN_EVIDENCE.days;

/** The days since the last break. One that has proved a short holiday at no cost is passed over. */
function latestRun(days: readonly TrainingDay[]) {
  for (let index = days.length - 1; index > 0; index--) {
    if (!followsBreak(days, index)) continue;
    const [run, left, back] = [days.slice(index), days[index - 1].at, days[index].at];
    const beforeBreak = bestWithin(days, RECENT_DAYS, left);
    const onReturn = bestWithin(run, MIN_EVIDENCE.days, back + MIN_EVIDENCE.days - 1);
    const wasFree =
      back - left < 2 * RECENT_DAYS && beforeBreak.reps < PLAINLY_MORE * onReturn.reps;
    if (!wasFree || !isEnough(run)) return { run, beforeBreak };
  }
  return { run: days };
}

/** Of the last four weeks, or of eight if those hold a plainly better set from day `since` on. */
function recentBest(run: readonly DayReps[], today: number, since: number) {
  const [four, eight] = [1, 2].map((blocks) => bestWithin(run, blocks * RECENT_DAYS, today));
  const wasEasy = eight.at >= since && eight.reps >= PLAINLY_MORE * four.reps;
  const length = wasEasy ? 2 * RECENT_DAYS : RECENT_DAYS;
  return { recent: wasEasy ? eight : four, recentDays: run[0].at > today - length ? null : length };
}

/** A rise or fall is told only where real sets show it. */
function isShown(
  { direction, from }: Trend,
  run: readonly DayReps[],
  recent: number,
  today: number,
) {
  if (direction === 'up') return recent >= MIN_CHANGE.set * from.reps;
  const higher = bestOfEach(7, run).filter(
    ({ at, reps }) => at >= from.at - RECENT_DAYS && reps > recent,
  );
  const wasEasy = recent < EASY.share * bestWithin(run, 2 * RECENT_DAYS, today).reps;
  const isLower = from.reps >= MIN_CHANGE.set * recent && higher.length >= MIN_HIGHER_WEEKS;
  return direction === 'down' && isLower && !wasEasy;
}

/** A middling day now against the biggest of four earlier weeks, if it is plainly more. */
function dailyGrowth(run: readonly TrainingDay[], today: number): Verdict['dailyReps'] {
  const totals = run
    .filter(({ at }) => at > today - DAILY_DAYS)
    .map(({ at, total }) => ({ at, reps: total }));
  const from = bestWithin(totals, RECENT_DAYS, totals[0].at + RECENT_DAYS - 1);
  const recent = totals
    .filter(({ at }) => at > today - RECENT_DAYS)
    .sort((a, b) => a.reps - b.reps);
  const to = recent[(recent.length - 1) >> 1];
  return to.reps >= MIN_CHANGE.day * from.reps ? { from, to } : undefined;
}

/** From the training days of one exercise and variation up to `today`. There must be one. */
export function verdictOf(days: readonly TrainingDay[], today: number): Verdict {
  const { run, beforeBreak } = latestRun(days);
  const last = days[days.length - 1];
  const facts = { first: days[0], last, record: bestOf(days), beforeBreak };
  if (today - last.at >= IDLE_DAYS) {
    const recent = bestWithin(days, RECENT_DAYS, last.at);
    return { ...facts, kind: 'idle', recent, recentDays: RECENT_DAYS };
  }

  const trend = trendOf(run);
  const { direction, from } = trend;
  const best = recentBest(run, today, direction === 'up' ? from.at : Infinity);
  if (isEnough(run) && isShown(trend, run, best.recent.reps, today)) {
    return { ...facts, ...best, kind: direction, from };
  }
  // That nothing changes takes longer to show.
  if (!isEnough(run) || last.at - run[0].at < RECENT_DAYS) {
    const recent = bestOf(run);
    const start = recent.reps > run[0].reps ? run[0] : undefined;
    return {
      ...facts,
      kind: beforeBreak ? 'back' : 'early',
      recent,
      recentDays: null,
      from: start,
    };
  }
  const held = recentBest(run, today, from.at);
  const [low, high] = [from.reps, held.recent.reps].sort((a, b) => a - b);
  const isHeld = from.at <= today - (held.recentDays ?? Infinity) && high <= MIN_CHANGE.set * low;
  const level = run.filter(({ at }) => at > from.at - RECENT_DAYS);
  const dailyReps = dailyGrowth(level, today);
  return { ...facts, ...held, kind: 'steady', from: isHeld ? from : undefined, dailyReps };
}
