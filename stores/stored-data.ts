// What concerns all stored data at once, and so every store that shows it.
import { removeSharedFiles } from '@/lib/files/user-files';
import type { Backup } from '@/lib/storage/backup/file';
import { restoreBackup } from '@/lib/storage/backup/restore';
import { followChallenges } from './challenges';
import { drafts } from './drafts';
import { showStoredSessions } from './history';
import { refreshToday, useToday } from './now';
import { useSettings } from './settings';
import { queued, sessionStore } from './storage';

let stopChallenges = () => {};

async function load({ writeNow = true } = {}) {
  const stored = await sessionStore.load();
  stopChallenges();
  refreshToday();
  useSettings.setState({ settings: stored.settings, unsaved: null });
  showStoredSessions(stored);
  drafts.offerStored(stored.drafts, stored.sessions);
  stopChallenges = followChallenges(stored, { writeNow });
}

export const storedData = {
  /** Reads the settings, sets, drafts and challenges into their stores. Never rejects. */
  load: queued(() => load()),

  deleteAll: queued(async () => {
    drafts.forget();
    stopChallenges();
    // Read again even after a failure, which may have removed some of it. The new week is
    // stored with its first save, so that no key is left now.
    await sessionStore.deleteAll().finally(() => load({ writeNow: false }));
    removeSharedFiles();
  }),

  /** Adds what is missing here. Rejects only with nothing changed. */
  restore: queued((backup: Backup) => {
    stopChallenges();
    return restoreBackup(sessionStore, backup, useToday.getState()).finally(load);
  }),
};
