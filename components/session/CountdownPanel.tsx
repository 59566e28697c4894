import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { session, useSession } from '@/stores/session';
import { BigNumber } from './BigNumber';
import { Panel } from './Panel';

export function CountdownPanel() {
  const secondsLeft = useSession((state) => state.secondsLeft);
  return (
    <Panel>
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Text kind="figure" maxFontSizeMultiplier={1.25}>
          Get ready
        </Text>
        <Button tight label="Cancel" look="outline" onPress={session.cancelCountdown} />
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
