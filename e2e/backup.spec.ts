import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { dayOf } from '@/lib/calendar/days';
import { tap } from '@/testing/browser/controls';
import { seedStore } from '@/testing/browser/seed';
import { generateHistory } from '@/testing/history-generator';

const message = (page: Page) => page.getByTestId('backup-message');

async function download(page: Page, row: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, row)]);
  return readFileSync(await file.path());
}

async function importFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Import backup'),
  ]);
  await chooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('a year goes from one browser to another through a backup, and out as CSV', async ({
  page,
  browser,
}) => {
  const sets = generateHistory({ sessions: 1100, lastDay: dayOf(new Date()) });
  sets[0].session.note = '=très bien 💪';
  await seedStore(page, { sets, settings: { hapticsOn: false } });
  await page.goto('/settings');
  const backup = await download(page, 'Export backup');
  await expect(message(page)).toContainText('with 1,100 sets');
  // The seed is stored as release 1.1.0 stored it, with the rep events in localStorage.
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(':reps:');
  expect(JSON.parse(backup.toString()).sets.rows.flatMap(([, reps]) => reps)).toHaveLength(33_000);

  const other = await browser.newPage();
  await other.goto('/settings');
  await importFile(other, backup.subarray(0, backup.length / 2));
  await expect(message(other)).toContainText('Nothing was imported. This backup is cut off');
  await importFile(other, backup);
  await expect(message(other)).toHaveText('Added 1,100 sets.');
  await importFile(other, backup);
  await expect(message(other)).toHaveText('Added 0 sets. 1,100 were here already.');

  await other.reload();
  const withoutDate = (file: Buffer) => ({ ...JSON.parse(file.toString()), exportedAt: null });
  expect(withoutDate(await download(other, 'Export backup'))).toEqual(withoutDate(backup));
  const csv = (await download(other, 'Export CSV')).toString();
  expect(csv.trim().split('\r\n')).toHaveLength(1101);
  expect(csv).toMatch(/^\uFEFFDate,[^]*,"'=très bien 💪",Full,camera\r\n$/);
  await other.close();
});
