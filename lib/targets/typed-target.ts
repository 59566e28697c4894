import { plainDigits } from '@/lib/locale/typed-digits';

export const MAX_TARGET_REPS = 500;

type ParsedTarget = { reps: number | null; error?: undefined } | { error: string };

/** Reads the optional target as it was typed. Nothing typed means no target. */
export function parseTarget(typed: string): ParsedTarget {
  const text = plainDigits(typed);
  if (text === '') return { reps: null };
  if (!/^-?\d+$/.test(text)) return { error: `Enter a whole number, 1 to ${MAX_TARGET_REPS}.` };
  const reps = Number(text);
  if (reps < 1) return { error: 'The lowest target is 1. Leave it empty for none.' };
  if (reps > MAX_TARGET_REPS) return { error: `The highest target is ${MAX_TARGET_REPS}.` };
  return { reps };
}
