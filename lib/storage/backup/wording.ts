import { dayOf } from '@/lib/calendar/days';
import { EXERCISES } from '@/lib/exercises';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { countOf } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import { VARIATION_NAMES } from '@/lib/model/variation';
import { UnreadError } from '../problems';
import { inWords, namePlaces, saveRemedy } from '../wording';
import type { Export } from './export';
import { MAX_BACKUP_MB, RefusedFile, type Backup, type Refusal } from './file';
import type { Difference, Restored } from './restore';

/** Past this many, sets that differ are counted and not named. */
const MAX_NAMED_DIFFERENCES = 3;

const REFUSALS: Record<Refusal, string> = {
  tooLarge: `This file is over ${MAX_BACKUP_MB} MB, which is too large to be a backup.`,
  empty: 'This file is empty.',
  notABackup:
    'This file is not a backup of this app. Choose the .json file that Export backup made, as it was saved.',
  notUtf8:
    'This backup was saved again in another text encoding, such as ANSI, which garbles notes. Choose the original file, or save it as UTF-8.',
  cutOff: 'This backup is cut off or broken. Copy or download it again.',
  damaged: 'This backup is damaged or has been edited.',
  newer: 'This backup comes from a newer version of this app. Update the app to import it.',
};

const sentences = (...all: (string | false)[]) => all.filter(Boolean).join(' ');

/** Neither a share sheet nor a download tells whether the file was kept. */
export function describeExport({ file, sets, problems, hasDamagedCopies }: Export): string {
  return sentences(
    `Made ${file.name}, with ${plural(sets, 'set')}. Check that it arrived where you sent it.`,
    problems.length > 0 && `It lacks data for ${namePlaces(problems)}.`,
    problems.length === 0 &&
      hasDamagedCopies &&
      'It leaves out data that was found damaged earlier.',
  );
}

export const describeShortExport = ({ problems }: Export): string =>
  `Nothing was exported: the data for ${namePlaces(problems)} could not be read, so the file would be incomplete.`;

export function describeLastBackup(lastBackup: Settings['lastBackup'], setsSince: number): string {
  if (!lastBackup) return 'No backup has been exported yet.';
  return sentences(
    `Last backup exported on ${formatDay(dayOf(new Date(lastBackup)))}.`,
    setsSince > 0 && `${plural(setsSince, 'set')} added since.`,
  );
}

function describeDifference({ stored, inBackup }: Difference): string {
  const { day, note, variation } = inBackup;
  const there = [
    countOf(inBackup) !== countOf(stored) && plural(countOf(inBackup), 'rep'),
    variation !== stored.variation && `the variation ${VARIATION_NAMES[variation]}`,
    day !== stored.day && `the date ${formatDay(day)}`,
    note !== stored.note && (note ? `the note “${note}”` : 'no note'),
  ].filter((text) => text !== false);
  const set = `${EXERCISES[stored.exercise].name}, ${plural(countOf(stored), 'rep')}, ${formatDay(stored.day)}`;
  return `• ${set}: the backup has ${inWords(there)}.`;
}

function describeDifferences(differences: Difference[]): string[] {
  const { length } = differences;
  if (length === 0) return [];
  return [
    length === 1
      ? '1 set differs from the backup, and stays as it is here.'
      : `${plural(length, 'set')} differ from the backup, and stay as they are here.`,
    ...differences.slice(0, MAX_NAMED_DIFFERENCES).map(describeDifference),
    ...(length > MAX_NAMED_DIFFERENCES
      ? [`And ${formatNumber(length - MAX_NAMED_DIFFERENCES)} more.`]
      : []),
  ];
}

export function describeImport(restored: Restored, { whole }: Backup): string {
  const { added, known, stopped, failed, differences } = restored;
  const same = known - differences.length;
  const lacking = [
    ...(stopped ? [plural(stopped.remaining, 'set')] : []),
    ...failed.map((place) => namePlaces([place])),
  ];
  const outcome = sentences(
    `Added ${plural(added, 'set')}.`,
    same > 0 && `${formatNumber(same)} ${same === 1 ? 'was' : 'were'} here already.`,
    lacking.length > 0 &&
      `Could not store ${inWords(lacking)}. ${saveRemedy((stopped ?? failed[0]).error)}`,
    !whole && 'This backup is incomplete: part of the data could not be read when it was made.',
  );
  return [outcome, ...describeDifferences(differences)].join('\n');
}

function whyNotImported(error: unknown): string {
  if (error instanceof UnreadError) return saveRemedy(error);
  if (!(error instanceof RefusedFile)) {
    return 'The file could not be opened. If it is in the cloud, download it first.';
  }
  const { refusal, where } = error;
  return sentences(REFUSALS[refusal], refusal === 'damaged' && `The fault is in ${where}.`);
}

export const describeImportFailure = (error: unknown): string =>
  `Nothing was imported. ${whyNotImported(error)}`;
