import { createRepCounter } from '@/lib/counting/counter';
import { framingProblem, type FramingProblem } from '@/lib/counting/framing';
import type { CounterEvent, Reading } from '@/lib/counting/reading';
import { EXERCISES } from '@/lib/exercises';
import type { PoseFrame } from '@/lib/pose/frame';
import { createLiveFlow } from '@/lib/live/flow';
import { shownCount } from '@/lib/live/live-set';
import type { Plan } from '@/lib/live/plan';
import type { Signal } from '@/lib/live/signals';
import { toSession } from '@/lib/live/to-session';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Choreography } from '@/scripts/figure/figure';
import { drawnWorkout } from './drawn-workout';

const STEP_MS = 100;
const FRAME: PoseFrame = { timestampMs: 0, width: 640, height: 480, landmarks: null };
const OUT_OF_POSITION: Reading = {
  usable: true,
  atTop: false,
  inPosition: false,
  holding: false,
  stalled: false,
  phase: 'up',
  angleDeg: 170,
  depth: 0,
  hipsOutOfLine: false,
  events: [],
};
const AT_TOP = { ...OUT_OF_POSITION, atTop: true, inPosition: true };
const UNSEEN = { ...OUT_OF_POSITION, usable: false, angleDeg: null };

/** One frame, as each counter and the framing check read it. */
type Scene = Record<ExerciseId, Reading> & { problem?: FramingProblem; crowded?: boolean };

export const PLANK: Scene = { pushup: { ...AT_TOP, holding: true }, squat: OUT_OF_POSITION };
export const STANDING: Scene = { pushup: OUT_OF_POSITION, squat: AT_TOP };
export const KNEELING: Scene = { pushup: OUT_OF_POSITION, squat: OUT_OF_POSITION };
export const START_OF = { pushup: PLANK, squat: STANDING };
export const unseen = (problem: FramingProblem): Scene => ({
  pushup: UNSEEN,
  squat: UNSEEN,
  problem,
});
export const AWAY = unseen('nobody');
/** Somewhere in a push-up. */
export const midRep = (changes: Partial<Reading>): Scene => ({
  pushup: { ...OUT_OF_POSITION, inPosition: true, ...changes },
  squat: OUT_OF_POSITION,
});

const PLAN: Plan = {
  exercise: 'pushup',
  severalSets: false,
  lenientCount: false,
  restSec: 0,
  variation: 'full',
  targets: {},
  suggestions: {},
  bestSets: {},
};

export const planOf = (changes?: Partial<Plan>): Plan => ({ ...PLAN, ...changes });

/** A flow on a fake clock, whose camera is running. */
function createClockedFlow(
  vision: Pick<Parameters<typeof createLiveFlow>[0], 'createCounter' | 'framingProblem'>,
) {
  const clock = { nowMs: 7_000_000, wallOffsetMs: Date.UTC(2027, 0, 4) };
  const signals: Signal[] = [];
  const camera = { start: jest.fn(), stop: jest.fn() };
  let ids = 0;
  const flow = createLiveFlow({
    ...vision,
    exercise: 'pushup',
    camera,
    now: () => clock.nowMs,
    wallNow: () => clock.wallOffsetMs + clock.nowMs,
    newId: () => `set-${++ids}`,
    emit: (signal) => signals.push(signal),
  });
  flow.resume();
  flow.report('running');

  function pass(ms: number, step: () => void) {
    for (let passedMs = 0; passedMs < ms; passedMs += STEP_MS) {
      clock.nowMs += Math.min(STEP_MS, ms - passedMs);
      step();
    }
  }

  return {
    flow,
    clock,
    camera,
    signals,
    pass,
    view: flow.view,
    correct: (by: 1 | -1) => flow.correct(flow.view().setId, by),
    addPartials: () => flow.addPartials(flow.view().setId),
    /** The confirmed sets as they would be stored now. */
    stored: () =>
      flow
        .view()
        .sets.filter(({ confirmed }) => confirmed)
        .map((set) => toSession(set, 'front')),
    /** As in "12 pushup", or "1 squat?" while unconfirmed. */
    sets: () =>
      flow
        .view()
        .sets.map((set) => `${shownCount(set)} ${set.exercise}${set.confirmed ? '' : '?'}`),
    /** Time goes by with timer ticks and no frames. */
    wait: (ms: number) => pass(ms, flow.tick),
    /** Time goes by while nothing runs at all. */
    freeze: (ms: number) => void (clock.nowMs += ms),
  };
}

/** A flow whose counters hand on the scenes that the test gives them. */
export function createRig() {
  let scene = PLANK;
  const restart = jest.fn();
  const rig = createClockedFlow({
    createCounter: (exercise) => ({ read: () => scene[exercise], restart }),
    framingProblem: () => scene.problem ?? null,
  });

  function frame(seen = PLANK) {
    scene = seen;
    return rig.flow.read({ ...FRAME, crowded: seen.crowded });
  }

  const happen = (event: CounterEvent, of: ExerciseId = 'pushup', seen = START_OF[of]) =>
    frame({ ...seen, [of]: { ...seen[of], events: [event] } });

  return {
    ...rig,
    restart,
    frame,
    happen,
    rep: (of?: ExerciseId) => happen({ type: 'rep', minAngle: 80, durationSec: 1.5 }, of),
    partial: (reason, more?, of?: ExerciseId, seen?: Scene) =>
      happen({ type: 'partial', reason, minAngle: 120, durationSec: 1.5, ...more }, of, seen),
    /** Time goes by with ten frames a second. */
    watch: (ms: number, seen?: Scene) => rig.pass(ms, () => frame(seen)),
  };
}

/** A rig whose set has just begun, with the start position already seen. */
export function createLiveRig(plan?: Partial<Plan>) {
  const rig = createRig();
  rig.flow.start(planOf(plan), 0);
  rig.happen({ type: 'ready' });
  rig.signals.length = 0;
  return rig;
}

/** A workout that has just begun, in which the real counters watch the drawn figure. */
export function createCountingRig(plan?: Partial<Plan>) {
  const rig = createClockedFlow({
    createCounter: (id) => createRepCounter(EXERCISES[id]),
    framingProblem: (frame, id) => framingProblem(frame, EXERCISES[id]),
  });
  rig.flow.start(planOf(plan), 0);

  function perform(
    exercise: ExerciseId,
    moves: Choreography['moves'],
    more?: Partial<Choreography>,
  ) {
    for (const frame of drawnWorkout([{ exercise, moves, ...more }]).poseFrames(1000 / STEP_MS)) {
      rig.pass(STEP_MS, () => rig.flow.read({ ...frame, timestampMs: rig.clock.nowMs }));
    }
  }
  return { ...rig, perform };
}
