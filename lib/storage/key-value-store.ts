import { monthOf, movedToDay } from '@/lib/calendar/days';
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
import { asStored } from './codec';
import {
  challengeCodec,
  draftCodec,
  repCodec,
  sessionCodec,
  settingCodec,
  settingRowsOf,
} from './formats';
import { byMonth, dropSession, findSession, openMonth, putSessions, sessionsIn } from './months';
import type { StorageProblem } from './problems';
import type { KeyValueStorage, SessionStore, StoredData } from './session-store';
import { createShelf, itemsOf, valueOf, type Slot } from './shelf';
import { SilenceError } from './silence';
import { createYielder, inSlices } from './slices';
import { storableSet } from './storable';
import { createSerialQueue } from './serial-queue';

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
  const queued = createSerialQueue();
  /** Why the caller has not been given the stored challenges. */
  let challengesLock: unknown;

  const openChallenges = () => shelf.open(CHALLENGES_KEY, challengeCodec);

  async function takeChallenges() {
    const slot = await openChallenges();
    challengesLock = slot.lock;
    return slot;
  }

  const openSettings = () => shelf.open(SETTINGS_KEY, settingCodec);
  const settingsFrom = (chosen: Partial<Settings>[]): Settings =>
    Object.assign(defaultSettings(weekStartsOn), ...chosen);

  async function changeSettings(change: (chosen: Partial<Settings>) => Partial<Settings>) {
    const slot = await openSettings();
    const chosen = asStored(change(Object.assign({}, ...slot.items)), settingCodec);
    await slot.write(settingRowsOf(chosen));
  }

  async function readAll(challengesRead: Promise<Slot<Challenge>>): Promise<StoredData> {
    const [listing, challenges, settings] = await Promise.all([
      shelf.listKeys(),
      challengesRead,
      openSettings(),
    ]);
    const [months, drafts] = await Promise.all([
      shelf.openAll(listing.keys, MONTH_PREFIX, sessionCodec),
      shelf.openAll(listing.keys, DRAFT_PREFIX, draftCodec),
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
      .map(({ session, reps }): [string, string] => [repsKey(session.id), valueOf(reps, repCodec)]);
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
    for (const [month, itsSets] of byMonth(storable, ({ session }) => session.day))
      await saveInMonth(month, itsSets);
    return storable.map(({ session }) => session);
  }

  return {
    load: queued(() => readAll(takeChallenges())),
    inspect: queued(() => readAll(openChallenges())),

    listSessions: queued(async () => {
      const { keys } = await shelf.listKeys();
      return sessionsIn(await shelf.openAll(keys, MONTH_PREFIX, sessionCodec));
    }),

    saveSession: queued(async (set) => (await saveSessions([set]))[0]),
    saveSessions: queued(saveSessions),

    updateSession: queued(async ({ id, day }, edit) => {
      const month = await openMonth(shelf, monthOf(day));
      const before = findSession(month, id);
      if (!before) throw new Error('The session is not stored.');
      const session = asStored({ ...movedToDay(before, edit.day ?? day), ...edit }, sessionCodec);
      if (monthOf(session.day) === monthOf(day)) {
        await putSessions(month, [session]);
      } else {
        // Added before it is removed, so that a cut-off move loses nothing.
        await putSessions(await openMonth(shelf, monthOf(session.day), 1), [session]);
        await dropSession(month, id);
      }
      return session;
    }),

    setVariation: queued(async (sessions, variation) => {
      const yieldIfDue = createYielder();
      for (const [name, refs] of byMonth(sessions, ({ day }) => day)) {
        const month = await openMonth(shelf, name);
        const stored = refs.flatMap(({ id }) => findSession(month, id) ?? []);
        await putSessions(
          month,
          stored.map((session) => ({ ...session, variation })),
        );
        await yieldIfDue();
      }
    }),

    deleteSession: queued(async ({ id, day }) => {
      // A leftover draft would offer the session again at the next launch.
      await storage.multiRemove([draftKey(id)]);
      await dropSession(await openMonth(shelf, monthOf(day)), id);
      // The session is gone by now. Events that stay behind are never read.
      await Promise.allSettled([storage.multiRemove([repsKey(id)])]);
    }),

    deleteAll: queued(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
      // Sessions before their events, and a month's last key before its first.
      const months = keys.filter((key) => key.startsWith(MONTH_PREFIX));
      const others = keys.filter((key) => !key.startsWith(MONTH_PREFIX));
      if (keys.length > 0) await storage.multiRemove([...months.sort().reverse(), ...others]);
      challengesLock = undefined;
    }),

    getRepEvents: queued(async (sessionId) => {
      const { items } = await shelf.open(repsKey(sessionId), repCodec);
      return items.map((rep, index) => ({ id: `${sessionId}:${index}`, sessionId, index, ...rep }));
    }),

    withReps: queued(async (sessions) => {
      const slots = await inSlices(sessions, (slice) =>
        Promise.all(slice.map(({ id }) => shelf.open(repsKey(id), repCodec))),
      );
      const sets = slots.map(({ items }, index) => ({ session: sessions[index], reps: items }));
      return { sets, problems: problemsOf(slots) };
    }),

    getChallenges: queued(async () => (await takeChallenges()).items),

    saveChallenges: queued(async (challenges) => {
      // The caller's list grew from an empty one, even if the key can be read by now.
      if (challengesLock) throw challengesLock;
      await (await openChallenges()).write(challenges);
    }),

    getSettings: queued(async () => settingsFrom((await openSettings()).items)),
    setSettings: queued((changes) => changeSettings((chosen) => ({ ...chosen, ...changes }))),
    fillSettings: queued((settings) => changeSettings((chosen) => ({ ...settings, ...chosen }))),

    listDrafts: queued(async () => {
      const { keys } = await shelf.listKeys();
      return itemsOf(await shelf.openAll(keys, DRAFT_PREFIX, draftCodec));
    }),

    // Not read first: only the running set has this id, and checkpoints come during a set.
    saveDraft: queued(({ unconfirmed, ...set }) =>
      storage.setItem(
        draftKey(set.session.id),
        valueOf([{ ...storableSet(set), unconfirmed }], draftCodec),
      ),
    ),

    deleteDraft: queued((sessionId) => storage.multiRemove([draftKey(sessionId)])),
  };
}
