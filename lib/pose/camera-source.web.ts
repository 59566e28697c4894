import { feedFrames } from './browser/feed';
import { loadWorker } from './browser/load-worker';
import { openStream } from './browser/stream';
import { createCameraSource } from './camera-run';
import { DownloadError } from './model-download';

export const cameraSource = createCameraSource(async (run) => {
  // A browser offers its camera only over HTTPS or on localhost.
  if (!isSecureContext) return run.fail('insecure');
  // The models load while the user answers the permission prompt.
  const loading = loadWorker().catch((error) =>
    run.fail(error instanceof DownloadError ? 'download-failed' : 'model-failed', error),
  );
  const stream = await openStream(run);
  if (!stream) return;
  const track = await loading;
  if (!track) return;

  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true });
  video.srcObject = stream;
  run.onEnd(() => (video.srcObject = null));
  if (run.hasEnded()) return;
  run.expectFrames();
  await video.play();
  feedFrames(video, run, track);
});
