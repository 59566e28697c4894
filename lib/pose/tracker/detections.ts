'worklet';
import { TRACKING } from './config';
import { bodyCrop, gapBetween, radiusOf, toFrame, type Crop } from './crop';
import type { Point } from './plane';
import { DETECTOR_SIDE } from './models';

/** The detector's anchors are cell centres, row by row, on three grids. */
const ANCHOR_GRIDS = [
  { cells: 28, perCell: 2 },
  { cells: 14, perCell: 2 },
  { cells: 7, perCell: 6 },
];
/** A row is a face box (4 values), then the hip centre and a point beyond the head. */
const ROW_LENGTH = 12;
/** Detections closer than this, in crop radii, are one person. */
export const SAME_PERSON_GAP = 0.5;

export interface Detection extends Crop {
  weight: number;
  /** Surely a person. A faint detection may be one too, in poor light or with the face hidden. */
  clear: boolean;
}

function anchorCentre(anchor: number): Point {
  let index = anchor;
  let level = 0;
  while (index >= ANCHOR_GRIDS[level].cells ** 2 * ANCHOR_GRIDS[level].perCell) {
    index -= ANCHOR_GRIDS[level].cells ** 2 * ANCHOR_GRIDS[level].perCell;
    level++;
  }
  const { cells, perCell } = ANCHOR_GRIDS[level];
  const cell = Math.floor(index / perCell);
  const cellSide = DETECTOR_SIDE / cells;
  return { x: ((cell % cells) + 0.5) * cellSide, y: (Math.floor(cell / cells) + 0.5) * cellSide };
}

function mergeInto(people: Detection[], crop: Crop, weight: number): void {
  const clear = weight >= TRACKING.clearLogit;
  const same = people.find((person) => gapBetween(person, crop) < SAME_PERSON_GAP);
  if (!same) {
    people.push({ x: crop.x, y: crop.y, upX: crop.upX, upY: crop.upY, weight, clear });
    return;
  }
  same.weight += weight;
  same.clear = same.clear || clear;
  const share = weight / same.weight;
  same.x += share * (crop.x - same.x);
  same.y += share * (crop.y - same.y);
  same.upX += share * (crop.upX - same.upX);
  same.upY += share * (crop.upY - same.upY);
}

/** A crop for each person that the detector saw in `view`: clear ones first, then the nearest. */
export function readDetections(outputs: ArrayBuffer[], view: Crop): Detection[] {
  const rows = new Float32Array(outputs[0]);
  const logits = new Float32Array(outputs[1]);
  const people: Detection[] = [];
  for (let anchor = 0, count = logits.length; anchor < count; anchor++) {
    if (!(logits[anchor] > 0)) continue;
    const { x, y } = anchorCentre(anchor);
    const at = anchor * ROW_LENGTH + 4;
    const crop = bodyCrop(
      toFrame(view, DETECTOR_SIDE, x + rows[at], y + rows[at + 1]),
      toFrame(view, DETECTOR_SIDE, x + rows[at + 2], y + rows[at + 3]),
    );
    // A NaN fails this test too, and would make TFLite throw.
    if (radiusOf(crop) > 1) mergeInto(people, crop, logits[anchor]);
  }
  return people.sort((a, b) => Number(b.clear) - Number(a.clear) || radiusOf(b) - radiusOf(a));
}
