import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { sum } from 'simple-statistics';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { exerciseLabel } from '@/lib/stats/exercise-label';
import { correctionsText } from '@/lib/summary/corrections';
import { partialGroups } from '@/lib/summary/partial-reps';
import { hiddenIn, shownCount, type LiveSet } from '@/lib/live/live-set';
import { paceOf } from '@/lib/summary/pace';
import { formatClock, formatNumber, plural } from '@/lib/locale/numbers';
import { setsToSave, live, storedForm } from '@/stores/live';
import { Corrections } from './Corrections';
import { SetVariation } from './SetVariation';

function RemoveButton({ set, number }: { set: LiveSet; number: number }) {
  const [asking, setAsking] = useState(false);
  const keep = () => setAsking(false);
  return (
    <>
      <IconButton
        label={`Remove set ${number}`}
        icon={Trash}
        className="-mr-3"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          title={`Remove set ${number}?`}
          message={`Its ${plural(shownCount(set), 'rep')} will not be saved.`}
          onDismiss={keep}
        >
          <Button label="Remove set" look="destructive" onPress={() => live.removeSet(set.id)} />
          <Button label="Cancel" look="outline" onPress={keep} />
        </Dialog>
      )}
    </>
  );
}

function SetRow({ set, number }: { set: LiveSet; number: number }) {
  const { session, reps } = storedForm(set);
  const count = shownCount(set);
  const pace = paceOf(count, reps);
  const corrections = correctionsText(session);
  const title = `Set ${number}: ${exerciseLabel(set)}`;
  return (
    <View
      testID={`set-${number}`}
      role="group"
      aria-label={title}
      className="gap-2 border-t-hairline border-border pt-2"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text className="font-semibold">{title}</Text>
          <Text kind="caption" tabular>
            {count === 0 ? 'Not saved while it is at 0' : formatClock(session.activeSeconds)}
            {count > 0 && set.targetReps !== null && ` · target ${formatNumber(set.targetReps)}`}
            {pace !== null && ` · ${formatNumber(pace, 1)} reps per minute`}
          </Text>
        </View>
        <Text
          tabular
          testID={`set-${number}-reps`}
          maxFontSizeMultiplier={1.3}
          className="text-4xl font-bold"
        >
          {formatNumber(count)}
        </Text>
      </View>
      <View className="flex-row items-center justify-between gap-2">
        <View className="flex-1">
          <Corrections set={set} />
        </View>
        <RemoveButton set={set} number={number} />
      </View>
      {count > 0 && <SetVariation set={set} />}
      {corrections && <Text kind="caption">{corrections}</Text>}
      {partialGroups(session, hiddenIn(set)).map(({ reason, title, count, advice }) => (
        <Text key={reason} kind="caption">
          {title}: {formatNumber(count)} · {advice}
        </Text>
      ))}
    </View>
  );
}

export function WorkoutTotals({ sets }: { sets: readonly LiveSet[] }) {
  const exercises = [...new Set(sets.map(({ exercise }) => exercise))];
  const totalOf = (id: string) =>
    sum(sets.filter(({ exercise }) => exercise === id).map(shownCount));
  return (
    <Card title="Workout">
      <View className="flex-row flex-wrap gap-x-8 gap-y-3">
        <Figure testID="summary-sets" label="Sets" value={formatNumber(setsToSave(sets).length)} />
        {exercises.map((id) => (
          <Figure
            key={id}
            testID={`summary-${id}`}
            label={EXERCISES[id].name}
            value={formatNumber(totalOf(id))}
          />
        ))}
      </View>
    </Card>
  );
}

/** Each set with its own correction, variation and removal. */
export function WorkoutSets({ sets }: { sets: readonly LiveSet[] }) {
  return (
    <Card title="Sets">
      {sets.map((set, index) => (
        <SetRow key={set.id} set={set} number={index + 1} />
      ))}
    </Card>
  );
}
