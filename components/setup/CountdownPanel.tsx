import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { live, useLive } from '@/stores/live';
import { BigNumber } from '@/components/stage/BigNumber';
import { Panel } from '@/components/stage/Panel';

export function CountdownPanel() {
  const secondsLeft = useLive((state) => state.secondsLeft);
  return (
    <Panel>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text kind="figure" maxFontSizeMultiplier={1.25}>
          Get ready
        </Text>
        <Button tight label="Cancel" look="outline" onPress={live.cancelCountdown} />
      </View>
      <View className="grow justify-center">
        <BigNumber
          testID="countdown"
          aria-live="polite"
          className="text-lilac"
          value={secondsLeft}
        />
      </View>
    </Panel>
  );
}
