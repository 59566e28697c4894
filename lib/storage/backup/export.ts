import { dayOf } from '@/lib/calendar/days';
import type { TextFile } from '@/lib/files/user-files';
import type { StorageProblem } from '../problems';
import type { SessionStore } from '../session-store';
import { printCsv } from './csv';
import { printBackup } from './file';

export interface Export {
  file: TextFile;
  sets: number;
  /** What it lacks because the store could not give it just now. */
  problems: StorageProblem[];
  /** Earlier damage left text that no export holds. */
  hasDamagedCopies: boolean;
}

const nameOf = (what: string, now: Date, problems: StorageProblem[], extension: string) =>
  `rep-counter-${what}-${dayOf(now)}${problems.length > 0 ? '-incomplete' : ''}.${extension}`;

export async function exportBackup(store: SessionStore, now: Date): Promise<Export> {
  const { sessions, challenges, settings, hasDamagedCopies, ...stored } = await store.load();
  const { sets, ...reps } = await store.withReps(sessions);
  const problems = [...stored.problems, ...reps.problems].filter(({ part }) => part !== 'drafts');
  // These two describe the device, not the trainee.
  const { lastBackup: _, offlineNoticeShown: __, ...portable } = settings;
  const text = await printBackup({
    exportedAt: now.toISOString(),
    whole: problems.length === 0,
    sets,
    challenges,
    // Defaults that stand in for unread settings are not the user's.
    settings: problems.some(({ part }) => part === 'settings') ? {} : portable,
  });
  const name = nameOf('backup', now, problems, 'json');
  return {
    file: { name, mimeType: 'application/json', text },
    sets: sets.length,
    problems,
    hasDamagedCopies,
  };
}

export async function exportCsv(store: SessionStore, now: Date): Promise<Export> {
  const { sessions, hasDamagedCopies, ...stored } = await store.load();
  const problems = stored.problems.filter(({ part }) => part === 'sessions');
  const name = nameOf('sets', now, problems, 'csv');
  const file = { name, mimeType: 'text/csv', text: await printCsv(sessions) };
  return { file, sets: sessions.length, problems, hasDamagedCopies };
}
