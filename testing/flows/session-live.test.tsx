import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import * as numbers from '@/lib/locale/numbers';
import { cameraSource } from '@/lib/pose/camera-source';
import { playedSounds } from '@/testing/fake-audio';
import { relaunchApp, settle } from '@/testing/render-app';
import { framesOf, pass, setAppState, setOf, startSet, tap } from '@/testing/live-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  const locks = new Set();
  function useKeepAwake() {
    useEffect(() => {
      const lock = {};
      locks.add(lock);
      return () => locks.delete(lock);
    }, []);
  }
  return { locks, useKeepAwake };
});
const { locks: screenLocks } = jest.mocked(KeepAwake);

const count = () => screen.getByTestId('rep-count');
const timer = () => screen.getByTestId('timer');

beforeEach(() => {
  Haptics.impactAsync.mockClear();
  Haptics.notificationAsync.mockClear();
});

test('each rep shows, sounds and vibrates, and counting goes on past the target', async () => {
  await startSet(setOf(3), { settings: { targets: { pushup: { full: 2 } } } });
  await pass(3.2);
  expect(screen.getByTestId('phase')).toHaveTextContent('Down');
  await pass(1.2);
  expect(screen.getByTestId('phase')).toHaveTextContent('Up');
  expect(screen.getByText('1 of 2')).toBeVisible();
  await pass(5);
  expect(count()).toHaveTextContent('3');
  expect(screen.getByText('Target of 2 reached')).toBeVisible();
  expect(playedSounds).toEqual(['ready', 'rep', 'rep', 'target', 'rep']);
  expect(Haptics.impactAsync.mock.calls).toEqual([['light'], ['light']]);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);
});

test.each([
  [{ hapticsOn: false }, 2, 0],
  [{ soundOn: false }, 0, 1],
])('with %j a rep is counted under the toggles', async (settings, sounds, vibrations) => {
  await startSet(setOf(1), { settings });
  await pass(5);
  expect(count()).toHaveTextContent('1');
  expect(playedSounds).toHaveLength(sounds);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(vibrations);
});

test('getting into position 8 s after Start still counts the first rep', async () => {
  const frames = framesOf([{ absentSec: 8 }, { holdSec: 0.5 }, { reps: 2 }, { holdSec: 2 }]);
  await startSet(frames, { settings: { countdownSec: 5 } });
  await pass(14);
  expect(count()).toHaveTextContent('2');
});

test('a set, a 70 s rest out of frame and a second set give their sum', async () => {
  const set = (reps) => [{ holdSec: 2 }, { reps }, { holdSec: 1 }];
  await startSet(framesOf([...set(4), { absentSec: 70 }, ...set(3)]));
  await pass(14);
  expect(screen.getByText('Move into frame')).toBeVisible();
  await pass(65);
  expect(screen.getByText('Paused')).toBeVisible();
  await pass(11);
  expect(screen.queryByText('Paused')).toBeNull();
  expect(count()).toHaveTextContent('7');
});

test.each([90, 270])('reps count on a phone locked upright and turned by %i°', async (degrees) => {
  const sign = degrees === 90 ? 1 : -1;
  const turn = ({ x, y, world, ...rest }) => ({
    ...rest,
    x: 240 - sign * (y - 240),
    y: 320 + sign * (x - 320),
    world: { x: -sign * world.y, y: sign * world.x, z: world.z },
  });
  const turned = setOf(3).map(({ landmarks, ...frame }) => ({
    ...frame,
    width: 480,
    height: 640,
    landmarks: Object.fromEntries(Object.entries(landmarks).map(([name, at]) => [name, turn(at)])),
  }));
  await startSet(turned);
  await pass(9);
  expect(count()).toHaveTextContent('3');
});

test('rotating the screen keeps the set and the camera', async () => {
  const window = Dimensions.get('window');
  await startSet(setOf(2));
  await pass(5);
  act(() => Dimensions.set({ window: { ...window, width: window.height, height: window.width } }));
  await pass(2);
  act(() => Dimensions.set({ window }));
  expect(count()).toHaveTextContent('2');
  expect(cameraSource.start).toHaveBeenCalledTimes(1);
});

test('a pause is left out of the duration, and form tips can be read during it', async () => {
  await startSet(setOf(2));
  await pass(30);
  await tap('Pause');
  await tap('Form tips');
  await pass(20);
  await tap('Close');
  await tap('Resume');
  await pass(10);
  await tap('Finish');
  expect(screen.getByTestId('summary-duration')).toHaveTextContent('00:40');
  expect(screen.getByTestId('summary-reps')).toHaveTextContent('2');
});

test.each(['background', 'inactive'])('going %s pauses until a tap', async (state) => {
  await startSet(setOf(2));
  await pass(5);
  expect(screenLocks.size).toBe(1);
  await setAppState(state);
  await pass(30);
  await setAppState('active');
  await pass(3);
  expect(timer()).toHaveTextContent('00:05');
  expect(cameraSource.stop).toHaveBeenCalledTimes(1);
  expect(cameraSource.start).toHaveBeenCalledTimes(1);
  expect(screenLocks.size).toBe(0);

  await tap('Resume');
  await pass(2);
  expect(timer()).toHaveTextContent('00:07');
  expect(cameraSource.start).toHaveBeenCalledTimes(2);
});

test('Back pauses and offers to finish, and Discard leaves no draft behind', async () => {
  const app = await startSet(setOf(2));
  await pass(7);
  act(() => router.back());
  await pass(10);
  await tap('Keep going');
  await pass(1);
  expect(timer()).toHaveTextContent('00:08');

  await tap('Back');
  await tap('Finish set');
  expect(screen.getByTestId('summary-reps')).toHaveTextContent('2');
  act(() => router.back());
  expect(screen.getByText('Your 2 reps will not be saved.')).toBeVisible();
  await tap('Discard set');
  expect(app.getPathname()).toBe('/');
  screen.unmount();
  await relaunchApp();
  expect(screen.queryByText(/unfinished workout/)).toBeNull();
});

test('Back with nothing counted just leaves', async () => {
  const app = await startSet(setOf(0));
  await tap('−1');
  expect(count()).toHaveTextContent('0');
  await tap('Back');
  expect(app.getPathname()).toBe('/');
  expect(cameraSource.stop).toHaveBeenCalled();
});

test('a crash in the screen shows a way back, where the set can be saved', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await startSet(setOf(2));
  await pass(7);
  const formatClock = jest.spyOn(numbers, 'formatClock').mockImplementation(() => {
    throw new Error('The timer broke');
  });
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  formatClock.mockRestore();
  await settle();
  expect(cameraSource.stop).toHaveBeenCalled();
  await tap('Back to Home');
  expect(screen.getByText('Push-ups: 2 reps in 00:07')).toBeVisible();
  logged.mockRestore();
});

test('partial reps show beside the count, and one tap adds them', async () => {
  await startSet(
    framesOf([{ holdSec: 2 }, { reps: 1 }, { reps: 2, bottomDeg: 120 }, { holdSec: 2 }]),
  );
  await pass(10);
  expect(screen.getByText('+2 partial')).toBeVisible();
  await tap('Add 2 partial reps');
  expect(count()).toHaveTextContent('3');
  expect(screen.queryByText(/partial/)).toBeNull();
});
