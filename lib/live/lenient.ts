import type { PartialReason } from '@/lib/model/session';

/** Whether Lenient count adds a partial rep. A shallow one is work that was not done. */
export const isLenientReason = (reason: PartialReason): boolean => reason !== 'tooShallow';
