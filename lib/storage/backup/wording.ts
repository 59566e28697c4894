import { formatNumber, plural } from '@/lib/locale/numbers';
import { UnreadError } from '../problems';
import { namePlaces, saveRemedy } from '../wording';
import type { Export } from './export';
import { MAX_BACKUP_MB, RefusedFile, type Backup, type Refusal } from './file';
import type { Restored } from './restore';

const REFUSALS: Record<Refusal, string> = {
  tooLarge: `This file is over ${MAX_BACKUP_MB} MB, which is too large to be a backup.`,
  empty: 'This file is empty.',
  notABackup:
    'This file is not a backup of this app. Choose the .json file that Export backup made, as it was saved.',
  cutOff: 'This backup is cut off or broken. Copy or download it again.',
  damaged: 'This backup is damaged or has been edited.',
  newer: 'This backup comes from a newer version of this app. Update the app to import it.',
};

const sentences = (...all: (string | false)[]) => all.filter(Boolean).join(' ');

export function describeExport({ file, sets, problems, hasSetAside }: Export): string {
  return sentences(
    `${file.name} holds ${plural(sets, 'set')}.`,
    problems.length > 0 && `It lacks data for ${namePlaces(problems)}.`,
    problems.length === 0 && hasSetAside && 'It leaves out data that was found damaged earlier.',
  );
}

export const describeShortExport = ({ problems }: Export): string =>
  `Nothing was exported: the data for ${namePlaces(problems)} could not be read, so the file would be incomplete.`;

/** A browser's limit is fixed, whatever room the device has. */
const importRemedy = (error: unknown) =>
  error instanceof Error && error.name === 'QuotaExceededError'
    ? 'This browser gives the app no more storage. Keep the file: the phone app holds far more.'
    : saveRemedy(error);

export function describeImport({ added, known, stopped }: Restored, { whole }: Backup): string {
  const lacking = stopped?.remaining ? plural(stopped.remaining, 'set') : 'Challenges and settings';
  return sentences(
    `Added ${plural(added, 'set')}.`,
    known > 0 && `${formatNumber(known)} ${known === 1 ? 'was' : 'were'} here already.`,
    stopped !== undefined && `${lacking} could not be stored. ${importRemedy(stopped.error)}`,
    !whole && 'This backup is incomplete: part of the data could not be read when it was made.',
  );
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
