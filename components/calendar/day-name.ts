import { shiftDay } from '@/lib/calendar/days';
import { formatDay, type DayStyle } from '@/lib/locale/dates';
import type { Day } from '@/lib/model/day';

/** "Today", "Yesterday", or the date. */
export const dayName = (day: Day, today: Day, style: DayStyle): string =>
  ({ [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' })[day] ?? formatDay(day, style);
