import { plainDigits } from '@/lib/locale/typed-digits';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import { checkNote, MAX_TYPED_REPS } from '@/lib/storage/edits';
import { inSlices } from '@/lib/storage/slices';
import { parseDate, type DateOrder, type LoggedDate } from './dates';
import { exerciseNamed } from './exercise-names';
import type { CsvRow } from './read-csv';
import { RefusedCsv } from './refusal';

export const MAX_SETS_IN_ROW = 100;
const MAX_SETS = 50_000;
/** Strong writes 8.0. With three decimals, 1.000 may be a thousand. */
const NUMBER = /^(\d+(?:[.,]\d\d?|(?:[.,]\d+)?e[+-]?\d+)?)(?: ?reps?)?$/i;
/** Export CSV puts it before a note that a spreadsheet would run. */
const FORMULA_GUARD = /^'(?=\s*[=+\-@])/;

export type LoggedSet = LoggedDate &
  Pick<Session, 'exercise' | 'variation' | 'reps' | 'note'> & {
    /** The exact start, which only this app's export has. */
    startedAt: string | null;
  };

/** A row that is not imported or, for the last two reasons, only its note. */
export interface LeftOut {
  row: CsvRow;
  reason:
    | 'otherExercise'
    | 'weighted'
    | 'noReps'
    | 'noExercise'
    | 'badReps'
    | 'badSets'
    | 'badDate'
    | 'future'
    | 'longNote'
    | 'garbledNote';
}

interface Log {
  /** In the file's order. */
  sets: LoggedSet[];
  leftOut: LeftOut[];
}

/** Logs repeat a few names, and each date, many times. */
function memoised<Result>(compute: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string) => {
    if (!results.has(text)) results.set(text, compute(text));
    return results.get(text) as Result;
  };
}

function wholeNumber(text: string): number {
  const number = Number(NUMBER.exec(plainDigits(text))?.[1].replace(',', '.'));
  return Number.isInteger(number) ? number : NaN;
}

function whyNoNote(note: string): LeftOut['reason'] | undefined {
  if (note.includes('\uFFFD')) return 'garbledNote';
  return note !== '' && checkNote(note).error !== undefined ? 'longNote' : undefined;
}

/** The push-ups and squats among the rows, and why each other row is none. */
export async function readLog(rows: readonly CsvRow[], order: DateOrder, today: Day): Promise<Log> {
  const readExercise = memoised(exerciseNamed);
  const readDate = memoised((text) => parseDate(text, order));
  const leftOut: LeftOut[] = [];
  let total = 0;

  function setsOf(row: CsvRow): LoggedSet[] {
    function leave(reason: LeftOut['reason']) {
      leftOut.push({ row, reason });
      return [];
    }
    if (row.exercise === '') return leave('noExercise');
    const named = readExercise(`${row.exercise} ${row.variation}`);
    if (!named) return leave('otherExercise');
    if (row.weighted) return leave('weighted');
    const reps = wholeNumber(row.reps || '0');
    const times = wholeNumber(row.sets || '1');
    if (reps === 0 || times === 0) return leave('noReps');
    if (!(reps <= MAX_TYPED_REPS)) return leave('badReps');
    if (!(times <= MAX_SETS_IN_ROW)) return leave('badSets');
    const date = readDate(`${row.date} ${row.time}`) ?? readDate(row.date);
    if (!date) return leave('badDate');
    if (date.day > today) return leave('future');
    if ((total += times) > MAX_SETS) {
      throw new RefusedCsv('This file has over 50,000 sets, which is more than the app can hold.');
    }

    const note = row.note.replace(FORMULA_GUARD, '');
    const noteFault = whyNoNote(note);
    if (noteFault) leave(noteFault);
    const startedAt = row.startedUtc || null;
    return Array(times).fill({ ...named, ...date, reps, startedAt, note: noteFault ? '' : note });
  }

  return { sets: await inSlices(rows, (slice) => slice.flatMap(setsOf)), leftOut };
}
