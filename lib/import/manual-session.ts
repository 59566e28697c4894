import { dayOf, movedToDay, utcOffsetMinOf } from '@/lib/calendar/days';
import type { Session } from '@/lib/model/session';
import { variationFor } from '@/lib/model/variation';
import { sessionWithoutCamera } from '@/lib/model/without-camera';

type Typed = Pick<Session, 'id' | 'exercise' | 'variation' | 'reps' | 'day'>;

/** A set added by hand. The time at which it is typed only orders it among its day's sets. */
export function manualSession(typed: Typed, now: Date): Session {
  const today = sessionWithoutCamera({
    ...typed,
    variation: variationFor(typed.exercise, typed.variation),
    source: 'manual',
    note: '',
    day: dayOf(now),
    startedAt: now.toISOString(),
    createdAt: now.toISOString(),
    utcOffsetMin: utcOffsetMinOf(now),
    hasTimeOfDay: false,
  });
  return movedToDay(today, typed.day);
}
