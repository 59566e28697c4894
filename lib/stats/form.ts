import { mean, median, sum } from 'simple-statistics';
import {
  PARTIAL_REASONS,
  type MeasuredRep,
  type PartialReason,
  type Session,
} from '@/lib/model/session';

/** Rep events are read for at most this many of an exercise's sets in a period. */
const SAMPLE_SETS = 30;
/** A rep this many times longer than its set's median holds a rest, so its time is left out. */
const REST_FACTOR = 3;
/** The reps compared at each end of a set. */
const END_REPS = 3;

/** A rep that the camera could not see says nothing of form. */
const FAULTS = PARTIAL_REASONS.filter((reason) => reason !== 'outOfView');

/** Form is compared only with this many sets on each side. */
export const MIN_SETS = 3;
/** Misses come in runs, so the usual z of 2 would call chance a change. */
const MIN_SHARE_CHANGE = { points: 0.02, z: 3 };
/** Less can come from where the phone stood. */
const MIN_DEPTH_CHANGE_DEG = 3;

/** What the camera saw of an exercise's sets. It knows nothing of pauses or of corrections. */
export interface Attempts {
  sets: number;
  /** Counted reps and faulty ones. */
  total: number;
  countedShare: number;
  commonestMiss: { reason: PartialReason; count: number } | null;
  /** The sets to take `Motion` from, spread evenly through the period. */
  sample: Session[];
}

export interface Motion {
  sets: number;
  /** The working joint's mean angle at the bottom. Lower is deeper. */
  depthDeg: number;
  secondsPerRep: number;
  /** 0.2 when a set's last reps take 20% longer than its first. Null if every set is too short. */
  slowdown: number | null;
}

export interface Form {
  attempts: Attempts;
  motion: Motion | null;
}

function spreadEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  const stride = (items.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, index) => items[Math.round(index * stride)]);
}

/** From sets of one exercise and variation. Null when the camera saw no attempt in them. */
export function attemptsOf(sets: readonly Session[]): Attempts | null {
  const seen = sets.filter(
    (set) =>
      set.source === 'camera' && (set.reps > 0 || FAULTS.some((fault) => set.partials[fault] > 0)),
  );
  if (seen.length === 0) return null;

  const totalOf = (countIn: (set: Session) => number) =>
    seen.reduce((total, set) => total + countIn(set), 0);
  const counted = totalOf((set) => set.reps);
  const misses = FAULTS.map((reason) => ({
    reason,
    count: totalOf((set) => set.partials[reason]),
  }));
  const total = counted + sum(misses.map(({ count }) => count));
  const commonest = misses.reduce((most, miss) => (miss.count > most.count ? miss : most));
  const measured = seen.filter(({ reps }) => reps > 0);
  return {
    sets: seen.length,
    total,
    countedShare: counted / total,
    commonestMiss: commonest.count > 0 ? commonest : null,
    sample: spreadEvenly(measured, SAMPLE_SETS),
  };
}

function repTimes(reps: readonly MeasuredRep[]): number[] {
  const times = reps.map((rep) => rep.durationSec);
  const longest = REST_FACTOR * median(times);
  return times.filter((time) => time <= longest);
}

function slowdownOf(times: number[]): number[] {
  if (times.length < 2 * END_REPS) return [];
  const first = median(times.slice(0, END_REPS));
  return first > 0 ? [median(times.slice(-END_REPS)) / first - 1] : [];
}

/** From each set's rep events. Null when there are none. */
export function motionOf(sets: readonly (readonly MeasuredRep[])[]): Motion | null {
  const measured = sets.filter((reps) => reps.length > 0);
  if (measured.length === 0) return null;
  const times = measured.map(repTimes);
  const slowdowns = times.flatMap(slowdownOf);
  return {
    sets: measured.length,
    depthDeg: mean(measured.flatMap((reps) => reps.map((rep) => rep.minAngle))),
    secondsPerRep: mean(times.flat()),
    slowdown: slowdowns.length > 0 ? median(slowdowns) : null,
  };
}

/** 1 for better, −1 for worse, 0 for no clear change. Tempo is a choice, so it is not judged. */
export interface FormChange {
  counted: number;
  depth: number;
}

function shareChange(before: Attempts, now: Attempts): number {
  const change = now.countedShare - before.countedShare;
  const pooled = before.countedShare + (change * now.total) / (before.total + now.total);
  const error = Math.sqrt(pooled * (1 - pooled) * (1 / before.total + 1 / now.total));
  const least = Math.max(MIN_SHARE_CHANGE.points, MIN_SHARE_CHANGE.z * error);
  return Math.abs(change) >= least ? Math.sign(change) : 0;
}

function depthChange(before: Motion | null, now: Motion | null): number {
  if (!before || !now || Math.min(before.sets, now.sets) < MIN_SETS) return 0;
  const deeperBy = before.depthDeg - now.depthDeg;
  return Math.abs(deeperBy) >= MIN_DEPTH_CHANGE_DEG ? Math.sign(deeperBy) : 0;
}

/** Null when either period has too few sets to say. */
export function formChange(before: Form, now: Form): FormChange | null {
  if (Math.min(before.attempts.sets, now.attempts.sets) < MIN_SETS) return null;
  return {
    counted: shareChange(before.attempts, now.attempts),
    depth: depthChange(before.motion, now.motion),
  };
}
