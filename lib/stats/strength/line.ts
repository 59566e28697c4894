import { extent, median } from 'simple-statistics';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { believedSets, freakFactorOf, usualLevels, type BelievedSet } from './freaks';
import { fitLegs } from './legs';
import {
  OFFSET_REPS,
  scaled,
  stepsOf,
  trainingDaysOf,
  windowStart,
  type DayReps,
} from './training-days';

/** An exercise's typical best set through time. Every list is oldest first. */
export interface StrengthLine {
  /** The best set of each training day, freak or not. */
  bests: DayReps[];
  /** The sets that the line was fitted to, at most one a day. */
  fitted: DayReps[];
  /** Where the line starts, bends and ends. */
  corners: DayReps[];
  /** The training days on either side of each long break. */
  breaks: { left: number; back: number }[];
}

/** Noise is measured on this many days around each, since habits change over the years. */
const NOISE_DAYS = 80;
/** Someone who always stops at 20 shows no noise, yet a set of 21 is no news. */
const MIN_NOISE = 0.03;

/** A slope needs a t statistic of 3. */
const SLOPE_COST = 9;
/** Times the logarithm of the days, as a longer history offers chance more places for a bend. */
const BEND_COST = 2;
const MAX_BEND_COST = 11;
/** A turn must have lasted this long. */
const MIN_TURN = { days: 12, trainingDays: 3 };
/** A pointed corner stays within the counts of this many training days around it. */
const NEAR_DAYS = 7;
/** A break is at least this long, and this many times the usual gap. */
const MIN_BREAK = { days: 28, gaps: 4 };

/** The variance of each value, from the steps between its neighbours, which a trend barely moves. */
function variancesOf(values: number[]): number[] {
  const totals = [0];
  stepsOf(values).forEach((step, index) => totals.push(totals[index] + (step * step) / 2));
  const size = Math.min(NOISE_DAYS, values.length - 1);
  return values.map((_, index) => {
    const start = windowStart(index, size, values.length - 1);
    return Math.max(MIN_NOISE ** 2, (totals[start + size] - totals[start]) / (size || 1));
  });
}

function cornersThrough(sets: BelievedSet[], breakDays: number): DayReps[] {
  const variances = variancesOf(sets.map(({ reps }) => scaled(reps)));
  const points = sets.map(({ at, reps, expected }, index) => ({
    x: at - sets[0].at,
    y: reps,
    weight: 1 / (variances[index] * (expected + OFFSET_REPS) ** 2),
  }));
  const last = points.length - 1;
  const aroundBreaks: number[] = [];
  for (let index = 0; index < last; index++) {
    if (points[index + 1].x - points[index].x >= breakDays) aroundBreaks.push(index, index + 1);
  }
  const corners = fitLegs(points, aroundBreaks, {
    slopeCost: SLOPE_COST,
    bendCost: Math.min(MAX_BEND_COST, BEND_COST * Math.log(points.length)),
    mayBendAt: (index) =>
      Math.min(index, last - index) >= MIN_TURN.trainingDays &&
      points[last].x - points[index].x >= MIN_TURN.days,
  });
  return corners.map(({ index, y, pointed }) => {
    // Straight legs overshoot a round top, and would name a count that was never reached.
    const start = windowStart(index, NEAR_DAYS, sets.length);
    const [low, high] = extent(sets.slice(start, start + NEAR_DAYS).map(({ reps }) => reps));
    return {
      at: sets[index].at,
      reps: pointed ? Math.max(low, Math.min(high, y)) : Math.max(1, y),
    };
  });
}

/** The line's heights on ascending days. Beyond its ends it stays level. */
function heightsOn(corners: readonly DayReps[], days: readonly number[]): number[] {
  let next = 0;
  return days.map((at) => {
    while (next < corners.length && corners[next].at < at) next++;
    if (next === 0 || next === corners.length) return corners[Math.max(0, next - 1)].reps;
    const from = corners[next - 1];
    const to = corners[next];
    return from.reps + ((to.reps - from.reps) * (at - from.at)) / (to.at - from.at);
  });
}

/** The typical best set on a day. The line must have a corner. */
export const typicalOn = ({ corners }: StrengthLine, at: number): number =>
  heightsOn(corners, [at])[0];

/** The part of the line between two days, as its ends and the corners between. */
export function stretchOf(line: StrengthLine, first: number, last: number): DayReps[] {
  const { corners } = line;
  if (corners.length === 0) return [];
  const from = Math.max(first, corners[0].at);
  const to = Math.min(last, corners[corners.length - 1].at);
  if (from > to) return [];
  const between = corners.filter(({ at }) => from < at && at < to).map(({ at }) => at);
  return [from, ...between, to].map((at) => ({ at, reps: typicalOn(line, at) }));
}

export function strengthLineOf(sessions: readonly Session[], exercise: ExerciseId): StrengthLine {
  const bests = trainingDaysOf(sessions, exercise);
  if (bests.length < 2) return { bests, fitted: bests, corners: bests, breaks: [] };

  const days = bests.map(({ at }) => at);
  const gaps = stepsOf(days);
  const breakDays = Math.max(MIN_BREAK.days, MIN_BREAK.gaps * median(gaps));
  const breaks: StrengthLine['breaks'] = [];
  gaps.forEach((gap, index) => {
    if (gap >= breakDays) breaks.push({ left: days[index], back: days[index + 1] });
  });

  // Freaks are first told by their neighbours, then by the line, which knows a slope from a freak.
  const factor = freakFactorOf(bests);
  const rough = believedSets(bests, usualLevels(bests), factor);
  const refined = believedSets(bests, heightsOn(cornersThrough(rough, breakDays), days), factor);
  const fitted = refined.length > 0 ? refined : rough;
  return { bests, fitted, corners: cornersThrough(fitted, breakDays), breaks };
}
