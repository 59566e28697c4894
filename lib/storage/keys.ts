import type { DataPart } from './problems';

export const APP_PREFIX = 'repcounter:';
export const MONTH_PREFIX = `${APP_PREFIX}sessions:`;
export const REPS_PREFIX = `${APP_PREFIX}reps:`;
export const DRAFT_PREFIX = `${APP_PREFIX}draft:`;
export const DAMAGED_COPY_PREFIX = `${APP_PREFIX}aside:`;
export const SETTINGS_KEY = `${APP_PREFIX}settings`;
export const CHALLENGES_KEY = `${APP_PREFIX}challenges`;

/** A month is one key, and goes on in `.2`, `.3` and so on when that is full or unreadable. */
export const monthKey = (month: string, part: number): string =>
  `${MONTH_PREFIX}${month}${part > 1 ? `.${part}` : ''}`;

export const repsKey = (sessionId: string): string => `${REPS_PREFIX}${sessionId}`;

export const draftKey = (sessionId: string): string => `${DRAFT_PREFIX}${sessionId}`;

export const damagedCopyKey = (key: string, number: number): string =>
  `${DAMAGED_COPY_PREFIX}${key.slice(APP_PREFIX.length)}:${number}`;

export function placeOf(key: string): DataPart {
  if (key.startsWith(MONTH_PREFIX)) {
    return { part: 'sessions', month: key.slice(MONTH_PREFIX.length).split('.')[0] };
  }
  if (key.startsWith(REPS_PREFIX)) return { part: 'reps' };
  if (key.startsWith(DRAFT_PREFIX)) return { part: 'drafts' };
  return { part: key === SETTINGS_KEY ? 'settings' : 'challenges' };
}
