import type { FramingProblem } from '@/lib/counting/framing';
import type { CounterEvent, Reading } from '@/lib/counting/reading';
import type { PoseFrame } from '@/lib/pose/frame';
import { createLiveFlow } from '@/lib/live/flow';
import type { Plan } from '@/lib/live/plan';
import type { Signal } from '@/lib/live/signals';
import { toSession } from '@/lib/live/to-session';
import type { ExerciseId } from '@/lib/model/exercise-id';

const STEP_MS = 100;
const FRAME: PoseFrame = { timestampMs: 0, width: 640, height: 480, landmarks: null };
const AT_TOP = {
  usable: true,
  atTop: true,
  inPosition: true,
  stalled: false,
  phase: 'up',
  angleDeg: 170,
  depth: 0,
  hipsOutOfLine: false,
} as const;

const PLAN: Plan = {
  exercise: 'pushup',
  severalSets: false,
  lenientCount: false,
  targets: {},
  bestSets: {},
};

export const planOf = (changes?: Partial<Plan>): Plan => ({ ...PLAN, ...changes });

/** What the counter of exercise `of` reads. The other counter sees someone who is not in position. */
type Scene = Partial<Reading> & { of?: ExerciseId; problem?: FramingProblem; crowded?: boolean };

/** A flow on a fake clock, with counters that read whatever the test says they see. */
export function createRig() {
  let nowMs = 7_000_000;
  let scene: Scene = {};
  const signals: Signal[] = [];
  const camera = { start: jest.fn(), stop: jest.fn() };
  const restart = jest.fn();
  let ids = 0;

  function read(exercise: ExerciseId): Reading {
    const { of = 'pushup', problem } = scene;
    const inPosition = of === exercise && !problem;
    const reading = { ...AT_TOP, usable: !problem, atTop: inPosition, inPosition, events: [] };
    const seen = of === exercise ? { ...reading, ...scene } : reading;
    return { ...seen, holding: seen.atTop && exercise === 'pushup' };
  }

  const flow = createLiveFlow({
    exercise: 'pushup',
    camera,
    createCounter: (exercise) => ({ read: () => read(exercise), restart }),
    framingProblem: () => scene.problem ?? null,
    now: () => nowMs,
    wallNow: () => Date.UTC(2027, 0, 4) + nowMs,
    newId: () => `set-${++ids}`,
    emit: (signal) => signals.push(signal),
  });

  function frame(seen: Scene = {}) {
    scene = seen;
    return flow.read({ ...FRAME, crowded: seen.crowded });
  }

  function pass(ms: number, step: () => void) {
    for (let passedMs = 0; passedMs < ms; passedMs += STEP_MS) {
      nowMs += Math.min(STEP_MS, ms - passedMs);
      step();
    }
  }

  const happen = (event: CounterEvent, seen?: Scene) => frame({ events: [event], ...seen });
  const lastId = () => flow.view().sets.at(-1).id;
  flow.resume();
  flow.report('running');

  return {
    flow,
    camera,
    restart,
    signals,
    frame,
    happen,
    view: flow.view,
    rep: (of?: ExerciseId) => happen({ type: 'rep', minAngle: 80, durationSec: 1.5 }, { of }),
    partial: (reason, more?, seen?: Scene) =>
      happen({ type: 'partial', reason, minAngle: 120, durationSec: 1.5, ...more }, seen),
    correct: (by: 1 | -1) => flow.correct(lastId(), by),
    addPartials: () => flow.addPartials(lastId()),
    /** The sets as they would be saved now. */
    stored: () => flow.view().sets.map((set) => toSession(set, 'front')),
    /** Time goes by with timer ticks and no frames. */
    wait: (ms: number) => pass(ms, flow.tick),
    /** Time goes by with ten frames a second. */
    watch: (ms: number, seen?: Scene) => pass(ms, () => frame(seen)),
    /** Time goes by while nothing runs at all. */
    freeze: (ms: number) => void (nowMs += ms),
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
