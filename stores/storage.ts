import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { localeStartsOnSunday } from '@/lib/calendar/locale-week';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { sparingIosManifest } from '@/lib/storage/ios-manifest';
import { createSessionStore } from '@/lib/storage/key-value-store';
import type { StorageProblem } from '@/lib/storage/problems';
import { createSerialQueue } from '@/lib/storage/serial-queue';
import { givingUpOnSilence } from '@/lib/storage/silence';

interface StorageProblems {
  /** Found since launch, once each. */
  found: StorageProblem[];
  /** How many of them the user has been shown. */
  told: number;
}

export const useStorageProblems = create<StorageProblems>(() => ({ found: [], told: 0 }));

function onProblem(problem: StorageProblem) {
  if (problem.fault === 'unreadable') noteFault('Storage', problem.cause);
  const { found } = useStorageProblems.getState();
  const isSame = ({ fault, part, month }: StorageProblem) =>
    fault === problem.fault && part === problem.part && month === problem.month;
  if (!found.some(isSame)) useStorageProblems.setState({ found: [...found, problem] });
}

const storage = Platform.OS === 'ios' ? sparingIosManifest(AsyncStorage) : AsyncStorage;

export const sessionStore = createSessionStore(givingUpOnSilence(storage), {
  weekStartsOn: localeStartsOnSunday() ? 0 : 1,
  onProblem,
});

/** Shared by all actions that change the saved sets, so that each sees the last one's result. */
export const queued = createSerialQueue();
