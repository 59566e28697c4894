import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { plural } from '@/lib/locale/numbers';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { recordsAmong } from '@/lib/stats/records';
import { colors } from '@/lib/theme/colors';
import { useHistory } from '@/stores/history';

/** One card for each exercise whose best set these sets beat. */
export function RecordCards({ sets }: { sets: Session[] }) {
  const history = useHistory((state) => state.sessions);
  // A better set may be among those that could not be read.
  const whole = useHistory((state) => state.whole);
  const records = whole ? recordsAmong(sets, history) : [];

  return EXERCISE_IDS.map((id) => {
    const latestFirst = records.filter(({ session }) => session.exercise === id);
    if (latestFirst.length === 0) return null;
    const { previous } = latestFirst[latestFirst.length - 1];
    return (
      <Card key={id} className="flex-row items-center gap-4 border-amber/60 bg-amber/10">
        <Trophy size={28} color={colors.amber} />
        <View className="flex-1">
          <Text kind="title" className="text-amber">
            New best set
          </Text>
          {sets.length > 1 && (
            <Text>
              {EXERCISES[id].name}: {plural(latestFirst[0].reps, 'rep')}
            </Text>
          )}
          <Text kind="caption">
            {previous > 0
              ? `Previous best: ${plural(previous, 'rep')}`
              : 'Your first: the one to beat'}
          </Text>
        </View>
      </Card>
    );
  });
}
