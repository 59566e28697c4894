import { VisionCamera } from 'react-native-vision-camera';

let prompt: Promise<boolean> | undefined;

/** Asks if the system still allows asking. */
export async function hasCameraPermission(): Promise<boolean> {
  // Android's prompt sends the app to the background and back, which starts the camera anew.
  if (prompt) return prompt;
  const status = VisionCamera.cameraPermissionStatus;
  if (status !== 'not-determined') return status === 'authorized';
  prompt = VisionCamera.requestCameraPermission().finally(() => (prompt = undefined));
  return prompt;
}
