import { existsSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import type { Choreography } from '../scripts/figure/figure';
import { servePlainSite } from '../scripts/site-server';
import { expectAccessible } from './support/access';
import { test } from './support/camera';
import { seedStore } from '@/testing/browser/seed';
import { footageClip } from '@/testing/footage';
import { button } from '@/testing/browser/controls';

/** Time for the models to load and Start to be tapped, on a busy machine too. */
const LEAD_IN_SEC = 8;
const STANDING: Choreography = { exercise: 'squat', moves: [{ holdSec: 1 }] };

async function openSetup(page: Page, exerciseName = 'Squats', site = '/') {
  await seedStore(page, { settings: { countdownSec: 0 } });
  await page.goto(site);
  await button(page, exerciseName).click();
}

async function expectCount(page: Page, reps: number) {
  await button(page, 'Start').click();
  await expect(page.getByTestId('rep-count')).toHaveText(String(reps), { timeout: 60_000 });
  // Had a rep been counted twice, the last one would still be to come.
  await page.waitForTimeout(4000);
  await expect(page.getByTestId('rep-count')).toHaveText(String(reps));
}

for (const [clip, exerciseName, reps] of [
  ['pushup-002', 'Push-ups', 8],
  ['squat-027', 'Squats', 6],
] as const) {
  test(`a real person in ${clip} counts ${reps}`, async ({ openWithCamera }) => {
    const file = footageClip(clip);
    test.skip(!existsSync(file), `The footage is not part of the project: ${file} is missing.`);
    const page = await openWithCamera({ file, leadInSec: LEAD_IN_SEC, leadOutSec: 10 });
    await openSetup(page, exerciseName);
    await expectCount(page, reps);
  });
}

test('a first visit to a plain host counts reps, and asks nothing of any other', async ({
  openWithCamera,
}) => {
  const server = (await servePlainSite('dist')).unref();
  const site = new URL(server.url).origin;
  const page = await openWithCamera({
    exercise: 'squat',
    repSec: 3,
    moves: [{ holdSec: LEAD_IN_SEC }, { reps: 3 }, { holdSec: 5 }],
  });
  const requests: URL[] = [];
  page.context().on('request', (request) => requests.push(new URL(request.url())));

  await openSetup(page, 'Squats', site);
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
  await expectCount(page, 3);
  await button(page, 'Finish').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Squats')).toBeVisible();

  expect(requests.some(({ pathname }) => pathname.endsWith('.tflite'))).toBe(true);
  expect(requests.filter(({ origin }) => origin !== site).map(String)).toEqual([]);
  server.close();
});

test('no camera is explained, with Start disabled', async ({ openWithCamera }) => {
  const page = await openWithCamera(null);
  await openSetup(page);
  await expect(page.getByText('No camera found')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await expectAccessible(page);
});

for (const [part, files] of [
  ['model', '**/landmarks.*.tflite'],
  ['runtime', '**/*.wasm'],
  ['worker', '**/pose-*.js'],
]) {
  test(`a ${part} that fails to load is explained, and can be tried again`, async ({
    openWithCamera,
  }) => {
    const page = await openWithCamera(STANDING);
    await page.context().route(files, (route) => route.fulfill({ body: 'Not the file' }));
    await openSetup(page);
    await expect(page.getByText('Pose detection did not load')).toBeVisible();
    await expect(page.getByText(/^Error: ./)).toBeVisible();
    await expect(button(page, 'Start')).toBeDisabled();

    await page.context().unroute(files);
    await button(page, 'Try again').click();
    await expect(button(page, 'Start')).toBeEnabled();
  });
}

test('a camera that sends no picture is explained', async ({ openWithCamera }) => {
  const page = await openWithCamera(STANDING);
  await page.addInitScript(`
    navigator.mediaDevices.getUserMedia = async () => document.createElement('canvas').captureStream(0);`);
  await openSetup(page);
  await expect(page.getByText('No picture from the camera')).toBeVisible({ timeout: 60_000 });
  await expect(button(page, 'Try again')).toBeVisible();
});

test('Diagnostics fails without a model, then passes, and its report can be copied', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(null);
  const report = page.getByTestId('diagnostics-report');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.context().route('**/detector.*.tflite', (route) => route.abort());
  await page.goto('/settings');
  await button(page, 'Diagnostics').click();
  await expect(page.getByText('Pose detection failed')).toBeVisible();
  await expect(report).toContainText('FAIL. Loading the test failed: Error');

  await page.context().unrouteAll();
  await button(page, 'Test again').click();
  await expect(page.getByText('Pose detection works')).toBeVisible({ timeout: 60_000 });
  await expect(report).toContainText(/Speed: [\d.]+ ms a frame/);
  await expectAccessible(page);
  await button(page, 'Copy report').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(await report.innerText());
});

test('permission granted after a refusal works without a restart', async ({ openWithCamera }) => {
  const page = await openWithCamera(STANDING, { allowed: false });
  await openSetup(page);
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await button(page, 'Try again').click();
  await expect(page.getByText('Body detected')).toBeVisible();
  await expect(button(page, 'Start')).toBeEnabled();
});

test('leaving releases the camera, even one still opening, and models load once', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera(STANDING);
  let modelLoads = 0;
  page.context().on('request', (request) => (modelLoads += +request.url().includes('landmarks.')));
  await page.addInitScript(`
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.tracks = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      tracks.push(...stream.getTracks());
      await window.slowCamera;
      return stream;
    };`);
  const trackStates = () => page.evaluate('tracks.map((track) => track.readyState)');

  await openSetup(page);
  await expect(button(page, 'Start')).toBeEnabled();
  await page.goBack();
  await expect.poll(trackStates).toEqual(['ended']);

  await page.evaluate('void (slowCamera = new Promise((resolve) => (finishOpening = resolve)))');
  await button(page, 'Squats').click();
  await expect.poll(trackStates).toEqual(['ended', 'live']);
  await page.goBack();
  await expect(button(page, 'Start')).toBeHidden();
  await page.evaluate('finishOpening()');
  await expect.poll(trackStates).toEqual(['ended', 'ended']);

  await button(page, 'Squats').click();
  await expect(button(page, 'Start')).toBeEnabled();
  expect(modelLoads).toBe(1);
});
