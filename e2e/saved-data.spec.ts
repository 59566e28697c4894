import { expect, type Page } from '@playwright/test';
import { generateHistory, makeSet } from '@/testing/history-generator';
import { dayOf } from '@/lib/calendar/days';
import { test } from './support/camera';
import { button, openTab, tap } from '@/testing/browser/controls';
import { seedStore } from '@/testing/browser/seed';

const today = dayOf(new Date());
const pushupChallenge = (page: Page) => page.getByTestId('challenge-pushup-reps');

test('acceptance 9: deleting a session lowers totals, best set and challenge progress', async ({
  page,
}) => {
  await seedStore(page, { sets: [12, 20].map((reps) => makeSet({ day: today, reps })) });

  async function expectFigures(total: number, best: number) {
    await openTab(page, 'Stats');
    await expect(page.getByTestId('total-pushup')).toHaveText(String(total));
    await expect(page.getByTestId('best-pushup')).toHaveText(String(best));
    await openTab(page, 'Challenges');
    await expect(pushupChallenge(page)).toContainText(`${total} / 50`);
  }

  await page.goto('/history');
  await expectFigures(32, 20);

  await page.goto('/history');
  await tap(page, /^Push-ups, 20 reps/);
  await tap(page, 'Delete set');
  await tap(page, 'Delete');
  await expectFigures(12, 12);

  await page.goto('/history');
  await expectFigures(12, 12);
});

test('acceptance 10: ten more push-ups complete a challenge at 45 of 50', async ({
  openWithCamera,
}) => {
  const page = await openWithCamera({
    exercise: 'pushup',
    moves: [{ holdSec: 8 }, { reps: 10 }, { holdSec: 8 }],
  });
  await seedStore(page, {
    sets: [makeSet({ day: today, reps: 45 })],
    settings: { countdownSec: 0 },
  });
  await page.goto('/challenges');
  await expect(pushupChallenge(page)).toContainText('45 / 50');
  await expect(pushupChallenge(page)).not.toContainText('Completed');

  await openTab(page, 'Home');
  await tap(page, 'Push-ups');
  await tap(page, 'Start');
  await expect(page.getByTestId('rep-count')).toHaveText('10', { timeout: 90_000 });
  await tap(page, 'Finish');
  await tap(page, 'Save');

  await openTab(page, 'Challenges');
  await expect(pushupChallenge(page)).toContainText('55 / 50');
  await expect(pushupChallenge(page)).toContainText('Completed');
});

test('one tab owns the data, and hands it over with its checkpoint', async ({ page, context }) => {
  await seedStore(page, { more: (store) => store.saveDraft(makeSet({ day: today, reps: 7 })) });
  await page.goto('/history');
  await expect(button(page, 'Save')).toBeVisible();

  const other = await context.newPage();
  await other.goto('/history');
  await expect(button(other, 'Use it here')).toBeVisible();
  await expect(button(other, 'Save')).toBeHidden();
  await tap(other, 'Use it here');
  await expect(button(page, 'Use it here')).toBeVisible();
  await tap(other, 'Save');
  await expect(button(other, /^Push-ups, 7 reps/)).toBeVisible();
  await other.reload();
  await expect(button(other, /^Push-ups, 7 reps/)).toBeVisible();

  await other.close();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, /^Push-ups, 7 reps/)).toBeVisible();
});

test('the first save asks for persistent storage, and a launch does not', async ({ page }) => {
  await seedStore(page, { more: (store) => store.saveDraft(makeSet({ day: today, reps: 7 })) });
  let asked = 0;
  await page.exposeFunction('onPersist', () => ++asked);
  await page.addInitScript('navigator.storage.persist = () => onPersist()');
  await page.goto('/');
  await expect(button(page, 'Save')).toBeVisible();
  expect(asked).toBe(0);
  await tap(page, 'Save');
  await expect.poll(() => asked).toBe(1);
});

test('History draws only the rows in view, and reaches the oldest', async ({ page }) => {
  const sets = generateHistory({ sessions: 1100, lastDay: today, withRepEvents: 0 });
  sets[1099].session.note = 'The very first';
  await seedStore(page, { sets });
  await page.goto('/history');

  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('The very first')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByRole('button', { name: /reps, / }).count()).toBeLessThan(60);
});

test('History returns to where it was after a set is opened', async ({ page }) => {
  const sets = generateHistory({ sessions: 300, lastDay: today, withRepEvents: 0 });
  sets[100].session.note = 'Far down';
  await seedStore(page, { sets });
  await page.goto('/history');
  const row = button(page, /reps, /).filter({ hasText: 'Far down' });
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop += 600));
    await expect(row).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await row.hover();
  const place = await row.boundingBox();

  await row.click();
  await expect(row).toBeHidden();
  await tap(page, 'Back');
  await expect(row).toBeVisible();
  expect(await row.boundingBox()).toEqual(place);
});

test('a double tap acts once, and shields only its own spot', async ({ page }) => {
  await page.clock.install();
  await page.goto('/settings');
  const haptics = page.getByRole('switch', { name: 'Haptics' });
  const { x, y } = await haptics.boundingBox();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await page.mouse.click(x + 100, y + 20);
  await page.clock.runFor(200);
  // It is the shield that keeps the second tap from tabs and fields, and makes a test wait.
  await expect(page.getByTestId('tap-shield')).toBeVisible();
  await page.mouse.click(x + 110, y + 25);
  await expect(haptics).not.toBeChecked();

  await page.getByRole('radio', { name: '10 s' }).click();
  await expect(page.getByRole('radio', { name: '10 s' })).toBeChecked();
  await page.clock.runFor(200);
  await page.mouse.click(x + 100, y + 20);
  await expect(haptics).toBeChecked();
});

test('the browser’s Back button does not lose a typed note', async ({ page }) => {
  await seedStore(page, { sets: [makeSet({ day: today, reps: 20 })] });
  await page.goto('/history');
  await tap(page, /^Push-ups, 20 reps/);
  await tap(page, 'Edit note');
  await page.getByRole('textbox').fill('Half a thought');
  await page.goBack();
  await tap(page, /^Push-ups, 20 reps/);
  await tap(page, 'Edit note');
  await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  await tap(page, 'Save');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /^Push-ups, 20 reps/ })).toContainText(
    'Half a thought',
  );
});

test('a screen that crashes every time still has a way back', async ({ page }) => {
  await seedStore(page, { sets: [makeSet({ day: today, reps: 20 })] });
  // History's rows show the time of day, and Home does not.
  await page.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(Format, [locale, options]) {
        if (options?.hour) throw new Error('A broken clock');
        return new Format(locale, options);
      },
    });
  });
  await page.goto('/history');
  await tap(page, 'Back to Home');
  await expect(page.getByTestId('today-reps')).toHaveText('20');
});

for (const [locale, day] of [
  ['en-US', 'Sunday'],
  // Its week starts on Saturday.
  ['ar-EG', 'Monday'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the week starts on ${day}`, async ({ page }) => {
      await page.goto('/settings');
      await expect(page.getByRole('radio', { name: day })).toBeChecked();
    });
  });
}

test('a switch follows the keyboard, and keeps its state over a reload', async ({ page }) => {
  await page.goto('/settings');
  const haptics = page.getByRole('switch', { name: 'Haptics' });
  for (const [key, checked] of [
    ['Space', false],
    ['Enter', true],
    ['Space', false],
  ] as const) {
    await haptics.press(key);
    await expect(haptics).toBeChecked({ checked });
  }
  await page.reload();
  await expect(haptics).not.toBeChecked();
});

test('the router’s sitemap is not part of the app', async ({ page }) => {
  await page.goto('/_sitemap');
  await tap(page, 'Back to Home');
  await expect(page.getByRole('button', { name: 'Squats' })).toBeVisible();
});
