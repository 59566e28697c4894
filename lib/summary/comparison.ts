import { sum } from 'simple-statistics';
import { plural } from '@/lib/locale/numbers';
import { countsOf, type PastWorkout, type RecentWorkouts } from '@/lib/targets/recent-workouts';
import { afterWarmUp, usualBestOf } from '@/lib/targets/suggestion';
import { dayName } from '@/lib/targets/workout-text';

/**
 * This workout's sets against as many of the last one's, so that a first set is not "behind" three.
 * Warm-ups are left out, and where nothing else was done there is no comparison.
 */
export function compareWithLast({ current, earlier }: RecentWorkouts) {
  const mainCounts = ({ day, sets }: PastWorkout) =>
    countsOf({ day, sets: afterWarmUp(sets, usualBestOf(earlier)) });
  const [now, last = []] = [current, ...earlier.slice(0, 1)].map(mainCounts);
  if (now.length === 0 || last.length === 0) return null;

  const aheadBy = sum(now) - sum(last.slice(0, now.length));
  const standing =
    aheadBy === 0
      ? 'Level with'
      : `${plural(Math.abs(aheadBy), 'rep')} ${aheadBy > 0 ? 'ahead of' : 'behind'}`;
  const span = now.length > last.length ? 'in all' : `after ${plural(now.length, 'set')}`;
  const leftOut = now.length + last.length < current.sets.length + earlier[0].sets.length;
  const text = `${standing} ${dayName(earlier[0].day, current.day)} ${span}`;
  return { aheadBy, text: leftOut ? `${text}, without the warm-up` : text };
}
