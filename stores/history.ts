import { create } from 'zustand';
import { dayOf } from '@/lib/calendar/days';
import { withSession } from '@/lib/calendar/session-order';
import { rescoreWeek, type Gaps } from '@/lib/challenges/progress';
import { reopenTargets, rollOver, weekStartIn, withThisWeek } from '@/lib/challenges/weeks';
import { noteFault } from '@/lib/diagnostics/last-fault';
import { removeSharedFiles } from '@/lib/files/user-files';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import type { RepEvent, Session, SessionWithReps } from '@/lib/model/session';
import type { Backup } from '@/lib/storage/backup/file';
import { restoreBackup, type Restored } from '@/lib/storage/backup/restore';
import { isUnread, type Place } from '@/lib/storage/problems';
import type { SessionEdit, SessionRef } from '@/lib/storage/session-store';
import { createTurns } from '@/lib/storage/turns';
import { drafts, useDrafts } from './drafts';
import { useSettings } from './settings';
import { sessionStore } from './storage';

interface HistoryState {
  /** Newest first. */
  sessions: Session[];
  /** False while some sets could not be read, so that nothing can be called a best. */
  whole: boolean;
  /** Of every week, oldest first. `challengesOn(challenges, today)` gives this week's. */
  challenges: Challenge[];
  today: Day;

  /** Reads the settings, the history and the drafts. Never rejects. */
  load(): Promise<void>;
  /** Moves `today` on and starts a new week if one is due. Never rejects. */
  refreshDay(): Promise<void>;
  /** Stores none twice, and clears their drafts. Rejects on failure, as the next three do. */
  save(...sets: SessionWithReps[]): Promise<void>;
  edit(session: SessionRef, edit: SessionEdit): Promise<void>;
  remove(session: SessionRef): Promise<void>;
  deleteAll(): Promise<void>;
  /** Adds what is missing here. Rejects only with nothing changed. */
  restore(backup: Backup): Promise<Restored>;
  /** Empty when the session has none, or they cannot be read. */
  readReps(sessionId: string): Promise<RepEvent[]>;
}

const differ = (challenges: Challenge[], others: Challenge[]) =>
  challenges.some((challenge, index) => challenge !== others[index]);

export const useHistory = create<HistoryState>((set, get) => {
  const inTurn = createTurns();
  /** What the last load could not read. */
  let unread: Place[] = [];
  let challengesUnsaved = false;

  function gaps(): Gaps {
    const { offered, running } = useDrafts.getState();
    return {
      unread: unread.filter(({ part }) => part === 'sessions').map(({ month }) => month ?? ''),
      unsaved: [...offered, ...running].map(({ session }) => session.day),
    };
  }

  function weekStartsOn(challenges: Challenge[]) {
    const inferred = unread.some(({ part }) => part === 'settings')
      ? weekStartIn(challenges)
      : null;
    return inferred ?? useSettings.getState().settings.weekStartsOn;
  }

  /** Nothing waits for this. If it fails, the next save or launch tries again. */
  function storeChallenges() {
    if (!challengesUnsaved) return;
    challengesUnsaved = false;
    sessionStore.saveChallenges(get().challenges).catch((error) => {
      noteFault('Challenges', error);
      challengesUnsaved = true;
    });
  }

  // Stored progress is a snapshot that `startDay` recounts, so a save never rewrites every week.
  function show(sessions: Session[], changedDay: Day) {
    const { challenges, today } = get();
    set({ sessions, challenges: rescoreWeek(challenges, sessions, changedDay, today, gaps()) });
  }

  function retarget(arrived: Session[]) {
    const { sessions, today } = get();
    const reopened = reopenTargets(get().challenges, arrived, today);
    const challenges = withThisWeek(reopened, sessions, today, weekStartsOn(reopened), gaps());
    challengesUnsaved ||= differ(challenges, get().challenges);
    set({ challenges });
  }

  function startDay(sessions: Session[], stored: Challenge[]) {
    const today = dayOf(new Date());
    const challenges = rollOver(stored, sessions, today, weekStartsOn(stored), gaps());
    set({ sessions, challenges, today, whole: gaps().unread.length === 0 });
    challengesUnsaved = differ(challenges, stored);
  }

  async function load() {
    const stored = await sessionStore.load();
    unread = stored.problems.filter(isUnread);
    useSettings.setState({ settings: stored.settings, unsaved: null });
    drafts.offerStored(stored.drafts, stored.sessions);
    startDay(stored.sessions, stored.challenges);
  }

  return {
    sessions: [],
    whole: true,
    challenges: [],
    today: dayOf(new Date()),

    load: inTurn(() => load().then(storeChallenges)),

    refreshDay: inTurn(async () => {
      if (dayOf(new Date()) === get().today) return;
      startDay(get().sessions, await sessionStore.getChallenges());
      storeChallenges();
    }),

    save: inTurn(async (...sets) => {
      const saved = await sessionStore.saveSessions(sets);
      for (const session of saved) show(withSession(get().sessions, session), session.day);
      await drafts.release(sets);
      retarget(saved);
      storeChallenges();
    }),

    edit: inTurn(async (ref, edit) => {
      const session = await sessionStore.updateSession(ref, edit);
      show(withSession(get().sessions, session), session.day);
    }),

    remove: inTurn(async (ref) => {
      await sessionStore.deleteSession(ref);
      const others = get().sessions.filter(({ id }) => id !== ref.id);
      show(others, ref.day);
    }),

    deleteAll: inTurn(async () => {
      drafts.forget();
      // Read again even after a failure, which may have removed some of it. The new week is
      // stored with its first save, so that no key is left now.
      await sessionStore.deleteAll().finally(load);
      removeSharedFiles();
    }),

    restore: inTurn((backup) =>
      restoreBackup(sessionStore, backup, get().today).finally(() => load().then(storeChallenges)),
    ),

    readReps: sessionStore.getRepEvents,
  };
});
