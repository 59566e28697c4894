import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Exercise } from './exercise';
import { pushup } from './pushup';
import { squat } from './squat';

export type { Exercise };

export const EXERCISES: Record<ExerciseId, Exercise> = { pushup, squat };
