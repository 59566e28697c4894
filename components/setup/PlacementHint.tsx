import { View } from 'react-native';
import { FormTipsButton } from '@/components/stage/FormTipsButton';
import { useStageMetrics } from '@/components/stage/useStageMetrics';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { useLive } from '@/stores/live';

export function PlacementHint() {
  const { placementHint, uprightHint } = useLive((state) => EXERCISES[state.exercise].words);
  // With rotation locked, only the picture shows that the phone is on its side.
  const isPictureWide = useLive(({ picture }) => !!picture && picture.width > picture.height);
  const isUpright = !useStageMetrics().landscape && !isPictureWide;
  return (
    <View className="flex-row items-center gap-2">
      <Text className="flex-1 text-sm">
        {isUpright && uprightHint ? `${placementHint} ${uprightHint}` : placementHint}
      </Text>
      <FormTipsButton compact />
    </View>
  );
}
