import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import attention from '@/assets/generated/attention.wav';
import rep from '@/assets/generated/rep.wav';
import target from '@/assets/generated/target.wav';
import type { SoundName } from './announcement';

let players: Record<SoundName, AudioPlayer> | undefined;

// `downloadFirst` keeps the sound in memory in a browser, so that it plays with the network cut.
const load = (asset: number) =>
  createAudioPlayer(asset, { downloadFirst: true, keepAudioSessionActive: true });

/** Loads the sounds once a launch, and returns the function that plays one. */
export function loadSounds() {
  if (!players) {
    // The user's music plays on, and the app's toggle, not the silent switch, mutes the count.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
      () => {},
    );
    players = { rep: load(rep), target: load(target), attention: load(attention) };
  }
  const loaded = players;

  return async function play(name: SoundName) {
    await loaded[name].seekTo(0);
    loaded[name].play();
  };
}
