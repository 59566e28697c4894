import { View } from 'react-native';
import { RepChart } from '@/components/charts/RepChart';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { countOf } from '@/lib/model/session';
import { whyNothingCounted } from '@/lib/live/wording';
import type { FinishedSet } from '@/stores/live';
import { ChallengeGains } from './ChallengeGains';
import { PartialReps } from './PartialReps';
import { RecordCard } from './RecordCard';
import { SetFigures } from './SetFigures';
import { SummaryActions } from './SummaryActions';

export function Summary({ workout: { session, reps }, result }: FinishedSet) {
  const counted = countOf(session) > 0;
  return (
    <View className="flex-1">
      {/* The actions below clear the home bar. */}
      <Page inTabs>
        {!counted && (
          <Card title="Nothing was counted" className="border-amber/60">
            <Text>{whyNothingCounted(result, EXERCISES[session.exercise])}</Text>
          </Card>
        )}
        <SetFigures session={session} reps={reps} />
        <RecordCard session={session} />
        <PartialReps session={session} />
        <ChallengeGains session={session} />
        {counted && reps.length > 0 && (
          <Card title="Rep by rep">
            <RepChart reps={reps} exercise={session.exercise} />
          </Card>
        )}
      </Page>
      <SummaryActions canSave={counted} />
    </View>
  );
}
