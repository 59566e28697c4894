import Flame from 'lucide-react-native/icons/flame';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Today } from '@/lib/stats/today';
import { colors } from '@/lib/theme/colors';

const TEST_IDS = { day: 'streak', week: 'week-streak' };

function noteOn({ streaks, totals, week }: Today): string {
  const { current, kept } = streaks[streaks.leading];
  if (totals.sets > 0) return `${plural(totals.sets, 'set')} today`;
  if (current === 0) return 'One set begins it';
  if (streaks.leading === 'day') return 'Train today to keep it';
  if (!kept) return 'Train this week to keep it';
  return `${plural(week.filter(({ sets }) => sets > 0).length, 'day')} this week`;
}

/** Both streaks, led by the one that fits the trainee's habit. */
export function StreakRow({ figures }: { figures: Today }) {
  const { streaks } = figures;
  const { leading } = streaks;
  const other = leading === 'day' ? 'week' : 'day';
  const name = (unit: typeof leading) => `${formatNumber(streaks[unit].current)}-${unit} streak`;
  const { kept } = streaks[leading];
  const flame = kept ? colors.amber : colors.subtle;
  return (
    <View accessible className="flex-row items-center gap-2">
      <Flame size={24} color={flame} fill={kept ? flame : 'none'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text testID={TEST_IDS[leading]} className="font-semibold leading-5">
            {name(leading)}
          </Text>
          <Text kind="caption" testID={TEST_IDS[other]}>
            {name(other)}
          </Text>
        </View>
        <Text kind="caption">{noteOn(figures)}</Text>
      </View>
    </View>
  );
}
