import type { Plan } from '@/lib/live/plan';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { variationFor } from '@/lib/model/variation';
import { bestSetOf } from '@/lib/stats/best-set';
import { recentWorkouts } from '@/lib/targets/recent-workouts';
import { createSuggestions } from '@/lib/targets/suggestion';
import { useHistory } from './history';
import { useSettings } from './settings';

const chosenVariationOf = (exercise: ExerciseId) =>
  variationFor(exercise, useSettings.getState().settings.variation);

const recentWorkoutsOf = (exercise: ExerciseId) =>
  recentWorkouts(
    useHistory.getState().sessions,
    { exercise, variation: chosenVariationOf(exercise) },
    Date.now(),
  );

const byExercise = <Value>(valueOf: (id: ExerciseId) => Value) =>
  Object.fromEntries(EXERCISE_IDS.map((id) => [id, valueOf(id)])) as Record<ExerciseId, Value>;

/** What the settings and the history say of a workout that starts now. */
export function planFor(exercise: ExerciseId): Plan {
  const { severalSets, lenientCount, restSec, variation, targets } =
    useSettings.getState().settings;
  const { sessions, whole } = useHistory.getState();
  return {
    exercise,
    severalSets,
    lenientCount,
    restSec,
    variation,
    targets: byExercise((id) => targets[id]?.[chosenVariationOf(id)] ?? null),
    suggestions: byExercise((id) => createSuggestions(recentWorkoutsOf(id)).next),
    bestSets: whole ? byExercise((id) => bestSetOf(sessions, id, chosenVariationOf(id))) : null,
  };
}
