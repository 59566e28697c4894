import { randomUUID } from 'node:crypto';
import * as Crypto from 'expo-crypto';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { cameraSource } from '@/lib/pose/camera-source';
import type { PoseFrame } from '@/lib/pose/frame';
import { createReplaySource } from '@/lib/pose/replay-source';
import { createFigure, type Choreography } from '@/scripts/figure/figure';
import { playedSounds } from './fake-audio';
import { renderApp, settle } from './render-app';

const FPS = 15;

export const button = (name: string | RegExp) => screen.getByRole('button', { name });
export const pass = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(1000 * seconds));

export async function tap(name: string | RegExp) {
  fireEvent.press(button(name));
  await settle();
}

export const framesOf = (moves: Choreography['moves'], more?: Partial<Choreography>) =>
  createFigure({ exercise: 'pushup', moves, ...more }).poseFrames(FPS);

/** Puts a replay in the camera's place. It starts when the camera does. */
export function replayAsCamera(frames: PoseFrame[]) {
  const replay = createReplaySource(frames);
  for (const method of ['start', 'stop', 'subscribe'] as const) {
    jest.spyOn(cameraSource, method).mockImplementation(replay[method]).mockClear();
  }
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter((_, index) => !results[index].value.remove.mock.calls.length);
  act(() => listening.forEach(([event, listener]) => event === 'change' && listener(state)));
  await settle();
}

type Options = Parameters<typeof renderApp>[0] & { exercise?: ExerciseId };

/** A fresh launch, then the exercise's button on Home. There is no countdown unless asked for. */
export async function openSetup({ exercise = 'pushup', settings, ...options }: Options = {}) {
  jest.spyOn(Crypto, 'randomUUID').mockImplementation(randomUUID);
  playedSounds.length = 0;
  const app = await renderApp({ ...options, settings: { countdownSec: 0, ...settings } });
  await tap(EXERCISES[exercise].name);
  return app;
}

export async function startSet(frames: PoseFrame[], options?: Options) {
  replayAsCamera(frames);
  const app = await openSetup(options);
  await tap('Start');
  return app;
}

/** Holds the start position for 2 s, does reps of 2 s each, and holds it again. */
export const setOf = (reps: number, more?: Partial<Choreography>) =>
  framesOf([{ holdSec: 2 }, { reps }, { holdSec: 70 }], more);

/** Does a set and ends on its Summary, `2 × reps + 3` seconds after Start. */
export async function finishSet(reps: number, options?: Options) {
  const app = await startSet(setOf(reps), options);
  await pass(2 * reps + 3);
  await tap('Finish');
  return app;
}
