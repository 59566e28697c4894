import { EXERCISES } from '@/lib/exercises';
import { counts } from '@/lib/live/attempt';
import { hiddenIn, partialsOf, partialTally, type LiveSet } from '@/lib/live/live-set';
import { looksLike } from '@/lib/live/wording';
import type { WorkoutView } from '@/lib/live/workout';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { partialGroups, type PartialGroup } from './partial-reps';

function whyPartial({ reason, advice }: PartialGroup, set: LiveSet): string {
  const { limb, downBelowDeg, words } = EXERCISES[set.exercise];
  switch (reason) {
    case 'tooShallow': {
      const shallow = partialsOf(set).filter((attempt) => attempt.reason === reason);
      const deepestDeg = Math.ceil(Math.min(...shallow.map(({ minAngle }) => minAngle)));
      const depth = `At the deepest your ${limb[1].toLowerCase()}s bent to ${formatNumber(deepestDeg)}°`;
      return `The reps were too shallow. ${depth}, and a rep counts below ${downBelowDeg}°. ${words.easierVersion}`;
    }
    case 'notStraightened':
      return `The reps stopped short of the top. ${advice} after each one.`;
    case 'tooFast':
      return `The reps came too fast. ${advice}.`;
    case 'outOfView':
      return `The camera did not see the whole of any rep. ${advice}`;
  }
}

type Seen = Pick<WorkoutView, 'reached' | 'otherExercise' | 'otherReps'>;

/** What went wrong in a set that ended at zero, and what to do about it next time. */
export function whyNothingCounted(set: LiveSet, seen: Seen): string {
  const exercise = EXERCISES[set.exercise];
  if (seen.otherExercise) {
    const other = EXERCISES[seen.otherExercise];
    return `${looksLike(other)}: the camera saw ${plural(seen.otherReps, 'rep')}, in a set of ${exercise.name.toLowerCase()}. Next time choose ${other.name} on Home, or switch before you finish.`;
  }
  if (set.attempts.some(counts)) return 'Every counted rep was taken off again with −1.';
  const [commonest] = partialGroups({ ...set, partials: partialTally(set) }, hiddenIn(set));
  if (commonest) return whyPartial(commonest, set);
  return {
    nothing: `The camera never saw your whole body. ${exercise.words.placementHint}`,
    body: `The camera saw you, but not in the start position. ${exercise.words.straightenCue} and hold still for a moment before the first rep.`,
    startPosition: 'You were in position, but the set ended before a full rep, down and up again.',
  }[seen.reached];
}
