import { utcOffsetMinOf } from '@/lib/calendar/days';
import { inTimeZone } from '@/testing/time-zone';

/** The formats as a device set to `locale` loads them. */
function formatsIn(locale) {
  for (const name of ['NumberFormat', 'DateTimeFormat']) {
    const Real = Intl[name];
    jest
      .spyOn(Intl, name)
      .mockImplementation((asked, options) => new Real(asked ?? locale, options));
  }
  jest.resetModules();
  return { ...jest.requireActual('./dates'), ...jest.requireActual('./numbers') };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-GB', '4 Jan – 10 Jan 2027', '1,234.5'],
  ['en-US', 'Jan 4 – Jan 10, 2027', '1,234.5'],
  ['de-DE', '4. Jan. – 10. Jan. 2027', '1.234,5'],
])('dates and numbers follow %s', (locale, range, number) => {
  const { formatDayRange, formatNumber } = formatsIn(locale);
  expect(formatDayRange('2027-01-04', '2027-01-10')).toBe(range);
  expect(formatNumber(1234.5, 1)).toBe(number);
});

test("a range across the year's end names both years", () => {
  expect(formatsIn('en-GB').formatDayRange('2026-12-28', '2027-01-03')).toBe(
    '28 Dec 2026 – 3 Jan 2027',
  );
});

test('a range of one day is that day', () => {
  expect(formatsIn('en-GB').formatDayRange('2026-10-01', '2026-10-01')).toBe('1 Oct 2026');
});

test('half a percent rounds up, or is shown', () => {
  const { formatPercent } = formatsIn('en-GB');
  expect([0, 1].map((decimals) => formatPercent(43 / 40 - 1, decimals))).toEqual(['8%', '7.5%']);
});

test('years are those of the calendar that is drawn, where the locale has another', () => {
  expect(formatsIn('th-TH').formatDay('2027-01-04', 'year')).toContain('2027');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a day keeps its date in %s', (zone) => {
  expect(inTimeZone(zone, () => formatsIn('en-GB').formatDay('2027-01-01'))).toBe('1 Jan 2027');
});

test('durations and plurals', () => {
  const { formatClock, formatDuration, plural } = formatsIn('en-GB');
  expect([0, 40.9, 605, 3600].map(formatClock)).toEqual(['00:00', '00:40', '10:05', '60:00']);
  expect([0, 59, 60, 91, 3590, 12_000, 706_000].map(formatDuration)).toEqual([
    '0 s',
    '59 s',
    '1 min',
    '1 min 31 s',
    '1 h',
    '3 h 20 min',
    '196 h',
  ]);
  expect([0, 1, 1200].map((count) => plural(count, 'rep'))).toEqual([
    '0 reps',
    '1 rep',
    '1,200 reps',
  ]);
});

test('a set keeps the time of the place where it was done, unless it is from before that was stored', () => {
  const { formatStartTime } = formatsIn('en-GB');
  const start = new Date('2027-01-31T22:30:00.000Z');
  const utcOffsetMin = inTimeZone('Asia/Tokyo', () => utcOffsetMinOf(start));
  const times = inTimeZone('America/Los_Angeles', () =>
    [utcOffsetMin, null].map((offset) =>
      formatStartTime({ startedAt: start.toISOString(), utcOffsetMin: offset }),
    ),
  );
  expect(times).toEqual([expect.stringMatching(/^0?7:30$/), '14:30']);
});
