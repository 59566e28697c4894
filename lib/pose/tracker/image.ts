/** A camera frame, four bytes a pixel. */
export interface Image {
  pixels: Uint8Array;
  width: number;
  height: number;
  /** Rows may be padded past `4 * width`. */
  bytesPerRow: number;
  order: 'rgba' | 'bgra';
  timestampMs: number;
}

const LIGHT_GRID = 12;

/** Mean light level, 0 to 1, from a sparse grid. */
export function brightnessOf({ pixels, width, height, bytesPerRow }: Image): number {
  'worklet';
  let sum = 0;
  for (let row = 0.5; row < LIGHT_GRID; row++) {
    const rowStart = Math.floor((row * height) / LIGHT_GRID) * bytesPerRow;
    for (let column = 0.5; column < LIGHT_GRID; column++) {
      const at = rowStart + 4 * Math.floor((column * width) / LIGHT_GRID);
      sum += pixels[at] + pixels[at + 1] + pixels[at + 2];
    }
  }
  return sum / (3 * 255 * LIGHT_GRID * LIGHT_GRID);
}
