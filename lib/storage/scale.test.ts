import { isDeepStrictEqual } from 'node:util';
import { challengesOver, generateHistory, makeSet } from '@/testing/history-generator';
import { MAX_STORED_NOTE_LENGTH } from '@/lib/model/session';
import { androidStorage } from '@/testing/android-storage';
import { readSets } from '@/testing/read-sessions';
import { exportBackup } from './backup/export';
import { readBackup } from './backup/file';
import { restoreBackup } from './backup/restore';
import { createSessionStore } from './key-value-store';

const largestValue = ({ calls }) => calls.reduce((most, { bytes }) => Math.max(most, bytes), 0);

describe('ten years of history', () => {
  const sets = generateHistory({ sessions: 11_000, lastDay: '2026-12-31' });
  const storage = androidStorage();

  beforeAll(async () => {
    const store = createSessionStore(storage);
    await store.saveSessions(sets.toReversed());
    await store.saveChallenges(challengesOver(sets));
  });

  test('comes back from a backup unchanged, and no value passes 1 MB', async () => {
    const { file } = await exportBackup(createSessionStore(storage), new Date());
    const newPhone = androidStorage();
    const store = createSessionStore(newPhone);
    await restoreBackup(store, await readBackup(new Blob([file.text])), '2026-12-31');
    expect(await store.getChallenges()).toEqual(challengesOver(sets));

    const read = await readSets(store);
    expect(read).toHaveLength(11_000);
    expect(read.reduce((sum, { reps }) => sum + reps.length, 0)).toBe(330_000);
    expect(read.find((set, index) => !isDeepStrictEqual(set, sets[index]))).toBeUndefined();
    expect(largestValue(newPhone)).toBeLessThan(1e6);
  });

  test('is listed without reading a rep event', async () => {
    const fresh = androidStorage(storage.entries);
    const store = createSessionStore(fresh);
    expect((await store.load()).sessions).toHaveLength(11_000);
    expect(fresh.calls.filter(({ key }) => key?.includes(':reps:'))).toEqual([]);
  });

  test('adds nothing to the cost of a save but the sessions of its own month', async () => {
    async function callsToSave(day, entries) {
      const fresh = androidStorage(entries);
      await createSessionStore(fresh).saveSession(makeSet({ id: 'new', day, reps: 0 }));
      return fresh.calls;
    }
    const onEmpty = await callsToSave('2027-01-01', []);
    expect(await callsToSave('2027-01-01', storage.entries)).toEqual(onEmpty);

    const atMonthEnd = await callsToSave('2026-12-31', storage.entries);
    expect(atMonthEnd.length).toBeLessThanOrEqual(onEmpty.length + 1);
    expect(atMonthEnd.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThan(50_000);
  });
});

test('no value passes 1 MB in a month of many sessions, edited to the longest notes', async () => {
  const storage = androidStorage();
  const store = createSessionStore(storage);
  const huge = Number.MAX_SAFE_INTEGER;
  const sets = Array.from({ length: 200 }, (_, index) => {
    const { session } = makeSet({ day: '2027-01-04', reps: 0 });
    const id = String(index).padEnd(64, '\u0001');
    return { session: { ...session, id, reps: huge, activeSeconds: huge }, reps: [] };
  });
  // JSON spends six bytes on each control character.
  const note = '\u0001'.repeat(MAX_STORED_NOTE_LENGTH);
  for (const set of sets) await store.saveSession(set);
  for (const { session } of sets) await store.updateSession(session, { note });

  expect((await store.listSessions()).filter((session) => session.note === note)).toHaveLength(200);
  expect(largestValue(storage)).toBeLessThan(1e6);
});

test('the fastest possible hour fits, and more rep events than fit are refused', async () => {
  const storage = androidStorage();
  const store = createSessionStore(storage);
  await store.saveSession(makeSet({ day: '2027-01-04', reps: 6000 }));
  const impossible = makeSet({ day: '2027-01-04', reps: 60_000 });
  await expect(store.saveSession(impossible)).rejects.toThrow('not valid');
  await expect(store.saveDraft(impossible)).rejects.toThrow('not valid');
  expect(await store.listSessions()).toHaveLength(1);
});
