import type { Challenge } from '@/lib/model/challenge';
import type { RepEvent, Session, SessionWithReps } from '@/lib/model/session';
import type { Settings } from '@/lib/model/settings';

/** The day says which month's key holds the session. */
export type SessionRef = Pick<Session, 'id' | 'day'>;
export type SessionEdit = Partial<Pick<Session, 'note' | 'manualAdjust'>>;

/**
 * Everything that the app keeps. Calls run one at a time, in the order made. A write that fails
 * rejects and can be made again. A read never rejects: it gives what could be read.
 */
export interface SessionStore {
  /** Newest first. Reads no rep events. */
  listSessions(): Promise<Session[]>;
  /** Replaces an earlier save of the same session. Resolves with the session as it is stored. */
  saveSession(workout: SessionWithReps): Promise<Session>;
  updateSession(session: SessionRef, edit: SessionEdit): Promise<Session>;
  deleteSession(session: SessionRef): Promise<void>;
  /** Clears every key of the app, drafts and set-aside copies too. */
  deleteAll(): Promise<void>;
  getRepEvents(sessionId: string): Promise<RepEvent[]>;
  getChallenges(): Promise<Challenge[]>;
  /** Replaces the list. Rejects while the stored list has failed to read. */
  saveChallenges(challenges: readonly Challenge[]): Promise<void>;
  getSettings(): Promise<Settings>;
  /** Changes the given settings and keeps the others. */
  setSettings(changes: Partial<Settings>): Promise<void>;
  /** Checkpoints of sessions that were neither saved nor discarded. */
  listDrafts(): Promise<SessionWithReps[]>;
  saveDraft(workout: SessionWithReps): Promise<void>;
  deleteDraft(sessionId: string): Promise<void>;
}

/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type StorageProblem =
  /** Text was corrupt. It has been set aside, and its valid records kept. */
  | 'damaged'
  /** A read failed. The key is left as it is. */
  | 'unreadable'
  /** A later release wrote the key. It is left as it is. */
  | 'newer';
