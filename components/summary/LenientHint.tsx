import { useEffect, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { isDeepPartial } from '@/lib/live/attempt';
import type { LiveSet } from '@/lib/live/live-set';
import { useSettings } from '@/stores/settings';

const MANY_REPS = 5;

const wouldGain = ({ attempts }: LiveSet) => attempts.filter(isDeepPartial).length >= MANY_REPS;

/** Points to Lenient count once, after the first set that it would have helped. */
export function LenientHint({ sets }: { sets: readonly LiveSet[] }) {
  const [due] = useState(() => {
    const { lenientCount, lenientHintShown } = useSettings.getState().settings;
    return !lenientCount && !lenientHintShown && sets.some(wouldGain);
  });
  useEffect(() => {
    if (due) void useSettings.getState().update({ lenientHintShown: true });
  }, [due]);

  if (!due) return null;
  return (
    <Card title="Want reps like these to count?">
      <Text className="text-subtle">
        Turn on Lenient count in Settings. It adds reps that were not straightened, too fast or out
        of view as you do them, but never shallow ones.
      </Text>
    </Card>
  );
}
