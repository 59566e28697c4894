import { fireEvent, screen, within } from 'expo-router/testing-library';
import { countOf } from '@/lib/model/session';
import { sessionStore } from '@/stores/storage';
import { drawnWorkout } from '@/testing/drawn-workout';
import { playedSounds } from '@/testing/fake-audio';
import { pass, startSet, tap } from '@/testing/live-app';
import { relaunchApp, settle } from '@/testing/render-app';

const set = (reps) => [{ holdSec: 2 }, { reps }, { holdSec: 1 }];
const REST = { absentSec: 17 };
/** The sets end at 8 s, 32 s and 56 s. */
const THREE_SETS = drawnWorkout([
  { exercise: 'pushup', moves: [...set(3), REST, ...set(2), REST] },
  { exercise: 'squat', moves: set(2) },
]).poseFrames(10);

const startWorkout = () => startSet(THREE_SETS, { settings: { severalSets: true } });

async function savedSets() {
  const sessions = await sessionStore.listSessions();
  return sessions.map((session) => `${countOf(session)} ${session.exercise}`).reverse();
}

test('each set of a workout is corrected by itself, and Retry stores none twice', async () => {
  const app = await startWorkout();
  await pass(49);
  expect(screen.getByTestId('sets-pushup')).toHaveTextContent('3 · 2');
  expect(screen.getByTestId('rest-timer')).toHaveTextContent('00:17');
  await pass(8);
  expect(screen.getByText('Squats · set 3')).toBeVisible();
  expect(playedSounds).not.toContain('attention');

  await tap('Finish');
  fireEvent.press(within(screen.getByTestId('set-3')).getByRole('button', { name: '+1' }));
  await tap('Remove set 2');
  await tap('Remove set');
  expect(screen.getByTestId('gain-pushup-reps')).toHaveTextContent(/\+3/);
  expect(screen.getByTestId('gain-squat-reps')).toHaveTextContent(/\+3/);
  expect(await sessionStore.listDrafts()).toHaveLength(2);

  // The sets are written, and the save still fails.
  const { saveSessions } = sessionStore;
  jest.spyOn(sessionStore, 'saveSessions').mockImplementationOnce(async (sets) => {
    await saveSessions(sets);
    throw new Error('database or disk is full');
  });
  await tap('Save');
  expect(screen.getByText(/The workout could not be saved/)).toBeVisible();
  await tap('Retry');
  expect(app.getPathname()).toBe('/');
  expect(await savedSets()).toEqual(['3 pushup', '3 squat']);
  expect(await sessionStore.listDrafts()).toEqual([]);
});

test('a kill in the middle of a workout offers every set back', async () => {
  await startWorkout();
  await pass(57);
  screen.unmount();
  await settle();
  await relaunchApp();
  await tap(/^Save/);
  expect(await savedSets()).toEqual(['3 pushup', '2 pushup', '2 squat']);
});

test('squats in a set of push-ups are named, and one tap keeps them', async () => {
  await startSet(drawnWorkout([{ exercise: 'squat', moves: set(6) }]).poseFrames(10));
  await pass(15);
  expect(screen.getByText('That looks like squats')).toBeVisible();
  await tap('Switch and keep 6 squats');
  await tap('Finish');
  await tap('Save');
  expect(await savedSets()).toEqual(['6 squat']);
});
