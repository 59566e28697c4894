import { expect, test, type Page } from '@playwright/test';
import { makeSet } from '@/testing/history-generator';
import { sessionsOf, simulate, SIMULATED_TODAY, through } from '@/testing/trainee';
import { seedStore } from '@/testing/browser/seed';

const TODAY = '2027-01-21';
const SCREENS = [
  [360, 640],
  [390, 844],
  [844, 390],
];

test.beforeEach(({ page }) => page.clock.setSystemTime(`${TODAY}T18:00:00`));

async function openHistory(page: Page) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'History' }).click();
}

async function expectFigures(page: Page, figures: Record<string, string>) {
  for (const [id, value] of Object.entries(figures)) {
    await expect(page.getByTestId(id)).toHaveText(value);
    await expect(page.getByTestId(id)).toBeInViewport();
  }
}

test('acceptance 2: a fresh install has an empty History, and Stats of 0', async ({ page }) => {
  await openHistory(page);
  await expect(page.getByText('No workouts yet — start one from Home.')).toBeVisible();

  await page.getByRole('tab', { name: 'Stats' }).click();
  await expectFigures(page, {
    'total-pushup': '0',
    'total-squat': '0',
    'best-pushup': '0',
    'best-squat': '0',
    'active-days': '0',
    'active-days-month': '0',
  });
  await expect(page.getByRole('img', { name: 'Reps a week: 0 in 8 weeks.' })).toBeVisible();
  await expect(page.getByTestId(/^period-/)).toHaveText(['0', '0', '0', '0 s']);
  await expect(page.getByTestId(/^(current|longest)-/)).toHaveText([
    '0 weeks',
    '0 weeks',
    '0 days',
    '0 days',
  ]);
  expect(await page.locator('#root').innerHTML()).not.toMatch(/NaN|Infinity|undefined/);
});

test('acceptance 8: sets of 12 and 20 push-ups total 32, best 20, on 1 day', async ({ page }) => {
  await seedStore(page, { sets: [12, 20].map((reps) => makeSet({ day: TODAY, reps })) });
  await openHistory(page);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expectFigures(page, {
    'total-pushup': '32',
    'best-pushup': '20',
    'active-days': '1',
    'total-squat': '0',
    'best-squat': '0',
  });
});

test('the first screenful holds the filters and a verdict, and each chart is drawn once', async ({
  page,
}) => {
  const trainees = [
    { exercise: 'pushup', level: through([365, 12], [0, 46]) },
    { exercise: 'squat', level: through([365, 13], [180, 50], [0, 30]) },
  ] as const;
  const sets = trainees.flatMap(({ exercise, level }) =>
    sessionsOf(simulate({ days: 365, level })).map(({ day, reps }) =>
      makeSet({ day, reps, exercise }),
    ),
  );
  await page.clock.setSystemTime(`${SIMULATED_TODAY}T18:00:00`);
  await seedStore(page, { sets });
  await page.goto('/history/stats');
  await expect(page.getByTestId(/^verdict-/)).toHaveText([/^Getting stronger/, /^Trending down/]);
  await expect(page.getByRole('img', { name: /^(Best set of each day|Reps a)/ })).toHaveCount(3);

  for (const [width, height] of SCREENS) {
    await page.setViewportSize({ width, height });
    const parts = page.getByTestId(/^(verdict|total|best)-pushup/).or(page.getByRole('radiogroup'));
    await expect(parts).toHaveCount(5);
    for (const part of await parts.all()) await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE', hasTouch: true });

  test('a tap on a bar shows its week and value in the locale', async ({ page }) => {
    const sets = [
      makeSet({ day: '2026-12-08', reps: 20, manualAdjust: 1200 }),
      makeSet({ day: TODAY, reps: 30, exercise: 'squat' }),
    ];
    await seedStore(page, { sets });
    await page.goto('/history/stats');
    await expect(page.getByText('30 reps this week')).toBeVisible();

    // A scroll cancels a tap, as on a phone, so it comes first.
    const bars = page.getByRole('img', { name: 'Reps a week' });
    await bars.scrollIntoViewIfNeeded();
    await expect(bars).toBeInViewport({ ratio: 0.99 });
    await bars.tap({ position: { x: 55, y: 70 } });
    await expect(page.getByText('1.220 reps in the week of 7. Dez.')).toBeVisible();
    await expect(page.getByText('Push-ups 1.220 · Squats 0')).toBeVisible();
  });
});

test('Home needs no scrolling on a small phone, a large one or one on its side', async ({
  page,
}) => {
  await seedStore(page, { sets: [makeSet({ day: TODAY, reps: 120 })] });
  await page.goto('/');
  for (const [width, height] of SCREENS) {
    await page.setViewportSize({ width, height });
    for (const name of ['Settings', 'Weekly challenges', 'Push-ups', 'Squats']) {
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 0.99 });
    }
  }
});
