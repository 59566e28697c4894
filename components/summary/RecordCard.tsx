import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { plural } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';
import { recordsAmong } from '@/lib/stats/records';
import { colors } from '@/lib/theme/colors';
import { useHistory } from '@/stores/history';

/** Shown only when the set beats every earlier one of its exercise. */
export function RecordCard({ session }: { session: Session }) {
  const { sessions, whole } = useHistory();
  const [record] = recordsAmong([session], sessions);
  if (!record || !whole) return null;
  const { previous } = record;
  return (
    <Card className="flex-row items-center gap-4 border-amber/60 bg-amber/10">
      <Trophy size={28} color={colors.amber} />
      <View className="flex-1">
        <Text kind="title" className="text-amber">
          New best set
        </Text>
        <Text kind="caption">
          {previous > 0
            ? `Previous best: ${plural(previous, 'rep')}`
            : 'Your first: the one to beat'}
        </Text>
      </View>
    </Card>
  );
}
