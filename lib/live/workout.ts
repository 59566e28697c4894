import type { RepPhase, Reading, RepCounter } from '@/lib/counting/reading';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { PoseFrame } from '@/lib/pose/frame';
import { isFull } from './attempt';
import { createCoach, type Manner } from './coach';
import { createEffortWatch, isBounce } from './effort';
import { createHold } from './hold';
import {
  addableCount,
  finishOf,
  isWorthKeeping,
  MAX_ACTIVE_SECONDS,
  shownCount,
  type LiveSet,
} from './live-set';
import type { Plan } from './plan';
import { createSetLog } from './set-log';
import type { Cue, Emit } from './signals';
import { createStopwatch, type Clock } from './stopwatch';

const AUTO_PAUSE_AFTER_MS = 60_000;

export type PauseReason = 'user' | 'outOfFrame' | 'background' | 'camera';

/** Where the body is in a rep: as `Reading.depth`, at the top, or null when it is not in position. */
export type Depth = number | 'top' | null;

export interface WorkoutView {
  /** The same array until a set changes. The exercise and the figures below are the last one's. */
  sets: readonly LiveSet[];
  exercise: ExerciseId;
  count: number;
  /** Partial reps that are not in the count. */
  partialCount: number;
  targetReps: number | null;
  elapsedSec: number;
  /** The time since the last set's last rep, or null during a set. */
  restSec: number | null;
  phase: RepPhase;
  cue: Cue | null;
  paused: PauseReason | null;
  /** What the trainee seems to be doing instead, and how many reps of it. */
  otherExercise: ExerciseId | null;
  otherReps: number;
  /** How far the trainee got, which explains a count of zero. */
  reached: 'nothing' | 'body' | 'startPosition';
}

export interface WorkoutOptions {
  createCounter(exercise: ExerciseId): RepCounter;
  now: Clock;
  /** Milliseconds since 1970. */
  wallNow(): number;
  newId(): string;
  emit: Emit;
}

export type Workout = ReturnType<typeof createWorkout>;

const depthOf = ({ inPosition, atTop, depth }: Reading): Depth =>
  atTop ? 'top' : inPosition ? depth : null;

/** One set or several, running from the moment it is made: the counters, timer, pauses and cues. */
export function createWorkout(plan: Plan, options: WorkoutOptions) {
  const { createCounter, now, wallNow, newId, emit } = options;
  const stopwatch = createStopwatch(now);
  const moment = () => ({ activeMs: stopwatch.elapsedMs(), wallMs: wallNow() });
  const log = createSetLog({ plan, moment, newId, emit });
  const counters = EXERCISE_IDS.map((exercise) => ({ exercise, ...createCounter(exercise) }));
  const isStartHeld = createHold(now);
  const isAtWork = createEffortWatch(now);
  let coach = createCoach(plan.exercise, now, emit);
  let reached: WorkoutView['reached'] = 'nothing';
  let phase: RepPhase = 'up';
  let paused: PauseReason | null = null;
  let isWaitingForFrame = false;

  const currentExercise = () => log.latest().exercise;
  const renewCoach = () => (coach = createCoach(currentExercise(), now, emit));
  const restartCounters = () => counters.forEach((counter) => counter.restart());
  const secondsSince = (activeMs: number) => Math.floor((stopwatch.elapsedMs() - activeMs) / 1000);
  const mayBeResting = () => plan.severalSets && log.sets().some(isWorthKeeping);

  function manner(): Manner {
    if (!log.isOpen() || log.offer()) return 'silent';
    return mayBeResting() ? 'mayLeave' : 'watchful';
  }

  function restSec(): number | null {
    const sets = log.sets();
    // A set of partial reps alone does not end the rest.
    if (log.isOpen() && (sets.length === 1 || shownCount(log.latest()) > 0)) return null;
    return secondsSince(finishOf(sets[sets.length - (log.isOpen() ? 2 : 1)]).activeMs);
  }

  function pause(reason: PauseReason, atMs = now()) {
    stopwatch.stop(atMs);
    log.stamp();
    restartCounters();
    isStartHeld(false);
    paused = reason;
    phase = 'up';
  }

  function run() {
    stopwatch.run();
    renewCoach();
    paused = null;
    isWaitingForFrame = false;
  }

  function takeAttempts(exercise: ExerciseId, { events }: Reading) {
    for (const event of events) {
      if (event.type === 'ready' || (plan.severalSets && isBounce(event, exercise))) continue;
      const { id } = log.latest();
      const attempt = log.take(exercise, { ...event, at: moment() });
      if (log.latest().id !== id) renewCoach();
      if (attempt) coach.judge(attempt);
    }
  }

  function observe(reading: Reading, frame: PoseFrame) {
    phase = reading.phase;
    if (reading.events.length > 0) reached = 'startPosition';
    else if (reading.usable && reached === 'nothing') reached = 'body';
    if (log.isOpen() && reading.events.some(({ type }) => type === 'ready'))
      emit({ type: 'ready' });
    if (isAtWork(reading)) log.noteEffort();
    coach.observe(reading, frame.crowded ?? false);
    coach.update(manner());
  }

  return {
    pause,
    edit: log.edit,
    remove: log.remove,
    currentExercise,

    finish() {
      pause('user');
      log.close();
    },

    resume() {
      if (paused === null) return;
      restartCounters();
      run();
    },

    /** Holds the timer and the cues while the camera opens. */
    waitForFrame() {
      stopwatch.stop();
      isWaitingForFrame = true;
    },

    /** Makes the other exercise's reps the set. A set that has reps of its own is kept too. */
    switchExercise() {
      log.acceptOffer();
      renewCoach();
    },

    read(frame: PoseFrame): Depth {
      if (paused !== null && paused !== 'outOfFrame') return null;
      const readings = counters.map(({ exercise, read }) => ({ exercise, ...read(frame) }));
      const current = () => readings[EXERCISE_IDS.indexOf(currentExercise())];
      if (paused === null) {
        if (isWaitingForFrame) run();
        for (const reading of readings) takeAttempts(reading.exercise, reading);
        observe(current(), frame);
        return depthOf(current());
      }
      if (isStartHeld(current().usable && current().atTop)) {
        // The counter has just seen the top. Restarting it could lose a rep begun at once.
        run();
        observe({ ...current(), events: [{ type: 'ready' }] }, frame);
      }
      return null;
    },

    /** Applies the rules that must fire even when no frame arrives. */
    tick() {
      if (paused !== null || isWaitingForFrame) return;
      const pauseDueMs = coach.lastSeenMs() + AUTO_PAUSE_AFTER_MS;
      if (now() >= pauseDueMs && !mayBeResting()) {
        pause('outOfFrame', pauseDueMs);
        return emit({ type: 'autoPaused' });
      }
      log.tick();
      coach.update(manner());
    },

    view(): WorkoutView {
      const set = log.latest();
      const offer = log.offer();
      const elapsedSec = log.isOpen() ? secondsSince(set.start.activeMs) : 0;
      return {
        sets: log.sets(),
        exercise: set.exercise,
        count: shownCount(set),
        partialCount: addableCount(set),
        targetReps: set.targetReps,
        elapsedSec: Math.min(MAX_ACTIVE_SECONDS, elapsedSec),
        restSec: restSec(),
        phase,
        cue: paused ? null : coach.cue(),
        paused,
        otherExercise: offer?.exercise ?? null,
        otherReps: offer?.streak.filter(isFull).length ?? 0,
        reached,
      };
    },
  };
}
