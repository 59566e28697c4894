import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { colors } from '@/lib/theme/colors';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A line of a list that opens something. */
export function LinkRow({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 border-t-hairline border-border py-2 active:opacity-70"
    >
      <Text className="flex-1">{label}</Text>
      <ChevronRight size={20} color={colors.subtle} />
    </Tappable>
  );
}
