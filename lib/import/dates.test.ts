import { findDateOrder } from './date-order';
import { parseDate } from './dates';

const at = (hour, minute, second = 0) => 3600 * hour + 60 * minute + second;

test.each([
  ['2026-04-03', null],
  ['2026/4/3 6:16', at(6, 16)],
  ['2026-04-03 13:48:58', at(13, 48, 58)],
  ['2026-04-03T23:30:00.000+09:00', at(23, 30)],
  ['2026-04-03 00:00:00', null],
  ['2026-04-03T00:00:00Z', null],
  ['20260403', null],
  ['3 Apr 2026, 16:41', at(16, 41)],
  ['3 avr. 2026, 16:41', at(16, 41)],
  ['3 de abr. de 2026, 16:41', at(16, 41)],
  ['mar., 3 abr 2026', null],
  ['Friday, April 3rd, 2026 at 12:05 AM', at(0, 5)],
  ['Apr 3, 2026, 4:41\u202fPM', at(16, 41)],
  ['03-APR-26', null],
  ['03.04.2026, 07:30', at(7, 30)],
  [' 3/4/26 ', null],
  ['46115', null],
  ['46115 07:30:05', at(7, 30, 5)],
  ['46115.75', at(18, 0)],
])('%s is 3 April 2026', (text, seconds) => {
  expect(parseDate(text, 'dayFirst')).toEqual({ day: '2026-04-03', seconds });
});

test('a time in UTC is moved to the clock here', () => {
  const late = new Date(2026, 3, 3, 23, 30).toISOString();
  expect(parseDate(late, 'dayFirst')).toEqual({ day: '2026-04-03', seconds: at(23, 30) });
});

test.each([
  ...['', 'Total', '3 April', 'April 2026', '3/4', '26-04-03', '2026-02-30', '2026-13-01'],
  ...['2026-04-03 25:00', '1900-01-01', '12345', '3 marras 2026'],
])('"%s" is no date', (text) => expect(parseDate(text, 'dayFirst')).toBeUndefined());

test.each([
  [['03/04/2026', '14/03/2026'], 'dayFirst'],
  [['03/04/2026', '3/14/2026 6:16'], 'monthFirst'],
  [['2026-04-03', '04/04/2026', 'Total'], expect.any(String)],
  [
    ['04/04/2026', '03/04/2026'],
    { written: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
  ],
  [['14/03/2026', '03/15/2026'], { written: '14/03/2026', dayFirst: '2026-03-14' }],
])('the order of %j is settled or asked for', async (dates, expected) => {
  expect(await findDateOrder(dates)).toEqual(expected);
});
