import type { LiveSet } from '@/lib/live/live-set';

/** A set marked Full in most of whose reps the knees looked to be on the floor. */
export const looksLikeKneeling = ({ variation, attempts }: LiveSet): boolean =>
  variation === 'full' && attempts.filter(({ kneeling }) => kneeling).length > attempts.length / 2;
