import type { Day } from '@/lib/model/day';

// A bare date parses as UTC, where no day is longer than another. Ten years of date-fns calls
// would hold up a phone.
const UTC_DAY_MS = 86_400_000;

/** Days since 1 January 1970, a Thursday. */
export const dayNumberOf = (day: Day): number => Date.parse(day) / UTC_DAY_MS;

export const dayNumbered = (number: number): Day =>
  new Date(number * UTC_DAY_MS).toISOString().slice(0, 10);
