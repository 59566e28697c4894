import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** A plain title, or a wordmark. */
  title: ReactNode;
  onBack?: () => void;
  action?: ReactNode;
}

export function TitleBar({ title, onBack, action }: Props) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="border-b-hairline border-border bg-card"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-[60px] flex-row items-center gap-2 px-2">
        <View className="min-w-12 grow basis-0 items-start">
          {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
        </View>
        <Text
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink text-xl font-semibold"
        >
          {title}
        </Text>
        <View className="min-w-24 grow basis-0 items-end">{action}</View>
      </View>
    </View>
  );
}
