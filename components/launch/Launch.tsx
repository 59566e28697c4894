import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { claimData, takeDataOver } from '@/lib/storage/tab-lock';
import { storedData } from '@/stores/stored-data';
import { OtherTabScreen } from './OtherTabScreen';
import { useDateChanges } from './useDateChanges';
import { useReadRetries } from './useReadRetries';

void SplashScreen.preventAutoHideAsync();

function WithStoredData({ children }: { children: ReactNode }) {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => void storedData.launch().then(() => setLoaded(true)), []);
  useEffect(() => {
    if (loaded) SplashScreen.hide();
  }, [loaded]);
  useDateChanges();
  useReadRetries();
  return loaded ? children : null;
}

/** Shows the app once this tab owns the stored data and has read it. */
export function Launch({ children }: { children: ReactNode }) {
  const [ownsData, setOwnsData] = useState<boolean>();

  useEffect(() => {
    if (ownsData) return;
    const claim = () => void claimData().then(setOwnsData);
    if (ownsData === undefined) return claim();
    // The other tab may have been closed since this one was last seen.
    const appState = AppState.addEventListener('change', (state) => state === 'active' && claim());
    return () => appState.remove();
  }, [ownsData]);

  if (ownsData === undefined) return null;
  if (!ownsData) return <OtherTabScreen onTakeOver={() => takeDataOver().then(setOwnsData)} />;
  return <WithStoredData>{children}</WithStoredData>;
}
