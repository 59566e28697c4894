// Every number of the tracker that is a choice. Those that the models dictate stand beside the code
// that reads their outputs. A person's size is their standing height in pixels, in any posture.

interface TrackerConfig {
  /** The longest wait between two model runs on someone who is active: rising or sinking. */
  activeMs: number;
  /** The same while the picture changes where they are. The quickest rep must still be going down. */
  movingMs: number;
  /** The same for someone who keeps still. It stays under the counter's `maxGapMs`. */
  stillMs: number;
  /** The longest wait between two searches for people. */
  searchMs: number;
  /** The same while someone is tracked and nothing else moves. Nobody arrives without moving. */
  quietSearchMs: number;
  /** How long a lost person is sought, and how long someone stays active after they last moved. */
  graceMs: number;

  /** Limb lengths. Rising or sinking by less is sway, or the model's jitter. */
  minTravel: number;
  /** Limb lengths by which a body may sink between two model runs. A faster one gets more runs. */
  maxStep: number;

  /** Bodies less than this share of their size apart are in the same place. */
  samePlace: number;
  /** Someone this many times another's size is nearer than they are. */
  nearer: number;
  /** Someone under this share of another's size is in the background, and is not tracked. */
  background: number;
  /** The most people tracked at once. */
  maxPeople: number;

  /** The landmark model gives people in plain view well above this probability. */
  sureProbability: number;
  /** The detector gives furniture that passes for a person up to about 1.2. */
  clearLogit: number;

  /** Darker pictures are brightened towards this level, 0 to 1, by at most `maxGain`. */
  targetBrightness: number;
  maxGain: number;
  /** A change in a pixel's brightened level, 0 to 1, that is more than the camera's noise. */
  motionLevel: number;
  /** The area that changes within `movingMs` when a quick rep begins, as a share of size squared. */
  motionArea: number;
  /** Motion within this share of the picture's long side is searched close up. */
  zoom: number;
  /** A shift of the picture by this share of its side within `stillMs` is no hand's wobble. */
  shakeShift: number;
}

export const TRACKING: Readonly<TrackerConfig> = {
  activeMs: 100,
  movingMs: 240,
  stillMs: 500,
  searchMs: 3000,
  quietSearchMs: 10_000,
  graceMs: 1000,

  minTravel: 0.08,
  maxStep: 0.13,

  samePlace: 0.3,
  nearer: 1.25,
  background: 0.55,
  maxPeople: 3,

  sureProbability: 0.9,
  clearLogit: 1.5,

  targetBrightness: 0.3,
  maxGain: 3,
  motionLevel: 0.08,
  motionArea: 0.045,
  zoom: 0.4,
  shakeShift: 0.09,
};
