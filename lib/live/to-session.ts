import { dayOf, utcOffsetMinOf } from '@/lib/calendar/days';
import type { Session, SessionWithReps } from '@/lib/model/session';
import type { SetResult } from './live-set';

/** What is fixed when a set begins. */
export type SetStart = Pick<Session, 'id' | 'exercise' | 'targetReps' | 'cameraFacing'> & {
  at: Date;
};

/** A set as it is checkpointed and saved. */
export function toSession(
  { at, ...fixed }: SetStart,
  result: SetResult,
  now: Date,
): SessionWithReps {
  const { activeSeconds, reps, manualAdjust, partials } = result;
  // The wall clock may have been set back during the set.
  const endedAt = new Date(Math.max(+now, +at + 1000 * activeSeconds)).toISOString();
  return {
    session: {
      ...fixed,
      day: dayOf(at),
      startedAt: at.toISOString(),
      utcOffsetMin: utcOffsetMinOf(at),
      endedAt,
      activeSeconds,
      reps: reps.length,
      manualAdjust,
      partials,
      note: '',
      createdAt: endedAt,
    },
    reps,
  };
}
