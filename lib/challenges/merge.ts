import type { Challenge } from '@/lib/model/challenge';

const overlap = (a: Challenge, b: Challenge) =>
  a.weekStart <= b.weekEnd && b.weekStart <= a.weekEnd;

const areSiblings = (a: Challenge, b: Challenge) =>
  a.weekStart === b.weekStart && a.weekEnd === b.weekEnd && a.templateId !== b.templateId;

/** Both lists as one, oldest first. Where two weeks share a day, that of `preferred` stays. */
export function mergeChallenges(
  preferred: readonly Challenge[],
  others: readonly Challenge[],
): Challenge[] {
  const weeks: Challenge[][] = [];
  for (const challenge of [...preferred, ...others]) {
    const week = weeks.find((known) => overlap(known[0], challenge));
    if (!week) weeks.push([challenge]);
    else if (week.every((other) => areSiblings(other, challenge))) week.push(challenge);
  }
  return weeks.sort((a, b) => (a[0].weekStart < b[0].weekStart ? -1 : 1)).flat();
}
