// The statistics the slow and obvious way, sharing no code with the app: no date-fns, no local
// time, no order assumed. Every question walks the calendar a day at a time.

const utc = (day) => new Date(`${day}T00:00:00Z`);

export function dayAfter(day, days = 1) {
  const date = utc(day);
  date.setUTCDate(date.getUTCDate() + days);
  return date.toISOString().slice(0, 10);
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

/** The same date `years` earlier, or the 28th for a leap day. */
function yearsBefore(day, years) {
  const earlier = `${day.slice(0, 4) - years}${day.slice(4)}`;
  return dayAfter(earlier, 0) === earlier ? earlier : earlier.replace(/29$/, '28');
}

/** The 7 days, 30 days or 12 months that end `steps` such periods before `end`. */
export function periodBack(end, kind, steps) {
  const endAt = (back) =>
    kind === 'year' ? yearsBefore(end, back) : dayAfter(end, -back * (kind === 'week' ? 7 : 30));
  return { first: dayAfter(endAt(steps + 1)), last: endAt(steps) };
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
    activeSeconds: sum(sessions.map((session) => session.activeSeconds ?? 0)),
    timedSets: sessions.filter((session) => session.activeSeconds !== null).length,
    averageSet: reps / sessions.length || 0,
    activeDays: new Set(sessions.map((session) => session.day)).size,
    repsOf: { pushup: sum(counts('pushup')), squat: sum(counts('squat')) },
  };
}

export const bestSet = (sessions, { exercise, variation }) =>
  Math.max(
    0,
    ...sessions.filter((s) => s.exercise === exercise && s.variation === variation).map(count),
  );

export function buckets(sessions, { first, last }, unit, weekStartsOn) {
  const found = [];
  for (let day = first; day <= last; day = dayAfter(found.at(-1).last)) {
    const whole = span(day, unit, weekStartsOn);
    const part = { first: day, last: whole.last < last ? whole.last : last };
    found.push({ ...part, ...tally(within(sessions, part)) });
  }
  return found;
}

export function streak(sessions, today, unit, weekStartsOn) {
  const isActive = (day) => within(sessions, span(day, unit, weekStartsOn)).length > 0;
  const step = unit === 'week' ? 7 : 1;
  const runEndingOn = (day) => (isActive(day) ? 1 + runEndingOn(dayAfter(day, -step)) : 0);
  return {
    current: runEndingOn(today) || runEndingOn(dayAfter(today, -step)),
    longest: Math.max(0, ...sessions.map(({ day }) => runEndingOn(day))),
    kept: isActive(today),
  };
}

export function records(sessions) {
  const place = ({ startedAt }) => startedAt;
  return sessions
    .map((session) => ({
      session,
      reps: count(session),
      previous: bestSet(
        sessions.filter((other) => place(other) < place(session)),
        session,
      ),
    }))
    .filter(({ reps, previous }) => reps > previous)
    .sort((a, b) => (place(a.session) < place(b.session) ? 1 : -1));
}
