import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Settings, TargetChoice } from '@/lib/model/settings';

/** What is fixed at Start. */
export interface Plan extends Pick<
  Settings,
  'severalSets' | 'lenientCount' | 'restSec' | 'variation'
> {
  /** Of the first set. */
  exercise: ExerciseId;
  targets: Partial<Record<ExerciseId, TargetChoice>>;
  /** What to aim for in the next set, after sets of these counts in this workout. */
  suggestions: Partial<Record<ExerciseId, (done: readonly number[]) => number | null>>;
  /** The best saved set of each exercise in this variation. Null if history was not read whole. */
  bestSets: Partial<Record<ExerciseId, number>> | null;
}
