import { EXERCISES } from '@/lib/exercises';
import type { Session } from '@/lib/model/session';
import { VARIATION_NAMES } from '@/lib/model/variation';

/** "Push-ups", or "Push-ups (knees)". */
export function exerciseLabel({ exercise, variation }: Pick<Session, 'exercise' | 'variation'>) {
  const { name } = EXERCISES[exercise];
  return variation === 'full' ? name : `${name} (${VARIATION_NAMES[variation].toLowerCase()})`;
}
