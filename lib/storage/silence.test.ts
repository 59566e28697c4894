import { makeSet, storedEntries } from '@/testing/history-generator';
import { createSessionStore } from './key-value-store';
import { memoryStorage } from './memory-storage';
import { givingUpOnSilence } from './silence';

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
