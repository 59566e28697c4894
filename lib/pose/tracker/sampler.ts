'worklet';
import { toFrame, type Crop } from './crop';
import type { Image } from './image';

/** Returns zero-filled memory. Every buffer that a model is given must come from it. */
export type Allocate = (byteLength: number) => ArrayBuffer;

/** The inputs of one crop model, refilled for every crop. White comes out as 1, and black as given. */
export function createSampler(
  allocate: Allocate,
  pixels: ArrayBuffer,
  side: number,
  black: number,
) {
  const inputs = [pixels];
  function addInput(length: number) {
    const buffer = allocate(4 * length);
    inputs.push(buffer);
    return new Float32Array(buffer);
  }
  // They are added in the crop model's order. Each coordinate is `columns[column] + rows[row]`.
  const x = { columns: addInput(side), rows: addInput(side), oneMinusExtent: addInput(1) };
  const y = { columns: addInput(side), rows: addInput(side), oneMinusExtent: addInput(1) };
  const stride = addInput(1);
  const colourMatrix = addInput(3 * 4);
  addInput(3).fill(black);
  return { side, black, x, y, stride, colourMatrix, inputs };
}

export type Sampler = ReturnType<typeof createSampler>;

/** Tells the sampler how the frame's bytes are laid out, and how much to brighten them. */
export function describeImage(sampler: Sampler, image: Image, gain: number): void {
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
