import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/locale/numbers';
import { colors } from '@/lib/theme/colors';

export const DIRECTIONS = {
  up: { Icon: TrendingUp, color: colors.success },
  down: { Icon: TrendingDown, color: colors.subtle },
  steady: { Icon: MoveRight, color: colors.subtle },
};

/** Less would show as a change of 0%. */
const SAME_WITHIN = 0.005;

interface Props {
  from: number;
  to: number;
  format: (value: number) => string;
}

/** "12% from 120", behind an arrow. A rise from 0 has no percentage. */
export function Change({ from, to, format }: Props) {
  if (format(from) === format(to) || Math.abs(to - from) < SAME_WITHIN * from) {
    return <Text kind="caption">No change</Text>;
  }
  const { Icon, color } = DIRECTIONS[to > from ? 'up' : 'down'];
  const percent = from > 0 && formatPercent(Math.abs(to / from - 1));
  const against = `from ${format(from)}`;
  return (
    <View
      role="img"
      aria-label={[to > from ? 'Up' : 'Down', percent, against].filter(Boolean).join(' ')}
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
