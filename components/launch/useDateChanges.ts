import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshToday } from '@/stores/now';

/** Timers stand still while a phone sleeps and ignore a change of its clock, so none runs long. */
const LONGEST_WAIT_MS = 60_000;

function msUntilNextCheck(): number {
  const now = new Date();
  return Math.min(LONGEST_WAIT_MS, startOfDay(addDays(now, 1)).getTime() - now.getTime());
}

/** Keeps `useToday` current. */
export function useDateChanges() {
  useEffect(() => {
    let timer = setTimeout(checkDate, msUntilNextCheck());
    function checkDate() {
      clearTimeout(timer);
      timer = setTimeout(checkDate, msUntilNextCheck());
      refreshToday();
    }
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkDate();
    });

    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, []);
}
