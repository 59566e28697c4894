import { makeSet } from '@/testing/history-generator';
import { dayOf, daysBetween, shiftDay, weekStartOf } from './days';
import { newestFirst, sessionsBetween, withSession } from './session-order';

test('a day is the local date', () => {
  expect(dayOf(new Date(2027, 0, 4, 0, 0, 0))).toBe('2027-01-04');
  expect(dayOf(new Date(2027, 0, 4, 23, 59, 59))).toBe('2027-01-04');
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2027-03-30', -21, '2027-03-09'],
])('%s and %d days is %s', (from, days, to) => {
  expect(shiftDay(from, days)).toBe(to);
  expect(daysBetween(from, to)).toBe(days);
});

test('a Sunday ends one kind of week and starts the other', () => {
  expect(weekStartOf('2027-01-03', 1)).toBe('2026-12-28');
  expect(weekStartOf('2027-01-03', 0)).toBe('2027-01-03');
});

describe('session order', () => {
  const on = (day, startedAt = `${day}T12:00:00.000Z`) =>
    makeSet({ day, startedAt, reps: 1 }).session;
  const sessions = ['2027-01-09', '2027-01-06', '2027-01-04', '2027-01-01'].map((day) => on(day));

  test('follows the stored day when a flight east to west puts a later set on an earlier day', () => {
    const inKiribati = on('2027-01-05', '2027-01-04T11:00:00.000Z');
    const inSamoa = on('2027-01-04', '2027-01-04T20:00:00.000Z');
    expect([inSamoa, inKiribati].sort(newestFirst)).toEqual([inKiribati, inSamoa]);
  });

  test('a range includes both its ends', () => {
    expect(sessionsBetween(sessions, '2027-01-04', '2027-01-06')).toEqual(sessions.slice(1, 3));
    expect(sessionsBetween(sessions, '2027-01-07', '2027-01-08')).toEqual([]);
  });

  test('a new session goes to its place, and a changed one replaces itself', () => {
    const added = on('2027-01-05');
    expect(withSession(sessions, added)).toEqual(sessions.toSpliced(2, 0, added));
    const changed = { ...sessions[1], note: 'Changed' };
    expect(withSession(sessions, changed)).toEqual(sessions.with(1, changed));
  });
});
