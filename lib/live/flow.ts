import type { FramingProblem } from '@/lib/counting/framing';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { Variation } from '@/lib/model/variation';
import type { PoseFrame } from '@/lib/pose/frame';
import type { SourceStatus } from '@/lib/pose/source';
import {
  createCameraControl,
  isCameraFault,
  isCameraOn,
  type CameraState,
  type CameraSwitch,
} from './camera-control';
import { createFramingWatch, type Framing, type TrackingProblem } from './framing-watch';
import { corrected, deservesAsking, kept, MAX_ACTIVE_SECONDS, withPartialsAdded } from './live-set';
import type { Plan } from './plan';
import {
  createWorkout,
  type Depth,
  type Workout,
  type WorkoutOptions,
  type WorkoutView,
} from './workout';

const IDLE_AFTER_MS = 5 * 60_000;
/** After so long a rest, the idle minutes begin. */
const LONGEST_REST_SEC = 10 * 60;
/** What becomes of a camera that was allowed, but opened after the app was left. None is a fault. */
const OPENED_UNSEEN: SourceStatus[] = ['running', 'interrupted', 'no-frames'];

export type Stage = 'setup' | 'countdown' | 'live' | 'summary';

/** Everything that the screens show. It is flat, so that a shallow comparison finds any change. */
export interface LiveView extends WorkoutView {
  stage: Stage;
  camera: CameraState;
  /** The system's own words for the camera's fault. */
  faultCause: string | null;
  framing: Framing;
  /** On Summary, what mostly kept the trainee from being tracked. */
  mainProblem: TrackingProblem | null;
  secondsLeft: number;
  /** Finish has paused the workout, and waits to hear whether to keep reps that it would drop. */
  askingToKeep: boolean;
}

export const OPENING_VIEW: LiveView = {
  stage: 'setup',
  camera: 'starting',
  faultCause: null,
  framing: 'nobody',
  mainProblem: null,
  secondsLeft: 0,
  askingToKeep: false,
  sets: [],
  setId: null,
  exercise: EXERCISE_IDS[0],
  count: 0,
  partialCount: 0,
  targetReps: null,
  elapsedSec: 0,
  restedSec: null,
  restLeftSec: null,
  phase: 'up',
  cue: null,
  paused: null,
  otherExercise: null,
  otherReps: 0,
  traineeId: undefined,
  reached: 'nothing',
};

interface Options extends WorkoutOptions {
  /** The one chosen on Home. */
  exercise: ExerciseId;
  camera: CameraSwitch;
  framingProblem(frame: PoseFrame, exercise: ExerciseId): FramingProblem | null;
}

export type LiveFlow = ReturnType<typeof createLiveFlow>;

/** The way from Setup through the countdown and a workout to Summary, and the camera along it. */
export function createLiveFlow(options: Options) {
  const { now, emit } = options;
  const camera = createCameraControl(options.camera);
  const framing = createFramingWatch(now);
  let stage: Stage = 'setup';
  let plan: Plan | null = null;
  let workout: Workout | null = null;
  let countdownEndsMs = 0;
  let secondsLeft = 0;
  let lastBusyMs = now();
  let askingToKeep = false;
  let away = false;
  let restartOnReturn = false;

  const running = () => (stage === 'live' ? workout : null);
  const exercise = () => workout?.currentExercise() ?? plan?.exercise ?? options.exercise;

  function waitForCamera() {
    if (camera.state() === 'starting') running()?.waitForFrame();
  }

  function wake() {
    lastBusyMs = now();
    camera.turnOn();
    waitForCamera();
  }

  function showSummary() {
    if (stage !== 'live') return;
    askingToKeep = false;
    workout?.finish();
    stage = 'summary';
    camera.turnOff();
  }

  function finish() {
    askingToKeep = running()?.hasRepsInDoubt() ?? false;
    if (askingToKeep) workout?.pause('user');
    else showSummary();
  }

  function interrupt(reason: 'background' | 'camera') {
    if (stage === 'countdown') stage = 'setup';
    running()?.pause(reason);
  }

  function countDown() {
    const left = Math.ceil((countdownEndsMs - now()) / 1000);
    if (plan && left <= 0) {
      workout = createWorkout(plan, options);
      stage = 'live';
      framing.resetTally();
      waitForCamera();
    } else if (left !== secondsLeft) emit({ type: 'countdown', secondsLeft: left });
    secondsLeft = Math.max(0, left);
  }

  function tick() {
    if (stage === 'countdown') countDown();
    running()?.tick();
    const view = running()?.view();
    if (view?.paused === null && view.elapsedSec >= MAX_ACTIVE_SECONDS) {
      finish();
      emit({ type: 'timeUp' });
    }
    if (view?.paused === null && (view.restedSec ?? 0) < LONGEST_REST_SEC) lastBusyMs = now();
    else if (isCameraOn(camera.state()) && now() - lastBusyMs >= IDLE_AFTER_MS) {
      if (view?.paused === null) running()?.pause('camera');
      camera.turnOff('idle');
    }
  }

  return {
    tick,
    finish,
    finishWithoutKeeping: showSummary,
    close: () => camera.turnOff(),
    pause: () => running()?.pause('user'),
    switchExercise: () => running()?.switchExercise(),
    correct: (setId: string, by: 1 | -1) => workout?.edit(setId, (set) => corrected(set, by)),
    addPartials: (setId: string) => workout?.edit(setId, withPartialsAdded),
    keepSet: (setId: string) => workout?.edit(setId, kept),
    removeSet: (setId: string) => workout?.remove(setId),
    setVariation: (setId: string, variation: Variation) =>
      workout?.edit(setId, (set) => ({ ...set, variation })),

    keepAndFinish() {
      const asked = running()?.view().sets.filter(deservesAsking) ?? [];
      for (const { id } of asked) workout?.edit(id, kept);
      showSummary();
    },

    /** Any touch shows that the trainee is still there. */
    touch() {
      lastBusyMs = now();
    },

    restartCamera() {
      camera.turnOff();
      wake();
    },

    /** From Setup, or from Summary for another set. */
    start(next: Plan, countdownSec: number) {
      if (stage === 'countdown' || stage === 'live' || isCameraFault(camera.state())) return;
      workout = null;
      plan = next;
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

    /** Turns the camera on, and runs a workout that was paused. */
    resume() {
      if (stage === 'summary') return;
      askingToKeep = false;
      workout?.resume();
      wake();
    },

    read(frame: PoseFrame): Depth {
      tick();
      if (frame.crowded) framing.see('crowded');
      else if (!frame.secondary) framing.see(options.framingProblem(frame, exercise()));
      return running()?.read(frame) ?? null;
    },

    report(status: SourceStatus, cause?: string) {
      camera.report(status, cause);
      if (isCameraFault(camera.state())) interrupt('camera');
      if (away && OPENED_UNSEEN.includes(status)) {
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
      ...workout?.view(),
      exercise: exercise(),
      stage,
      camera: camera.state(),
      faultCause: camera.faultCause(),
      framing: framing.current(),
      mainProblem: stage === 'summary' ? framing.mainProblem() : null,
      secondsLeft,
      askingToKeep,
    }),
  };
}
