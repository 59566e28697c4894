import { dayOf, daysBetween } from '@/lib/calendar/days';
import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import type { Backup } from './file';

const REMIND_AT_SETS = 50;
const REMIND_AFTER_DAYS = 30;

type LastBackup = Settings['lastBackup'];

/** By when they entered the app, since an imported set may be years old. */
export const setsAddedSince = (lastBackup: LastBackup, sessions: readonly Session[]): Session[] =>
  sessions.filter(({ createdAt }) => createdAt > (lastBackup ?? ''));

/** Many sets are in no backup, or one has been in none for long. */
export function isBackupDue(notBackedUp: readonly Session[], today: Day): boolean {
  const isOld = ({ createdAt }: Session) =>
    daysBetween(dayOf(new Date(createdAt)), today) >= REMIND_AFTER_DAYS;
  return notBackedUp.length >= REMIND_AT_SETS || notBackedUp.some(isOld);
}

/** An imported file counts if it is later, and lacks no set that was here when it was made. */
export function countsAsLastBackup(
  { whole, exportedAt, sets }: Backup,
  lastBackup: LastBackup,
  sessions: readonly Session[],
): boolean {
  const ids = new Set(sets.map(({ session }) => session.id));
  const isCovered = ({ id, createdAt }: Session) => ids.has(id) || createdAt > exportedAt;
  return whole && exportedAt > (lastBackup ?? '') && sessions.every(isCovered);
}
