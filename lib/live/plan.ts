import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Settings } from '@/lib/model/settings';

/** What is fixed at Start. */
export interface Plan extends Pick<Settings, 'severalSets' | 'lenientCount' | 'targets'> {
  /** Of the first set. */
  exercise: ExerciseId;
  /** The best saved set of each exercise, or null when the history could not be read whole. */
  bestSets: Partial<Record<ExerciseId, number>> | null;
}
