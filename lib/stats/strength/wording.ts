import { formatDay } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { dayNumbered } from '../day-number';
import type { DayReps } from './training-days';
import type { Verdict } from './verdict';

/** How long ago a set is still named by its day, and then by its month without the year. */
const NAMED_BY = { dayWithin: 56, monthWithin: 300 };
const MONTH_DAYS = 30.44;

const TITLES = {
  up: 'Getting stronger',
  down: 'Trending down',
  steady: 'Holding steady',
  early: 'Too early to tell',
  back: 'Back in training',
};

function lengthOf(days: number): string {
  if (days < 90) return plural(days, 'day');
  const months = Math.round(days / MONTH_DAYS);
  return months < 24 ? plural(months, 'month') : plural(Math.round(months / 12), 'year');
}

const count = ({ reps }: DayReps) => formatNumber(reps);

/** "26 on 12 Nov", "26 in November", "26 in November 2025" */
function dated(done: DayReps, today: number): string {
  const day = dayNumbered(done.at);
  if (today - done.at < NAMED_BY.dayWithin)
    return `${count(done)} on ${formatDay(day, 'dayMonth')}`;
  const style = today - done.at < NAMED_BY.monthWithin ? 'monthName' : 'monthYear';
  return `${count(done)} in ${formatDay(day, style)}`;
}

function bestSetSentence(verdict: Verdict, today: number): string {
  const { kind, recent, recentDays, from, beforeBreak, last } = verdict;
  const weeks = recentDays && plural(recentDays / 7, 'week');
  if (kind === 'idle') {
    return `Your best set in the ${weeks} to ${formatDay(dayNumbered(last.at))} was ${count(recent)}.`;
  }
  const span = weeks
    ? `in the last ${weeks} was`
    : beforeBreak
      ? 'since your break is'
      : 'so far is';
  const opening = `Your best set ${span} ${count(recent)}`;
  if (!from) return `${opening}.`;
  if (kind === 'steady') return `${opening}. You did ${dated(from, today)}.`;
  return `${opening}, ${kind === 'down' ? 'down' : 'up'} from ${dated(from, today)}.`;
}

/** The one thing most worth knowing beyond that. */
function contextSentence(verdict: Verdict, today: number): string {
  const { kind, recent, from, beforeBreak, dailyReps, first, record } = verdict;
  if (kind === 'early') return 'A trend takes a few weeks to show.';
  if (dailyReps) {
    return `But your daily reps have grown, from ${dated(dailyReps.from, today)} to ${count(dailyReps.to)}.`;
  }
  const short = beforeBreak ? beforeBreak.reps - recent.reps : 0;
  if (beforeBreak && kind !== 'idle' && short > 0) {
    return `That is ${formatNumber(short)} short of the ${dated(beforeBreak, today)}, before your break.`;
  }
  if (beforeBreak && kind === 'back') return `Before it you did ${dated(beforeBreak, today)}.`;
  return [
    kind !== 'down' &&
      first.reps < Math.min(recent.reps, from?.reps ?? Infinity) &&
      `You began at ${count(first)}.`,
    record.reps > Math.max(recent.reps, from?.reps ?? 0) &&
      `Your record was ${dated(record, today)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** There is no verdict while every set is dated in the future, or corrected to 0. */
export function wordsFor(verdict: Verdict | null, today: number) {
  if (!verdict) return { title: TITLES.early, detail: 'There are no reps up to today to go by.' };
  const { kind, last } = verdict;
  return {
    title: kind === 'idle' ? `Last trained ${lengthOf(today - last.at)} ago` : TITLES[kind],
    detail: `${bestSetSentence(verdict, today)} ${contextSentence(verdict, today)}`.trim(),
  };
}
