// What concerns all stored data at once, and so every store that shows it.
import { noteFault } from '@/lib/diagnostics/last-fault';
import { removeSharedFiles } from '@/lib/files/user-files';
import type { Backup } from '@/lib/storage/backup/file';
import { restoreBackup } from '@/lib/storage/backup/restore';
import { moveOldRepEvents } from '@/lib/storage/device-storage';
import { isSameProblem, isUnreadable, type StorageProblem } from '@/lib/storage/problems';
import type { StoredData } from '@/lib/storage/session-store';
import { followChallenges } from './challenges';
import { drafts } from './drafts';
import { showStoredSessions } from './history';
import { refreshToday, useToday } from './now';
import { forgetSettings, showStoredSettings, useSettings } from './settings';
import { persistStorage, queued, sessionStore, useStorageProblems } from './storage';

/** Past this, the screens show without the data. */
const LAUNCH_WAIT_MS = 3000;

const NOT_READ_YET = (['sessions', 'challenges', 'settings'] as const).map(
  (part): StorageProblem => ({ part, fault: 'unreadable', cause: 'No answer yet' }),
);

let stopChallenges = () => {};

function show(stored: StoredData, { writeNow = true } = {}) {
  stopChallenges();
  refreshToday();
  showStoredSettings(stored.settings);
  showStoredSessions(stored);
  drafts.offerStored(stored.drafts, stored.sessions);
  stopChallenges = followChallenges(stored, { writeNow });
  useStorageProblems.setState({ awaited: stored.problems.filter(isUnreadable) });
}

function showNothingYet() {
  const { settings } = useSettings.getState();
  const nothing = { sessions: [], drafts: [], challenges: [], hasDamagedCopies: false };
  show({ ...nothing, settings, problems: NOT_READ_YET });
}

const load = async () => show(await sessionStore.load());

export const storedData = {
  /** Reads the settings, sets, drafts and challenges into their stores. Never rejects. */
  load: queued(load),

  /** Resolves when the screens can show: with the data or, if storage is slow, before it. */
  launch: () =>
    new Promise<void>((resolve) => {
      const timer = setTimeout(() => resolve(showNothingYet()), LAUNCH_WAIT_MS);
      void storedData.load().then(() => resolve(clearTimeout(timer)));
      queued(moveOldRepEvents)().catch((error) => noteFault('Storage', error));
    }),

  /** Reads again, and changes the screens only if some of what they lack could be read. */
  retry: queued(async () => {
    const { awaited } = useStorageProblems.getState();
    if (awaited.length === 0) return;
    const stored = await sessionStore.load();
    const stillFails = (problem: StorageProblem) =>
      stored.problems.some((other) => isSameProblem(other, problem));
    if (!awaited.every(stillFails)) show(stored);
  }),

  deleteAll: queued(async () => {
    drafts.forget();
    forgetSettings();
    stopChallenges();
    // Read again even after a failure, which may have removed some of it. The new week is
    // stored with its first save, so that no key is left now.
    await sessionStore
      .deleteAll()
      .finally(async () => show(await sessionStore.load(), { writeNow: false }));
    removeSharedFiles();
  }),

  /** Adds what is missing here. Rejects only with nothing changed. */
  restore: queued((backup: Backup) => {
    persistStorage();
    stopChallenges();
    return restoreBackup(sessionStore, backup, useToday.getState()).finally(load);
  }),
};
