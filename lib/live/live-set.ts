import type { Phase, Reading, RepCounter } from '@/lib/counting/reading';
import { countOf, type PartialReason, type MeasuredRep } from '@/lib/model/session';
import type { PoseFrame } from '@/lib/pose/frame';
import { createCoach } from './coach';
import { createHold } from './hold';
import type { Cue, Emit } from './signals';
import { createStopwatch, type Clock } from './stopwatch';

const AUTO_PAUSE_AFTER_MS = 60_000;
export const MAX_ACTIVE_SECONDS = 3600;

export type PauseReason = 'user' | 'outOfFrame' | 'background' | 'camera';

export interface SetView {
  count: number;
  elapsedSec: number;
  phase: Phase;
  cue: Cue | null;
  paused: PauseReason | null;
}

export interface SetResult {
  activeSeconds: number;
  reps: MeasuredRep[];
  manualAdjust: number;
  partials: Record<PartialReason, number>;
  /** How far the set got, which explains a count of zero. */
  reached: 'nothing' | 'body' | 'startPosition';
}

interface Options {
  counter: RepCounter;
  targetReps: number | null;
  now: Clock;
  emit: Emit;
}

export type LiveSet = ReturnType<typeof createLiveSet>;

/** One set, running from the moment it is made: its timer, count, pauses and cues. */
export function createLiveSet({ counter, targetReps, now, emit }: Options) {
  const stopwatch = createStopwatch(now);
  const isStartHeld = createHold(now);
  const reps: MeasuredRep[] = [];
  const partials = { tooShallow: 0, notStraightened: 0, tooFast: 0, outOfView: 0 };
  let coach = createCoach(now, emit);
  let manualAdjust = 0;
  let reached: SetResult['reached'] = 'nothing';
  let phase: Phase = 'up';
  let paused: PauseReason | null = null;
  let isWaitingForFrame = false;
  let targetWasReached = false;

  const count = () => countOf({ reps: reps.length, manualAdjust });
  const elapsedSec = () => Math.min(MAX_ACTIVE_SECONDS, Math.floor(stopwatch.elapsedMs() / 1000));

  function justReachedTarget(): boolean {
    if (targetWasReached || targetReps === null || count() < targetReps) return false;
    targetWasReached = true;
    return true;
  }

  function pause(reason: PauseReason, atMs = now()) {
    stopwatch.stop(atMs);
    counter.restart();
    isStartHeld(false);
    paused = reason;
    phase = 'up';
  }

  function run() {
    stopwatch.run();
    coach = createCoach(now, emit);
    paused = null;
    isWaitingForFrame = false;
  }

  function take(reading: Reading) {
    phase = reading.phase;
    if (reading.usable && reached === 'nothing') reached = 'body';
    coach.observe(reading);
    for (const event of reading.events) {
      reached = 'startPosition';
      if (event.type === 'ready') emit(event);
      else if (event.type === 'partial') partials[event.reason] += 1;
      else {
        const { minAngle, durationSec } = event;
        reps.push({ tSeconds: stopwatch.elapsedMs() / 1000, minAngle, durationSec });
        emit({ type: 'rep', count: count(), reachedTarget: justReachedTarget() });
      }
    }
    coach.update();
  }

  return {
    pause,

    resume() {
      if (paused === null) return;
      counter.restart();
      run();
    },

    /** Holds the timer and the cues while the camera opens. */
    waitForFrame() {
      stopwatch.stop();
      isWaitingForFrame = true;
    },

    /** Returns the depth to show for this frame. */
    read(frame: PoseFrame): number {
      if (paused !== null && paused !== 'outOfFrame') return 0;
      const reading = counter.read(frame);
      if (paused === null) {
        if (isWaitingForFrame) run();
        take(reading);
        return reading.usable ? reading.depth : 0;
      }
      if (isStartHeld(reading.usable && reading.atTop)) {
        // The counter has just seen the top. Restarting it could lose a rep begun at once.
        run();
        take({ ...reading, events: [{ type: 'ready' }] });
      }
      return 0;
    },

    /** Applies the rules that must fire even when no frame arrives. */
    tick() {
      if (paused !== null || isWaitingForFrame) return;
      const pauseDueMs = coach.lastUsableMs() + AUTO_PAUSE_AFTER_MS;
      if (now() < pauseDueMs) return coach.update();
      pause('outOfFrame', pauseDueMs);
      emit({ type: 'autoPaused' });
    },

    correct(by: 1 | -1) {
      if (count() + by < 0) return;
      manualAdjust += by;
      if (justReachedTarget()) emit({ type: 'target' });
    },

    view: (): SetView => ({
      count: count(),
      elapsedSec: elapsedSec(),
      phase,
      cue: paused ? null : coach.cue(),
      paused,
    }),

    result: (): SetResult => ({
      activeSeconds: elapsedSec(),
      reps: [...reps],
      manualAdjust,
      partials: { ...partials },
      reached,
    }),
  };
}
