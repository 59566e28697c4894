import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { noPartials } from '@/lib/model/session';
import { TIP_NOTES } from '@/lib/tips/notes';
import { useHistory } from '@/stores/history';
import { sessionStore } from '@/stores/storage';
import { makeSet } from '@/testing/history-generator';
import { relaunchApp, renderApp, settle } from '@/testing/render-app';
import { lacks, press, shows, typeInto } from '@/testing/screen';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 18) }));

const pushups = makeSet({ day: '2027-01-06', reps: 20, activeSeconds: 48 });
const squats = makeSet({ day: '2027-01-05', reps: 12, exercise: 'squat' });
const detailUrl = `/session/${pushups.session.id}`;
const thisMorning = (hour, fields) =>
  makeSet({ day: '2027-01-06', startedAt: new Date(2027, 0, 6, hour).toISOString(), ...fields });

describe('History', () => {
  test('says how to begin when it is empty', async () => {
    await renderApp({ url: '/history' });
    shows('No workouts yet — start one from Home.');
  });

  test('groups by day, filters, and opens a session', async () => {
    await renderApp({ url: '/history', sets: [squats, pushups] });
    const lines = () =>
      screen.getAllByText(/^(Today|Yesterday|\d+ reps)$/).map((line) => line.props.children);
    expect(lines()).toEqual(['Today', '20 reps', 'Yesterday', '12 reps']);
    await press('Push-ups', 'radio');
    expect(lines()).toEqual(['Today', '20 reps']);

    await press(/^Push-ups, 20 reps/);
    for (const text of [/January 6, 2027|6 January 2027/, '00:48', /^3\d[.,]\d$/, 'Rep 20 of 20'])
      shows(text);
  });

  test('totals each day under the filter, and marks the sets that were records', async () => {
    const sets = [
      thisMorning(7, { reps: 15 }),
      thisMorning(8, { reps: 13, manualAdjust: 2 }),
      thisMorning(9, { reps: 30, exercise: 'squat' }),
      pushups,
    ];
    await renderApp({ url: '/history', sets });
    shows('Push-ups 50 · Squats 30 · 4 sets');
    await press('Push-ups', 'radio');
    shows('Push-ups 50 · 3 sets');
    const marks = () =>
      screen
        .getAllByRole('button', { name: /^Push-ups, / })
        .map(({ props }) => props.accessibilityLabel.endsWith('a record'));
    expect(marks()).toEqual([true, false, true]);

    act(() => useHistory.setState({ whole: false }));
    expect(marks()).toEqual([false, false, false]);
    act(() => useHistory.setState({ whole: true }));
  });
});

describe('Session Detail', () => {
  test('shows partial reps, and the best that a record beat', async () => {
    const set = thisMorning(13, { reps: 22, partials: { ...noPartials(), tooShallow: 3 } });
    await renderApp({ url: `/session/${set.session.id}`, sets: [pushups, set] });
    shows(/^3 partial reps/);
    shows('A record: the best until then was 20 reps');
  });

  test('a slow delete cannot be cancelled, and goes back no further than History', async () => {
    const app = await renderApp({ url: '/history', sets: [pushups, squats] });
    const { remove } = useHistory.getState();
    let letThrough;
    const slowStorage = new Promise((resolve) => (letThrough = resolve));
    act(() => useHistory.setState({ remove: (set) => slowStorage.then(() => remove(set)) }));
    await press(/^Push-ups, 20 reps/);
    await press('Delete set');
    await press('Delete');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    fireEvent(screen.getByText('Delete this set?'), 'requestClose');
    shows('Delete this set?');

    // A browser's Back button, which no dialog can hold.
    act(router.back);
    act(() => useHistory.setState({ remove }));
    letThrough();
    await settle();
    lacks('20 reps');
    expect(app.getPathname()).toBe('/history');
  });

  test('keeps a note through a refusal, a cancel and a failed save', async () => {
    await renderApp({ url: detailUrl, sets: [pushups] });
    await press('Edit note');
    typeInto('Note', '💪'.repeat(203));
    await press('Save');
    shows('A note holds 200 characters. Remove 3.');

    typeInto('Note', ' Felt <b>good</b> ');
    await press('Cancel');
    await press('Keep editing');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Save');
    shows(/could not be saved/);
    await press('Retry');

    screen.unmount();
    await relaunchApp(detailUrl);
    shows('Felt <b>good</b>');
  });

  test('a corrected count moves the challenge', async () => {
    await renderApp({ url: detailUrl, sets: [pushups] });
    await press('Correct rep count');
    typeInto('Reps', ' 55 ');
    await press('Save');
    await press('Back');
    await press(/Weekly challenges/);
    expect(screen.getByTestId('challenge-pushup-reps')).toHaveTextContent(/55 \/ 50Completed/);
  });

  test('deletes only after a confirmation, and returns to the list', async () => {
    await renderApp({ url: '/history', sets: [pushups, squats] });
    await press(/^Push-ups, 20 reps/);
    await press('Delete set');
    await press('Cancel');
    expect(await sessionStore.listSessions()).toHaveLength(2);

    await press('Delete set');
    await press('Delete');
    shows('12 reps');
    lacks('20 reps');
    expect(await sessionStore.listSessions()).toEqual([squats.session]);
  });
});

test('Tips lists every note, and opens one as formatted text', async () => {
  await renderApp({ url: '/tips' });
  for (const { title } of TIP_NOTES) shows(title);
  await press('Where to put the phone');
  shows(/^Prop it up about two metres away, so/);
});
