import { generateHistory, makeSet, storedEntries } from '@/testing/history-generator';
import { androidStorage } from '@/testing/android-storage';
import { readSets } from '@/testing/read-sessions';
import { createSessionStore } from './key-value-store';

const earlier = generateHistory({ sessions: 30, lastDay: '2027-01-04' });
const [latest, ...older] = earlier;
const added = makeSet({ day: '2027-01-05', reps: 15 });
const inNewMonth = makeSet({ day: '2027-02-01', reps: 15 });
const edit = { note: 'Changed', manualAdjust: -2 };

const OPERATIONS = {
  save: { run: (store) => store.saveSession(added), after: [added, ...earlier] },
  'first save of a month': {
    run: (store) => store.saveSession(inNewMonth),
    after: [inNewMonth, ...earlier],
  },
  edit: {
    run: (store) => store.updateSession(latest.session, edit),
    after: [{ ...latest, session: { ...latest.session, ...edit } }, ...older],
  },
  delete: { run: (store) => store.deleteSession(latest.session), after: older },
};

const FAULTS = {
  fails: (at) => (_call, index) => (index === at ? 'fail' : undefined),
  'fails after taking effect': (at) => (_call, index) => (index === at ? 'fail-late' : undefined),
  'is cut off with all later ones': (at) => (_call, index) => (index >= at ? 'fail' : undefined),
};

const STARTS = {
  'a whole store': (text) => text,
  // The operation is then the one that has to copy the text and repair the key.
  'a damaged month': (text) => text.replace('[\n', '[\n["broken"],\n'),
};

const cases = Object.keys(STARTS).flatMap((start) =>
  Object.keys(OPERATIONS).flatMap((name) =>
    Object.keys(FAULTS).map((fault) => [name, start, fault]),
  ),
);

test.each(cases)('%s on %s, when each storage call in turn %s', async (name, start, fault) => {
  const { run, after } = OPERATIONS[name];
  const entries = new Map(await storedEntries(earlier));
  const month = 'repcounter:sessions:2027-01';
  entries.set(month, STARTS[start](entries.get(month)));
  const afterRestart = (storage) => readSets(createSessionStore(androidStorage(storage.entries)));

  const rehearsal = androidStorage(entries);
  await run(createSessionStore(rehearsal));
  expect(rehearsal.calls.length).toBeGreaterThanOrEqual(3);

  for (let at = 0; at < rehearsal.calls.length; at++) {
    const storage = androidStorage(entries);
    const store = createSessionStore(storage);
    storage.fault = FAULTS[fault](at);
    const succeeded = await run(store).then(
      () => true,
      () => false,
    );
    expect(succeeded ? [after] : [earlier, after]).toContainEqual(await afterRestart(storage));

    storage.fault = () => undefined;
    if (!succeeded) await run(store);
    expect(await afterRestart(storage)).toEqual(after);

    // Wherever the fault made a session go, it can still be found there.
    await store.deleteSession(after[0].session);
    expect(await afterRestart(storage)).toEqual(after.slice(1));
  }
});

test('a full disk refuses a save and harms nothing, and deleting makes room', async () => {
  const entries = await storedEntries(earlier);
  const usedBytes = entries.reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0);
  const store = createSessionStore(androidStorage(entries, usedBytes / 2 ** 20));

  await expect(store.saveSession(added)).rejects.toThrow('disk is full');
  expect(await readSets(store)).toEqual(earlier);

  await store.deleteSession(latest.session);
  await store.saveSession(added);
  expect(await readSets(store)).toEqual([added, ...older]);
});

test('a save repeated while its month is unreadable is listed once and deleted for good', async () => {
  const storage = androidStorage(await storedEntries([added, ...earlier]));
  const store = createSessionStore(storage);
  storage.fault = ({ key }) => (key === 'repcounter:sessions:2027-01' ? 'fail' : undefined);
  await store.saveSession(added);
  storage.fault = () => undefined;

  expect(await readSets(store)).toEqual([added, ...earlier]);
  await store.deleteSession(added.session);
  expect(await readSets(store)).toEqual(earlier);
});

test('a workout over two months whose save fails at any call leaves nothing to come back', async () => {
  const entries = await storedEntries(earlier);
  for (const fault of [FAULTS.fails, FAULTS['fails after taking effect']]) {
    let failures = 0;
    for (let at = 0; at < 14; at++) {
      const storage = androidStorage(entries);
      const store = createSessionStore(storage);
      storage.fault = fault(at);
      if (await store.saveSessions([added, inNewMonth]).catch(() => false)) continue;
      failures++;
      expect(await readSets(store)).toEqual(earlier);
      expect([...storage.entries.keys()].filter((key) => key.includes(':reps:'))).toHaveLength(30);
    }
    expect(failures).toBeGreaterThanOrEqual(4);
  }
});

test.each(Object.keys(FAULTS))(
  'a move to another month keeps the set once when each call in turn %s',
  async (fault) => {
    const entries = await storedEntries(earlier);
    const move = (store) => store.updateSession(latest.session, { day: '2026-11-01' });
    const rehearsal = androidStorage(entries);
    await move(createSessionStore(rehearsal));

    for (let at = 0; at < rehearsal.calls.length; at++) {
      const storage = androidStorage(entries);
      storage.fault = FAULTS[fault](at);
      await move(createSessionStore(storage)).catch(() => {});

      const restarted = createSessionStore(androidStorage(storage.entries));
      const copies = (await restarted.load()).sessions.filter(({ id }) => id === latest.session.id);
      expect(copies).toHaveLength(1);
      await restarted.deleteSession(copies[0]);
      expect(await readSets(restarted)).toEqual(older);
    }
  },
);
