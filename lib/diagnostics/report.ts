import type { CameraUse } from './camera-meter';
import type { SelfTest } from './self-test';

export interface Findings {
  app: string;
  device: string;
  selfTest: SelfTest;
  camera: CameraUse | null;
  fault: string | null;
}

const NONE = 'none since the app opened';

/** Plain text to pass on. Its numbers read the same in every locale. */
export function writeReport({ app, device, selfTest, camera, fault }: Findings): string {
  const { failure, frameMs } = selfTest;
  const cameraLines = camera && [
    `Last set or setup: ${camera.durationSec.toFixed(0)} s`,
    `Frame size: ${camera.width}×${camera.height}`,
    `Frames tracked a second: ${camera.meanFps.toFixed(1)} on average, ${camera.peakFps.toFixed(1)} at most`,
  ];
  return [
    `App: ${app}`,
    `Device: ${device}`,
    `Pose detection: ${failure === null ? 'pass' : `FAIL. ${failure}`}`,
    ...(frameMs === null ? [] : [`Speed: ${frameMs.toFixed(1)} ms a frame`]),
    ...(cameraLines ?? [`Last set or setup: ${NONE}`]),
    `Last fault: ${fault ?? NONE}`,
  ].join('\n');
}
