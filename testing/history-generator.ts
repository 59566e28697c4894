// A believable training history for tests and benchmarks. The same options give the same history.
import { addSeconds } from 'date-fns/addSeconds';
import { dateOf, shiftDay, utcOffsetMinOf } from '@/lib/calendar/days';
import { rollOver } from '@/lib/challenges/weeks';
import { EXERCISES } from '@/lib/exercises';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import { EXERCISE_IDS, type ExerciseId } from '@/lib/model/exercise-id';
import {
  noPartials,
  type MeasuredRep,
  type Session,
  type SessionWithReps,
} from '@/lib/model/session';
import { createSessionStore } from '@/lib/storage/key-value-store';
import { memoryStorage } from '@/lib/storage/memory-storage';
import type { SessionStore } from '@/lib/storage/session-store';

const MEAN_REPS = 30;
const NOTES = ['Felt strong 💪', 'Tired after work', 'Slow on the way down', 'Hotel room'];

type Random = () => number;

/** Park and Miller's generator, from 0 to 1. */
export function seededRandom(seed: number): Random {
  let state = (seed * 7919 + 104_729) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

const wholeBelow = (limit: number, random: Random) => Math.floor(random() * limit);

const randomUuid = (random: Random) =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => wholeBelow(16, random).toString(16));

/** Reps that slow as the set goes on, rounded as the store rounds them. */
function measureReps(count: number, exercise: ExerciseId, random: Random): MeasuredRep[] {
  let centiseconds = 300;
  return Array.from({ length: count }, (_, index) => {
    const duration = Math.round(130 + (50 * index) / count + 30 * random());
    centiseconds += duration + wholeBelow(40, random);
    return {
      tSeconds: centiseconds / 100,
      minAngle: (EXERCISES[exercise].downBelowDeg * 10 - 30 - wholeBelow(200, random)) / 10,
      durationSec: duration / 100,
    };
  });
}

const sharedRandom = seededRandom(0);

/** One set with a rep event for each rep. It starts at local noon unless told otherwise. */
export function makeSet(
  fields: Partial<Session> & Pick<Session, 'day' | 'reps'>,
  random: Random = sharedRandom,
): SessionWithReps {
  const { exercise = 'pushup', startedAt = dateOf(fields.day).toISOString() } = fields;
  const reps = measureReps(fields.reps, exercise, random);
  const activeSeconds = fields.activeSeconds ?? Math.ceil(reps.at(-1)?.tSeconds ?? 0) + 4;
  const session: Session = {
    id: randomUuid(random),
    exercise,
    startedAt,
    utcOffsetMin: utcOffsetMinOf(new Date(startedAt)),
    endedAt: addSeconds(startedAt, activeSeconds).toISOString(),
    createdAt: addSeconds(startedAt, activeSeconds + 5).toISOString(),
    activeSeconds,
    manualAdjust: 0,
    partials: noPartials(),
    targetReps: null,
    note: '',
    cameraFacing: 'front',
    variation: 'full',
    source: 'camera',
    lenientReps: 0,
    hasTimeOfDay: true,
    ...fields,
  };
  return { session, reps };
}

interface HistoryOptions {
  sessions: number;
  /** The day of the newest session. */
  lastDay: Day;
  seed?: number;
  /** Only so many of the newest sessions get rep events. All do by default. */
  withRepEvents?: number;
}

/**
 * Sets, newest first: about three a day with rest days, growing from 20 reps a set to 40.
 * So 1,100 sessions span a year, and 11,000 span ten years with 330,000 reps.
 */
export function generateHistory(options: HistoryOptions): SessionWithReps[] {
  const { sessions, lastDay, seed = 1, withRepEvents = sessions } = options;
  const random = seededRandom(seed);
  const sets: SessionWithReps[] = [];
  let repsOwed = 0;

  for (let day = lastDay; sets.length < sessions; day = shiftDay(day, -1)) {
    const resting = day !== lastDay && random() < 0.25;
    const firstSetSec = wholeBelow(11 * 3600, random) - 5 * 3600;
    let left = resting ? 0 : 2 + wholeBelow(5, random);
    for (; left > 0 && sets.length < sessions; left--) {
      // Each set's luck is taken back in the next, so that the total is exact.
      const last = sets.length === sessions - 1;
      const trend = sessions > 1 ? 10 - (20 * sets.length) / (sessions - 1) : 0;
      const luck = last ? 0 : wholeBelow(13, random) - 6;
      repsOwed += MEAN_REPS + trend;
      const reps = Math.round(repsOwed + luck);
      repsOwed -= reps;

      const set = makeSet(
        {
          day,
          reps,
          exercise: EXERCISE_IDS[wholeBelow(EXERCISE_IDS.length, random)],
          startedAt: addSeconds(dateOf(day), firstSetSec + left * 300).toISOString(),
          manualAdjust: random() < 0.05 ? 1 : 0,
          partials: { ...noPartials(), tooShallow: wholeBelow(1.4, random) },
          targetReps: random() < 0.3 ? MEAN_REPS : null,
          note: random() < 0.05 ? NOTES[wholeBelow(NOTES.length, random)] : '',
        },
        random,
      );
      sets.push(sets.length < withRepEvents ? set : { ...set, reps: [] });
    }
  }
  return sets;
}

/** The keys and values that the real store writes for these sets, and for what `more` adds. */
export async function storedEntries(
  sets: readonly SessionWithReps[],
  more?: (store: SessionStore) => Promise<unknown>,
): Promise<[key: string, value: string][]> {
  const entries = new Map<string, string>();
  const store = createSessionStore(memoryStorage(entries));
  await store.saveSessions([...sets].reverse());
  await more?.(store);
  return [...entries];
}

/** The challenges of someone who opened the app in every week of these sets. */
export function challengesOver(sets: readonly SessionWithReps[]): Challenge[] {
  const sessions = sets.map(({ session }) => session);
  const challenges: Challenge[] = [];
  for (const { day } of [...sessions].reverse()) {
    // A new week depends on the last one alone.
    challenges.push(...rollOver(challenges.splice(-3), sessions, day, 1));
  }
  return challenges;
}
