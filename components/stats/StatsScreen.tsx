import { useDeferredValue, useMemo } from 'react';
import { RepBars } from '@/components/charts/RepBars';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { overviewOf, RECENT_WEEKS } from '@/lib/stats/overview';
import { useHistory } from '@/stores/history';
import { useNow } from '@/stores/now';
import { PeriodStats } from './PeriodStats';
import { TotalsCard } from './TotalsCard';

export function StatsScreen() {
  const sessions = useHistory((state) => state.sessions);
  const now = useNow();
  const overview = useMemo(() => overviewOf(sessions, now), [sessions, now]);
  // Most of the page is below the fold, so the first screenful does not wait for it.
  const topIsShown = useDeferredValue(true, false);

  return (
    <Page inTabs>
      <TotalsCard overview={overview} />
      <Card title={`Last ${RECENT_WEEKS} weeks`}>
        <RepBars buckets={overview.weeks} unit="week" exercises={EXERCISE_IDS} />
      </Card>
      {topIsShown && <PeriodStats sessions={sessions} now={now} />}
    </Page>
  );
}
