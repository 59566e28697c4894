import { readFileSync } from 'node:fs';
import { shiftDay, localStartOf } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import { sessionSchema } from '@/lib/model/session';
import { printCsv } from '@/lib/storage/backup/csv';
import { makeSet } from '@/testing/history-generator';
import { manualSession } from './manual-session';
import { planImport } from './plan';
import { readCsv } from './read-csv';
import { describeLeftOut } from './wording';

const NOW = new Date(2027, 0, 6, 18);
const HEADER = 'Date,Exercise,Reps\n';

const sample = (name) => readFileSync(`testing/fixtures/csv/${name}.csv`, 'utf8');
const plan = async (text, stored = []) =>
  planImport(await readCsv(new Blob([text])), 'dayFirst', stored, NOW);
const added = async (text, stored = []) => (await plan(text, stored)).sessions;
const leftOut = async (text) =>
  describeLeftOut(await plan(text)).map(({ title, detail }) => `${title}: ${detail}`);
const clockOf = (set) => (set.hasTimeOfDay ? localStartOf(set).toISOString().slice(11, 16) : null);
const inOrder = (sessions) => [...sessions].sort((a, b) => newestFirst(b, a));
const linesOf = (sessions) =>
  inOrder(sessions).map((set) =>
    [set.day, set.exercise, set.variation, set.reps, set.note].join(' ').trim(),
  );
const cameraSet = (hour, fields) =>
  makeSet({ day: '2026-03-14', startedAt: new Date(2026, 2, 14, hour).toISOString(), ...fields })
    .session;

const SETS = [
  '2026-03-14 pushup full 20 Très bien, slow',
  '2026-03-14 pushup full 20',
  '2026-03-14 pushup knees 12',
  '2026-04-03 squat full 30',
];

describe('the same four sets', () => {
  test.each([
    ['strong', '13:48'],
    ['strong-android', '13:48'],
    ['hevy', '13:48'],
    ['fitnotes', null],
    ['sheet', null],
  ])('come from %s, with nothing made up, and only once', async (name, clock) => {
    const sessions = await added(sample(name));
    expect(linesOf(sessions)).toEqual(SETS);
    expect(clockOf(inOrder(sessions)[0])).toBe(clock);
    for (const session of sessions) {
      const unmeasured = { source: 'import', activeSeconds: null, cameraFacing: null };
      expect(sessionSchema.parse(session)).toMatchObject(unmeasured);
    }
    expect(await plan(sample(name), sessions)).toMatchObject({ sessions: [], known: 4 });
    expect(await added(sample(name), await added(sample('strong')))).toEqual([]);
  });

  const french =
    "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes,Notes,Notes d'entraînement,RPE";
  const separatedBy = (separator) => (text) => text.replace(/,(?! )/g, separator);
  test.each([
    ['French headings', (text) => text.replace(/.*/, french)],
    ['semicolons', separatedBy(';')],
    ['tabs', separatedBy('\t')],
    ['a space after each comma', separatedBy(', ')],
    ['capitals', (text) => text.replace(/.*|Push Up/g, (line) => line.toUpperCase())],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['mixed line ends', (text) => text.replace('\n', '\r\n').replace(',\n', ',\r')],
    ['empty rows', (text) => text.replaceAll('\n', '\n \n,,,\n')],
    ['a title', (text) => `sep=,\nMy log; all of it\n\n${text}`],
    ['exponents', (text) => text.replaceAll(',0,20.0,', ',0.0E+01,2.0E+01,')],
    ['dates saved again', (text) => text.replaceAll('2026-03-14 13:48:58', '2026/3/14 13:48')],
  ])('come from a file with %s', async (_, change) => {
    const lower = (lines) => lines.map((line) => line.toLowerCase());
    expect(lower(linesOf(await added(change(sample('strong')))))).toEqual(lower(SETS));
  });
});

test('a Sets column repeats its row', async () => {
  const sessions = await added('Date,Exercise,Sets,Reps\n2026-03-14,Squats,3,15');
  expect(sessions.map(({ reps }) => reps)).toEqual([15, 15, 15]);
});

test('no row is lost or split where a long file is read in chunks', async () => {
  const days = Array.from({ length: 3000 }, (_, index) => shiftDay('2016-01-01', index));
  const rows = days.map((day) => `${day},"Push Up",20,"two, ""short""\nlines"`);
  const sessions = await added(`Date,Exercise,Reps,Note\n${rows.join('\n')}`);
  expect(sessions.map(({ day }) => day)).toEqual(days);
  expect(new Set(sessions.map(({ note }) => note))).toEqual(new Set(['two, "short"\nlines']));
});

describe('what is left out', () => {
  test('is named, for an export', async () => {
    expect(await leftOut(sample('strong'))).toEqual([
      'No reps: Row 3',
      'With a weight: Squat',
      'Other exercises: Squat (Barbell)',
    ]);
  });

  test('is named by its row, for a sheet with slips', async () => {
    const text = `Title\n\nDate,Exercise,Reps,Note
2026-02-30,Squats,10
2027-01-07,Squats,10
2026-03-14,Squats,3x20
2026-03-14,Squats,1.000
2026-03-14,Squats,12.5
2026-03-14,Squats,11,tr\uFFFDs bien
2026-03-14,Squats,12,${'a'.repeat(201)}
Total,,23`;
    expect(linesOf(await added(text))).toEqual([
      '2026-03-14 squat full 11',
      '2026-03-14 squat full 12',
    ]);
    expect(await leftOut(text)).toEqual([
      'A date that cannot be read: Row 4 (2026-02-30)',
      'A date in the future: Row 5 (2027-01-07)',
      'Reps that are not a whole number up to 9999: Rows 6 (3x20), 7 (1.000), 8 (12.5)',
      'No exercise: Row 11',
      expect.stringMatching(/^Only the note.*: Row 9\. .* CSV UTF-8\.$/),
      'Only the note, which is over 200 characters: Row 10',
    ]);
  });
});

test.each([
  [' \n', /is empty/],
  ['2026-03-14,Squats,10', /No columns named Date, Exercise and Reps/],
  ['{"app":"push-up-rep-counter"}', /use Import backup/],
  ['Date,Exercise,Reps,Reps\n2026-03-14,Squats,10,9', /several Reps columns/],
  [`${HEADER}2026-03-14,Squats,10\n2026-03-15,"Squats,9\n2026-03-16,Squats,8`, /^Row 3 has a/],
  [`Date,Exercise,Sets,Reps\n${'2026-03-14,Squats,100,1\n'.repeat(501)}`, /over 50,000 sets/],
])('file %# is refused, with the cause', async (text, message) => {
  await expect(plan(text)).rejects.toThrow(message);
});

test('a file that is too large is refused unread', async () => {
  await expect(readCsv({ size: 21e6, text: jest.fn() })).rejects.toThrow(/over 20 MB/);
});

describe('a set that is here already', () => {
  test('is known after it was corrected, relabelled and moved', async () => {
    const edit = { reps: 5, variation: 'incline', day: '2026-01-01' };
    const stored = (await added(sample('sheet'))).map((session) => ({ ...session, ...edit }));
    expect(await added(sample('sheet'), stored)).toEqual([]);
  });

  test('stands for one of two equal sets', async () => {
    const stored = [cameraSet(14, { reps: 19, manualAdjust: 1 })];
    const first = await added(sample('strong'), stored);
    expect(linesOf(first)).toEqual(SETS.slice(1));
    expect(await added(sample('strong'), [...stored, ...first])).toEqual([]);
  });

  test('does not stand for an equal set at another time of the day', async () => {
    expect(await added(sample('strong'), [cameraSet(7, { reps: 20 })])).toHaveLength(4);
  });

  test('leaves the new rows of a log that has grown', async () => {
    const grown = `${sample('sheet')}2026-03-14,pushups,20\n`;
    expect(linesOf(await added(grown, await added(sample('sheet'))))).toEqual([SETS[1]]);
  });
});

describe('the export of this app', () => {
  async function history() {
    const typed = {
      id: 'typed',
      exercise: 'squat',
      variation: 'knees',
      reps: 9,
      day: '2026-03-14',
    };
    return inOrder([
      cameraSet(7, { reps: 20, manualAdjust: 2, note: '=1+1, "so"\nsaid' }),
      cameraSet(8, { reps: 22, variation: 'incline', utcOffsetMin: null }),
      manualSession(typed, NOW),
      ...(await added(sample('hevy'))),
      ...(await added(`${HEADER}2026-05-01,Squats,5\n2026-05-01,Squats,5`)),
    ]).reverse();
  }

  test('adds nothing to the phone that wrote it', async () => {
    const stored = await history();
    expect(await plan(await printCsv(stored), stored)).toMatchObject({ sessions: [], known: 9 });
  });

  test.each(['strong', 'sheet'])(
    'adds nothing, nor does %s, once one of two equal sets from there is corrected',
    async (name) => {
      for (const corrected of [0, 1]) {
        const stored = await added(sample(name));
        stored[corrected].reps = 21;
        expect(await added(await printCsv([...stored].reverse()), stored)).toEqual([]);
        expect(await added(sample(name), stored)).toEqual([]);
      }
    },
  );

  test('gives another phone the same sets, times and notes', async () => {
    const stored = await history();
    const facts = (sessions) =>
      sessions
        .map((set) => [set.day, clockOf(set), set.variation, set.reps + set.manualAdjust, set.note])
        .sort();
    expect(facts(await added(await printCsv(stored)))).toEqual(facts(stored));
  });

  test('of release 1.1.0 keeps its time zones, and is known after later changes', async () => {
    const sessions = await added(sample('export-1.1.0'));
    expect(sessions).toMatchObject([
      { day: '2026-03-14', reps: 22, utcOffsetMin: 540, note: '+2 at the end' },
      { day: '2026-04-03', reps: 30, utcOffsetMin: 120, exercise: 'squat' },
    ]);
    const changed = { reps: 18, variation: 'knees', startedAt: '2026-03-13T22:30:05.250Z' };
    expect(await added(sample('export-1.1.0'), [cameraSet(7, changed)])).toEqual([sessions[1]]);
  });
});
