import { EXERCISES } from '@/lib/exercises';
import type { Signal } from '@/lib/live/signals';
import { cueWords, looksLike } from '@/lib/live/wording';
import { plural } from '@/lib/locale/numbers';
import type { Settings } from '@/lib/model/settings';

export type SoundName =
  'countdown' | 'ready' | 'rep' | 'target' | 'best' | 'restOver' | 'attention';

interface Announcement {
  sounds: SoundName[];
  haptic?: 'light' | 'success';
  words?: string;
  /** The next number must not cut the words off. */
  isNews?: true;
}

export type FeedbackSettings = Pick<Settings, 'soundOn' | 'hapticsOn' | 'spokenCountOn'>;

const TARGET = { sound: 'target', words: 'Target reached' } as const;
const BEST = { sound: 'best', words: 'New best set' } as const;

function inFull(signal: Signal): Announcement {
  switch (signal.type) {
    case 'countdown':
      // Spoken, these numbers would be taken for reps.
      return { sounds: ['countdown'] };
    case 'ready':
      return { sounds: ['ready'], words: 'Ready' };
    case 'rep': {
      const earned = [
        ...(signal.reachedTarget ? [TARGET] : []),
        ...(signal.passedBest ? [BEST] : []),
      ];
      return {
        sounds: ['rep', ...earned.map(({ sound }) => sound)],
        haptic: signal.reachedTarget ? 'success' : 'light',
        words: [signal.count, ...earned.map(({ words }) => words)].join('. '),
        ...(earned.length > 0 && { isNews: true }),
      };
    }
    case 'target':
      return { sounds: [TARGET.sound], haptic: 'success', words: TARGET.words, isNews: true };
    case 'warning':
    case 'advice':
      return {
        sounds: signal.type === 'warning' ? ['attention'] : [],
        words: cueWords(signal.cue, EXERCISES[signal.exercise]).message,
      };
    case 'otherExercise':
      return { sounds: ['attention'], words: looksLike(EXERCISES[signal.exercise]) };
    case 'setClosed':
      return { sounds: [], words: `Set done: ${plural(signal.count, 'rep')}` };
    case 'restOver':
      return {
        sounds: ['restOver'],
        haptic: 'success',
        words: signal.targetReps === null ? 'Rest over' : `Rest over. Aim for ${signal.targetReps}`,
        isNews: true,
      };
    case 'autoPaused':
      return { sounds: ['attention'], words: 'Paused' };
    case 'timeUp':
      return { sounds: ['attention'], words: 'Time is up' };
  }
}

/** What is heard and felt for a signal, under the user's toggles. */
export function announcementFor(
  signal: Signal,
  { soundOn, hapticsOn, spokenCountOn }: FeedbackSettings,
): Announcement {
  const { sounds, haptic, words, isNews } = inFull(signal);
  return {
    isNews,
    sounds: soundOn ? sounds : [],
    haptic: hapticsOn ? haptic : undefined,
    words: spokenCountOn ? words : undefined,
  };
}
