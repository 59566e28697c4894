// Whom to follow. The landmark model stays on whatever it has, be that a passer-by or a coat on a
// chair, so the detector is asked now and then whether a likelier trainee is in the picture.
import type { Body } from './body';
import { gapBetween, radiusOf, type Crop } from './crop';
import { SAME_PERSON_GAP, type Detection } from './detections';

/** People in plain view score well above this. */
const SURE_PROBABILITY = 0.9;
/** Crop radii. Less movement than this is the model's jitter. */
const STILL_GAP = 0.1;
/** A body is far away when its crop covers less than this share of the frame's short side. */
const FAR_SHARE = 0.5;
const SUSPECT_REVIEW_MS = 700;
const ROUTINE_REVIEW_MS = 4000;
/** What has neither moved nor shown a face for this long is taken for furniture. */
const LIFELESS_MS = 2000;
/** How much larger a newcomer must look to take over. A moving body is probably mid-set. */
const NEARER_THAN_STILL = 1.1;
const NEARER_THAN_MOVING = 1.4;
/** For this long after losing the trainee, look where they were, and not at people behind. */
const GRACE_MS = 1000;
const BEHIND_RATIO = 0.75;
const MAX_CANDIDATES = 2;

export interface Attention {
  searchedAtMs: number;
  movedAtMs: number;
  faceSeenAtMs: number;
  restingCrop: Crop | null;
  sureCrop: Crop | null;
  sureAtMs: number;
}

export function createAttention(): Attention {
  'worklet';
  return {
    searchedAtMs: 0,
    movedAtMs: 0,
    faceSeenAtMs: 0,
    restingCrop: null,
    sureCrop: null,
    sureAtMs: 0,
  };
}

/** Absolute, since a restarted camera may restart its clock. */
function msBetween(thenMs: number, nowMs: number): number {
  'worklet';
  return Math.abs(nowMs - thenMs);
}

function isStill(attention: Attention, nowMs: number): boolean {
  'worklet';
  return msBetween(attention.movedAtMs, nowMs) > SUSPECT_REVIEW_MS;
}

function isLifeless(attention: Attention, nowMs: number): boolean {
  'worklet';
  return (
    msBetween(attention.movedAtMs, nowMs) > LIFELESS_MS &&
    msBetween(attention.faceSeenAtMs, nowMs) > LIFELESS_MS
  );
}

export function isSure(body: Body): boolean {
  'worklet';
  return body.probability >= SURE_PROBABILITY;
}

export function noteBody(attention: Attention, body: Body, nowMs: number): void {
  'worklet';
  if (isSure(body)) {
    attention.sureCrop = body.crop;
    attention.sureAtMs = nowMs;
  }
  if (!attention.restingCrop || gapBetween(attention.restingCrop, body.crop) >= STILL_GAP) {
    attention.restingCrop = body.crop;
    attention.movedAtMs = nowMs;
  }
}

export function isReviewDue(
  attention: Attention,
  body: Body,
  shortSide: number,
  nowMs: number,
): boolean {
  'worklet';
  const far = 2 * radiusOf(body.crop) < FAR_SHARE * shortSide;
  const suspect = far || !isSure(body) || isStill(attention, nowMs);
  const intervalMs = suspect ? SUSPECT_REVIEW_MS : ROUTINE_REVIEW_MS;
  return msBetween(attention.searchedAtMs, nowMs) >= intervalMs;
}

function findRivals(
  attention: Attention,
  detections: Detection[],
  followed: Body,
  nowMs: number,
): Crop[] {
  'worklet';
  const own = detections.find((crop) => gapBetween(followed.crop, crop) <= SAME_PERSON_GAP);
  if (own && own.clear) attention.faceSeenAtMs = nowMs;

  let sizeToBeat = isStill(attention, nowMs) ? NEARER_THAN_STILL : NEARER_THAN_MOVING;
  if (!isSure(followed) && !(own && own.clear)) sizeToBeat = BEHIND_RATIO;
  if (isLifeless(attention, nowMs)) sizeToBeat = 0;
  return detections.filter(
    (crop) => crop !== own && crop.clear && radiusOf(crop) > sizeToBeat * radiusOf(followed.crop),
  );
}

function findTrainee(attention: Attention, detections: Detection[], nowMs: number): Crop[] {
  'worklet';
  const last = attention.sureCrop;
  if (!last || msBetween(attention.sureAtMs, nowMs) > GRACE_MS) return detections;
  // A faint detection elsewhere, or turned round, cannot be someone who was just here.
  const plausible: Crop[] = detections.filter((crop) =>
    crop.clear
      ? radiusOf(crop) > BEHIND_RATIO * radiusOf(last)
      : gapBetween(last, crop) <= SAME_PERSON_GAP,
  );
  return plausible.slice(0, MAX_CANDIDATES - 1).concat(last);
}

/** The crops, best first, that are worth a run of the landmark model after a search. */
export function chooseCandidates(
  attention: Attention,
  detections: Detection[],
  followed: Body | null,
  nowMs: number,
): Crop[] {
  'worklet';
  attention.searchedAtMs = nowMs;
  const crops = followed
    ? findRivals(attention, detections, followed, nowMs)
    : findTrainee(attention, detections, nowMs);
  return crops.slice(0, MAX_CANDIDATES);
}

/** Gives up on a doubtful body that shows no sign of life. Returns whether it did. */
export function dismissFurniture(attention: Attention, followed: Body, nowMs: number): boolean {
  'worklet';
  const furniture = !isSure(followed) && isLifeless(attention, nowMs);
  if (furniture) attention.sureCrop = null;
  return furniture;
}
