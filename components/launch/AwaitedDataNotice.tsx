import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { describeAwaited } from '@/lib/storage/wording';
import { useStorageProblems } from '@/stores/storage';

/** Stays for as long as the screens lack data that storage has not given yet. */
export function AwaitedDataNotice() {
  const awaited = useStorageProblems((state) => state.awaited);
  if (awaited.length === 0) return null;
  return (
    <View className="border-t-hairline border-border bg-card">
      <SafeAreaView edges={['left', 'right']}>
        <Text
          role="alert"
          maxFontSizeMultiplier={1.5}
          className="px-4 py-2 text-center text-sm text-amber"
        >
          {describeAwaited(awaited)}
        </Text>
      </SafeAreaView>
    </View>
  );
}
