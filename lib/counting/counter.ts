import type { Exercise } from '@/lib/exercises';
import type { PoseFrame } from '@/lib/pose/frame';
import { createBodyLineWatch } from './body-line';
import { countEachPerson } from './each-person';
import { isUsableFrame } from './framing';
import { judge } from './judge';
import { createMovementFinder } from './movement-finder';
import { attemptOf, isAtTop, progressOf } from './progress';
import type { CounterEvent, Reading, RepCounter, RepResult } from './reading';
import networks from './recogniser/networks.json';
import { createRecogniser, type Recogniser } from './recogniser/recogniser';
import { createRestartable } from './restartable';
import { createSampleStream } from './samples';

const MIN_REP_GAP_MS = 600;

/** Frames to samples, samples to movements, movements to results. */
function createPipeline(exercise: Exercise, recognise: Recogniser) {
  const samplesOf = createSampleStream(exercise);
  const finder = createMovementFinder(exercise);
  const watchBodyLine = createBodyLineWatch(exercise);
  let ready = false;
  let countedAtMs = -Infinity;
  let hipsOutOfLine = false;

  function paced(result: RepResult, timeMs: number): RepResult {
    if (result.type !== 'rep') return result;
    if (timeMs - countedAtMs < MIN_REP_GAP_MS)
      return { ...result, type: 'partial', reason: 'tooFast' };
    countedAtMs = timeMs;
    return result;
  }

  return function read(frame: PoseFrame): Reading {
    const events: CounterEvent[] = [];
    for (const sample of samplesOf(frame)) {
      const { now, ended } = finder.step(sample);
      const result = ended && judge(ended, exercise, ready, recognise);
      if (result) events.push(paced(result, now.timeMs));
      hipsOutOfLine = watchBodyLine(now, attemptOf(finder.current(), exercise));
      if (!ready && isAtTop(now, exercise)) {
        ready = true;
        events.push({ type: 'ready' });
      }
    }
    const usable = isUsableFrame(frame, exercise);
    const progress = progressOf(finder.current(), finder.latest(), usable, exercise);
    return { ...progress, hipsOutOfLine: hipsOutOfLine && progress.usable, events };
  };
}

/** `newRecogniser` is called once for each person. Only fitting and benchmarks give their own. */
export const createRepCounter = (
  exercise: Exercise,
  newRecogniser = () => createRecogniser(exercise, networks[exercise.id]),
): RepCounter =>
  countEachPerson(() => {
    const recognise = newRecogniser();
    return createRestartable(() => createPipeline(exercise, recognise));
  });
