import { create } from 'zustand';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { pickFile } from '@/lib/files/user-files';
import { findDateOrder, type DateQuestion } from '@/lib/import/date-order';
import type { DateOrder } from '@/lib/import/dates';
import { planImport, type ImportPlan } from '@/lib/import/plan';
import { readCsv, type CsvRow } from '@/lib/import/read-csv';
import { RefusedCsv } from '@/lib/import/refusal';
import { describeOutcome } from '@/lib/import/wording';
import { useHistory } from './history';

type CsvImportState =
  | { step: 'choose'; error?: string }
  | { step: 'working'; message: string }
  | { step: 'ask'; question: DateQuestion; rows: CsvRow[] }
  | { step: 'preview'; plan: ImportPlan; error?: string }
  | { step: 'done'; message: string };

export const useCsvImport = create<CsvImportState>(() => ({ step: 'choose' }));

/** The screen was closed during the work that is under way. */
let abandoned = false;

const show = (state: CsvImportState) => useCsvImport.setState(state, true);
const isWorking = () => useCsvImport.getState().step === 'working';

function refuse(error: unknown) {
  noteFault('CSV import', error);
  const message = error instanceof RefusedCsv ? error.message : 'The file could not be read.';
  show({ step: 'choose', error: message });
}

async function work(message: string, job: () => Promise<CsvImportState>) {
  abandoned = false;
  show({ step: 'working', message });
  await job().then(show, refuse);
  // Only a failed import waits to be seen. Anything else would be out of date by then.
  const state = useCsvImport.getState();
  if (abandoned && !(state.step === 'preview' && state.error)) show({ step: 'choose' });
}

async function preview(rows: CsvRow[], order: DateOrder): Promise<CsvImportState> {
  const { sessions, whole } = useHistory.getState();
  if (!whole) {
    throw new RefusedCsv(
      'Part of your history cannot be read just now, so sets might come in twice. Import once it is back.',
    );
  }
  return { step: 'preview', plan: await planImport(rows, order, sessions, new Date()) };
}

async function read(file: Parameters<typeof readCsv>[0]): Promise<CsvImportState> {
  const rows = await readCsv(file);
  const order = await findDateOrder(rows.map(({ date }) => date));
  return typeof order === 'string' ? preview(rows, order) : { step: 'ask', question: order, rows };
}

async function save(plan: ImportPlan): Promise<CsvImportState> {
  const sets = plan.sessions.map((session) => ({ session, reps: [] }));
  const outcome = await useHistory
    .getState()
    .addMissing(sets)
    .catch((error: unknown) => ({
      added: 0,
      known: 0,
      stopped: { remaining: sets.length, error },
    }));
  const message = describeOutcome(outcome);
  if (!outcome.stopped) return { step: 'done', message };

  noteFault('CSV import', outcome.stopped.error);
  const stored = new Set(useHistory.getState().sessions.map(({ id }) => id));
  const sessions = plan.sessions.filter(({ id }) => !stored.has(id));
  const known = plan.known + plan.sessions.length - sessions.length;
  return { step: 'preview', plan: { ...plan, sessions, known }, error: message };
}

/** One runs at a time. None rejects: the outcome is in `useCsvImport`. */
export const csvImport = {
  /** Opens the system's picker. `onChosen` runs unless it is cancelled. */
  async chooseFile(onChosen?: () => void) {
    if (isWorking()) return onChosen?.();
    // Not shown as work, since some browsers never tell that their picker was cancelled.
    const file = await pickFile().catch(refuse);
    if (file === null) return;
    if (file) void work('Reading the file…', () => read(file));
    onChosen?.();
  },

  answer(order: DateOrder) {
    const state = useCsvImport.getState();
    if (state.step === 'ask') void work('Reading the file…', () => preview(state.rows, order));
  },

  confirm() {
    const state = useCsvImport.getState();
    if (state.step === 'preview') void work('Importing…', () => save(state.plan));
  },

  /** For as long as the screen is open. Closing it drops the file, but lets an import finish. */
  open() {
    abandoned = false;
    return () => {
      abandoned = true;
      if (!isWorking()) show({ step: 'choose' });
    };
  },
};
