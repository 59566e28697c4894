import { newestFirst } from '@/lib/calendar/session-order';
import { makeSet } from '@/testing/history-generator';
import { recordsAmong, recordsOf } from './records';

const set = (reps, day, startedAt, more?) => makeSet({ reps, day, startedAt, ...more }).session;
const figures = (records) => records.map(({ reps, previous }) => [reps, previous]);

const five = set(5, '2027-01-20', '2027-01-20T03:00:00.000Z');
const nineInTokyo = set(9, '2027-02-01', '2027-01-31T22:30:00.000Z');
const sevenInLosAngeles = set(7, '2027-01-31', '2027-02-01T06:00:00.000Z');

test('after a flight west, a later set on an earlier day is measured against all before it', () => {
  const history = [five, nineInTokyo, sevenInLosAngeles].sort(newestFirst);
  expect(figures(recordsOf(history))).toEqual([
    [9, 5],
    [5, 0],
  ]);
  expect(recordsAmong([sevenInLosAngeles], history)).toEqual([]);
});

test('the sets of a workout are measured against each other, saved or not', () => {
  const sets = [
    set(8, '2027-01-21', '2027-01-21T10:00:00.000Z'),
    set(8, '2027-01-21', '2027-01-21T10:02:00.000Z'),
    set(3, '2027-01-21', '2027-01-21T10:04:00.000Z', { exercise: 'squat' }),
  ];
  const expected = [
    [3, 0],
    [8, 5],
  ];
  expect(figures(recordsAmong(sets, [five]))).toEqual(expected);
  expect(figures(recordsAmong(sets, [...sets, five].sort(newestFirst)))).toEqual(expected);
});

test('a set that was a record before a flight west stays one, though a better set is dated earlier', () => {
  const history = [five, nineInTokyo, { ...sevenInLosAngeles, reps: 12 }].sort(newestFirst);
  expect(figures(recordsOf(history))).toEqual([
    [12, 9],
    [9, 5],
    [5, 0],
  ]);
});

test('a full push-up is not measured against those on the knees', () => {
  const knees = set(18, '2027-01-10', '2027-01-10T10:00:00.000Z', { variation: 'knees' });
  expect(figures(recordsOf([five, knees]))).toEqual([
    [5, 0],
    [18, 0],
  ]);
});
