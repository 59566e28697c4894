import * as fc from 'fast-check';
import { loadNodeRunner } from '@/scripts/models/node-runner';
import { aimSampler, describeImage } from '../tracker/sampler';
import { createTracker } from '../tracker/tracker';
import { sampleCrop } from './sample-crop';

const within = (min, max) => fc.integer({ min: min * 97, max: max * 97 }).map((n) => n / 97);

test.each([
  ['landmarkCrop', 'landmarkSampler', 0],
  // The model may round once more when it adds the detector's bias.
  ['detectorCrop', 'detectorSampler', 2e-7],
])('computes what the %s model does', async (model, samplerName, tolerance) => {
  const runner = await loadNodeRunner();
  const { pixels, [samplerName]: sampler } = createTracker();
  for (let at = 0; at < 4 * 700 * 700; at++) pixels[at] = Math.imul(at, at + 0x9e3779b1) >>> 24;

  const cases = fc.record({
    width: fc.integer({ min: 100, max: 640 }),
    height: fc.integer({ min: 100, max: 640 }),
    order: fc.constantFrom('rgba', 'bgra'),
    gain: within(1, 3),
    crop: fc.record({
      x: within(0, 640),
      y: within(0, 640),
      upX: within(-500, 500),
      upY: within(-500, 500),
    }),
  });
  const property = fc.asyncProperty(cases, async ({ gain, crop, ...image }) => {
    describeImage(sampler, { ...image, bytesPerRow: 4 * image.width + 64 }, gain);
    aimSampler(sampler, crop);
    const expected = new Float32Array((await runner({ model, inputs: sampler.inputs }))[0]);
    const sampled = new Float32Array(expected.length);
    sampleCrop(sampler.inputs, sampled);
    const differs = (value, at) =>
      !(value - expected[at] <= tolerance && expected[at] - value <= tolerance);
    expect(sampled.findIndex(differs)).toBe(-1);
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});
