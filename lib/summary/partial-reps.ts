// What Summary says of the reps that did not count.
import type { Hidden } from '@/lib/counting/reading';
import { EXERCISES, type Exercise } from '@/lib/exercises';
import { PARTIAL_REASONS, type PartialReason, type Session } from '@/lib/model/session';
import { cueWords } from '@/lib/live/wording';

export const REASON_TITLES: Record<PartialReason, string> = {
  tooShallow: 'Too shallow',
  notStraightened: 'Not straightened',
  tooFast: 'Too fast',
  outOfView: 'Out of view',
};

export const hiddenAdvice = (part: Hidden, { words }: Exercise): string =>
  ({
    feet: `Your feet were out of view: put the phone further away. ${words.smallRoomHint}.`,
    hands: 'Your hands were out of view: put the phone further away.',
    body: 'Your body was hidden or left the picture: keep all of it in view, at the bottom too.',
    picture: 'The phone moved: prop it up firmly.',
  })[part];

export interface PartialGroup {
  reason: PartialReason;
  title: string;
  count: number;
  advice: string;
}

/** A set's partial reps by reason, the commonest first. What was `hidden` is not stored with it. */
export function partialGroups(
  { partials, exercise }: Pick<Session, 'partials' | 'exercise'>,
  hidden: readonly Hidden[],
): PartialGroup[] {
  const adviceFor = (reason: PartialReason) =>
    reason === 'outOfView'
      ? hidden.map((part) => hiddenAdvice(part, EXERCISES[exercise])).join(' ') ||
        'Keep your whole body in view.'
      : cueWords(reason, EXERCISES[exercise]).message;
  return PARTIAL_REASONS.filter((reason) => partials[reason] > 0)
    .map((reason) => ({
      reason,
      title: REASON_TITLES[reason],
      count: partials[reason],
      advice: adviceFor(reason),
    }))
    .sort((a, b) => b.count - a.count);
}
