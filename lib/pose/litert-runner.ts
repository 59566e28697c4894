import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';
import type { PoseFrame } from './frame';
import type { Image } from './tracker/image';
import { MODEL_NAMES, type ModelName, type ModelRun } from './tracker/models';
import { trackFrame, type Tracker } from './tracker/tracker';

export type ModelRunner = (run: ModelRun) => Promise<ArrayBuffer[]>;

async function runModel(model: CompiledModel, buffers: ArrayBuffer[]): Promise<ArrayBuffer[]> {
  const inputs = model.getInputDetails().map(({ dtype, shape }, index) => {
    const View = dtype === 'uint8' ? Uint8Array : Float32Array;
    return new Tensor(new View(buffers[index]), shape);
  });
  const outputs = await model.run(inputs);
  const results = outputs.map((tensor) => tensor.toTypedArray().buffer as ArrayBuffer);
  for (const tensor of [...inputs, ...outputs]) tensor.delete();
  return results;
}

/** Compiles the tracker's models. LiteRT.js must already be loaded. */
export async function createModelRunner(
  sourceOf: (name: ModelName) => string | Uint8Array,
  numThreads: number,
  names: readonly ModelName[] = MODEL_NAMES,
): Promise<ModelRunner> {
  const compiled = await Promise.all(
    names.map((name) =>
      loadAndCompile(sourceOf(name), { accelerator: 'wasm', cpuOptions: { numThreads } }),
    ),
  );
  return ({ model, inputs }) => runModel(compiled[names.indexOf(model)], inputs);
}

/** Null when the tracker skips the image. */
export async function trackImage(
  tracker: Tracker,
  execute: ModelRunner,
  image: Image,
  thumbnail?: Image,
): Promise<PoseFrame | null> {
  const runs = trackFrame(tracker, image, thumbnail);
  let run = runs.next();
  while (!run.done) run = runs.next(await execute(run.value));
  return run.value;
}
