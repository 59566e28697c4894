import type { ExerciseId } from '@/lib/model/exercise-id';
import { variationFor } from '@/lib/model/variation';
import { counts, isDeepPartial, isFull, isSameMovement, startOf, type Attempt } from './attempt';
import {
  ATTEMPTS_OF_A_SET,
  hasReps,
  REPS_OF_A_SET,
  shownCount,
  willBeSaved,
  type LiveSet,
} from './live-set';
import type { Plan } from './plan';
import type { TimePoint } from './stopwatch';

/** With Several sets, so long without an attempt ends the set on screen. */
const CLOSE_AFTER_MS = 15_000;
/** Any other set takes less: getting down and up again is slower than this, and reps are not. */
const MAX_GAP_MS = 8000;
/** Bridges the start of a rep from a held plank, and a blink of the tracker. */
const WORK_GRACE_MS = 2000;
/** Between reps only the duration changes, so a kill costs at most this much of it. */
const END_LAG_MS = 5000;

interface Options {
  plan: Plan;
  time(): TimePoint;
  newId(): string;
}

/** Enough full reps in a row to be this exercise, whichever one was expected. */
function isProven({ attempts }: LiveSet): boolean {
  let inARow = 0;
  return attempts.some((attempt) => (inARow = isFull(attempt) ? inARow + 1 : 0) >= REPS_OF_A_SET);
}

const isLoneRep = ({ attempts, corrections }: LiveSet): boolean =>
  corrections === 0 &&
  attempts.length < ATTEMPTS_OF_A_SET &&
  attempts.filter(counts).length === 1 &&
  attempts.some(isFull);

/**
 * Puts every attempt into a set of its exercise, and decides which sets are confirmed. Only the
 * last set of an exercise can grow, by an attempt that starts before that exercise's deadline.
 */
export function createSetLog({ plan, time, newId }: Options) {
  /** In the order of their starts. At least one is confirmed. */
  let sets: readonly LiveSet[] = [];
  /** In real time, so that a pause can be a rest. */
  let deadlinesMs: Partial<Record<ExerciseId, number>> = { [plan.exercise]: Infinity };
  let shown = { from: sets, sets };

  const lastWhere = (test: (set: LiveSet) => boolean) => sets.filter(test).at(-1);
  const lastOf = (exercise: ExerciseId) => lastWhere((set) => set.exercise === exercise);
  const deadlineOf = (set: LiveSet) =>
    (set.id === lastOf(set.exercise)?.id ? deadlinesMs[set.exercise] : null) ?? -Infinity;
  const isOpen = (set: LiveSet) => time().realMs < deadlineOf(set);
  const lastConfirmed = () => lastWhere(({ confirmed }) => confirmed) ?? sets[0];
  const hasBegun = () => sets.some((set) => set.confirmed && hasReps(set));

  function suggestion(exercise: ExerciseId): number | null {
    const done = sets.filter((set) => set.exercise === exercise && willBeSaved(set));
    return plan.suggestions[exercise]?.(done.map(shownCount)) ?? null;
  }

  function nextTarget(exercise: ExerciseId): number | null {
    const choice = plan.targets[exercise] ?? null;
    return choice === 'suggested' ? suggestion(exercise) : choice;
  }

  function append(exercise: ExerciseId, start: TimePoint): LiveSet {
    const isFirst = sets.length === 0;
    const set: LiveSet = {
      id: newId(),
      exercise,
      variation: variationFor(exercise, plan.variation),
      targetReps: nextTarget(exercise),
      confirmed: isFirst,
      timedByReps: plan.severalSets || !isFirst,
      start,
      end: start,
      attempts: [],
      corrections: 0,
    };
    sets = [
      ...sets.filter((old) => old.exercise !== exercise || old.confirmed || hasReps(old)),
      set,
    ];
    return set;
  }
  append(plan.exercise, time());

  function put(changed: LiveSet): LiveSet {
    sets = sets.map((set) => (set.id === changed.id ? changed : set));
    return changed;
  }

  /** The set on screen. A first rep after a rest shows at once, though it needs a second to stay. */
  function current(): LiveSet {
    const confirmed = lastConfirmed();
    const next = lastOf(confirmed.exercise) ?? confirmed;
    return isOpen(next) && next.attempts.some(isFull) ? next : confirmed;
  }

  /** Reps of another exercise that the trainee may switch to. */
  const offer = () => lastWhere((set) => !set.confirmed && isProven(set) && isOpen(set));

  function extendDeadline(set: LiveSet) {
    const isCurrent = set.id === current().id;
    // The first set waits for as long as the trainee takes to begin, and an offer for its answer.
    const waits = isCurrent ? !plan.severalSets || !hasBegun() : isProven(set);
    const gapMs = isCurrent ? CLOSE_AFTER_MS : MAX_GAP_MS;
    deadlinesMs[set.exercise] = waits ? Infinity : time().realMs + gapMs;
  }

  const closeOthersThan = ({ exercise }: LiveSet) =>
    (deadlinesMs = { [exercise]: deadlinesMs[exercise] });

  /** It takes the place, and the timer, of a first set in which nothing happened. */
  function confirm(set: LiveSet): LiveSet {
    const { start, timedByReps } = hasBegun() ? set : lastConfirmed();
    sets = sets
      .filter((other) => !other.confirmed || hasReps(other))
      .map((other) => (other.timedByReps ? other : { ...other, timedByReps: true }));
    closeOthersThan(set);
    return put({ ...set, confirmed: true, start, timedByReps });
  }

  function confirmsItself(set: LiveSet): boolean {
    if (!plan.severalSets || set.confirmed) return false;
    const before = lastConfirmed();
    const isSecondRep = set.attempts.some(isFull) && shownCount(set) >= REPS_OF_A_SET;
    // A run of partial reps is a set too, or the trainee would never hear why none counts.
    const isRunAtRest = !isOpen(before) && set.attempts.length >= ATTEMPTS_OF_A_SET;
    return isRunAtRest || (set.exercise === before.exercise ? isSecondRep : isProven(set));
  }

  /** Each counter may misread the other's exercise. A full rep wins, and then the set on screen. */
  function winsMovement(exercise: ExerciseId, attempt: Attempt): boolean {
    const expected = offer()?.exercise ?? current().exercise;
    const rank = (of: ExerciseId, one: Attempt) =>
      2 * Number(isFull(one)) + Number(of === expected);
    for (const set of sets) {
      const rival = set.attempts.at(-1);
      if (set.exercise === exercise || !rival || !isSameMovement(rival, attempt)) continue;
      if (rank(set.exercise, rival) >= rank(exercise, attempt)) return false;
      put({ ...set, attempts: set.attempts.slice(0, -1) });
    }
    return true;
  }

  /** The trainee is back at the set's own exercise, so any other was a warm-up. */
  function isBackAt({ attempts, exercise }: LiveSet): boolean {
    const sinceMs = lastWhere((set) => set.exercise !== exercise)?.end.realMs ?? -Infinity;
    const own = attempts.filter(({ at }) => at.realMs > sinceMs);
    return own.some(isFull) || own.length >= ATTEMPTS_OF_A_SET;
  }

  function remove(id: string) {
    const others = sets.filter((set) => set.id !== id);
    if (!others.some(({ confirmed }) => confirmed)) return;
    sets = others;
    deadlinesMs = {};
  }

  return {
    current,
    offer,
    hasBegun,
    /** For the next set: its target or, if the trainee chose none, the suggestion. */
    nextAim: (exercise: ExerciseId) => nextTarget(exercise) ?? suggestion(exercise),
    remove,
    isOpen: () => isOpen(current()),

    /** The current set and every other with reps: the same array until one of them changes. */
    sets(): readonly LiveSet[] {
      if (shown.from !== sets) {
        const { id } = lastConfirmed();
        shown = { from: sets, sets: sets.filter((set) => set.id === id || hasReps(set)) };
      }
      return shown.sets;
    },

    /** Returns the attempt as it went into the current set, or null if it went anywhere else. */
    take(exercise: ExerciseId, seen: Attempt): Attempt | null {
      if (!winsMovement(exercise, seen)) return null;
      const isAdded = plan.lenientCount && isDeepPartial(seen);
      const attempt: Attempt = isAdded ? { ...seen, addedBy: 'lenientCount' } : seen;
      const last = lastOf(exercise);
      const follows = last && startOf(attempt).realMs < deadlineOf(last);
      const before = follows ? last : append(exercise, startOf(attempt));
      let set = put({ ...before, attempts: [...before.attempts, attempt], end: attempt.at });
      if (confirmsItself(set)) {
        set = confirm(set);
        // The first set needs no second rep while it is the only one.
        if (isLoneRep(sets[0])) put({ ...sets[0], confirmed: false });
      }
      // Open first, since only an open set can be the current one, which sets the real deadline.
      deadlinesMs[exercise] = Infinity;
      extendDeadline(set);
      if (set.id !== current().id) return null;
      if (isBackAt(set)) closeOthersThan(set);
      return attempt;
    },

    /** The trainee is at work, though no attempt has ended: the set must not close now. */
    keepOpen() {
      const set = current();
      if (!isOpen(set)) return;
      deadlinesMs[set.exercise] = Math.max(deadlineOf(set), time().realMs + WORK_GRACE_MS);
    },

    acceptOffer() {
      const offered = offer();
      if (offered) confirm(offered);
    },

    /** Changing an unconfirmed set confirms it, and taking off its one rep lets it go. */
    edit(id: string, change: (set: LiveSet) => LiveSet) {
      const before = sets.find((set) => set.id === id);
      if (!before) return;
      const changed = change(before);
      if (!before.confirmed && shownCount(changed) === 0) return remove(id);
      const set = before.confirmed ? put(changed) : confirm(changed);
      if (isOpen(set)) extendDeadline(put({ ...set, end: time() }));
    },

    /** Brings a set that runs by the timer up to date: always, or only if it lags far behind. */
    updateEnd(onlyIfLagging = false) {
      const [set, end] = [current(), time()];
      const isDue = !onlyIfLagging || end.activeMs - set.end.activeMs >= END_LAG_MS;
      if (isDue && !set.timedByReps && isOpen(set)) put({ ...set, end });
    },

    close: () => void (deadlinesMs = {}),
  };
}
