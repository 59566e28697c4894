import { countOf, type Session } from '@/lib/model/session';
import { inSlices } from '@/lib/storage/slices';
import type { CandidateSet } from './candidates';
import { groupBy } from './group-by';

/** Other apps give every set its workout's start, and the camera counted it somewhat later. */
const WORKOUT_MS = 2 * 3_600_000;

interface MatchRule {
  keyOf(session: Session): string;
  fits(candidate: CandidateSet, stored: Session): boolean;
}

const startMs = ({ startedAt }: Session) => Date.parse(startedAt);

/** The ways in which a stored set can be a file's set, the surest first. */
const MATCH_RULES: MatchRule[] = [
  // This app exported it, and its count or variation may have been corrected since.
  { keyOf: (session) => `${session.exercise} ${startMs(session)}`, fits: ({ exact }) => exact },
  // It was imported before, or logged in two places.
  {
    keyOf: (session) => [session.day, session.exercise, session.variation, countOf(session)].join(),
    fits: ({ session, exact }, stored) =>
      !session.hasTimeOfDay ||
      !stored.hasTimeOfDay ||
      (!exact && Math.abs(startMs(session) - startMs(stored)) <= WORKOUT_MS),
  },
];

/** The file's sets that are not stored. A stored set stands for one, so two equal sets are two. */
export async function missingFrom(stored: readonly Session[], candidates: CandidateSet[]) {
  const unmatched = new Set(stored);
  let missing = candidates;
  for (const { keyOf, fits } of MATCH_RULES) {
    const byKey = groupBy(unmatched, keyOf);
    missing = await inSlices(missing, (slice) =>
      slice.filter((candidate) => {
        const alike = byKey.get(keyOf(candidate.session)) ?? [];
        const index = alike.findIndex((session) => fits(candidate, session));
        if (index >= 0) unmatched.delete(alike.splice(index, 1)[0]);
        return index < 0;
      }),
    );
  }
  // Last, since a set that was changed after its import keeps the id of what it no longer is.
  const ids = new Set(stored.map(({ id }) => id));
  return missing.map(({ session }) => session).filter(({ id }) => !ids.has(id));
}
