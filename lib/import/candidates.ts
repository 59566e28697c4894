import { utcOffsetMinOf } from '@/lib/calendar/days';
import type { Session } from '@/lib/model/session';
import { sessionWithoutCamera } from '@/lib/model/without-camera';
import { inSlices } from '@/lib/storage/slices';
import type { LoggedSet } from './logged-sets';

const MINUTE_MS = 60_000;
const NOON_SEC = 12 * 3600;
const MAX_UTC_OFFSET_MIN = 14 * 60;

export interface CandidateSet {
  session: Session;
  /** Its start is the set's own, to the millisecond, and not that of its workout. */
  exact: boolean;
}

function counter() {
  const counts = new Map<string, number>();
  return (key: string) => counts.set(key, (counts.get(key) ?? -1) + 1).get(key) as number;
}

function startOf({ day, seconds, startedAt }: LoggedSet, placeInDay: number) {
  const clockMs = Date.parse(day) + 1000 * (seconds ?? NOON_SEC);
  const exactMs = Date.parse(startedAt ?? '');
  // Offsets are whole quarters of an hour, and a spreadsheet may have dropped the seconds.
  const statedOffsetMin = 15 * Math.round((clockMs - exactMs) / (15 * MINUTE_MS));
  if (seconds !== null && Math.abs(statedOffsetMin) <= MAX_UTC_OFFSET_MIN) {
    return { ms: exactMs, utcOffsetMin: statedOffsetMin || 0, exact: true };
  }
  const utcOffsetMin = utcOffsetMinOf(new Date(new Date(clockMs).toISOString().slice(0, -1)));
  // A workout's sets share one time. A millisecond each keeps them in the file's order.
  return { ms: clockMs - utcOffsetMin * MINUTE_MS + placeInDay, utcOffsetMin, exact: false };
}

/**
 * The sets as they would be stored. An id is made of what the file says, so the same row gets the
 * same id in every import, whatever has become of its set here.
 */
export function toCandidates(sets: readonly LoggedSet[], now: Date): Promise<CandidateSet[]> {
  const placeInDay = counter();
  const placeAmongEqual = counter();
  const createdAt = now.toISOString();

  function toCandidate(set: LoggedSet): CandidateSet {
    const { day, seconds, exercise, variation, reps, note } = set;
    const { ms, utcOffsetMin, exact } = startOf(set, placeInDay(day));
    const minute = seconds === null ? 'day' : Math.floor(seconds / 60);
    const content = [day, minute, exercise, variation, reps].join('-');
    const session = sessionWithoutCamera({
      id: `${content}-${placeAmongEqual(content)}`,
      source: 'import',
      ...{ exercise, variation, reps, note, day, createdAt, utcOffsetMin },
      startedAt: new Date(ms).toISOString(),
      hasTimeOfDay: seconds !== null,
    });
    return { session, exact };
  }
  return inSlices(sets, (slice) => slice.map(toCandidate));
}
