import type { ReactElement } from 'react';

/** Fills its parent with `cameraSource`'s whole picture, centred, and mirrored for the front camera. */
export function CameraPreview(): ReactElement;
