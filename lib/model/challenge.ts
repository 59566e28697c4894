// Fields are stored by position. A change here takes an upgrade in lib/storage/formats.ts.
import * as z from 'zod';
import { daySchema } from './day';
import { EXERCISE_IDS } from './exercise-id';

export const challengeSchema = z.object({
  id: z.string(),
  weekStart: daySchema,
  /** The last day, inclusive. The week after a change of the week start has six or eight days. */
  weekEnd: daySchema,
  templateId: z.string(),
  exercise: z.enum([...EXERCISE_IDS, 'any']),
  metric: z.enum(['reps', 'activeDays', 'bestSet']),
  target: z.int().min(1),
  /** The true figure, which may pass the target. */
  progress: z.int().min(0),
  status: z.enum(['active', 'completed', 'missed']),
  /** The day on which the week was made, which limits its target of active days. */
  createdOn: daySchema,
});
export type Challenge = z.infer<typeof challengeSchema>;
