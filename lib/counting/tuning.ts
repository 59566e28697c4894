/**
 * The counter's free numbers, set on the footage (docs/benchmarks.md). Lengths are in
 * lengths of the working limb. What only one exercise needs is in its definition.
 */
export const TUNING = {
  /** Frames further apart than this say nothing of what happened between them. */
  maxGapMs: 600,
  /** Anything shorter is a blink: of the tracker, or of the body's movement. */
  blinkMs: 250,
  /** How long a deep rep may hang short of the top, or be lost from view, and still be judged. */
  patienceMs: 4000,
  /** Staying down for longer than this is a rest, unless it is plainly a held rep. */
  longHoldMs: 7000,

  /** The recogniser's score must pass this. It is under 0, as refusing a rep is the worse mistake. */
  minScore: -1,
  /** Added for a movement like the last reps, and taken off for one that stays down this long. */
  doubtScore: 3,
  pauseMs: 1200,
  /** Two movements are alike if their features differ by less, in standard deviations. */
  alikeWithin: 0.6,

  /** The shoulders sink at least this far in an attempt at a rep. A third of it is progress. */
  minSwing: 0.05,
  /** A rise that falls short of the top is over once the body sinks again by this share of it. */
  turnShare: 0.25,
  /** The lowest part of a movement begins at this share of its depth. */
  lowShare: 0.8,
  /** A rep ends this close to where it began. */
  maxDrift: 0.6,

  /** The most that is added where the model reads a straight limb as bent. */
  maxCorrectionDeg: 12,
  /** From the side it may also read 2° too straight, and a top that is 15° short must not count. */
  maxSideCorrectionDeg: 11,
  /** How a limb reads changes with place and light, so a straight reading is forgotten. */
  forgetDegPerSec: 0.5,
  /** Two readings of one joint position may differ by this much. */
  jitterDeg: 6,
  /** A limb this close to its full length may be straight: lengths jitter, most of all there. */
  lengthTolerance: 0.88,
  /** A limb this close to its held reach is straight. One that is 15° short of the top has 0.954. */
  fullReach: 0.975,

  /** The model guesses at a limb that it sees less plainly than this. */
  minClarity: 0.4,
  /** A hand or foot that seems to rise by this share of the body's descent has been mistaken. */
  maxTipLift: 0.7,
  /** A hand or foot this close to the picture's edge may be outside it, unless seen this plainly. */
  edgeMargin: 0.2,
  sureClarity: 0.95,

  /** A hip or knee that bends further than this is folded, as on all fours. */
  foldedBelowDeg: 140,
  /** Seen from the head or the feet, the body is shorter than this, and its line is unknown. */
  minSideOnLength: 1.35,
  /** A cue stays this long after its cause has gone, so that it never flickers. */
  cueLingerMs: 900,
};
