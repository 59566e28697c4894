import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { refreshToday } from '@/stores/now';
import { storedData } from '@/stores/stored-data';

void SplashScreen.preventAutoHideAsync();

/** Timers stand still while a phone sleeps and ignore a change of its clock, so none runs long. */
const LONGEST_WAIT_MS = 60_000;

function msUntilNextLook(): number {
  const now = new Date();
  return Math.min(LONGEST_WAIT_MS, startOfDay(addDays(now, 1)).getTime() - now.getTime());
}

/** Loads the stored data, then keeps `today` current. True once the screens can show. */
export function useLaunch(): boolean {
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    void storedData.load().then(() => setLoaded(true));

    let timer = setTimeout(lookAtClock, msUntilNextLook());
    function lookAtClock() {
      clearTimeout(timer);
      timer = setTimeout(lookAtClock, msUntilNextLook());
      refreshToday();
    }
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') lookAtClock();
    });

    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, []);

  useEffect(() => {
    if (loaded) SplashScreen.hide();
  }, [loaded]);

  return loaded;
}
