import { monthOf, movedToDay } from '@/lib/calendar/days';
import type { Session, SessionWithReps } from '@/lib/model/session';
import { defaultSettings, type Settings } from '@/lib/model/settings';
import { mergeSettings } from '@/lib/model/settings-changes';
import { asStored } from './codec';
import { createDocuments, itemsOf, valueOf } from './documents';
import {
  challengeCodec,
  draftCodec,
  repCodec,
  sessionCodec,
  settingCodec,
  settingRowsOf,
} from './formats';
import {
  APP_PREFIX,
  CHALLENGES_KEY,
  DAMAGED_COPY_PREFIX,
  DRAFT_PREFIX,
  draftKey,
  MONTH_PREFIX,
  repsKey,
  SETTINGS_KEY,
} from './keys';
import {
  byMonth,
  findSession,
  idsIn,
  openMonth,
  putSessions,
  removeOtherCopies,
  removeSessions,
  sessionsIn,
} from './months';
import type { StorageProblem } from './problems';
import { createSerialQueue } from './serial-queue';
import type { KeyValueStorage, SessionRef, SessionStore, StoredData } from './session-store';
import { createYielder, inSlices } from './slices';
import { storableSet } from './storable';

interface Options {
  /** Where the rep events go, if not with the rest. */
  repStorage?: KeyValueStorage;
  /** The locale's, used until the user chooses. */
  weekStartsOn?: Settings['weekStartsOn'];
  onProblem?: (problem: StorageProblem) => void;
}

const problemsOf = (reads: { problem?: StorageProblem }[]) =>
  reads.flatMap(({ problem }) => problem ?? []);

const dayOfRef = ({ day }: SessionRef) => day;

async function removeAppKeys(storage: KeyValueStorage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
  // Sessions before their events, and a month's last key before its first.
  const months = keys.filter((key) => key.startsWith(MONTH_PREFIX));
  const others = keys.filter((key) => !key.startsWith(MONTH_PREFIX));
  if (keys.length > 0) await storage.multiRemove([...months.sort().reverse(), ...others]);
}

/** The store on AsyncStorage, or on anything with the same five calls. */
export function createSessionStore(
  storage: KeyValueStorage,
  { repStorage = storage, weekStartsOn = 1, onProblem = () => {} }: Options = {},
): SessionStore {
  const documents = createDocuments(storage, onProblem);
  const repDocuments = createDocuments(repStorage, onProblem);
  const queued = createSerialQueue();

  const openReps = (sessionId: string) => repDocuments.open(repsKey(sessionId), repCodec);
  const openChallenges = () => documents.open(CHALLENGES_KEY, challengeCodec);
  const openSettings = () => documents.open(SETTINGS_KEY, settingCodec);
  const settingsFrom = (chosen: Partial<Settings>[]): Settings =>
    Object.assign(defaultSettings(weekStartsOn), ...chosen);

  async function changeSettings(change: (chosen: Partial<Settings>) => Partial<Settings>) {
    const document = await openSettings();
    const chosen = asStored(change(Object.assign({}, ...document.items)), settingCodec);
    await document.write(settingRowsOf(chosen));
  }

  async function load(): Promise<StoredData> {
    const [listing, challenges, settings] = await Promise.all([
      documents.listKeys(),
      openChallenges(),
      openSettings(),
    ]);
    const [months, drafts] = await Promise.all([
      documents.openAll(listing.keys, MONTH_PREFIX, sessionCodec),
      documents.openAll(listing.keys, DRAFT_PREFIX, draftCodec),
    ]);
    const sessions = sessionsIn(months);
    // If this fails, the next load tries again.
    await removeOtherCopies(months, sessions).catch(() => {});
    return {
      sessions,
      drafts: itemsOf(drafts),
      challenges: challenges.items,
      settings: settingsFrom(settings.items),
      hasDamagedCopies: listing.keys.some((key) => key.startsWith(DAMAGED_COPY_PREFIX)),
      problems: problemsOf([listing, ...months, ...drafts, challenges, settings]),
    };
  }

  async function removeWithReps(sessions: readonly SessionRef[]) {
    for (const [name, refs] of byMonth(sessions, dayOfRef)) {
      const ids = refs.map(({ id }) => id);
      await removeSessions(await openMonth(documents, name), ids);
      // The sessions are gone by now. Events that stay behind are never read.
      await Promise.allSettled([repStorage.multiRemove(ids.map(repsKey))]);
    }
  }

  async function saveSessions(sets: readonly SessionWithReps[]) {
    const storable = sets.map(storableSet);
    const added: SessionRef[] = [];
    try {
      for (const [name, itsSets] of byMonth(storable, ({ session }) => session.day)) {
        const month = await openMonth(documents, name, itsSets.length);
        const sessions = itsSets.map(({ session }) => session);
        const held = idsIn(month);
        for (const session of sessions) if (!held.has(session.id)) added.push(session);

        const events = itsSets
          .filter(({ reps }) => reps.length > 0)
          .map(({ session, reps }): [string, string] => [
            repsKey(session.id),
            valueOf(reps, repCodec),
          ]);
        // The events first and the month last, so that a cut-off save leaves no half session.
        if (events.length > 0) await repStorage.multiSet(events);
        await putSessions(month, sessions);
      }
    } catch (error) {
      // What a failed save left would take room, and would come back after a Discard.
      await Promise.allSettled([removeWithReps(added)]);
      throw error;
    }
    return storable.map(({ session }) => session);
  }

  /** Adds it to its new month first, so that a move that is cut off loses nothing. */
  async function moveSession(session: Session, from: string) {
    const to = monthOf(session.day);
    async function undo() {
      if (!findSession(await openMonth(documents, from), session.id)) return;
      await removeSessions(await openMonth(documents, to), [session.id]);
    }
    try {
      await putSessions(await openMonth(documents, to, 1), [session]);
      await removeSessions(await openMonth(documents, from), [session.id]);
    } catch (error) {
      await Promise.allSettled([undo()]);
      throw error;
    }
  }

  return {
    load: queued(load),
    listSessions: queued(async () => {
      const { keys } = await documents.listKeys();
      return sessionsIn(await documents.openAll(keys, MONTH_PREFIX, sessionCodec));
    }),

    saveSession: queued(async (set) => (await saveSessions([set]))[0]),
    saveSessions: queued(saveSessions),

    updateSession: queued(async ({ id, day }, edit) => {
      const month = await openMonth(documents, monthOf(day));
      const before = findSession(month, id);
      if (!before) throw new Error('The session is not stored.');
      const moved = movedToDay(before, edit.day ?? before.day);
      const session = asStored({ ...moved, ...edit }, sessionCodec);
      if (monthOf(session.day) === monthOf(day)) await putSessions(month, [session]);
      else await moveSession(session, monthOf(day));
      return session;
    }),

    setVariation: queued(async (sessions, variation) => {
      const yieldIfDue = createYielder();
      for (const [name, refs] of byMonth(sessions, dayOfRef)) {
        const month = await openMonth(documents, name);
        const stored = refs.flatMap(({ id }) => findSession(month, id) ?? []);
        await putSessions(
          month,
          stored.map((session) => ({ ...session, variation })),
        );
        await yieldIfDue();
      }
    }),

    deleteSession: queued(async (session) => {
      // A leftover draft would offer the session again at the next launch.
      await storage.multiRemove([draftKey(session.id)]);
      await removeWithReps([session]);
    }),

    deleteAll: queued(async () => {
      for (const one of new Set([storage, repStorage])) await removeAppKeys(one);
    }),

    getRepEvents: queued(async (sessionId) => {
      const { items } = await openReps(sessionId);
      return items.map((rep, index) => ({ id: `${sessionId}:${index}`, sessionId, index, ...rep }));
    }),

    withReps: queued(async (sessions) => {
      const read = await inSlices(sessions, (slice) =>
        Promise.all(slice.map(({ id }) => openReps(id))),
      );
      const sets = read.map(({ items }, index) => ({ session: sessions[index], reps: items }));
      return { sets, problems: problemsOf(read) };
    }),

    getChallenges: queued(async () => (await openChallenges()).items),
    saveChallenges: queued(async (challenges) => (await openChallenges()).write(challenges)),

    getSettings: queued(async () => settingsFrom((await openSettings()).items)),
    setSettings: queued((changes) => changeSettings((chosen) => mergeSettings(chosen, changes))),
    fillSettings: queued((settings) => changeSettings((chosen) => mergeSettings(settings, chosen))),

    listDrafts: queued(async () => {
      const { keys } = await documents.listKeys();
      return itemsOf(await documents.openAll(keys, DRAFT_PREFIX, draftCodec));
    }),

    // Not read first: only the running set has this id, and checkpoints come during a set.
    saveDraft: queued(({ unconfirmed, ...set }) => {
      const draft = { ...storableSet(set), unconfirmed };
      return storage.setItem(draftKey(set.session.id), valueOf([draft], draftCodec));
    }),

    deleteDraft: queued((sessionId) => storage.multiRemove([draftKey(sessionId)])),
  };
}
