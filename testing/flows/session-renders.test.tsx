import * as Crypto from 'expo-crypto';
import { Profiler } from 'react';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import SessionLayout from '@/app/(session)/_layout';
import { useLive } from '@/stores/live';
import { settle } from '@/testing/render-app';
import { framesOf, pass, replayAsCamera, tap } from '@/testing/live-app';

test('during a set React renders only when the count, phase, cue or second changes', async () => {
  jest.spyOn(Crypto, 'randomUUID').mockReturnValue('only-set');
  const onRender = jest.fn();
  const Watched = () => (
    <Profiler id="session" onRender={onRender}>
      <SessionLayout />
    </Profiler>
  );
  replayAsCamera(
    framesOf([{ holdSec: 7 }, { reps: 3 }, { reps: 1, bottomDeg: 125 }, { absentSec: 4 }]),
  );
  renderRouter(
    { appDir: './app', overrides: { '(session)/_layout': Watched } },
    { initialUrl: '/setup?exercise=pushup' },
  );
  await settle();
  await tap('Start');
  await pass(6);
  const layout = { width: 390, height: 500 };
  act(() => screen.getByTestId('camera-stage').props.onLayout({ nativeEvent: { layout } }));
  expect(screen.getByTestId('skeleton', { includeHiddenElements: true })).toBeOnTheScreen();

  const shown = () => {
    const { count, phase, cue, elapsedSec } = useLive.getState();
    return [count, phase, cue, elapsedSec].join();
  };
  const steps = { changed: 0, quiet: 0 };
  // One step at a time, or React would batch the very renders that are being looked for.
  for (let step = 0; step < 13 * 30; step++) {
    const before = shown();
    onRender.mockClear();
    await pass(1 / 30);
    const changed = shown() !== before;
    steps[changed ? 'changed' : 'quiet'] += 1;
    expect(onRender.mock.calls.length > 0).toBe(changed);
  }
  expect(screen.getByTestId('rep-count')).toHaveTextContent('3');
  expect(steps.quiet).toBeGreaterThan(10 * steps.changed);
});
