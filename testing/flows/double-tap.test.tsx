import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { sessionStore } from '@/stores/storage';
import { makeSet } from '@/testing/history-generator';
import { button, finishSet, pass, setOf, startSet, tap } from '@/testing/live-app';
import { relaunchApp, renderApp } from '@/testing/render-app';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 18) }));

const sets = [20, 12].map((reps) => makeSet({ id: `set-${reps}`, day: '2027-01-06', reps }));

/** A finger's tap, and the 200 ms until its next. Each lands a little beside the last. */
async function touch(name: string | RegExp, { role = 'button', pageY = 500 } = {}) {
  const nativeEvent = { pageX: 200 + (Date.now() % 1000) / 50, pageY };
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent });
  await pass(0.2);
}
afterEach(() => pass(1));

describe('the second tap of a double tap', () => {
  test('does not go through the offer of unfinished sets to Home', async () => {
    await AsyncStorage.clear();
    for (const set of sets) await sessionStore.saveDraft(set);
    const app = await relaunchApp();
    await touch('Save');
    await touch('Push-ups');
    expect(await sessionStore.listSessions()).toHaveLength(2);
    expect(app.getPathname()).toBe('/');

    await touch('Settings');
    expect(app.getPathname()).toBe('/settings');
  });

  test('does not change the week start after Delete all data', async () => {
    await renderApp({ url: '/settings', sets });
    await tap('Delete all data');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
    await touch('Delete everything');
    await touch('Monday', { role: 'radio' });
    expect(screen.getByRole('radio', { name: 'Sunday' })).toBeChecked();
  });

  test('does not open the camera after Save', async () => {
    const app = await finishSet(1);
    await touch('Save');
    await touch('Squats');
    expect(app.getPathname()).toBe('/');
  });

  test('does not open another set after a delete', async () => {
    const app = await renderApp({ url: '/history', sets });
    await tap(/^Push-ups, 20 reps/);
    await tap('Delete set');
    await touch('Delete');
    await touch(/^Push-ups, 12 reps/);
    expect(app.getPathname()).toBe('/history');
  });

  test('does not undo Pause', async () => {
    await startSet(setOf(0));
    await touch('Pause');
    await touch('Resume');
    expect(button('Resume')).toBeOnTheScreen();
  });
});

test('quick taps on +1 and −1 all count, and so does a quick tap somewhere else', async () => {
  await startSet(setOf(0));
  await touch('Pause', { pageY: 440 });
  for (const name of ['+1', '+1', '+1', '−1']) await touch(name);
  expect(screen.getByTestId('rep-count')).toHaveTextContent('2');
});
