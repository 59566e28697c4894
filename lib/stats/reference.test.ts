import * as fc from 'fast-check';
import { makeSet } from '@/testing/history-generator';
import { dayOf } from '@/lib/calendar/days';
import { newestFirst } from '@/lib/calendar/session-order';
import * as naive from '@/testing/naive-stats';
import { inTimeZone } from '@/testing/time-zone';
import { overviewOf } from './overview';
import { periodOf } from './periods';
import { recordsOf } from './records';
import { reportOf } from './report';
import { spanOfHistory } from './spans';
import { todayOf } from './today';

/** Hours ahead of UTC in January and in July. */
const ZONES = {
  'Pacific/Kiritimati': [14, 14],
  'Pacific/Pago_Pago': [-11, -11],
  'America/New_York': [-5, -4],
  'Europe/Berlin': [1, 2],
  // Its clocks change at midnight, so one day has no 00:00.
  'America/Santiago': [-3, -4],
  'Australia/Lord_Howe': [11, 10.5],
};

const AWKWARD_DATES = {
  'the spring clock changes': ['2026-03-08', '2026-03-29', '2026-04-05'],
  'the autumn clock changes': ['2026-09-06', '2026-10-04', '2026-10-25', '2026-11-01'],
  "the year's end": ['2027-01-01', '2024-01-01', '2025-01-01'],
  'leap days': ['2028-02-29', '2029-02-28', '2028-03-31'],
};

const HOUR_MS = 3_600_000;
const zone = fc.constantFrom(...Object.keys(ZONES));

/** Mostly in the last days, where streaks and period edges lie; some long ago. */
const hoursAgo = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 0, max: 8 * 24 }) },
  { weight: 2, arbitrary: fc.integer({ min: 0, max: 70 * 24 }) },
  { weight: 1, arbitrary: fc.integer({ min: 0, max: 1900 * 24 }) },
);

const trainee = (dates) =>
  fc.record({
    date: fc.constantFrom(...dates),
    hour: fc.integer({ min: -48, max: 72 }),
    weekStartsOn: fc.constantFrom(0, 1),
    stepsBack: fc.integer({ min: 0, max: 2 }),
    sets: fc.uniqueArray(
      fc.record({
        hoursAgo,
        // Each set is done in a zone of its own, which is the worst that travel can do.
        zone,
        exercise: fc.constantFrom('pushup', 'squat'),
        variation: fc.constantFrom('full', 'knees'),
        activeSeconds: fc.constantFrom(300, null),
        reps: fc.integer({ min: 0, max: 30 }),
        manualAdjust: fc.integer({ min: -5, max: 5 }),
      }),
      { maxLength: 25, size: 'max', selector: (set) => set.hoursAgo },
    ),
  });

/** It starts a minute before a whole hour and lasts five, so some sets run across midnight. */
function sessionAt(nowMs, { hoursAgo, zone, ...fields }) {
  const start = new Date(nowMs - hoursAgo * HOUR_MS - 60_000);
  const day = inTimeZone(zone, () => dayOf(start));
  return makeSet({ activeSeconds: 300, ...fields, day, startedAt: start.toISOString() }).session;
}

function expectSameAsNaive({ date, hour, weekStartsOn, stepsBack, sets }) {
  const nowMs = Date.parse(date) + hour * HOUR_MS;
  const unordered = sets.map((set) => sessionAt(nowMs, set));
  const sessions = [...unordered].sort(newestFirst);
  const today = dayOf(new Date(nowMs));
  const now = { today, weekStartsOn };
  const back = (unit, steps) => naive.spanBack(today, unit, steps, weekStartsOn);
  const tallyIn = (span) => naive.tally(naive.within(unordered, span));
  const bucketsIn = (span, unit) => naive.buckets(unordered, span, unit, weekStartsOn);
  function lastBest(exercise) {
    const { variation = 'full' } = sessions.find((set) => set.exercise === exercise) ?? {};
    return { variation, reps: naive.bestSet(unordered, { exercise, variation }) };
  }

  expect(todayOf(sessions, now)).toEqual({
    totals: tallyIn(back('day', 0)),
    streaks: expect.objectContaining({
      day: naive.streak(unordered, today, 'day', weekStartsOn),
      week: naive.streak(unordered, today, 'week', weekStartsOn),
    }),
    week: bucketsIn(back('week', 0), 'day'),
    bestOf: { pushup: lastBest('pushup'), squat: lastBest('squat') },
  });
  expect(overviewOf(sessions, now)).toMatchObject({
    allTime: naive.tally(unordered),
    thisMonth: tallyIn(back('month', 0)),
  });

  const history = spanOfHistory(sessions, today);
  const report = (period) => reportOf(sessions, recordsOf(sessions), period, now);
  const records = naive.records(unordered);
  const end = [today, ...unordered.map(({ day }) => day)].sort().at(-1);
  for (const [kind, unit] of Object.entries({ week: 'day', month: 'day', year: 'month' })) {
    const [span, previous] = [0, 1].map((more) => naive.periodBack(end, kind, stepsBack + more));
    const period = periodOf(kind, stepsBack, history, now);
    expect(period).toEqual({ kind, ...span, unit, previous });
    expect(report(period)).toMatchObject({
      totals: tallyIn(span),
      previous: tallyIn(previous),
      buckets: bucketsIn(span, unit),
      records: records.filter(({ session }) => naive.within([session], span).length > 0),
    });
  }

  const weekOf = (steps) => naive.spanBack(end, 'week', steps, weekStartsOn);
  const weeks = {
    first: weekOf(8 * stepsBack + 7).first,
    last: stepsBack ? weekOf(8 * stepsBack).last : end,
  };
  expect(report(periodOf('weeks', stepsBack, history, now))).toMatchObject({
    buckets: bucketsIn(weeks, 'week'),
    previous: tallyIn({
      first: naive.dayAfter(weeks.first, -56),
      last: naive.dayAfter(weeks.last, -56),
    }),
  });

  const all = periodOf('all', 0, history, now);
  const allTime = report(all);
  expect(allTime).toMatchObject({
    totals: naive.tally(unordered),
    previous: null,
    buckets: bucketsIn(all, all.unit),
    records,
  });
  expect(allTime.buckets.length).toBeLessThan(50);
}

describe.each(Object.entries(ZONES))('seen from %s', (zone, offsets) => {
  test('the zone is really in force', () => {
    const hoursAhead = (date) => -new Date(date).getTimezoneOffset() / 60;
    expect(inTimeZone(zone, () => ['2026-01-15', '2026-07-15'].map(hoursAhead))).toEqual(offsets);
  });

  test.each(Object.entries(AWKWARD_DATES))('every figure is right around %s', (_, dates) => {
    inTimeZone(zone, () =>
      fc.assert(fc.property(trainee(dates), expectSameAsNaive), { seed: 5, numRuns: 20 }),
    );
  });
});

test('a set across midnight belongs to the day it began', () => {
  const session = sessionAt(Date.parse('2027-01-01T00:00:00+01:00'), {
    hoursAgo: 0,
    zone: 'Europe/Berlin',
    reps: 10,
  });
  const now = { today: '2027-01-01', weekStartsOn: 1 };
  expect(todayOf([session], now)).toMatchObject({
    totals: { reps: 0 },
    streaks: { day: { current: 1 } },
  });
  expect(overviewOf([session], now).thisMonth.activeDays).toBe(0);
});

test('a set left in tomorrow by a flight from UTC+14 to UTC−11 counts, but not as today', () => {
  const nowMs = Date.parse('2027-01-06T12:00:00Z');
  const session = sessionAt(nowMs, { hoursAgo: 1, zone: 'Pacific/Kiritimati', reps: 10 });
  inTimeZone('Pacific/Pago_Pago', () => {
    const now = { today: dayOf(new Date(nowMs)), weekStartsOn: 1 };
    expect([session.day, now.today]).toEqual(['2027-01-07', '2027-01-06']);
    expect(todayOf([session], now)).toMatchObject({
      totals: { reps: 0 },
      streaks: { day: { current: 0 } },
    });
    for (const kind of ['week', 'month', 'year', 'all']) {
      const period = periodOf(kind, 0, spanOfHistory([session], now.today), now);
      expect(reportOf([session], [], period, now).totals.reps).toBe(10);
    }
  });
});

test('a set from a clock that was years ahead is in the totals, and in no period', () => {
  const now = { today: '2027-01-06', weekStartsOn: 1 };
  const days = ['9999-12-31', '2027-01-07', '2026-11-21'];
  const sessions = days.map((day) => makeSet({ day, reps: 9 }).session);
  const { history, future, allTime } = overviewOf(sessions, now);
  expect([future, allTime.reps]).toEqual([[sessions[0]], 27]);
  for (const kind of ['month', 'all']) expect(periodOf(kind, 0, history, now).last).toBe(days[1]);
});
