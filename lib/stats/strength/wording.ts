import { formatDay } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { dayNumbered } from '../day-number';
import type { DayReps } from './training-days';
import { MIN_EVIDENCE, type Trend, type Verdict } from './verdict';

const MONTH_DAYS = 30.44;
const YEAR_DAYS = 365.25;
/** A turn within this many days is news, and gets a date. */
const RECENT_DAYS = 90;

/** "6 days", "7 weeks", "18 months", "2.5 years" */
function lengthOf(days: number): string {
  if (days < 21) return plural(days, 'day');
  if (days < RECENT_DAYS) return plural(Math.round(days / 7), 'week');
  const months = Math.round(days / MONTH_DAYS);
  if (months < 24) return plural(months, 'month');
  const years = Math.round((2 * days) / YEAR_DAYS) / 2;
  return `${formatNumber(years, Number.isInteger(years) ? 0 : 1)} years`;
}

const count = ({ reps }: DayReps) => formatNumber(reps);
const spanOf = ({ from, to }: Pick<Trend, 'from' | 'to'>) => lengthOf(to.at - from.at + 1);

/** The day of a bend is an estimate. */
const when = (at: number, latest: DayReps) =>
  latest.at - at < RECENT_DAYS
    ? `around ${formatDay(dayNumbered(at), 'dayMonth')}`
    : `in ${formatDay(dayNumbered(at), 'monthYear')}`;

const peakNote = (peak: DayReps, latest: DayReps) =>
  `It peaked at ${count(peak)} ${when(peak.at, latest)}.`;

/** The one thing most worth knowing beyond the latest phase. */
function noteOn({ kind, from, to, before, pausedAt, peak }: Trend): string | undefined {
  const fallsFromPeak = kind === 'down' && peak?.at === from.at;
  if (peak && !fallsFromPeak) return peakNote(peak, to);
  if (kind === 'down' && before?.direction === 'up') {
    const rise = `after a rise from ${count(before.from)}`;
    return `It ${fallsFromPeak ? 'peaked' : 'turned'} ${when(from.at, to)}, ${rise}.`;
  }
  if (kind === 'up' && before?.direction === 'down') {
    return `It turned ${when(from.at, to)}, after a fall from ${count(before.from)}.`;
  }
  if (pausedAt !== undefined) return `It levelled off ${when(pausedAt, to)}.`;
  if (!before) return undefined;
  if (kind === 'steady') {
    return `Before that it ${before.direction === 'up' ? 'rose' : 'fell'} from ${count(before.from)}.`;
  }
  return to.at - from.at < RECENT_DAYS ? `It turned ${when(from.at, to)}.` : undefined;
}

function movement(stretch: Pick<Trend, 'from' | 'to'>, verb: string): string {
  const { from, to } = stretch;
  return `Typical best set ${verb} from ${count(from)} to ${count(to)} over ${spanOf(stretch)}.`;
}

const level = (stretch: Pick<Trend, 'from' | 'to'>) =>
  `Typical best set has been about ${count(stretch.to)} for ${spanOf(stretch)}.`;

function titleAndSentences(verdict: Verdict): [string, ...(string | undefined)[]] {
  switch (verdict.kind) {
    case 'up':
      return ['Getting stronger', movement(verdict, 'rose'), noteOn(verdict)];
    case 'down':
      return ['Trending down', movement(verdict, 'fell'), noteOn(verdict)];
    case 'steady':
      return ['Holding steady', level(verdict), noteOn(verdict)];
    case 'untrained':
      return ['No sets yet', 'Start one from Home to begin your strength line.'];
    case 'early': {
      const { from, to } = verdict;
      const { trainingDays, days } = MIN_EVIDENCE;
      const soFar = count(from) === count(to) ? level(verdict) : movement(verdict, 'went');
      return [
        'Too early to tell',
        from.at === to.at ? `Your first day’s best set is ${count(to)}.` : soFar,
        `A trend takes ${formatNumber(trainingDays)} training days across ${plural(days, 'day')}.`,
      ];
    }
    case 'back':
      return [
        'Back in training',
        `Typical best set was ${count(verdict.left)} before a break of ${lengthOf(verdict.breakDays)}.`,
        `Your best since is ${formatNumber(verdict.bestSince)}.`,
      ];
    case 'idle': {
      const { last, idleDays, peak } = verdict;
      return [
        `Last trained ${idleDays < RECENT_DAYS ? plural(idleDays, 'day') : lengthOf(idleDays)} ago`,
        `On ${formatDay(dayNumbered(last.at))}, your typical best set was ${count(last)}.`,
        peak && peakNote(peak, { ...last, at: last.at + idleDays }),
      ];
    }
  }
}

export function wordsFor(verdict: Verdict): { title: string; detail: string } {
  const [title, ...sentences] = titleAndSentences(verdict);
  return { title, detail: sentences.filter(Boolean).join(' ') };
}
