import { toFrame, type Crop } from './crop';
import type { Image } from './image';

type Floats = Float32Array<ArrayBuffer>;

/** One coordinate of the pixel sampled for (row, column) is `columns[column] + rows[row]`. */
interface Axis {
  columns: Floats;
  rows: Floats;
  oneMinusExtent: Floats;
}

/** The inputs of one crop model, allocated once and refilled for every crop. */
export interface Sampler {
  side: number;
  /** The model input's value for black; white is 1. */
  black: number;
  x: Axis;
  y: Axis;
  stride: Floats;
  colourMatrix: Floats;
  /** In the crop model's order. */
  inputs: ArrayBuffer[];
}

function createAxis(side: number): Axis {
  'worklet';
  return {
    columns: new Float32Array(side),
    rows: new Float32Array(side),
    oneMinusExtent: new Float32Array(1),
  };
}

export function createSampler(pixels: ArrayBuffer, side: number, black: number): Sampler {
  'worklet';
  const x = createAxis(side);
  const y = createAxis(side);
  const stride = new Float32Array(1);
  const colourMatrix = new Float32Array(3 * 4);
  const bias = new Float32Array(3).fill(black);
  const inputs = [
    pixels,
    x.columns.buffer,
    x.rows.buffer,
    x.oneMinusExtent.buffer,
    y.columns.buffer,
    y.rows.buffer,
    y.oneMinusExtent.buffer,
    stride.buffer,
    colourMatrix.buffer,
    bias.buffer,
  ];
  return { side, black, x, y, stride, colourMatrix, inputs };
}

/** Tells the sampler how the frame's bytes are laid out, and how much to brighten them. */
export function describeImage(sampler: Sampler, image: Image, gain: number): void {
  'worklet';
  const scale = (gain * (1 - sampler.black)) / 255;
  const redByte = image.order === 'rgba' ? 0 : 2;
  sampler.colourMatrix.fill(0);
  sampler.colourMatrix[redByte] = scale;
  sampler.colourMatrix[4 + 1] = scale;
  sampler.colourMatrix[8 + 2 - redByte] = scale;
  sampler.stride[0] = image.bytesPerRow / 4;
  sampler.x.oneMinusExtent[0] = 1 - image.width;
  sampler.y.oneMinusExtent[0] = 1 - image.height;
}

export function aimSampler({ side, x, y }: Sampler, crop: Crop): void {
  'worklet';
  const first = toFrame(crop, side, 0.5, 0.5);
  const stepX = (-2 * crop.upY) / side;
  const stepY = (2 * crop.upX) / side;
  for (let i = 0; i < side; i++) {
    x.columns[i] = first.x + i * stepX;
    y.columns[i] = first.y + i * stepY;
    x.rows[i] = -i * stepY;
    y.rows[i] = i * stepX;
  }
}
