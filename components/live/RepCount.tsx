import { View } from 'react-native';
import { BigNumber } from '@/components/stage/BigNumber';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/locale/numbers';
import { useLive } from '@/stores/live';
import { AddPartialsButton, CorrectButton } from './CorrectionButtons';
import { SetsSoFar } from './SetsSoFar';

function TargetProgress({ count, target }: { count: number; target: number }) {
  return (
    <View className="grow flex-row items-center gap-3">
      <ProgressBar
        label="Progress to the target"
        className="h-3 min-w-8 flex-1"
        value={count}
        max={target}
      />
      <Text tabular maxFontSizeMultiplier={1.25} className="shrink font-semibold">
        {count >= target ? `Target of ${target} reached` : `${count} of ${target}`}
      </Text>
    </View>
  );
}

/** The count, or during a rest the sets so far. The buttons correct the latest set. */
export function RepCount() {
  const setId = useLive((state) => state.setId);
  const count = useLive((state) => state.count);
  const partialCount = useLive((state) => state.partialCount);
  const target = useLive((state) => state.targetReps);
  const resting = useLive((state) => state.restedSec !== null);
  if (setId === null) return null;
  return (
    <>
      <View className="grow flex-row items-center justify-between">
        <CorrectButton setId={setId} by={-1} />
        {resting ? (
          <SetsSoFar />
        ) : (
          <BigNumber
            testID="rep-count"
            aria-live="polite"
            className={count >= (target ?? Infinity) ? 'text-success' : ''}
            value={count}
          />
        )}
        {/* The room for Add is kept, so that +1 never moves under a thumb. */}
        <View className="gap-2 pt-14">
          <CorrectButton setId={setId} by={1} />
          <View className="min-h-12">
            <AddPartialsButton setId={setId} count={partialCount} />
          </View>
        </View>
      </View>
      <View className="min-h-9 flex-row flex-wrap items-center justify-end gap-x-3">
        {target !== null && !resting && <TargetProgress count={count} target={target} />}
        {partialCount > 0 && (
          <Text
            tabular
            testID="partial-count"
            allowFontScaling={false}
            className="text-3xl font-bold text-amber"
          >
            +{formatNumber(partialCount)} partial
          </Text>
        )}
      </View>
    </>
  );
}
