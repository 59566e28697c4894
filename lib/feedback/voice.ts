import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { noteFault } from '@/lib/diagnostics/last-fault';

type ListedVoice = Speech.Voice & Partial<Pick<Speech.WebVoice, 'localService' | 'isDefault'>>;

/** A browser says which voices are local; Android only gives it away in their names. */
const isOnDevice = ({ localService, identifier }: ListedVoice) =>
  localService ?? !/network/i.test(identifier);

const merit = ({ isDefault, identifier, language }: ListedVoice) =>
  4 * Number(isDefault ?? false) +
  2 * Number(identifier.endsWith('-local')) +
  Number(language === 'en-US');

async function chooseVoice(): Promise<Speech.SpeechOptions | null> {
  // Every iOS voice is on the device, and the system's choice avoids its novelty voices.
  if (Platform.OS === 'ios') return { language: 'en-US' };
  const voices: ListedVoice[] = await Speech.getAvailableVoicesAsync();
  const [best] = voices
    .filter((voice) => voice.language.startsWith('en') && isOnDevice(voice))
    .sort((a, b) => merit(b) - merit(a));
  return best ? { voice: best.identifier } : null;
}

/** Resolves to null without a voice to use. In a browser that has none at all, it never resolves. */
export const findVoice = () =>
  chooseVoice().catch((error) => {
    noteFault('voice', error);
    return null;
  });

/** An English voice that needs no network. Without one it stays silent, and the tones remain. */
export function createVoice() {
  let options: Speech.SpeechOptions | null = null;
  let unfinishedNews = 0;
  void findVoice().then((found) => (options = found));

  /** `isNews`: the words are said to their end, and what follows waits for them. */
  return function say(words: string, isNews = false) {
    if (!options) return;
    // Utterances queue up, so cutting off the last one is what keeps the voice from lagging.
    if (unfinishedNews === 0) void Speech.stop();
    if (!isNews) return Speech.speak(words, options);
    unfinishedNews += 1;
    const ended = () => void (unfinishedNews -= 1);
    Speech.speak(words, { ...options, onDone: ended, onStopped: ended, onError: ended });
  };
}
