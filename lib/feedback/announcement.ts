import type { Exercise } from '@/lib/exercises';
import type { Settings } from '@/lib/model/settings';
import type { Signal } from '@/lib/live/signals';
import { cueText } from '@/lib/live/wording';

export type SoundName = 'rep' | 'target' | 'attention';

interface Announcement {
  sounds: SoundName[];
  haptic?: 'light' | 'success';
  words?: string;
}

export type FeedbackSettings = Pick<Settings, 'soundOn' | 'hapticsOn' | 'spokenCountOn'>;

function inFull(signal: Signal, exercise: Exercise): Announcement {
  switch (signal.type) {
    case 'countdown':
      // Spoken, these numbers would be taken for reps.
      return { sounds: ['rep'] };
    case 'ready':
      return { sounds: ['rep'], words: 'Ready' };
    case 'rep':
      return signal.reachedTarget
        ? { sounds: ['rep', 'target'], haptic: 'success', words: `${signal.count}. Target reached` }
        : { sounds: ['rep'], haptic: 'light', words: String(signal.count) };
    case 'target':
      return { sounds: ['target'], haptic: 'success', words: 'Target reached' };
    case 'cue': {
      // The attention sound means "that did not count", and a rep with sagging hips does.
      const isAdvice = signal.cue === 'hipsLevel' || signal.cue === 'getIntoPosition';
      return { sounds: isAdvice ? [] : ['attention'], words: cueText(signal.cue, exercise) };
    }
    case 'autoPaused':
      return { sounds: ['attention'], words: 'Paused' };
    case 'timeUp':
      return { sounds: ['attention'], words: 'Time is up' };
  }
}

/** What is heard and felt for a signal, under the user's toggles. */
export function announcementFor(
  signal: Signal,
  exercise: Exercise,
  { soundOn, hapticsOn, spokenCountOn }: FeedbackSettings,
): Announcement {
  const { sounds, haptic, words } = inFull(signal, exercise);
  return {
    sounds: soundOn ? sounds : [],
    haptic: hapticsOn ? haptic : undefined,
    words: soundOn && spokenCountOn ? words : undefined,
  };
}
