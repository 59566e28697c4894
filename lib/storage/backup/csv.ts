import Papa from 'papaparse';
import { localStartOf } from '@/lib/calendar/days';
import { EXERCISES } from '@/lib/exercises';
import { countOf, PARTIAL_REASONS, type Session } from '@/lib/model/session';
import { VARIATION_NAMES } from '@/lib/model/variation';
import { inSlices } from '../slices';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses text of more than one line. */
const FORMULA = /^\s*[=+\-@]/;

const inWords = (name: string) => name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

type Cell = (session: Session) => string | number | null;
type Column = [heading: string, cell: Cell];

const byCamera =
  (cell: Cell): Cell =>
  (session) =>
    session.source === 'camera' ? cell(session) : null;

const COLUMNS: Column[] = [
  ['Date', ({ day }) => day],
  [
    'Time',
    (session) => (session.hasTimeOfDay ? localStartOf(session).toISOString().slice(11, 19) : null),
  ],
  ['Exercise', ({ exercise }) => EXERCISES[exercise].name],
  ['Reps', countOf],
  ['Counted by camera', byCamera(({ reps }) => reps)],
  ['Correction', byCamera(({ manualAdjust }) => manualAdjust)],
  ['Duration (s)', ({ activeSeconds }) => activeSeconds],
  ['Target', ({ targetReps }) => targetReps],
  ...PARTIAL_REASONS.map((reason): Column => [
    `Partial: ${inWords(reason)}`,
    byCamera(({ partials }) => partials[reason]),
  ]),
  ['Started (UTC)', ({ startedAt, hasTimeOfDay }) => (hasTimeOfDay ? startedAt : null)],
  ['Note', ({ note }) => note],
  // New columns go last, so that a sheet built on an earlier export keeps working.
  ['Variation', ({ variation }) => VARIATION_NAMES[variation]],
  ['Source', ({ source }) => source],
];

const printRows = (rows: unknown[][]) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** A row a set, oldest first, from sessions that are newest first. */
export async function printCsv(sessions: readonly Session[]): Promise<string> {
  const body = await inSlices([...sessions].reverse(), (slice) => [
    printRows(slice.map((session) => COLUMNS.map(([, cell]) => cell(session)))),
  ]);
  return BYTE_ORDER_MARK + printRows([COLUMNS.map(([heading]) => heading)]) + body.join('');
}
