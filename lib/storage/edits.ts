// What people type into a saved session, checked before it is stored.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { plainDigits } from '@/lib/locale/typed-digits';
import { MAX_STORED_NOTE_LENGTH, type Session } from '@/lib/model/session';
import type { SessionEdit } from './session-store';

export const MAX_NOTE_CHARACTERS = 200;
const MAX_CORRECTED_REPS = 9999;

export type CheckedEdit = { edit: SessionEdit; error?: undefined } | { error: string };

/** Characters as people count them: an emoji is one, whatever it is made of. */
export const noteLength = (typed: string): number => countGraphemes(typed.trim());

/** A note that is too long is refused and never cut, so no emoji is split and no word lost. */
export function checkNote(typed: string): CheckedEdit {
  const note = typed.trim();
  const excess = noteLength(note) - MAX_NOTE_CHARACTERS;
  if (excess > 0)
    return { error: `A note holds ${MAX_NOTE_CHARACTERS} characters. Remove ${excess}.` };
  if (note.length > MAX_STORED_NOTE_LENGTH) {
    return { error: 'This note is too long to store. Remove a few emoji or symbols.' };
  }
  return { edit: { note } };
}

/** The camera's own count is kept; the difference goes into `manualAdjust`. */
export function checkCount(
  typed: string,
  { reps, source }: Pick<Session, 'reps' | 'source'>,
): CheckedEdit {
  const digits = plainDigits(typed);
  const count = /^\d+$/.test(digits) ? Number(digits) : Infinity;
  if (count === 0) return { error: 'A set needs at least 1 rep. To remove it, delete it.' };
  if (count > MAX_CORRECTED_REPS)
    return { error: `Enter a whole number, 1 to ${MAX_CORRECTED_REPS}.` };
  if (source !== 'camera') return { edit: { reps: count, manualAdjust: 0 } };
  return { edit: { manualAdjust: count - reps } };
}
