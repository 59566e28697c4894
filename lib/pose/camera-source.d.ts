import type { PoseSource } from './source';

/** The device's camera. `CameraPreview` shows what it sees. */
export const cameraSource: PoseSource;
