import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { withSession } from '@/lib/calendar/session-order';
import { EXERCISES } from '@/lib/exercises';
import { comparison, dayName, trainingBefore, trainingOn, trainingText } from '@/lib/live/last-day';
import type { Session } from '@/lib/model/session';
import { useHistory } from '@/stores/history';

/** The day's sets of each exercise, these included, against those of its last training day. */
export function DayComparison({ sets }: { sets: Session[] }) {
  const history = useHistory((state) => state.sessions);
  const all = sets.reduce(withSession, history);
  const exercises = [...new Set(sets.map(({ exercise }) => exercise))];

  return exercises.map((id) => {
    const { day } = sets.filter(({ exercise }) => exercise === id).slice(-1)[0];
    const today = trainingOn(all, id, day);
    const last = trainingBefore(all, id, day);
    if (!last) return null;
    const { lead, text } = comparison(today, last);
    return (
      <Card
        key={id}
        testID={`comparison-${id}`}
        title={`${EXERCISES[id].name} compared with ${dayName(last.day, day)}`}
      >
        <View className="gap-1">
          <Text className={classes('font-semibold', lead > 0 && 'text-success')}>{text}</Text>
          <Text>{trainingText(today, day)}</Text>
          <Text className="text-subtle">{trainingText(last, day)}</Text>
        </View>
      </Card>
    );
  });
}
