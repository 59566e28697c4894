// What people type into a saved session, checked before it is stored.
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { plainDigits } from '@/lib/locale/typed-digits';
import { MAX_STORED_NOTE_LENGTH, type Session } from '@/lib/model/session';
import type { SessionEdit } from './session-store';

export const MAX_NOTE_CHARACTERS = 200;
export const MAX_TYPED_REPS = 9999;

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

export function checkReps(typed: string): { reps: number; error?: string } {
  const digits = plainDigits(typed);
  const reps = /^\d+$/.test(digits) ? Number(digits) : NaN;
  if (reps === 0) return { reps, error: 'A set needs at least 1 rep.' };
  if (reps <= MAX_TYPED_REPS) return { reps };
  return { reps, error: `Enter a whole number, 1 to ${MAX_TYPED_REPS}.` };
}

/** The camera's own count is kept; the difference goes into `manualAdjust`. */
export function checkCount(
  typed: string,
  { reps, source }: Pick<Session, 'reps' | 'source'>,
): CheckedEdit {
  const checked = checkReps(typed);
  if (checked.error !== undefined) {
    return {
      error: checked.reps === 0 ? `${checked.error} To remove it, delete it.` : checked.error,
    };
  }
  const count = checked.reps;
  if (source !== 'camera') return { edit: { reps: count, manualAdjust: 0 } };
  return { edit: { manualAdjust: count - reps } };
}
