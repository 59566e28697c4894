import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import { counts, isFull, isPartial, startOf, type Attempt } from './attempt';
import { isLenientReason } from './lenient';
import { ATTEMPTS_OF_A_SET, isWorthKeeping, shownCount, type LiveSet } from './live-set';
import { createMilestones } from './milestones';
import type { Plan } from './plan';
import type { Emit } from './signals';
import type { Moment } from './stopwatch';
import { extended, isProven, type Streak } from './streak';

const CLOSE_AFTER_MS = 15_000;
/** Bridges the start of a rep from a held plank, and a blink of the tracker. */
const EFFORT_GRACE_MS = 2000;
/** Between reps only the duration changes, so a kill costs at most this much of it. */
const END_LAG_MS = 5000;

interface Options {
  plan: Plan;
  moment(): Moment;
  newId(): string;
  emit: Emit;
}

/** The sets of a workout: which one an attempt belongs to, and when one opens and closes. */
export function createSetLog({ plan, moment, newId, emit }: Options) {
  const milestones = createMilestones(plan);
  const newSet = (exercise: ExerciseId, start: Moment): LiveSet => ({
    id: newId(),
    exercise,
    targetReps: plan.targets[exercise]?.full ?? null,
    start,
    end: moment(),
    endsAtLastRep: plan.severalSets,
    attempts: [],
    corrections: 0,
  });

  /** Never empty. Only the last can be open. */
  let sets: readonly LiveSet[] = [newSet(plan.exercise, moment())];
  let isOpen = true;
  let closesAtMs = 0;
  let streaks: Partial<Record<ExerciseId, Streak>> = {};
  let ownAttemptsInARow = 0;

  const latest = () => sets[sets.length - 1];
  const keepOpenFor = (ms: number) => (closesAtMs = Math.max(closesAtMs, moment().activeMs + ms));

  function updateOpen(changes: Partial<LiveSet> = {}) {
    if (isOpen) sets = [...sets.slice(0, -1), { ...latest(), ...changes, end: moment() }];
  }

  function add(attempts: Streak) {
    updateOpen({ attempts: [...latest().attempts, ...attempts] });
    keepOpenFor(CLOSE_AFTER_MS);
  }

  function announceRep() {
    const set = latest();
    emit({
      type: 'rep',
      count: shownCount(set),
      reachedTarget: milestones.justReachedTarget(set),
      passedBest: milestones.justPassedBest(set, sets),
    });
  }

  function close() {
    updateOpen();
    isOpen = false;
    const kept = sets.filter(isWorthKeeping);
    sets = kept.length > 0 ? kept : [latest()];
  }

  /** Makes a streak the next set. It takes the place of a first set in which nothing happened. */
  function open(exercise: ExerciseId, whole: Streak) {
    // Each counter may misread the other's exercise. What both saw before the streak's first full
    // rep is the old set's, and from then on the new one's.
    const firstRepMs = startOf(whole.find(isFull) ?? whole[0]).activeMs;
    const attempts = latest().attempts.filter(({ at }) => at.activeMs <= firstRepMs);
    const oldEndMs = attempts.at(-1)?.at.activeMs ?? -Infinity;
    const streak = whole.filter((attempt) => startOf(attempt).activeMs >= oldEndMs);
    const start = startOf(streak[0]);
    updateOpen({ attempts, endsAtLastRep: true });
    const earlier = sets.filter(isWorthKeeping);
    sets = [...earlier, newSet(exercise, earlier.length > 0 ? start : sets[0].start)];
    isOpen = true;
    streaks = {};
    add(streak);
  }

  function opensASet(exercise: ExerciseId, streak: Streak): boolean {
    if (!plan.severalSets) return false;
    const isSame = exercise === latest().exercise;
    // A run of partial reps opens one too, or the trainee would never hear why none counts.
    const isRunAtRest = !isOpen && streak.length >= ATTEMPTS_OF_A_SET;
    return isRunAtRest || (isSame ? streak.some(isFull) : isProven(streak));
  }

  /** Reps of another exercise that the trainee may switch to. */
  function offer() {
    const exercise = EXERCISE_IDS.find((id) => isProven(streaks[id] ?? []));
    return exercise && { exercise, streak: streaks[exercise] ?? [] };
  }

  return {
    sets: () => sets,
    latest,
    isOpen: () => isOpen,
    offer,
    close,
    /** Brings the open set's duration up to date. */
    stamp: () => updateOpen(),

    /** Returns the attempt as it went into a set, or null when it went into none. */
    take(exercise: ExerciseId, seen: Attempt): Attempt | null {
      const isLenient = plan.lenientCount && isPartial(seen) && isLenientReason(seen.reason);
      const attempt = isLenient ? { ...seen, added: true } : seen;
      if (isOpen && exercise === latest().exercise) {
        ownAttemptsInARow += 1;
        if (isFull(attempt) || ownAttemptsInARow >= ATTEMPTS_OF_A_SET) streaks = {};
        add([attempt]);
      } else {
        ownAttemptsInARow = 0;
        const wasOffered = offer() !== undefined;
        const streak = (streaks[exercise] = extended(streaks[exercise] ?? [], attempt));
        if (!opensASet(exercise, streak)) {
          if (!wasOffered && offer()) emit({ type: 'otherExercise', exercise });
          return null;
        }
        open(exercise, streak);
      }
      if (counts(attempt)) announceRep();
      return attempt;
    },

    /** The trainee is at work, though no attempt has ended: the set must not close now. */
    noteEffort: () => void keepOpenFor(EFFORT_GRACE_MS),

    acceptOffer() {
      const offered = offer();
      if (offered) open(offered.exercise, offered.streak);
    },

    edit(id: string, change: (set: LiveSet) => LiveSet) {
      sets = sets.map((set) => (set.id === id ? change(set) : set));
      if (!isOpen || id !== latest().id) return;
      add([]);
      if (milestones.justReachedTarget(latest())) emit({ type: 'target' });
    },

    remove(id: string) {
      if (!isOpen && sets.length > 1) sets = sets.filter((set) => set.id !== id);
    },

    tick() {
      if (!isOpen) return;
      const { activeMs } = moment();
      const set = latest();
      // The first set waits for as long as the trainee takes to begin.
      if (plan.severalSets && activeMs >= closesAtMs && sets.some(isWorthKeeping)) {
        close();
        if (shownCount(set) > 0) emit({ type: 'setClosed', count: shownCount(set) });
      } else if (activeMs - set.end.activeMs >= END_LAG_MS) updateOpen();
    },
  };
}
