import type { Exercise } from '@/lib/exercises';
import { clamp } from './geometry';

/** What a locked limb really measures. */
const LOCKED_DEG = 180;
const MAX_CORRECTION_DEG = 6;
/** A person's top is the straightest that they showed lately, so that one glitch is forgotten. */
const FORGET_DEG_PER_MS = 0.5 / 1000;

/**
 * The model reads some people's locked limbs as bent. This stretches the range between the two
 * thresholds by what the person's own top position lacks, and leaves the bottom as measured.
 */
export function createLockoutCorrection({ downBelowDeg, upAboveDeg }: Exercise) {
  let top = { timeMs: 0, angleDeg: 0 };

  return function correct(angleDeg: number, timeMs: number): number {
    const rememberedDeg = top.angleDeg - FORGET_DEG_PER_MS * (timeMs - top.timeMs);
    top = { timeMs, angleDeg: Math.max(angleDeg, rememberedDeg) };
    const correctionDeg = clamp(LOCKED_DEG - top.angleDeg, 0, MAX_CORRECTION_DEG);
    const height = (angleDeg - downBelowDeg) / (upAboveDeg - correctionDeg - downBelowDeg);
    return Math.min(180, angleDeg + correctionDeg * clamp(height, 0, 1));
  };
}
