// A bent limb that points at the camera looks straight, so its angle is read in three ways:
//   flat:  the angle in the picture, true only from the side;
//   world: the model's own 3D guess, right from any direction but timid at both ends;
//   reach: how far the limb has shortened since the top, which gives the angle in the limb's own
//          plane, but is vague near straight.
import type { Exercise } from '@/lib/exercises';
import { angleOfSides, clamp, mix } from './geometry';
import type { Sample } from './samples';
import type { BodyView } from './body-view';
import { TUNING } from './tuning';

const LOCKED_DEG = 180;
/** Of each held sample, in the limb's length: about the last five count. */
const HELD_SHARE = 0.2;

const middleOf = (a: number, b: number, c: number) => clamp(c, Math.min(a, b), Math.max(a, b));

/** Foreshortening only ever shortens a limb, so it is at least as long as it looks. */
const reachDegOf = ({ reach, length }: BodyView, straightLength: number) =>
  angleOfSides(0.5, 0.5, reach / Math.max(straightLength, length));

/** The limb's whole length, from a top at which it may still be bent towards the camera. */
function straightLengthAt({ length, reach, worldDeg }: BodyView): number {
  const topDeg = Math.min(LOCKED_DEG, worldDeg + TUNING.maxCorrectionDeg);
  return Math.max(length, reach / Math.sin((topDeg * Math.PI) / 360));
}

/** Estimates one person's working joint, against what their start position has shown. */
export function createJointGauge({ downBelowDeg, upAboveDeg, reachTrust }: Exercise) {
  let straightLength = 0;
  /** The limb's reach in a held start position that the 3D guess too took for straight. */
  let provenReach = 0;
  /** The straightest that the joint has lately read while the start position was held. */
  let held = { angleDeg: 0, timeMs: 0 };
  const heldDegAt = (timeMs: number) =>
    held.angleDeg - (TUNING.forgetDegPerSec * (timeMs - held.timeMs)) / 1000;

  function measure(now: BodyView, atFullReach: boolean): number {
    const { flatDeg, worldDeg, straighterDeg, frontness } = now;
    const vagueReachDeg = reachDegOf(now, TUNING.lengthTolerance * straightLength);
    const middleDeg = middleOf(flatDeg, worldDeg, vagueReachDeg);
    // Head on, and hardly before, a soft top looks straight. The 3D guess tells them apart, but it
    // bends some straight limbs, so a limb that is as long as when it was held straight overrules it.
    const doubt = atFullReach ? 0 : frontness ** 4;
    const agreedDeg = mix(middleDeg, Math.min(middleDeg, straighterDeg), doubt);
    if (!reachTrust) return agreedDeg;

    const reachDeg = reachDegOf(now, straightLength);
    const wholeDeg = mix(reachTrust.wholeDeg, downBelowDeg, frontness);
    const trust = (reachTrust.fromDeg - reachDeg) / (reachTrust.fromDeg - wholeDeg);
    return mix(agreedDeg, reachDeg, clamp(trust, 0, 1));
  }

  return {
    learnTop(top: BodyView) {
      straightLength = straightLengthAt(top);
    },

    /** One sample may be a glitch, so a held position is worth more than the top of a movement. */
    learnHeld(now: Sample) {
      straightLength = mix(straightLength, straightLengthAt(now), HELD_SHARE);
      if (now.straighterDeg + TUNING.maxCorrectionDeg > upAboveDeg)
        provenReach = Math.max(provenReach, now.reach);
      held = { angleDeg: Math.max(heldDegAt(now.timeMs), measure(now, false)), timeMs: now.timeMs };
    },

    /** The person has left the position, and may come back elsewhere or turned. */
    forget() {
      straightLength = provenReach = held.angleDeg = 0;
    },

    /** The top is raised by what the held limb lacks of straight. The bottom stays as measured. */
    read(now: Sample): number {
      const angleDeg = measure(now, provenReach > 0 && now.reach > TUNING.fullReach * provenReach);
      const mostDeg = mix(TUNING.maxSideCorrectionDeg, TUNING.maxCorrectionDeg, now.frontness);
      const correctionDeg = Math.min(mostDeg, LOCKED_DEG - heldDegAt(now.timeMs));
      const height = (angleDeg - downBelowDeg) / (upAboveDeg - correctionDeg - downBelowDeg);
      return Math.min(LOCKED_DEG, angleDeg + correctionDeg * clamp(height, 0, 1));
    },
  };
}
