import { sum } from 'simple-statistics';
import { shownCount, willBeSaved } from '@/lib/live/live-set';
import { useLive } from '@/stores/live';

/** What is at stake: a set or a workout, and its reps. */
export function useUnsaved() {
  const isWorkout = useLive(({ sets }) => sets.filter(({ confirmed }) => confirmed).length > 1);
  const reps = useLive(({ sets }) => sum(sets.filter(willBeSaved).map(shownCount)));
  return { noun: isWorkout ? 'workout' : 'set', reps };
}
