// Every number of the tracker that is a choice. Those that the models dictate stand beside the code
// that reads their outputs. A person's size is their standing height in pixels, in any posture.

export const TRACKING = {
  /** The longest wait between two model runs on someone who is active: rising or sinking. */
  activeMs: 100,
  /** The same while the picture changes where they are. The quickest rep must still be going down. */
  movingMs: 240,
  /** The same for someone who keeps still. It stays under the counter's `maxGapMs`. */
  stillMs: 500,
  /** The longest wait between two searches for people. */
  searchMs: 3000,
  /** The same while someone is tracked and nothing else moves. Nobody arrives without moving. */
  quietSearchMs: 10_000,
  /** How long a lost person is sought, and how long someone stays active after they last moved. */
  graceMs: 1000,

  /** Limb lengths. Rising or sinking by less is sway, or the model's jitter. */
  minTravel: 0.08,
  /** Limb lengths by which a body may sink between two model runs. A faster one gets more runs. */
  maxStep: 0.13,

  /** Bodies less than this share of their size apart are in the same place. */
  samePlace: 0.3,
  /** Someone this many times another's size is nearer than they are. */
  nearer: 1.25,
  /** Someone under this share of another's size is in the background, and is not tracked. */
  background: 0.55,
  /** The most people tracked at once. */
  maxPeople: 3,

  /** The landmark model gives people in plain view well above this probability. */
  sureProbability: 0.9,
  /** The detector gives furniture that passes for a person up to about 1.2. */
  clearLogit: 1.5,

  /** Darker pictures are brightened towards this level, 0 to 1, by at most `maxGain`. */
  targetBrightness: 0.3,
  maxGain: 3,
  /** A change in a pixel's brightened level, 0 to 1, that is more than the camera's noise. */
  motionLevel: 0.08,
  /** The area that changes within `movingMs` when a quick rep begins, as a share of size squared. */
  motionArea: 0.045,
  /** Motion within this share of the picture's long side is searched close up. */
  zoom: 0.4,
  /** A shift of the picture by this share of its side within `stillMs` is no hand's wobble. */
  shakeShift: 0.09,
};
