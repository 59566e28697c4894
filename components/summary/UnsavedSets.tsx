import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { LiveSet } from '@/lib/live/live-set';
import { whyUnconfirmed } from '@/lib/live/to-session';
import { keepLabel, unsavedSetText, WHY_UNCONFIRMED } from '@/lib/summary/unsaved-sets';
import { live } from '@/stores/live';

/** What else the camera saw. Save leaves it out unless it is kept. */
export function UnsavedSets({ sets, canKeep }: { sets: LiveSet[]; canKeep: boolean }) {
  if (sets.length === 0) return null;
  return (
    <Card testID="also-seen" title="Also seen">
      {sets.map((set) => (
        <View key={set.id} className="flex-row items-center gap-3">
          <View accessible className="flex-1">
            <Text className="font-semibold">{unsavedSetText(set)}</Text>
            <Text kind="caption">{WHY_UNCONFIRMED[whyUnconfirmed(set)]}</Text>
          </View>
          {canKeep && (
            <Button
              tight
              label="Keep"
              aria-label={keepLabel([set])}
              look="outline"
              onPress={() => live.keepSet(set.id)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}
