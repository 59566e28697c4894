export const EXERCISE_IDS = ['pushup', 'squat'] as const;
export type ExerciseId = (typeof EXERCISE_IDS)[number];
