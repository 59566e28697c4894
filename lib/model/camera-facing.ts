export const CAMERA_FACINGS = ['front', 'back'] as const;
export type CameraFacing = (typeof CAMERA_FACINGS)[number];
