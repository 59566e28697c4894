import { View } from 'react-native';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import type { Day } from '@/lib/model/day';
import type { Bucket } from '@/lib/stats/buckets';

/** This week's days: filled when trained, ringed today. */
export function WeekStrip({ week, today }: { week: Bucket[]; today: Day }) {
  const trained = week.filter(({ sets }) => sets > 0).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`${plural(trained, 'active day')} this week`}
      className="flex-row justify-between"
    >
      {week.map(({ first: day, sets }) => (
        <View
          key={day}
          className={classes(
            'h-9 w-9 items-center justify-center rounded-full border-2 border-transparent',
            sets > 0 ? 'bg-action' : 'bg-track',
            day === today && 'border-lilac',
          )}
        >
          <Text
            maxFontSizeMultiplier={1.3}
            className={classes('text-sm', sets > 0 ? 'font-bold' : 'text-subtle')}
          >
            {formatDay(day, 'weekdayInitial')}
          </Text>
        </View>
      ))}
    </View>
  );
}
