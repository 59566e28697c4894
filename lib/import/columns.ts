import { RefusedCsv } from './refusal';
import { plainWords } from './words';

/** As `plainWords` gives them. Of several in one file, the first here is taken. */
const HEADINGS = {
  date: ['date', 'start time', 'workout date', 'date time', 'datetime', 'timestamp', 'day'],
  exercise: ['exercise', 'exercise name', 'exercise title', 'movement', 'activity'],
  reps: ['reps', 'repetitions', 'rep count', 'count'],
  sets: ['sets'],
  variation: ['variation'],
  note: ['note', 'notes', 'exercise notes', 'comment', 'comments'],
  time: ['time'],
  startedUtc: ['started utc'],
};
/** FitNotes on iOS has one for each unit. */
const WEIGHT_HEADING = /^(added )?weight( (kgs?|lbs?))?$/;
/** Strong translates its headings, all but the last, and keeps their order. */
const STRONG_HEADINGS = 'date,,,exercise,,weight,reps,,,notes,,rpe'.split(',');

export type Field = keyof typeof HEADINGS;
/** Where each field is in a row, or -1. */
export type Columns = Record<Field, number> & { weights: number[] };

function columnsNamed(names: string[]): Columns | undefined {
  const indexOf = (headings: string[]) =>
    headings.map((heading) => names.indexOf(heading)).find((index) => index >= 0) ?? -1;
  const found = Object.fromEntries(
    Object.entries(HEADINGS).map(([field, headings]) => [field, indexOf(headings)]),
  ) as Record<Field, number>;
  if (Math.min(found.date, found.exercise, found.reps) < 0) return undefined;
  if (names.lastIndexOf(names[found.reps]) !== found.reps) {
    throw new RefusedCsv('This file has several Reps columns. Give each set a row of its own.');
  }
  return {
    ...found,
    // Outside this app's export, Time may be a duration, as it is in FitNotes.
    time: found.startedUtc < 0 ? -1 : found.time,
    weights: names.flatMap((name, index) => (WEIGHT_HEADING.test(name) ? index : [])),
  };
}

/** The columns that this row names, if it is a header. */
export function columnsOf(row: string[]): Columns | undefined {
  const names = row.map(plainWords);
  const isStrong = names.indexOf('rpe') === STRONG_HEADINGS.indexOf('rpe');
  return columnsNamed(names) ?? (isStrong ? columnsNamed(STRONG_HEADINGS) : undefined);
}
