import { dayOf, utcOffsetMinOf } from '@/lib/calendar/days';
import type { CameraFacing } from '@/lib/model/camera-facing';
import type { SessionWithReps } from '@/lib/model/session';
import { isFull } from './attempt';
import { finishOf, MAX_ACTIVE_SECONDS, partialTally, shownCount, type LiveSet } from './live-set';

/** A set as it is checkpointed and saved. */
export function toSession(set: LiveSet, cameraFacing: CameraFacing): SessionWithReps {
  const { id, exercise, targetReps, start, attempts, endsAtLastRep } = set;
  const finish = finishOf(set);
  // A timer shows whole seconds gone by, but a set that ends on a rep must hold all of it.
  const toWhole = endsAtLastRep ? Math.ceil : Math.floor;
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
      variation: 'full',
      source: 'camera',
      lenientReps: 0,
      hasTimeOfDay: true,
    },
    reps,
  };
}
