import { dayOf } from '@/lib/calendar/days';
import type { Session } from '@/lib/model/session';
import { toCandidates } from './candidates';
import type { DateOrder } from './dates';
import { readLog, type LeftOut } from './logged-sets';
import { missingFrom } from './missing';
import type { CsvRow } from './read-csv';

/** What an import would do. */
export interface ImportPlan {
  /** The sets to add, in the file's order. */
  sessions: Session[];
  /** How many of the file's sets are here already. */
  known: number;
  leftOut: LeftOut[];
}

export async function planImport(
  rows: readonly CsvRow[],
  order: DateOrder,
  stored: readonly Session[],
  now: Date,
): Promise<ImportPlan> {
  const { sets, leftOut } = await readLog(rows, order, dayOf(now));
  const sessions = await missingFrom(stored, await toCandidates(sets, now));
  return { sessions, known: sets.length - sessions.length, leftOut };
}
