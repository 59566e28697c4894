import type { Exercise } from '@/lib/exercises';
import type { PoseFrame } from '@/lib/pose/frame';
import { createBodyLineWatch } from './body-line';
import { countEachPerson } from './each-person';
import { framingProblem } from './framing';
import { createMomentStream } from './moments';
import { createMovementFinder } from './movement-finder';
import { attemptOf, isAtTop, progressOf } from './progress';
import type { CounterEvent, Reading, RepCounter, RepResult } from './reading';
import { judge } from './verdict';

const MIN_REP_GAP_MS = 600;

/** Frames to moments, moments to movements, movements to verdicts. */
function createPipeline(exercise: Exercise) {
  const momentsOf = createMomentStream(exercise);
  const finder = createMovementFinder(exercise);
  const watchBodyLine = createBodyLineWatch(exercise);
  let ready = false;
  let countedAtMs = -Infinity;
  let hipsOutOfLine = false;

  function paced(verdict: RepResult, timeMs: number): RepResult {
    if (verdict.type !== 'rep') return verdict;
    if (timeMs - countedAtMs < MIN_REP_GAP_MS)
      return { ...verdict, type: 'partial', reason: 'tooFast' };
    countedAtMs = timeMs;
    return verdict;
  }

  return function read(frame: PoseFrame): Reading {
    const events: CounterEvent[] = [];
    for (const moment of momentsOf(frame)) {
      const { now, ended } = finder.step(moment);
      const verdict = ended && judge(ended, exercise, ready);
      if (verdict) events.push(paced(verdict, now.timeMs));
      hipsOutOfLine = watchBodyLine(now, attemptOf(finder.current(), exercise));
      if (!ready && isAtTop(now, exercise)) {
        ready = true;
        events.push({ type: 'ready' });
      }
    }
    const usable = framingProblem(frame, exercise) === null;
    const progress = progressOf(finder.current(), finder.latest(), usable, exercise);
    return { ...progress, hipsOutOfLine: hipsOutOfLine && progress.usable, events };
  };
}

function createPersonCounter(exercise: Exercise): RepCounter {
  let pipeline = createPipeline(exercise);
  return {
    read: (frame) => pipeline(frame),
    restart() {
      pipeline = createPipeline(exercise);
    },
  };
}

export const createRepCounter = (exercise: Exercise): RepCounter =>
  countEachPerson(() => createPersonCounter(exercise));
