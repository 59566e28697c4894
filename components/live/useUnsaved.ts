import { sum } from 'simple-statistics';
import { shownCount } from '@/lib/live/live-set';
import { useLive } from '@/stores/live';

/** What is at stake: a set or a workout, and its reps. */
export function useUnsaved() {
  const noun = useLive((state) => (state.sets.length > 1 ? 'workout' : 'set'));
  const reps = useLive((state) => sum(state.sets.map(shownCount)));
  return { noun, reps };
}
