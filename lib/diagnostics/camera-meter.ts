import type { PoseListener } from '@/lib/pose/source';

/** Sizes and times only: nothing of the picture or of the person in it. */
export interface CameraUse {
  width: number;
  height: number;
  durationSec: number;
  /** Of tracked frames. The tracker slows down while nothing moves, which lowers the mean. */
  meanFps: number;
  peakFps: number;
}

let last: CameraUse | null = null;

/** The latest time that the camera ran for a second or more, since the app opened. */
export const lastCameraUse = (): CameraUse | null => last;

/** Listens to a source, and measures each of its runs about once a second. */
export function createCameraMeter(): PoseListener {
  let run: { startMs: number; frames: number; peakFps: number } | null = null;
  let lap = { startMs: 0, frames: 0 };

  return {
    onStatus(status) {
      if (status === 'starting') run = null;
    },
    onFrame({ timestampMs, width, height }) {
      if (!run) {
        run = { startMs: timestampMs, frames: 0, peakFps: 0 };
        lap = { startMs: timestampMs, frames: 0 };
        return;
      }
      run.frames += 1;
      lap.frames += 1;
      const lapSec = (timestampMs - lap.startMs) / 1000;
      if (lapSec < 1) return;
      run.peakFps = Math.max(run.peakFps, lap.frames / lapSec);
      lap = { startMs: timestampMs, frames: 0 };
      const durationSec = (timestampMs - run.startMs) / 1000;
      last = {
        width,
        height,
        durationSec,
        meanFps: run.frames / durationSec,
        peakFps: run.peakFps,
      };
    },
  };
}
