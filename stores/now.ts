import { useMemo } from 'react';
import { create } from 'zustand';
import { dayOf } from '@/lib/calendar/days';
import type { Day } from '@/lib/model/day';
import type { Now } from '@/lib/stats/spans';
import { useSettings } from './settings';

/** The local date. `useDateChanges` keeps it current. */
export const useToday = create<Day>(() => dayOf(new Date()));

export const refreshToday = () => useToday.setState(dayOf(new Date()), true);

/** Changes at midnight, and with the week start. */
export function useNow(): Now {
  const today = useToday();
  const weekStartsOn = useSettings((state) => state.settings.weekStartsOn);
  return useMemo(() => ({ today, weekStartsOn }), [today, weekStartsOn]);
}
