import type { FramingProblem } from '@/lib/counting/framing';
import type { CounterEvent, Reading } from '@/lib/counting/reading';
import type { PoseFrame } from '@/lib/pose/frame';
import { createLiveFlow } from '@/lib/live/flow';
import type { Signal } from '@/lib/live/signals';

const STEP_MS = 100;
const FRAME: PoseFrame = { timestampMs: 0, width: 640, height: 480, landmarks: null };
const AT_TOP = {
  usable: true,
  atTop: true,
  phase: 'up',
  angleDeg: 170,
  depth: 0,
  hipsOutOfLine: false,
} as const;

type Scene = Partial<Reading> & { problem?: FramingProblem };

/** A session flow on a fake clock, with a counter that reads whatever the test says it sees. */
export function createRig() {
  let nowMs = 7_000_000;
  let scene: Scene = {};
  const signals: Signal[] = [];
  const camera = { start: jest.fn(), stop: jest.fn() };
  const counter = {
    read: (): Reading => ({ ...AT_TOP, usable: !scene.problem, events: [], ...scene }),
    restart: jest.fn(),
  };
  const flow = createLiveFlow({
    camera,
    createCounter: () => counter,
    framingProblem: () => scene.problem ?? null,
    now: () => nowMs,
    emit: (signal) => signals.push(signal),
  });

  function frame(seen: Scene = {}) {
    scene = seen;
    return flow.read(FRAME);
  }

  function pass(ms: number, step: () => void) {
    for (let passedMs = 0; passedMs < ms; passedMs += STEP_MS) {
      nowMs += Math.min(STEP_MS, ms - passedMs);
      step();
    }
  }

  const happen = (event: CounterEvent) => frame({ events: [event] });
  flow.resume();
  flow.report('running');

  return {
    flow,
    camera,
    counter,
    signals,
    frame,
    happen,
    view: flow.view,
    rep: () => happen({ type: 'rep', minAngle: 80, durationSec: 1.5 }),
    /** Time goes by with timer ticks and no frames. */
    wait: (ms: number) => pass(ms, flow.tick),
    /** Time goes by with ten frames a second. */
    watch: (ms: number, seen?: Scene) => pass(ms, () => frame(seen)),
    /** Time goes by while nothing runs at all. */
    freeze: (ms: number) => void (nowMs += ms),
  };
}

/** A rig whose set has just begun, with the start position already seen. */
export function createLiveRig(targetReps: number | null = null) {
  const rig = createRig();
  rig.flow.start(targetReps, 0);
  rig.happen({ type: 'ready' });
  rig.signals.length = 0;
  return rig;
}
