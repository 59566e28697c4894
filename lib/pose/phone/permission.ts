import { VisionCamera } from 'react-native-vision-camera';

let prompt: Promise<boolean> | undefined;

/**
 * Asks whenever the camera is not allowed: a system that will not prompt again refuses at once.
 * On Android, VisionCamera also says `denied` of a prompt that was only dismissed with Back.
 */
export async function hasCameraPermission(): Promise<boolean> {
  // Android's prompt sends the app to the background and back, which starts the camera anew.
  if (prompt) return prompt;
  if (VisionCamera.cameraPermissionStatus === 'authorized') return true;
  prompt = VisionCamera.requestCameraPermission().finally(() => (prompt = undefined));
  return prompt;
}
