import { create } from 'zustand';
import { dayOf } from '@/lib/calendar/days';
import { sessionsBetween, withSession } from '@/lib/calendar/session-order';
import { rescoreWeek } from '@/lib/challenges/progress';
import { rollOver } from '@/lib/challenges/weeks';
import type { Challenge } from '@/lib/model/challenge';
import type { Day } from '@/lib/model/day';
import { countOf, type RepEvent, type Session, type SessionWithReps } from '@/lib/model/session';
import type { SessionEdit, SessionRef } from '@/lib/storage/session-store';
import { createTurns } from '@/lib/storage/turns';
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
  /** Sessions that an earlier run of the app left neither saved nor discarded. */
  drafts: SessionWithReps[];

  /** Reads the settings and the history. Never rejects. */
  load(): Promise<void>;
  /** Moves `today` on and starts a new week if one is due. Never rejects. */
  refreshDay(): Promise<void>;
  /** Rejects on failure, like `edit`, `remove` and `deleteAll`. Clears the session's draft. */
  save(workout: SessionWithReps): Promise<void>;
  edit(session: SessionRef, edit: SessionEdit): Promise<void>;
  remove(session: SessionRef): Promise<void>;
  deleteAll(): Promise<void>;
  /** Empty when the session has none, or they cannot be read. */
  readReps(sessionId: string): Promise<RepEvent[]>;
  /** Keeps a running session, to be offered at the next launch. Never rejects. */
  checkpoint(workout: SessionWithReps): Promise<void>;
  /** Forgets a discarded session's checkpoint. Never rejects. */
  clearDraft(sessionId: string): Promise<void>;
}

const ignoreFailure = () => {};

/** A draft outlives its session's save when the app is killed between the two writes. */
function isWorthOffering({ session: draft }: SessionWithReps, sessions: Session[]): boolean {
  const saved = sessionsBetween(sessions, draft.day, draft.day).find(({ id }) => id === draft.id);
  return countOf(draft) > 0 && (!saved || saved.activeSeconds < draft.activeSeconds);
}

export const useHistory = create<HistoryState>((set, get) => {
  const inTurn = createTurns();
  let challengesUnsaved = false;

  /** Nothing waits for this. If it fails, the next save or launch tries again. */
  function storeChallenges() {
    if (!challengesUnsaved) return;
    challengesUnsaved = false;
    sessionStore.saveChallenges(get().challenges).catch(() => (challengesUnsaved = true));
  }

  // Stored progress is a snapshot that `startDay` recounts, so a save never rewrites every week.
  function show(sessions: Session[], changedDay: Day) {
    const { challenges, today } = get();
    set({ sessions, challenges: rescoreWeek(challenges, sessions, changedDay, today) });
  }

  async function startDay(sessions: Session[]) {
    const stored = await sessionStore.getChallenges();
    const today = dayOf(new Date());
    const { weekStartsOn } = useSettings.getState().settings;
    const challenges = rollOver(stored, sessions, today, weekStartsOn);
    set({ sessions, challenges, today });
    challengesUnsaved = challenges.some((challenge, index) => challenge !== stored[index]);
  }

  async function load() {
    await useSettings.getState().load();
    const sessions = await sessionStore.listSessions();
    const drafts: SessionWithReps[] = [];
    for (const draft of await sessionStore.listDrafts()) {
      if (isWorthOffering(draft, sessions)) drafts.push(draft);
      else await clearDraft(draft.session.id);
    }
    await startDay(sessions);
    set({ drafts });
  }

  async function clearDraft(sessionId: string) {
    const { drafts } = get();
    const others = drafts.filter(({ session }) => session.id !== sessionId);
    if (others.length < drafts.length) set({ drafts: others });
    await sessionStore.deleteDraft(sessionId).catch(ignoreFailure);
  }

  return {
    sessions: [],
    whole: true,
    challenges: [],
    today: dayOf(new Date()),
    drafts: [],

    load: inTurn(() => load().then(storeChallenges)),

    refreshDay: inTurn(async () => {
      if (dayOf(new Date()) !== get().today) await startDay(get().sessions).then(storeChallenges);
    }),

    save: inTurn(async (workout) => {
      const session = await sessionStore.saveSession(workout);
      show(withSession(get().sessions, session), session.day);
      await clearDraft(session.id);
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
      // Read again even after a failure, which may have removed some of it. The new week is
      // stored with its first save, so that no key is left now.
      await sessionStore.deleteAll().finally(load);
    }),

    readReps: sessionStore.getRepEvents,
    checkpoint: inTurn((workout) => sessionStore.saveDraft(workout).catch(ignoreFailure)),
    clearDraft: inTurn(clearDraft),
  };
});
