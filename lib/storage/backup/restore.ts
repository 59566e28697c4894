import { newestFirst } from '@/lib/calendar/session-order';
import { mergeChallenges } from '@/lib/challenges/merge';
import { reopenTargets } from '@/lib/challenges/weeks';
import type { Day } from '@/lib/model/day';
import type { SessionWithReps } from '@/lib/model/session';
import { byMonth } from '../months';
import { isUnread, UnreadError } from '../problems';
import type { SessionStore, StoredData } from '../session-store';
import { createYielder } from '../slices';
import type { Backup } from './file';

export interface Restored {
  added: number;
  /** Sets of the backup that were stored already. */
  known: number;
  /** Storage failed partway. What was added stays, and another run adds the rest. */
  stopped?: { remaining: number; error: unknown };
}

function challengesAfter(stored: StoredData, backup: Backup, added: SessionWithReps[], today: Day) {
  if (stored.sessions.length === 0) {
    // Without a set, the stored challenges are only what the first launch made up.
    const ended = stored.challenges.filter(({ weekEnd }) => weekEnd < today);
    return mergeChallenges(backup.challenges, ended);
  }
  const merged = mergeChallenges(stored.challenges, backup.challenges);
  return reopenTargets(
    merged,
    added.map(({ session }) => session),
    today,
  );
}

/** Adds what the store lacks. Rejects with nothing changed if it cannot tell what that is. */
export async function restoreBackup(
  store: SessionStore,
  backup: Backup,
  today: Day,
): Promise<Restored> {
  const stored = await store.load();
  const unread = stored.problems.find((problem) => isUnread(problem) && problem.part !== 'drafts');
  if (unread) throw new UnreadError(unread);

  const byId = new Map(backup.sets.map((set) => [set.session.id, set]));
  const known = stored.sessions.filter(({ id }) => byId.delete(id)).length;
  const missing = [...byId.values()].sort((a, b) => newestFirst(a.session, b.session));
  const yieldIfDue = createYielder();
  let added = 0;
  try {
    // The latest months first, in case not all of them fit.
    for (const sets of byMonth(missing).values()) {
      added += (await store.saveSessions(sets.reverse())).length;
      await yieldIfDue();
    }
    await store.saveChallenges(challengesAfter(stored, backup, missing, today));
    await store.fillSettings(backup.settings);
    return { added, known };
  } catch (error) {
    return { added, known, stopped: { remaining: missing.length - added, error } };
  }
}
