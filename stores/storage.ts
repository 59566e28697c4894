import { create } from 'zustand';
import { localeStartsOnSunday } from '@/lib/calendar/locale-week';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { mainStorage, repStorage, requestPersistence } from '@/lib/storage/device-storage';
import { createSessionStore } from '@/lib/storage/key-value-store';
import { isSameProblem, type StorageProblem } from '@/lib/storage/problems';
import { withReadTimeout } from '@/lib/storage/read-timeout';
import { createSerialQueue } from '@/lib/storage/serial-queue';

interface StorageProblems {
  /** Those that are worth a dialog, found since launch, once each. */
  found: StorageProblem[];
  /** How many of them the user has been shown. */
  told: number;
  /** What the screens lack because its read has failed or is not back yet. It is read again. */
  awaited: StorageProblem[];
}

export const useStorageProblems = create<StorageProblems>(() => ({
  found: [],
  told: 0,
  awaited: [],
}));

function onProblem(problem: StorageProblem) {
  if (problem.fault === 'unreadable') {
    noteFault('Storage', problem.cause);
    // A load shows these as `awaited`, and a change that needed them shows its own error.
    if (problem.part !== 'reps') return;
  }
  const { found } = useStorageProblems.getState();
  if (!found.some((other) => isSameProblem(other, problem))) {
    useStorageProblems.setState({ found: [...found, problem] });
  }
}

export const localeWeekStartsOn = localeStartsOnSunday() ? 0 : 1;

export const sessionStore = createSessionStore(withReadTimeout(mainStorage), {
  repStorage: withReadTimeout(repStorage),
  weekStartsOn: localeWeekStartsOn,
  onProblem,
});

/** Shared by all actions that change the saved sets, so that each sees the last one's result. */
export const queued = createSerialQueue();

let askedToPersist = false;

/** Asks once a launch, when there is something to keep: some browsers put it to the user. */
export function persistStorage() {
  if (askedToPersist) return;
  askedToPersist = true;
  requestPersistence().catch((error) => noteFault('Storage', error));
}
