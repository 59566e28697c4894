import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, testRouter } from 'expo-router/testing-library';
import { makeSet } from '@/testing/history-generator';
import { repsKey } from '@/lib/storage/keys';
import { noPartials } from '@/lib/model/session';
import { useHistory } from '@/stores/history';
import { storedData } from '@/stores/stored-data';
import { useSettings } from '@/stores/settings';
import { relaunchApp, renderApp, settle } from '@/testing/render-app';

// Sunday 31 January, a minute before a new week and a new month.
const TODAY = '2027-01-31';
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59) }));

async function openStats(sets = []) {
  const saved = sets.map((fields) => makeSet(fields));
  await renderApp({ url: '/history/stats', sets: saved, settings: { weekStartsOn: 1 } });
  await settle();
  return saved.map(({ session }) => session);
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
  for (const period of ['Week', 'Month', '8 weeks', 'Year', 'All']) {
    await press('radio', period);
    layOutCharts();
    expectFigures({
      'total-pushup': '0',
      'best-squat': '0',
      'active-days': '0',
      'period-reps': '0',
      'current-week-streak': '0 weeks',
      'longest-streak': '0 days',
    });
    expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'd'])).not.toMatch(/NaN|∞/);
    expect(screen.queryByRole('button', { name: 'Earlier period' })).toBeNull();
  }
  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent('No sets yet');
});

test('every figure follows a save, an edit and a delete', async () => {
  await openStats([{ day: '2027-01-30', reps: 12 }]);
  for (const card of ['Records', 'Form']) await press('button', card);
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
    expect(screen.getByText(days === 1 ? / in 1 set\./ : / in 2 sets\./)).toBeVisible();
  };
  expectPushups(12, 12, 1);

  const saved = makeSet({ day: TODAY, reps: 20 });
  await act(() => save(saved));
  expectPushups(32, 20, 2);

  const measured = screen.getAllByText(/°$/)[0].props.children;
  await act(() => edit(saved.session, { manualAdjust: -10 }));
  expectPushups(22, 12, 2);
  expect(screen.getByText(measured)).toBeVisible();

  await act(() => remove(saved.session));
  expectPushups(12, 12, 1);
});

test('midnight moves the period on, and a new week start regroups at once', async () => {
  await openStats([
    { day: '2027-01-25', reps: 5 },
    { day: '2027-01-30', reps: 12 },
    { day: TODAY, reps: 20 },
  ]);
  await press('button', 'Calendar');
  expectFigures({ 'active-days-month': '3', 'period-reps': '37', 'current-week-streak': '1 week' });
  expect(screen.getByText('37 reps this week')).toBeVisible();

  await act(() => useSettings.getState().update({ weekStartsOn: 0 }));
  expectFigures({ 'current-week-streak': '2 weeks' });
  expect(screen.getByText('20 reps this week')).toBeVisible();

  await press('radio', 'Week');
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expectFigures({ 'active-days-month': '0', 'period-reps': '32', 'current-streak': '2 days' });
  expect(screen.getByText('February 2027')).toBeVisible();
});

test('the period and the filter choose what is compared', async () => {
  await openStats([
    { day: '2026-12-10', reps: 10 },
    { day: '2027-01-10', reps: 15 },
    { day: '2027-01-11', reps: 25, exercise: 'squat' },
  ]);
  await press('radio', 'Month');
  for (const card of ['Form', 'Calendar']) await press('button', card);
  expectFigures({ 'period-reps': '40', 'period-sets': '2', 'longest-streak': '2 days' });
  expect(screen.queryByTestId('period-averageSet')).toBeNull();
  expect(screen.getByLabelText('Up 300% from 10')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Later period' })).toBeDisabled();

  await press('radio', 'Push-ups');
  expectFigures({
    'period-reps': '15',
    'period-averageSet': '15',
    'exercise-longest-streak': '1 day',
    'total-squat': '25',
  });
  expect(screen.queryByTestId(/^(form|line)-squat/)).toBeNull();

  await press('button', 'Earlier period');
  expectFigures({ 'period-reps': '10' });
  expect(screen.getByRole('button', { name: 'Earlier period' })).toBeDisabled();
});

test.each([
  [
    [40, 91],
    [43, 148],
    ['Up 8% from 40', 'Up 63% from 1 min 31 s'],
  ],
  [[125, 695], [126, 733], []],
])('only a change that says something is shown: %j to %j', async (before, after, changes) => {
  const set = (day, [reps, activeSeconds]) => ({ day, reps, activeSeconds, exercise: 'squat' });
  await openStats([set('2026-11-01', before), set(TODAY, after)]);
  const shown = screen.queryAllByLabelText(/^(Up|Down) /).map(({ props }) => props['aria-label']);
  expect([...new Set(shown)]).toEqual(changes);
});

test('a period that the first set barely touched is no comparison', async () => {
  await openStats(['2026-12-05', '2027-01-10', TODAY].map((day) => ({ day, reps: 10 })));
  expectFigures({ 'period-reps': '20' });
  expect(screen.queryByLabelText(/^Up /)).toBeNull();
});

test('the calendar returns with the period, and the period to today when all data is deleted', async () => {
  await openStats([
    { day: '2026-09-10', reps: 10 },
    { day: TODAY, reps: 15 },
  ]);
  for (const name of ['Calendar', 'Earlier calendar month']) await press('button', name);
  expect(screen.getByText('December 2026')).toBeVisible();
  for (const name of ['Earlier period', 'Later period']) await press('button', name);
  expect(screen.getByText('January 2027')).toBeVisible();

  for (const name of ['Earlier period', 'Earlier calendar month']) await press('button', name);
  await act(() => storedData.deleteAll());
  await act(() => useHistory.getState().save(makeSet({ day: TODAY, reps: 7 })));
  expectFigures({ 'period-reps': '7' });
});

test('a set that travel left in tomorrow is in the period and on the calendar', async () => {
  await openStats([{ day: '2027-02-01', reps: 9 }]);
  await press('button', 'Calendar');
  expectFigures({ 'period-reps': '9' });
  expect(screen.getByRole('button', { name: /9 reps.*lasted/ })).toBeVisible();
});

test('each exercise has its verdict, and a chart whose numbers agree with it', async () => {
  await openStats([
    ...Array.from({ length: 21 }, (_, index) => ({
      day: `2027-01-${11 + index}`,
      reps: 10 + index,
    })),
    { day: '2026-12-16', reps: 30, exercise: 'squat' },
  ]);
  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent(
    /^Getting stronger Your best set so far is 30, up from 16 on /,
  );
  expect(screen.getByLabelText(/Push-ups.*between 10 and 30\. 21 records/)).toBeVisible();
  expect(screen.getByTestId('verdict-squat')).toHaveTextContent(/^Last trained 46 days ago/);

  layOutCharts();
  const [strength] = screen.getAllByTestId('plot-touch');
  fireEvent(strength, 'responderRelease', { nativeEvent: { locationX: 20 } });
  expect(screen.getByText(/^11 on .* · record, up from 10$/)).toBeVisible();
});

test('a set far above the rest is drawn over the axis, named, and one tap from its correction', async () => {
  await openStats([
    ...[20, 20, 20, 20, 20].map((reps, index) => ({ day: `2027-01-2${index}`, reps })),
    ...[24, 200].map((reps, hour) => ({
      day: TODAY,
      reps,
      startedAt: `${TODAY}T1${hour}:00:00.000Z`,
    })),
  ]);
  layOutCharts();
  const { d } = screen.getByTestId('record-stars').props;
  const [outlier, record, first] = [...d.matchAll(/M[\d.]+,([\d.]+)/g)].map(([, y]) => Number(y));
  const chart = screen.getByLabelText(/^Best set of each day/);
  const gridLines = chart.findAll(({ props }) => props.y1 > 0 && props.x2 > 200);
  const top = Math.min(...gridLines.map(({ props }) => props.y1));
  expect(outlier).toBeLessThan(top - 12);
  expect(record).toBeGreaterThan(outlier + 10);
  expect(first).toBeGreaterThan(record + 10);

  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent(/so far is 24,/);
  await press('button', /^Was 200 on/);
  fireEvent.changeText(screen.getByLabelText('Reps'), '26');
  await press('button', 'Save');
  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent(/so far is 26,/);
  expect(screen.queryByText(/^Was /)).toBeNull();
});

test('form is set against the period before, for each exercise', async () => {
  const sets = (month, tooShallow) =>
    [10, 11, 12].map((date) => ({
      day: `${month}-${date}`,
      reps: 30,
      partials: { ...noPartials(), tooShallow, outOfView: 5 },
    }));
  await openStats([
    ...sets('2026-12', 10),
    ...sets('2027-01', 0),
    { day: '2027-01-03', reps: 8, exercise: 'squat' },
  ]);
  await press('radio', 'Month');
  await press('button', 'Form');
  expect(screen.getByTestId('form-verdict-pushup')).toHaveTextContent(
    /^Form is improving.*more of your attempts counted/,
  );
  expect(screen.getByLabelText('Attempts counted: 100%, before 75%')).toBeVisible();
  expect(screen.getByLabelText('Commonest miss: None, before Too shallow')).toBeVisible();
  expect(screen.getByLabelText(/^Depth: \d+°, before \d+°$/)).toBeVisible();
  expect(screen.getByTestId('form-squat')).toHaveTextContent(
    /8 attempts in 1 set\. A comparison takes 3 sets/,
  );
});

test('a record and a day of the calendar each open their session', async () => {
  const [first, second] = await openStats([
    { day: '2027-01-10', reps: 15 },
    { day: '2027-01-12', reps: 18 },
  ]);
  for (const card of ['Records', 'Calendar']) await press('button', card);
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
  const weeks = screen.getAllByTestId('plot-touch').at(-1);
  fireEvent(weeks, 'responderRelease', { nativeEvent: { locationX: 5 } });
  expect(screen.getByText(/^7 reps in the week of (7 Dec|Dec 7)$/)).toBeVisible();
  expect(screen.getByText('Push-ups 0 · Squats 7')).toBeVisible();
});

test('launch reads no rep events, and Stats reads at most 30 sets’ a period, once', async () => {
  const sets = Array.from({ length: 33 }, () => makeSet({ day: TODAY, reps: 8 }));
  (await renderApp({ sets })).unmount();
  const getItem = jest.mocked(AsyncStorage.getItem).mockClear();
  const repReads = () => getItem.mock.calls.filter(([key]) => key.startsWith(repsKey(''))).length;

  await relaunchApp();
  expect(getItem).toHaveBeenCalled();
  expect(repReads()).toBe(0);

  testRouter.navigate('/history/stats');
  await settle();
  await press('button', 'Form');
  await press('radio', 'Year');
  expect(repReads()).toBe(30);
});

test('each variation has its own best set, verdict and records, and the last trained opens', async () => {
  await openStats([
    { day: '2027-01-05', reps: 18, variation: 'knees' },
    { day: '2027-01-20', reps: 5 },
    { day: '2027-01-30', reps: 7 },
  ]);
  expectFigures({ 'total-pushup': '30', 'best-pushup': '7' });
  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent(/so far is 7, up from 5/);
  expect(screen.getByLabelText(/Push-ups: between 5 and 7\. 2 records/)).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Incline' })).toBeNull();

  await press('radio', 'Knees');
  expectFigures({ 'total-pushup': '30', 'best-pushup': '18' });
  expect(screen.getByText('Best set (knees)')).toBeVisible();
  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent(/^Last trained 26 days ago/);

  await act(() =>
    useHistory.getState().save(makeSet({ day: TODAY, reps: 11, variation: 'incline' })),
  );
  expectFigures({ 'best-pushup': '11' });
});

test('a goal is set, drawn, kept, reached and removed', async () => {
  await openStats(
    Array.from({ length: 21 }, (_, day) => ({ day: `2027-01-${11 + day}`, reps: 10 + day })),
  );
  async function saveGoal(typed) {
    fireEvent.changeText(screen.getByLabelText('Reps in a row'), typed);
    await press('button', 'Save');
  }
  await press('button', 'Set a goal');
  await saveGoal('30');
  expect(screen.getByText('You have already done 30. Aim higher.')).toBeVisible();
  await saveGoal(' 40 ');

  await relaunchApp('/history/stats');
  layOutCharts();
  expect(screen.getByTestId('goal-line')).toBeVisible();
  expect(screen.getByText(/^10 to go\. At this rate, around (10 Feb|Feb 10)\.$/)).toBeVisible();

  await act(() => useHistory.getState().save(makeSet({ day: TODAY, reps: 40 })));
  await press('button', /^Goal: 40 in a row, Reached/);
  await press('radio', 'Incline');
  await saveGoal('15');
  expect(screen.queryByTestId('goal-line')).toBeNull();

  await press('button', 'Goal: 15 in a row (incline), 15 to go');
  await press('button', 'Remove goal');
  expect(screen.getByRole('button', { name: 'Set a goal' })).toBeVisible();
});

test('sets without the camera count, but bend neither time nor form', async () => {
  const typed = { source: 'manual', activeSeconds: null, hasTimeOfDay: false };
  await openStats([
    { day: '2026-11-01', reps: 10, activeSeconds: 50 },
    { day: '2027-01-30', reps: 9, activeSeconds: 30, partials: { ...noPartials(), tooFast: 1 } },
    { day: TODAY, reps: 15, ...typed },
  ]);
  for (const card of ['Form', 'Calendar']) await press('button', card);
  expectFigures({ 'period-reps': '24', 'best-pushup': '15', 'period-activeSeconds': '30 s' });
  expect(screen.getByText('in 1 timed set')).toBeVisible();
  expect(screen.queryByLabelText(/from 50 s/)).toBeNull();
  expect(screen.getByLabelText(/^Attempts counted: 90%/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Push-ups · 15 reps' })).toBeVisible();
});

test('a set in the year 9999 is in the totals, named, and no obstacle to All', async () => {
  const [set] = await openStats([{ day: '9999-06-01', reps: 9 }]);
  await press('radio', 'All');
  expectFigures({ 'total-pushup': '9', 'period-reps': '0' });
  expect(screen.getByTestId('verdict-pushup')).toHaveTextContent(/^Too early to tell/);
  await press('button', /9 reps.*9999/);
  expect(screen).toHavePathname(`/session/${set.id}`);
});
