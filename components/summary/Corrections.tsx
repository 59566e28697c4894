import { View } from 'react-native';
import { AddPartialsButton, CorrectButton } from '@/components/live/CorrectionButtons';
import { Text } from '@/components/ui/Text';
import { addableOf, shownCount, type LiveSet } from '@/lib/live/live-set';
import { formatNumber } from '@/lib/locale/numbers';

export function Corrections({ set }: { set: LiveSet }) {
  const addable = addableOf(set).length;
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {/* At zero only Discard is left, so one tap too many could not be undone. */}
      <CorrectButton setId={set.id} by={-1} disabled={shownCount(set) <= 1} />
      <CorrectButton setId={set.id} by={1} />
      <AddPartialsButton setId={set.id} count={addable} />
      {addable > 0 && (
        <Text className="font-semibold text-amber">+{formatNumber(addable)} partial</Text>
      )}
    </View>
  );
}
