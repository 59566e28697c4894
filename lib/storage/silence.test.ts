import { makeSet, storedEntries } from '@/testing/history-generator';
import { readSets } from '@/testing/read-sessions';
import { createSessionStore } from './key-value-store';
import { memoryStorage } from './memory-storage';
import { givingUpOnSilence } from './silence';
import { saveRemedy } from './wording';

const never = () => new Promise(() => {});
const sets = ['2027-03-01', '2027-02-01', '2027-01-01'].map((day) => makeSet({ day, reps: 5 }));

/** What a launch has read after so many seconds, or undefined while it waits. */
async function launch(seconds, changes) {
  const memory = memoryStorage(new Map(await storedEntries(sets)));
  let loaded;
  void createSessionStore(givingUpOnSilence({ ...memory, ...changes(memory) }))
    .load()
    .then((data) => (loaded = data));
  await jest.advanceTimersByTimeAsync(1000 * seconds);
  return loaded;
}

beforeEach(() => jest.useFakeTimers());

test('a launch ends after four seconds when no read ever returns', async () => {
  const { problems } = await launch(4, () => ({ getItem: never, getAllKeys: never }));
  expect(problems.map(({ part }) => part)).toEqual(['sessions', 'challenges', 'settings']);
  expect(jest.getTimerCount()).toBe(0);
});

test('one silent key costs no other', async () => {
  const { sessions, problems } = await launch(4, (memory) => ({
    getItem: (key) => (key.endsWith('2027-02') ? never() : memory.getItem(key)),
  }));
  expect(sessions).toHaveLength(2);
  expect(problems).toMatchObject([{ fault: 'unreadable', month: '2027-02' }]);
});

test('slow storage that keeps answering is waited for', async () => {
  let queue = Promise.resolve();
  const { sessions, problems } = await launch(20, (memory) => ({
    getItem: (key) =>
      (queue = queue
        .then(() => new Promise((resolve) => setTimeout(resolve, 2500)))
        .then(() => memory.getItem(key))),
  }));
  expect(sessions).toHaveLength(3);
  expect(problems).toEqual([]);
});

/** Storage that runs its calls in order, as a phone's does, and stands still from a chosen write. */
function stallingAt(stalls, entries = new Map()) {
  let queue = Promise.resolve();
  let resume;
  const stall = new Promise((resolve) => (resume = resolve));
  const calls = Object.entries(memoryStorage(entries)).map(([name, call]) => [
    name,
    (...args) => (queue = queue.then(() => name === stalls && stall).then(() => call(...args))),
  ]);
  return { store: createSessionStore(givingUpOnSilence(Object.fromEntries(calls))), resume };
}

async function outcomeAfter(seconds, call) {
  let outcome = 'waiting';
  call.then(
    () => (outcome = 'done'),
    (error) => (outcome = saveRemedy(error)),
  );
  await jest.advanceTimersByTimeAsync(1000 * seconds);
  return outcome;
}

test.each(['multiSet', 'setItem'])(
  'a save whose %s never returns fails with its cause, and a retry stores it once',
  async (call) => {
    const { store, resume } = stallingAt(call);
    expect(await outcomeAfter(4, store.saveSession(sets[0]))).toMatch(/not answering/);
    expect(await outcomeAfter(3, store.saveSession(sets[0]))).toMatch(/cannot be read/);
    resume();
    await store.saveSession(sets[0]);
    expect(await readSets(store)).toEqual([sets[0]]);
  },
);

test('a save that lands after it was given up is whole', async () => {
  const { store, resume } = stallingAt('setItem');
  await outcomeAfter(30, store.saveSession(sets[0]));
  resume();
  expect(await readSets(store)).toEqual([sets[0]]);
});

test('removing years of keys is given longer than one write', async () => {
  const keys = Array.from({ length: 3000 }, (_, id) => [`repcounter:reps:${id}`, '']);
  const deleting = stallingAt('multiRemove', new Map(keys)).store.deleteAll();
  expect(await outcomeAfter(30, deleting)).toBe('waiting');
  expect(await outcomeAfter(5, deleting)).toMatch(/not answering/);
});
