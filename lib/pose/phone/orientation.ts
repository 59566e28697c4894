import { AppState, Dimensions } from 'react-native';
import { VisionCamera, type CameraFrameOutput } from 'react-native-vision-camera';
import type { CameraRun } from '../camera-run';

/** Turns the frames with the interface, like the preview, until the run ends. */
export function followInterface(run: CameraRun, frames: CameraFrameOutput) {
  // A phone lying flat has no device orientation.
  const manager = VisionCamera.createOrientationManager('interface');
  const readAfresh = () =>
    manager.startOrientationUpdates((orientation) => (frames.outputOrientation = orientation));
  // On iOS it looks only when started and when the phone is physically turned, and sees nothing
  // while the scene is inactive, as it still is just after the permission prompt.
  const subscriptions = [
    AppState.addEventListener('change', readAfresh),
    Dimensions.addEventListener('change', readAfresh),
  ];
  readAfresh();
  run.onEnd(() => {
    for (const subscription of subscriptions) subscription.remove();
    manager.stopOrientationUpdates();
  });
}
