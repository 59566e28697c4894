import { View } from 'react-native';
import { sum } from 'simple-statistics';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Hidden } from '@/lib/counting/reading';
import { partialGroups } from '@/lib/summary/partial-reps';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';

export function PartialReps({ session, hidden = [] }: { session: Session; hidden?: Hidden[] }) {
  const groups = partialGroups(session, hidden);
  if (groups.length === 0) return null;
  const total = plural(sum(groups.map(({ count }) => count)), 'partial rep');
  // The trainee's correction may hold some of them.
  return (
    <Card title={session.manualAdjust > 0 ? total : `${total}, not counted`}>
      {groups.map(({ reason, title, count, advice }) => (
        <View key={reason} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text>{title}</Text>
            <Text kind="caption">{advice}</Text>
          </View>
          <Text kind="title" tabular>
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
