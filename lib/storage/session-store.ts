import type { Challenge } from '@/lib/model/challenge';
import type { Draft, RepEvent, Session, SessionWithReps } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';
import type { Variation } from '@/lib/model/variation';
import type { StorageProblem } from './problems';

/** The day says which month's key holds the session. */
export type SessionRef = Pick<Session, 'id' | 'day'>;
export type SessionEdit = Partial<
  Pick<Session, 'note' | 'reps' | 'manualAdjust' | 'variation' | 'day'>
>;

/** Everything but the rep events. */
export interface StoredData {
  /** Newest first. */
  sessions: Session[];
  /** Checkpoints of sets that were neither saved nor discarded. */
  drafts: Draft[];
  challenges: Challenge[];
  settings: Settings;
  /** What this read left out. */
  problems: StorageProblem[];
  /** The text of some damaged key is being kept. */
  hasDamagedCopies: boolean;
}

/**
 * Everything that the app keeps. Calls run one at a time, in the order made. A write that fails
 * rejects and can be made again. A read never rejects: it gives what could be read.
 */
export interface SessionStore {
  load(): Promise<StoredData>;
  /** Newest first. Reads no rep events. */
  listSessions(): Promise<Session[]>;
  /** Replaces an earlier save of the same session. Resolves with the session as it is stored. */
  saveSession(set: SessionWithReps): Promise<Session>;
  /** The same for several sets, with one write for those that share a key. All or none. */
  saveSessions(sets: readonly SessionWithReps[]): Promise<Session[]>;
  updateSession(session: SessionRef, edit: SessionEdit): Promise<Session>;
  /** Gives stored sessions a variation, with one write for those that share a key. */
  setVariation(sessions: readonly SessionRef[], variation: Variation): Promise<void>;
  deleteSession(session: SessionRef): Promise<void>;
  /** Clears every key of the app, drafts and copies of damaged text too. */
  deleteAll(): Promise<void>;
  getRepEvents(sessionId: string): Promise<RepEvent[]>;
  /** Joins each session with its reps. */
  withReps(
    sessions: readonly Session[],
  ): Promise<{ sets: SessionWithReps[]; problems: StorageProblem[] }>;
  getChallenges(): Promise<Challenge[]>;
  /** Replaces the list. Rejects if the stored one cannot be read. */
  saveChallenges(challenges: readonly Challenge[]): Promise<void>;
  getSettings(): Promise<Settings>;
  /** Changes the given settings, targets and goals, and keeps the others. */
  setSettings(changes: Partial<Settings>): Promise<void>;
  /** Takes only those of the given settings that have never been set. */
  fillSettings(settings: Partial<Settings>): Promise<void>;
  listDrafts(): Promise<Draft[]>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(sessionId: string): Promise<void>;
}

/** The part of AsyncStorage that the store uses. It refuses an empty list. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
