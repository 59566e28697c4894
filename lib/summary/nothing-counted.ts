import { EXERCISES, type Exercise } from '@/lib/exercises';
import { counts } from '@/lib/live/attempt';
import type { LiveView } from '@/lib/live/flow';
import type { TrackingProblem } from '@/lib/live/framing-watch';
import { hiddenIn, partialsOf, partialTally, shownCount, type LiveSet } from '@/lib/live/live-set';
import { looksLike } from '@/lib/live/wording';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { hiddenAdvice, partialGroups, type PartialGroup } from './partial-reps';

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

const whyUnseen = (problem: TrackingProblem, exercise: Exercise): string =>
  ({
    feetOut: hiddenAdvice('feet', exercise),
    handsOut: hiddenAdvice('hands', exercise),
    bodyOut: hiddenAdvice('body', exercise),
    tooDark: 'The picture was too dark: have more light on you.',
    tooFar: 'You were too small in the picture: put the phone closer.',
    crowded: 'Two people were in view, and only one can be counted.',
    nobody: `The camera never saw your whole body. ${exercise.words.placementHint}`,
  })[problem];

type Seen = Pick<LiveView, 'sets' | 'reached' | 'mainProblem'>;

/** What went wrong in a set that ended at zero, and what to do about it next time. */
export function whyNothingCounted(set: LiveSet, { sets, reached, mainProblem }: Seen): string {
  const exercise = EXERCISES[set.exercise];
  const instead = sets.find((other) => other.exercise !== set.exercise && shownCount(other) > 1);
  if (instead) {
    const other = EXERCISES[instead.exercise];
    return `${looksLike(other)}: the camera saw ${plural(shownCount(instead), 'rep')}, in a set of ${exercise.name.toLowerCase()}. Next time choose ${other.name} on Home, or keep them when you finish.`;
  }
  if (set.attempts.some(counts)) return 'Every counted rep was taken off again with −1.';
  const [commonest] = partialGroups({ ...set, partials: partialTally(set) }, hiddenIn(set));
  if (commonest) return whyPartial(commonest, set);
  if (mainProblem || reached === 'nothing') return whyUnseen(mainProblem ?? 'nobody', exercise);
  return reached === 'body'
    ? `The camera saw you, but not in the start position. ${exercise.words.straightenCue} and hold still for a moment before the first rep.`
    : 'You were in position, but the set ended before a full rep, down and up again.';
}
