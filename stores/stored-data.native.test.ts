// The stores on failing storage, across restarts.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { challengesOn } from '@/lib/challenges/progress';
import { lastFault } from '@/lib/diagnostics/last-fault';
import { describeAwaited, describeProblems, saveRemedy } from '@/lib/storage/wording';
import { makeSet } from '@/testing/history-generator';
import { useChallenges } from './challenges';
import { drafts, useDrafts } from './drafts';
import { useHistory } from './history';
import { refreshToday } from './now';
import { forgetSettings, useSettings } from './settings';
import { sessionStore, useStorageProblems } from './storage';
import { storedData } from './stored-data';

const MONTH = 'repcounter:sessions:2027-01';
const CHALLENGES = 'repcounter:challenges';
const history = useHistory.getState;
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(1000 * seconds);
// 4 January 2027 is a Monday.
const jan = (date) => `2027-01-${String(date).padStart(2, '0')}`;
const set = (date, reps) => makeSet({ day: jan(date), reps });
const week = (date) => challengesOn(useChallenges.getState().challenges, jan(date));
const told = () => describeProblems(useStorageProblems.getState().found);
const awaited = () => describeAwaited(useStorageProblems.getState().awaited);

const working = Object.fromEntries(
  ['getItem', 'setItem', 'multiRemove'].map((name) => [
    name,
    AsyncStorage[name].getMockImplementation(),
  ]),
);
const repair = () =>
  Object.keys(working).forEach((name) => AsyncStorage[name].mockImplementation(working[name]));
const fail = (name, prefix = '') =>
  AsyncStorage[name].mockImplementation((key, ...rest) =>
    String(key).startsWith(prefix)
      ? Promise.reject(new Error('Failed'))
      : working[name](key, ...rest),
  );

async function launchOn(date, unreadable?) {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(2027, 0, date, 12));
  drafts.forget();
  forgetSettings();
  useStorageProblems.setState(useStorageProblems.getInitialState());
  repair();
  if (unreadable) fail('getItem', unreadable);
  await storedData.load();
  await pass();
}

async function midnightTo(date) {
  jest.setSystemTime(new Date(2027, 0, date));
  refreshToday();
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  repair();
  await AsyncStorage.clear();
  await sessionStore.setSettings({ weekStartsOn: 1 });
  await launchOn(4);
});

describe('next week’s target', () => {
  test('is put right after a launch that could not read last week', async () => {
    await history().save(set(5, 65));
    await launchOn(11, MONTH);
    await launchOn(11);
    expect(week(11)[0]).toMatchObject({ target: 72 });
  });

  test('counts a set of Sunday that is saved from Monday’s offer, and a later edit', async () => {
    await history().save(set(5, 45));
    const sunday = set(10, 25);
    await sessionStore.saveDraft(sunday);
    await launchOn(11);
    await history().save(...useDrafts.getState().offered);
    expect(week(11)[0].target).toBe(77);

    await history().edit(sunday.session, { manualAdjust: 10 });
    await pass();
    await launchOn(18);
    expect(week(11)[0].target).toBe(88);
  });

  test('counts such a set even if the app is killed as it is saved', async () => {
    const sunday = set(10, 70);
    await sessionStore.saveDraft(sunday);
    await launchOn(11);
    await sessionStore.saveSession(sunday);
    await launchOn(11);
    expect(week(11)[0].target).toBe(77);
  });

  test('counts the sets of an import that took two runs', async () => {
    await launchOn(11);
    const sets = [set(11, 5), makeSet({ day: '2026-12-31', reps: 1 }), set(5, 80)];
    const file = {
      exportedAt: new Date().toISOString(),
      whole: true,
      challenges: [],
      settings: {},
    };
    await storedData.restore({ ...file, sets: sets.slice(0, 2) });
    await storedData.restore({ ...file, sets });
    expect(week(11)[0].target).toBe(88);
  });

  test('counts a set that runs over midnight', async () => {
    await history().save(set(5, 45));
    await midnightTo(11);
    await history().save(set(10, 25));
    await pass();
    await launchOn(11);
    expect(week(11)[0].target).toBe(77);
  });
});

test('unread settings do not change the length of the week', async () => {
  // The test locale's own week starts on Sunday.
  await launchOn(11, 'repcounter:settings');
  await launchOn(11);
  expect(week(11)[0]).toMatchObject({ weekStart: jan(11), weekEnd: jan(17) });
});

test('challenges that lost their end are made whole again', async () => {
  await history().save(makeSet({ day: jan(5), reps: 100, exercise: 'squat' }));
  await launchOn(11);
  const before = useChallenges.getState().challenges;
  await AsyncStorage.setItem(CHALLENGES, (await AsyncStorage.getItem(CHALLENGES)).slice(0, -150));
  await launchOn(11);
  expect(told()).toMatch(/your challenges was damaged/);
  expect(await sessionStore.getChallenges()).toEqual(before);
  expect(week(11).map(({ target }) => target)).toEqual([50, 110, 3]);
});

test('an unread month decides nothing, and the remedy is a restart', async () => {
  const done = set(5, 65);
  await history().save(done);
  await launchOn(11, MONTH);
  expect(history().whole).toBe(false);
  expect(week(4).map(({ status }) => status)).not.toContain('missed');
  expect(awaited()).toMatch(/read your sets of January 2027/);
  expect(await history().save(set(11, 5)).catch(saveRemedy)).toMatch(/restart the app/);
  expect(await history().edit(done.session, { note: 'x' }).catch(saveRemedy)).toMatch(/restart/);

  await launchOn(11);
  expect(history().whole).toBe(true);
  expect(week(4).map(({ status }) => status)).toEqual(['completed', 'missed', 'missed']);
  fail('setItem');
  expect(await history().save(set(11, 5)).catch(saveRemedy)).toMatch(/Free some storage/);
});

test.each([
  [() => '{oops', /sets of January 2027 was damaged. Those sets are lost/],
  [(text) => text.slice(0, -20), /January 2027 was damaged. 1 set could be rescued.*lost/],
])('a garbled month is named, with what was lost (%#)', async (garble, message) => {
  await history().save(set(4, 5), set(4, 6));
  await AsyncStorage.setItem(MONTH, garble(await AsyncStorage.getItem(MONTH)));
  await launchOn(5);
  expect(told()).toMatch(message);
});

describe('checkpoints', () => {
  const first = set(4, 1);
  const offered = () => useDrafts.getState().offered;

  test('one that failed is written once there is room, with no further rep', async () => {
    const later = makeSet({ ...first.session, reps: 4 });
    drafts.keep([first]);
    await pass();
    fail('setItem');
    drafts.keep([later]);
    await pass(10);
    expect(useDrafts.getState().stored).toBe(false);

    repair();
    await pass(3);
    expect(useDrafts.getState().stored).toBe(true);
    await launchOn(4);
    expect(offered()).toEqual([later]);
  });

  test('only the set that changed is written, and one taken out is removed', async () => {
    const [second, third] = [set(5, 2), set(6, 3)];
    drafts.keep([first, second]);
    await pass();
    AsyncStorage.setItem.mockClear();
    drafts.keep([first, third]);
    await pass();
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
    await launchOn(6);
    expect(offered()).toEqual([first, third]);
  });

  test('one that never reached storage is still offered after a crash', async () => {
    fail('setItem');
    drafts.keep([first]);
    await storedData.load();
    expect(offered()).toEqual([]);
    drafts.offerBack();
    await storedData.load();
    expect(offered()).toEqual([first]);
  });

  test('a retry brings back no set that was saved or wiped meanwhile', async () => {
    for (const end of [() => history().save(first), () => storedData.deleteAll()]) {
      fail('setItem', 'repcounter:draft');
      drafts.keep([first]);
      await pass();
      await end();
      repair();
      await pass(10);
      expect(await sessionStore.listDrafts()).toEqual([]);
    }
  });

  test('a discard that storage refuses is announced, and tried until it works', async () => {
    drafts.keep([first]);
    await pass();
    fail('multiRemove');
    await drafts.discard();
    expect(useDrafts.getState().discardFailed).toBe(true);
    await storedData.load();
    expect(offered()).toEqual([]);

    repair();
    await pass(3);
    expect(await sessionStore.listDrafts()).toEqual([]);
  });

  test('the sets of a workout are saved all or none, and once', async () => {
    const sets = [first, set(4, 2), set(4, 3)];
    fail('setItem', MONTH);
    await expect(history().save(...sets)).rejects.toThrow();
    expect(await sessionStore.listSessions()).toEqual([]);
    repair();
    await history().save(...sets);
    await history().save(...sets);
    expect(history().sessions).toHaveLength(3);
    expect(await sessionStore.listSessions()).toHaveLength(3);
  });
});

test('a setting that cannot be stored leaves its cause for Diagnostics', async () => {
  fail('setItem');
  await useSettings.getState().update({ soundOn: false });
  expect(lastFault()).toBe('Settings: Error: Failed');
});

test('what a launch could not read is not written over, and comes when it can be read', async () => {
  await useSettings.getState().update({ targets: { pushup: { full: 20 }, squat: { full: 30 } } });
  await history().save(set(5, 65));
  await launchOn(11, 'repcounter:');
  await storedData.retry();
  expect(awaited()).toMatch(/your sets of January 2027, your challenges and your settings/);

  // Start, with the target field empty. Then storage works again, and a set is saved.
  await useSettings.getState().update({ targets: { pushup: { full: null } }, soundOn: false });
  repair();
  await history().save(set(11, 5));
  await storedData.retry();
  await pass();

  expect(useStorageProblems.getState()).toMatchObject({ awaited: [], found: [] });
  expect(history()).toMatchObject({ whole: true, sessions: [{ reps: 5 }, { reps: 65 }] });
  expect(week(4)[0].status).toBe('completed');
  for (const settings of [useSettings.getState().settings, await sessionStore.getSettings()]) {
    expect(settings).toMatchObject({
      soundOn: false,
      targets: { pushup: { full: 20 }, squat: { full: 30 } },
    });
  }
});

test('relabelling takes a set and the earlier ones of its exercise, and a later launch agrees', async () => {
  const sets = [
    set(7, 5),
    set(6, 5),
    makeSet({ day: jan(5), reps: 5, exercise: 'squat' }),
    makeSet({ day: '2026-03-01', reps: 5 }),
  ];
  expect(await history().addMissing(sets)).toEqual({ added: 4, known: 0 });
  await history().relabelUpTo(sets[1].session, 'knees');
  const variations = () => history().sessions.map(({ variation }) => variation);
  expect(variations()).toEqual(['full', 'knees', 'full', 'knees']);
  await launchOn(8);
  expect(variations()).toEqual(['full', 'knees', 'full', 'knees']);
});

test('while a month is unread, nothing is imported or relabelled', async () => {
  const done = set(5, 65);
  await history().save(done);
  await launchOn(11, MONTH);
  await expect(history().addMissing([done])).rejects.toThrow('not been read');
  await expect(history().relabelUpTo(done.session, 'knees')).rejects.toThrow('not been read');
});
