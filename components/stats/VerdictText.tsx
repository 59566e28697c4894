import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface Props {
  Icon: LucideIcon;
  color: string;
  title: string;
  detail: string;
  testID: string;
}

/** A judgement in a few words, and beneath it what it rests on. */
export function VerdictText({ Icon, color, title, detail, testID }: Props) {
  return (
    <View accessible testID={testID}>
      <View className="flex-row items-center gap-1.5">
        <Icon size={18} color={color} />
        <Text className="shrink font-semibold" style={{ color }}>
          {/* The space parts the two texts where they are read as one. */}
          {`${title} `}
        </Text>
      </View>
      <Text kind="caption">{detail}</Text>
    </View>
  );
}
