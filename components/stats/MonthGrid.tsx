import { View } from 'react-native';
import { DAY_CELL, MAX_DAY_FONT_SCALE, MonthLayout } from '@/components/calendar/MonthLayout';
import { classes } from '@/components/ui/classes';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { Bucket } from '@/lib/stats/buckets';
import { shadesOf } from '@/lib/stats/shades';
import type { Now } from '@/lib/stats/spans';

/** By shade: the first is a day of rest. White text keeps its contrast on all of them. */
export const SHADE_CLASSES = ['', 'bg-action/30', 'bg-action/60', 'bg-action'];

interface Props {
  days: Bucket[];
  now: Now;
  chosen?: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ days, now, chosen, onChoose }: Props) {
  const shades = shadesOf(days);

  return (
    <MonthLayout first={days[0].first} weekStartsOn={now.weekStartsOn} className="-mx-2">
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
              maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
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
            className={classes(DAY_CELL, 'h-11 active:opacity-70')}
          >
            {circle}
          </Tappable>
        ) : (
          <View key={day} aria-hidden className={classes(DAY_CELL, 'h-11')}>
            {circle}
          </View>
        );
      })}
    </MonthLayout>
  );
}
