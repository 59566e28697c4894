import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, testRouter } from 'expo-router/testing-library';
import { makeSet } from '@/testing/history-generator';
import { repsKey } from '@/lib/storage/keys';
import { useHistory } from '@/stores/history';
import { useSettings } from '@/stores/settings';
import { relaunchApp, renderApp, settle } from '@/testing/render-app';

// Sunday 31 January, a minute before a new week and a new month.
const TODAY = '2027-01-31';
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59) }));

async function openStats(sets = []) {
  const workouts = sets.map((fields) => makeSet(fields));
  await renderApp({ url: '/history/stats', workouts, settings: { weekStartsOn: 1 } });
  await settle();
  return workouts.map(({ session }) => session);
}

function expectFigures(figures) {
  const shown = Object.keys(figures).map((id) => [id, screen.getByTestId(id).props.children]);
  expect(Object.fromEntries(shown)).toEqual(figures);
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Gives every chart a width, as a phone's layout would. */
function layOutCharts() {
  for (const chart of screen.getAllByRole('img')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 160 } } });
  }
}

test('a fresh install shows 0 in every period, and no NaN', async () => {
  await openStats();
  for (const period of ['Week', 'Month', 'Year', 'All']) {
    await press('radio', period);
    layOutCharts();
    expectFigures({
      'total-pushup': '0',
      'best-squat': '0',
      'active-days': '0',
      'period-averageSet': '0',
      'longest-streak': '0 days',
    });
    expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'd'])).not.toMatch(/NaN|∞/);
    expect(screen.getByRole('button', { name: 'Earlier period' })).toBeDisabled();
  }
});

test('every figure follows a save, an edit and a delete', async () => {
  await openStats([{ day: '2027-01-30', reps: 12 }]);
  const { save, edit, remove } = useHistory.getState();
  const expectPushups = (total, best, days) => {
    expectFigures({
      'total-pushup': `${total}`,
      'best-pushup': `${best}`,
      'active-days': `${days}`,
      'period-reps': `${total}`,
      'current-streak': days === 1 ? '1 day' : `${days} days`,
    });
    expect(screen.getByLabelText(new RegExp(`^Reps a week: ${total} in 8 weeks`))).toBeVisible();
    expect(screen.getAllByRole('button', { name: /previous|first set/ })[0]).toHaveAccessibleName(
      new RegExp(`^Push-ups · ${best} reps`),
    );
    expect(screen.getByText(days === 1 ? /^From one set/ : /latest 2 sets/)).toBeVisible();
  };
  expectPushups(12, 12, 1);

  const workout = makeSet({ day: TODAY, reps: 20 });
  await act(() => save(workout));
  expectPushups(32, 20, 2);

  const measured = screen.getAllByText(/°$/)[0].props.children;
  await act(() => edit(workout.session, { manualAdjust: -10 }));
  expectPushups(22, 12, 2);
  expect(screen.getByText(measured)).toBeVisible();

  await act(() => remove(workout.session));
  expectPushups(12, 12, 1);
});

test('midnight starts the new month, and a new week start regroups at once', async () => {
  await openStats([
    { day: '2027-01-30', reps: 12 },
    { day: TODAY, reps: 20 },
  ]);
  await press('radio', 'Week');
  expectFigures({ 'active-days-month': '2', 'period-reps': '32' });

  await act(() => useSettings.getState().update({ weekStartsOn: 0 }));
  expectFigures({ 'period-reps': '20' });

  await press('radio', 'Month');
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expectFigures({ 'active-days-month': '0', 'period-reps': '0', 'current-streak': '2 days' });
  expect(screen.getAllByText('February 2027')).toHaveLength(2);
});

test('the period and the filter choose what is compared', async () => {
  await openStats([
    { day: '2026-12-10', reps: 10 },
    { day: '2027-01-10', reps: 15 },
    { day: '2027-01-11', reps: 25, exercise: 'squat' },
  ]);
  expectFigures({ 'period-reps': '40', 'period-sets': '2', 'longest-streak': '2 days' });
  expect(screen.getByLabelText('Up 300% from 10')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Later period' })).toBeDisabled();

  await press('radio', 'Push-ups');
  expectFigures({ 'period-reps': '15', 'longest-streak': '1 day', 'total-squat': '25' });
  expect(screen.queryByTestId('form-squat')).toBeNull();

  await press('button', 'Earlier period');
  expectFigures({ 'period-reps': '10' });
  expect(screen.getByRole('button', { name: 'Earlier period' })).toBeDisabled();
});

test('a record and a day of the calendar each open their session', async () => {
  const [first, second] = await openStats([
    { day: '2027-01-10', reps: 15 },
    { day: '2027-01-12', reps: 18 },
  ]);
  await press('button', /18 reps.*previous 15/);
  expect(screen).toHavePathname(`/session/${second.id}`);
  testRouter.back('/history/stats');

  await press('button', /^Sunday.*15 reps$/);
  await press('button', /15 reps.*lasted/);
  expect(screen).toHavePathname(`/session/${first.id}`);
});

test('a tap on a bar shows its value', async () => {
  await openStats([
    { day: '2026-12-08', reps: 7, exercise: 'squat' },
    { day: TODAY, reps: 20 },
  ]);
  layOutCharts();
  const [weeks] = screen.getAllByTestId('plot-touch');
  fireEvent(weeks, 'responderRelease', { nativeEvent: { locationX: 5 } });
  expect(screen.getByText('Push-ups 0 · Squats 7')).toBeVisible();
});

test('launch reads no rep events, and Stats reads those of 30 sets, once', async () => {
  const workouts = Array.from({ length: 31 }, (_, index) =>
    makeSet({ day: `2027-01-${String(index + 1).padStart(2, '0')}`, reps: 8 }),
  );
  (await renderApp({ workouts })).unmount();
  const getItem = jest.mocked(AsyncStorage.getItem).mockClear();
  const repReads = () => getItem.mock.calls.filter(([key]) => key.startsWith(repsKey(''))).length;

  await relaunchApp();
  expect(getItem).toHaveBeenCalled();
  expect(repReads()).toBe(0);

  testRouter.navigate('/history/stats');
  await settle();
  await press('radio', 'Year');
  expect(repReads()).toBe(30);
});
