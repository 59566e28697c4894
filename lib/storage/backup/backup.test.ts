import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { challengesOn } from '@/lib/challenges/progress';
import { rollOver } from '@/lib/challenges/weeks';
import { sessionWithoutCamera } from '@/lib/model/without-camera';
import { androidStorage } from '@/testing/android-storage';
import {
  challengesOver,
  generateHistory,
  makeSet,
  storedEntries,
} from '@/testing/history-generator';
import { readSets } from '@/testing/read-sessions';
import { createSessionStore } from '../key-value-store';
import { memoryStorage } from '../memory-storage';
import { printCsv } from './csv';
import { exportBackup, exportCsv } from './export';
import { readBackup } from './file';
import { restoreBackup } from './restore';
import { describeExport, describeImport, describeImportFailure } from './wording';

const TODAY = '2027-01-06';
const NOW = new Date(2027, 0, 6, 18);
const JANUARY = 'repcounter:sessions:2027-01';
const sets = generateHistory({ sessions: 40, lastDay: TODAY });

async function phoneWith(own, more?, totalMb?) {
  const storage = androidStorage(await storedEntries(own, more), totalMb);
  return { storage, store: createSessionStore(storage) };
}

const oldPhone = () =>
  phoneWith(sets, async (store) => {
    await store.saveChallenges(challengesOver(sets));
    await store.setSettings({ soundOn: false, countdownSec: 10 });
  });

let text;
let backup;
beforeAll(async () => {
  text = (await exportBackup((await oldPhone()).store, NOW)).file.text;
  backup = await read(text);
});
const read = (content) => readBackup(new Blob([content]));

describe('import', () => {
  test('gives a new phone everything, in place of the week that it made up', async () => {
    const { store } = await phoneWith([], (s) => s.saveChallenges(rollOver([], [], TODAY, 0)));
    expect(await restoreBackup(store, backup, TODAY)).toEqual({
      added: 40,
      known: 0,
      differences: [],
      failed: [],
    });
    expect(await readSets(store)).toEqual(sets);
    expect(await store.getChallenges()).toEqual(challengesOver(sets));
    expect(await store.getSettings()).toMatchObject({
      soundOn: false,
      countdownSec: 10,
      lastBackup: NOW.toISOString(),
    });
  });

  test('replaces no set or chosen setting, and a second run changes nothing', async () => {
    const edited = { ...sets[3], reps: [] };
    const extra = makeSet({ day: '2020-05-05', reps: 5 });
    const sundayWeek = rollOver([], [], TODAY, 0);
    const { store, storage } = await phoneWith([edited, extra], async (own) => {
      await own.saveChallenges(sundayWeek);
      await own.setSettings({ countdownSec: 3 });
    });

    const restored = await restoreBackup(store, backup, TODAY);
    expect(describeImport(restored, backup)).toBe('Added 39 sets. 1 was here already.');
    expect(await readSets(store)).toEqual([...sets.with(3, edited), extra]);
    expect(await store.getSettings()).toMatchObject({ countdownSec: 3, soundOn: false });
    expect(await store.getChallenges()).toEqual(challengesOver(sets));

    const after = new Map(storage.entries);
    expect(await restoreBackup(store, backup, TODAY)).toMatchObject({ added: 0, known: 40 });
    expect(storage.entries).toEqual(after);
  });

  test('lets last week’s sets raise the targets of a week already begun', async () => {
    const own = makeSet({ day: TODAY, reps: 5 });
    const { store } = await phoneWith([own], (s) => s.saveChallenges(challengesOver([own])));
    const lastWeek = [makeSet({ day: '2027-01-02', reps: 70 })];
    await restoreBackup(
      store,
      { ...backup, sets: lastWeek, challenges: challengesOver(lastWeek) },
      TODAY,
    );
    const { challenges, sessions } = await store.load();
    expect(challengesOn(rollOver(challenges, sessions, TODAY, 1), TODAY)[0].target).toBe(77);
  });

  test('stores a set that the file holds twice once, and a month of any size', async () => {
    const many = Array.from({ length: 700 }, () => makeSet({ day: TODAY, reps: 1 }));
    const { store } = await phoneWith([]);
    const restored = await restoreBackup(store, { ...backup, sets: [...many, many[0]] }, TODAY);
    expect(restored).toMatchObject({ added: 700, known: 0 });
    expect(await store.listSessions()).toHaveLength(700);
  });

  test('stores an instant in UTC, however the file spells it', async () => {
    const { store } = await phoneWith([]);
    const set = makeSet({ day: TODAY, reps: 1, startedAt: '2027-01-06T17:30:00+05:30' });
    await restoreBackup(store, { ...backup, sets: [set] }, TODAY);
    expect(await store.listSessions()).toMatchObject([{ startedAt: '2027-01-06T12:00:00.000Z' }]);
  });

  test('cut off at any call leaves only whole sets, and the next run finishes it', async () => {
    const few = sets.filter((_, index) => index % 10 === 0);
    for (let at = 0, finished = false; !finished; at++) {
      const { store, storage } = await phoneWith([]);
      storage.fault = (_call, index) => (index >= at ? 'fail' : undefined);
      const outcome = await restoreBackup(store, { ...backup, sets: few }, TODAY).catch(() => null);
      finished = outcome !== null && !outcome.stopped && outcome.failed.length === 0;
      storage.fault = () => undefined;
      expect(await readSets(store)).toEqual(few.slice(0, outcome?.added ?? 0));

      await restoreBackup(store, { ...backup, sets: few }, TODAY);
      expect(await readSets(store)).toEqual(few);
    }
  });

  test('that fills the storage keeps the latest months, and says what is left', async () => {
    const { store, storage } = await phoneWith([], undefined, 0.027);
    const message = describeImport(await restoreBackup(store, backup, TODAY), backup);
    const january = sets.filter(({ session }) => session.day >= '2027');
    expect(await readSets(store)).toEqual(january);
    expect(storage.entries.size).toBe(january.length + 3);
    expect(await store.getChallenges()).toEqual(challengesOver(sets));
    expect(await store.getSettings()).toMatchObject({ soundOn: false });
    expect(message).toBe(
      `Added ${january.length} sets. Could not store ${40 - january.length} sets. Free some storage and retry.`,
    );
  });

  test('names everything that a full store had no room for', async () => {
    const { store } = await phoneWith([], undefined, 0);
    expect(describeImport(await restoreBackup(store, backup, TODAY), backup)).toBe(
      'Added 0 sets. Could not store 40 sets, your settings and your challenges. Free some storage and retry.',
    );
  });

  test('brings each target and goal that has not been chosen here', async () => {
    const goal = { reps: 20, variation: 'full', celebrated: false };
    const { store } = await phoneWith([], (own) =>
      own.setSettings({ targets: { pushup: { full: 5 } }, goals: { squat: null } }),
    );
    const targets = { pushup: { full: 20, knees: 30 }, squat: { full: 40 } };
    await restoreBackup(
      store,
      { ...backup, settings: { targets, goals: { pushup: goal, squat: goal } } },
      TODAY,
    );
    expect(await store.getSettings()).toMatchObject({
      targets: { ...targets, pushup: { full: 5, knees: 30 } },
      goals: { pushup: goal, squat: null },
    });
  });

  test('says how a stored set differs from the backup’s, and keeps it', async () => {
    const own = makeSet({ day: TODAY, reps: 20 });
    const later = { ...own, session: { ...own.session, manualAdjust: 2, note: 'Hard' } };
    const { store } = await phoneWith([own, sets[9]]);
    const restored = await restoreBackup(store, { ...backup, sets: [later, sets[9]] }, TODAY);
    expect(describeImport(restored, backup).split('\n')).toEqual([
      'Added 0 sets. 1 was here already.',
      '1 set differs from the backup, and stays as it is here.',
      '• Push-ups, 20 reps, Jan 6, 2027: the backup has 22 reps and the note “Hard”.',
    ]);
    expect(await readSets(store)).toEqual([own, sets[9]]);
  });

  test('changes nothing while a month cannot be read', async () => {
    const { store, storage } = await oldPhone();
    const before = new Map(storage.entries);
    storage.fault = ({ key }) => (key === JANUARY ? 'fail' : undefined);
    const message = await restoreBackup(store, backup, TODAY).catch(describeImportFailure);
    expect(message).toMatch(/^Nothing was imported.*restart the app/);
    expect(storage.entries).toEqual(before);
  });
});

describe('a file', () => {
  test.each([
    ['is empty', () => ' \n'],
    ['not a backup', () => '{"sets":[]}'],
    ['not a backup', () => 'null'],
    ['not a backup', () => printCsv([sets[0].session])],
    ['cut off', () => text.slice(0, 5)],
    ['cut off', () => text.slice(0, -3)],
    ['cut off', () => JSON.stringify(JSON.parse(text), null, 2).slice(0, 900)],
    ['row 3 of its sets', () => text.replace(`"${sets[2].session.id}"`, 'null')],
    ['damaged', () => text.replace('"challenges"', '"other"')],
    ['newer version', () => text.replace('"version":1', '"version":2')],
    ['newer version', () => text.replace(/"sets":\{"format":\d+/, '"sets":{"format":99')],
  ])('is refused as "%s" (%#)', async (cause, content) => {
    expect(await read(await content()).catch(describeImportFailure)).toContain(cause);
  });

  const withAccents = readFileSync('testing/fixtures/backup-2.json', 'utf8');

  test.each([
    ['another text encoding', Buffer.from(withAccents.replace('💪🏽', '??'), 'latin1')],
    ['another text encoding', Buffer.from(`\uFEFF${withAccents}`, 'utf16le')],
    ['not a backup', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['cut off', Buffer.from(withAccents.slice(0, withAccents.indexOf('è') + 1)).subarray(0, -1)],
  ])('that is not UTF-8 is refused as "%s" (%#)', async (cause, bytes) => {
    expect(await read(bytes).catch(describeImportFailure)).toContain(cause);
  });

  test('whose note really holds a replacement character opens', async () => {
    const {
      sets: [{ session }],
    } = await read(withAccents.replace('è', '\uFFFD'));
    expect(session.note).toMatch(/^Tr\uFFFDs/);
  });

  test('of this release keeps its notes when saved again as ANSI', async () => {
    const noted = makeSet({ day: TODAY, reps: 1, note: 'Très 語 💪' });
    const { file } = await exportBackup((await phoneWith([noted])).store, NOW);
    expect((await read(Buffer.from(file.text, 'latin1'))).sets).toEqual([noted]);
  });

  test('over 50 MB is refused unread', async () => {
    const file = { size: 50_000_001, text: jest.fn() };
    expect(await readBackup(file).catch(describeImportFailure)).toContain('over 50 MB');
    expect(file.text).not.toHaveBeenCalled();
  });

  test('saved again by an editor reads the same', async () => {
    const indented = JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n');
    expect(await read(`\uFEFF${indented}`)).toEqual(backup);
  });
});

describe('export', () => {
  test.each([
    JANUARY,
    `repcounter:reps:${sets[0].session.id}`,
    'repcounter:challenges',
    'repcounter:settings',
  ])('is marked as incomplete when a key cannot be read (%#)', async (unreadable) => {
    const { store, storage } = await oldPhone();
    storage.fault = ({ key }) => (key === unreadable ? 'fail' : undefined);
    const made = await exportBackup(store, NOW);
    expect(describeExport(made)).toMatch(
      /^Made rep-counter-backup-2027-01-06-incomplete.json.*It lacks/,
    );
    expect(
      describeImport(
        { added: 1, known: 0, differences: [], failed: [] },
        await read(made.file.text),
      ),
    ).toContain('incomplete');
    expect((await exportCsv(store, NOW)).problems).toHaveLength(unreadable === JANUARY ? 1 : 0);
  });

  test('mentions damage that a launch has already repaired', async () => {
    const { store, storage } = await oldPhone();
    storage.entries.set(JANUARY, '{oops');
    await store.load();
    expect(describeExport(await exportBackup(store, NOW))).toContain('damaged earlier');
  });
});

describe('CSV', () => {
  const inTokyo = makeSet({
    day: '2027-02-01',
    startedAt: '2027-01-31T22:30:00.000Z',
    utcOffsetMin: 540,
    reps: 12,
    manualAdjust: -2,
    activeSeconds: 40,
    partials: { tooShallow: 1, notStraightened: 2, tooFast: 3, outOfView: 4 },
    note: 'Très "dur", 💪',
  }).session;
  const rowsOf = async (sessions) =>
    Papa.parse(await printCsv(sessions), { header: true, skipEmptyLines: true }).data;

  test('has a row a set at its own clock time, and marks itself as UTF-8', async () => {
    expect((await printCsv([inTokyo])).split('\r\n')).toEqual([
      '\uFEFFDate,Time,Exercise,Reps,Counted by camera,Correction,Duration (s),Target,Partial: too shallow,Partial: not straightened,Partial: too fast,Partial: out of view,Started (UTC),Note,Variation,Source',
      '2027-02-01,07:30:00,Push-ups,10,12,-2,40,,1,2,3,4,2027-01-31T22:30:00.000Z,"Très ""dur"", 💪",Full,camera',
      '',
    ]);
    expect((await rowsOf([inTokyo, sets[0].session])).map((row) => row.Date)).toEqual([
      TODAY,
      '2027-02-01',
    ]);
  });

  test('makes up nothing for a set without the camera', async () => {
    const { id, day, startedAt, createdAt } = inTokyo;
    const typed = sessionWithoutCamera({
      id,
      day,
      startedAt,
      createdAt,
      exercise: 'pushup',
      variation: 'knees',
      reps: 9,
      note: '',
      utcOffsetMin: 540,
      hasTimeOfDay: false,
      source: 'manual',
    });
    expect((await printCsv([typed])).split('\r\n')[1]).toBe(
      '2027-02-01,,Push-ups,9,,,,,,,,,,,Knees,manual',
    );
  });

  test.each(['=1+1', '+1', '-1', '@A1', '\t=1', '=1+1\nand more'])(
    'keeps the note %j as text',
    async (note) => {
      expect((await rowsOf([{ ...inTokyo, note }]))[0].Note).toBe(`'${note}`);
    },
  );
});

describe('a long history', () => {
  const many = generateHistory({ sessions: 450, lastDay: TODAY });
  afterEach(() => jest.restoreAllMocks());

  /** How often `work` lets the screen draw, on a phone where every step is slow. */
  async function yieldsDuring(work) {
    let clock = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (clock += 100));
    const timer = jest.spyOn(globalThis, 'setTimeout').mockClear();
    return [await work(), timer.mock.calls.length];
  }

  test('goes out and comes back in slices, between which the screen draws', async () => {
    const store = createSessionStore(memoryStorage(new Map(await storedEntries(many))));
    const fresh = createSessionStore(memoryStorage());
    const [csv, csvYields] = await yieldsDuring(() => exportCsv(store, NOW));
    const [{ file }, exportYields] = await yieldsDuring(() => exportBackup(store, NOW));
    const [contents, readYields] = await yieldsDuring(() => read(file.text));
    const [, restoreYields] = await yieldsDuring(() => restoreBackup(fresh, contents, TODAY));

    expect(Math.min(csvYields, exportYields / 2, readYields, restoreYields)).toBeGreaterThanOrEqual(
      5,
    );
    expect(csv.file.text.split('\r\n')).toHaveLength(452);
    expect(await readSets(fresh)).toEqual(many);
    const broken = file.text.replace(`"${many[333].session.id}"`, 'null');
    expect(await read(broken).catch(describeImportFailure)).toContain('row 334 of its sets');
  });
});
