// Whom to follow. The landmark model stays on whatever it has, be that a passer-by or a coat on a
// chair, so the detector is asked now and then whether a likelier trainee is in the picture.
import type { Body } from './body';
import { gapBetween, radiusOf, type Crop } from './crop';
import { SAME_PERSON_GAP } from './detections';

/** Real people score well above this. */
const SURE_PROBABILITY = 0.9;
/** Crop radii. Less movement than this is the model's jitter. */
const STILL_GAP = 0.1;
/** A body is far away when its crop covers less than this share of the frame's short side. */
const FAR_SHARE = 0.5;
/** Someone must look this much larger to be surely nearer to the camera. */
const NEARER_RATIO = 1.2;
const SUSPECT_REVIEW_MS = 700;
const ROUTINE_REVIEW_MS = 4000;

export interface Attention {
  searchedAtMs: number;
  movedAtMs: number;
  restingCrop: Crop | null;
}

export function noteMovement(attention: Attention, body: Body, nowMs: number): void {
  'worklet';
  if (attention.restingCrop && gapBetween(attention.restingCrop, body.crop) < STILL_GAP) return;
  attention.restingCrop = body.crop;
  attention.movedAtMs = nowMs;
}

export function isReviewDue(
  attention: Attention,
  body: Body,
  shortSide: number,
  nowMs: number,
): boolean {
  'worklet';
  // Absolute differences, since a restarted camera may restart its clock.
  const suspect =
    body.probability < SURE_PROBABILITY ||
    Math.abs(nowMs - attention.movedAtMs) > SUSPECT_REVIEW_MS ||
    2 * radiusOf(body.crop) < FAR_SHARE * shortSide;
  const interval = suspect ? SUSPECT_REVIEW_MS : ROUTINE_REVIEW_MS;
  return Math.abs(nowMs - attention.searchedAtMs) >= interval;
}

/** Whether a detection could replace the followed body, and so is worth a landmark run. */
export function isContender(crop: Crop, followed: Body): boolean {
  'worklet';
  if (followed.probability < SURE_PROBABILITY) return true;
  return (
    gapBetween(followed.crop, crop) > SAME_PERSON_GAP &&
    radiusOf(crop) > NEARER_RATIO * radiusOf(followed.crop)
  );
}

export function replaces(contender: Body, followed: Body): boolean {
  'worklet';
  return contender.probability >= SURE_PROBABILITY && isContender(contender.crop, followed);
}
