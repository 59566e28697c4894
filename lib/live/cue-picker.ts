import type { Reading } from '@/lib/counting/reading';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { isFull, type Attempt, type PartialAttempt } from './attempt';
import type { Cue, Emit } from './signals';
import type { TimeSource } from './stopwatch';

const LOST_AFTER_MS = 2000;
const PARTIAL_SHOWN_MS = 2500;
/** After this many partial reps alike, with no full one between, the tone stops. */
const MAX_WARNINGS = 3;
/** Their cue then stays from one rep to the next. */
const REPEATED_SHOWN_MS = 10_000;
/** Someone in view gets this long to reach the start position before being told to. */
const POSITION_WAIT_MS = 2000;
/** Someone who only passes by is gone sooner. */
const CROWDED_WAIT_MS = 1500;
/** Advice waits until the last number has been said, and does not nag. */
const NUMBER_SPOKEN_MS = 700;
const ADVICE_REPEAT_MS = 8000;

/** `mayBeResting`: the set may be over, so leaving the picture is no fault. */
export type Situation = 'counting' | 'otherExercise' | 'mayBeResting' | 'resting';

const cueFor = ({ reason, hidden = 'body' }: PartialAttempt): Cue =>
  reason === 'outOfView' ? `${hidden}Hidden` : reason;

/** Chooses the one cue to show over a stretch of counting, within one set and between pauses. */
export function createCuePicker(exercise: ExerciseId, now: TimeSource, emit: Emit) {
  let lastUsableMs = now();
  let inViewSinceMs = now();
  let lastAloneMs = now();
  let lastAttemptMs = -Infinity;
  let lastAdviceMs = -Infinity;
  let ready = false;
  let formCue: Cue | null = null;
  let crowded = false;
  let lastFault: PartialAttempt | null = null;
  let faults: Partial<Record<Cue, number>> = {};
  let lossWasTold = false;
  let shown: Cue | null = null;

  const isLost = () => now() - lastUsableMs >= LOST_AFTER_MS;
  const isRepeated = (cue: Cue) => (faults[cue] ?? 0) >= MAX_WARNINGS;

  function faultCue(): Cue | null {
    if (!lastFault) return null;
    const cue = cueFor(lastFault);
    return now() - lastAttemptMs < (isRepeated(cue) ? REPEATED_SHOWN_MS : PARTIAL_SHOWN_MS)
      ? cue
      : null;
  }

  function choose(situation: Situation): Cue | null {
    if (situation === 'resting') return null;
    // It says more than "Move into frame", and nothing can be said of form that was not seen.
    if (lastFault?.reason === 'outOfView' && faultCue()) return faultCue();
    if (isLost()) return situation === 'mayBeResting' ? null : 'moveIntoFrame';
    if (crowded && now() - lastAloneMs >= CROWDED_WAIT_MS) return 'crowded';
    // Position and form are judged for an exercise that is not being done.
    if (situation === 'otherExercise') return null;
    if (!ready) return lastUsableMs - inViewSinceMs >= POSITION_WAIT_MS ? 'getIntoPosition' : null;
    return formCue === 'notStraightened' ? formCue : (faultCue() ?? formCue);
  }

  function speakOf(cue: Cue) {
    const mayAdvise =
      now() - lastAttemptMs >= NUMBER_SPOKEN_MS && now() - lastAdviceMs >= ADVICE_REPEAT_MS;
    if (cue === 'moveIntoFrame' && !lossWasTold) {
      lossWasTold = true;
      emit({ type: 'warning', cue, exercise });
    } else if ((cue === 'getIntoPosition' || cue === 'crowded') && cue !== shown) {
      emit({ type: 'advice', cue, exercise });
    } else if (cue === formCue && mayAdvise && !isRepeated(cue)) {
      lastAdviceMs = now();
      emit({ type: 'advice', cue, exercise });
    }
  }

  return {
    cue: () => shown,
    /** An attempt shows that the trainee is there, even if no frame of it was usable. */
    lastSeenMs: () => Math.max(lastUsableMs, lastAttemptMs),

    observe(reading: Reading, isCrowded: boolean) {
      if (reading.usable) {
        if (isLost()) inViewSinceMs = now();
        lastUsableMs = now();
        lossWasTold = false;
      }
      crowded = isCrowded;
      if (!crowded) lastAloneMs = now();
      ready ||= reading.atTop || reading.events.length > 0;
      formCue = reading.stalled ? 'notStraightened' : reading.hipsOutOfLine ? 'hipsLevel' : null;
      // "Go lower" has been obeyed, and would now contradict the gauge.
      if (lastFault?.reason === 'tooShallow' && reading.depth > 1) lastFault = null;
    },

    judge(attempt: Attempt) {
      ready = true;
      lastAttemptMs = now();
      if (isFull(attempt)) {
        lastFault = null;
        faults = {};
        return;
      }
      const cue = cueFor(attempt);
      if (!attempt.addedBy && !isRepeated(cue)) emit({ type: 'warning', cue, exercise });
      faults[cue] = (faults[cue] ?? 0) + 1;
      lastFault = attempt;
      lossWasTold ||= attempt.reason === 'outOfView';
    },

    update(situation: Situation) {
      const cue = choose(situation);
      if (cue) speakOf(cue);
      shown = cue;
    },
  };
}
