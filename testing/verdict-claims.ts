// Reads a verdict's sentences as its trainee would, and checks each number against the log.
import { formatDay } from '@/lib/locale/dates';
import { dayNumbered } from '@/lib/stats/day-number';
import type { Log } from './trainee';

const COUNT = String.raw`(\d[\d,]*)`;
/** A date ends with its sentence or clause. */
const DATED = String.raw`${COUNT} (?:on|in) (.+?)(?=\.|, before| to \d)`;
/** The shortest gap that may be called a break. */
const BREAK_DAYS = 21;
const RECENT_DAYS = 28;

const numberOf = (text: string) => Number(text.replaceAll(',', ''));
const bestOf = (log: Log) => Math.max(...log.flatMap(({ sets }) => sets));
const totalOf = (sets: number[]) => sets.reduce((sum, reps) => sum + reps, 0);

const isNamed = (at: number, date: string) =>
  (['dayMonth', 'monthName', 'monthYear'] as const).some(
    (style) => formatDay(dayNumbered(at), style) === date,
  );

/** What is left of `detail` with a digit in it, once every true claim is struck out. Or null. */
export function falseClaimIn(detail: string, log: Log, today: number): string | null {
  const last = log[log.length - 1].at;
  const upTo = (end: number, days: number) => log.filter(({ at }) => at > end - days);
  const sinceBreaks = log.flatMap(({ at }, day) =>
    day > 0 && at - log[day - 1].at >= BREAK_DAYS ? [bestOf(log.slice(day))] : [],
  );
  const didSet = (reps: string, date: string) =>
    log.some(({ at, sets }) => sets.includes(numberOf(reps)) && isNamed(at, date));
  const didDay = (days: Log, reps: string) =>
    days.filter(({ sets }) => totalOf(sets) === numberOf(reps));
  const recent = numberOf(detail.match(new RegExp(`(?:was|is) ${COUNT}`))?.[1] ?? '');

  const claims: [pattern: string, isTrue: (...parts: string[]) => boolean][] = [
    [
      String.raw`last (\d) weeks was ${COUNT}`,
      (weeks) => recent === bestOf(upTo(today, 7 * Number(weeks))),
    ],
    [
      `4 weeks to (.+?) was ${COUNT}`,
      (date) => date === formatDay(dayNumbered(last)) && recent === bestOf(upTo(last, RECENT_DAYS)),
    ],
    [`so far is ${COUNT}`, () => recent === bestOf(log)],
    [`since your break is ${COUNT}`, () => sinceBreaks.includes(recent)],
    [`began at ${COUNT}`, (reps) => numberOf(reps) === bestOf(log.slice(0, 1))],
    [`record was ${DATED}`, (reps, date) => numberOf(reps) === bestOf(log) && didSet(reps, date)],
    [
      `grown, from ${DATED} to ${COUNT}`,
      (from, date, to) =>
        didDay(log, from).some(({ at }) => isNamed(at, date)) &&
        didDay(upTo(today, RECENT_DAYS), to).length > 0,
    ],
    [
      `${COUNT} short of the ${DATED}`,
      (gap, reps, date) => didSet(reps, date) && numberOf(gap) === numberOf(reps) - recent,
    ],
    [`up from ${DATED}`, (reps, date) => didSet(reps, date) && numberOf(reps) < recent],
    [`down from ${DATED}`, (reps, date) => didSet(reps, date) && numberOf(reps) > recent],
    [`did ${DATED}`, didSet],
  ];
  const rest = claims.reduce(
    (text, [pattern, isTrue]) =>
      text.replace(new RegExp(pattern), (claim, ...parts) => (isTrue(...parts) ? '…' : claim)),
    detail,
  );
  return /\d/.test(rest) ? rest : null;
}
