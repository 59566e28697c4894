import type { Landmarks } from '@/lib/pose/frame';
import { createBodyLineWatch } from './body-line';
import type { Exercise } from '@/lib/exercises';
import { countEachPerson } from './each-person';
import { createLimbGauge } from './limb-gauge';
import { createLockoutCorrection } from './lockout';
import { mergeSides, profileOf, sideShares, splayOf, type Moment } from './profile';
import type { CounterEvent, Reading, RepCounter } from './reading';
import { createRepMachine } from './rep-machine';
import { createSmoother } from './smoother';

/** Landmarks to angle, angle to reps. Frames come in with the time since the one before. */
function createPipeline(exercise: Exercise) {
  const { downBelowDeg, upAboveDeg } = exercise;
  const gauge = createLimbGauge(exercise);
  const smooth = createSmoother();
  const correct = createLockoutCorrection(exercise);
  const machine = createRepMachine(exercise);
  const watchBodyLine = createBodyLineWatch(exercise);
  let clockMs = 0;
  let latest: Moment | null = null;

  /** The merged joints, the angle and the splay, or null when the frame is not usable. */
  function measure(landmarks: Landmarks, elapsedMs: number): number[] | null {
    const shares = sideShares(landmarks, exercise);
    if (shares.length === 0) return null;
    const values = mergeSides(landmarks, shares);
    values.push(gauge(landmarks, shares, elapsedMs), splayOf(landmarks, shares, exercise));
    return values.every(Number.isFinite) ? values : null;
  }

  return function read(landmarks: Landmarks | null, elapsedMs: number): Reading {
    clockMs += elapsedMs;
    const measured = landmarks && measure(landmarks, elapsedMs);
    const events: CounterEvent[] = [];
    const samples = measured ? smooth({ timeMs: clockMs, values: measured }) : [];
    for (const { timeMs, values } of samples) {
      const [angleDeg, splayDeg] = values.slice(-2);
      latest = { timeMs, angleDeg: correct(angleDeg, timeMs), splayDeg, pose: profileOf(values) };
      const event = machine.step(latest);
      if (event) events.push(event);
    }

    const now = measured && latest;
    const exercising = machine.inPosition() ? now : null;
    const descentDeg = exercising ? upAboveDeg - exercising.angleDeg : 0;
    return {
      usable: now !== null,
      atTop: descentDeg < 0,
      inPosition: exercising !== null,
      stalled: false,
      phase: machine.phase(),
      angleDeg: now && now.angleDeg,
      depth: Math.max(0, descentDeg) / (upAboveDeg - downBelowDeg),
      hipsOutOfLine: watchBodyLine(exercising, elapsedMs),
      events,
    };
  };
}

function createPersonCounter(exercise: Exercise): RepCounter {
  let pipeline = createPipeline(exercise);
  let previousMs = NaN;

  return {
    read({ landmarks, timestampMs }) {
      // A timestamp that repeats, goes back or is no number lets no time pass.
      const elapsedMs = timestampMs - previousMs;
      previousMs = timestampMs;
      return pipeline(landmarks, Number.isFinite(elapsedMs) ? Math.max(0, elapsedMs) : 0);
    },
    restart() {
      pipeline = createPipeline(exercise);
    },
  };
}

export const createRepCounter = (exercise: Exercise): RepCounter =>
  countEachPerson(() => createPersonCounter(exercise));
