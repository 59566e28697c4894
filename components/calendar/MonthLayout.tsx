import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { daysBetween, shiftDay, weekStartOf } from '@/lib/calendar/days';
import { formatDay } from '@/lib/locale/dates';
import type { Day } from '@/lib/model/day';
import type { Settings } from '@/lib/model/settings';

export const DAY_CELL = 'w-[14.28%] items-center justify-center';
export const MAX_DAY_FONT_SCALE = 1.4;

interface Props {
  first: Day;
  weekStartsOn: Settings['weekStartsOn'];
  className?: string;
  /** A `DAY_CELL` for each day of the month. */
  children: ReactNode;
}

/** A month's days in weeks, under the weekdays' initials. */
export function MonthLayout({ first, weekStartsOn, className, children }: Props) {
  const weekStart = weekStartOf(first, weekStartsOn);
  return (
    <View className={classes('flex-row flex-wrap', className)}>
      {Array.from({ length: 7 }, (_, index) => (
        <View key={index} aria-hidden className={classes(DAY_CELL, 'pb-1')}>
          <Text kind="caption" maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
            {formatDay(shiftDay(weekStart, index), 'weekdayInitial')}
          </Text>
        </View>
      ))}
      {Array.from({ length: daysBetween(weekStart, first) }, (_, index) => (
        <View key={index} className={DAY_CELL} />
      ))}
      {children}
    </View>
  );
}
