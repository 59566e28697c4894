import * as fc from 'fast-check';
import { toFrame } from '@/lib/pose/tracker/crop';
import { LANDMARK_SIDE, PIXEL_CAPACITY } from '@/lib/pose/tracker/models';
import { aimSampler, createSampler, describeImage } from '@/lib/pose/tracker/sampler';
import { loadNodeRunner } from './node-runner';

const pixels = new Uint8Array(4 * PIXEL_CAPACITY);
// Every byte differs from its neighbours, padding included; only the last pixel stays black.
for (let at = 0; at < pixels.length - 4; at++) pixels[at] = 1 + ((at * 31 + (at >> 9)) % 255);

/** The plain sampler that the model stands in for. Null where rounding could go either way. */
function expectedPixel(image, crop, column, row, black, gain) {
  const { x, y } = toFrame(crop, LANDMARK_SIDE, column + 0.5, row + 0.5);
  if ([x, y].some((value) => Math.abs(value - Math.round(value)) < 1e-3)) return null;
  if (x < 0 || y < 0 || x >= image.width || y >= image.height) return [black, black, black];
  const at = Math.floor(y) * image.bytesPerRow + 4 * Math.floor(x);
  const bytes = image.order === 'rgba' ? [0, 1, 2] : [2, 1, 0];
  return bytes.map((byte) => Math.min(1, black + (gain * (1 - black) * pixels[at + byte]) / 255));
}

test('the crop model samples any rotated crop as a plain sampler does', async () => {
  const execute = await loadNodeRunner();
  const pixel = (min, max) => fc.integer({ min: min * 7, max: max * 7 }).map((n) => n / 7 + 0.01);
  const cases = fc.record({
    size: fc.constantFrom([640, 480, 0], [480, 640, 32], [1280, 720, 0], [720, 1280, 48]),
    order: fc.constantFrom('rgba', 'bgra'),
    black: fc.constantFrom(0, -1),
    gain: fc.constantFrom(1, 2.5),
    crop: fc.record({
      x: pixel(0, 640),
      y: pixel(0, 640),
      upX: pixel(-400, 400),
      upY: pixel(-400, 400),
    }),
  });

  await fc.assert(
    fc.asyncProperty(
      cases,
      async ({ size: [width, height, padding], order, black, gain, crop }) => {
        const image = { pixels, width, height, bytesPerRow: 4 * (width + padding), order };
        const sampler = createSampler(
          (bytes) => new ArrayBuffer(bytes),
          pixels.buffer,
          LANDMARK_SIDE,
          black,
        );
        describeImage(sampler, image, gain);
        aimSampler(sampler, crop);
        const [output] = await execute({ model: 'landmarkCrop', inputs: sampler.inputs });
        const sampled = new Float32Array(output);

        const errors = [];
        for (let at = 0; at < LANDMARK_SIDE ** 2; at += 37) {
          const [column, row] = [at % LANDMARK_SIDE, Math.floor(at / LANDMARK_SIDE)];
          const expected = expectedPixel(image, crop, column, row, black, gain) ?? [];
          errors.push(
            ...expected.map((value, colour) => Math.abs(value - sampled[3 * at + colour])),
          );
        }
        expect(errors.length).toBeGreaterThan(4000);
        expect(Math.max(...errors)).toBeLessThan(1e-5);
      },
    ),
    { seed: 7, numRuns: 25 },
  );
});
