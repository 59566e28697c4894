'worklet';
import { JOINTS, type Joint, type Landmark, type Place } from '../frame';
import { TRACKING } from './config';
import { bodyCrop, radiusOf, toFrame, type Crop } from './crop';
import { boxAround, spreadOf, type Box, type Point } from './plane';
import { LANDMARK_SIDE } from './models';

/** The model's number for each of `JOINTS`. */
const JOINT_INDICES = [0, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
const HIP_CENTRE = 33;
const BEYOND_HEAD = 34;
const LANDMARK_COUNT = 39;
/** x, y, z, visibility, presence */
const LANDMARK_LENGTH = 5;
const HEATMAP_SIDE = 64;
const HEATMAP_REACH = 3;
const MIN_POSE_PROBABILITY = 0.5;
/** The model's world points are those of an adult of about this height. */
const HEIGHT_METRES = 1.7;
/** Head, hands and feet reach this share of the height past the joints. */
const FLESH_SHARE = 0.12;

/** Its place is measured from the frame's top left corner. */
export interface Body extends Place {
  landmarks: Record<Joint, Required<Landmark>>;
  /** The model has no doubt that this is a person. */
  sure: boolean;
  box: Box;
  /** Where to look in the next frame. */
  crop: Crop;
}

const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** The regressed position, moved to the heatmap's centre of weight nearby if that is distinct. */
function locate(points: Float32Array, heatmap: Float32Array, index: number, crop: Crop): Point {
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
  const landmarks: Partial<Body['landmarks']> = {};
  for (let i = 0; i < JOINT_INDICES.length; i++) {
    const index = JOINT_INDICES[i];
    const { x, y } = locate(points, heatmap, index, crop);
    const worldX = world[3 * index];
    const worldY = world[3 * index + 1];
    landmarks[JOINTS[i]] = {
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
  const joints = Object.values(landmarks);
  // Both sets of points are foreshortened alike, so their spreads give the pixels in a metre.
  const size = (HEIGHT_METRES * spreadOf(joints)) / spreadOf(joints.map((joint) => joint.world));
  return {
    landmarks: landmarks as Body['landmarks'],
    sure: probability >= TRACKING.sureProbability,
    x: next.x,
    y: next.y,
    size,
    box: boxAround(joints, FLESH_SHARE * size, FLESH_SHARE * size),
    crop: next,
  };
}
