import { useMemo } from 'react';
import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { pickFile, shareFile } from '@/lib/files/user-files';
import { exportBackup, exportCsv, type Export } from '@/lib/storage/backup/export';
import { readBackup } from '@/lib/storage/backup/file';
import { setsAddedSince } from '@/lib/storage/backup/last-backup';
import {
  describeExport,
  describeImport,
  describeImportFailure,
  describeShortExport,
} from '@/lib/storage/backup/wording';
import { useHistory } from './history';
import { useSettings } from './settings';
import { sessionStore } from './storage';
import { storedData } from './stored-data';

interface BackupState {
  /** `check`: nothing failed, but the user has something to look at. */
  status: 'idle' | 'working' | 'done' | 'check' | 'failed';
  message: string;
  /** What the user can do about the outcome. */
  followUp?: { label: string; run(): void };
}

const IDLE: BackupState = { status: 'idle', message: '' };

export const useBackup = create(() => IDLE);

const isWorking = () => useBackup.getState().status === 'working';
const startWork = (message: string) => useBackup.setState({ status: 'working', message }, true);

async function run(job: () => Promise<BackupState>, explain: (error: unknown) => string) {
  if (isWorking()) return;
  const outcome = await job().catch((error): BackupState => {
    noteFault('Backup', error);
    return { status: 'failed', message: explain(error) };
  });
  useBackup.setState(outcome, true);
}

const runExport = (job: () => Promise<BackupState>) =>
  run(
    () => {
      startWork('Exporting…');
      return job();
    },
    () => 'The file could not be written or shared. Free some storage and retry.',
  );

async function share(made: Export): Promise<BackupState> {
  await shareFile(made.file);
  const status = made.problems.length > 0 ? 'failed' : 'check';
  return { status, message: describeExport(made) };
}

/** An export that lacks something is held back until the user asks for it. */
const offerIncomplete = (made: Export): BackupState => ({
  status: 'failed',
  message: describeShortExport(made),
  followUp: { label: 'Export what can be read', run: () => runExport(() => share(made)) },
});

async function shareCsv(): Promise<BackupState> {
  const made = await exportCsv(sessionStore, new Date());
  return made.problems.length > 0 ? offerIncomplete(made) : share(made);
}

async function shareBackup(): Promise<BackupState> {
  const now = new Date();
  const made = await exportBackup(sessionStore, now);
  if (made.problems.length > 0) return offerIncomplete(made);
  const outcome = await share(made);

  const { settings, update } = useSettings.getState();
  void update({ lastBackup: now.toISOString() });
  function undo() {
    void update({ lastBackup: settings.lastBackup });
    backup.dismiss();
  }
  return { ...outcome, followUp: { label: 'I did not save it', run: undo } };
}

async function importFile(): Promise<BackupState> {
  const file = await pickFile();
  if (!file) return IDLE;
  // Not earlier, since some browsers never tell that their picker was cancelled.
  startWork('Importing…');
  const contents = await readBackup(file);
  const restored = await storedData.restore(contents);
  const failure = restored.stopped ?? restored.failed[0];
  if (failure) noteFault('Import', failure.error);
  const status = failure ? 'failed' : restored.differences.length > 0 ? 'check' : 'done';
  return { status, message: describeImport(restored, contents) };
}

/** One runs at a time. None rejects: the outcome is in `useBackup`. */
export const backup = {
  export: () => runExport(shareBackup),
  exportCsv: () => runExport(shareCsv),
  import: () => run(importFile, describeImportFailure),
  dismiss() {
    if (!isWorking()) useBackup.setState(IDLE, true);
  },
};

export function useLastBackup() {
  const lastBackup = useSettings((state) => state.settings.lastBackup);
  const sessions = useHistory((state) => state.sessions);
  const setsSince = useMemo(() => setsAddedSince(lastBackup, sessions), [lastBackup, sessions]);
  return { lastBackup, setsSince };
}
