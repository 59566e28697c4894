import { scaleLinear } from 'd3-scale';

const GRID_STEPS = 3;

export interface ValueAxis {
  /** Ascending; the first and last are the ends of the axis. */
  ticks: number[];
  format: (tick: number) => string;
}

/** Round, whole-numbered ticks that enclose `low` to `high`. */
export function ticksAround(low: number, high: number): number[] {
  const domain = [low, Math.max(high, low + GRID_STEPS)];
  return scaleLinear(domain, [0, 1]).nice(GRID_STEPS).ticks(GRID_STEPS);
}

/** Evenly spaced slots whose labels do not touch, ending on the last one. */
export function labelledSlots(slots: number, width: number, labelWidth: number): number[] {
  const step = Math.ceil((labelWidth * slots) / width);
  const labelled = [];
  for (let slot = slots - 1; slot >= 0; slot -= step) labelled.unshift(slot);
  return labelled;
}
