import { expect, test, type Page } from '@playwright/test';
import { generateHistory } from '@/testing/history-generator';
import { accessFaults, expectAccessible } from './support/access';
import { seedStore } from '@/testing/browser/seed';

const TODAY = '2027-01-21';
const sets = generateHistory({ sessions: 150, lastDay: TODAY });

// The smallest phone, where targets are tightest.
test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => page.clock.setSystemTime(`${TODAY}T21:00:00`));

async function checkAfter(page: Page, role: 'tab' | 'button', name: string | RegExp) {
  await test.step(`${role} ${name}`, async () => {
    await page.getByRole(role, { name }).first().click();
    await expectAccessible(page);
  });
}

async function checkAt(page: Page, path: string) {
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible();
  await expectAccessible(page);
}

test('the tabs of a fresh install are accessible', async ({ page }) => {
  await checkAt(page, '/');
  for (const tab of ['History', 'Stats', 'Challenges', 'Tips']) await checkAfter(page, 'tab', tab);
  await checkAfter(page, 'button', /phone/i);
  await checkAt(page, '/no-such-screen');
});

test('the tabs are accessible with a history', async ({ page }) => {
  await seedStore(page, { sets });
  await checkAt(page, '/');
  await checkAfter(page, 'tab', 'History');
  await page.getByRole('tab', { name: 'Stats' }).click();
  for (const name of ['Records', 'Form', 'Calendar']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await checkAfter(page, 'button', /^Thursday/);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectAccessible(page);
  await checkAfter(page, 'tab', 'Challenges');
});

test('Session Detail, Settings and their dialogs are accessible', async ({ page }) => {
  await seedStore(page, { sets });
  await checkAt(page, `/session/${sets[0].session.id}`);
  for (const dialog of ['Correct rep count', 'Change date', 'Edit note', 'Delete set']) {
    await checkAfter(page, 'button', dialog);
    await page.getByRole('button', { name: 'Cancel' }).click();
  }
  await checkAt(page, '/settings');
  await checkAfter(page, 'button', 'Delete all data');
});

test('the offer to save an unfinished session is accessible', async ({ page }) => {
  await seedStore(page, { more: (store) => store.saveDraft(sets[0]) });
  await page.goto('/');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
});

test('the check finds a control that is small, nameless or without a role', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <button style="width: 43px; height: 50px">Small</button>
    <button style="width: 50px; height: 50px"></button>
    <div style="cursor: pointer; height: 50px">Plain</div>`);
  expect((await accessFaults(page)).join()).toMatch(
    /button-name.*Small is 43 by 50.*has no name.*Plain has no role/s,
  );
});
