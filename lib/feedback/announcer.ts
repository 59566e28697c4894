import * as Haptics from 'expo-haptics';
import { noteFault } from '@/lib/diagnostics/last-fault';
import type { Signal } from '@/lib/live/signals';
import { announcementFor, type FeedbackSettings } from './announcement';
import { loadSounds } from './sounds';
import { createVoice } from './voice';

const HAPTICS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Turns a workout's signals into sound, vibration and speech. */
export function createAnnouncer(initial: FeedbackSettings) {
  const play = loadSounds();
  let settings = initial;
  let say: ReturnType<typeof createVoice> | undefined;

  function follow(next: FeedbackSettings) {
    settings = next;
    // Choosing a voice takes a moment, so it is not left until the first word.
    if (settings.spokenCountOn) say ??= createVoice();
  }
  follow(initial);

  return {
    follow,
    announce(signal: Signal) {
      const { sounds, haptic, words, isNews } = announcementFor(signal, settings);
      // A busy speaker or a phone without a motor must never stop the count.
      Promise.all([...sounds.map(play), haptic && HAPTICS[haptic]()]).catch((error) =>
        noteFault('feedback', error),
      );
      if (words) say?.(words, isNews);
    },
  };
}
