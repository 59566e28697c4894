import { createRepCounter } from '@/lib/counting/counter';
import { TUNING } from '@/lib/counting/tuning';
import { EXERCISES } from '@/lib/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { noPartials, type Session } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';

export type Tally = Record<
  ExerciseId,
  { reps: number; partial: number; reasons: Session['partials'] }
>;

const WAIT_STEP_MS = 250;

/** Counts the frames as a set of every exercise at once. */
export async function tallyFrames(
  frames: AsyncIterable<PoseFrame> | Iterable<PoseFrame>,
  onFrame?: (frame: PoseFrame) => void,
): Promise<Tally> {
  const sets = EXERCISE_IDS.map((id) => ({
    id,
    counter: createRepCounter(EXERCISES[id]),
    totals: { reps: 0, partial: 0, reasons: noPartials() },
  }));
  function count(frame: PoseFrame) {
    for (const { counter, totals } of sets) {
      for (const event of counter.read(frame).events) {
        if (event.type === 'rep') totals.reps++;
        if (event.type !== 'partial') continue;
        totals.partial++;
        totals.reasons[event.reason]++;
      }
    }
  }

  let last: PoseFrame | undefined;
  for await (last of frames) {
    onFrame?.(last);
    count(last);
  }
  // A last rep that stops short of the top gets its verdict once the counter has waited for it.
  for (
    let waitedMs = WAIT_STEP_MS;
    last && waitedMs <= TUNING.patienceMs;
    waitedMs += WAIT_STEP_MS
  ) {
    count({ ...last, timestampMs: last.timestampMs + waitedMs });
  }
  return Object.fromEntries(sets.map(({ id, totals }) => [id, totals])) as Tally;
}
