import type { Day } from '@/lib/model/day';
import type { Session } from '@/lib/model/session';

// A bare date parses as UTC, where no day is longer than another. Ten years of date-fns calls
// would hold up a phone.
const UTC_DAY_MS = 86_400_000;
const isDayBefore = (earlier: Day, later: Day) =>
  Date.parse(later) - Date.parse(earlier) === UTC_DAY_MS;

/** Consecutive active days that end today or yesterday. */
export function currentStreak(sessions: readonly Session[], today: Day): number {
  let streak = 0;
  let reached = today;
  for (const { day } of sessions) {
    if (day > today || (streak > 0 && day === reached)) continue;
    if (day !== today && !isDayBefore(day, reached)) break;
    streak++;
    reached = day;
  }
  return streak;
}

export function longestStreak(sessions: readonly Session[]): number {
  let longest = 0;
  let streak = 0;
  let reached: Day | undefined;
  for (const { day } of sessions) {
    if (day === reached) continue;
    streak = reached !== undefined && isDayBefore(day, reached) ? streak + 1 : 1;
    if (streak > longest) longest = streak;
    reached = day;
  }
  return longest;
}
