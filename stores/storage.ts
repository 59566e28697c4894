import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { localeStartsOnSunday } from '@/lib/calendar/locale-week';
import { sparingIosManifest } from '@/lib/storage/ios-manifest';
import { createSessionStore } from '@/lib/storage/key-value-store';
import type { StorageProblem } from '@/lib/storage/session-store';

interface StorageProblems {
  /** Found since launch. */
  found: StorageProblem[];
  /** Shown to the user and dismissed. */
  told: StorageProblem[];
}

export const useStorageProblems = create<StorageProblems>(() => ({ found: [], told: [] }));

const storage = Platform.OS === 'ios' ? sparingIosManifest(AsyncStorage) : AsyncStorage;

export const sessionStore = createSessionStore(storage, {
  weekStartsOn: localeStartsOnSunday() ? 0 : 1,
  onProblem(problem) {
    const { found } = useStorageProblems.getState();
    if (!found.includes(problem)) useStorageProblems.setState({ found: [...found, problem] });
  },
});
