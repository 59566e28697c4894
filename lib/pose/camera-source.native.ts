import { Platform } from 'react-native';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { createCameraSource } from './camera-run';
import { capture } from './phone/capture';
import { createFrameHandler } from './phone/frame-handler';
import { loadModels } from './phone/models';
import { hasCameraPermission } from './phone/permission';

export const cameraSource = createCameraSource(async (run) => {
  // The models load while the user answers the permission prompt.
  const loading = loadModels();
  if (!(await hasCameraPermission())) return run.fail('denied');
  const device = await getDefaultCameraDevice(run.facing);
  if (!device) return run.fail('no-camera');
  const models = await loading;
  if (!models) return run.fail('model-failed');
  capture(run, device, createFrameHandler(models, Platform.OS === 'android', run));
});
