import { dateOf, shiftDay } from '@/lib/calendar/days';
import { makeSet } from '@/testing/history-generator';
import { countsAsLastBackup, isBackupDue, setsAddedSince } from './last-backup';

const TODAY = '2027-03-01';
const ago = (days) => dateOf(shiftDay(TODAY, -days)).toISOString();
/** An old set, which entered the app so many days ago. */
const added = (days) => makeSet({ day: '2020-01-01', reps: 1, createdAt: ago(days) });
const many = (count, days) => Array.from({ length: count }, () => added(days).session);

test.each([
  [false, null, []],
  [false, null, many(49, 29)],
  [true, null, many(50, 0)],
  [true, null, many(1, 30)],
  [false, ago(90), many(500, 91)],
  [false, ago(90), [...many(1, 2), ...many(500, 91)]],
  [true, ago(90), many(1, 30)],
])('a reminder is due: %s (%#)', (due, lastBackup, sessions) => {
  expect(isBackupDue(setsAddedSince(lastBackup, sessions), TODAY)).toBe(due);
});

test('an imported file is the last backup only if it is whole, later, and lacks nothing older', () => {
  const file = { whole: true, exportedAt: ago(5), sets: [added(9)] };
  const here = [file.sets[0].session, added(1).session];
  expect(countsAsLastBackup(file, ago(6), here)).toBe(true);
  expect(countsAsLastBackup(file, ago(4), here)).toBe(false);
  expect(countsAsLastBackup({ ...file, whole: false }, null, here)).toBe(false);
  expect(countsAsLastBackup(file, null, [added(7).session])).toBe(false);
});
