import { defaultSettings, type Settings } from '@/lib/model/settings';
import { asStored, printDocument } from './document';
import {
  APP_PREFIX,
  CHALLENGES_KEY,
  DRAFT_PREFIX,
  draftKey,
  MONTH_PREFIX,
  repsKey,
  SETTINGS_KEY,
} from './keys';
import { dropSession, openMonthOf, putSession, readAllSessions } from './months';
import { challengeRows, draftRows, repRows, sessionRows, settingRows, storableReps } from './rows';
import type { KeyValueStorage, SessionStore, StorageProblem } from './session-store';
import { createShelf } from './shelf';
import { createTurns } from './turns';

interface Options {
  /** The locale's, used until the user chooses. */
  weekStartsOn?: Settings['weekStartsOn'];
  onProblem?: (problem: StorageProblem) => void;
}

/** The store on AsyncStorage, or on anything with the same four calls. */
export function createSessionStore(
  storage: KeyValueStorage,
  { weekStartsOn = 1, onProblem = () => {} }: Options = {},
): SessionStore {
  const shelf = createShelf(storage, onProblem);
  const inTurn = createTurns();
  let challengesUnread = false;

  return {
    listSessions: inTurn(() => readAllSessions(shelf)),

    saveSession: inTurn(async (workout) => {
      const session = asStored(workout.session, sessionRows);
      // The events first and the month last, so that a cut-off save leaves no half session.
      const events = await shelf.open(repsKey(session.id), repRows);
      if (workout.reps.length > 0 || events.exists) await events.write(storableReps(workout.reps));
      await putSession(await openMonthOf(shelf, session), session);
      return session;
    }),

    updateSession: inTurn(async (ref, edit) => {
      const month = await openMonthOf(shelf, ref);
      const before = month.holding
        .flatMap(({ items }) => items)
        .findLast(({ id }) => id === ref.id);
      if (!before) throw new Error('The session is not stored.');
      const session = asStored({ ...before, ...edit }, sessionRows);
      await putSession(month, session);
      return session;
    }),

    deleteSession: inTurn(async (ref) => {
      // A leftover draft would offer the session again at the next launch.
      await storage.multiRemove([draftKey(ref.id)]);
      await dropSession(await openMonthOf(shelf, ref), ref.id);
      // The session is gone by now. Events that stay behind are never read.
      await storage.multiRemove([repsKey(ref.id)]).catch(() => {});
    }),

    deleteAll: inTurn(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(APP_PREFIX));
      // Sessions before their events, and a month's last key before its first.
      const months = keys.filter((key) => key.startsWith(MONTH_PREFIX));
      const others = keys.filter((key) => !key.startsWith(MONTH_PREFIX));
      if (keys.length > 0) await storage.multiRemove([...months.sort().reverse(), ...others]);
      challengesUnread = false;
    }),

    getRepEvents: inTurn(async (sessionId) => {
      const { items } = await shelf.open(repsKey(sessionId), repRows);
      return items.map((rep, index) => ({ id: `${sessionId}:${index}`, sessionId, index, ...rep }));
    }),

    getChallenges: inTurn(async () => {
      const { items, locked } = await shelf.open(CHALLENGES_KEY, challengeRows);
      challengesUnread = locked;
      return items;
    }),

    saveChallenges: inTurn(async (challenges) => {
      // The caller's list grew from an empty one, even if the key can be read by now.
      if (challengesUnread) throw new Error('The stored challenges have not been read.');
      const slot = await shelf.open(CHALLENGES_KEY, challengeRows);
      await slot.write(challenges);
    }),

    getSettings: inTurn(async () => {
      const { items } = await shelf.open(SETTINGS_KEY, settingRows);
      return Object.assign(defaultSettings(weekStartsOn), ...items);
    }),

    setSettings: inTurn(async (changes) => {
      const slot = await shelf.open(SETTINGS_KEY, settingRows);
      const chosen = Object.assign({}, ...slot.items, asStored(changes, settingRows));
      await slot.write(Object.entries(chosen).map(([name, value]) => ({ [name]: value })));
    }),

    listDrafts: inTurn(() => shelf.readAll(DRAFT_PREFIX, draftRows)),

    // Not read first: only the running session has this id, and checkpoints come during a set.
    saveDraft: inTurn((workout) => {
      const session = asStored(workout.session, sessionRows);
      const text = printDocument([{ session, reps: workout.reps }], draftRows);
      return storage.setItem(draftKey(session.id), text);
    }),

    deleteDraft: inTurn((sessionId) => storage.multiRemove([draftKey(sessionId)])),
  };
}
