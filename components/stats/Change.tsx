import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/locale/numbers';
import { colors } from '@/lib/theme/colors';
import { LOOKS } from './looks';

/** Less would show as a change of 0%. */
const SAME_WITHIN = 0.0005;
/** Under this, a change keeps a decimal. */
const SMALL = 0.1;

interface Props {
  from: number;
  to: number;
  format: (value: number) => string;
  moreIsBetter: boolean;
}

/** "12% from 120", behind an arrow. A rise from 0 has no percentage. */
export function Change({ from, to, format, moreIsBetter }: Props) {
  if (Math.abs(to - from) <= SAME_WITHIN * from) return <Text kind="caption">No change</Text>;
  const { Icon } = LOOKS[to > from ? 'up' : 'down'];
  const color = moreIsBetter && to > from ? colors.success : colors.subtle;
  const share = Math.abs(to - from) / from;
  const percent = from > 0 && formatPercent(share, share < SMALL ? 1 : 0);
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
