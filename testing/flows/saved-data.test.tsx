// One file, because each file pays for loading the whole app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal, TextInput } from 'react-native';
import { phoneFiles } from '@/testing/fake-files';
import { makeSet } from '@/testing/history-generator';
import * as RepChartModule from '@/components/charts/RepChart';
import { useHistory } from '@/stores/history';
import { sessionStore } from '@/stores/storage';
import { relaunchApp, renderApp, settle } from '@/testing/render-app';
import { finishSet, pass, setAppState, setOf, startSet } from '@/testing/live-app';

// A Wednesday. The test locale's week runs from Sunday the 3rd to Saturday the 9th.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 18) }));

const pushups = makeSet({ day: '2027-01-06', reps: 20, activeSeconds: 48 });
const squats = makeSet({ day: '2027-01-05', reps: 12, exercise: 'squat' });
const detailUrl = `/session/${pushups.session.id}`;

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const challenge = (id) => screen.getByTestId(`challenge-${id}`);

const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const failNextWrite = () =>
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

/** The next such call to storage takes so long, and then works. */
function slowNext(method, seconds) {
  const call = AsyncStorage[method].getMockImplementation();
  AsyncStorage[method].mockImplementationOnce((...args) =>
    new Promise((resolve) => setTimeout(resolve, 1000 * seconds)).then(() => call(...args)),
  );
}

function pick(contents) {
  phoneFiles.picked = { uri: 'file:///tmp/picked.json' };
  phoneFiles.contents.set(phoneFiles.picked.uri, contents);
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function goTo(url) {
  act(() => router.navigate(url));
  await settle();
}

async function restart(url?: string) {
  screen.unmount();
  await relaunchApp(url);
}

describe('Challenges', () => {
  test('roll over at midnight while the app is open', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 23, 59, 58));
    await renderApp({
      url: '/challenges',
      sets: [makeSet({ day: '2027-01-05', reps: 60 })],
    });
    shows('1 day remaining');

    await pass(2);
    shows('7 days remaining');
    expect(challenge('pushup-reps')).toHaveTextContent(/0 \/ 66/);
    expect(screen.getAllByText(/Completed|Missed/).map(({ props }) => props.children)).toEqual([
      'Completed',
      'Missed',
      'Missed',
    ]);
  });

  test('roll over on return to the foreground, and both weeks follow a delete', async () => {
    const done = makeSet({ day: '2027-01-05', reps: 60 });
    await renderApp({ url: '/challenges', sets: [done] });

    jest.setSystemTime(new Date(2027, 0, 12, 8));
    await setAppState('active');
    shows('5 days remaining');
    shows('Completed');

    await act(() => useHistory.getState().remove(done.session));
    await restart('/challenges');
    expect(screen.getAllByText('Missed')).toHaveLength(3);
    expect(challenge('pushup-reps')).toHaveTextContent(/0 \/ 50/);
  });
});

describe('Settings', () => {
  test('open from Home, and are kept, also after a failed write', async () => {
    await renderApp();
    await press('Settings');
    for (const name of ['Haptics', 'Rep sound', 'Spoken count']) await press(name, 'switch');
    for (const name of ['10 s', 'Back']) await press(name, 'radio');
    failNextWrite();
    await press('Monday', 'radio');
    await press('Retry');
    lacks(/could not be saved/);

    expect(await sessionStore.getSettings()).toMatchObject({
      hapticsOn: false,
      soundOn: false,
      spokenCountOn: true,
      countdownSec: 10,
      cameraFacing: 'back',
      weekStartsOn: 1,
    });
  });

  test('delete all data needs the word, in any case', async () => {
    await renderApp({ url: '/settings', sets: [pushups], settings: { hapticsOn: false } });
    await press('Delete all data');
    typeInto('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
    typeInto('Type DELETE to confirm', ' delete ');
    await press('Delete everything');

    shows('All data has been deleted.');
    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    await goTo('/challenges');
    expect(challenge('pushup-reps')).toHaveTextContent(/0 \/ 50/);

    await act(() => useHistory.getState().save(squats));
    expect(await sessionStore.getChallenges()).toHaveLength(3);
  });

  test('a delete that is under way cannot be cancelled', async () => {
    await renderApp({ url: '/settings', sets: [pushups] });
    await press('Delete all data');
    typeInto('Type DELETE to confirm', 'DELETE');
    slowNext('multiRemove', 7);
    await press('Delete everything');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    await pass(7);
    shows('All data has been deleted.');
  });

  test('a backup goes to the share sheet, leaves no copy after a wipe, and comes back', async () => {
    await renderApp({
      url: '/settings',
      sets: [pushups, squats],
      settings: { hapticsOn: false },
    });
    await press('Export CSV');
    await press('Export backup');
    shows(/^Made rep-counter-backup-2027-01-06.json, with 2 sets. Check that/);
    const [csv, backup] = phoneFiles.shared.splice(0);
    expect([csv.mimeType, backup.mimeType]).toEqual(['text/csv', 'application/json']);
    await press('Delete all data');
    typeInto('Type DELETE to confirm', 'DELETE');
    await press('Delete everything');
    expect([...phoneFiles.contents]).toEqual([]);

    await press('Import backup');
    lacks(/import(ed|ing…)/i);
    pick(csv.text);
    await press('Import backup');
    shows(/^Nothing was imported. This file is not a backup/);
    pick(Buffer.from(readFileSync('testing/fixtures/backup-2.json', 'utf8'), 'latin1'));
    await press('Import backup');
    shows(/another text encoding/);
    pick(backup.text);
    await press('Import backup');
    shows('Added 2 sets.');
    lacks('All data has been deleted.');
    shows('Last backup exported on Jan 6, 2027.');
    expect(useHistory.getState().sessions).toEqual([pushups.session, squats.session]);
    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  });

  test('Home mentions sets that have long been in no backup, until one is exported and kept', async () => {
    await renderApp({ sets: [pushups, makeSet({ day: '2026-12-07', reps: 5 })] });
    await press(/^2 sets in no backup/);
    await press('Export CSV');
    shows('No backup has been exported yet.');
    await press('Export backup');
    await press('I did not save it');
    shows('No backup has been exported yet.');
    await press('Export backup');
    await restart();
    lacks(/in no backup/);
    await goTo('/settings');
    shows('Last backup exported on Jan 6, 2027.');
    phoneFiles.shared.length = 0;
  });

  test('an export that lacks something is shared only on request', async () => {
    await renderApp({ url: '/settings', sets: [pushups] });
    await AsyncStorage.setItem('repcounter:sessions:2026-12', '{"format":99}');
    await press('Export backup');
    await press('OK');
    shows(/^Nothing was exported: the data for your sets of December 2026/);
    expect(phoneFiles.shared).toEqual([]);
    await press('Export what can be read');
    expect(phoneFiles.shared[0].uri).toMatch(/-incomplete.json$/);
    shows('No backup has been exported yet.');
  });
});

test('a storage fault under an open dialog mounts no second Modal, and keeps what was typed', async () => {
  await renderApp({ url: detailUrl, sets: [pushups] });
  await press('Edit note');
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), 'Easy');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await press('Save');
  shows(/cannot be read just now/);

  AsyncStorage.getItem.mockResolvedValueOnce('{"format":99}');
  await press('Retry');
  shows('A problem with your data');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await press('OK');
  await press('Retry');
  expect(await sessionStore.listSessions()).toMatchObject([{ note: 'Easy' }]);
});

describe('slow storage', () => {
  test('a delete of 7 s says that it is still working, and then is done', async () => {
    await renderApp({ url: detailUrl, sets: [pushups] });
    await press('Delete set');
    slowNext('setItem', 7);
    await press('Delete');
    lacks(/Still working/);
    await pass(6);
    shows(/Still working/);
    await pass(1);
    lacks(/Still working|could not/);
    expect(useHistory.getState().sessions).toEqual([]);
  });

  test('a save of 7 s cannot be discarded meanwhile, and then is done', async () => {
    await finishSet(3);
    slowNext('multiSet', 7);
    await press('Save');
    await pass(5);
    shows(/Still working/);
    expect(screen.getByRole('button', { name: 'Discard' })).toBeDisabled();
    act(() => router.back());
    expect(screen.getByRole('button', { name: 'Discard set' })).toBeDisabled();
    await pass(2);
    lacks(/Still working|could not|Discard/);
    expect(screen.getByTestId('today-reps')).toHaveTextContent('3');
  });
});

describe('a launch', () => {
  const OFFER = 'Save your unfinished workout?';

  async function launchWith(prepare: () => Promise<unknown>) {
    await AsyncStorage.clear();
    await prepare();
    await relaunchApp();
  }

  test('offers each interrupted session until it is saved or discarded', async () => {
    await launchWith(() => sessionStore.saveDraft(pushups));
    shows('Push-ups: 20 reps in 00:48');
    failNextWrite();
    await press('Save');
    await press('Ask me next time');
    await restart();
    await press('Save');
    lacks(OFFER);

    await sessionStore.saveDraft(squats);
    await restart();
    await press('Discard');
    await press('Discard');
    await restart();
    lacks(OFFER);
    expect(await sessionStore.listSessions()).toEqual([pushups.session]);
    expect(await sessionStore.getRepEvents(pushups.session.id)).toMatchObject(pushups.reps);
  });

  test('offers the sets of a workout together, in order, with one Save', async () => {
    await launchWith(() => Promise.all([pushups, squats].map(sessionStore.saveDraft)));
    expect(screen.getAllByText(/reps in/)).toHaveLength(2);
    expect(screen.getAllByText(/reps in/)[0]).toHaveTextContent(/^Squats: 12/);
    await press('Save');
    lacks(OFFER);
    expect(await sessionStore.load()).toMatchObject({
      sessions: [pushups.session, squats.session],
      drafts: [],
    });
  });

  test('says when a discarded set could not be removed', async () => {
    await launchWith(() => sessionStore.saveDraft(pushups));
    await press('Discard');
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('disk I/O error'));
    await press('Discard');
    shows('Not fully discarded');
  });

  test('whose first read takes 4.5 s shows a notice, then the history', async () => {
    slowNext('getAllKeys', 4.5);
    await renderApp({ sets: [pushups] });
    await pass(3);
    shows(/^Still trying to read your sets/);
    await pass(1.5);
    lacks(/Still trying/);
    expect(screen.getByTestId('today-reps')).toHaveTextContent('20');
  });

  test('whose reads fail for a minute shows a notice, then the history', async () => {
    await renderApp({ sets: [pushups] });
    const read = AsyncStorage.getItem.getMockImplementation();
    AsyncStorage.getItem.mockImplementation(() => Promise.reject(new Error('disk I/O error')));
    await restart();
    await pass(60);
    AsyncStorage.getItem.mockImplementation(read);
    shows(/^Still trying to read your sets/);
    await pass(30);
    lacks(/Still trying/);
    expect(screen.getByTestId('today-reps')).toHaveTextContent('20');
  });

  test('that cannot read a past week does not call it missed', async () => {
    await renderApp({ sets: [pushups] });
    await AsyncStorage.setItem('repcounter:sessions:2027-01', '{"format":99}');
    jest.setSystemTime(new Date(2027, 0, 12));
    await restart('/challenges');
    await press('OK');
    expect(screen.getAllByText('Not known')).toHaveLength(3);
  });

  test.each(['during a set', 'on Summary'])(
    'after a kill %s, the set can be saved',
    async (when) => {
      await startSet(setOf(3));
      await pass(9);
      if (when === 'on Summary') await press('Finish');

      // A killed app writes nothing on its way out.
      const atKill = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      screen.unmount();
      await settle();
      await launchWith(() => AsyncStorage.multiSet(atKill));
      await press('Save');
      expect(screen.getByTestId('today-reps')).toHaveTextContent('3');
      const [{ id }] = await sessionStore.listSessions();
      expect(await sessionStore.getRepEvents(id)).toHaveLength(3);
    },
  );

  test('does not offer a session that was saved just before the app was killed', async () => {
    await launchWith(() =>
      Promise.all([sessionStore.saveDraft(pushups), sessionStore.saveSession(pushups)]),
    );
    lacks(OFFER);
    expect(await sessionStore.listDrafts()).toEqual([]);
  });

  test('tells of damaged data once', async () => {
    await launchWith(() => AsyncStorage.setItem('repcounter:sessions:2027-01', '{oops'));
    shows(/was damaged/);
    await press('OK');
    lacks(/was damaged/);
    await restart();
    lacks(/was damaged/);
  });

  test.each(['/nowhere', '/session/none', '/tip/none'])('at %s leads back Home', async (url) => {
    await renderApp({ url });
    await press('Back to Home');
    expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
  });
});

test('a crash in a screen shows a way back, and a running session is offered', async () => {
  await renderApp({ sets: [pushups] });
  await sessionStore.saveDraft(squats);
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(RepChartModule, 'RepChart').mockImplementation(() => {
    throw new Error('A broken chart');
  });
  await goTo(detailUrl);
  shows('Something went wrong');

  await press('Back to Home');
  await press('Save');
  broken.mockRestore();
  silenced.mockRestore();
  expect(screen.getByRole('button', { name: 'Settings' })).toBeVisible();
  expect(await sessionStore.listSessions()).toEqual([pushups.session, squats.session]);
});
