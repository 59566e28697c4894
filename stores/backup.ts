import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { pickFile, shareFile } from '@/lib/files/user-files';
import { exportBackup, exportCsv, type Export } from '@/lib/storage/backup/export';
import { readBackup } from '@/lib/storage/backup/file';
import {
  describeExport,
  describeImport,
  describeImportFailure,
  describeShortExport,
} from '@/lib/storage/backup/wording';
import { sessionStore } from './storage';
import { storedData } from './stored-data';

interface BackupState {
  status: 'idle' | 'working' | 'done' | 'failed';
  message: string;
  /** An export that lacks something, held back until the user asks for it. */
  incomplete?: Export;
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
  return { status: made.problems.length > 0 ? 'failed' : 'done', message: describeExport(made) };
}

const exportWith = (make: typeof exportBackup) =>
  runExport(async () => {
    const made = await make(sessionStore, new Date());
    if (made.problems.length === 0) return share(made);
    return { status: 'failed', message: describeShortExport(made), incomplete: made };
  });

async function importFile(): Promise<BackupState> {
  const file = await pickFile();
  if (!file) return IDLE;
  // Not earlier, since some browsers never tell that their picker was cancelled.
  startWork('Importing…');
  const contents = await readBackup(file);
  const restored = await storedData.restore(contents);
  if (restored.stopped) noteFault('Import', restored.stopped.error);
  return {
    status: restored.stopped ? 'failed' : 'done',
    message: describeImport(restored, contents),
  };
}

/** One runs at a time. None rejects: the outcome is in `useBackup`. */
export const backup = {
  export: () => exportWith(exportBackup),
  exportCsv: () => exportWith(exportCsv),
  shareIncomplete: (made: Export) => runExport(() => share(made)),
  import: () => run(importFile, describeImportFailure),
  dismiss() {
    if (!isWorking()) useBackup.setState(IDLE, true);
  },
};
