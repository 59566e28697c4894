// When a model has to run. Every other frame is skipped, which is what keeps the phone cool.
import { heldPerson, knownBoxes, type Attention, type Person } from './attention';
import { TRACKING } from './config';
import { stirOutside, stirsAt, type Glance } from './glance';

/** Timestamps are rounded, and cameras are not quite regular. */
const SLACK_MS = 5;

/** The tracker's own time, which goes on when the camera's timestamps restart or stick. */
export interface Clock {
  nowMs: number;
  /** Since the frame before. */
  gapMs: number;
  /** When to expect the next: the longer of the last two gaps, as frames may come unevenly. */
  nextGapMs: number;
  timestampMs: number;
}

export function tick(clock: Clock, timestampMs: number): void {
  'worklet';
  const sinceMs = timestampMs - clock.timestampMs;
  const gapMs = sinceMs > 0 && sinceMs < Infinity ? sinceMs : TRACKING.workingMs;
  clock.nextGapMs = Math.max(clock.gapMs, gapMs);
  clock.gapMs = gapMs;
  clock.nowMs += gapMs;
  clock.timestampMs = timestampMs;
}

/** Whether the next frame would come too late. So a slow camera loses none that are needed. */
export function isDue({ nowMs, nextGapMs }: Clock, lastMs: number, intervalMs: number): boolean {
  'worklet';
  return nowMs + nextGapMs > lastMs + intervalMs + SLACK_MS;
}

function intervalFor({ lost, effort, body }: Person, glance: Glance, nowMs: number): number {
  'worklet';
  const { workingMs, stirringMs, stillMs, graceMs } = TRACKING;
  if (nowMs - effort.workedAtMs < graceMs) return Math.min(workingMs, effort.strideMs);
  if (lost) return workingMs;
  return !body.sure || stirsAt(glance, body) ? stirringMs : stillMs;
}

/** Of those who need a look, the one who has waited longest. */
export function duePerson({ people }: Attention, glance: Glance, clock: Clock): Person | undefined {
  'worklet';
  return people
    .filter((person) => isDue(clock, person.lookedAtMs, intervalFor(person, glance, clock.nowMs)))
    .sort((a, b) => a.lookedAtMs - b.lookedAtMs)[0];
}

/** How long the detector may rest. */
export function searchIntervalMs(attention: Attention, glance: Glance): number {
  'worklet';
  const { people, hold } = attention;
  const { stirringMs, reviewMs, routineMs } = TRACKING;
  if (people.some(({ body }) => !body.sure)) return reviewMs;
  if (heldPerson(attention)) return routineMs;
  if (!stirOutside(glance, knownBoxes(attention))) return routineMs;
  const isAwaited = hold ? stirsAt(glance, hold.body) : people.length === 0;
  return isAwaited ? stirringMs : reviewMs;
}
