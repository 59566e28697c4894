// One file, because each file pays for loading the whole app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { makeSet } from '@/testing/history-generator';
import * as RepChartModule from '@/components/charts/RepChart';
import { useHistory } from '@/stores/history';
import { sessionStore } from '@/stores/storage';
import { relaunchApp, renderApp, settle } from '@/testing/render-app';
import { pass, setAppState, setOf, startSet } from '@/testing/live-app';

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
      workouts: [makeSet({ day: '2027-01-05', reps: 60 })],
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

  test('roll over on return to the foreground, and a past week follows a delete', async () => {
    const done = makeSet({ day: '2027-01-05', reps: 60 });
    await renderApp({ url: '/challenges', workouts: [done] });

    jest.setSystemTime(new Date(2027, 0, 12, 8));
    await setAppState('active');
    shows('5 days remaining');
    shows('Completed');

    await act(() => useHistory.getState().remove(done.session));
    await restart('/challenges');
    expect(screen.getAllByText('Missed')).toHaveLength(3);
    expect(challenge('pushup-reps')).toHaveTextContent(/0 \/ 66/);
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
    await renderApp({ url: '/settings', workouts: [pushups], settings: { hapticsOn: false } });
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
  await renderApp({ workouts: [pushups] });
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
