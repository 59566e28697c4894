import type { Joint, Landmark, Landmarks } from '../frame';
import { bodyCrop, radiusOf, toFrame, type Crop, type Point } from './crop';
import { LANDMARK_SIDE } from './models';

const JOINT_INDICES: [Joint, number][] = [
  ['nose', 0],
  ['leftShoulder', 11],
  ['rightShoulder', 12],
  ['leftElbow', 13],
  ['rightElbow', 14],
  ['leftWrist', 15],
  ['rightWrist', 16],
  ['leftHip', 23],
  ['rightHip', 24],
  ['leftKnee', 25],
  ['rightKnee', 26],
  ['leftAnkle', 27],
  ['rightAnkle', 28],
];
const HIP_CENTRE = 33;
const BEYOND_HEAD = 34;
const LANDMARK_COUNT = 39;
/** x, y, z, visibility, presence */
const LANDMARK_LENGTH = 5;
const HEATMAP_SIDE = 64;
const HEATMAP_REACH = 3;
const MIN_POSE_PROBABILITY = 0.5;

export interface Body {
  landmarks: Landmarks;
  /** How sure the model is that the crop holds a person. */
  probability: number;
  /** Where to look in the next frame. */
  crop: Crop;
}

function sigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

/** The regressed position, moved to the heatmap's centre of weight nearby if that is distinct. */
function locate(points: Float32Array, heatmap: Float32Array, index: number, crop: Crop): Point {
  'worklet';
  const cellSide = LANDMARK_SIDE / HEATMAP_SIDE;
  const x = points[index * LANDMARK_LENGTH];
  const y = points[index * LANDMARK_LENGTH + 1];
  const column = Math.floor(x / cellSide);
  const row = Math.floor(y / cellSide);
  const firstColumn = Math.max(0, column - HEATMAP_REACH);
  const lastColumn = Math.min(HEATMAP_SIDE - 1, column + HEATMAP_REACH);
  const lastRow = Math.min(HEATMAP_SIDE - 1, row + HEATMAP_REACH);
  const exp = Math.exp;
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  let distinct = false;
  for (let r = Math.max(0, row - HEATMAP_REACH); r <= lastRow; r++) {
    for (let c = firstColumn; c <= lastColumn; c++) {
      const weight = 1 / (1 + exp(-heatmap[(r * HEATMAP_SIDE + c) * LANDMARK_COUNT + index]));
      if (weight >= 0.5) distinct = true;
      total += weight;
      sumX += weight * c;
      sumY += weight * r;
    }
  }
  return distinct
    ? toFrame(crop, LANDMARK_SIDE, (cellSide * sumX) / total, (cellSide * sumY) / total)
    : toFrame(crop, LANDMARK_SIDE, x, y);
}

/** Reads the landmark model's outputs for `crop`. Null when it holds nobody. */
export function readBody(outputs: ArrayBuffer[], crop: Crop): Body | null {
  'worklet';
  const probability = new Float32Array(outputs[1])[0];
  if (!(probability >= MIN_POSE_PROBABILITY)) return null;
  const points = new Float32Array(outputs[0]);
  const heatmap = new Float32Array(outputs[2]);
  const world = new Float32Array(outputs[3]);

  const next = bodyCrop(
    locate(points, heatmap, HIP_CENTRE, crop),
    locate(points, heatmap, BEYOND_HEAD, crop),
  );
  if (!(radiusOf(next) > 1)) return null;

  const cos = -crop.upY / radiusOf(crop);
  const sin = crop.upX / radiusOf(crop);
  const landmarks: Partial<Record<Joint, Landmark>> = {};
  for (let i = 0; i < JOINT_INDICES.length; i++) {
    const index = JOINT_INDICES[i][1];
    const { x, y } = locate(points, heatmap, index, crop);
    const worldX = world[3 * index];
    const worldY = world[3 * index + 1];
    landmarks[JOINT_INDICES[i][0]] = {
      x,
      y,
      // Presence, since visibility falls for joints that are merely backlit or behind the body.
      confidence: sigmoid(points[index * LANDMARK_LENGTH + 4]),
      visibility: sigmoid(points[index * LANDMARK_LENGTH + 3]),
      world: {
        x: cos * worldX - sin * worldY,
        y: sin * worldX + cos * worldY,
        z: world[3 * index + 2],
      },
    };
  }
  return { landmarks: landmarks as Landmarks, probability, crop: next };
}
