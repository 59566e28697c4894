// The statistics the slow and obvious way, sharing no code with the app: no date-fns, no local
// time, no order assumed. Every question walks the calendar a day at a time.

const utc = (day) => new Date(`${day}T00:00:00Z`);

function dayAfter(day, days = 1) {
  const date = utc(day);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
}

function daysOf({ first, last }) {
  const days = [];
  for (let day = first; day <= last; day = dayAfter(day)) days.push(day);
  return days;
}

function span(day, unit, weekStartsOn) {
  const startsOne = {
    day: () => true,
    week: (other) => utc(other).getUTCDay() === weekStartsOn,
    month: (other) => other.endsWith('-01'),
    year: (other) => other.endsWith('-01-01'),
  }[unit];
  let [first, last] = [day, day];
  while (!startsOne(first)) first = dayAfter(first, -1);
  while (!startsOne(dayAfter(last))) last = dayAfter(last);
  return { first, last };
}

export function spanBack(today, unit, steps, weekStartsOn) {
  let found = span(today, unit, weekStartsOn);
  for (; steps > 0; steps--) found = span(dayAfter(found.first, -1), unit, weekStartsOn);
  return found;
}

/** The days of `previous` that are no further into it than `today` is into its own period. */
export function upToSamePoint(previous, today, unit, weekStartsOn) {
  const position = {
    week: (day) => (utc(day).getUTCDay() - weekStartsOn + 7) % 7,
    month: (day) => day.slice(8),
    year: (day) => day.slice(5),
  }[unit];
  const last = daysOf(previous).findLast((day) => position(day) <= position(today));
  return { first: previous.first, last };
}

const count = (session) => Math.max(0, session.reps + session.manualAdjust);
const sum = (values) => values.reduce((total, value) => total + value, 0);

export const within = (sessions, { first, last }) =>
  sessions.filter(({ day }) => first <= day && day <= last);

export function tally(sessions) {
  const counts = (exercise) => sessions.filter((s) => s.exercise === exercise).map(count);
  const reps = sum(sessions.map(count));
  return {
    reps,
    sets: sessions.length,
    activeSeconds: sum(sessions.map((session) => session.activeSeconds)),
    averageSet: reps / sessions.length || 0,
    activeDays: new Set(sessions.map((session) => session.day)).size,
    repsOf: { pushup: sum(counts('pushup')), squat: sum(counts('squat')) },
    bestOf: { pushup: Math.max(0, ...counts('pushup')), squat: Math.max(0, ...counts('squat')) },
  };
}

export function buckets(sessions, { first, last }, unit, weekStartsOn) {
  const found = [];
  for (let day = first; day <= last; day = dayAfter(found.at(-1).last)) {
    const part = span(day, unit, weekStartsOn);
    found.push({ ...part, ...tally(within(sessions, part)) });
  }
  return found;
}

function runEndingOn(sessions, day) {
  let run = 0;
  while (sessions.some((session) => session.day === dayAfter(day, -run))) run++;
  return run;
}

export const currentStreak = (sessions, today) =>
  runEndingOn(sessions, today) || runEndingOn(sessions, dayAfter(today, -1));

export const longestStreak = (sessions) =>
  Math.max(0, ...sessions.map(({ day }) => runEndingOn(sessions, day)));

export function records(sessions) {
  const place = ({ day, startedAt }) => day + startedAt;
  return sessions
    .map((session) => ({
      session,
      reps: count(session),
      previous: tally(sessions.filter((other) => place(other) < place(session))).bestOf[
        session.exercise
      ],
    }))
    .filter(({ reps, previous }) => reps > previous)
    .sort((a, b) => (place(a.session) < place(b.session) ? 1 : -1));
}
