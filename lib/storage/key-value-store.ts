import { monthOf } from '@/lib/calendar/days';
import type { Challenge } from '@/lib/model/challenge';
import type { SessionWithReps } from '@/lib/model/session';
import { defaultSettings, type Settings } from '@/lib/model/settings';
import {
  APP_PREFIX,
  ASIDE_PREFIX,
  CHALLENGES_KEY,
  DRAFT_PREFIX,
  draftKey,
  MONTH_PREFIX,
  repsKey,
  SETTINGS_KEY,
} from './keys';
import { asStored } from './kind';
import { challengeKind, repKind, sessionKind, setKind, settingKind, settingRowsOf } from './kinds';
import { byMonth, dropSession, findSession, openMonth, putSessions, sessionsIn } from './months';
import type { StorageProblem } from './problems';
import type { KeyValueStorage, SessionStore, StoredData } from './session-store';
import { createShelf, itemsOf, valueOf, type Slot } from './shelf';
import { SilenceError } from './silence';
import { inSlices } from './slices';
import { storableSet } from './storable';
import { createTurns } from './turns';

interface Options {
  /** The locale's, used until the user chooses. */
  weekStartsOn?: Settings['weekStartsOn'];
  onProblem?: (problem: StorageProblem) => void;
}

const problemsOf = (reads: { problem?: StorageProblem }[]) =>
  reads.flatMap(({ problem }) => problem ?? []);

/** The store on AsyncStorage, or on anything with the same five calls. */
export function createSessionStore(
  storage: KeyValueStorage,
  { weekStartsOn = 1, onProblem = () => {} }: Options = {},
): SessionStore {
  const shelf = createShelf(storage, onProblem);
  const inTurn = createTurns();
  /** Why the caller has not been given the stored challenges. */
  let challengesLock: unknown;

  const openChallenges = () => shelf.open(CHALLENGES_KEY, challengeKind);

  async function takeChallenges() {
    const slot = await openChallenges();
    challengesLock = slot.lock;
    return slot;
  }

  const openSettings = () => shelf.open(SETTINGS_KEY, settingKind);
  const settingsFrom = (chosen: Partial<Settings>[]): Settings =>
    Object.assign(defaultSettings(weekStartsOn), ...chosen);

  async function changeSettings(change: (chosen: Partial<Settings>) => Partial<Settings>) {
    const slot = await openSettings();
    const chosen = asStored(change(Object.assign({}, ...slot.items)), settingKind);
    await slot.write(settingRowsOf(chosen));
  }

  async function readAll(challengesRead: Promise<Slot<Challenge>>): Promise<StoredData> {
    const [listing, challenges, settings] = await Promise.all([
      shelf.listKeys(),
      challengesRead,
      openSettings(),
    ]);
    const [months, drafts] = await Promise.all([
      shelf.openAll(listing.keys, MONTH_PREFIX, sessionKind),
      shelf.openAll(listing.keys, DRAFT_PREFIX, setKind),
    ]);
    return {
      sessions: sessionsIn(months),
      drafts: itemsOf(drafts),
      challenges: challenges.items,
      settings: settingsFrom(settings.items),
      hasSetAside: listing.keys.some((key) => key.startsWith(ASIDE_PREFIX)),
      problems: problemsOf([listing, ...months, ...drafts, challenges, settings]),
    };
  }

  async function saveInMonth(month: string, sets: SessionWithReps[]) {
    const slots = await openMonth(shelf, month, sets.length);
    const events = sets
      .filter(({ reps }) => reps.length > 0)
      .map(({ session, reps }): [string, string] => [repsKey(session.id), valueOf(reps, repKind)]);
    try {
      // The events first and the month last, so that a cut-off save leaves no half session.
      if (events.length > 0) await storage.multiSet(events);
      await putSessions(
        slots,
        sets.map(({ session }) => session),
      );
    } catch (error) {
      // An unanswered write may yet store the sessions, which then need their events.
      if (!(error instanceof SilenceError))
        await Promise.allSettled([dropStrayEvents(month, sets)]);
      throw error;
    }
  }

  /** After a failed save, they would take the last room in a full store. */
  async function dropStrayEvents(month: string, sets: SessionWithReps[]) {
    const slots = await openMonth(shelf, month);
    const stray = sets.map(({ session }) => session.id).filter((id) => !findSession(slots, id));
    if (stray.length > 0) await storage.multiRemove(stray.map(repsKey));
  }

  async function saveSessions(sets: readonly SessionWithReps[]) {
    const storable = sets.map(storableSet);
    for (const [month, itsSets] of byMonth(storable)) await saveInMonth(month, itsSets);
    return storable.map(({ session }) => session);
  }

  return {
    load: inTurn(() => readAll(takeChallenges())),
    inspect: inTurn(() => readAll(openChallenges())),

    listSessions: inTurn(async () => {
      const { keys } = await shelf.listKeys();
      return sessionsIn(await shelf.openAll(keys, MONTH_PREFIX, sessionKind));
    }),

    saveSession: inTurn(async (set) => (await saveSessions([set]))[0]),
    saveSessions: inTurn(saveSessions),

    updateSession: inTurn(async ({ id, day }, edit) => {
      const month = await openMonth(shelf, monthOf(day));
      const before = findSession(month, id);
      if (!before) throw new Error('The session is not stored.');
      const session = asStored({ ...before, ...edit }, sessionKind);
      await putSessions(month, [session]);
      return session;
    }),

    deleteSession: inTurn(async ({ id, day }) => {
      // A leftover draft would offer the session again at the next launch.
      await storage.multiRemove([draftKey(id)]);
      await dropSession(await openMonth(shelf, monthOf(day)), id);
      // The session is gone by now. Events that stay behind are never read.
      await Promise.allSettled([storage.multiRemove([repsKey(id)])]);
    }),

    deleteAll: inTurn(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
      // Sessions before their events, and a month's last key before its first.
      const months = keys.filter((key) => key.startsWith(MONTH_PREFIX));
      const others = keys.filter((key) => !key.startsWith(MONTH_PREFIX));
      if (keys.length > 0) await storage.multiRemove([...months.sort().reverse(), ...others]);
      challengesLock = undefined;
    }),

    getRepEvents: inTurn(async (sessionId) => {
      const { items } = await shelf.open(repsKey(sessionId), repKind);
      return items.map((rep, index) => ({ id: `${sessionId}:${index}`, sessionId, index, ...rep }));
    }),

    withReps: inTurn(async (sessions) => {
      const slots = await inSlices(sessions, (slice) =>
        Promise.all(slice.map(({ id }) => shelf.open(repsKey(id), repKind))),
      );
      const sets = slots.map(({ items }, index) => ({ session: sessions[index], reps: items }));
      return { sets, problems: problemsOf(slots) };
    }),

    getChallenges: inTurn(async () => (await takeChallenges()).items),

    saveChallenges: inTurn(async (challenges) => {
      // The caller's list grew from an empty one, even if the key can be read by now.
      if (challengesLock) throw challengesLock;
      await (await openChallenges()).write(challenges);
    }),

    getSettings: inTurn(async () => settingsFrom((await openSettings()).items)),
    setSettings: inTurn((changes) => changeSettings((chosen) => ({ ...chosen, ...changes }))),
    fillSettings: inTurn((settings) => changeSettings((chosen) => ({ ...settings, ...chosen }))),

    listDrafts: inTurn(async () => {
      const { keys } = await shelf.listKeys();
      return itemsOf(await shelf.openAll(keys, DRAFT_PREFIX, setKind));
    }),

    // Not read first: only the running set has this id, and checkpoints come during a set.
    saveDraft: inTurn((set) =>
      storage.setItem(draftKey(set.session.id), valueOf([storableSet(set)], setKind)),
    ),

    deleteDraft: inTurn((sessionId) => storage.multiRemove([draftKey(sessionId)])),
  };
}
