import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { daysBetween, shiftDay, weekStartOf } from '@/lib/calendar/days';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { Bucket } from '@/lib/stats/buckets';
import { shadesOf } from '@/lib/stats/shades';
import type { Now } from '@/lib/stats/spans';

/** By shade: the first is a day of rest. White text keeps its contrast on all of them. */
export const SHADE_CLASSES = ['', 'bg-action/30', 'bg-action/60', 'bg-action'];

const CELL = 'w-[14.28%] items-center justify-center';
const MAX_FONT_SCALE = 1.4;

interface Props {
  days: Bucket[];
  now: Now;
  chosen?: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ days, now, chosen, onChoose }: Props) {
  const weekStart = weekStartOf(days[0].first, now.weekStartsOn);
  const blanks = daysBetween(weekStart, days[0].first);
  const shades = shadesOf(days);

  return (
    <View className="-mx-2 flex-row flex-wrap">
      {Array.from({ length: 7 }, (_, index) => (
        <View key={index} aria-hidden className={classes(CELL, 'pb-1')}>
          <Text kind="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDay(shiftDay(weekStart, index), 'weekdayInitial')}
          </Text>
        </View>
      ))}
      {Array.from({ length: blanks }, (_, index) => (
        <View key={index} className={CELL} />
      ))}
      {days.map(({ first: day, sets, reps }, index) => {
        const circle = (
          <View
            className={classes(
              'h-10 w-10 items-center justify-center rounded-full border-2 border-transparent',
              day === chosen ? 'bg-foreground' : SHADE_CLASSES[shades[index]],
              day === now.today && 'border-lilac',
            )}
          >
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={classes(
                'text-sm',
                sets > 0 ? 'font-semibold' : 'text-subtle',
                day === chosen && 'text-background',
              )}
            >
              {formatNumber(index + 1)}
            </Text>
          </View>
        );
        return sets > 0 ? (
          <Tappable
            repeatable
            key={day}
            role="button"
            aria-label={`${formatDay(day, 'full')}, ${plural(reps, 'rep')}`}
            aria-expanded={day === chosen}
            onPress={() => onChoose(day)}
            className={classes(CELL, 'h-11 active:opacity-70')}
          >
            {circle}
          </Tappable>
        ) : (
          <View key={day} aria-hidden className={classes(CELL, 'h-11')}>
            {circle}
          </View>
        );
      })}
    </View>
  );
}
