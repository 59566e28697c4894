import type { CameraFacing } from '@/lib/model/camera-facing';
import type { PoseFrame } from './frame';

/** Why a source cannot deliver frames. `start` tries again after any of them. */
export type SourceFault =
  | 'denied'
  | 'no-camera'
  | 'insecure'
  | 'download-failed'
  | 'model-failed'
  | 'tracking-failed'
  | 'camera-error'
  | 'no-frames'
  | 'interrupted';

export type SourceStatus = 'stopped' | 'starting' | 'running' | SourceFault;

export interface PoseListener {
  onFrame?(frame: PoseFrame): void;
  /** A fault comes with the system's own words for it, where there are any. */
  onStatus?(status: SourceStatus, cause?: string): void;
}

/** Turns a camera into landmarks. While the model is busy, frames are dropped, never queued. */
export interface PoseSource {
  /** Asks for permission, loads the models once and opens the camera. Reports through `onStatus`. */
  start(facing: CameraFacing): void;
  /** Releases the camera. No frame is delivered afterwards. */
  stop(): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: PoseListener): () => void;
}
