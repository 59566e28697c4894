import { useState } from 'react';
import { FormDialog } from '@/components/history/FormDialog';
import { VariationPicker } from '@/components/setup/VariationPicker';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import type { Goal } from '@/lib/model/settings';
import type { Variation } from '@/lib/model/variation';
import { bestSetOf } from '@/lib/stats/best-set';
import { checkGoal } from '@/lib/stats/goal';
import { useSettings } from '@/stores/settings';

interface Props {
  exercise: ExerciseId;
  goal?: Goal;
  opensOn: Variation;
  sessions: Session[];
  onClose: () => void;
}

/** Sets, changes or removes an exercise's goal. */
export function GoalDialog({ exercise, goal, opensOn, sessions, onClose }: Props) {
  const initial = goal ? String(goal.reps) : '';
  const [typed, setTyped] = useState(initial);
  const [variation, setVariation] = useState(opensOn);
  // "2" on the way to "25" is no mistake yet.
  const [triedSaving, setTriedSaving] = useState(false);
  const best = bestSetOf(sessions, exercise, variation);
  const checked = checkGoal(typed, best);

  const store = (next: Goal | null) =>
    useSettings.getState().update({ goals: { [exercise]: next } });

  function save() {
    setTriedSaving(true);
    if (checked.error !== undefined) return undefined;
    return store({ reps: checked.reps, variation, celebrated: false });
  }

  return (
    <FormDialog
      title={`Goal for ${EXERCISES[exercise].name.toLowerCase()}`}
      typed={typed.trim() !== initial}
      onSave={save}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <VariationPicker exercise={exercise} value={variation} onChange={setVariation} />
          <Field
            autoFocus
            selectTextOnFocus
            label="Reps in a row"
            inputMode="numeric"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            hint={
              best > 0 ? `Your best set is ${formatNumber(best)}.` : 'You have no such set yet.'
            }
            error={triedSaving ? checked.error : undefined}
          />
          {goal && (
            <Button label="Remove goal" look="caution" onPress={() => store(null).then(onClose)} />
          )}
        </>
      )}
    </FormDialog>
  );
}
