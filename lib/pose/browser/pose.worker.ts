import { loadLiteRt } from '@litertjs/core';
import { createModelRunner, trackImage, type ModelRunner } from '../litert-runner';
import { DETECTOR_SIDE, LANDMARK_SIDE } from '../tracker/models';
import { GRID_SIDE } from '../tracker/motion-grid';
import { createTracker, resetTracker } from '../tracker/tracker';
import { createBitmapReader } from './read-bitmap';
import { sampleCrop } from './sample-crop';
import type { Snapshot, WorkerFiles, WorkerReply, WorkerRequest } from './worker-messages';

const MAX_THREADS = 4;

const tracker = createTracker();
const readImage = createBitmapReader();
const readThumbnail = createBitmapReader();
const crops = {
  detectorCrop: new Float32Array(3 * DETECTOR_SIDE ** 2),
  landmarkCrop: new Float32Array(3 * LANDMARK_SIDE ** 2),
};
let runPoseModel: ModelRunner;

const runner: ModelRunner = async (run) => {
  if (run.model === 'detector' || run.model === 'landmarks') return runPoseModel(run);
  sampleCrop(run.inputs, crops[run.model]);
  return [crops[run.model].buffer];
};

async function load({ modelUrls, runtime }: WorkerFiles): Promise<WorkerReply> {
  const { scriptUrl, wasmUrl, hasThreads: threads } = runtime;
  // Left alone, the wasm loader looks for its files beside this script.
  const Module = {
    locateFile: () => wasmUrl,
    mainScriptUrlOrBlob: scriptUrl,
    // Its start-up notes would fill the console as errors; failures still throw.
    printErr() {},
  };
  Object.assign(self, { Module });
  // LiteRT takes an address that does not end in .js for a folder.
  await loadLiteRt(`${scriptUrl}#.js`);
  // The camera and the page need cores too, and a thread that waits for one stalls the others.
  const threadCount = Math.min(MAX_THREADS, Math.floor(navigator.hardwareConcurrency / 2) + 1);
  runPoseModel = await createModelRunner((name) => modelUrls[name], threads ? threadCount : 1, [
    'detector',
    'landmarks',
  ]);
  return {};
}

async function track({ bitmap, timestampMs, isFirst }: Snapshot): Promise<WorkerReply> {
  if (isFirst) resetTracker(tracker);
  // Most frames are skipped on their thumbnail alone, and are never copied whole.
  const thumbnail = readThumbnail(bitmap, GRID_SIDE, GRID_SIDE, timestampMs);
  const image = readImage(bitmap, bitmap.width, bitmap.height, timestampMs);
  const frame = await trackImage(tracker, runner, image, thumbnail);
  bitmap.close();
  return { frame };
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
  const reply = 'modelUrls' in data ? load(data) : track(data);
  self.postMessage(await reply.catch((error) => ({ error: String(error) })));
};
