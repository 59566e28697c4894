import { createRepCounter } from '@/lib/counting/counter';
import { EXERCISES } from '@/lib/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { PoseFrame } from '@/lib/pose/frame';

export type Tally = Record<ExerciseId, { reps: number; partial: number }>;

/** Counts the frames as a set of every exercise at once. */
export async function tallyFrames(
  frames: AsyncIterable<PoseFrame> | Iterable<PoseFrame>,
  onFrame?: (frame: PoseFrame) => void,
): Promise<Tally> {
  const sets = EXERCISE_IDS.map((id) => ({
    id,
    counter: createRepCounter(EXERCISES[id]),
    totals: { reps: 0, partial: 0 },
  }));
  for await (const frame of frames) {
    onFrame?.(frame);
    for (const { counter, totals } of sets) {
      for (const { type } of counter.read(frame).events) {
        if (type === 'rep') totals.reps++;
        if (type === 'partial') totals.partial++;
      }
    }
  }
  return Object.fromEntries(sets.map(({ id, totals }) => [id, totals])) as Tally;
}
