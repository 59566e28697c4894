import { act, fireEvent, screen } from 'expo-router/testing-library';
import { makeSet } from '@/testing/history-generator';
import { useHistory } from '@/stores/history';
import { renderApp } from '@/testing/render-app';

const TODAY = '2027-01-06';

// A Wednesday, a minute before midnight.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 23, 59) }));

function expectHome(reps, streak, ring) {
  expect(screen.getByTestId('today-reps')).toHaveTextContent(reps);
  expect(screen.getByTestId('streak')).toHaveTextContent(streak);
  expect(screen.getByRole('button', { name: `Weekly challenges, ${ring} done` })).toBeVisible();
}

test('a fresh install shows zeros, and Home leads everywhere', async () => {
  await renderApp();
  expectHome('0', '0-day streak', '0%');
  expect(screen.getByRole('button', { name: 'Squats' })).toBeVisible();

  fireEvent.press(screen.getByRole('button', { name: /Weekly challenges/ }));
  expect(screen).toHavePathname('/challenges');
  fireEvent.press(screen.getByLabelText('Home'));
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  expect(screen).toHavePathname('/settings');
});

test('Home follows a save, an edit and a delete', async () => {
  await renderApp({ sets: [makeSet({ day: '2027-01-05', reps: 25 })] });
  const { save, edit, remove } = useHistory.getState();
  // Half of 50 push-ups, none of 75 squats, one of three days.
  expectHome('0', '1-day streak', '28%');
  expect(screen.getByText('Train today to keep it')).toBeVisible();

  const saved = makeSet({ day: TODAY, reps: 30, exercise: 'squat' });
  await act(() => save(saved));
  expectHome('30', '2-day streak', '52%');
  expect(screen.getByText('30 today · best set 30')).toBeVisible();

  await act(() => edit(saved.session, { manualAdjust: 120 }));
  expectHome('150', '2-day streak', '72%');

  await act(() => remove(saved.session));
  expectHome('0', '1-day streak', '28%');
});

test('the week streak leads for someone who takes rest days', async () => {
  const days = ['2026-12-21', '2026-12-23', '2026-12-28', '2027-01-01'];
  await renderApp({
    sets: days.map((day) => makeSet({ day, reps: 5 })),
    settings: { weekStartsOn: 1 },
  });
  expect(screen.getAllByText(/streak$/).map(({ props }) => props.children)).toEqual([
    '2-week streak',
    '0-day streak',
  ]);
  expect(screen.getByText('Train this week to keep it')).toBeVisible();
});

test.each([
  ['keeps a streak that reached today', TODAY, '1-day streak'],
  ['ends a streak that stopped yesterday', '2027-01-05', '0-day streak'],
])('midnight %s', async (_, day, streakAfter) => {
  await renderApp({ sets: [makeSet({ day, reps: 25 })] });
  expectHome(day === TODAY ? '25' : '0', '1-day streak', '28%');
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  expectHome('0', streakAfter, '28%');
});
