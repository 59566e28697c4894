import type { Reading } from '@/lib/counting/reading';
import type { PartialReason } from '@/lib/model/session';
import type { Cue, Emit } from './signals';
import type { Clock } from './stopwatch';

const LOST_AFTER_MS = 2000;
const PARTIAL_SHOWN_MS = 2500;
/** Someone in view gets this long to reach the start position before being told to. */
const POSITION_WAIT_MS = 2000;
/** Advice on the hips waits until the last number has been said, and does not nag. */
const NUMBER_SPOKEN_MS = 700;
const ADVICE_REPEAT_MS = 8000;

/** Chooses the one cue to show over a stretch of counting, from a start or resume to a pause. */
export function createCoach(now: Clock, emit: Emit) {
  let lastUsableMs = now();
  let inViewSinceMs = now();
  let ready = false;
  let hipsOutOfLine = false;
  let partial: { reason: PartialReason; atMs: number } | null = null;
  let lastRepMs = -Infinity;
  let lastAdviceMs = -Infinity;
  let shown: Cue | null = null;

  const isLost = () => now() - lastUsableMs >= LOST_AFTER_MS;

  function choose(): Cue | null {
    if (isLost()) return 'moveIntoFrame';
    if (partial && now() - partial.atMs < PARTIAL_SHOWN_MS) return partial.reason;
    if (!ready) return lastUsableMs - inViewSinceMs >= POSITION_WAIT_MS ? 'getIntoPosition' : null;
    return hipsOutOfLine ? 'hipsLevel' : null;
  }

  return {
    cue: () => shown,
    lastUsableMs: () => lastUsableMs,

    observe(reading: Reading) {
      if (reading.usable) {
        if (isLost()) inViewSinceMs = now();
        lastUsableMs = now();
      }
      hipsOutOfLine = reading.hipsOutOfLine;
      // "Go lower" has been obeyed, and would now contradict the gauge.
      if (partial?.reason === 'tooShallow' && reading.depth > 1) partial = null;
      for (const event of reading.events) {
        ready = true;
        if (event.type === 'rep') {
          partial = null;
          lastRepMs = now();
        } else if (event.type === 'partial') {
          partial = { reason: event.reason, atMs: now() };
          emit({ type: 'cue', cue: event.reason });
        }
      }
    },

    update() {
      const cue = choose();
      const isNew = cue !== shown;
      if (isNew && (cue === 'moveIntoFrame' || cue === 'getIntoPosition'))
        emit({ type: 'cue', cue });
      const mayAdvise =
        now() - lastRepMs >= NUMBER_SPOKEN_MS && now() - lastAdviceMs >= ADVICE_REPEAT_MS;
      if (cue === 'hipsLevel' && mayAdvise) {
        lastAdviceMs = now();
        emit({ type: 'cue', cue });
      }
      shown = cue;
    },
  };
}
