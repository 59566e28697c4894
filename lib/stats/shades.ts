import { median } from 'simple-statistics';
import type { Tally } from './tally';

const LIGHT_BELOW = 0.75;
const HEAVY_ABOVE = 1.25;

/**
 * 0 for rest, then 1, 2 and 3 for a light, a usual and a heavy day. Usual is the median of the
 * trained days, so that one huge day does not wash out the others.
 */
export function shadesOf(days: readonly Pick<Tally, 'reps' | 'sets'>[]): number[] {
  const trained = days.filter(({ sets }) => sets > 0).map(({ reps }) => reps);
  const usual = trained.length > 0 ? median(trained) : 0;
  return days.map(({ reps, sets }) => {
    if (sets === 0) return 0;
    if (reps < LIGHT_BELOW * usual) return 1;
    return reps > HEAVY_ABOVE * usual ? 3 : 2;
  });
}
