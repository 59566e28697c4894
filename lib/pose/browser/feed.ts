import type { CameraRun } from '../camera-run';
import type { PoseFrame } from '../frame';
import type { Snapshot } from './worker-messages';

const MAX_LONG_SIDE = 640;

function capture(video: HTMLVideoElement) {
  const scale = Math.min(1, MAX_LONG_SIDE / Math.max(video.videoWidth, video.videoHeight));
  return createImageBitmap(video, {
    resizeWidth: Math.round(video.videoWidth * scale),
    resizeHeight: Math.round(video.videoHeight * scale),
  });
}

/**
 * Hands the video's frames to `track`, one at a time, until the run ends. The newest frame waits
 * ready and replaces any older one, so the model neither idles nor falls behind.
 */
export function feedFrames(
  video: HTMLVideoElement,
  run: CameraRun,
  track: (snapshot: Snapshot) => Promise<PoseFrame | null>,
) {
  let newest: Omit<Snapshot, 'isFirst'> | undefined;
  let isBusy = false;
  let isFirst = true;

  async function sendNewest() {
    if (isBusy || !newest || run.hasEnded()) return;
    const snapshot = { ...newest, isFirst };
    newest = undefined;
    isFirst = false;
    isBusy = true;
    const frame = await track(snapshot).catch((error) => run.fail('tracking-failed', error));
    if (run.hasEnded()) return;
    isBusy = false;
    // First, so that the model works while the screen is redrawn.
    void sendNewest();
    if (frame) run.deliver({ ...frame, flipX: run.facing === 'front' });
  }

  async function onVideoFrame(nowMs: number, { captureTime }: VideoFrameCallbackMetadata) {
    const bitmap = await capture(video).catch((error) => run.fail('camera-error', error));
    if (!bitmap || run.hasEnded()) return bitmap?.close();
    newest?.bitmap.close();
    newest = { bitmap, timestampMs: captureTime ?? nowMs };
    video.requestVideoFrameCallback(onVideoFrame);
    await sendNewest();
  }

  video.requestVideoFrameCallback(onVideoFrame);
  run.onEnd(() => newest?.bitmap.close());
}
