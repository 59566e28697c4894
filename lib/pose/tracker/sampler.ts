import { toFrame, type Crop } from './crop';
import type { Image } from './image';

type Floats = Float32Array<ArrayBuffer>;

/** Returns zero-filled memory. Every buffer that a model is given must come from it. */
export type Allocate = (byteLength: number) => ArrayBuffer;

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

function createFloats(allocate: Allocate, length: number): Floats {
  'worklet';
  return new Float32Array<ArrayBuffer>(allocate(4 * length));
}

function createAxis(allocate: Allocate, side: number): Axis {
  'worklet';
  return {
    columns: createFloats(allocate, side),
    rows: createFloats(allocate, side),
    oneMinusExtent: createFloats(allocate, 1),
  };
}

export function createSampler(
  allocate: Allocate,
  pixels: ArrayBuffer,
  side: number,
  black: number,
): Sampler {
  'worklet';
  const x = createAxis(allocate, side);
  const y = createAxis(allocate, side);
  const stride = createFloats(allocate, 1);
  const colourMatrix = createFloats(allocate, 3 * 4);
  const bias = createFloats(allocate, 3).fill(black);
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
