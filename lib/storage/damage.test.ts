import * as fc from 'fast-check';
import {
  challengesOver,
  generateHistory,
  makeSet,
  storedEntries,
} from '@/testing/history-generator';
import { defaultSettings } from '@/lib/model/settings';
import { androidStorage } from '@/testing/android-storage';
import { createSessionStore } from './key-value-store';

const MONTH = 'repcounter:sessions:2027-01';
const sets = generateHistory({ sessions: 6, lastDay: '2027-01-20' });
const sessions = sets.map(({ session }) => session);
const added = makeSet({ day: '2027-01-21', reps: 5 });

async function openStore(changes: Record<string, (text: string) => string> = {}) {
  const entries = new Map(
    await storedEntries(sets, async (store) => {
      await store.setSettings({ soundOn: false, countdownSec: 10 });
      await store.saveChallenges(challengesOver(sets));
    }),
  );
  for (const [key, change] of Object.entries(changes)) entries.set(key, change(entries.get(key)));
  const storage = androidStorage(entries);
  const problems = [];
  const store = createSessionStore(storage, {
    onProblem: (problem) => problems.push(problem.fault),
  });
  const damagedCopies = () => [...storage.entries].filter(([key]) => key.includes(':aside:'));
  return { store, storage, problems, damagedCopies, before: entries };
}

describe('corrupt text', () => {
  test.each(['{oops', 'null', '[]', '42', '{"format":1}', '{"rows":[]}', '\u0000'])(
    '%j reads as empty, is copied before its key is reused, and is reported once',
    async (text) => {
      const { store, problems, damagedCopies } = await openStore({ [MONTH]: () => text });
      expect(await store.listSessions()).toEqual([]);
      await store.saveSession(added);
      expect(await store.listSessions()).toEqual([added.session]);
      expect(damagedCopies()).toEqual([['repcounter:aside:sessions:2027-01:1', text]]);
      expect(problems).toEqual(['damaged']);
    },
  );

  test('a bad record costs no other', async () => {
    const spoil = (text) => text.replace(`"${sessions[2].id}"`, 'null');
    const { store } = await openStore({ [MONTH]: spoil });
    expect(await store.listSessions()).toEqual(sessions.toSpliced(2, 1));
  });

  test('wherever the text is broken, every line that is still whole is kept', async () => {
    const breaks = fc.constantFrom(
      (text, at) => text.slice(0, at),
      (text, at) => `${text.slice(0, at)}\u0000${text.slice(at)}`,
    );
    const keepsWholeLines = fc.asyncProperty(fc.nat(1300), breaks, async (at, breakText) => {
      const { store, before } = await openStore({ [MONTH]: (text) => breakText(text, at) });
      const lines = before.get(MONTH).split('\n');
      const whole = sessions.filter(({ id }) =>
        lines.some((line) => line.startsWith(`["${id}`) && /^[^\0]*,true\],?$/.test(line)),
      );
      expect(await store.listSessions()).toEqual(whole);
    });
    await fc.assert(keepsWholeLines, { seed: 6, numRuns: 150 });
  });

  test('a bad setting falls back to its default and the others stay', async () => {
    const { store } = await openStore({ 'repcounter:settings': (text) => text.replace('10', '7') });
    expect(await store.getSettings()).toEqual({ ...defaultSettings(1), soundOn: false });
  });

  test('a second corruption does not replace the first copy', async () => {
    const { store, storage, damagedCopies } = await openStore({ [MONTH]: () => 'first' });
    await store.listSessions();
    storage.entries.set(MONTH, 'second');
    await store.listSessions();
    expect(damagedCopies().map(([, text]) => text)).toEqual(['first', 'second']);
  });

  test('text over 1 MB is copied in pieces', async () => {
    const text = '語'.repeat(650_000);
    const { store, damagedCopies } = await openStore({ [MONTH]: () => text });
    await store.listSessions();
    const pieces = damagedCopies().map(([, piece]) => piece);
    expect(pieces.join('') === text).toBe(true);
    expect(Math.max(...pieces.map((piece) => Buffer.byteLength(piece)))).toBeLessThan(1e6);
  });

  test('it stays where it is while no copy can be made, and its valid records show', async () => {
    const { store, storage, before } = await openStore({ [MONTH]: (text) => text.slice(0, -1) });
    storage.fault = ({ key }) => (key?.includes(':aside:') ? 'fail' : undefined);
    await store.saveSession(added);
    expect(await store.listSessions()).toEqual([added.session, ...sessions]);
    expect(storage.entries.get(MONTH)).toBe(before.get(MONTH));
  });
});

describe.each([
  ['unreadable', (text) => text + ' '.repeat(2.2e6)],
  ['newer', (text) => text.replace(/"format":\d+/, '"format":99')],
  ['newer', () => '{"format":99,"rows":[cut off'],
])('a key that is %s (%#)', (problem, change) => {
  test('reads as empty and is never written over, yet a new set is saved', async () => {
    const keys = [MONTH, 'repcounter:settings', 'repcounter:challenges'];
    const { store, storage, problems, before, damagedCopies } = await openStore(
      Object.fromEntries(keys.map((key) => [key, change])),
    );
    expect(await store.listSessions()).toEqual([]);
    expect(await store.getChallenges()).toEqual([]);
    expect(await store.getSettings()).toEqual(defaultSettings(1));

    await expect(store.setSettings({ hapticsOn: false })).rejects.toThrow();
    await expect(store.saveChallenges([])).rejects.toThrow();
    await expect(store.deleteSession(sessions[0])).rejects.toThrow();
    await store.saveSession(added);

    expect(await store.listSessions()).toEqual([added.session]);
    expect(await store.getRepEvents(sessions[0].id)).toHaveLength(sessions[0].reps);
    expect(keys.filter((key) => storage.entries.get(key) !== before.get(key))).toEqual([]);
    expect(damagedCopies()).toEqual([]);
    expect(new Set(problems)).toEqual(new Set([problem]));
  });
});

test('reads that failed only at launch erase nothing afterwards', async () => {
  const { store, storage } = await openStore();
  storage.fault = () => 'fail';
  expect(await store.listSessions()).toEqual([]);
  expect(await store.getChallenges()).toEqual([]);
  expect(await store.getSettings()).toEqual(defaultSettings(1));
  storage.fault = () => undefined;

  await store.saveSession(added);
  await store.setSettings({ hapticsOn: false });

  expect(await store.listSessions()).toEqual([added.session, ...sessions]);
  expect(await store.getSettings()).toMatchObject({ hapticsOn: false, countdownSec: 10 });
});
