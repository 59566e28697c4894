import { createRepCounter } from '@/lib/counting/counter';
import type { RepCounter, RepResult } from '@/lib/counting/reading';
import { TUNING } from '@/lib/counting/tuning';
import { EXERCISES, type Exercise } from '@/lib/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { noPartials, type Session } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';

export type Results = Record<ExerciseId, RepResult[]>;

export type Tally = Record<
  ExerciseId,
  { reps: number; partial: number; reasons: Session['partials'] }
>;

type Frames = AsyncIterable<PoseFrame> | Iterable<PoseFrame>;

const WAIT_STEP_MS = 250;

/** Counts the frames as a set of every exercise at once. */
export async function countFrames(
  frames: Frames,
  createCounter: (exercise: Exercise) => RepCounter = createRepCounter,
  onFrame?: (frame: PoseFrame) => void,
): Promise<Results> {
  const sets = EXERCISE_IDS.map((id) => ({
    id,
    counter: createCounter(EXERCISES[id]),
    results: [] as RepResult[],
  }));
  function count(frame: PoseFrame) {
    for (const { counter, results } of sets)
      results.push(...counter.read(frame).events.filter((event) => event.type !== 'ready'));
  }

  let last: PoseFrame | undefined;
  for await (last of frames) {
    onFrame?.(last);
    count(last);
  }
  // A last rep that stops short of the top gets its result once the counter has waited for it.
  for (
    let waitedMs = WAIT_STEP_MS;
    last && waitedMs <= TUNING.patienceMs;
    waitedMs += WAIT_STEP_MS
  ) {
    count({ ...last, timestampMs: last.timestampMs + waitedMs });
  }
  return Object.fromEntries(sets.map(({ id, results }) => [id, results])) as Results;
}

function tallyOf(results: Results): Tally {
  const totals = EXERCISE_IDS.map((id) => {
    const partials = results[id].filter((result) => result.type === 'partial');
    const reasons = noPartials();
    for (const { reason } of partials) reasons[reason]++;
    return [id, { reps: results[id].length - partials.length, partial: partials.length, reasons }];
  });
  return Object.fromEntries(totals);
}

export const tallyFrames = async (frames: Frames, onFrame?: (frame: PoseFrame) => void) =>
  tallyOf(await countFrames(frames, createRepCounter, onFrame));
