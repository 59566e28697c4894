import { formatDayRange } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import type { AddedSets } from '@/lib/storage/add-sets';
import { MAX_NOTE_CHARACTERS, MAX_TYPED_REPS } from '@/lib/storage/edits';
import { saveRemedy } from '@/lib/storage/wording';
import { groupBy } from './group-by';
import { MAX_SETS_IN_ROW, type LeftOut } from './logged-sets';
import type { ImportPlan } from './plan';
import type { CsvRow } from './read-csv';

export const CSV_SOURCES =
  'Brings push-ups and squats from an export of Strong, Hevy, FitNotes or this app, or from a sheet with the columns Date, Exercise and Reps.';

const MAX_EXAMPLES = 5;
const MAX_QUOTED_CHARACTERS = 40;
/** Names that the user may have expected to come in, so they are listed first. */
const NEAR_MISS = /push.?up|press.?up|squat/i;

/** A line of the preview. */
export interface Finding {
  title: string;
  count: string;
  detail: string;
}

const shortened = (text: string) =>
  text.length > MAX_QUOTED_CHARACTERS ? `${text.slice(0, MAX_QUOTED_CHARACTERS)}…` : text;

function someOf(items: string[]): string {
  const more = items.length - MAX_EXAMPLES;
  const shown = items.slice(0, MAX_EXAMPLES).join(', ');
  return more > 0 ? `${shown} and ${formatNumber(more)} more` : shown;
}

function names(rows: CsvRow[]): string {
  const nameOf = ({ exercise, variation }: CsvRow) => shortened(`${exercise} ${variation}`.trim());
  const all = [...new Set(rows.map(nameOf))];
  return someOf(all.sort((a, b) => Number(NEAR_MISS.test(b)) - Number(NEAR_MISS.test(a))));
}

const places = (field?: 'date' | 'reps' | 'sets') => (rows: CsvRow[]) => {
  const quoted = (row: CsvRow) => (field ? ` (${shortened(row[field]) || 'empty'})` : '');
  const list = someOf(rows.map((row) => `${row.number}${quoted(row)}`));
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${list}`;
};

/** What the user can mend comes first. */
const REASONS: Record<LeftOut['reason'], [title: string, detail: (rows: CsvRow[]) => string]> = {
  badDate: ['A date that cannot be read', places('date')],
  future: ['A date in the future', places('date')],
  badReps: [`Reps that are not a whole number up to ${MAX_TYPED_REPS}`, places('reps')],
  badSets: [`Sets that are not a whole number up to ${MAX_SETS_IN_ROW}`, places('sets')],
  noExercise: ['No exercise', places()],
  noReps: ['No reps', places()],
  garbledNote: [
    'Only the note, whose letters cannot be read',
    (rows) => `${places()(rows)}. To keep such notes, first save the file as CSV UTF-8.`,
  ],
  longNote: [`Only the note, which is over ${MAX_NOTE_CHARACTERS} characters`, places()],
  weighted: ['With a weight', names],
  otherExercise: ['Other exercises', names],
};

/** A line for each exercise and variation. Its best set shows up a day's total or a slip. */
export function describeFound(sessions: readonly Session[]): Finding[] {
  return [...groupBy(sessions, exerciseLabel)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([title, sets]) => {
      const days = sets.map(({ day }) => day).sort();
      const best = sets.reduce((most, set) => Math.max(most, countOf(set)), 0);
      return {
        title,
        count: plural(sets.length, 'set'),
        detail: `${formatDayRange(days[0], days[days.length - 1])} · best set ${formatNumber(best)}`,
      };
    });
}

export function describeLeftOut({ known, leftOut }: ImportPlan): Finding[] {
  const byReason = groupBy(leftOut, ({ reason }) => reason);
  const findings = Object.entries(REASONS).flatMap(([reason, [title, detail]]) => {
    const rows = byReason.get(reason)?.map(({ row }) => row);
    return rows ? { title, count: plural(rows.length, 'row'), detail: detail(rows) } : [];
  });
  const detail = 'They stay as they are.';
  const here = { title: 'In your history already', count: plural(known, 'set'), detail };
  return known > 0 ? [here, ...findings] : findings;
}

export function describeOutcome({ added, stopped }: AddedSets): string {
  const imported = `${plural(added, 'set')} imported.`;
  if (!stopped) return imported;
  return `${imported} ${formatNumber(stopped.remaining)} could not be saved. ${saveRemedy(stopped.error)}`;
}
