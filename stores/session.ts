import { create, createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { EXERCISE_IDS, EXERCISES, type ExerciseId } from '@/lib/counting/exercises';
import type { PoseFrame } from '@/lib/pose/frame';
import { OPENING_VIEW, type SessionFlow, type SessionView } from '@/lib/session/flow';
import type { SetResult } from '@/lib/session/live-set';
import type { Workout } from '@/lib/storage/records';
import { useHistory } from './history';
import { beginDraft, type Draft } from './session-draft';
import { runSession } from './session-runner';
import { useSettings } from './settings';

export interface FinishedSet {
  workout: Workout;
  result: SetResult;
}

interface SessionState extends SessionView {
  /** Once false, the screens go Home. The rest stays as it was, to be shown while they leave. */
  open: boolean;
  exercise: ExerciseId;
  /** The size of the camera's frames. */
  picture: Pick<PoseFrame, 'width' | 'height'> | null;
  finished: FinishedSet | null;
}

export const useSession = create<SessionState>(() => ({
  ...OPENING_VIEW,
  open: false,
  exercise: EXERCISE_IDS[0],
  picture: null,
  finished: null,
}));

/** It changes with every frame, so it goes to the gauge without passing through React. */
export const liveDepth = createStore(() => 0);

export const hasUnsavedReps = ({ open, count }: SessionState): boolean => open && count > 0;

let runner: ReturnType<typeof runSession> | null = null;
let draft: Draft | null = null;
let shown = OPENING_VIEW;

function onFrame({ width, height }: PoseFrame, depth: number) {
  liveDepth.setState(depth);
  const picture = { width, height };
  if (!shallow(picture, useSession.getState().picture)) useSession.setState({ picture });
}

function onStep(flow: SessionFlow) {
  const view = flow.view();
  if (shallow(view, shown)) return;
  shown = view;
  if (view.cue === 'moveIntoFrame' || view.paused) liveDepth.setState(0);

  const { exercise, finished } = useSession.getState();
  const result = flow.result();
  if (!result) {
    draft = null;
    return useSession.setState({ ...view, finished: null });
  }
  draft ??= beginDraft(exercise, view.targetReps);
  const ended = view.stage === 'summary';
  useSession.setState({
    ...view,
    finished: ended ? (finished ?? { workout: draft.workoutOf(result), result }) : null,
  });
  draft.follow(view, result);
}

const step = (action: (flow: SessionFlow) => void) => runner?.step(action);

function end() {
  runner?.end();
  runner = draft = null;
  useSession.setState({ open: false });
}

function begin(target: number | null) {
  draft = null;
  step((flow) => flow.start(target, useSettings.getState().settings.countdownSec));
}

export const session = {
  /** Starts the camera for Setup. A set that is already under way is left alone. */
  open(exercise: ExerciseId) {
    const { open, stage } = useSession.getState();
    if (open && stage !== 'setup') return;
    end();
    shown = OPENING_VIEW;
    useSession.setState({ ...useSession.getInitialState(), open: true, exercise });
    runner = runSession(EXERCISES[exercise], { onStep, onFrame });
    step((flow) => flow.resume());
  },

  /** The screens are gone. */
  close() {
    step((flow) => flow.pause());
    // A crash or a browser's back button took them unasked. Loading offers the checkpoint.
    if (hasUnsavedReps(useSession.getState())) void useHistory.getState().load();
    end();
    useSession.setState(useSession.getInitialState());
  },

  start(target: number | null) {
    const { stage, exercise } = useSession.getState();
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
    const { open, finished, targetReps } = useSession.getState();
    if (!open || !finished) return;
    await useHistory.getState().save(finished.workout);
    if (useSession.getState().finished !== finished) return;
    if (next === 'again') begin(targetReps);
    else end();
  },

  discard() {
    draft?.clear();
    end();
  },
};
