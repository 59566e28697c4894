import { expect, type Page } from '@playwright/test';
import { createFigure, type Choreography } from '@/scripts/figure/figure';
import { expectAccessible } from './support/access';
import { test } from './support/camera';
import { tap } from '@/testing/browser/controls';
import { seedStore } from '@/testing/browser/seed';
import { openSetup, STILL } from './support/session';

/** How far the nearest dot of the skeleton is from each joint, at worst, in the frame's pixels. */
async function skeletonError(page: Page, scene: Choreography, mirrored: boolean) {
  const { landmarks, width, height } = createFigure(scene).poseAt(0);
  const video = await page.locator('video').boundingBox();
  const svg = await page.getByTestId('skeleton').boundingBox();
  const path = await page.getByTestId('skeleton').locator('path').last().getAttribute('d');
  const scale = Math.min(video.width / width, video.height / height);
  const dots = [...(path ?? '').matchAll(/M(\S+) (\S+?)h/g)].map(([, x, y]) => ({
    x: width / 2 + ((mirrored ? -1 : 1) * (svg.x + +x - video.x - video.width / 2)) / scale,
    y: height / 2 + (svg.y + +y - video.y - video.height / 2) / scale,
  }));
  const joints = ['Shoulder', 'Wrist', 'Hip', 'Ankle'].map((name) => landmarks[`right${name}`]);
  return Math.max(
    ...joints.map(({ x, y }) => Math.min(...dots.map((dot) => Math.hypot(dot.x - x, dot.y - y)))),
  );
}

for (const [name, viewport, picture] of [
  ['upright', { width: 360, height: 640 }, { width: 480, height: 640 }],
  ['on its side', { width: 844, height: 390 }, { width: 640, height: 480 }],
]) {
  test(`the skeleton lies on the body with the phone ${name}, for either camera`, async ({
    openWithCamera,
  }) => {
    const scene = { ...STILL, ...picture };
    const page = await openWithCamera(scene);
    await page.setViewportSize(viewport);
    await openSetup(page);
    await expect(page.locator('video')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
    await expect.poll(() => skeletonError(page, scene, true)).toBeLessThan(20);

    await tap(page, 'Switch camera');
    await expect(page.locator('video')).toHaveCSS('transform', 'none');
    await expect.poll(() => skeletonError(page, scene, false)).toBeLessThan(20);
  });
}

test('every screen of a set is accessible', async ({ openWithCamera }) => {
  const page = await openWithCamera(STILL);
  await seedStore(page, { settings: { countdownSec: 10 } });
  await openSetup(page);
  await page.getByLabel('Target reps').fill('0');
  await expect(page.getByText('Body detected')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Target reps').fill('5');
  await tap(page, 'Start');
  await expectAccessible(page);
  for (const name of ['+1', 'Pause', 'Finish', 'Discard']) {
    await tap(page, name);
    // Off the button, which is dimmed while it is pressed.
    await page.mouse.move(0, 0);
    await expectAccessible(page);
  }
});

test("neither the browser's back button nor a reload loses a set", async ({ openWithCamera }) => {
  const page = await openWithCamera(STILL);
  await seedStore(page, { settings: { countdownSec: 0 } });
  await openSetup(page);
  for (const [index, leave] of [() => page.goBack(), () => page.reload()].entries()) {
    if (index > 0) await tap(page, 'Push-ups');
    await tap(page, 'Start');
    await tap(page, '+1');
    await leave();
    await expect(page.getByText('Save your unfinished workout?')).toBeVisible();
    await tap(page, 'Save');
    await expect(page.getByTestId('today-reps')).toHaveText(String(index + 1));
  }
});
