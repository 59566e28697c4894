import { View } from 'react-native';
import { RepChart } from '@/components/charts/RepChart';
import { BusyContext } from '@/components/ui/busy';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { useAttempt } from '@/components/ui/useAttempt';
import { hiddenIn, type LiveSet } from '@/lib/live/live-set';
import { countedSets, storedForm, useLive } from '@/stores/live';
import { ChallengeGains } from './ChallengeGains';
import { Corrections } from './Corrections';
import { DayComparison } from './DayComparison';
import { LenientHint } from './LenientHint';
import { NothingCounted } from './NothingCounted';
import { PartialReps } from './PartialReps';
import { RecordCards } from './RecordCards';
import { SetFigures } from './SetFigures';
import { SummaryActions } from './SummaryActions';
import { WorkoutSets } from './WorkoutSets';

function RepByRep({ set }: { set: LiveSet }) {
  const { reps } = storedForm(set);
  if (reps.length === 0) return null;
  return (
    <Card title="Rep by rep">
      <RepChart reps={reps} exercise={set.exercise} />
    </Card>
  );
}

export function Summary() {
  const sets = useLive((state) => state.sets);
  const saving = useAttempt();
  const counted = countedSets(sets).map(({ session }) => session);
  const canSave = counted.length > 0;
  const last = sets[sets.length - 1];
  const isOneSet = sets.length === 1 || !canSave;

  return (
    <BusyContext value={saving.busy}>
      <View className="flex-1">
        {/* The actions below clear the home bar. */}
        <Page inTabs>
          {!canSave && <NothingCounted set={last} />}
          <LenientHint sets={sets} />
          {isOneSet ? (
            <SetFigures {...storedForm(last)}>{canSave && <Corrections set={last} />}</SetFigures>
          ) : (
            <WorkoutSets sets={sets} />
          )}
          <RecordCards sets={counted} />
          {isOneSet && <PartialReps session={storedForm(last).session} hidden={hiddenIn(last)} />}
          <DayComparison sets={counted} />
          <ChallengeGains sets={counted} />
          {isOneSet && canSave && <RepByRep set={last} />}
        </Page>
        <SummaryActions saving={saving} canSave={canSave} isOneSet={isOneSet} />
      </View>
    </BusyContext>
  );
}
