import type { Image } from '../tracker/image';

/** Returns a reader that gives a bitmap as an image of any size. Its pixels are copied on first use. */
export function createBitmapReader() {
  const canvas = new OffscreenCanvas(1, 1);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;

  function copyPixels(bitmap: ImageBitmap, width: number, height: number) {
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    // A smaller image then has the very pixels that the tracker would pick from the whole one.
    context.imageSmoothingEnabled = false;
    context.globalCompositeOperation = 'copy';
    context.drawImage(bitmap, 0, 0, width, height);
    return new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  }

  return (bitmap: ImageBitmap, width: number, height: number, timestampMs: number): Image => {
    let pixels: Uint8Array | undefined;
    return {
      get pixels() {
        return (pixels ??= copyPixels(bitmap, width, height));
      },
      width,
      height,
      bytesPerRow: 4 * width,
      order: 'rgba',
      timestampMs,
    };
  };
}
