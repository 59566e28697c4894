/** The sounds played so far, by the order in which their players were made. */
export const playedSounds: string[] = [];

const NAMES = ['rep', 'target', 'attention'];
let made = 0;

export const expoAudio = {
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer() {
    const name = NAMES[made++];
    let atEnd = false;
    return {
      seekTo: async () => void (atEnd = false),
      // Like the real player, it stays silent at the end of its sound until it is rewound.
      play() {
        if (!atEnd) playedSounds.push(name);
        atEnd = true;
      },
    };
  },
};
