import type { Day } from './day';
import type { ExerciseId } from './exercise-id';

export const CHALLENGE_METRICS = ['reps', 'activeDays', 'bestSet'] as const;
export const CHALLENGE_STATUSES = ['active', 'completed', 'missed'] as const;

export interface Challenge {
  id: string;
  weekStart: Day;
  /** The last day, inclusive. The week after a change of the week start has six or eight days. */
  weekEnd: Day;
  templateId: string;
  exercise: ExerciseId | 'any';
  metric: (typeof CHALLENGE_METRICS)[number];
  target: number;
  /** The true figure, which may pass the target. */
  progress: number;
  status: (typeof CHALLENGE_STATUSES)[number];
}
