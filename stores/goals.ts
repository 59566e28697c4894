import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { goalReachedBy } from '@/lib/stats/goal';
import { useSettings } from './settings';

/** These sets are saved, so no later Summary celebrates a goal that they reached. */
export function markGoalsCelebrated(sets: Session[]) {
  for (const exercise of EXERCISE_IDS) {
    const { settings, update } = useSettings.getState();
    const goal = settings.goals[exercise];
    if (goal && goalReachedBy(goal, exercise, sets))
      void update({ goals: { [exercise]: { ...goal, celebrated: true } } });
  }
}
