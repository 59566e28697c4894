import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Crypto from 'expo-crypto';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { cameraSource } from '@/lib/pose/camera-source';
import { createListeners } from '@/lib/pose/listeners';
import { useHistory } from '@/stores/history';
import { sessionStore } from '@/stores/storage';
import { phoneFiles } from '@/testing/fake-files';
import { makeSet } from '@/testing/history-generator';
import { renderApp } from '@/testing/render-app';
import { lacks, press, shows, typeInto } from '@/testing/screen';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 18) }));

const stored = async (...fields) =>
  (await sessionStore.listSessions()).map((session) => fields.map((field) => session[field]));
const failNextWrite = () =>
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

describe('Add a set', () => {
  beforeEach(() => void jest.spyOn(Crypto, 'randomUUID').mockReturnValue('typed'));

  test('mends a streak, and makes nothing up', async () => {
    const sets = ['2027-01-04', '2027-01-06'].map((day) => makeSet({ day, reps: 20 }));
    await renderApp({ url: '/history', sets });
    await press('Add a set');
    expect(screen.getByRole('button', { name: 'Later day' })).toBeDisabled();
    await press('Save');
    shows('Enter a whole number, 1 to 9999.');
    await press('Knees', 'radio');
    typeInto('Reps', ' 15 ');
    await press('Earlier day');
    failNextWrite();
    await press('Save');
    await press('Retry');

    shows('Added: Push-ups (knees), 15 reps · Yesterday');
    expect(await stored('day', 'source', 'activeSeconds', 'cameraFacing')).toEqual([
      expect.anything(),
      ['2027-01-05', 'manual', null, null],
      expect.anything(),
    ]);
    await press('Push-ups (knees), 15 reps, Added by hand, a record');
    shows(/2027 · Added by hand$/);
    for (const text of ['Duration', 'Reps per minute', 'Rep by rep']) lacks(text);

    await press('Correct rep count');
    lacks(/camera counted/);
    typeInto('Reps', '16');
    await press('Save');
    lacks(/by you/);
    expect((await stored('reps'))[1]).toEqual([16]);
  });

  test('is offered when the camera fails, for that exercise', async () => {
    const { subscribe, emitStatus } = createListeners();
    jest.spyOn(cameraSource, 'subscribe').mockImplementation(subscribe);
    jest.spyOn(cameraSource, 'start').mockImplementation(() => emitStatus('no-camera'));
    await renderApp({ url: '/setup?exercise=squat' });
    await press('Add a set');
    typeInto('Reps', '12');
    await press('Save');
    shows('Added: Squats, 12 reps · Today');
    expect(await stored('day', 'exercise', 'reps')).toEqual([['2027-01-06', 'squat', 12]]);
  });

  test('takes no day in the future, and asks before it drops a count', async () => {
    await renderApp({ url: '/history', settings: { variation: 'knees' } });
    await press('Squats', 'radio');
    await press('Add a set');
    typeInto('Reps', '30');
    await press('Calendar');
    expect(screen.getByRole('radio', { name: /^Thursday.*\b7\b/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Later month' })).toBeDisabled();
    await press('Earlier month');
    await press(/\b24\b/, 'radio');
    await press('Cancel');
    await press('Keep editing');
    await press('Save');
    expect(await stored('day', 'exercise', 'variation', 'reps')).toEqual([
      ['2026-12-24', 'squat', 'full', 30],
    ]);
  });
});

describe('a set’s page', () => {
  const sets = [4, 5, 6].map((date) => makeSet({ day: `2027-01-0${date}`, reps: 20 - date }));
  const open = (set) => renderApp({ url: `/session/${set.session.id}`, sets });

  test('moves it to another month', async () => {
    await open(sets[2]);
    await press('Change date');
    await press('Earlier month');
    await press(/\b31\b/, 'radio');
    await press('Save');
    shows(/^Thursday.*December.*2026 · /);
    expect((await stored('day')).flat()).toEqual(['2027-01-05', '2027-01-04', '2026-12-31']);
  });

  test('changes its variation, or also that of all earlier sets, and records follow', async () => {
    await open(sets[1]);
    lacks(/record/);
    await press('Change variation, Full');
    await press('Incline', 'radio');
    await press('Save');
    shows(/first record/);
    expect((await stored('variation')).flat()).toEqual(['full', 'incline', 'full']);

    await press('Change variation, Incline');
    await press('Knees', 'radio');
    shows(/^Marks 1 more set as Knees/);
    await press('Also all earlier sets', 'switch');
    await press('Save');
    lacks(/record/);
    expect((await stored('variation')).flat()).toEqual(['full', 'knees', 'knees']);
  });

  test('does not put Lenient count’s reps down to the trainee', async () => {
    const set = makeSet({ day: '2027-01-06', reps: 10, manualAdjust: 3, lenientReps: 3 });
    await renderApp({ url: `/session/${set.session.id}`, sets: [set] });
    shows(/Lenient count/);
    lacks(/by you/);
  });
});

describe('Import CSV', () => {
  async function choose(button, text) {
    phoneFiles.picked = { uri: 'content://log.csv' };
    phoneFiles.contents.set('content://log.csv', text);
    await press(button);
    await finish();
  }
  const finish = () => act(() => jest.advanceTimersByTimeAsync(100));
  const strong = readFileSync('testing/fixtures/csv/strong.csv', 'utf8');

  test('shows what it found before it stores anything, and adds it once', async () => {
    const app = await renderApp({ url: '/settings' });
    phoneFiles.picked = null;
    await press('Import CSV');
    expect(app.getPathname()).toBe('/settings');

    await choose('Import CSV', strong);
    for (const text of ['Push-ups (knees)', /best set 30$/, 'Squat (Barbell)']) shows(text);
    expect(await stored()).toEqual([]);
    await press('Import 4 sets');
    shows('4 sets imported.');
    await press('Open History');
    expect(app.getPathname()).toBe('/history');
    expect(screen.getAllByText(/ · Imported$/)).toHaveLength(4);

    act(() => router.push('/import'));
    await choose('Choose a CSV file', strong);
    shows('Nothing new to import');
  });

  test('is offered by an empty History, and asks about a date that it cannot settle', async () => {
    await renderApp({ url: '/history' });
    await press('Import');
    await choose('Choose a CSV file', 'Day,Weight\n03/04/2026,80');
    shows(/^No columns named/);
    await choose('Choose a CSV file', 'Date,Exercise,Reps\n03/04/2026,Squats,10');
    shows('Which date is 03/04/2026?');
    await press(/^Month first: .*Mar/);
    await press('Import 1 set');
    expect(await stored('day')).toEqual([['2026-03-04']]);
  });

  test('says what did not fit, and offers the rest', async () => {
    await renderApp({ url: '/import' });
    await choose('Choose a CSV file', strong);
    const setItem = jest.mocked(AsyncStorage.setItem);
    const write = setItem.getMockImplementation();
    setItem.mockImplementation((key, value) =>
      key.includes('2026-03') ? Promise.reject(new Error('disk is full')) : write(key, value),
    );
    await press('Import 4 sets');
    setItem.mockImplementation(write);
    shows(/^1 set imported\. 3 could not be saved\./);
    await press('Import 3 sets');
    expect(await stored()).toHaveLength(4);
  });

  test('goes on when its screen is closed, and leaves no old message behind', async () => {
    await renderApp({ url: '/import' });
    await choose('Choose a CSV file', strong);
    fireEvent.press(screen.getByRole('button', { name: 'Import 4 sets' }));
    await press('Back');
    expect(await stored()).toHaveLength(4);
    act(() => router.push('/import'));
    shows('Choose a CSV file');
  });

  test('waits while part of the history cannot be read', async () => {
    await renderApp({ url: '/import' });
    act(() => useHistory.setState({ whole: false }));
    await choose('Choose a CSV file', strong);
    shows(/^Part of your history cannot be read/);
  });
});
