import type { PoseFrame } from '@/lib/pose/frame';
import type { Reading, RepCounter, TraineeChoice } from './reading';
import {
  IN_VIEW_MS,
  isContested,
  isInPlace,
  mayTakeOver,
  noteSighting,
  traineeAfterRep,
  type SeenPerson,
  type Trainee,
} from './trainee';

/** More than the tracker knows at once. */
const REMEMBERED = 8;
/** For sources that only ever show one person, and so give no place. */
const ONLY_PLACE = { x: 0, y: 0, size: 1 };

type Counted = SeenPerson & { id: PoseFrame['personId']; counter: RepCounter };

/** Counts each tracked person's movement apart, and reports the trainee's alone. */
export function countEachPerson(createCounter: () => RepCounter): RepCounter {
  /** The least recently seen comes first. */
  const people = new Map<PoseFrame['personId'], Counted>();
  const nobody = createCounter();
  let trainee: Trainee | undefined;
  /** Whom the readings are about. */
  let shown: Counted | undefined;
  let latest: Reading | undefined;
  let timestampMs = NaN;
  let nowMs = 0;

  function personIn({ personId, place = ONLY_PLACE }: PoseFrame): Counted {
    const person = people.get(personId) ?? {
      id: personId,
      counter: createCounter(),
      firstPlace: place,
      seenAtMs: -Infinity,
    };
    const seen = Object.assign(person, { place, previousMs: person.seenAtMs, seenAtMs: nowMs });
    people.delete(personId);
    people.set(personId, seen);
    if (people.size > REMEMBERED) people.delete(people.keys().next().value);
    return seen;
  }

  const isInView = (person?: SeenPerson) => person && nowMs - person.seenAtMs <= IN_VIEW_MS;

  function readNobody(frame: PoseFrame): Reading {
    return (latest = (shown?.counter ?? nobody).read({ ...frame, landmarks: null }));
  }

  /** Two people can both pass for the trainee. Then the one in the trainee's place is shown. */
  function isBetterShown(person: SeenPerson, frame: PoseFrame): boolean {
    if (!shown || !isInView(shown)) return true;
    if (!trainee) return !frame.secondary;
    return person === trainee.person ? !isInPlace(trainee, shown) : isInPlace(trainee, person);
  }

  function readPerson(frame: PoseFrame, given?: TraineeChoice): Reading {
    const person = personIn(frame);
    const reading = person.counter.read(frame);
    const rep = reading.events.find((event) => event.type === 'rep');
    const isOwnChoice = !trainee || noteSighting(trainee, person);
    let isAccepted = given ? given.personId === frame.personId : isOwnChoice;

    if (rep && isAccepted) trainee = traineeAfterRep(person, rep.minAngle, trainee);
    else if (rep && trainee && !given) {
      // Of two reps done in step, one has been counted already.
      const isInStep = trainee.repAtMs > nowMs - 1000 * rep.durationSec;
      if (isInStep) reading.events = [];
      else trainee.contestedAtMs = nowMs;
      isAccepted = mayTakeOver(trainee, person, isInStep ? rep.minAngle : Infinity);
      if (isAccepted) trainee = traineeAfterRep(person, rep.minAngle);
    }
    if (!isAccepted && shown === person) shown = undefined;
    if (isAccepted && (rep || given || isBetterShown(person, frame))) shown = person;

    if (shown === person) return (latest = reading);
    return latest && isInView(shown) ? { ...latest, events: [] } : readNobody(frame);
  }

  return {
    read(cameraFrame, given) {
      // A timestamp that repeats, goes back or is no number lets no time pass.
      const elapsedMs = cameraFrame.timestampMs - timestampMs;
      if (elapsedMs > 0 && elapsedMs < Infinity) nowMs += elapsedMs;
      timestampMs = cameraFrame.timestampMs;
      const frame = { ...cameraFrame, timestampMs: nowMs };
      if (trainee && nowMs > trainee.untilMs) trainee = undefined;
      const reading = frame.landmarks ? readPerson(frame, given) : readNobody(frame);
      if (!trainee) return reading;
      const personId = shown && isInView(shown) ? shown.id : null;
      return { ...reading, trainee: { personId, isContested: isContested(trainee, nowMs) } };
    },
    restart() {
      for (const { counter } of people.values()) counter.restart();
    },
  };
}
