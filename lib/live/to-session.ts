import { dayOf, utcOffsetMinOf } from '@/lib/calendar/days';
import type { CameraFacing } from '@/lib/model/camera-facing';
import type { Draft, SessionWithReps } from '@/lib/model/session';
import { isFull } from './attempt';
import {
  kept,
  MAX_ACTIVE_SECONDS,
  partialTally,
  shownCount,
  spanOf,
  willBeSaved,
  type LiveSet,
} from './live-set';

/** A set from the camera, which always has a duration. */
type TimedSet = SessionWithReps & { session: { activeSeconds: number } };

/** A set as it is saved. */
export function toSession(set: LiveSet, cameraFacing: CameraFacing): TimedSet {
  const { id, exercise, variation, targetReps, attempts, timedByReps } = set;
  const [start, finish] = spanOf(set);
  // A timer shows whole seconds gone by, but a set that ends on a rep must hold all of it.
  const toWhole = timedByReps ? Math.ceil : Math.floor;
  const activeSeconds = Math.min(
    MAX_ACTIVE_SECONDS,
    toWhole((finish.activeMs - start.activeMs) / 1000),
  );
  const startedAt = new Date(start.wallMs);
  // The wall clock may have been set back during the set.
  const endedAt = new Date(Math.max(finish.wallMs, start.wallMs + 1000 * activeSeconds));

  const reps = attempts.filter(isFull).map(({ at, minAngle, durationSec }) => ({
    tSeconds: (at.activeMs - start.activeMs) / 1000,
    minAngle,
    durationSec,
  }));

  return {
    session: {
      id,
      exercise,
      day: dayOf(startedAt),
      startedAt: startedAt.toISOString(),
      utcOffsetMin: utcOffsetMinOf(startedAt),
      endedAt: endedAt.toISOString(),
      activeSeconds,
      reps: reps.length,
      manualAdjust: shownCount(set) - reps.length,
      partials: partialTally(set),
      targetReps,
      note: '',
      cameraFacing,
      createdAt: endedAt.toISOString(),
      variation,
      source: 'camera',
      lenientReps: attempts.filter(({ addedBy }) => addedBy === 'lenientCount').length,
      hasTimeOfDay: true,
    },
    reps,
  };
}

export function whyUnconfirmed(set: LiveSet): NonNullable<Draft['unconfirmed']> {
  if (shownCount(set) === 0 || !set.attempts.some(isFull)) return 'onlyPartials';
  return shownCount(set) === 1 ? 'loneRep' : 'otherExercise';
}

/** A set as it is checkpointed. One that needs the trainee's word is stored as if they had kept it. */
export const toDraft = (set: LiveSet, cameraFacing: CameraFacing): Draft =>
  willBeSaved(set)
    ? toSession(set, cameraFacing)
    : { ...toSession(kept(set), cameraFacing), unconfirmed: whyUnconfirmed(set) };
