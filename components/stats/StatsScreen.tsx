import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { RepBars } from '@/components/charts/RepBars';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { overviewOf, RECENT_WEEKS } from '@/lib/stats/overview';
import { useHistory } from '@/stores/history';
import { useNow } from '@/stores/now';
import { ActivityCard } from './ActivityCard';
import { ExerciseCard } from './ExerciseCard';
import { PeriodStats } from './PeriodStats';

export function StatsScreen() {
  const sessions = useHistory((state) => state.sessions);
  const whole = useHistory((state) => state.whole);
  const now = useNow();
  const overview = useMemo(() => overviewOf(sessions, now), [sessions, now]);
  // Most of the page is below the fold, so the first screenful does not wait for it.
  const topIsShown = useDeferredValue(true, false);

  return (
    <Page inTabs>
      {!whole && (
        <Text className="text-sm text-amber">
          Some saved sets could not be read, so these figures leave them out.
        </Text>
      )}
      <View className="flex-row flex-wrap gap-4">
        {EXERCISE_IDS.map((id) => (
          <ExerciseCard key={id} exercise={id} overview={overview} />
        ))}
      </View>
      <ActivityCard overview={overview} />
      <Card title={`Last ${RECENT_WEEKS} weeks`}>
        <RepBars buckets={overview.weeks} unit="week" exercises={EXERCISE_IDS} now={now} />
      </Card>
      {topIsShown && <PeriodStats sessions={sessions} overview={overview} now={now} />}
    </Page>
  );
}
