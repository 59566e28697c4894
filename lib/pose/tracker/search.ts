// A search for people: which detections get a run of the landmark model, and whom that run finds.
'worklet';
import type { Body } from './body';
import { TRACKING } from './config';
import { gapBetween, type Crop } from './crop';
import { contains, type Box } from './plane';
import { SAME_PERSON_GAP, type Detection } from './detections';
import { addPerson, isInBackground, lostNear, noteSeen, trackedAs, type People } from './people';

/** A crop that may hold someone who is not tracked. */
export interface Candidate {
  crop: Crop;
  /** The detector saw someone there; `clear`, and had no doubt. */
  detected: boolean;
  clear: boolean;
  /** Something else speaks for it: motion that is nobody's, or that someone was just lost there. */
  expected: boolean;
}

const isAt = (crop: Crop, detection: Crop): boolean =>
  gapBetween(crop, detection) <= SAME_PERSON_GAP;

/** The detections, best first, that are worth a run of the landmark model. */
export function chooseCandidates(
  { tracked }: People,
  detections: Detection[],
  motion: Box | null,
): Candidate[] {
  const present = tracked.filter(({ lost }) => !lost);
  const candidates: Candidate[] = [];
  detections.forEach((crop) => {
    const { clear } = crop;
    const known = present.find(({ body }) => isAt(body.crop, crop));
    const expected =
      motion !== null &&
      contains(motion, crop) &&
      !present.some(({ body }) => contains(body.box, crop));
    if (known) known.proven = known.proven || clear;
    // A faint detection on or beside someone is usually a second, wrong reading of them.
    else if (clear || expected || present.length === 0)
      candidates.push({ crop, detected: true, clear, expected });
  });
  return candidates.slice(0, TRACKING.maxPeople - 1);
}

/** Where someone was last seen. The detector needs a face, so this is tried without it. */
export function lastSeen({ tracked, gone }: People): Candidate[] {
  const missing = tracked.find(({ lost }) => lost) ?? gone.find(({ proven }) => proven);
  return missing ? [{ crop: missing.sureCrop, detected: false, clear: false, expected: true }] : [];
}

/** Takes the body that a candidate held. */
export function noteFound(people: People, body: Body, candidate: Candidate, nowMs: number): void {
  const { detected, clear, expected } = candidate;
  const { tracked } = people;
  const person = trackedAs(people, body) ?? lostNear(people, body);
  if (person) {
    person.proven = person.proven || clear;
    if (person.lost || (body.sure && !person.body.sure)) noteSeen(people, person, body, nowMs);
    return;
  }
  const isCredible = tracked.length > 0 ? body.sure && (clear || expected) : body.sure || detected;
  if (isCredible && !isInBackground(people, body, nowMs)) addPerson(people, body, clear, nowMs);
}

/** Gives up on a doubtful body that neither moves nor shows a face. */
export function dropFurniture(people: People, detections: Detection[], nowMs: number): void {
  people.tracked = people.tracked.filter(
    ({ body, lost, foundAtMs, activity }) =>
      lost ||
      body.sure ||
      nowMs - Math.max(foundAtMs, activity.activeAtMs) < TRACKING.searchMs ||
      detections.some((detection) => isAt(body.crop, detection)),
  );
}
