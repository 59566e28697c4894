import { Platform } from 'react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { createCameraSource } from './camera-run';
import { capture } from './phone/capture';
import { createFrameHandler } from './phone/frame-handler';
import { loadModels } from './phone/models';
import { hasCameraPermission } from './phone/permission';

export const cameraSource = createCameraSource(async (run) => {
  // The models load while the user answers the permission prompt.
  const loading = loadModels().catch((error) => run.fail('model-failed', error));
  if (!(await hasCameraPermission())) return run.fail('denied');
  const runtime = await loading;
  if (!runtime) return;
  run.expectFrames();
  const device = await getDefaultCameraDevice(run.facing);
  if (!device) return run.fail('no-camera');
  capture(run, device, createFrameHandler(runtime, Platform.OS === 'android', run));
});
