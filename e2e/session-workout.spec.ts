import { expect } from '@playwright/test';
import { openTab, tap } from '@/testing/browser/controls';
import { seedStore } from '@/testing/browser/seed';
import { drawnWorkout } from '@/testing/drawn-workout';
import { expectAccessible } from './support/access';
import { test } from './support/camera';
import { openSetup, repCount } from './support/session';

/** Slow enough to count at five frames a second. */
const repSec = 3;
const [AWAY, PLANK, STANDING] = [{ absentSec: 16 }, { holdSec: 2 }, { holdSec: 17 }];

// On the real clock. Push-ups rest out of view, and squats standing in it.
const WORKOUT = drawnWorkout([
  {
    exercise: 'pushup',
    repSec,
    moves: [
      { holdSec: 5 },
      { reps: 3 },
      { holdSec: 1 },
      AWAY,
      PLANK,
      { reps: 2 },
      { holdSec: 1 },
      AWAY,
      PLANK,
      { reps: 2 },
      { holdSec: 1 },
      { absentSec: 3 },
    ],
  },
  {
    exercise: 'squat',
    repSec,
    moves: [
      { holdSec: 3 },
      { reps: 3 },
      STANDING,
      { reps: 2 },
      STANDING,
      { reps: 1 },
      { holdSec: 10 },
    ],
  },
]);

test('five sets take four taps, and a lone rep after them is not saved', async ({
  openWithCamera,
}) => {
  test.setTimeout(360_000);
  const page = await openWithCamera(WORKOUT);
  await seedStore(page, { settings: { countdownSec: 0 } });
  // An earlier visit turns the switch on, and loads the models before the scene matters.
  await openSetup(page);
  await page.getByRole('switch', { name: 'Several sets' }).click();
  await tap(page, 'Back');
  const taps = await page.evaluateHandle(() => {
    const names = [];
    addEventListener(
      'pointerdown',
      ({ target }) => names.push(target.closest('[role=button]').ariaLabel),
      true,
    );
    return names;
  });
  const soon = { timeout: 90_000 };

  await tap(page, 'Push-ups');
  await tap(page, 'Start');
  await expect(page.getByTestId('sets-pushup')).toHaveText('3 · 2', soon);
  await expect(page.getByTestId('sets-squat')).toHaveText('3 · 2', soon);
  await expect(repCount(page)).toHaveText('1');
  await tap(page, 'Finish');
  await expect(page.getByTestId(/^set-\d-reps$/)).toHaveText(['3', '2', '2', '3', '2']);
  await expect(page.getByTestId('also-seen')).toContainText('Squats: 1 rep');
  await page.mouse.move(0, 0);
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(page.getByTestId('today-reps')).toHaveText('12');
  expect(await taps.jsonValue()).toEqual(['Push-ups', 'Start', 'Finish', 'Save']);

  await page.reload();
  await openTab(page, 'History');
  for (const [name, sets] of [
    [/Push-ups.*\d reps?/, 3],
    [/Squats.*\d reps?/, 2],
  ] as const) {
    await expect(page.getByTestId('history-list').getByRole('button', { name })).toHaveCount(sets);
  }
});
