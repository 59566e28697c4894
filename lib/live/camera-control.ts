import type { PoseSource, SourceFault, SourceStatus } from '@/lib/pose/source';

/** `idle`: stopped after five idle minutes, until a tap. */
export type CameraState = SourceStatus | 'idle';

export const isCameraOn = (state: CameraState): boolean =>
  state === 'starting' || state === 'running';

export const isCameraFault = (state: CameraState): state is SourceFault =>
  !isCameraOn(state) && state !== 'stopped' && state !== 'idle';

export interface CameraSwitch {
  start(): void;
  stop: PoseSource['stop'];
}

/** Switches the camera, and remembers why it is off, which the source forgets when stopped. */
export function createCameraControl(camera: CameraSwitch) {
  let state: CameraState = 'stopped';
  let faultCause: string | null = null;

  function turnOff(why: CameraState = 'stopped') {
    const wasOn = isCameraOn(state);
    state = why;
    if (wasOn) camera.stop();
  }

  return {
    state: () => state,
    faultCause: () => (isCameraFault(state) ? faultCause : null),
    turnOff,
    turnOn() {
      if (isCameraOn(state)) return;
      state = 'starting';
      camera.start();
    },
    report(status: SourceStatus, cause?: string) {
      if (!isCameraOn(state) || status === 'stopped') return;
      faultCause = cause ?? null;
      if (isCameraFault(status)) turnOff(status);
      else state = status;
    },
  };
}
