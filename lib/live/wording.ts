import type { Exercise } from '@/lib/exercises';
import type { Framing } from './framing-watch';
import type { Cue } from './signals';

export const FRAMING_TEXT: Record<Framing, string> = {
  detected: 'Body detected',
  found: 'Found you: stay in view',
  nobody: 'Looking for you: step into view',
  crowded: 'Two people are in view',
  tooDark: 'More light',
  tooFar: 'Come closer',
  feetOut: 'Step back: feet are out of view',
  handsOut: 'Step back: hands are out of view',
  bodyOut: 'Step back: show your whole body',
};

/** What to change, for someone who is in the picture but cannot be counted there. */
export const framingAdvice = (framing: Framing): string | undefined =>
  framing === 'detected' || framing === 'found' || framing === 'nobody'
    ? undefined
    : FRAMING_TEXT[framing];

interface CueWords {
  /** Shown large, and spoken. */
  message: string;
  detail?: string;
}

const STEP_BACK = 'Move into frame: step back';

export function cueWords(cue: Cue, { words }: Exercise): CueWords {
  const all: Record<Cue, CueWords> = {
    moveIntoFrame: { message: 'Move into frame' },
    crowded: { message: 'Two people in view', detail: 'Only one can be counted' },
    getIntoPosition: { message: 'Get into position', detail: `${words.straightenCue} to begin` },
    hipsLevel: { message: 'Keep hips level' },
    tooShallow: { message: 'Go lower' },
    notStraightened: { message: words.straightenCue },
    tooFast: { message: 'Slow down' },
    feetHidden: { message: 'Feet out of view', detail: STEP_BACK },
    handsHidden: { message: 'Hands out of view', detail: STEP_BACK },
    bodyHidden: { message: 'Body out of view', detail: 'Move into frame for the whole rep' },
    pictureHidden: { message: 'The phone moved', detail: 'Prop it up firmly' },
  };
  return all[cue];
}

export const looksLike = ({ name }: Exercise): string => `That looks like ${name.toLowerCase()}`;
