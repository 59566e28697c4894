/**
 * The counter's free numbers, set on the tuning footage (docs/benchmarks.md). Lengths are in
 * lengths of the working limb. What only one exercise needs is in its definition's `shape`.
 */
export const TUNING = {
  /** Frames further apart than this say nothing of what happened between them. */
  maxGapMs: 600,
  /** Anything shorter is a blink: of the tracker, or of the body's movement. */
  blinkMs: 250,
  /** How long a deep rep may hang short of the top, or be lost from view, and still be judged. */
  patienceMs: 4000,
  /** Staying down for longer than this is a rest. */
  maxBottomMs: 7000,

  /** The shoulders sink at least this far in an attempt at a rep. A third of it is progress. */
  minSwing: 0.06,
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
  /** From the side the far limb is half guessed, so this share of a difference between the two is believed. */
  farSideTrust: 0.7,
  /** A hand or foot that seems to rise by this share of the body's descent has been mistaken. */
  maxTipLift: 0.7,
  /** Without the limb, a movement is only taken for a rep if the body sinks this far. */
  minUnseenSink: 0.35,

  /** A hip or knee that bends further than this is folded, as on all fours. */
  foldedBelowDeg: 140,
  /** Seen from the head or the feet, the body is shorter than this, and its line is unknown. */
  minSideOnLength: 1.35,
  /** A cue stays this long after its cause has gone, so that it never flickers. */
  cueLingerMs: 900,
};
