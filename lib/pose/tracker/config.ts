// Every number of the tracker that is a choice. Those that the models dictate stand beside the code
// that reads their outputs. A person's size is their standing height in pixels, in any posture.

interface TrackerConfig {
  /** The longest wait between looks at someone who is exercising. */
  workingMs: number;
  /** The same for someone who moves in another way. The quickest rep must still be going down. */
  stirringMs: number;
  /** The same for someone who keeps still. It stays under the counter's `maxGapMs`. */
  stillMs: number;
  /** How soon the detector is asked about movement that is nobody's, or about a doubtful body. */
  reviewMs: number;
  /** How often it is asked without cause. */
  routineMs: number;
  /** How long a lost person is sought where they were, and a movement is taken to go on. */
  graceMs: number;

  /** Limb lengths. Less movement is the model's jitter. */
  jitter: number;
  /** Limb lengths by which a limb may shorten between two looks. Faster reps get more of them. */
  stride: number;
  /** Limb lengths by which the body sinks in a rep, even a shallow one. */
  repDepth: number;
  /** The share of its length that a limb spans at most, at the bottom of a rep. */
  repReach: number;
  /** Leg lengths. One knee is further above the other in a lunge, but not in a squat. */
  lungeGap: number;

  /** How long one rep makes someone the trainee. It may have been a bystander who stooped. */
  trialHoldMs: number;
  /** How long several do: through any rest, but not for good. */
  holdMs: number;
  /** Bodies less than this share of their size apart are in the same place. */
  samePlace: number;
  /** Someone this many times another's size is nearer than they are. */
  nearer: number;
  /** Someone under this share of another's size is in the background, or on a screen. */
  background: number;
  /** The most people watched in turn. */
  maxPeople: number;

  /** The landmark model gives people in plain view well above this probability. */
  sureProbability: number;
  /** The detector gives furniture that passes for a person up to about 1.2. */
  clearLogit: number;

  /** Darker pictures are brightened towards this level, 0 to 1, by at most `maxGain`. */
  targetBrightness: number;
  maxGain: number;
  /** A change in a spot's brightened level, 0 to 1, that is more than the camera's noise. */
  stirLevel: number;
  /** The area that changes when a body begins a rep, as a share of its size squared. */
  stirArea: number;
  /** Movement within this share of the picture's long side is searched close up. */
  zoom: number;
  /** A shift of the picture by this share of its side within `stillMs` is no hand's wobble. */
  shakeShift: number;
}

export const TRACKING: Readonly<TrackerConfig> = {
  workingMs: 100,
  stirringMs: 200,
  stillMs: 400,
  reviewMs: 700,
  routineMs: 3000,
  graceMs: 1000,

  jitter: 0.08,
  stride: 0.1,
  repDepth: 0.18,
  repReach: 0.9,
  lungeGap: 0.27,

  trialHoldMs: 6000,
  holdMs: 180_000,
  samePlace: 0.3,
  nearer: 1.25,
  background: 0.55,
  maxPeople: 3,

  sureProbability: 0.9,
  clearLogit: 1.5,

  targetBrightness: 0.3,
  maxGain: 3,
  stirLevel: 0.08,
  stirArea: 0.02,
  zoom: 0.4,
  shakeShift: 0.09,
};
