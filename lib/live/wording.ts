import type { Exercise } from '@/lib/exercises';
import type { PartialReason } from '@/lib/model/session';
import type { Framing } from './framing-watch';
import type { SetResult } from './live-set';
import type { Cue } from './signals';

export const FRAMING_TEXT: Record<Framing, string> = {
  detected: 'Body detected',
  found: 'Found you: stay in view',
  nobody: 'Looking for you: step into view',
  tooDark: 'More light',
  feetOut: 'Step back: feet are out of view',
  handsOut: 'Step back: hands are out of view',
  bodyOut: 'Step back: show your whole body',
};

export const PARTIAL_TEXT: Record<PartialReason, string> = {
  tooShallow: 'Too shallow',
  notStraightened: 'Not straightened',
  tooFast: 'Too fast',
  outOfView: 'Out of view',
};

/** The same words are shown and spoken. */
export const cueText = (cue: Cue, exercise: Exercise): string =>
  ({
    moveIntoFrame: 'Move into frame',
    getIntoPosition: 'Get into position',
    hipsLevel: 'Keep hips level',
    tooShallow: 'Go lower',
    notStraightened: exercise.words.straightenCue,
    tooFast: 'Slow down',
    outOfView: 'Stay in view',
  })[cue];

/** What went wrong in a set that ended at zero, and what to do about it next time. */
export function whyNothingCounted(result: SetResult, exercise: Exercise): string {
  const { reps, partials, reached } = result;
  const hinge = exercise.limb[1].toLowerCase();
  if (reps.length > 0) {
    return 'Every counted rep was taken off again with −1.';
  }
  if (partials.tooShallow > 0 && partials.tooShallow >= partials.notStraightened) {
    return `The reps were too shallow. Go lower, until your ${hinge}s bend past ${exercise.downBelowDeg}° and the gauge turns green.`;
  }
  if (partials.notStraightened > 0) {
    return `The reps stopped short of the top. ${exercise.words.straightenCue} after each one.`;
  }
  return {
    nothing: `The camera never saw your whole body. ${exercise.words.placementHint}`,
    body: `The camera saw you, but not in the start position. ${exercise.words.straightenCue} and hold still for a moment before the first rep.`,
    startPosition: 'You were in position, but the set ended before a full rep, down and up again.',
  }[reached];
}
