import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme/colors';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  iconColor?: string;
  testID?: string;
  onPress: () => void;
}

/** A line of a card that opens something. */
export function DetailRow({
  title,
  detail,
  icon: Icon,
  iconColor = colors.amber,
  ...props
}: Props) {
  return (
    <Tappable
      role="button"
      aria-label={detail ? `${title}, ${detail}` : title}
      className="min-h-12 flex-row items-center gap-3 border-t-hairline border-border py-2 active:opacity-70"
      {...props}
    >
      {Icon && <Icon size={20} color={iconColor} />}
      <View className="flex-1">
        <Text className="font-medium">{title}</Text>
        {detail ? <Text kind="caption">{detail}</Text> : null}
      </View>
      <ChevronRight size={20} color={colors.subtle} />
    </Tappable>
  );
}
