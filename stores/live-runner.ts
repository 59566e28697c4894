import { AppState } from 'react-native';
import { createRepCounter } from '@/lib/counting/counter';
import { EXERCISES } from '@/lib/exercises';
import { framingProblem } from '@/lib/counting/framing';
import { createAnnouncer } from '@/lib/feedback/announcer';
import { cameraSource } from '@/lib/pose/camera-source';
import type { PoseFrame } from '@/lib/pose/frame';
import { createLiveFlow, type LiveFlow } from '@/lib/live/flow';
import type { Depth } from '@/lib/live/workout';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { newId } from '@/lib/storage/new-id';
import { useSettings } from './settings';

const TICK_MS = 100;

interface Observer {
  /** Anything at all may have happened. */
  onStep(flow: LiveFlow): void;
  onFrame(frame: PoseFrame, depth: Depth): void;
}

/** Joins the flow to the camera, the clock, the speaker and the app's comings and goings. */
export function runLive(exercise: ExerciseId, observer: Observer) {
  const announcer = createAnnouncer(useSettings.getState().settings);
  const flow = createLiveFlow({
    exercise,
    camera: {
      start: () => cameraSource.start(useSettings.getState().settings.cameraFacing),
      stop: () => cameraSource.stop(),
    },
    createCounter: (id) => createRepCounter(EXERCISES[id]),
    framingProblem: (frame, id) => framingProblem(frame, EXERCISES[id]),
    now: () => performance.now(),
    wallNow: () => Date.now(),
    newId,
    emit: announcer.announce,
  });

  // The camera may report from inside an action, whose half-made state must not be shown.
  let nesting = 0;
  function step(action: (flow: LiveFlow) => void) {
    nesting += 1;
    try {
      action(flow);
    } finally {
      nesting -= 1;
    }
    if (nesting === 0) observer.onStep(flow);
  }

  const timer = setInterval(() => step(flow.tick), TICK_MS);
  const unsubscribe = cameraSource.subscribe({
    onFrame: (frame) => step(() => observer.onFrame(frame, flow.read(frame))),
    onStatus: (status, cause) => step(() => flow.report(status, cause)),
  });
  const unfollow = useSettings.subscribe(({ settings }) => announcer.follow(settings));
  // On iOS an incoming call makes the app inactive without sending it to the background.
  const appState = AppState.addEventListener('change', (state) =>
    step(state === 'active' ? flow.returnToApp : flow.leaveApp),
  );

  return {
    step,
    end() {
      clearInterval(timer);
      unsubscribe();
      unfollow();
      appState.remove();
      flow.close();
    },
  };
}
