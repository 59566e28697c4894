import { create, createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { EXERCISES } from '@/lib/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { SessionWithReps } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';
import { OPENING_VIEW, type LiveFlow, type LiveView } from '@/lib/live/flow';
import type { SetResult } from '@/lib/live/live-set';
import { drafts } from './drafts';
import { useHistory } from './history';
import { beginDraft, type Draft } from './live-draft';
import { runLive } from './live-runner';
import { useSettings } from './settings';

export interface FinishedSet {
  workout: SessionWithReps;
  result: SetResult;
}

interface LiveState extends LiveView {
  /** Once false, the screens go Home. The rest stays as it was, to be shown while they leave. */
  open: boolean;
  exercise: ExerciseId;
  /** The size of the camera's frames. */
  picture: Pick<PoseFrame, 'width' | 'height'> | null;
  finished: FinishedSet | null;
}

export const useLive = create<LiveState>(() => ({
  ...OPENING_VIEW,
  open: false,
  exercise: EXERCISE_IDS[0],
  picture: null,
  finished: null,
}));

/** It changes with every frame, so it goes to the gauge without passing through React. */
export const liveDepth = createStore(() => 0);

export const hasUnsavedReps = ({ open, count }: LiveState): boolean => open && count > 0;

let runner: ReturnType<typeof runLive> | null = null;
let draft: Draft | null = null;
let shown = OPENING_VIEW;

function onFrame({ width, height }: PoseFrame, depth: number) {
  liveDepth.setState(depth);
  const picture = { width, height };
  if (!shallow(picture, useLive.getState().picture)) useLive.setState({ picture });
}

function onStep(flow: LiveFlow) {
  const view = flow.view();
  if (shallow(view, shown)) return;
  shown = view;
  if (view.cue === 'moveIntoFrame' || view.paused) liveDepth.setState(0);

  const { exercise, finished } = useLive.getState();
  const result = flow.result();
  if (!result) {
    draft = null;
    return useLive.setState({ ...view, finished: null });
  }
  draft ??= beginDraft(exercise, view.targetReps);
  const ended = view.stage === 'summary';
  useLive.setState({
    ...view,
    finished: ended ? (finished ?? { workout: draft.workoutOf(result), result }) : null,
  });
  draft.follow(view, result);
}

const step = (action: (flow: LiveFlow) => void) => runner?.step(action);

function end() {
  runner?.end();
  runner = draft = null;
  useLive.setState({ open: false });
}

function begin(target: number | null) {
  draft = null;
  step((flow) => flow.start(target, useSettings.getState().settings.countdownSec));
}

export const live = {
  /** Starts the camera for Setup. A set that is already under way is left alone. */
  open(exercise: ExerciseId) {
    const { open, stage } = useLive.getState();
    if (open && stage !== 'setup') return;
    end();
    shown = OPENING_VIEW;
    useLive.setState({ ...useLive.getInitialState(), open: true, exercise });
    runner = runLive(EXERCISES[exercise], { onStep, onFrame });
    step((flow) => flow.resume());
  },

  /** The screens are gone. */
  close() {
    step((flow) => flow.pause());
    // A crash or a browser's back button took them unasked.
    drafts.offerBack();
    end();
    useLive.setState(useLive.getInitialState());
  },

  start(target: number | null) {
    const { stage, exercise } = useLive.getState();
    if (stage !== 'setup') return;
    const { settings, update } = useSettings.getState();
    void update({ targets: { ...settings.targets, [exercise]: target } });
    begin(target);
  },

  switchCamera() {
    const { settings, update } = useSettings.getState();
    void update({ cameraFacing: settings.cameraFacing === 'front' ? 'back' : 'front' });
    step((flow) => flow.restartCamera());
  },

  touch: () => step((flow) => flow.touch()),
  cancelCountdown: () => step((flow) => flow.cancelCountdown()),
  pause: () => step((flow) => flow.pause()),
  resume: () => step((flow) => flow.resume()),
  correct: (by: 1 | -1) => step((flow) => flow.correct(by)),
  finish: () => step((flow) => flow.finish()),

  /** Rejects when storage fails, and the set stays as it is. */
  async save(next: 'home' | 'again') {
    const { open, finished, targetReps } = useLive.getState();
    if (!open || !finished) return;
    await useHistory.getState().save(finished.workout);
    if (useLive.getState().finished !== finished) return;
    if (next === 'again') begin(targetReps);
    else end();
  },

  discard() {
    void drafts.discard();
    end();
  },
};
