import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { withSession } from '@/lib/calendar/session-order';
import type { Session } from '@/lib/model/session';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { compareWithLast } from '@/lib/summary/comparison';
import { recentWorkouts } from '@/lib/targets/recent-workouts';
import { dayName, workoutText } from '@/lib/targets/workout-text';
import { useHistory } from '@/stores/history';

/** The workout of each exercise and variation, these sets included, against the one before. */
export function WorkoutComparison({ sets }: { sets: Session[] }) {
  const history = useHistory((state) => state.sessions);
  const all = sets.reduce(withSession, history);
  const lastByLabel = new Map(sets.map((set) => [exerciseLabel(set), set]));

  return [...lastByLabel].map(([label, set]) => {
    const recent = recentWorkouts(all, set, Date.parse(set.endedAt));
    const [last] = recent.earlier;
    if (!last) return null;
    const standing = compareWithLast(recent);
    const { day } = recent.current;
    return (
      <Card
        key={label}
        testID={`comparison-${set.exercise}`}
        title={`${label} compared with ${dayName(last.day, day)}`}
      >
        <View className="gap-1">
          {standing && (
            <Text className={classes('font-semibold', standing.aheadBy > 0 && 'text-success')}>
              {standing.text}
            </Text>
          )}
          <Text>{workoutText(recent.current, day)}</Text>
          <Text className="text-subtle">{workoutText(last, day)}</Text>
        </View>
      </Card>
    );
  });
}
