import { create, createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { OPENING_VIEW, type LiveFlow, type LiveView } from '@/lib/live/flow';
import { isWorthKeeping, shownCount, type LiveSet } from '@/lib/live/live-set';
import { toSession } from '@/lib/live/to-session';
import type { Depth } from '@/lib/live/workout';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { SessionWithReps } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';
import { bestSetOf } from '@/lib/stats/best-set';
import { drafts } from './drafts';
import { useHistory } from './history';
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

/** Reps that are counted, or that one tap would add. */
export const hasRepsToLose = ({ open, stage, sets, count, otherReps }: LiveState): boolean =>
  open &&
  (stage === 'live' ? otherReps > 0 || sets.some(isWorthKeeping) : sets.length > 1 || count > 0);

const storedForms = new WeakMap<LiveSet, SessionWithReps>();

/** A set as it is stored: the same object until the set changes, so that it is written once. */
export function storedForm(set: LiveSet): SessionWithReps {
  const form = storedForms.get(set) ?? toSession(set, useSettings.getState().settings.cameraFacing);
  storedForms.set(set, form);
  return form;
}

export const countedSets = (sets: readonly LiveSet[]): SessionWithReps[] =>
  sets.filter((set) => shownCount(set) > 0).map(storedForm);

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
  if (setsChanged) drafts.keep(countedSets(view.sets));
}

const step = (action: (flow: LiveFlow) => void) => runner?.step(action);

function end() {
  runner?.end();
  runner = null;
  useLive.setState({ open: false });
}

function begin() {
  const { severalSets, lenientCount, targets, countdownSec } = useSettings.getState().settings;
  const { sessions, whole } = useHistory.getState();
  const { exercise } = useLive.getState();
  const bestSets = whole
    ? Object.fromEntries(EXERCISE_IDS.map((id) => [id, bestSetOf(sessions, id, 'full')]))
    : null;
  step((flow) =>
    flow.start({ exercise, severalSets, lenientCount, targets, bestSets }, countdownSec),
  );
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

  start(target: number | null) {
    const { stage, exercise } = useLive.getState();
    if (stage !== 'setup') return;
    const { settings, update } = useSettings.getState();
    void update({ targets: { ...settings.targets, [exercise]: { full: target } } });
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
  switchExercise: () => step((flow) => flow.switchExercise()),
  correct: (setId: string, by: 1 | -1) => step((flow) => flow.correct(setId, by)),
  addPartials: (setId: string) => step((flow) => flow.addPartials(setId)),
  removeSet: (setId: string) => step((flow) => flow.removeSet(setId)),

  /** Rejects when storage fails, and the sets stay as they are. */
  async save(next: 'home' | 'again') {
    const { open, stage, sets } = useLive.getState();
    if (!open || stage !== 'summary') return;
    await useHistory.getState().save(...countedSets(sets));
    if (useLive.getState().sets !== sets) return;
    if (next === 'again') begin();
    else end();
  },

  discard() {
    void drafts.discard();
    end();
  },
};
