import { Platform } from 'react-native';

/** The sounds played so far. Under Jest, a sound's asset is its file's name. */
export const playedSounds: string[] = [];

/** The sounds that hold an Android media session, and so compete for the earbuds' buttons. */
export const mediaSessions: string[] = [];

function createPlayable(name: string) {
  let atEnd = false;
  return {
    seekTo: async () => void (atEnd = false),
    // Like the real player, it stays silent at the end of its sound until it is rewound.
    play() {
      if (!atEnd) playedSounds.push(name);
      atEnd = true;
    },
  };
}

export const expoAudio = {
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlaylist: ({ sources }: { sources: string[] }) => createPlayable(sources[0]),
  createAudioPlayer(name: string) {
    if (Platform.OS === 'android') mediaSessions.push(name);
    return createPlayable(name);
  },
};
