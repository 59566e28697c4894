import { useState } from 'react';
import { View } from 'react-native';
import { VariationPicker } from '@/components/setup/VariationPicker';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { LiveSet } from '@/lib/live/live-set';
import type { Variation } from '@/lib/model/variation';
import { looksLikeKneeling } from '@/lib/summary/kneeling';
import { live } from '@/stores/live';

/** The picker of a finished set's variation, or a question first if it looked like kneeling. */
export function SetVariation({ set }: { set: LiveSet }) {
  const [answered, setAnswered] = useState(false);
  function choose(variation: Variation) {
    setAnswered(true);
    live.setVariation(set.id, variation);
  }

  if (answered || !looksLikeKneeling(set))
    return <VariationPicker exercise={set.exercise} value={set.variation} onChange={choose} />;
  return (
    <View className="gap-2">
      <Text className="font-semibold text-amber">Were these on your knees?</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Yes, knees"
          look="outline"
          className="grow"
          onPress={() => choose('knees')}
        />
        <Button label="No" look="outline" className="grow" onPress={() => choose('full')} />
      </View>
    </View>
  );
}
