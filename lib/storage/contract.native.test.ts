import AsyncStorage from '@react-native-async-storage/async-storage';
import { challengesOver, makeSet } from '@/testing/history-generator';
import { defaultSettings } from '@/lib/model/settings';
import { readSets } from '@/testing/read-sessions';
import { sparingIosManifest } from './ios-manifest';
import { createSessionStore } from './key-value-store';
import { memoryStorage } from './memory-storage';

const december = makeSet({ day: '2026-12-31', reps: 12 });
const monday = makeSet({ day: '2027-01-04', reps: 20, exercise: 'squat', targetReps: 25 });
const tuesday = makeSet({ day: '2027-01-05', reps: 8, note: 'a "b",\n],[ \\ <i>💪🏽</i>' });

describe.each([
  ['AsyncStorage', () => AsyncStorage],
  ['AsyncStorage as on iOS', () => sparingIosManifest(AsyncStorage)],
  ['memory', () => memoryStorage()],
])('a SessionStore on %s', (_name, openStorage) => {
  let storage;
  let store;
  beforeEach(async () => {
    await AsyncStorage.clear();
    storage = openStorage();
    store = createSessionStore(storage, { weekStartsOn: 0 });
  });

  test('starts empty, with default settings, and writes nothing by reading', async () => {
    expect(await store.listSessions()).toEqual([]);
    expect(await store.getChallenges()).toEqual([]);
    expect(await store.listDrafts()).toEqual([]);
    expect(await store.getRepEvents('none')).toEqual([]);
    expect(await store.getSettings()).toEqual({
      hapticsOn: true,
      soundOn: true,
      spokenCountOn: false,
      severalSets: false,
      lenientCount: false,
      lenientHintShown: false,
      countdownSec: 5,
      weekStartsOn: 0,
      cameraFacing: 'front',
      targets: {},
      variation: 'full',
      restSec: 0,
      goals: {},
      lastBackup: null,
      offlineNoticeShown: false,
    });
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('gives back what was saved, newest first, also after a restart', async () => {
    for (const set of [monday, december, tuesday]) await store.saveSession(set);
    expect(await readSets(createSessionStore(storage))).toEqual([tuesday, monday, december]);
  });

  test('rounds rep events, numbers them, and drops one that is not a number', async () => {
    const reps = [
      { tSeconds: 1.23456, minAngle: 81.26, durationSec: 0.999 },
      { tSeconds: 2, minAngle: NaN, durationSec: 1 },
    ];
    await store.saveSession({ ...monday, reps });
    const { id } = monday.session;
    expect(await store.getRepEvents(id)).toEqual([
      { id: `${id}:0`, sessionId: id, index: 0, tSeconds: 1.23, minAngle: 81.3, durationSec: 1 },
    ]);
  });

  test('stores the same id once, as last saved', async () => {
    const longer = makeSet({ ...monday.session, reps: 22 });
    await Promise.all([monday, monday, longer].map(store.saveSession));
    expect(await readSets(store)).toEqual([longer]);
  });

  test('loses none of many calls made at once', async () => {
    const many = Array.from({ length: 20 }, () => makeSet({ day: '2027-01-04', reps: 1 }));
    await Promise.all([...many.map(store.saveSession), store.deleteSession(many[0].session)]);
    expect(await store.listSessions()).toHaveLength(19);
  });

  test('edits only the given fields', async () => {
    await store.saveSession(monday);
    await store.updateSession(monday.session, { note: 'Easy' });
    const session = await store.updateSession(monday.session, { manualAdjust: -3 });
    expect(session).toEqual({ ...monday.session, note: 'Easy', manualAdjust: -3 });
    expect(await readSets(store)).toEqual([{ session, reps: monday.reps }]);
  });

  test('moves a session to another month, with its clock time and its reps', async () => {
    const set = makeSet({ day: '2027-01-04', reps: 3, startedAt: '2027-01-04T07:30:00.000Z' });
    await store.saveSessions([set, december]);
    const session = await store.updateSession(set.session, { day: '2026-06-30' });
    expect(session).toMatchObject({ day: '2026-06-30', startedAt: '2026-06-30T07:30:00.000Z' });
    expect(await readSets(store)).toEqual([december, { session, reps: set.reps }]);
  });

  test('gives only the named sessions a variation', async () => {
    await store.saveSessions([december, monday, tuesday]);
    await store.setVariation([december.session, tuesday.session], 'knees');
    const variations = (await store.listSessions()).map(({ variation }) => variation);
    expect(variations).toEqual(['knees', 'full', 'knees']);
  });

  test('deletes a session with its rep events, and no edit brings it back', async () => {
    await store.saveSession(monday);
    await store.saveSession(tuesday);
    await store.deleteSession(monday.session);
    await store.deleteSession(monday.session);
    await expect(store.updateSession(monday.session, { note: 'x' })).rejects.toThrow('not stored');
    expect(await store.getRepEvents(monday.session.id)).toEqual([]);
    expect(await readSets(store)).toEqual([tuesday]);
  });

  test.each([{ reps: -1 }, { reps: NaN }, { day: '2027-02-30' }, { note: 'x'.repeat(2e6) }])(
    'refuses a session that it could not read back (%#)',
    async (bad) => {
      const set = { ...monday, session: { ...monday.session, ...bad } };
      await expect(store.saveSession(set)).rejects.toThrow('not valid');
      expect(await storage.getAllKeys()).toEqual([]);
    },
  );

  test('keeps challenges', async () => {
    const challenges = challengesOver([tuesday, december]);
    expect(challenges).toHaveLength(6);
    await store.saveChallenges(challenges);
    expect(await store.getChallenges()).toEqual(challenges);
  });

  test('keeps changed settings, and follows the locale until a week start is chosen', async () => {
    await store.setSettings({ soundOn: false, targets: { pushup: { full: 30 } } });
    await store.setSettings({ countdownSec: 0, targets: { pushup: { knees: null } } });
    expect(await createSessionStore(storage, { weekStartsOn: 1 }).getSettings()).toEqual({
      ...defaultSettings(1),
      soundOn: false,
      countdownSec: 0,
      targets: { pushup: { full: 30, knees: null } },
    });
  });

  test('keeps the latest draft of each session, apart from the history', async () => {
    await store.saveDraft(makeSet({ ...monday.session, reps: 3 }));
    await store.saveDraft(monday);
    await store.saveDraft(tuesday);
    await store.deleteDraft(tuesday.session.id);
    expect(await store.listDrafts()).toEqual([monday]);
    expect(await store.listSessions()).toEqual([]);
  });

  test('deleteAll clears every key of the app, and no other', async () => {
    await storage.setItem('someone-else', 'kept');
    await storage.setItem('repcounter:sessions:2020-01', 'corrupt');
    await storage.setItem('repcounter:sessions:2020-02', '{"format":99}');
    await store.listSessions();
    await store.saveSession(monday);
    await store.saveDraft(tuesday);
    await store.setSettings({ soundOn: false });
    await store.saveChallenges(challengesOver([monday]));
    expect(await storage.getAllKeys()).toContain('repcounter:aside:sessions:2020-01:1');

    await store.deleteAll();
    expect(await storage.getAllKeys()).toEqual(['someone-else']);
  });
});

test('on iOS, rep events and drafts are too long to go into the manifest', async () => {
  const entries = new Map();
  const store = createSessionStore(sparingIosManifest(memoryStorage(entries)));
  await store.saveSession(monday);
  await store.saveDraft(tuesday);
  const inManifest = [...entries].filter(([, value]) => value.length <= 1024);
  expect(inManifest.map(([key]) => key)).toEqual(['repcounter:sessions:2027-01']);
});

test('rep events can have a storage of their own, which deletes reach too', async () => {
  const [main, reps] = [new Map(), new Map()];
  const store = createSessionStore(memoryStorage(main), { repStorage: memoryStorage(reps) });
  await store.saveSessions([monday, tuesday]);
  expect(await readSets(store)).toEqual([tuesday, monday]);
  expect([main.size, reps.size]).toEqual([1, 2]);
  await store.deleteSession(monday.session);
  expect(reps.size).toBe(1);
  await store.deleteAll();
  expect([main.size, reps.size]).toEqual([0, 0]);
});
