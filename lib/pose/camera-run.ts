import type { CameraFacing } from '@/lib/model/camera-facing';
import type { PoseFrame } from './frame';
import { createListeners } from './listeners';
import type { PoseSource, SourceFault, SourceStatus } from './source';

/** One use of the camera, until a stop, a fault or a start with the other camera ends it. */
export interface CameraRun {
  facing: CameraFacing;
  hasEnded(): boolean;
  /** Registers a clean-up. If the run has already ended, it happens at once. */
  onEnd(release: () => void): void;
  /** Like `fail`, it does nothing once the run has ended. */
  deliver(frame: PoseFrame): void;
  fail(fault: SourceFault): void;
}

/** The statuses and start/stop races that every camera shares. It runs from its first frame on. */
export function createCameraSource(open: (run: CameraRun) => Promise<void>): PoseSource {
  const { subscribe, emitFrame, emitStatus } = createListeners();
  let status: SourceStatus = 'stopped';
  let current: CameraRun | null = null;
  const releases: (() => void)[] = [];

  function enter(next: SourceStatus, run: CameraRun | null) {
    if (run !== current) {
      current = run;
      for (const release of releases.splice(0)) release();
    }
    status = next;
    emitStatus(next);
  }

  function start(facing: CameraFacing) {
    if (current?.facing === facing) return emitStatus(status);
    const run: CameraRun = {
      facing,
      hasEnded: () => run !== current,
      onEnd(release) {
        if (run.hasEnded()) release();
        else releases.push(release);
      },
      deliver(frame) {
        if (!run.hasEnded() && status !== 'running') enter('running', run);
        if (!run.hasEnded()) emitFrame(frame);
      },
      fail(fault) {
        if (!run.hasEnded()) enter(fault, null);
      },
    };
    enter('starting', run);
    open(run).catch(() => run.fail('camera-error'));
  }

  return { subscribe, start, stop: () => enter('stopped', null) };
}
