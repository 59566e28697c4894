import { formatDay } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import { daySchema } from '@/lib/model/day';
import { isUnreadable, UnreadError, type DataPart, type StorageProblem } from './problems';

/** Past this many, months are counted and not named. */
const MAX_NAMED_MONTHS = 3;

const PART_NAMES: Record<DataPart['part'], string> = {
  sessions: 'your sets',
  reps: 'the rep-by-rep detail of some sets',
  drafts: 'an unsaved set',
  challenges: 'your challenges',
  settings: 'your settings',
};

const AFTER_DAMAGE: Record<DataPart['part'], string> = {
  sessions: 'Importing a backup in Settings brings back the sets that it holds.',
  reps: 'Some of it is lost. Rep counts are not affected.',
  drafts: 'It may be lost.',
  challenges: 'Some past weeks may be lost. Your sets are not affected.',
  settings: 'Some may be back at their defaults.',
};

/** "a, b and c" */
export const inWords = (names: string[]) =>
  [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');

function monthName({ month }: DataPart): string | undefined {
  const first = daySchema.safeParse(`${month}-01`).data;
  return first && formatDay(first, 'monthYear');
}

/** "your sets of May 2027 and your settings" */
export function namePlaces(places: readonly DataPart[]): string {
  const months = [...new Set(places.flatMap((place) => monthName(place) ?? []))];
  const when = months.length > MAX_NAMED_MONTHS ? plural(months.length, 'month') : inWords(months);
  const parts = [...new Set(places.map(({ part }) => part))];
  return inWords(
    parts.map((part) => PART_NAMES[part] + (part === 'sessions' && when ? ` of ${when}` : '')),
  );
}

function describeDamage(part: DataPart['part'], problems: readonly StorageProblem[]): string[] {
  const damaged = problems.filter((p) => p.fault === 'damaged').filter((p) => p.part === part);
  if (damaged.length === 0) return [];
  const rescued = damaged.reduce((sum, problem) => sum + problem.rescued, 0);
  const setsLost =
    rescued === 0
      ? 'Those sets are lost.'
      : `${plural(rescued, 'set')} could be rescued, and any others are lost.`;
  const outcome = part === 'sessions' ? `${setsLost} ${AFTER_DAMAGE[part]}` : AFTER_DAMAGE[part];
  return [`The data for ${namePlaces(damaged)} was damaged. ${outcome}`];
}

/** What is wrong and what to do, a paragraph for each fault. */
export function describeProblems(problems: readonly StorageProblem[]): string {
  const parts = Object.keys(PART_NAMES) as DataPart['part'][];
  const paragraphs = parts.flatMap((part) => describeDamage(part, problems));
  const unreadable = namePlaces(problems.filter(isUnreadable));
  const newer = namePlaces(problems.filter(({ fault }) => fault === 'newer'));
  if (unreadable) {
    paragraphs.push(
      `The data for ${unreadable} could not be read just now. Nothing has been erased.`,
    );
  }
  if (newer) {
    paragraphs.push(
      `The data for ${newer} comes from a newer version of this app, and has been left as it is. Update the app to see it.`,
    );
  }
  return paragraphs.join('\n\n');
}

/** For the notice that stays while these are missing. */
export const describeAwaited = (places: readonly DataPart[]): string =>
  `Still trying to read ${namePlaces(places)}. Nothing has been erased.`;

/** What to do about a change that storage rejected with `error`. */
export function saveRemedy(error: unknown): string {
  if (!(error instanceof UnreadError)) return 'Free some storage and retry.';
  return error.problem.fault === 'newer'
    ? 'A newer version of this app wrote the stored data. Update the app.'
    : 'The stored data cannot be read just now. Retry, or restart the app.';
}
