import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { UnsavedSettings } from '@/components/settings/UnsavedSettings';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { overviewOf } from '@/lib/stats/overview';
import { recordsOf } from '@/lib/stats/records';
import { useHistory } from '@/stores/history';
import { useNow } from '@/stores/now';
import { ActivityCard } from './ActivityCard';
import { ExerciseCard } from './ExerciseCard';
import { Filters } from './Filters';
import { FutureSets } from './FutureSets';
import { PeriodCards } from './PeriodCards';
import { useSelection } from './useSelection';

export function StatsScreen() {
  const sessions = useHistory((state) => state.sessions);
  const whole = useHistory((state) => state.whole);
  const now = useNow();
  const overview = useMemo(() => overviewOf(sessions, now), [sessions, now]);
  const records = useMemo(() => recordsOf(sessions), [sessions]);
  const { history, future } = overview;
  const selection = useSelection(sessions, history, now);
  // The first screenful does not wait for the cards below it.
  const topIsShown = useDeferredValue(true, false);

  return (
    <>
      <UnsavedSettings />
      <Page inTabs>
        {!whole && (
          <Text className="text-sm text-amber">
            Some saved sets could not be read, so these figures leave them out.
          </Text>
        )}
        <Filters selection={selection} history={history} />
        <View className="flex-row flex-wrap items-start gap-4">
          {EXERCISE_IDS.map((id) => (
            <ExerciseCard key={id} exercise={id} {...{ sessions, records, overview, selection }} />
          ))}
        </View>
        {future.length > 0 && <FutureSets sets={future} />}
        <ActivityCard overview={overview} />
        {topIsShown && <PeriodCards {...{ sessions, records, history, selection, now }} />}
      </Page>
    </>
  );
}
