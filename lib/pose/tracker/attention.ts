// Whom to watch. Until someone does a rep, the likely people take turns. From then on that person
// is held by place and size, and whoever else is seen beside them is known as a bystander.
import type { Body } from './body';
import { TRACKING } from './config';
import type { Box, Crop } from './crop';
import { noteEffort, type Effort } from './effort';
import { isBehind, isNearer, isSame, isTwin } from './likeness';

export interface Person {
  id: number;
  /** As last seen. */
  body: Body;
  seenAtMs: number;
  lookedAtMs: number;
  /** The last look did not find them. */
  lost: boolean;
  /** Where the model last had no doubt of them. */
  sureCrop: Crop;
  /** They have been detected clearly or have done a rep, so they are no coat on a chair. */
  proven: boolean;
  effort: Effort;
}

interface Bystander {
  body: Body;
  seenAtMs: number;
}

interface Hold {
  personId: number;
  /** The trainee in their latest rep. */
  body: Body;
  untilMs: number;
  /** One person left their place and another is in it, so the next rep must tell which they are. */
  contested: boolean;
  bystanders: Bystander[];
}

export interface Attention {
  /** The first is the one shown. */
  people: Person[];
  hold: Hold | null;
  /** The last person shown, whose id goes to the next of their size once they have gone. */
  shown: Person | null;
  idCount: number;
  /** Of the frame. */
  shortSide: number;
}

export function createAttention(shortSide: number): Attention {
  'worklet';
  return { people: [], hold: null, shown: null, idCount: 0, shortSide };
}

/** The trainee, if they are where they did their last rep. */
export function heldPerson({ people, hold }: Attention): Person | undefined {
  'worklet';
  if (!hold || hold.contested) return undefined;
  return people.find(({ id, body }) => id === hold.personId && isSame(hold.body, body));
}

export function bystanderLike({ hold }: Attention, body: Body): Bystander | undefined {
  'worklet';
  if (!hold || isSame(hold.body, body)) return undefined;
  return hold.bystanders.find((bystander) => isSame(bystander.body, body));
}

/** Where movement is no news. */
export function knownBoxes({ people, hold }: Attention): Box[] {
  'worklet';
  return [...people, ...(hold ? hold.bystanders : [])].map(({ body }) => body.box);
}

export function isCrowded(attention: Attention): boolean {
  'worklet';
  const present = attention.people.filter(({ proven, lost }) => proven && !lost);
  const held = heldPerson(attention);
  return held
    ? present.some(({ body }) => isBehind(held.body, body, attention.shortSide))
    : present.length > 1;
}

export function show(attention: Attention, person: Person): void {
  'worklet';
  attention.people = [person].concat(attention.people.filter((other) => other !== person));
}

/** Stops watching whoever cannot be the trainee. */
function narrow(attention: Attention, nowMs: number): void {
  'worklet';
  const { people, hold } = attention;
  const held = heldPerson(attention);
  attention.people = people.filter((person, index) => {
    const { body, lost } = person;
    if (lost && index > 0) return false;
    if (people.slice(0, index).some((other) => !other.lost && isTwin(other.body, body))) {
      return false;
    }
    // Someone nearer may yet be the trainee, and the one held a picture on a screen.
    if (!hold || !held || person === held || isNearer(body, held.body)) return true;
    hold.bystanders.push({ body, seenAtMs: nowMs });
    return false;
  });
}

function holdOnto(attention: Attention, person: Person, nowMs: number): void {
  'worklet';
  const { hold } = attention;
  const earlier = hold && hold.personId === person.id ? hold : null;
  attention.hold = {
    personId: person.id,
    body: person.body,
    untilMs: nowMs + (earlier ? TRACKING.holdMs : TRACKING.trialHoldMs),
    contested: false,
    bystanders: earlier ? earlier.bystanders : [],
  };
  person.proven = true;
  show(attention, person);
}

export function see(attention: Attention, person: Person, body: Body, nowMs: number): void {
  'worklet';
  person.body = body;
  person.seenAtMs = person.lookedAtMs = nowMs;
  person.lost = false;
  if (body.sure) person.sureCrop = body.crop;
  if (noteEffort(person.effort, body, nowMs)) holdOnto(attention, person, nowMs);
  narrow(attention, nowMs);
}

/** Takes what the landmark model found where `person` was. */
export function notePerson(attention: Attention, person: Person, body: Body | null, nowMs: number) {
  'worklet';
  // When someone leaves, the model may slide onto whoever was behind them.
  if (body && !bystanderLike(attention, body)) return see(attention, person, body, nowMs);
  person.lookedAtMs = nowMs;
  person.lost = true;
  narrow(attention, nowMs);
}

/** Lets go of whoever has been gone for too long. */
export function passTime(attention: Attention, nowMs: number): void {
  'worklet';
  const { people, hold } = attention;
  attention.shown = people[0] ?? attention.shown;
  attention.people = people.filter(
    ({ lost, seenAtMs }) => !lost || nowMs - seenAtMs <= TRACKING.graceMs,
  );
  if (!hold) return;
  if (nowMs > hold.untilMs) attention.hold = null;
  // The detector misses people now and then, so one search without them is not enough.
  hold.bystanders = hold.bystanders.filter(
    ({ seenAtMs }) => nowMs - seenAtMs < 3 * TRACKING.routineMs,
  );
}
