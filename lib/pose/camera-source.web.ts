import { Asset } from 'expo-asset';
import { feedFrames } from './browser/feed';
import { openStream } from './browser/stream';
import { connectWorker, type TrackSnapshot } from './browser/worker-client';
import type { ModelUrls } from './browser/worker-messages';
import { createCameraSource } from './camera-run';
import { MODEL_ASSETS } from './model-assets';
import { MODEL_NAMES } from './tracker/models';

/** Kept for the whole launch, unless it fails. */
let loading: Promise<TrackSnapshot | void> | undefined;

function forgetWorker() {
  loading = undefined;
}

async function startWorker() {
  const urls = MODEL_NAMES.map((name) => [
    name,
    new URL(Asset.fromModule(MODEL_ASSETS[name]).uri, window.location.href).href,
  ]);
  const worker = new Worker(new URL('./browser/pose.worker', window.location.href));
  return connectWorker(worker, Object.fromEntries(urls) as ModelUrls);
}

export const cameraSource = createCameraSource(async (run) => {
  // The models load while the user answers the permission prompt.
  const models = (loading ??= startWorker().catch(forgetWorker));
  const stream = await openStream(run);
  if (!stream) return;
  const track = await models;
  if (!track) return run.fail('model-failed');

  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  video.srcObject = stream;
  run.onEnd(() => (video.srcObject = null));
  if (run.hasEnded()) return;
  await video.play();
  feedFrames(video, run, (snapshot) => track(snapshot).catch(forgetWorker));
});
