import { createAudioPlayer, createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import attention from '@/assets/generated/attention.wav';
import best from '@/assets/generated/best.wav';
import countdown from '@/assets/generated/countdown.wav';
import ready from '@/assets/generated/ready.wav';
import rep from '@/assets/generated/rep.wav';
import restOver from '@/assets/generated/rest-over.wav';
import target from '@/assets/generated/target.wav';
import { noteFault } from '@/lib/diagnostics/last-fault';
import type { SoundName } from './announcement';

const ASSETS: Record<SoundName, number> = {
  countdown,
  ready,
  rep,
  target,
  best,
  restOver,
  attention,
};

function load(asset: number) {
  // An Android player opens a media session, which can take the earbuds' buttons away from the
  // user's music. A playlist opens none.
  if (Platform.OS === 'android') return createAudioPlaylist({ sources: [asset] });
  // `downloadFirst` keeps the sound in memory in a browser, so that it plays with the network cut.
  return createAudioPlayer(asset, { downloadFirst: true, keepAudioSessionActive: true });
}

function loadAll() {
  // The user's music plays on, and the app's toggle, not the silent switch, mutes the count.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch((error) =>
    noteFault('audio-mode', error),
  );
  return Object.fromEntries(Object.entries(ASSETS).map(([name, asset]) => [name, load(asset)]));
}

let players: ReturnType<typeof loadAll> | undefined;

/** Loads the sounds once a launch, and returns the function that plays one. */
export function loadSounds() {
  const loaded = (players ??= loadAll());

  return async function play(name: SoundName) {
    await loaded[name].seekTo(0);
    loaded[name].play();
  };
}
