// The people who are tracked. Which of them is the trainee shows only in their reps, so the counter
// decides that.
'worklet';
import { createActivity, noteActivity, type Activity } from './activity';
import type { Body } from './body';
import { TRACKING } from './config';
import type { Crop } from './crop';
import { distance, type Point } from './plane';
import { isFarBehind, isSamePlace, isSameSize } from './place';

export interface Person {
  id: number;
  /** As last seen. */
  body: Body;
  foundAtMs: number;
  seenAtMs: number;
  /** When a model last ran for them, whether or not it found them. */
  checkedAtMs: number;
  lost: boolean;
  /** Where the model last had no doubt of them. */
  sureCrop: Crop;
  /** Where they were at the last search for people. */
  searchedAt: Point;
  /** They have been detected clearly or have been active, so they are no coat on a chair. */
  proven: boolean;
  activity: Activity;
}

export interface People {
  /** The first is the primary person: the likeliest trainee, going by movement alone. */
  tracked: Person[];
  /** Those who were lost for good, latest first. Someone like them who turns up gets their id. */
  gone: Person[];
  idCount: number;
  /** Of the frame. */
  shortSide: number;
}

export function createPeople(shortSide: number): People {
  return { tracked: [], gone: [], idCount: 0, shortSide };
}

/** The model can read one person at two sizes, above all close up. */
function isDuplicate(a: Body, b: Body): boolean {
  const head = (TRACKING.samePlace / 3) * Math.max(a.size, b.size);
  return isSamePlace(a, b) || distance(a.landmarks.nose, b.landmarks.nose) < head;
}

export const trackedAs = ({ tracked }: People, body: Body, except?: Person): Person | undefined =>
  tracked.find((one) => one !== except && !one.lost && isDuplicate(one.body, body));

/** Whether someone has shown themselves likelier than the primary person. */
function outranks(person: Person, primary: Person): boolean {
  if (person.proven !== primary.proven) return person.proven;
  return person.activity.activeAtMs > primary.activity.activeAtMs + TRACKING.searchMs;
}

export function noteSeen(people: People, person: Person, body: Body, nowMs: number): void {
  const { activity } = person;
  noteActivity(activity, person.body, body, nowMs - person.seenAtMs, nowMs);
  person.body = body;
  person.seenAtMs = person.checkedAtMs = nowMs;
  person.lost = false;
  if (body.sure) person.sureCrop = body.crop;
  if (body.sure && activity.activeAtMs === nowMs) person.proven = true;
  if (!outranks(person, people.tracked[0])) return;
  people.tracked = [person].concat(people.tracked.filter((other) => other !== person));
}

/** Takes what the landmark model found where `person` was. */
export function noteChecked(people: People, person: Person, body: Body | null, nowMs: number) {
  const other = body && trackedAs(people, body, person);
  // The model has slid from one of the two onto the other: the one who had further to go.
  const isTheirs = body && (!other || distance(person.body, body) <= distance(other.body, body));
  if (other && isTheirs) other.lost = true;
  if (isTheirs) noteSeen(people, person, body, nowMs);
  else person.lost = true;
}

/** The model can follow a passer-by away from someone, who is then left standing untracked. */
export const hasWalkedOff = ({ body, searchedAt }: Person): boolean =>
  distance(body, searchedAt) > body.size / 2;

/** Far smaller than someone who is here, or just was, and not back in a place of their own. */
export function isInBackground(people: People, body: Body, nowMs: number): boolean {
  if (people.gone.some((one) => one.proven && isSamePlace(one.body, body))) return false;
  return people.tracked
    .concat(people.gone.filter(({ seenAtMs }) => nowMs - seenAtMs < TRACKING.searchMs))
    .some((one) => one.proven && isFarBehind(body, one.body, people.shortSide));
}

/** Of those just lost, the nearest who could have got to where `body` is. */
export const lostNear = ({ tracked, shortSide }: People, body: Body): Person | undefined =>
  tracked
    .filter(({ lost, body: last }) => lost && distance(last, body) < last.size)
    .filter((one) => !isFarBehind(body, one.body, shortSide))
    .sort((a, b) => distance(a.body, body) - distance(b.body, body))[0];

export function addPerson(people: People, body: Body, proven: boolean, nowMs: number): void {
  const { gone } = people;
  const returning =
    gone.find((one) => isSamePlace(one.body, body)) ??
    gone.find((one) => isSameSize(one.body, body));
  const person: Person = {
    id: returning ? returning.id : ++people.idCount,
    body,
    foundAtMs: nowMs,
    seenAtMs: nowMs,
    checkedAtMs: nowMs,
    lost: false,
    sureCrop: body.crop,
    searchedAt: body,
    proven,
    activity: createActivity(body),
  };
  people.gone = gone.filter((one) => one !== returning);
  people.tracked.push(person);
  noteSeen(people, person, body, nowMs);
  // In a crowd, those nearest the camera are kept.
  const [primary, ...others] = people.tracked;
  others.sort((a, b) => b.body.size - a.body.size);
  people.tracked = [primary].concat(others).slice(0, TRACKING.maxPeople);
}

/** Stops seeking whoever has been lost for too long. */
export function dropLost(people: People, nowMs: number): void {
  const person = people.tracked.find((one) => one.lost && nowMs - one.seenAtMs > TRACKING.graceMs);
  if (!person) return;
  people.tracked = people.tracked.filter((other) => other !== person);
  people.gone = [person].concat(people.gone).slice(0, TRACKING.maxPeople);
}

/** The picture has been turned, which moves its centre by this much. Everyone is sought from there. */
export function recentre(people: People, dx: number, dy: number, nowMs: number): void {
  people.tracked.forEach((person) => {
    const { body, sureCrop } = person;
    person.body = { ...body, x: body.x + dx, y: body.y + dy };
    person.sureCrop = { ...sureCrop, x: sureCrop.x + dx, y: sureCrop.y + dy };
    person.lost = true;
    // The camera may have given no frames while it turned.
    person.seenAtMs = nowMs;
    person.checkedAtMs = -Infinity;
  });
}
