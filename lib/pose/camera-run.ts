import { createCameraMeter } from '@/lib/diagnostics/camera-meter';
import { noteFault } from '@/lib/diagnostics/last-fault';
import type { CameraFacing } from '@/lib/model/camera-facing';
import type { PoseFrame } from './frame';
import { createListeners } from './listeners';
import type { PoseSource, SourceFault, SourceStatus } from './source';

const MAX_SILENT_SEC = 10;

/** One use of the camera, until a stop, a fault or a start with the other camera ends it. */
export interface CameraRun {
  facing: CameraFacing;
  hasEnded(): boolean;
  /** Registers a clean-up. If the run has already ended, it happens at once. */
  onEnd(release: () => void): void;
  /** From now on, a long wait for a frame is a fault. Prompts and loading must be over. */
  expectFrames(): void;
  /** Like `fail`, it does nothing once the run has ended. */
  deliver(frame: PoseFrame): void;
  fail(fault: SourceFault, cause?: unknown): void;
}

/** The statuses and start/stop races that every camera shares. It runs from its first frame on. */
export function createCameraSource(open: (run: CameraRun) => Promise<void>): PoseSource {
  const { subscribe, emitFrame, emitStatus } = createListeners();
  let status: SourceStatus = 'stopped';
  let current: CameraRun | null = null;
  const releases: (() => void)[] = [];
  subscribe(createCameraMeter());

  function enter(next: SourceStatus, run: CameraRun | null, cause?: string) {
    if (run !== current) {
      current = run;
      for (const release of releases.splice(0)) release();
    }
    status = next;
    emitStatus(next, cause);
  }

  function start(facing: CameraFacing) {
    if (current?.facing === facing) return emitStatus(status);
    let silentSec = 0;
    const run: CameraRun = {
      facing,
      hasEnded: () => run !== current,
      onEnd(release) {
        if (run.hasEnded()) release();
        else releases.push(release);
      },
      expectFrames() {
        const timer = setInterval(() => {
          if (++silentSec >= MAX_SILENT_SEC) run.fail('no-frames');
        }, 1000);
        run.onEnd(() => clearInterval(timer));
      },
      deliver(frame) {
        silentSec = 0;
        if (!run.hasEnded() && status !== 'running') enter('running', run);
        if (!run.hasEnded()) emitFrame(frame);
      },
      fail(fault, cause) {
        if (run.hasEnded()) return;
        noteFault(fault, cause);
        enter(fault, null, cause === undefined ? undefined : String(cause));
      },
    };
    enter('starting', run);
    open(run).catch((error) => run.fail('camera-error', error));
  }

  return { subscribe, start, stop: () => enter('stopped', null) };
}
