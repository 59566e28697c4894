import { readFileSync } from 'node:fs';
import { createModelRunner } from '@/lib/pose/litert-runner';
import { buildModels } from './build-models';
import { loadNodeRunner } from './node-runner';

test('the landmark model gives the same outputs without its mask', async () => {
  const trimmed = await loadNodeRunner();
  const models = {
    ...buildModels(),
    landmarks: readFileSync(require.resolve('@mediapipe/pose/pose_landmark_full.tflite')),
  };
  const whole = await createModelRunner((name) => new Uint8Array(models[name]), 1);
  const input = Float32Array.from({ length: 256 * 256 * 3 }, (_, at) => (at % 1001) / 1000);
  const outputsOf = async (execute) => {
    const outputs = await execute({ model: 'landmarks', inputs: [input.buffer] });
    return outputs.map((output) => Buffer.from(output).toString('base64'));
  };

  const [points, probability, mask, heatmap, world] = await outputsOf(whole);
  expect(Buffer.byteLength(mask, 'base64')).toBe(4 * 256 * 256);
  expect(await outputsOf(trimmed)).toEqual([points, probability, heatmap, world]);
});
