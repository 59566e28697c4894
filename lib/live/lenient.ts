import type { PartialReason } from '@/lib/model/session';
import { partialsOf, type LiveSet } from './live-set';

/** Whether Lenient count adds a partial rep. A shallow one is work that was not done. */
export const isLenientReason = (reason: PartialReason): boolean => reason !== 'tooShallow';

const MANY_REPS = 5;

/** Lenient count would have added many reps to this set. */
export const wouldGainFromLenient = (set: LiveSet): boolean =>
  partialsOf(set).filter(({ reason }) => isLenientReason(reason)).length >= MANY_REPS;
