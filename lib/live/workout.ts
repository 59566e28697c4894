import type { RepPhase, Reading, RepCounter, RepResult } from '@/lib/counting/reading';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import type { PoseFrame } from '@/lib/pose/frame';
import { counts } from './attempt';
import { createCuePicker, type Situation } from './cue-picker';
import { createHold } from './hold';
import {
  addableOf,
  deservesAsking,
  MAX_ACTIVE_SECONDS,
  shownCount,
  spanOf,
  willBeSaved,
  type LiveSet,
} from './live-set';
import { createMilestones } from './milestones';
import type { Plan } from './plan';
import { createSetLog } from './set-log';
import type { Cue, Emit } from './signals';
import { createStopwatch, type TimeSource } from './stopwatch';
import { createWorkWatch } from './work-watch';

const AUTO_PAUSE_AFTER_MS = 60_000;

export type PauseReason = 'user' | 'outOfFrame' | 'background' | 'camera';

/** Where the body is in a rep: as `Reading.depth`, at the top, or null when it is not in position. */
export type Depth = number | 'top' | null;

export interface WorkoutView {
  /** Confirmed or not. It is the same array until a set changes. */
  sets: readonly LiveSet[];
  /** The set on screen. The exercise and the figures below are its own. */
  setId: string | null;
  exercise: ExerciseId;
  count: number;
  /** Partial reps that are not in the count. */
  partialCount: number;
  /** In a rest, what to aim for in the next set. */
  targetReps: number | null;
  elapsedSec: number;
  /** The real time since the last set's last rep, or null during a set. */
  restedSec: number | null;
  /** Of a rest that has a length. It goes below zero once the rest is over. */
  restLeftSec: number | null;
  phase: RepPhase;
  cue: Cue | null;
  paused: PauseReason | null;
  /** What the trainee seems to be doing instead, and how many reps of it. */
  otherExercise: ExerciseId | null;
  otherReps: number;
  /** How far the trainee got, which explains a count of zero. */
  reached: 'nothing' | 'body' | 'startPosition';
  /** Whose skeleton to draw, once reps have shown that. Null while they are out of view. */
  traineeId: number | null | undefined;
}

export interface WorkoutOptions {
  createCounter(exercise: ExerciseId): RepCounter;
  now: TimeSource;
  /** Milliseconds since 1970. */
  wallNow: TimeSource;
  newId(): string;
  emit: Emit;
}

export type Workout = ReturnType<typeof createWorkout>;

const depthOf = ({ inPosition, atTop, depth }: Reading): Depth =>
  atTop ? 'top' : inPosition ? depth : null;

const wholeSeconds = (ms: number) => Math.floor(ms / 1000);

/** One set or several, running from the moment it is made: the counters, timer, pauses and cues. */
export function createWorkout(plan: Plan, options: WorkoutOptions) {
  const { createCounter, now, wallNow, newId, emit } = options;
  const stopwatch = createStopwatch(now, wallNow);
  const log = createSetLog({ plan, time: stopwatch.read, newId });
  const milestones = createMilestones(plan);
  const counters = EXERCISE_IDS.map((exercise) => ({ exercise, ...createCounter(exercise) }));
  const isStartHeld = createHold(now);
  const isAtWork = createWorkWatch(now);
  let cues = createCuePicker(plan.exercise, now, emit);
  let reached: WorkoutView['reached'] = 'nothing';
  let phase: RepPhase = 'up';
  let trainee: Reading['trainee'];
  let paused: PauseReason | null = null;
  let isWaitingForFrame = false;
  /** The ends of the last sets whose rest was announced as begun, and as over. */
  const announced = { restFromMs: -Infinity, restOverFromMs: -Infinity };

  const currentExercise = () => log.current().exercise;
  const resetCues = () => (cues = createCuePicker(currentExercise(), now, emit));
  const restartCounters = () => counters.forEach((counter) => counter.restart());
  const mayBeResting = () => plan.severalSets && log.hasBegun();
  const restFromMs = () => spanOf(log.current())[1].realMs;
  const restedSec = () =>
    log.isOpen() ? null : wholeSeconds(stopwatch.read().realMs - restFromMs());

  function situation(): Situation {
    if (!log.isOpen()) return 'resting';
    if (log.offer()) return 'otherExercise';
    return mayBeResting() ? 'mayBeResting' : 'counting';
  }

  function pause(reason: PauseReason, agoMs = 0) {
    stopwatch.stop(agoMs);
    log.updateEnd();
    restartCounters();
    isStartHeld(false);
    paused = reason;
    phase = 'up';
  }

  function run(agoMs = 0) {
    stopwatch.run(agoMs);
    resetCues();
    paused = null;
    isWaitingForFrame = false;
  }

  function take(exercise: ExerciseId, result: RepResult) {
    // Whoever comes back and just begins has resumed, from the start of that rep.
    if (paused && (result.type === 'rep' || exercise === currentExercise()))
      run(1000 * result.durationSec);
    if (paused) return;
    const [before, wasOffered] = [log.current(), log.offer()];
    const attempt = log.take(exercise, { ...result, at: stopwatch.read() });
    const set = log.current();
    if (!wasOffered && log.offer()) emit({ type: 'otherExercise', exercise });
    if (!attempt) return;
    if (set.id !== before.id) resetCues();
    if (counts(attempt)) {
      emit({
        type: 'rep',
        count: shownCount(set),
        reachedTarget: milestones.justReachedTarget(set),
        passedBest: milestones.justPassedBest(set, log.sets()),
      });
    }
    cues.judge(attempt);
  }

  function observe(reading: Reading, isSeen: boolean, frame: PoseFrame) {
    phase = reading.phase;
    if (reading.events.length > 0) reached = 'startPosition';
    else if (reading.usable && reached === 'nothing') reached = 'body';
    if (log.isOpen() && reading.events.some(({ type }) => type === 'ready'))
      emit({ type: 'ready' });
    if (isAtWork(reading)) log.keepOpen();
    cues.observe(
      { ...reading, usable: isSeen },
      (trainee ?? reading.trainee)?.isContested ?? frame.crowded ?? false,
    );
    cues.update(situation());
  }

  function announceRest() {
    const [rested, fromMs, count] = [restedSec(), restFromMs(), shownCount(log.current())];
    if (rested === null) return;
    if (announced.restFromMs < fromMs) {
      announced.restFromMs = fromMs;
      if (count > 0) emit({ type: 'setClosed', count });
    }
    if (plan.restSec > 0 && rested >= plan.restSec && announced.restOverFromMs < fromMs) {
      announced.restOverFromMs = fromMs;
      emit({ type: 'restOver', targetReps: log.nextAim(currentExercise()) });
    }
  }

  return {
    pause,
    remove: log.remove,
    currentExercise,

    edit(id: string, change: (set: LiveSet) => LiveSet) {
      log.edit(id, change);
      if (log.isOpen() && milestones.justReachedTarget(log.current())) emit({ type: 'target' });
    },

    /** Finish must ask first: a switch is on offer, or Summary would have only Discard. */
    hasRepsInDoubt: (): boolean =>
      log.offer() !== undefined ||
      (!log.sets().some(willBeSaved) && log.sets().some(deservesAsking)),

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
      resetCues();
    },

    read(frame: PoseFrame): Depth {
      if (paused !== null && paused !== 'outOfFrame') return null;
      if (paused === null && isWaitingForFrame) run();
      // Whoever does the planned exercise is the trainee for the other one too.
      const planned = counters[EXERCISE_IDS.indexOf(plan.exercise)].read(frame);
      trainee = planned.trainee;
      const readings = counters.map(({ exercise, read }) => ({
        exercise,
        ...(exercise === plan.exercise ? planned : read(frame, trainee)),
      }));
      for (const { exercise, events } of readings) {
        for (const event of events) if (event.type !== 'ready') take(exercise, event);
      }
      const readingOf = (exercise: ExerciseId) => readings[EXERCISE_IDS.indexOf(exercise)];
      let reading = readingOf(currentExercise());
      if (paused) {
        if (!isStartHeld(reading.usable && reading.atTop)) return null;
        // The counter has just seen the top. Restarting it could lose a rep begun at once.
        run();
        reading = { ...reading, events: [{ type: 'ready' }] };
      }
      const offered = log.offer();
      observe(reading, reading.usable || (!!offered && readingOf(offered.exercise).usable), frame);
      return depthOf(reading);
    },

    /** Applies the rules that must fire even when no frame arrives. */
    tick() {
      announceRest();
      if (paused !== null || isWaitingForFrame) return;
      const overdueMs = now() - cues.lastSeenMs() - AUTO_PAUSE_AFTER_MS;
      if (overdueMs >= 0 && !mayBeResting()) {
        pause('outOfFrame', overdueMs);
        return emit({ type: 'autoPaused' });
      }
      log.updateEnd(true);
      cues.update(situation());
    },

    view(): WorkoutView {
      const [set, offer, rested] = [log.current(), log.offer(), restedSec()];
      const isOpen = rested === null;
      const elapsedSec = wholeSeconds(stopwatch.read().activeMs - spanOf(set)[0].activeMs);
      return {
        sets: log.sets(),
        setId: set.id,
        exercise: set.exercise,
        count: shownCount(set),
        partialCount: addableOf(set).length,
        targetReps: isOpen ? set.targetReps : log.nextAim(set.exercise),
        elapsedSec: isOpen ? Math.min(MAX_ACTIVE_SECONDS, elapsedSec) : 0,
        restedSec: rested,
        restLeftSec: rested !== null && plan.restSec > 0 ? plan.restSec - rested : null,
        phase,
        cue: paused ? null : cues.cue(),
        paused,
        otherExercise: offer?.exercise ?? null,
        otherReps: offer ? shownCount(offer) : 0,
        reached,
        traineeId: paused ? undefined : trainee?.personId,
      };
    },
  };
}
