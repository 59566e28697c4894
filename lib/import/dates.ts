// date-fns parses one known format at a time, and a log's format is not known.
import { utcOffsetMinOf } from '@/lib/calendar/days';
import { plainDigits } from '@/lib/locale/typed-digits';
import type { Day } from '@/lib/model/day';
import { plainWords } from './words';

/** How 03/04/2026 is read. */
export type DateOrder = 'dayFirst' | 'monthFirst';

export interface LoggedDate {
  day: Day;
  /** Since midnight, by the trainee's clock. Null if only the day is given. */
  seconds: number | null;
}

const DAY_MS = 86_400_000;
/** Longer than any real date, which keeps the patterns quick. */
const MAX_LENGTH = 60;
const EARLIEST_YEAR = 1950;
/** Day 0 of a spreadsheet's serial numbers. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Hevy writes the month in its user's language. `undefined` is the device's. */
const MONTH_LANGUAGES = ['en', undefined, 'de', 'es', 'fr', 'it', 'nl', 'pt'];

const TIME =
  /(?:[\s,]+(?:at )?|T)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?|(\d\d)(\d\d))$/;
/** With dashes, a year of two digits might be the first number. */
const YEAR_LAST = /^(\d\d?)(?:[/.] ?|-(?=.*\d{4}$))(\d\d?)[-/.] ?(\d{4}|\d\d)\.?$/;
const SERIAL = /^\d{5}(?:[.,]\d+)?$/;

let monthNames: [name: string, month: number][] | undefined;

function monthNamed(word: string): number | undefined {
  monthNames ??= MONTH_LANGUAGES.flatMap((language) =>
    (['long', 'short'] as const).flatMap((month) => {
      const formatter = new Intl.DateTimeFormat(language, { month, calendar: 'gregory' });
      return Array.from({ length: 12 }, (_, index): [string, number] => [
        plainWords(formatter.format(new Date(2000, index, 15))),
        index + 1,
      ]);
    }),
  );
  return word.length < 3 ? undefined : monthNames.find(([name]) => name.startsWith(word))?.[1];
}

/** Year, month and day. */
function numbersOf(date: string, order: DateOrder): number[] | undefined {
  const yearFirst = YEAR_FIRST.exec(date);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean).map(Number);
  const [first, second, year] = YEAR_LAST.exec(date)?.slice(1).map(Number) ?? [];
  if (year !== undefined)
    return order === 'dayFirst' ? [year, second, first] : [year, first, second];

  // The last that fits, since a weekday comes before it and may look like one: "mar., 3 feb 2026".
  const words = plainWords(date).match(/[^\d ]+/g) ?? [];
  const month = words.map(monthNamed).filter(Boolean).at(-1);
  const numbers = date.match(/\d+/g) ?? [];
  if (!month || numbers.length !== 2) return undefined;
  const [day, itsYear] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return itsYear.length === 1 ? undefined : [Number(itsYear), month, Number(day)];
}

/** Midnight, but for a serial number, whose fraction is the time. */
function dateMsOf(date: string, order: DateOrder): number | undefined {
  if (SERIAL.test(date)) {
    const seconds = Math.round((Number(date.replace(',', '.')) * DAY_MS) / 1000);
    const ms = SERIAL_EPOCH_MS + 1000 * seconds;
    return ms >= Date.UTC(EARLIEST_YEAR, 0) ? ms : undefined;
  }
  const [written, month, day] = numbersOf(date, order) ?? [];
  const year = written < 100 ? 2000 + written : written;
  const midnight = new Date(Date.UTC(year, month - 1, day));
  const exists = midnight.getUTCMonth() === month - 1 && midnight.getUTCDate() === day;
  return exists && year >= EARLIEST_YEAR && year <= 9999 ? midnight.getTime() : undefined;
}

/** A time whose UTC fields read what the trainee's clock read. */
function clockMsOf(text: string, order: DateOrder): number | undefined {
  const time = TIME.exec(text);
  const dateMs = dateMsOf(text.slice(0, time?.index), order);
  if (!time || dateMs === undefined) return dateMs;

  const [, hour, minute, second = 0, half, zone] = time;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  if (hours > 23 || Number(minute) > 59 || Number(second) > 59) return undefined;
  const ms = dateMs + 1000 * (3600 * hours + 60 * Number(minute) + Number(second));
  // An offset comes with the trainee's own time. UTC is not where they were.
  const inUtc = /^(Z|UTC)$/i.test(zone ?? '') && ms !== dateMs;
  return inUtc ? ms + 60_000 * utcOffsetMinOf(new Date(ms)) : ms;
}

/** A date as apps and spreadsheets write it, with or without a time. */
export function parseDate(text: string, order: DateOrder): LoggedDate | undefined {
  const ms = text.length > MAX_LENGTH ? undefined : clockMsOf(plainDigits(text), order);
  if (ms === undefined) return undefined;
  const day = new Date(ms).toISOString().slice(0, 10);
  // Spreadsheets put 00:00 after a plain date.
  return { day, seconds: (ms - Date.parse(day)) / 1000 || null };
}
