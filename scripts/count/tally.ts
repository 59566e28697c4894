import { createRepCounter } from '@/lib/counting/counter';
import { EXERCISES } from '@/lib/exercises';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { noPartials, type Session } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';

export type Tally = Record<
  ExerciseId,
  { reps: number; partial: number; reasons: Session['partials'] }
>;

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
  for await (const frame of frames) {
    onFrame?.(frame);
    for (const { counter, totals } of sets) {
      for (const event of counter.read(frame).events) {
        if (event.type === 'rep') totals.reps++;
        if (event.type !== 'partial') continue;
        totals.partial++;
        totals.reasons[event.reason]++;
      }
    }
  }
  return Object.fromEntries(sets.map(({ id, totals }) => [id, totals])) as Tally;
}
