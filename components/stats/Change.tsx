import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/locale/numbers';
import { colors } from '@/lib/theme/colors';

export const DIRECTIONS = {
  up: { Icon: TrendingUp, color: colors.success, word: 'Up' },
  down: { Icon: TrendingDown, color: colors.subtle, word: 'Down' },
  steady: { Icon: MoveRight, color: colors.subtle, word: 'Steady' },
};

/** Less would show as a change of 0%. */
const SAME_WITHIN = 0.005;

function directionOf(from: number, to: number) {
  if (Math.abs(to - from) <= SAME_WITHIN * from) return 'steady';
  return to > from ? 'up' : 'down';
}

interface Props {
  from: number;
  to: number;
  format: (value: number) => string;
}

/** "12% from 120", behind an arrow. A rise from 0 has no percentage. */
export function Change({ from, to, format }: Props) {
  const direction = directionOf(from, to);
  const against = `${direction === 'steady' ? 'at' : 'from'} ${format(from)}`;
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
