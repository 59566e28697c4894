import { makeSet, storedEntries } from '@/testing/history-generator';
import { readSets } from '@/testing/read-sessions';
import { createSessionStore } from './key-value-store';
import { memoryStorage } from './memory-storage';
import { READ_TIMEOUT_SEC, withReadTimeout } from './read-timeout';

const never = () => new Promise(() => {});
const wait = (seconds) => new Promise((resolve) => setTimeout(resolve, 1000 * seconds));
const sets = ['2027-03-01', '2027-02-01', '2027-01-01'].map((day) => makeSet({ day, reps: 5 }));

async function storeWith(changes) {
  const memory = memoryStorage(new Map(await storedEntries(sets)));
  return createSessionStore(withReadTimeout({ ...memory, ...changes(memory) }));
}

/** What the call has given after so many seconds, or undefined while it waits. */
async function after(seconds, call) {
  let result;
  void call.then((value) => (result = value));
  await jest.advanceTimersByTimeAsync(1000 * seconds);
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('a load ends when no read ever returns', async () => {
  const store = await storeWith(() => ({ getItem: never, getAllKeys: never }));
  const { problems } = await after(READ_TIMEOUT_SEC, store.load());
  expect(problems.map(({ part }) => part)).toEqual(['sessions', 'challenges', 'settings']);
  expect(jest.getTimerCount()).toBe(0);
});

test('one key that is never answered costs no other', async () => {
  const store = await storeWith((memory) => ({
    getItem: (key) => (key.endsWith('2027-02') ? never() : memory.getItem(key)),
  }));
  const { sessions, problems } = await after(READ_TIMEOUT_SEC, store.load());
  expect(sessions).toHaveLength(2);
  expect(problems).toMatchObject([{ fault: 'unreadable', month: '2027-02' }]);
});

test('slow storage that keeps answering is waited for', async () => {
  let queue = Promise.resolve();
  const store = await storeWith((memory) => ({
    getItem: (key) => (queue = queue.then(() => wait(10)).then(() => memory.getItem(key))),
  }));
  const { sessions, problems } = await after(60, store.load());
  expect(sessions).toHaveLength(3);
  expect(problems).toEqual([]);
});

test.each(['multiSet', 'setItem'])('a save waits for a %s of ten minutes', async (call) => {
  const store = await storeWith((memory) => ({
    [call]: (...args) => wait(600).then(() => memory[call](...args)),
  }));
  const added = makeSet({ day: '2027-04-01', reps: 5 });
  expect(await after(600, store.saveSession(added))).toEqual(added.session);
  expect(await readSets(store)).toEqual([added, ...sets]);
});
