import { mergeChallenges, withImportedChallenges } from '@/lib/challenges/merge';
import type { Day } from '@/lib/model/day';
import { countOf, type Session } from '@/lib/model/session';
import { addMissingSets, type AddedSets } from '../add-sets';
import { isUnread, UnreadError, type DataPart } from '../problems';
import type { SessionStore, StoredData } from '../session-store';
import type { Backup } from './file';
import { countsAsLastBackup } from './last-backup';

/** A set that was edited, here or there, after the two were the same. */
export interface Difference {
  stored: Session;
  inBackup: Session;
}

export interface Restored extends AddedSets {
  /** Among the `known` sets. The stored version stays. */
  differences: Difference[];
  /** What could not be stored, apart from sets. */
  failed: (DataPart & { error: unknown })[];
}

function challengesAfter(stored: StoredData, backup: Backup, today: Day) {
  if (stored.sessions.length > 0)
    return withImportedChallenges(stored.challenges, backup.challenges);
  // Without a set, the stored challenges are only what the first launch made up.
  const ended = stored.challenges.filter(({ weekEnd }) => weekEnd < today);
  return mergeChallenges(backup.challenges, ended);
}

const differ = (a: Session, b: Session) =>
  countOf(a) !== countOf(b) || a.note !== b.note || a.variation !== b.variation || a.day !== b.day;

/** Adds what the store lacks. Rejects with nothing changed if it cannot tell what that is. */
export async function restoreBackup(
  store: SessionStore,
  backup: Backup,
  today: Day,
): Promise<Restored> {
  const stored = await store.load();
  const unread = stored.problems.find((problem) => isUnread(problem) && problem.part !== 'drafts');
  if (unread) throw new UnreadError(unread);

  const backedUp = new Map(backup.sets.map(({ session }) => [session.id, session]));
  const differences = stored.sessions.flatMap((own) => {
    const inBackup = backedUp.get(own.id);
    return inBackup && differ(own, inBackup) ? { stored: own, inBackup } : [];
  });

  // Before the sets, which may take all the room that there is.
  const failed: Restored['failed'] = [];
  const failedPart = (part: DataPart['part']) => (error: unknown) => failed.push({ part, error });
  async function takeSettings() {
    await store.fillSettings(backup.settings);
    if (countsAsLastBackup(backup, stored.settings.lastBackup, stored.sessions)) {
      await store.setSettings({ lastBackup: backup.exportedAt });
    }
  }
  await takeSettings().catch(failedPart('settings'));
  await store
    .saveChallenges(challengesAfter(stored, backup, today))
    .catch(failedPart('challenges'));

  return { ...(await addMissingSets(store, stored.sessions, backup.sets)), differences, failed };
}
