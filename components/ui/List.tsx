import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** `Page` for a tab whose rows are too many to draw at once. */
export function List<Item>(props: FlashListProps<Item>) {
  const { left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: left, paddingRight: right }}>
      <View className="w-full max-w-3xl flex-1 self-center">
        <FlashList
          tabIndex={0}
          contentContainerStyle={{ padding: 16 }}
          // Otherwise a row added at the top stays scrolled out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          {...props}
        />
      </View>
    </View>
  );
}
