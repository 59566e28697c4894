import type { Point3 } from '@/lib/pose/frame';

export type Rgb = readonly [red: number, green: number, blue: number];

/** A rounded, tapering solid. In a picture, x and y are pixels and z points away from the camera. */
export interface Capsule {
  from: Point3;
  to: Point3;
  fromRadius: number;
  toRadius: number;
  color: Rgb;
}

/** RGBA rows without padding. */
export interface Picture {
  pixels: Uint8Array<ArrayBuffer>;
  width: number;
  height: number;
}

// Globals are slow to look up inside Jest's sandbox, and these run for every pixel.
const { ceil, floor, max, min, sqrt } = Math;

const WALL: Rgb = [214, 212, 205];
const FLOOR: Rgb = [150, 128, 104];

export function drawRoom(width: number, height: number, skirtingY: number): Picture {
  const pixels = new Uint8Array(width * height * 4);
  const words = new Uint32Array(pixels.buffer);
  for (let y = 0; y < height; y++) {
    const light = 1 - (0.1 * y) / height;
    const row = y * width;
    pixels.set([...(y < skirtingY ? WALL : FLOOR).map((value) => value * light), 255], row * 4);
    words.fill(words[row], row, row + width);
  }
  return { pixels, width, height };
}

function drawCapsule({ pixels, width, height }: Picture, depths: Float32Array, capsule: Capsule) {
  const { from, to, fromRadius, toRadius, color } = capsule;
  const reach = max(fromRadius, toRadius) + 1;
  const left = max(0, floor(min(from.x, to.x) - reach));
  const right = min(width - 1, ceil(max(from.x, to.x) + reach));
  const top = max(0, floor(min(from.y, to.y) - reach));
  const bottom = min(height - 1, ceil(max(from.y, to.y) + reach));
  const alongX = to.x - from.x;
  const alongY = to.y - from.y;
  const lengthSquared = alongX * alongX + alongY * alongY || 1;

  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const share = min(1, max(0, ((x - from.x) * alongX + (y - from.y) * alongY) / lengthSquared));
      const radius = fromRadius + (toRadius - fromRadius) * share;
      const offX = x - from.x - alongX * share;
      const offY = y - from.y - alongY * share;
      const offSquared = offX * offX + offY * offY;
      const cover = min(1, radius + 0.5 - sqrt(offSquared));
      if (cover <= 0) continue;

      const bulge = sqrt(max(0, radius * radius - offSquared));
      const depth = from.z + (to.z - from.z) * share - bulge;
      const index = y * width + x;
      if (depth > depths[index]) continue;
      if (cover > 0.5) depths[index] = depth;

      // Lit from above and in front.
      const light = 0.6 + (0.36 * bulge - 0.2 * offY) / (radius + 0.5);
      for (let channel = 0; channel < 3; channel++) {
        const at = index * 4 + channel;
        pixels[at] += (color[channel] * light - pixels[at]) * cover;
      }
    }
  }
}

/** Draws one shaded body over whatever the picture holds. */
export function drawCapsules(picture: Picture, capsules: Capsule[]) {
  const depths = new Float32Array(picture.width * picture.height).fill(Infinity);
  const depthOf = ({ from, to }: Capsule) => from.z + to.z;
  // Far to near, so that soft edges blend with what lies behind them.
  for (const capsule of [...capsules].sort((a, b) => depthOf(b) - depthOf(a))) {
    drawCapsule(picture, depths, capsule);
  }
}
