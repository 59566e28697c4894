import { mergeChallenges } from '@/lib/challenges/merge';
import type { Day } from '@/lib/model/day';
import { addMissingSets, type AddedSets } from '../add-sets';
import { isUnread, UnreadError } from '../problems';
import type { SessionStore, StoredData } from '../session-store';
import type { Backup } from './file';

export type Restored = AddedSets;

function challengesAfter(stored: StoredData, backup: Backup, today: Day) {
  if (stored.sessions.length === 0) {
    // Without a set, the stored challenges are only what the first launch made up.
    const ended = stored.challenges.filter(({ weekEnd }) => weekEnd < today);
    return mergeChallenges(backup.challenges, ended);
  }
  return mergeChallenges(stored.challenges, backup.challenges);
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

  const sets = await addMissingSets(store, stored.sessions, backup.sets);
  if (sets.stopped) return sets;
  try {
    await store.saveChallenges(challengesAfter(stored, backup, today));
    await store.fillSettings(backup.settings);
    return sets;
  } catch (error) {
    return { ...sets, stopped: { remaining: 0, error } };
  }
}
