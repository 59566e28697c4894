import { create } from 'zustand';
import { newestFirst, withSession } from '@/lib/calendar/session-order';
import type { RepEvent, Session, SessionWithReps } from '@/lib/model/session';
import type { Variation } from '@/lib/model/variation';
import { addMissingSets, type AddedSets } from '@/lib/storage/add-sets';
import { isUnread, isUnreadable, UnreadError, type StorageProblem } from '@/lib/storage/problems';
import type { SessionEdit, SessionRef, StoredData } from '@/lib/storage/session-store';
import { drafts } from './drafts';
import { persistStorage, queued, sessionStore, useStorageProblems } from './storage';

/** The saved sets. Each action that changes them rejects on failure, and can be run again. */
interface HistoryState {
  /** Newest first. */
  sessions: Session[];
  /** What kept some sets from being read. */
  unread: StorageProblem[];
  /** False while some sets could not be read, so that nothing can be called a best. */
  whole: boolean;
  /** A `save` has been asked for, and its outcome is not known yet. */
  saving: boolean;

  /** The sets of a workout, or one added by hand. Stores none twice, and clears their drafts. */
  save(...sets: SessionWithReps[]): Promise<void>;
  /** Any number of sets. Skips each whose id is stored. Rejects only with nothing changed. */
  addMissing(sets: readonly SessionWithReps[]): Promise<AddedSets>;
  edit(session: SessionRef, edit: SessionEdit): Promise<void>;
  /** Gives `variation` to every set of `upToAndIncluding(sessions, session)`. */
  relabelUpTo(session: Session, variation: Variation): Promise<void>;
  remove(session: SessionRef): Promise<void>;
  /** Empty when the session has none, or they cannot be read. */
  readReps(sessionId: string): Promise<RepEvent[]>;
}

/** The set, and all earlier ones of its exercise. */
export const upToAndIncluding = (sessions: readonly Session[], last: Session): Session[] =>
  sessions.filter((other) => other.exercise === last.exercise && newestFirst(last, other) <= 0);

export function showStoredSessions({ sessions, problems }: StoredData) {
  const unread = problems.filter((problem) => isUnread(problem) && problem.part === 'sessions');
  useHistory.setState({ sessions, unread, whole: unread.length === 0 });
}

async function readAgain() {
  showStoredSessions(await sessionStore.load());
  const failed = useHistory.getState().unread.filter(isUnreadable);
  useStorageProblems.setState(({ awaited }) => ({ awaited: [...awaited, ...failed] }));
}

export const useHistory = create<HistoryState>((set, get) => {
  function requireWhole() {
    const [problem] = get().unread;
    if (problem) throw new UnreadError(problem);
  }

  const queueSave = queued(async (sets: SessionWithReps[]) => {
    const saved = await sessionStore.saveSessions(sets);
    persistStorage();
    set({ sessions: saved.reduce(withSession, get().sessions) });
    await drafts.release(sets);
  });

  return {
    sessions: [],
    unread: [],
    whole: true,
    saving: false,

    save(...sets) {
      set({ saving: true });
      return queueSave(sets).finally(() => set({ saving: false }));
    },

    addMissing: queued(async (sets) => {
      requireWhole();
      persistStorage();
      return addMissingSets(sessionStore, get().sessions, sets).finally(readAgain);
    }),

    edit: queued(async (ref, edit) => {
      const session = await sessionStore.updateSession(ref, edit);
      set({ sessions: withSession(get().sessions, session) });
    }),

    relabelUpTo: queued(async (session, variation) => {
      requireWhole();
      const others = upToAndIncluding(get().sessions, session).filter(
        (other) => other.variation !== variation,
      );
      await sessionStore.setVariation(others, variation).finally(readAgain);
    }),

    remove: queued(async (ref) => {
      await sessionStore.deleteSession(ref);
      set({ sessions: get().sessions.filter(({ id }) => id !== ref.id) });
    }),

    readReps: sessionStore.getRepEvents,
  };
});
