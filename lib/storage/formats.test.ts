// A fixture is what a release wrote to people's phones. It is never changed or made anew.
import { readFileSync } from 'node:fs';
import { rollOver } from '@/lib/challenges/weeks';
import { androidStorage } from '@/testing/android-storage';
import fixture1 from '@/testing/fixtures/format-1.json';
import fixture2 from '@/testing/fixtures/format-2.json';
import format3 from '@/testing/fixtures/format-3.json';
import { makeSet, storedEntries } from '@/testing/history-generator';
import { readSets } from '@/testing/read-sessions';
import { exportBackup } from './backup/export';
import { readBackup } from './backup/file';
import { createSessionStore } from './key-value-store';

// These list what they open as in the shape of their own release.
const [format1, format2] = [fixture1, fixture2].map(({ stored, opensAs }) => ({
  stored,
  opensAs: {
    sets: opensAs.workouts,
    drafts: opensAs.drafts,
    challenges: opensAs.challenges.map(({ provisional: _, ...challenge }) => challenge),
    settings: { ...opensAs.settings, targets: { pushup: { full: 20 }, squat: { full: null } } },
  },
}));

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
  [3, format3],
])('format %d opens whole, without a write', async (_format, { stored, opensAs }) => {
  expect(await open(Object.entries(stored))).toMatchObject(opensAs);
});

test('what format 1 lacks gets its default', async () => {
  const { sets, drafts, settings } = await open(Object.entries(format1.stored));
  for (const { session } of [...sets, ...drafts]) {
    expect(session).toMatchObject({ utcOffsetMin: null, partials: { outOfView: 0 } });
  }
  expect(settings).toMatchObject({
    severalSets: false,
    lenientCount: false,
    lenientHintShown: false,
  });
});

test.each([format1, format2])(
  'earlier sets are Full, and from the camera (%#)',
  async ({ stored }) => {
    const { sets, drafts, settings } = await open(Object.entries(stored));
    for (const { session } of [...sets, ...drafts]) {
      expect(session).toMatchObject({
        variation: 'full',
        source: 'camera',
        lenientReps: 0,
        hasTimeOfDay: true,
      });
    }
    expect(drafts.filter(({ unconfirmed }) => unconfirmed)).toEqual([]);
    expect(settings).toMatchObject({ variation: 'full', restSec: 0, goals: {}, lastBackup: null });
  },
);

test('a week of format 2 that was begun on Saturday keeps its two active days', async () => {
  const row = '["a","2027-02-01","2027-02-07","active-days","any","activeDays",2,0,"active",false]';
  const { challenges } = await open([['repcounter:challenges', `{"format":2,"rows":[${row}]}`]]);
  expect(rollOver(challenges, [], '2027-02-07', 1)[2].target).toBe(2);
});

test.each([format1, format2])(
  'a full store of an earlier format lets a set go (%#)',
  async ({ stored }) => {
    const key = 'repcounter:sessions:2027-01';
    const [heading, first] = stored[key].split('\n');
    const row = JSON.parse(first.replace(/,$/, ''));
    const lines = Array.from({ length: 100 }, (_, id) => JSON.stringify(row.with(0, `set ${id}`)));
    const text = `${heading}\n${lines.join(',\n')}\n]}`;
    const store = createSessionStore(
      androidStorage([[key, text]], Buffer.byteLength(text) / 2 ** 20),
    );

    const [gone, ...others] = await store.listSessions();
    await store.deleteSession(gone);
    expect(others).toHaveLength(99);
    expect(await store.listSessions()).toEqual(others);
  },
);

test('the store writes the latest fixture, so a changed schema needs a new one', async () => {
  const { sets, drafts, challenges, settings } = format3.opensAs;
  const entries = await storedEntries(sets, async (store) => {
    for (const draft of drafts) await store.saveDraft(draft);
    await store.setSettings(settings);
    await store.saveChallenges(challenges);
  });
  expect(Object.fromEntries(entries)).toEqual(format3.stored);
  expect((await open(entries)).settings).toEqual(settings);
  const store = createSessionStore(androidStorage(entries));
  const { file } = await exportBackup(store, new Date('2027-02-01T18:00:00Z'));
  expect(file.text).toBe(readFileSync('testing/fixtures/backup-3.json', 'utf8'));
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

test.each([
  [2, format2],
  [3, format3],
])('the backup of format %d opens whole', async (format, { opensAs }) => {
  const { sets, challenges } = opensAs;
  const { lastBackup: _, offlineNoticeShown: __, ...settings } = opensAs.settings;
  const file = new Blob([readFileSync(`testing/fixtures/backup-${format}.json`)]);
  expect(await readBackup(file)).toMatchObject({ whole: true, sets, challenges, settings });
});
