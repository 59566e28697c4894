import type { Day } from '@/lib/model/day';
import { inSlices } from '@/lib/storage/slices';
import { parseDate, type DateOrder } from './dates';

/** One of a file's dates as it is written, and what each order makes of it. */
export interface DateQuestion extends Record<DateOrder, Day | undefined> {
  written: string;
}

/** The order of day and month that the dates themselves settle or, if they do not, what to ask. */
export async function findDateOrder(dates: string[]): Promise<DateOrder | DateQuestion> {
  const differing = await inSlices([...new Set(dates)], (slice) =>
    slice
      .map((written) => ({
        written,
        dayFirst: parseDate(written, 'dayFirst')?.day,
        monthFirst: parseDate(written, 'monthFirst')?.day,
      }))
      .filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst),
  );
  if (differing.length === 0) return 'dayFirst';
  const needsDayFirst = differing.some(({ monthFirst }) => !monthFirst);
  const needsMonthFirst = differing.some(({ dayFirst }) => !dayFirst);
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? 'dayFirst' : 'monthFirst';
  return differing.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? differing[0];
}
