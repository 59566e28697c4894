import type { FramingProblem } from '@/lib/counting/framing';
import { createHold } from './hold';
import type { Clock } from './stopwatch';

/** A blink of the tracker shorter than this does not take "Body detected" away. */
const GRACE_MS = 700;
/** Advice stays at least this long, so that it can be read. */
const READING_MS = 1000;

/** `found` is the second between being tracked and "Body detected". */
export type Framing = 'detected' | 'found' | FramingProblem;

/** Steadies each frame's verdict into "Body detected", or one reason why not. */
export function createFramingWatch(now: Clock) {
  const isHeld = createHold(now);
  let framing: Framing = 'nobody';
  let changedMs = -Infinity;
  let lastUsableMs = -Infinity;
  let latestProblem: FramingProblem = 'nobody';

  return {
    see(problem: FramingProblem | null) {
      if (problem === null) lastUsableMs = now();
      latestProblem = problem ?? 'nobody';
      if (isHeld(problem === null)) framing = 'detected';
    },
    current(): Framing {
      const outOfView = now() - lastUsableMs > GRACE_MS;
      if (outOfView && framing !== latestProblem && now() - changedMs >= READING_MS) {
        framing = latestProblem;
        changedMs = now();
      }
      return framing === 'nobody' && !outOfView ? 'found' : framing;
    },
  };
}
