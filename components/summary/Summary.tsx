import { View } from 'react-native';
import { BusyContext } from '@/components/ui/busy';
import { Page } from '@/components/ui/Page';
import { useAttempt } from '@/components/ui/useAttempt';
import { hiddenIn } from '@/lib/live/live-set';
import { setsToSave, storedForm, useLive } from '@/stores/live';
import { ChallengeGains } from './ChallengeGains';
import { Corrections } from './Corrections';
import { GoalCards } from './GoalCards';
import { LenientHint } from './LenientHint';
import { NothingCounted } from './NothingCounted';
import { PartialReps } from './PartialReps';
import { RecordCards } from './RecordCards';
import { RepByRep } from './RepByRep';
import { SetFigures } from './SetFigures';
import { SetVariation } from './SetVariation';
import { SummaryActions } from './SummaryActions';
import { UnsavedSets } from './UnsavedSets';
import { WorkoutComparison } from './WorkoutComparison';
import { WorkoutSets, WorkoutTotals } from './WorkoutSets';

export function Summary() {
  const sets = useLive((state) => state.sets);
  const saving = useAttempt();
  const counted = setsToSave(sets).map(({ session }) => session);
  const canSave = counted.length > 0;
  const confirmed = sets.filter((set) => set.confirmed);
  const last = confirmed[confirmed.length - 1];
  const isOneSet = confirmed.length === 1 || !canSave;
  const others = sets.filter((set) => (isOneSet ? set !== last : !set.confirmed));

  return (
    <BusyContext value={saving.busy}>
      <View className="flex-1">
        {/* The actions below clear the home bar. */}
        <Page inTabs>
          {!canSave && <NothingCounted set={last} />}
          {isOneSet ? (
            <SetFigures {...storedForm(last)}>
              {canSave && <Corrections set={last} />}
              {canSave && <SetVariation set={last} />}
            </SetFigures>
          ) : (
            <WorkoutTotals sets={confirmed} />
          )}
          <GoalCards sets={counted} />
          <RecordCards sets={counted} />
          <UnsavedSets sets={others} canKeep={canSave} />
          {isOneSet ? (
            <PartialReps session={storedForm(last).session} hidden={hiddenIn(last)} />
          ) : (
            <WorkoutSets sets={confirmed} />
          )}
          <LenientHint sets={confirmed} />
          <WorkoutComparison sets={counted} />
          <ChallengeGains sets={counted} />
          {isOneSet && canSave && <RepByRep {...storedForm(last)} />}
        </Page>
        <SummaryActions saving={saving} canSave={canSave} isOneSet={isOneSet} leftOut={others} />
      </View>
    </BusyContext>
  );
}
