// The words for reps that are not saved unless the trainee asks.
import { sum } from 'simple-statistics';
import { EXERCISES } from '@/lib/exercises';
import { addableOf, kept, shownCount, type LiveSet } from '@/lib/live/live-set';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Draft } from '@/lib/model/session';

export const WHY_UNCONFIRMED: Record<NonNullable<Draft['unconfirmed']>, string> = {
  otherExercise: 'Not the exercise that you chose',
  onlyPartials: 'Partial reps, which did not count',
  loneRep: 'One rep with no second',
};

/** "Squats: 25 reps", or "Push-ups: 19 partial reps". */
export function unsavedSetText(set: LiveSet): string {
  const count = shownCount(set);
  const reps = count > 0 ? plural(count, 'rep') : plural(addableOf(set).length, 'partial rep');
  return `${EXERCISES[set.exercise].name}: ${reps}`;
}

/** The button that keeps these sets. */
export function keepLabel(sets: readonly LiveSet[]): string {
  const total = sum(sets.map(kept).map(shownCount));
  if (sets.every((set) => shownCount(set) === 0)) return `Add these ${plural(total, 'rep')}`;
  const [{ exercise }] = sets;
  return total > 1 && sets.every((set) => set.exercise === exercise)
    ? `Keep ${formatNumber(total)} ${EXERCISES[exercise].name.toLowerCase()}`
    : `Keep ${plural(total, 'rep')}`;
}
