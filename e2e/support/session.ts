import { expect, type Page } from '@playwright/test';
import type { Choreography } from '@/scripts/figure/figure';
import { button, tap } from '@/testing/browser/controls';

/** Slow enough to count at five frames a second. */
const REP_SEC = 3;
const HOLD_SEC = 5;

export const repCount = (page: Page) => page.getByTestId('rep-count');

export const STILL: Choreography = { exercise: 'pushup', moves: [{ holdSec: 1 }] };

export const drawnSet = (reps: number, more?: Partial<Choreography>): Choreography => ({
  exercise: 'pushup',
  repSec: REP_SEC,
  moves: [{ holdSec: HOLD_SEC }, { reps }, { holdSec: HOLD_SEC }],
  ...more,
});

/** The timer's reading by which a drawn set is over. */
export const drawnSetEndSec = (reps: number) => HOLD_SEC + reps * REP_SEC + 1;

export async function openSetup(page: Page, exercise = 'Push-ups') {
  await page.goto('/');
  await tap(page, exercise);
  await expect(button(page, 'Start')).toBeEnabled({ timeout: 60_000 });
}

/** Opening the camera anew rewinds the scene, however long the models took to load. */
export async function startFromTheTop(page: Page, exercise = 'Push-ups') {
  await tap(page, 'Back');
  await tap(page, exercise);
  await tap(page, 'Start');
}

async function timerSec(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByTestId('timer').innerText()).split(':').map(Number);
  return 60 * minutes + seconds;
}

export const waitForTimer = (page: Page, seconds: number) =>
  expect
    .poll(() => timerSec(page), { timeout: 1000 * (seconds + 30), intervals: [250] })
    .toBeGreaterThanOrEqual(seconds);

/** Counts the sounds that really began to play, and the vibrations. */
export async function watchFeedback(page: Page) {
  await page.addInitScript(() => {
    const felt = (window.feedback = { sounds: 0, vibrations: 0 });
    const { play } = HTMLMediaElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      return play.call(this).then(() => void (felt.sounds += 1));
    };
    navigator.vibrate = () => Boolean((felt.vibrations += 1));
  });
  return () => page.evaluate(() => window.feedback);
}

/** A headless page is never hidden, so this tells it what a browser would. */
export const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
