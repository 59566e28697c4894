import * as Haptics from 'expo-haptics';
import type { Exercise } from '@/lib/exercises';
import type { Emit } from '@/lib/live/signals';
import { announcementFor, type FeedbackSettings } from './announcement';
import { loadSounds } from './sounds';
import { createVoice } from './voice';

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Turns a session's signals into sound, vibration and speech. */
export function createAnnouncer(exercise: Exercise, settings: FeedbackSettings): Emit {
  const play = loadSounds();
  const say = settings.spokenCountOn ? createVoice() : undefined;

  return (signal) => {
    const { sounds, haptic, words } = announcementFor(signal, exercise, settings);
    // A busy speaker or a phone without a motor must never stop the count.
    void Promise.allSettled([...sounds.map(play), haptic && HAPTICS[haptic]()]);
    if (words) say?.(words);
  };
}
