// AsyncStorage is localStorage here, which holds 5 million characters: about five years of sets
// with their rep events. So the events go to IndexedDB.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, delMany, get, keys, set, setMany } from 'idb-keyval';
import { REPS_PREFIX } from './keys';
import type { KeyValueStorage } from './session-store';

const database = createStore('repcounter', 'reps');

export const mainStorage: KeyValueStorage = AsyncStorage;

export const repStorage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key) ?? (await get<string>(key, database)) ?? null,
  getAllKeys: () => keys<string>(database),
  async setItem(key, value) {
    await set(key, value, database);
    localStorage.removeItem(key);
  },
  async multiSet(entries) {
    await setMany(entries, database);
    for (const [key] of entries) localStorage.removeItem(key);
  },
  async multiRemove(removed) {
    for (const key of removed) localStorage.removeItem(key);
    await delMany([...removed], database);
  },
};

export async function moveOldRepEvents() {
  const old = Object.keys(localStorage).filter((key) => key.startsWith(REPS_PREFIX));
  if (old.length > 0) await repStorage.multiSet(old.map((key) => [key, localStorage[key]]));
}

export async function requestPersistence() {
  // A page on plain HTTP has no `navigator.storage`.
  if (isSecureContext) await navigator.storage.persist();
}
