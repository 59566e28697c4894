import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useSettings } from '@/stores/settings';

/** Goes outside the scrolling page, so that it is seen whichever control was used. */
export function UnsavedSettings() {
  const { failed, update } = useSettings();
  if (!failed) return null;
  return (
    <SafeAreaView edges={['left', 'right']}>
      <View className="flex-row items-center gap-4 border-b-hairline border-border bg-card px-4 py-2">
        <View className="flex-1">
          <ErrorText>Your changes apply for now, but could not be saved.</ErrorText>
        </View>
        <Button label="Retry" look="outline" onPress={() => update({})} />
      </View>
    </SafeAreaView>
  );
}
