import type { FramingProblem } from '@/lib/counting/framing';
import type { RepCounter } from '@/lib/counting/reading';
import type { PoseFrame } from '@/lib/pose/frame';
import type { SourceStatus } from '@/lib/pose/source';
import {
  createCameraControl,
  isCameraFault,
  isCameraOn,
  type CameraState,
  type CameraSwitch,
} from './camera-control';
import { createFramingWatch, type Framing } from './framing-watch';
import { createLiveSet, MAX_ACTIVE_SECONDS, type LiveSet, type SetView } from './live-set';
import type { Emit } from './signals';
import type { Clock } from './stopwatch';

const IDLE_AFTER_MS = 5 * 60_000;

export type Stage = 'setup' | 'countdown' | 'live' | 'summary';

/** Everything that the screens show. It is flat, so that a shallow comparison finds any change. */
export interface LiveView extends SetView {
  stage: Stage;
  camera: CameraState;
  /** The system's own words for the camera's fault. */
  faultCause: string | null;
  framing: Framing;
  secondsLeft: number;
  targetReps: number | null;
}

export const OPENING_VIEW: LiveView = {
  stage: 'setup',
  camera: 'starting',
  faultCause: null,
  framing: 'nobody',
  secondsLeft: 0,
  targetReps: null,
  count: 0,
  elapsedSec: 0,
  phase: 'up',
  cue: null,
  paused: null,
};

interface Options {
  camera: CameraSwitch;
  createCounter(): RepCounter;
  framingProblem(frame: PoseFrame): FramingProblem | null;
  now: Clock;
  emit: Emit;
}

export type LiveFlow = ReturnType<typeof createLiveFlow>;

/** The way from Setup through the countdown and a set to Summary, and the camera along it. */
export function createLiveFlow(options: Options) {
  const { now, emit } = options;
  const camera = createCameraControl(options.camera);
  const framing = createFramingWatch(now);
  let stage: Stage = 'setup';
  let set: LiveSet | null = null;
  let targetReps: number | null = null;
  let countdownEndsMs = 0;
  let secondsLeft = 0;
  let lastBusyMs = now();
  let away = false;
  let restartOnReturn = false;

  const liveSet = () => (stage === 'live' ? set : null);

  function waitForCamera() {
    if (camera.state() === 'starting') liveSet()?.waitForFrame();
  }

  function wake() {
    lastBusyMs = now();
    camera.turnOn();
    waitForCamera();
  }

  function finish() {
    if (stage !== 'live') return;
    set?.pause('user');
    stage = 'summary';
    camera.turnOff();
  }

  function interrupt(reason: 'background' | 'camera') {
    if (stage === 'countdown') stage = 'setup';
    liveSet()?.pause(reason);
  }

  function countDown() {
    const left = Math.ceil((countdownEndsMs - now()) / 1000);
    if (left <= 0) {
      set = createLiveSet({ counter: options.createCounter(), targetReps, now, emit });
      stage = 'live';
      waitForCamera();
    } else if (left !== secondsLeft) emit({ type: 'countdown', secondsLeft: left });
    secondsLeft = Math.max(0, left);
  }

  function tick() {
    if (stage === 'countdown') countDown();
    liveSet()?.tick();
    const running = liveSet()?.view();
    if (running && running.elapsedSec >= MAX_ACTIVE_SECONDS) {
      finish();
      emit({ type: 'timeUp' });
    }
    if (running?.paused === null) lastBusyMs = now();
    else if (isCameraOn(camera.state()) && now() - lastBusyMs >= IDLE_AFTER_MS) {
      camera.turnOff('resting');
    }
  }

  return {
    tick,
    finish,
    close: () => camera.turnOff(),
    pause: () => liveSet()?.pause('user'),
    correct: (by: 1 | -1) => liveSet()?.correct(by),
    result: () => set?.result() ?? null,

    /** Any touch shows that the trainee is still there. */
    touch() {
      lastBusyMs = now();
    },

    restartCamera() {
      camera.turnOff();
      wake();
    },

    /** From Setup, or from Summary for another set. */
    start(target: number | null, countdownSec: number) {
      if (stage === 'countdown' || stage === 'live' || isCameraFault(camera.state())) return;
      set = null;
      targetReps = target;
      countdownEndsMs = now() + countdownSec * 1000;
      secondsLeft = 0;
      stage = away ? 'setup' : 'countdown';
      restartOnReturn = away;
      if (!away) wake();
      tick();
    },

    cancelCountdown() {
      if (stage === 'countdown') stage = 'setup';
    },

    /** Turns the camera on, and runs a set that was paused. */
    resume() {
      if (stage === 'summary') return;
      set?.resume();
      wake();
    },

    /** Returns the depth to show for this frame. */
    read(frame: PoseFrame): number {
      tick();
      framing.see(options.framingProblem(frame));
      return liveSet()?.read(frame) ?? 0;
    },

    report(status: SourceStatus, cause?: string) {
      camera.report(status, cause);
      if (isCameraFault(camera.state())) interrupt('camera');
      else if (away && status === 'running') {
        restartOnReturn = true;
        camera.turnOff();
      }
    },

    leaveApp() {
      if (away) return;
      away = true;
      // The system's permission prompt also counts as leaving. Stopping for it, and starting
      // again on return, would ask someone who has just refused over and over.
      const mayBePrompt = stage === 'setup' && camera.state() === 'starting';
      restartOnReturn = !mayBePrompt;
      interrupt('background');
      if (!mayBePrompt && isCameraOn(camera.state())) camera.turnOff();
    },

    returnToApp() {
      away = false;
      if (stage === 'setup' && restartOnReturn) wake();
      restartOnReturn = false;
    },

    view: (): LiveView => ({
      ...OPENING_VIEW,
      ...set?.view(),
      stage,
      camera: camera.state(),
      faultCause: camera.faultCause(),
      framing: framing.current(),
      secondsLeft,
      targetReps,
    }),
  };
}
