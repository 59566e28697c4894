// Whom to watch. Until someone does a rep, the likely people take turns. From then on that person
// is held by place and size, and whoever else is seen beside them is known as a bystander.
import type { Body } from './body';
import { TRACKING } from './config';
import { contains, distanceBetween, gapBetween, type Box, type Crop } from './crop';
import { SAME_PERSON_GAP, type Detection } from './detections';
import { createEffort, noteEffort, type Effort } from './effort';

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

interface Hold {
  personId: number;
  /** The trainee in their latest rep. */
  body: Body;
  untilMs: number;
  /** One person left their place and another is in it, so the next rep must tell which they are. */
  contested: boolean;
  bystanders: { body: Body; seenAtMs: number }[];
}

/** A place where a search suggests that someone is. */
export interface Lead {
  crop: Crop;
  /** The detector has no doubt. */
  clear: boolean;
  /** Something stirs there that is nobody known. */
  moving: boolean;
}

export interface Attention {
  /** The first is the one shown. */
  people: Person[];
  hold: Hold | null;
  /** The last person shown, whose id goes to the next of their size once they have gone. */
  shown: Person | null;
  idCount: number;
  /** Of the frame. Nobody looks more like the trainee for being larger than this. */
  shortSide: number;
}

export function createAttention(shortSide: number): Attention {
  'worklet';
  return { people: [], hold: null, shown: null, idCount: 0, shortSide };
}

function isNearer(a: Body, b: Body): boolean {
  'worklet';
  return a.size > TRACKING.nearer * b.size;
}

function isAlike(a: Body, b: Body): boolean {
  'worklet';
  return !isNearer(a, b) && !isNearer(b, a);
}

function isSame(a: Body, b: Body): boolean {
  'worklet';
  return isAlike(a, b) && distanceBetween(a.crop, b.crop) < TRACKING.samePlace * a.size;
}

/** The model can read one person at two sizes, above all close up. */
function isTwin(a: Body, b: Body): boolean {
  'worklet';
  const { nose } = a.landmarks;
  const head = (TRACKING.samePlace / 3) * Math.max(a.size, b.size);
  return isSame(a, b) || distanceBetween(nose, b.landmarks.nose) < head;
}

function isBehind({ shortSide }: Attention, a: Body, b: Body): boolean {
  'worklet';
  return a.size < TRACKING.background * Math.min(b.size, shortSide);
}

/** The trainee, if they are where they did their last rep. */
export function heldPerson({ people, hold }: Attention): Person | undefined {
  'worklet';
  if (!hold || hold.contested) return undefined;
  return people.find(({ id, body }) => id === hold.personId && isSame(hold.body, body));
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
    ? present.some(({ body }) => isBehind(attention, held.body, body))
    : present.length > 1;
}

function show(attention: Attention, person: Person): void {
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

function see(attention: Attention, person: Person, body: Body, nowMs: number): void {
  'worklet';
  person.body = body;
  person.seenAtMs = person.lookedAtMs = nowMs;
  person.lost = false;
  if (body.sure) person.sureCrop = body.crop;
  if (noteEffort(person.effort, body, nowMs)) {
    holdOnto(attention, person, nowMs);
  }
  narrow(attention, nowMs);
}

/** Takes what the landmark model found where `person` was. */
export function notePerson(attention: Attention, person: Person, body: Body | null, nowMs: number) {
  'worklet';
  // When someone leaves, the model may slide onto whoever was behind them.
  if (body && !isBehind(attention, body, person.body)) return see(attention, person, body, nowMs);
  person.lookedAtMs = nowMs;
  person.lost = true;
  narrow(attention, nowMs);
}

function idFor(attention: Attention, body: Body): number {
  'worklet';
  const { people, hold, shown } = attention;
  if (hold && isSame(hold.body, body)) {
    // The model may have been drawn off the trainee by a passer-by.
    const stranger = people.find(({ id }) => id === hold.personId);
    if (stranger) stranger.id = ++attention.idCount;
    hold.contested = people.length > 0;
    return hold.personId;
  }
  const isBack = shown && people.length === 0 && isAlike(shown.body, body);
  return isBack ? shown.id : ++attention.idCount;
}

/** Whether `body` is one of the people already known, who are then brought up to date. */
function recognise(attention: Attention, body: Body, clear: boolean, nowMs: number): boolean {
  'worklet';
  const { people, hold } = attention;
  const bystander =
    hold && !isSame(hold.body, body) && hold.bystanders.find((one) => isSame(one.body, body));
  if (bystander) {
    bystander.body = body;
    bystander.seenAtMs = nowMs;
    return true;
  }
  const person = people.find(({ lost, body: last }) =>
    lost
      ? !isBehind(attention, body, last) && distanceBetween(last.crop, body.crop) < last.size
      : isTwin(last, body),
  );
  if (!person) return false;
  person.proven = person.proven || clear;
  if (person.lost || (body.sure && !person.body.sure)) see(attention, person, body, nowMs);
  return true;
}

/** Far smaller than the trainee, or than someone who is here or just was. */
function isInBackground(attention: Attention, body: Body, nowMs: number): boolean {
  'worklet';
  const { people, hold, shown } = attention;
  if (hold) return isBehind(attention, body, hold.body);
  const recent = shown && nowMs - shown.seenAtMs < TRACKING.routineMs ? [shown] : [];
  return people.concat(recent).some((one) => one.proven && isBehind(attention, body, one.body));
}

/** Takes a body that a search turned up. Returns whether it was refused as too far away. */
export function noteFound(attention: Attention, body: Body, lead: Lead, nowMs: number): boolean {
  'worklet';
  const { people, hold } = attention;
  const { clear, moving } = lead;
  if (recognise(attention, body, clear, nowMs)) return false;
  const isAwaited = hold !== null && isSame(hold.body, body);
  const isCredible =
    people.length > 0 ? body.sure && (clear || moving || isAwaited) : body.sure || clear || !hold;
  if (!isCredible) return false;
  if (isInBackground(attention, body, nowMs)) {
    if (hold && heldPerson(attention)) hold.bystanders.push({ body, seenAtMs: nowMs });
    return true;
  }

  const person: Person = {
    id: idFor(attention, body),
    body,
    seenAtMs: nowMs,
    lookedAtMs: nowMs,
    lost: false,
    sureCrop: body.crop,
    proven: clear,
    effort: createEffort(nowMs),
  };
  people.push(person);
  if (isAwaited || (clear && !people[0].proven)) show(attention, person);
  see(attention, person, body, nowMs);
  attention.people = attention.people.slice(0, TRACKING.maxPeople);
  return false;
}

/** Where someone is expected back. The detector needs a face, so this is tried without it. */
export function awaitedCrop(attention: Attention): Crop | null {
  'worklet';
  const { people, hold } = attention;
  if (people[0]?.lost) return people[0].sureCrop;
  return hold && !heldPerson(attention) ? hold.body.crop : null;
}

/** The detections, best first, that are worth a run of the landmark model. */
export function chooseLeads(
  attention: Attention,
  detections: Detection[],
  stir: Box | null,
  nowMs: number,
): Lead[] {
  'worklet';
  const { people, hold } = attention;
  const awaited = awaitedCrop(attention);
  const leads: Lead[] = [];
  detections.forEach((crop) => {
    const { clear } = crop;
    const isAt = (place: Crop) => gapBetween(place, crop) <= SAME_PERSON_GAP;
    const watched = people.find(({ lost, body }) => !lost && isAt(body.crop));
    const bystander = hold?.bystanders.find(({ body }) => isAt(body.crop));
    const moving =
      stir !== null && contains(stir, crop) && !people.some(({ body }) => contains(body.box, crop));
    if (watched) watched.proven = watched.proven || clear;
    else if (awaited && isAt(awaited)) leads.push({ crop, clear, moving });
    else if (bystander) bystander.seenAtMs = nowMs;
    // A faint detection on or beside someone is usually a second, wrong reading of them.
    else if (clear || moving || people.length === 0) leads.push({ crop, clear, moving });
  });
  return leads.slice(0, TRACKING.maxPeople - 1);
}

/** Gives up on a doubtful body that neither moves nor shows a face. */
export function dismissFurniture(attention: Attention, detections: Detection[], nowMs: number) {
  'worklet';
  attention.people = attention.people.filter(
    ({ body, lost, effort }) =>
      lost ||
      body.sure ||
      nowMs - effort.workedAtMs < TRACKING.routineMs ||
      detections.some((detection) => gapBetween(body.crop, detection) <= SAME_PERSON_GAP),
  );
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
