import { daysBetween, shiftDay } from '@/lib/calendar/days';
import type { Challenge } from '@/lib/model/challenge';
import type { Week } from './progress';

const overlap = (a: Week, b: Week) => a.weekStart <= b.weekEnd && b.weekStart <= a.weekEnd;
const hasSameDays = (a: Week, b: Week) => a.weekStart === b.weekStart && a.weekEnd === b.weekEnd;

/**
 * Weeks that begin on Sunday and on Monday share a day or leave one out. This moves the
 * challenge's first or last day so that it meets the week beside it.
 */
function fitted(challenge: Challenge, weeks: readonly Week[]): Challenge {
  const { weekStart: first, weekEnd: last, templateId } = challenge;
  const [from, to] = [shiftDay(first, -2), shiftDay(last, 2)];
  const before = weeks.find(({ weekEnd }) => from <= weekEnd && weekEnd <= first);
  const after = weeks.find(({ weekStart }) => last <= weekStart && weekStart <= to);
  const weekStart = before ? shiftDay(before.weekEnd, 1) : first;
  const weekEnd = after ? shiftDay(after.weekStart, -1) : last;
  if (daysBetween(weekStart, weekEnd) < 0) return challenge;
  const day = [weekStart, challenge.createdOn, weekEnd].sort()[1];
  return { ...challenge, id: `${weekStart}:${templateId}`, weekStart, weekEnd, createdOn: day };
}

/** Both lists as one, oldest first. The weeks of `preferred` stay as they are. */
export function mergeChallenges(
  preferred: readonly Challenge[],
  others: readonly Challenge[],
): Challenge[] {
  const weeks: Challenge[][] = [];
  function add(challenge: Challenge) {
    const week = weeks.find(([known]) => overlap(known, challenge));
    const lacksIt = (other: Challenge) =>
      hasSameDays(other, challenge) && other.templateId !== challenge.templateId;
    if (!week) weeks.push([challenge]);
    else if (week.every(lacksIt)) week.push(challenge);
  }
  preferred.forEach(add);
  const fixed = weeks.map(([week]) => week);
  for (const challenge of others) {
    add(fixed.some((week) => hasSameDays(week, challenge)) ? challenge : fitted(challenge, fixed));
  }
  return weeks.sort((a, b) => (a[0].weekStart < b[0].weekStart ? -1 : 1)).flat();
}

/**
 * The challenges after an import. A week that both lists have stays as it is stored. Where their
 * days differ, the list that goes back further keeps its weeks, and with them its results.
 */
export function withImportedChallenges(
  stored: readonly Challenge[],
  imported: readonly Challenge[],
): Challenge[] {
  const goesFurther = stored.length === 0 || imported[0]?.weekStart < stored[0].weekStart;
  if (!goesFurther) return mergeChallenges(stored, imported);
  const shared = stored.filter((own) => imported.some((other) => hasSameDays(own, other)));
  return mergeChallenges([...shared, ...imported], stored);
}
