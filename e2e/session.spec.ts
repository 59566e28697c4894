import { existsSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { test } from './support/camera';
import { button, tap } from '@/testing/browser/controls';
import { seedStore } from '@/testing/browser/seed';
import { footageClip } from '@/testing/footage';
import {
  drawnSet,
  drawnSetEndSec,
  openSetup,
  repCount,
  setVisibility,
  startFromTheTop,
  STILL,
  waitForTimer,
  watchFeedback,
} from './support/session';

const WALK_IN_CLIP = footageClip('pushup-009');

const skipCountdown = (page: Page) => seedStore(page, { settings: { countdownSec: 0 } });

/** Starts a set on a clock that moves only when the test moves it. */
async function startOnFakeClock(page: Page) {
  await skipCountdown(page);
  await page.clock.install();
  await openSetup(page);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await tap(page, 'Start');
}

test('acceptance 1: a denied camera is explained, and Start is disabled', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(STILL, { allowed: false });
  await page.goto('/');
  await tap(page, 'Push-ups');
  await expect(page.getByText('Reps are counted through the camera.')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();

  await tap(page, 'Open Settings');
  await page.context().grantPermissions(['camera']);
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await expect(button(page, 'Start')).toBeEnabled({ timeout: 60_000 });
});

test('acceptance 3: ten push-ups count ten, and the saved set outlives a reload', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(drawnSet(10));
  const feedback = await watchFeedback(page);
  await skipCountdown(page);
  await openSetup(page);
  await expect(page.getByText('Body detected')).toBeVisible();
  await startFromTheTop(page);
  await waitForTimer(page, drawnSetEndSec(10));
  await expect(repCount(page)).toHaveText('10');
  await tap(page, 'Finish');
  expect((await feedback()).vibrations).toBe(10);

  await expect(page.getByTestId('summary-reps')).toHaveText('10');
  const duration = await page.getByTestId('summary-duration').innerText();
  expect(duration).toMatch(/^00:[34]\d$/);
  await tap(page, 'Save');
  await expect(page.getByTestId('today-reps')).toHaveText('10');

  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByTestId('history-list').getByText('10 reps').click();
  await expect(page.getByTestId('summary-duration')).toHaveText(duration);
  // The drawn reps take 3 s each, whatever the time before and after them.
  await expect(page.getByTestId('summary-pace')).toHaveText(/^(19|20)\.\d$/);
});

test('acceptance 4: half squats to 130° count nothing', async ({ openWithCamera }) => {
  const page = await openWithCamera(drawnSet(4, { exercise: 'squat', bottomDeg: 130 }));
  await skipCountdown(page);
  await openSetup(page, 'Squats');
  await startFromTheTop(page, 'Squats');
  // The cue proves that the squats were seen and judged.
  await expect(page.getByText('Go lower')).toBeVisible({ timeout: 30_000 });
  await waitForTimer(page, drawnSetEndSec(4));
  await expect(repCount(page)).toHaveText('0');
  await tap(page, 'Finish');
  await expect(page.getByText('The reps were too shallow.')).toBeVisible();
});

test('acceptance 5: with haptics off and sound on, a rep plays a tone and does not vibrate', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(drawnSet(1, { bottomHoldSec: 3 }));
  const feedback = await watchFeedback(page);
  await skipCountdown(page);
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await openSetup(page);
  await startFromTheTop(page);
  await expect(page.getByTestId('phase')).toHaveText('Down', { timeout: 30_000 });
  const before = await feedback();
  await expect(repCount(page)).toHaveText('0');
  await expect(repCount(page)).toHaveText('1', { timeout: 30_000 });
  await expect.poll(feedback).toEqual({ sounds: before.sounds + 1, vibrations: 0 });
});

test('acceptance 6: a 20 s pause in a minute leaves a duration of 00:40', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(STILL);
  await startOnFakeClock(page);
  await page.clock.fastForward(30_000);
  await expect(page.getByTestId('timer')).toHaveText('00:30');
  await tap(page, 'Pause');
  await page.clock.fastForward(20_000);
  await tap(page, 'Resume');
  await page.clock.fastForward(10_000);
  await tap(page, 'Finish');
  await expect(page.getByTestId('summary-duration')).toHaveText('00:40');
});

test('acceptance 7: a Summary with 0 reps offers only Discard', async ({ openWithCamera }) => {
  const page = await openWithCamera(STILL);
  await skipCountdown(page);
  await openSetup(page);
  await tap(page, 'Start');
  await tap(page, 'Finish');
  await expect(page.getByTestId('summary-reps')).toHaveText('0');
  await expect(page.getByRole('button')).toHaveText(['Discard']);
  await tap(page, 'Discard');
  await tap(page, 'Discard set');
  await expect(page.getByTestId('today-reps')).toHaveText('0');
});

test('acceptance 12: the background pauses the set, and the timer stands still', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(STILL);
  await startOnFakeClock(page);
  await page.clock.fastForward(12_000);
  const track = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject.getVideoTracks()[0]);

  await setVisibility(page, 'hidden');
  await page.clock.fastForward(45_000);
  await setVisibility(page, 'visible');
  await page.clock.fastForward(5000);
  await expect(page.getByText('Paused')).toBeVisible();
  await expect(page.getByTestId('timer')).toHaveText('00:12');
  expect(await track.evaluate(({ readyState }) => readyState)).toBe('ended');

  await tap(page, 'Resume');
  // The timer waits for the camera's first frame, which needs a running clock.
  await page.clock.resume();
  await expect(page.getByTestId('timer')).toHaveText(/^00:1[3-9]$/);
});

test('getting into position 8 s after Start still counts the first rep', async ({
  openWithCamera,
}) => {
  const moves = [{ absentSec: 9 }, { holdSec: 1.5 }, { reps: 2 }, { holdSec: 4 }];
  const page = await openWithCamera(drawnSet(2, { moves }));
  await openSetup(page);
  await startFromTheTop(page);
  await expect(page.getByTestId('countdown')).toBeVisible();
  await waitForTimer(page, 13);
  await expect(repCount(page)).toHaveText('2');
});

test('walking in, ten push-ups, getting up and walking to the phone count ten', async ({
  openWithCamera,
}) => {
  test.skip(!existsSync(WALK_IN_CLIP), `${WALK_IN_CLIP} is not on this machine`);
  const page = await openWithCamera({
    file: WALK_IN_CLIP,
    leadInSec: 2,
    leadOutSec: 4,
    slowdown: 1.5,
  });
  await skipCountdown(page);
  await openSetup(page);
  await startFromTheTop(page);
  await waitForTimer(page, 44);
  await expect(repCount(page)).toHaveText(/^(9|10|11)$/);
});
