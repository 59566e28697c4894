import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { PARTIAL_REASONS, type Session } from '@/lib/model/session';
import { cueText, PARTIAL_TEXT } from '@/lib/live/wording';

export function PartialReps({ session: { partials, exercise } }: { session: Session }) {
  const reasons = PARTIAL_REASONS.filter((reason) => partials[reason] > 0);
  const total = reasons.reduce((sum, reason) => sum + partials[reason], 0);
  if (total === 0) return null;
  return (
    <Card title={`${plural(total, 'partial rep')}, not counted`}>
      {reasons.map((reason) => (
        <View key={reason} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text>{PARTIAL_TEXT[reason]}</Text>
            <Text kind="caption">{cueText(reason, EXERCISES[exercise])}</Text>
          </View>
          <Text kind="title" tabular>
            {formatNumber(partials[reason])}
          </Text>
        </View>
      ))}
    </Card>
  );
}
