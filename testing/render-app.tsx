import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';
import type { SessionWithReps } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import { drafts } from '@/stores/drafts';
import { forgetSettings } from '@/stores/settings';
import { sessionStore, useStorageProblems } from '@/stores/storage';

/** Lets pending storage calls finish, and the renders that follow them. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(0));

/** Launches the real routes on whatever is stored. It turns Jest's fake timers on. */
export async function relaunchApp(url = '/') {
  act(() => {
    useStorageProblems.setState(useStorageProblems.getInitialState());
    drafts.forget();
    forgetSettings();
  });
  const app = renderRouter('./app', { initialUrl: url });
  await settle();
  return app;
}

interface Options {
  url?: string;
  sets?: SessionWithReps[];
  settings?: Partial<Settings>;
}

/** Launches the real routes on a fresh install that holds only what is given. */
export async function renderApp({ url, sets = [], settings }: Options = {}) {
  await AsyncStorage.clear();
  await sessionStore.saveSessions(sets);
  if (settings) await sessionStore.setSettings(settings);
  return relaunchApp(url);
}
