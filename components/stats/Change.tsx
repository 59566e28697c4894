import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatPercent } from '@/lib/locale/numbers';
import { colors } from '@/lib/theme/colors';
import { LOOKS } from './looks';

/** A smaller change says nothing. */
const MIN_SHARE = 0.05;

interface Props {
  from: number;
  to: number;
  format: (value: number) => string;
  moreIsBetter?: boolean;
}

/** "12% from 120", behind an arrow. A rise from 0 has no percentage. */
export function Change({ from, to, format, moreIsBetter }: Props) {
  const share = Math.abs(to - from) / from;
  if (share < MIN_SHARE || format(to) === format(from)) return null;
  const { Icon } = LOOKS[to > from ? 'up' : 'down'];
  const color = moreIsBetter && to > from ? colors.success : colors.subtle;
  const percent = from > 0 && formatPercent(share);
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
