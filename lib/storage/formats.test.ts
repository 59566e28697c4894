// A fixture is what a release wrote to people's phones. It is never changed or made anew.
import { readFileSync } from 'node:fs';
import { androidStorage } from '@/testing/android-storage';
import fixture1 from '@/testing/fixtures/format-1.json';
import fixture2 from '@/testing/fixtures/format-2.json';
import { makeSet, storedEntries } from '@/testing/history-generator';
import { readSets } from '@/testing/read-sessions';
import { readBackup } from './backup/file';
import { createSessionStore } from './key-value-store';

// Fixtures list their sets under release 1.0.0's name for them.
const [format1, format2] = [fixture1, fixture2].map(
  ({ stored, opensAs: { workouts: sets, ...rest } }) => ({ stored, opensAs: { sets, ...rest } }),
);

async function open(stored: Iterable<[string, string]>) {
  const storage = androidStorage(stored);
  const store = createSessionStore(storage);
  const { drafts, challenges, settings, problems } = await store.load();
  expect(problems).toEqual([]);
  const contents = { sets: await readSets(store), drafts, challenges, settings };
  expect(storage.calls.filter(({ method }) => method === 'setItem')).toEqual([]);
  return contents;
}

test.each([
  [1, format1],
  [2, format2],
])('format %d opens whole, without a write', async (_format, { stored, opensAs }) => {
  expect(await open(Object.entries(stored))).toMatchObject(opensAs);
});

test('what format 1 lacks gets its default', async () => {
  const { sets, drafts, challenges, settings } = await open(Object.entries(format1.stored));
  for (const { session } of [...sets, ...drafts]) {
    expect(session).toMatchObject({ utcOffsetMin: null, partials: { outOfView: 0 } });
  }
  expect(challenges.filter(({ provisional }) => provisional !== false)).toEqual([]);
  expect(settings).toMatchObject({
    severalSets: false,
    lenientCount: false,
    lenientHintShown: false,
  });
});

test('the store writes the latest fixture, so a changed schema needs a new one', async () => {
  const { sets, drafts, challenges, settings } = format2.opensAs;
  const entries = await storedEntries(sets, async (store) => {
    for (const draft of drafts) await store.saveDraft(draft);
    await store.setSettings(settings);
    await store.saveChallenges(challenges);
  });
  expect(Object.fromEntries(entries)).toEqual(format2.stored);
  expect((await open(entries)).settings).toEqual(settings);
});

test('rewriting format 1 loses nothing, at whichever call it is cut off', async () => {
  const before = await open(Object.entries(format1.stored));
  const added = makeSet({ day: '2027-01-07', reps: 5 });
  async function rewrite(store) {
    await store.saveSession(added);
    for (const { session } of before.sets) await store.updateSession(session, {});
    await store.saveDraft(before.drafts[0]);
    await store.saveChallenges(before.challenges);
    await store.setSettings({});
    return true;
  }

  for (let at = 0, finished = false; !finished; at++) {
    const storage = androidStorage(Object.entries(format1.stored));
    storage.fault = (_call, index) => (index >= at ? 'fail' : undefined);
    finished = await rewrite(createSessionStore(storage)).catch(() => false);
    const withAdded = { ...before, sets: [added, ...before.sets] };
    expect(finished ? [withAdded] : [before, withAdded]).toContainEqual(
      await open(storage.entries),
    );
  }
});

test('rows of format 1 are rescued from a key that has lost its heading', async () => {
  const key = 'repcounter:sessions:2027-01';
  const store = createSessionStore(androidStorage([[key, format1.stored[key].slice(12)]]));
  expect(await store.listSessions()).toMatchObject([format1.opensAs.sets[1].session]);
});

test('the backup of format 2 opens whole', async () => {
  const { sets, challenges, settings } = format2.opensAs;
  const file = new Blob([readFileSync('testing/fixtures/backup-2.json')]);
  expect(await readBackup(file)).toMatchObject({ whole: true, sets, challenges, settings });
});
