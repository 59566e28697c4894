const MIN_RANGE = 3;
const MAX_STEPS = 4;
const ROUND_STEPS = [1, 2, 2.5, 5];
/** A value this many times the next largest would flatten all the others. */
const OUTLIER_FACTOR = 4;
const MIN_VALUES_FOR_OUTLIER = 3;

export interface ValueAxis {
  /** Ascending; the first and last are the ends of the axis. */
  ticks: number[];
  format: (tick: number) => string;
}

/** Round, whole-numbered ticks that enclose `low` to `high`. */
export function ticksAround(low: number, high: number): number[] {
  const top = Math.max(high, low + MIN_RANGE);
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const step of ROUND_STEPS.map((round) => round * magnitude).filter(Number.isInteger)) {
      const first = Math.floor(low / step);
      const steps = Math.ceil(top / step) - first;
      // Negated, so that a range that is not a number ends the search too.
      if (!(steps > MAX_STEPS)) {
        return Array.from({ length: steps + 1 }, (_, index) => (first + index) * step);
      }
    }
  }
}

export interface Peak {
  slot: number;
  value: number;
}

export function peakOf(values: readonly number[]): Peak {
  const value = Math.max(...values);
  return { slot: values.indexOf(value), value };
}

/** The highest value that an axis must reach. A lone outlier is left to run off the top. */
export function reachFor(values: readonly number[]): number {
  const largest = values.filter((value) => value > 0).sort((a, b) => b - a);
  const lone = largest.length >= MIN_VALUES_FOR_OUTLIER && largest[0] > OUTLIER_FACTOR * largest[1];
  return lone ? 1.3 * largest[1] : (largest[0] ?? 0);
}

/** Evenly spaced slots whose labels neither touch nor leave the chart. */
export function labelledSlots(slots: number, width: number, labelWidth: number): number[] {
  const slotWidth = width / slots;
  const step = Math.ceil(labelWidth / slotWidth);
  // A label may overhang by its own margin, into the card's padding.
  const first = Math.max(0, Math.ceil((labelWidth / 2 - 14) / slotWidth - 0.5));
  const labelled = [];
  for (let slot = slots - 1; slot >= first; slot -= step) labelled.unshift(slot);
  return labelled;
}

/** A strength chart is at least this share of its top high, so that noise looks small. */
const MIN_STRENGTH_RANGE = 0.3;
/** A goal beyond this many times the best set on show would flatten the chart. */
const MAX_GOAL_FACTOR = 2.5;

/** Ticks that hold every set from `low` to `high`, and a goal that is within reach. */
export function strengthTicks([low, high]: [number, number], goal = high): number[] {
  const bottom = Math.min(low, goal);
  const top = goal <= MAX_GOAL_FACTOR * high ? Math.max(high, goal) : high;
  const margin = Math.max(0, MIN_STRENGTH_RANGE * top - (top - bottom)) / 2;
  return ticksAround(bottom - margin, top + margin);
}
