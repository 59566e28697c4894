import type { Day } from '@/lib/model/day';
import { dayNumberOf } from '../day-number';
import { typicalOn, type StrengthLine } from './line';
import type { DayReps } from './training-days';

/** A verdict needs this much training, from the start or since a break. */
export const MIN_EVIDENCE = { days: 14, trainingDays: 5 };
const IDLE_DAYS = 14;
/** A change is at least a whole rep, and this share. */
const MIN_CHANGE = 0.06;
/** A level stretch is a pause in a rise or fall until it lasts a quarter as long, within limits. */
const PAUSE = { share: 1 / 4, minDays: 42, maxDays: 112 };
/** A past peak is named when it is this many times today's level. */
const PEAK_FACTOR = 1.1;

type Direction = 'up' | 'down' | 'steady';

/** A stretch of the line that goes one way. */
interface Phase {
  direction: Direction;
  from: DayReps;
  to: DayReps;
}

/** The line's latest phase, which ends on the last training day. */
export interface Trend {
  kind: Direction;
  from: DayReps;
  to: DayReps;
  /** The phase that it turned from. */
  before?: Phase;
  /** The day on which a rise or fall paused, if it has. */
  pausedAt?: number;
  /** The line's highest point, if that is well above its end. */
  peak?: DayReps;
}

/** What the strength line says today. */
export type Verdict =
  | Trend
  | { kind: 'untrained' }
  | { kind: 'early'; from: DayReps; to: DayReps }
  | { kind: 'back'; left: DayReps; breakDays: number; bestSince: number }
  | { kind: 'idle'; last: DayReps; idleDays: number; peak?: DayReps };

/** The Hermes that the benchmarks run has no `Array.at`. */
const lastOf = <Item>(items: Item[]): Item | undefined => items[items.length - 1];

function directionOf(from: DayReps, to: DayReps): Direction {
  const least = Math.max(1, MIN_CHANGE * Math.min(from.reps, to.reps));
  if (Math.abs(to.reps - from.reps) < least) return 'steady';
  return to.reps > from.reps ? 'up' : 'down';
}

/** Joins each phase to the one before it where `joins` says so. */
function joined(phases: Phase[], joins: (earlier: Phase, later: Phase) => boolean): Phase[] {
  const result: Phase[] = [];
  for (const phase of phases) {
    const earlier = lastOf(result);
    if (earlier && joins(earlier, phase)) earlier.to = phase.to;
    else result.push({ ...phase });
  }
  return result;
}

/** −1, 0 or 1. The ends of a level leg differ by rounding error. */
const lean = ({ from, to }: Pick<Phase, 'from' | 'to'>) =>
  Math.sign(Math.round(1000 * (to.reps - from.reps)));

function phasesOf(corners: DayReps[]): Phase[] {
  const days = ({ from, to }: Phase) => to.at - from.at;
  const isPause = (run: Phase, leg: Phase) =>
    lean(leg) === 0 &&
    days(leg) < Math.max(PAUSE.minDays, Math.min(PAUSE.maxDays, PAUSE.share * days(run)));
  const legs = corners
    .slice(1)
    .map((to, index): Phase => ({ direction: 'steady', from: corners[index], to }));

  // Legs are joined before they are judged, so that small steps add up to a change.
  const stretches = joined(legs, (run, leg) => lean(run) === lean(leg) || isPause(run, leg));
  return joined(
    stretches.map(({ from, to }) => ({ direction: directionOf(from, to), from, to })),
    (earlier, later) => earlier.direction === later.direction,
  );
}

function peakOf(corners: DayReps[], now: DayReps): DayReps | undefined {
  // Of a level top, the end: that is when the peak was last held.
  const peak = corners.reduce((from, to) => (lean({ from, to }) >= 0 ? to : from));
  return peak.reps >= Math.max(now.reps + 1, PEAK_FACTOR * now.reps) ? peak : undefined;
}

export function verdictOf(line: StrengthLine, today: Day): Verdict {
  const { bests, fitted, corners, breaks } = line;
  if (bests.length === 0) return { kind: 'untrained' };
  const on = (at: number) => ({ at, reps: typicalOn(line, at) });
  const to = on(bests[bests.length - 1].at);
  const peak = peakOf(corners, to);
  const idleDays = dayNumberOf(today) - to.at;
  if (idleDays >= IDLE_DAYS) return { kind: 'idle', last: to, idleDays, peak };

  const lastBreak = lastOf(breaks);
  const resumed = lastBreak?.back ?? bests[0].at;
  const since = (days: DayReps[]) => days.filter(({ at }) => at >= resumed);
  const isEnough =
    to.at - resumed + 1 >= MIN_EVIDENCE.days && since(fitted).length >= MIN_EVIDENCE.trainingDays;
  const phases = phasesOf(corners);
  const phase = lastOf(phases);
  if (!isEnough || !phase) {
    if (!lastBreak) return { kind: 'early', from: on(resumed), to };
    const bestSince = Math.max(...since(bests).map(({ reps }) => reps));
    return {
      kind: 'back',
      left: on(lastBreak.left),
      breakDays: resumed - lastBreak.left,
      bestSince,
    };
  }

  const { direction, from } = phase;
  const bend = corners[corners.length - 2];
  const pausedAt = lean({ from: bend, to }) === 0 ? bend.at : undefined;
  const start = on(Math.max(from.at, resumed));
  // What a break cost is no trend.
  if (direction === 'down' && pausedAt !== undefined && directionOf(start, to) === 'steady') {
    return { kind: 'steady', from: start, to, before: phase, peak };
  }
  const before = lastOf(phases.slice(0, -1));
  // Nor was anything held through a break.
  if (direction === 'steady') return { kind: direction, from: start, to, before, peak };
  // A fall that starts about as high as the line ever was starts from its peak.
  const fromPeak = direction === 'down' && peak && directionOf(from, peak) === 'steady';
  return { kind: direction, from, to, before, pausedAt, peak: fromPeak ? from : peak };
}

export const isTrend = (verdict: Verdict): verdict is Trend =>
  ['up', 'down', 'steady'].includes(verdict.kind);
