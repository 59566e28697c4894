import { AppState, Dimensions } from 'react-native';
import { VisionCamera, type CameraOutput } from 'react-native-vision-camera';
import type { CameraRun } from '../camera-run';

/** Turns the outputs with the interface until the run ends. */
export function followInterface(run: CameraRun, outputs: CameraOutput[]) {
  // A phone lying flat has no device orientation.
  const manager = VisionCamera.createOrientationManager('interface');
  const readAfresh = () =>
    manager.startOrientationUpdates((orientation) => {
      // iOS's preview has a manager of its own, which the patched setter makes look again.
      for (const output of outputs) output.outputOrientation = orientation;
    });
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
