import { create } from 'zustand';
import type { CameraRun } from '../camera-run';
import type { SourceFault } from '../source';

/** Browsers also mute a camera that merely stutters, so only a lasting mute is an interruption. */
const LASTING_MUTE_MS = 2000;

const FAULTS: Record<string, SourceFault> = {
  NotAllowedError: 'denied',
  NotFoundError: 'no-camera',
};

/** What the preview shows. */
export const useShownStream = create(() => ({
  stream: null as MediaStream | null,
  isMirrored: false,
}));

/** Opens and shows the run's camera until the run ends, or fails the run. */
export async function openStream(run: CameraRun): Promise<MediaStream | void> {
  const facingMode = run.facing === 'front' ? 'user' : 'environment';
  // Without `resizeMode`, a browser may crop the picture to reach this size.
  const video = { facingMode, width: 640, height: 480, frameRate: 30, resizeMode: 'none' };
  const stream = await navigator.mediaDevices
    .getUserMedia({ video })
    .catch((error: DOMException) => run.fail(FAULTS[error.name] ?? 'camera-error', error));
  if (!stream) return;

  const [track] = stream.getVideoTracks();
  run.onEnd(() => track.stop());
  if (run.hasEnded()) return;
  track.onended = () => run.fail('camera-error', 'The browser ended the video track.');
  track.onmute = () => setTimeout(() => track.muted && run.fail('interrupted'), LASTING_MUTE_MS);
  useShownStream.setState({ stream, isMirrored: run.facing === 'front' });
  run.onEnd(() => useShownStream.setState({ stream: null }));
  return stream;
}
