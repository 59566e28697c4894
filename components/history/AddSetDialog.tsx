import { useState } from 'react';
import { DayField } from '@/components/calendar/DayField';
import { MonthPicker } from '@/components/calendar/MonthPicker';
import { VariationPicker } from '@/components/setup/VariationPicker';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { Pills } from '@/components/ui/Pills';
import { EXERCISES } from '@/lib/exercises';
import { manualSession } from '@/lib/import/manual-session';
import type { Day } from '@/lib/model/day';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { Session } from '@/lib/model/session';
import { checkReps } from '@/lib/storage/edits';
import { newId } from '@/lib/storage/new-id';
import { useHistory } from '@/stores/history';
import { useToday } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { FormDialog } from './FormDialog';

const EXERCISE_OPTIONS = Object.values(EXERCISES).map(({ id, name }) => ({
  value: id,
  label: name,
}));

interface Props {
  /** The one chosen at first. */
  exercise: ExerciseId;
  onAdded: (session: Session) => void;
  onClose: () => void;
}

export function AddSetDialog({ onAdded, onClose, ...props }: Props) {
  // One id for every try, so that Retry cannot store the set twice.
  const [id] = useState(newId);
  const [exercise, setExercise] = useState(props.exercise);
  const [variation, setVariation] = useState(() => useSettings.getState().settings.variation);
  const [day, setDay] = useState(useToday());
  const [typed, setTyped] = useState('');
  const [triedSaving, setTriedSaving] = useState(false);
  const [inCalendar, setInCalendar] = useState(false);
  const checked = checkReps(typed);

  function save() {
    setTriedSaving(true);
    if (checked.error !== undefined) return;
    const session = manualSession({ id, exercise, variation, day, reps: checked.reps }, new Date());
    return useHistory
      .getState()
      .save({ session, reps: [] })
      .then(() => onAdded(session));
  }

  if (inCalendar) {
    const back = () => setInCalendar(false);
    const choose = (chosen: Day) => {
      setDay(chosen);
      back();
    };
    return (
      <Dialog title="Which day?" onDismiss={back}>
        <MonthPicker value={day} onChange={choose} />
        <Button label="Back" look="outline" onPress={back} />
      </Dialog>
    );
  }

  return (
    <FormDialog title="Add a set" typed={typed.trim() !== ''} onSave={save} onClose={onClose}>
      {(submit) => (
        <>
          <Pills
            label="Exercise"
            options={EXERCISE_OPTIONS}
            value={exercise}
            onChange={setExercise}
          />
          <VariationPicker exercise={exercise} value={variation} onChange={setVariation} />
          <Field
            label="Reps"
            inputMode="numeric"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            error={typed !== '' || triedSaving ? checked.error : undefined}
          />
          <DayField value={day} onChange={setDay} onOpenCalendar={() => setInCalendar(true)} />
        </>
      )}
    </FormDialog>
  );
}
