import { useMemo } from 'react';
import type { Now } from '@/lib/stats/spans';
import { useHistory } from './history';
import { useSettings } from './settings';

/** Changes at midnight, and with the week start. */
export function useNow(): Now {
  const today = useHistory((state) => state.today);
  const weekStartsOn = useSettings((state) => state.settings.weekStartsOn);
  return useMemo(() => ({ today, weekStartsOn }), [today, weekStartsOn]);
}
