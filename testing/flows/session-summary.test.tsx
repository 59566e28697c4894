import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { makeSet } from '@/testing/history-generator';
import { sessionStore } from '@/stores/storage';
import { relaunchApp, settle } from '@/testing/render-app';
import { button, finishSet, framesOf, pass, setOf, startSet, tap } from '@/testing/live-app';

const savedCounts = async () => (await sessionStore.listSessions()).map(({ reps }) => reps);

test('Summary shows the set, and Save stores it once however often it is tapped', async () => {
  const app = await startSet(setOf(4), { settings: { targets: { pushup: 10 } } });
  await pass(12);
  await tap('+1');
  await tap('Finish');
  expect(screen.getByTestId('summary-reps')).toHaveTextContent('5');
  expect(screen.getByTestId('summary-duration')).toHaveTextContent('00:12');
  expect(screen.getByTestId('summary-pace')).toHaveTextContent(/^25[.,]0$/);
  expect(screen.getByText('New best set')).toBeVisible();
  expect(screen.getByTestId('gain-pushup-reps')).toHaveTextContent(/\+5.*5 \/ 50/);
  expect(screen.getByText('Rep 4 of 4')).toBeVisible();

  const store = jest.spyOn(sessionStore, 'saveSession');
  const [save, again] = [button('Save'), button('Save and go again')];
  [save, save, again].forEach((control) => fireEvent.press(control));
  await settle();
  expect(store).toHaveBeenCalledTimes(1);
  expect(app.getPathname()).toBe('/');
  const [saved] = await sessionStore.listSessions();
  expect(saved).toMatchObject({ reps: 4, manualAdjust: 1, activeSeconds: 12, targetReps: 10 });
  expect(await sessionStore.getRepEvents(saved.id)).toHaveLength(4);
  expect(await sessionStore.listDrafts()).toEqual([]);
});

test.each([
  [2, true],
  [3, false],
])('after a best set of %i, three reps are a record: %s', async (reps, isRecord) => {
  await finishSet(3, { workouts: [makeSet({ day: '2020-03-01', reps })] });
  expect(screen.queryByText(`Previous best: ${reps} reps`) !== null).toBe(isRecord);
  expect(screen.queryByText('New best set') !== null).toBe(isRecord);
});

test('a failed save keeps the set, and Retry stores it', async () => {
  const app = await finishSet(2);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await tap('Save');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByTestId('summary-reps')).toHaveTextContent('2');
  expect(await savedCounts()).toEqual([]);

  await tap('Retry');
  expect(app.getPathname()).toBe('/');
  expect(await savedCounts()).toEqual([2]);
});

test.each([0, 3])('"Save and go again" leads to a new set after %i s', async (countdownSec) => {
  const frames = framesOf([
    { holdSec: 5 },
    { reps: 2 },
    { holdSec: 6 },
    { reps: 1 },
    { holdSec: 2 },
  ]);
  await startSet(frames, { settings: { countdownSec } });
  await pass(10);
  await tap('Finish');
  await tap('Save and go again');
  expect(screen.getByTestId(countdownSec ? 'countdown' : 'rep-count')).toHaveTextContent(
    String(countdownSec),
  );
  await pass(8);
  await tap('Finish');
  await tap('Save');
  expect(await savedCounts()).toEqual([1, 2]);
});

test('half squats end at zero with the reason, and only Discard is offered', async () => {
  const app = await startSet(setOf(3, { exercise: 'squat', bottomDeg: 125 }), {
    exercise: 'squat',
  });
  await pass(4.5);
  expect(screen.getByText('Go lower')).toBeVisible();
  await pass(5);
  await tap('Finish');
  expect(screen.getByText(/The reps were too shallow/)).toBeVisible();
  expect(screen.getByText('3 partial reps, not counted')).toBeVisible();
  expect(screen.getAllByRole('button')).toEqual([button('Discard')]);
  await tap('Discard');
  await tap('Discard set');
  expect(app.getPathname()).toBe('/');
});

test('Discard asks first, and then keeps nothing', async () => {
  await finishSet(2);
  await tap('Discard');
  await tap('Cancel');
  expect(await sessionStore.listDrafts()).toHaveLength(1);
  await tap('Discard');
  await tap('Discard set');
  expect(await sessionStore.listDrafts()).toEqual([]);
  expect(await savedCounts()).toEqual([]);
});

test('each rep is checkpointed at once, and a set corrected to zero is not', async () => {
  await startSet(setOf(1));
  await pass(4.5);
  const [draft] = await sessionStore.listDrafts();
  expect(draft).toMatchObject({ session: { reps: 1 }, reps: [{}] });
  await tap('−1');
  expect(await sessionStore.listDrafts()).toEqual([]);
});

test('a Summary that was never saved is offered at the next launch', async () => {
  await finishSet(2);
  screen.unmount();
  await relaunchApp();
  expect(screen.getByText('Push-ups: 2 reps in 00:07')).toBeVisible();
  await tap('Save');
  expect(await savedCounts()).toEqual([2]);
});
