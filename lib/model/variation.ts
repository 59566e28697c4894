import type { ExerciseId } from './exercise-id';

export const VARIATIONS = ['full', 'knees', 'incline'] as const;
export type Variation = (typeof VARIATIONS)[number];

export const VARIATION_NAMES: Record<Variation, string> = {
  full: 'Full',
  knees: 'Knees',
  incline: 'Incline',
};

/** The variations that a set of each exercise can have. */
export const VARIATIONS_OF: Record<ExerciseId, readonly Variation[]> = {
  pushup: VARIATIONS,
  squat: ['full'],
};

/** The chosen variation, or Full for an exercise that does not have it. */
export const variationFor = (exercise: ExerciseId, chosen: Variation): Variation =>
  VARIATIONS_OF[exercise].includes(chosen) ? chosen : 'full';
