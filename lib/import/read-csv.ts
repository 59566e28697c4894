import Papa from 'papaparse';
import { createYielder } from '@/lib/storage/slices';
import { columnsOf, type Columns, type Field } from './columns';
import { RefusedCsv } from './refusal';

/** Ten years of a gym's worth of exercises take 6 MB. */
const MAX_FILE_MB = 20;
const SEPARATORS = [',', ';', '\t', '|'];
/** The header may follow a title or other remarks, this far into the file. */
const HEADER_SEARCH = { rows: 50, characters: 20_000 };
const CHUNK_CHARACTERS = 50_000;
/** Whatever the unit and the decimal sign, and not 0.0E+01. */
const ABOVE_ZERO = /^(?!0[.,0]*e[+-]?\d+$).*[1-9]/i;

/** The cells that an import reads, trimmed. A column that the file lacks is empty. */
export type CsvRow = Record<Field, string> & {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  weighted: boolean;
};

function findHeader(text: string) {
  const start = text.slice(0, HEADER_SEARCH.characters);
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: HEADER_SEARCH.rows });
    for (const [index, cells] of data.entries()) {
      const columns = columnsOf(cells);
      const spaced = cells.slice(1).every((cell) => cell.startsWith(' '));
      if (columns) return { delimiter, spaced, columns, number: index + 1 };
    }
  }
  throw new RefusedCsv(
    text.trimStart().startsWith('{')
      ? 'This is not a CSV file. If it is a backup, use Import backup.'
      : 'No columns named Date, Exercise and Reps were found. Put those names above the sets, and save the sheet as CSV UTF-8.',
  );
}

function rowOf(cells: string[], number: number, columns: Columns): CsvRow {
  const cell = (field: Field) => cells[columns[field]]?.trim() ?? '';
  return {
    number,
    date: cell('date'),
    exercise: cell('exercise'),
    reps: cell('reps'),
    sets: cell('sets'),
    variation: cell('variation'),
    note: cell('note'),
    time: cell('time'),
    startedUtc: cell('startedUtc'),
    weighted: columns.weights.some((index) => ABOVE_ZERO.test(cells[index] ?? '')),
  };
}

function parseRows(text: string): Promise<CsvRow[]> {
  const { delimiter, spaced, columns, number: headerNumber } = findHeader(text);
  // Papa Parse takes a quote after a space as text, and would split that cell at its commas.
  const input = spaced ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text;
  const yieldIfDue = createYielder();
  const rows: CsvRow[] = [];
  let number = 0;

  return new Promise((resolve, reject) => {
    const config: Papa.ParseLocalConfig<string[]> = {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, errors }, parser) {
        parser.pause();
        // A chunk's unfinished last row is parsed again with the next.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        if (broken) {
          const where = number + (broken.row ?? 0) + 1;
          const message = `Row ${where} has a quotation mark that is not closed. Mend that row, or export the file again.`;
          return reject(new RefusedCsv(message, { cause: broken }));
        }
        for (const cells of data) {
          if (++number > headerNumber && cells.some((cell) => cell.trim() !== '')) {
            rows.push(rowOf(cells, number, columns));
          }
        }
        yieldIfDue().then(parser.resume).catch(reject);
      },
      complete: () => resolve(rows),
    };
    // Papa Parse reads a string in chunks too, which its types do not say.
    Papa.parse(input, config as Papa.ParseConfig);
  });
}

/** The rows beneath a file's header, without the empty ones. Rejects with a `RefusedCsv`. */
export async function readCsv(file: Pick<Blob, 'size' | 'text'>): Promise<CsvRow[]> {
  if (file.size > MAX_FILE_MB * 1e6) {
    throw new RefusedCsv(`This file is over ${MAX_FILE_MB} MB. Split it, and import each part.`);
  }
  const text = await file.text().catch((cause: unknown) => {
    throw new RefusedCsv('The file could not be read. Save it as CSV UTF-8, and retry.', { cause });
  });
  if (text.trim() === '') throw new RefusedCsv('This file is empty.');
  // Without a pattern, which on a phone would hold the screen for a long file.
  return parseRows(text.replaceAll('\r\n', '\n').replaceAll('\r', '\n'));
}
