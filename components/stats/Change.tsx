import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/locale/numbers';
import type { Trend } from '@/lib/stats/trend';
import { colors } from '@/lib/theme/colors';

export const DIRECTIONS = {
  up: { Icon: TrendingUp, color: colors.success, word: 'Up' },
  down: { Icon: TrendingDown, color: colors.subtle, word: 'Down' },
  steady: { Icon: MoveRight, color: colors.subtle, word: 'Steady' },
};

/** An arrow with a percentage, then what it is measured against. Nothing has grown from 0 by a percentage. */
export function Change({ direction, from, to, against }: Trend & { against: string }) {
  const { Icon, color, word } = DIRECTIONS[direction];
  const percent = direction !== 'steady' && from > 0 && formatPercent(Math.abs(to / from - 1));
  return (
    <View
      role="img"
      aria-label={[word, percent, against].filter(Boolean).join(' ')}
      className="flex-row flex-wrap items-center gap-x-1"
    >
      <Icon size={16} color={color} />
      {percent && (
        <Text className="text-sm font-semibold" style={{ color }}>
          {percent}
        </Text>
      )}
      <Text kind="caption">{against}</Text>
    </View>
  );
}
