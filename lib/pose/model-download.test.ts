import { statSync } from 'node:fs';
import { sum } from 'simple-statistics';
import { runtimeFiles } from './browser/runtime';
import { DOWNLOAD_MB } from './model-download';
import { MODEL_NAMES } from './tracker/models';

test.each(['threaded', 'simd', 'compat'])('the size shown is that of the %s build', (name) => {
  const files = [
    ...Object.values(runtimeFiles(name)).map((file) => `public/${file}`),
    ...MODEL_NAMES.map((model) => `assets/generated/${model}.tflite`),
  ];
  expect(Math.round(sum(files.map((file) => statSync(file).size)) / 1e6)).toBe(DOWNLOAD_MB);
});
