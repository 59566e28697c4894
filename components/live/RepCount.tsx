import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { live, useLive } from '@/stores/live';
import { BigNumber } from '@/components/stage/BigNumber';

const CORRECTION = 'rounded-full px-2';

export function RepCount() {
  const count = useLive((state) => state.count);
  const target = useLive((state) => state.targetReps);
  const reached = target !== null && count >= target;
  return (
    <>
      <View className="grow flex-row items-center justify-between">
        <Button
          tight
          repeatable
          label="−1"
          look="outline"
          className={CORRECTION}
          onPress={() => live.correct(-1)}
        />
        <BigNumber
          testID="rep-count"
          aria-live="polite"
          className={reached ? 'text-success' : ''}
          value={count}
        />
        <Button
          tight
          repeatable
          label="+1"
          look="outline"
          className={CORRECTION}
          onPress={() => live.correct(1)}
        />
      </View>
      {target !== null && (
        <View className="flex-row items-center gap-3">
          <ProgressBar
            label="Progress to the target"
            className="h-3 flex-1"
            value={count}
            max={target}
          />
          <Text tabular maxFontSizeMultiplier={1.25} className="shrink font-semibold">
            {reached ? `Target of ${target} reached` : `${count} of ${target}`}
          </Text>
        </View>
      )}
    </>
  );
}
