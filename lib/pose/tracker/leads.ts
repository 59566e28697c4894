// What to make of a search: which detections deserve a look, and who it is that the look finds.
import { bystanderLike, heldPerson, see, show, type Attention, type Person } from './attention';
import type { Body } from './body';
import { TRACKING } from './config';
import { contains, distanceBetween, gapBetween, type Box, type Crop } from './crop';
import { SAME_PERSON_GAP, type Detection } from './detections';
import { createEffort } from './effort';
import { isAlike, isBehind, isSame, isTwin } from './likeness';

/** A place where a search suggests that someone is. */
export interface Lead {
  crop: Crop;
  /** The detector has no doubt. */
  clear: boolean;
  /** Something stirs there that is nobody known. */
  moving: boolean;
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
  const bystander = bystanderLike(attention, body);
  if (bystander) {
    bystander.body = body;
    bystander.seenAtMs = nowMs;
    return true;
  }
  const person = attention.people.find(({ lost, body: last }) =>
    lost
      ? !isBehind(body, last, attention.shortSide) &&
        distanceBetween(last.crop, body.crop) < last.size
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
  if (hold) return isBehind(body, hold.body, attention.shortSide);
  const recent = shown && nowMs - shown.seenAtMs < TRACKING.routineMs ? [shown] : [];
  return people
    .concat(recent)
    .some((one) => one.proven && isBehind(body, one.body, attention.shortSide));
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
