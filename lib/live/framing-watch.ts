import type { FramingProblem } from '@/lib/counting/framing';
import { createHold } from './hold';
import type { TimeSource } from './stopwatch';

/** A blink of the tracker shorter than this does not take "Body detected" away. */
const GRACE_MS = 700;
/** Someone who is still gets as few as two frames a second, so no frame takes longer to mean loss. */
const NO_FRAME_MS = 1500;
/** Advice stays at least this long, so that it can be read. */
const READING_MS = 1000;

export type TrackingProblem = FramingProblem | 'crowded';

/** `found` is the second between being tracked and "Body detected". */
export type Framing = 'detected' | 'found' | TrackingProblem;

/** Steadies each frame's problem into "Body detected", or one reason why not. */
export function createFramingWatch(now: TimeSource) {
  const isHeld = createHold(now);
  let framing: Framing = 'nobody';
  let changedMs = -Infinity;
  let lastUsableMs = -Infinity;
  let latestProblem: TrackingProblem | null = 'nobody';
  const framesWith = new Map<TrackingProblem | null, number>();

  return {
    resetTally: () => framesWith.clear(),
    /** The problem in more frames than were usable, if any, leaving out an empty room. */
    mainProblem: (): TrackingProblem | null =>
      [...framesWith].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null,
    see(problem: TrackingProblem | null) {
      if (problem === null) lastUsableMs = now();
      latestProblem = problem;
      if (problem !== 'nobody') framesWith.set(problem, (framesWith.get(problem) ?? 0) + 1);
      if (isHeld(problem === null)) framing = 'detected';
    },
    current(): Framing {
      const outOfView = now() - lastUsableMs > (latestProblem ? GRACE_MS : NO_FRAME_MS);
      const problem = latestProblem ?? 'nobody';
      if (outOfView && framing !== problem && now() - changedMs >= READING_MS) {
        framing = problem;
        changedMs = now();
      }
      return framing === 'nobody' && !outOfView ? 'found' : framing;
    },
  };
}
