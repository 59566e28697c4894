// What a sparse grid of pixels tells without a model: how bright the picture is, and where it stirs.
import type { Body } from './body';
import { TRACKING } from './config';
import { contains, type Box, type Point } from './crop';
import type { Image } from './image';

export const GRID = 32;
/** A single changed spot is noise, or a flickering edge. */
const MIN_STIRRED = 2;

interface Spot extends Point {
  index: number;
}

export interface Glance {
  /** Pixels from one spot to the next. */
  stepX: number;
  stepY: number;
  /** Each spot's light level, 0 to 1, row by row. */
  levels: Float32Array;
  /** Its level when it last stirred, so that slow changes add up. */
  settled: Float32Array;
  /** The spots that have stirred since a model last looked at them. */
  stirred: Spot[];
  isStirred: Uint8Array;
  brightness: number;
  /** How much the models' input is brightened. */
  gain: number;
}

function readLevels(levels: Float32Array, { pixels, width, height, bytesPerRow }: Image): number {
  'worklet';
  const side = GRID;
  let sum = 0;
  for (let row = 0, spot = 0; row < side; row++) {
    const rowStart = ((((row + 0.5) * height) / side) | 0) * bytesPerRow;
    for (let column = 0.5; column < side; column++) {
      const at = rowStart + 4 * (((column * width) / side) | 0);
      const level = (pixels[at] + pixels[at + 1] + pixels[at + 2]) / 765;
      levels[spot++] = level;
      sum += level;
    }
  }
  return sum / levels.length;
}

export function createGlance(image: Image): Glance {
  'worklet';
  const settled = new Float32Array(GRID * GRID);
  return {
    stepX: image.width / GRID,
    stepY: image.height / GRID,
    levels: new Float32Array(GRID * GRID),
    settled,
    stirred: [],
    isStirred: new Uint8Array(GRID * GRID),
    brightness: readLevels(settled, image),
    gain: 1,
  };
}

export function glanceAt(glance: Glance, image: Image): void {
  'worklet';
  const { levels, settled, stirred, isStirred } = glance;
  const { targetBrightness, maxGain, stirLevel } = TRACKING;
  glance.brightness = readLevels(levels, image);
  glance.gain = Math.min(maxGain, Math.max(1, targetBrightness / glance.brightness));
  const noise = stirLevel / glance.gain;
  for (let spot = 0, count = levels.length; spot < count; spot++) {
    const change = levels[spot] - settled[spot];
    if (change < noise && change > -noise) continue;
    settled[spot] = levels[spot];
    if (isStirred[spot]) continue;
    isStirred[spot] = 1;
    const x = ((spot % GRID) + 0.5) * glance.stepX;
    stirred.push({ index: spot, x, y: (Math.floor(spot / GRID) + 0.5) * glance.stepY });
  }
}

/** Whether more of the picture has changed where the body is than breathing or swaying changes. */
export function stirsAt(glance: Glance, { box, size }: Body): boolean {
  'worklet';
  const count = glance.stirred.filter((place) => contains(box, place)).length;
  const area = count * glance.stepX * glance.stepY;
  return count >= MIN_STIRRED && area >= TRACKING.stirArea * size * size;
}

/** The box around all that has stirred outside `known`, if anything has. */
export function stirOutside(glance: Glance, known: Box[]): Box | null {
  'worklet';
  const spots = glance.stirred.filter((spot) => !known.some((box) => contains(box, spot)));
  if (spots.length < MIN_STIRRED) return null;
  const xs = spots.map(({ x }) => x);
  const ys = spots.map(({ y }) => y);
  return {
    left: Math.min(...xs) - glance.stepX,
    top: Math.min(...ys) - glance.stepY,
    right: Math.max(...xs) + glance.stepX,
    bottom: Math.max(...ys) + glance.stepY,
  };
}

/** A model has looked at `box`, so what stirred there is accounted for. */
export function settle(glance: Glance, box: Box): void {
  'worklet';
  glance.stirred = glance.stirred.filter((spot) => {
    if (contains(box, spot)) glance.isStirred[spot.index] = 0;
    return glance.isStirred[spot.index] === 1;
  });
}
