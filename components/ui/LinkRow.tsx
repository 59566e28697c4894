import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { colors } from '@/lib/theme/colors';
import { classes } from './classes';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  /** What is set now. */
  value?: string;
  /** Nothing is above it in its card, so it needs no rule. */
  first?: boolean;
  onPress: () => void;
}

/** A line of a list that opens something. */
export function LinkRow({ label, value, first, onPress }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      className={classes(
        'min-h-12 flex-row items-center gap-2 py-2 active:opacity-70',
        !first && 'border-t-hairline border-border',
      )}
    >
      <Text className="flex-1">{label}</Text>
      {value !== undefined && <Text className="text-subtle">{value}</Text>}
      <ChevronRight size={20} color={colors.subtle} />
    </Tappable>
  );
}
