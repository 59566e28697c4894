import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { whyNothingCounted } from '@/lib/summary/nothing-counted';
import type { LiveSet } from '@/lib/live/live-set';
import { useLive } from '@/stores/live';

export function NothingCounted({ set }: { set: LiveSet }) {
  const why = useLive((state) => whyNothingCounted(set, state));
  return (
    <Card title="Nothing was counted" className="border-amber/60">
      <Text>{why}</Text>
    </Card>
  );
}
