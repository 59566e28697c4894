import { EXERCISES } from '@/lib/exercises';
import type { Session } from '@/lib/model/session';
import { VARIATION_NAMES, type Variation } from '@/lib/model/variation';

/** "Best set", or "Best set (knees)". */
export const withVariation = (label: string, variation: Variation): string =>
  variation === 'full' ? label : `${label} (${VARIATION_NAMES[variation].toLowerCase()})`;

/** "Push-ups", or "Push-ups (knees)". */
export const exerciseLabel = ({ exercise, variation }: Pick<Session, 'exercise' | 'variation'>) =>
  withVariation(EXERCISES[exercise].name, variation);
