// What a sparse grid of pixels tells without a model: how bright the picture is, and what moves.
'worklet';
import type { Body } from './body';
import { TRACKING } from './config';
import { boxAround, contains, type Box, type Point } from './plane';
import type { Image } from './image';

export const GRID_SIDE = 32;
/** A single changed cell is noise, or a flickering edge. */
const MIN_CHANGED = 2;

interface Cell extends Point {
  index: number;
}

function readLevels(levels: Float32Array, { pixels, width, height, bytesPerRow }: Image): number {
  const side = GRID_SIDE;
  let sum = 0;
  for (let row = 0, cell = 0; row < side; row++) {
    const rowStart = ((((row + 0.5) * height) / side) | 0) * bytesPerRow;
    for (let column = 0.5; column < side; column++) {
      const at = rowStart + 4 * (((column * width) / side) | 0);
      const level = (pixels[at] + pixels[at + 1] + pixels[at + 2]) / 765;
      levels[cell++] = level;
      sum += level;
    }
  }
  return sum / levels.length;
}

/** For frames of this width and height, which `image` may show at a smaller size. */
export function createMotionGrid(image: Image, width: number, height: number) {
  const references = new Float32Array(GRID_SIDE * GRID_SIDE);
  return {
    /** Pixels from one cell to the next. */
    stepX: width / GRID_SIDE,
    stepY: height / GRID_SIDE,
    /** Each cell's light level, 0 to 1, row by row. */
    levels: new Float32Array(GRID_SIDE * GRID_SIDE),
    /** Its level when it last changed, so that slow changes add up. */
    references,
    /** The cells that have changed since a model last ran on them. */
    changed: [] as Cell[],
    isChanged: new Uint8Array(GRID_SIDE * GRID_SIDE),
    brightness: readLevels(references, image),
    /** How much the models' input is brightened. */
    gain: 1,
  };
}

export type MotionGrid = ReturnType<typeof createMotionGrid>;

export function updateMotionGrid(grid: MotionGrid, image: Image): void {
  const { levels, references, changed, isChanged } = grid;
  const { targetBrightness, maxGain, motionLevel } = TRACKING;
  grid.brightness = readLevels(levels, image);
  grid.gain = Math.min(maxGain, Math.max(1, targetBrightness / grid.brightness));
  const noise = motionLevel / grid.gain;
  for (let cell = 0, count = levels.length; cell < count; cell++) {
    const change = levels[cell] - references[cell];
    if (change < noise && change > -noise) continue;
    references[cell] = levels[cell];
    if (isChanged[cell]) continue;
    isChanged[cell] = 1;
    const x = ((cell % GRID_SIDE) + 0.5) * grid.stepX;
    changed.push({ index: cell, x, y: (Math.floor(cell / GRID_SIDE) + 0.5) * grid.stepY });
  }
}

/** How much of the picture has changed where the body is, as a share of its size squared. */
export function changedAreaAt(grid: MotionGrid, { box, size }: Body): number {
  const count = grid.changed.reduce((sum, cell) => sum + Number(contains(box, cell)), 0);
  return count < MIN_CHANGED ? 0 : (count * grid.stepX * grid.stepY) / (size * size);
}

/** The box around all that has changed outside `known`, if anything has. */
export function motionOutside(grid: MotionGrid, known: Box[]): Box | null {
  const cells = grid.changed.filter((cell) => !known.some((box) => contains(box, cell)));
  return cells.length < MIN_CHANGED ? null : boxAround(cells, grid.stepX, grid.stepY);
}

/** A model has run on `box`, so what changed there is accounted for. */
export function clearMotion(grid: MotionGrid, box: Box): void {
  grid.changed = grid.changed.filter((cell) => {
    if (contains(box, cell)) grid.isChanged[cell.index] = 0;
    return grid.isChanged[cell.index] === 1;
  });
}
