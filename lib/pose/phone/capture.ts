import type { CameraDevice, CameraSession, Frame } from 'react-native-vision-camera';
import { noteFault } from '@/lib/diagnostics/last-fault';
import type { CameraRun } from '../camera-run';
import { followInterface } from './orientation';
import { cameraOutputs } from './outputs';
import { sessions } from './session';

/** Otherwise iOS may silence the rep's haptic and the user's music. */
const SHARED_AUDIO = {
  allowHapticsAndSystemSoundsPlayback: true,
  allowBackgroundAudioPlayback: true,
};

function watchForFaults(run: CameraRun, session: CameraSession) {
  let givingUp: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    session.addOnErrorListener((error) => run.fail('camera-error', error)),
    session.addOnInterruptionStartedListener((reason) => {
      givingUp ??= setTimeout(() => run.fail('interrupted', reason), sessions.patienceMs);
    }),
    session.addOnInterruptionEndedListener(() => {
      clearTimeout(givingUp);
      givingUp = undefined;
    }),
  ];
  run.onEnd(() => {
    clearTimeout(givingUp);
    for (const subscription of subscriptions) subscription.remove();
  });
}

async function captureUntilEnd(run: CameraRun, device: CameraDevice, onFrame: (f: Frame) => void) {
  if (run.hasEnded()) return;
  const { frames, frameThread, preview } = cameraOutputs();
  const session = await sessions.take();
  try {
    watchForFaults(run, session);
    followInterface(run, [frames, preview]);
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
    await session
      .stop()
      .finally(() => sessions.giveBack(session))
      .catch((error) => noteFault('camera-release', error));
  }
}

let previous = Promise.resolve();

/** Runs the camera until the run ends. It waits until the run before has let go of the outputs. */
export function capture(run: CameraRun, device: CameraDevice, onFrame: (frame: Frame) => void) {
  previous = previous
    .then(() => captureUntilEnd(run, device, onFrame))
    .catch((error) => run.fail('camera-error', error));
}
