// Which of the tracked people is the trainee: whoever does reps first, until they have stopped.
import type { Place } from '@/lib/pose/frame';
import { distance } from '@/lib/pose/tracker/plane';
import { isNearer, isSamePlace } from '@/lib/pose/tracker/place';

/** How long one rep makes someone the trainee. It may have been a bystander who stooped. */
const AFTER_ONE_REP_MS = 6000;
/** How long several do: through any rest, but not for good. */
const AFTER_SEVERAL_MS = 180_000;
/** A bystander's place is free again after this long. The tracker misses people now and then. */
const BYSTANDER_GONE_MS = 9000;
/** The tracker reports everyone in view at least this often. */
export const IN_VIEW_MS = 1000;

/** One of the people tracked, as last seen. */
export interface SeenPerson {
  firstPlace: Place;
  place: Place;
  seenAtMs: number;
  /** The sighting before that. */
  previousMs: number;
}

export interface Trainee {
  person: SeenPerson;
  /** Where and when their last rep ended. */
  place: Place;
  repAtMs: number;
  /** The lowest angle of their rep, while they have done just one. */
  onlyRepDeg: number;
  untilMs: number;
  seenAtMs: number;
  /** When someone else last ended a rep that began after theirs. */
  contestedAtMs: number;
  /** Where others were seen together with them. */
  bystanders: Map<SeenPerson, { place: Place; seenAtMs: number }>;
}

function bystanderAt({ bystanders }: Trainee, { place, seenAtMs }: SeenPerson) {
  return [...bystanders.values()].find(
    (other) => seenAtMs - other.seenAtMs < BYSTANDER_GONE_MS && isSamePlace(other.place, place),
  );
}

/** A figure on a screen appears where it is. Someone real had to get there. */
function hasWalkedIn({ firstPlace, place }: SeenPerson, trainee: Trainee): boolean {
  const pixels = distance(firstPlace, place) + Math.abs(firstPlace.size - place.size);
  return pixels > trainee.place.size / 2;
}

export const isInPlace = (trainee: Trainee, { place }: SeenPerson) =>
  isSamePlace(trainee.place, place);

/** Place comes before the tracker's id, since the model can slide from one person onto another. */
function isTrainee(trainee: Trainee, person: SeenPerson): boolean {
  if (isInPlace(trainee, person)) return true;
  if (bystanderAt(trainee, person)) return false;
  if (person === trainee.person) return true;
  const hasLeft = person.seenAtMs - trainee.seenAtMs > IN_VIEW_MS;
  return hasLeft && (!isNearer(trainee.place, person.place) || hasWalkedIn(person, trainee));
}

/** Takes each sighting of someone, and tells whether it is of the trainee. */
export function noteSighting(trainee: Trainee, person: SeenPerson): boolean {
  const { place, seenAtMs, previousMs } = person;
  if (isTrainee(trainee, person)) {
    trainee.seenAtMs = seenAtMs;
    if (!isInPlace(trainee, person)) trainee.person = person;
    return true;
  }
  const known = bystanderAt(trainee, person);
  if (known) known.seenAtMs = seenAtMs;
  // Only sightings in turn prove two people. One after the other may be one person, found again.
  const isBeside = trainee.seenAtMs > previousMs && seenAtMs - previousMs <= IN_VIEW_MS;
  if (isBeside) trainee.bystanders.set(person, { place, seenAtMs });
  return false;
}

/**
 * Someone nearer takes over with a rep, since the trainee so far may be a figure on a screen. Of two
 * who begin in step, it is chance who ends first, so the deeper rep decides.
 */
export const mayTakeOver = (trainee: Trainee, { place }: SeenPerson, inStepDeg: number) =>
  inStepDeg < trainee.onlyRepDeg ? !isNearer(trainee.place, place) : isNearer(place, trainee.place);

export const isContested = (trainee: Trainee, nowMs: number) =>
  nowMs - trainee.contestedAtMs < AFTER_ONE_REP_MS;

/** The trainee once `person` has done a rep. `earlier` is given if they were the trainee already. */
export function traineeAfterRep(person: SeenPerson, repDeg: number, earlier?: Trainee): Trainee {
  const { place, seenAtMs } = person;
  const bystanders = earlier?.bystanders ?? new Map();
  bystanders.delete(person);
  const untilMs = seenAtMs + (earlier ? AFTER_SEVERAL_MS : AFTER_ONE_REP_MS);
  return {
    person,
    place,
    repAtMs: seenAtMs,
    onlyRepDeg: earlier ? -Infinity : repDeg,
    untilMs,
    seenAtMs,
    contestedAtMs: -Infinity,
    bystanders,
  };
}
