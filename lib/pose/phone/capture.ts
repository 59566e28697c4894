import { VisionCamera, type CameraDevice, type Frame } from 'react-native-vision-camera';
import type { CameraRun } from '../camera-run';
import { cameraOutputs } from './outputs';

/** Otherwise iOS may silence the rep's haptic and the user's music. */
const SHARED_AUDIO = {
  allowHapticsAndSystemSoundsPlayback: true,
  allowBackgroundAudioPlayback: true,
};

async function captureUntilEnd(run: CameraRun, device: CameraDevice, onFrame: (f: Frame) => void) {
  if (run.hasEnded()) return;
  const { frames, frameThread, preview } = cameraOutputs();
  // Frames follow the interface as the preview does; a phone lying flat has no device orientation.
  const rotation = VisionCamera.createOrientationManager('interface');
  // A new session each time, since Android destroys one together with its activity.
  const session = await VisionCamera.createCameraSession(false);
  const subscriptions = [
    session.addOnErrorListener(() => run.fail('camera-error')),
    session.addOnInterruptionStartedListener(() => run.fail('interrupted')),
  ];
  try {
    rotation.startOrientationUpdates((orientation) => (frames.outputOrientation = orientation));
    frameThread.setOnFrameCallback(frames, onFrame);
    // With 'auto', a frame never says whether it differs from the mirrored preview.
    const mirrorMode = run.facing === 'front' ? 'on' : 'off';
    await session.configure(
      [
        {
          input: device,
          outputs: [preview, frames].map((output) => ({ output, mirrorMode })),
          constraints: [{ resolutionBias: frames }, { fps: 30 }],
        },
      ],
      SHARED_AUDIO,
    );
    if (!run.hasEnded()) await session.start();
    await new Promise<void>((resolve) => run.onEnd(resolve));
  } finally {
    for (const subscription of subscriptions) subscription.remove();
    rotation.stopOrientationUpdates();
    await session.stop();
    // On iOS an output belongs to one session until it is taken out.
    await session.configure([]).finally(() => session.dispose());
  }
}

let previous = Promise.resolve();

/** Runs the camera until the run ends. It waits until the run before has let go of the outputs. */
export function capture(run: CameraRun, device: CameraDevice, onFrame: (frame: Frame) => void) {
  previous = previous
    .then(() => captureUntilEnd(run, device, onFrame))
    .catch(() => run.fail('camera-error'));
}
