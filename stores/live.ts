import { create, createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { OPENING_VIEW, type LiveFlow, type LiveView } from '@/lib/live/flow';
import { hasReps, willBeSaved, type LiveSet } from '@/lib/live/live-set';
import { toDraft, toSession } from '@/lib/live/to-session';
import type { Depth } from '@/lib/live/workout';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { SessionWithReps } from '@/lib/model/session';
import type { TargetChoice } from '@/lib/model/settings';
import { variationFor, type Variation } from '@/lib/model/variation';
import type { PoseFrame } from '@/lib/pose/frame';
import { drafts } from './drafts';
import { useHistory } from './history';
import { markGoalsCelebrated } from './goals';
import { planFor } from './live-plan';
import { runLive } from './live-runner';
import { useSettings } from './settings';

interface LiveState extends LiveView {
  /** Once false, the screens go Home. The rest stays as it was, to be shown while they leave. */
  open: boolean;
  /** The size of the camera's frames. */
  picture: Pick<PoseFrame, 'width' | 'height'> | null;
}

export const useLive = create<LiveState>(() => ({ ...OPENING_VIEW, open: false, picture: null }));

/** It changes with every frame, so it goes to the gauge without passing through React. */
export const liveDepth = createStore<Depth>(() => null);

/** Reps that are counted, or that one tap would keep. */
export const hasRepsToLose = ({ open, sets }: LiveState): boolean => open && sets.some(hasReps);

const cameraFacing = () => useSettings.getState().settings.cameraFacing;

/** Gives the same object until the set changes, so that it is written and drawn once. */
function oncePerSet<Result>(convert: (set: LiveSet) => Result) {
  const results = new WeakMap<LiveSet, Result>();
  return (set: LiveSet): Result => {
    const result = results.get(set) ?? convert(set);
    results.set(set, result);
    return result;
  };
}

export const storedForm = oncePerSet((set) => toSession(set, cameraFacing()));
const draftOf = oncePerSet((set) => toDraft(set, cameraFacing()));

export const setsToSave = (sets: readonly LiveSet[]): SessionWithReps[] =>
  sets.filter(willBeSaved).map(storedForm);

let runner: ReturnType<typeof runLive> | null = null;
let shown = OPENING_VIEW;

function onFrame({ width, height }: PoseFrame, depth: Depth) {
  liveDepth.setState(depth);
  const picture = { width, height };
  if (!shallow(picture, useLive.getState().picture)) useLive.setState({ picture });
}

function onStep(flow: LiveFlow) {
  const view = flow.view();
  if (shallow(view, shown)) return;
  const setsChanged = view.sets !== shown.sets;
  shown = view;
  if (view.cue === 'moveIntoFrame' || view.paused) liveDepth.setState(null);
  useLive.setState(view);
  if (setsChanged) drafts.keep(view.sets.filter(hasReps).map(draftOf));
}

const step = (action: (flow: LiveFlow) => void) => runner?.step(action);

function end() {
  runner?.end();
  runner = null;
  useLive.setState({ open: false });
}

function begin() {
  const plan = planFor(useLive.getState().exercise);
  step((flow) => flow.start(plan, useSettings.getState().settings.countdownSec));
}

export const live = {
  /** Starts the camera for Setup. A workout that is already under way is left alone. */
  open(exercise: ExerciseId) {
    const { open, stage } = useLive.getState();
    if (open && stage !== 'setup') return;
    end();
    shown = OPENING_VIEW;
    useLive.setState({ ...useLive.getInitialState(), open: true, exercise });
    runner = runLive(exercise, { onStep, onFrame });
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

  start(target: TargetChoice) {
    const { stage, exercise } = useLive.getState();
    if (stage !== 'setup') return;
    const { settings, update } = useSettings.getState();
    const variation = variationFor(exercise, settings.variation);
    void update({ targets: { [exercise]: { [variation]: target } } });
    begin();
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
  finish: () => step((flow) => flow.finish()),
  keepAndFinish: () => step((flow) => flow.keepAndFinish()),
  finishWithoutKeeping: () => step((flow) => flow.finishWithoutKeeping()),
  switchExercise: () => step((flow) => flow.switchExercise()),
  correct: (setId: string, by: 1 | -1) => step((flow) => flow.correct(setId, by)),
  addPartials: (setId: string) => step((flow) => flow.addPartials(setId)),
  removeSet: (setId: string) => step((flow) => flow.removeSet(setId)),
  keepSet: (setId: string) => step((flow) => flow.keepSet(setId)),

  /** After a single set it is also the choice for the next, as it would have been in Setup. */
  setVariation(setId: string, variation: Variation) {
    step((flow) => flow.setVariation(setId, variation));
    if (setsToSave(useLive.getState().sets).length === 1)
      void useSettings.getState().update({ variation });
  },

  /** Rejects when storage fails, and the sets stay as they are. */
  async save(next: 'home' | 'again') {
    const { open, stage, sets } = useLive.getState();
    if (!open || stage !== 'summary') return;
    const toSave = setsToSave(sets);
    await useHistory.getState().save(...toSave);
    markGoalsCelebrated(toSave.map(({ session }) => session));
    if (useLive.getState().sets !== sets) return;
    // Summary showed the others, and Save lets them go.
    void drafts.discard();
    if (next === 'again') begin();
    else end();
  },

  discard() {
    void drafts.discard();
    end();
  },
};
