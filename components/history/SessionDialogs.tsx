import { useState } from 'react';
import { MonthPicker } from '@/components/calendar/MonthPicker';
import { VariationPicker } from '@/components/setup/VariationPicker';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAttempt } from '@/components/ui/useAttempt';
import { formatDay } from '@/lib/locale/dates';
import { plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { VARIATION_NAMES } from '@/lib/model/variation';
import { checkCount, checkNote, MAX_NOTE_CHARACTERS, noteLength } from '@/lib/storage/edits';
import { saveRemedy } from '@/lib/storage/wording';
import { upToAndIncluding, useHistory } from '@/stores/history';
import { EditDialog } from './EditDialog';
import { FormDialog } from './FormDialog';

interface Props {
  session: Session;
  onClose: () => void;
}

export function NoteDialog(props: Props) {
  return (
    <EditDialog
      {...props}
      title="Edit note"
      initial={props.session.note}
      field={{ label: 'Note', multiline: true, textAlignVertical: 'top', className: 'h-28' }}
      hint={(typed) => `${noteLength(typed)} / ${MAX_NOTE_CHARACTERS}`}
      check={checkNote}
    />
  );
}

export function CountDialog(props: Props) {
  const { session } = props;
  return (
    <EditDialog
      {...props}
      title="Correct rep count"
      initial={String(countOf(session))}
      field={{ label: 'Reps', inputMode: 'numeric', selectTextOnFocus: true }}
      hint={() =>
        session.source === 'camera'
          ? `The camera counted ${plural(session.reps, 'rep')}.`
          : undefined
      }
      check={(typed) => checkCount(typed, session)}
    />
  );
}

export function DateDialog({ session, onClose }: Props) {
  const [day, setDay] = useState(session.day);
  const save = () => useHistory.getState().edit(session, { day });
  return (
    <FormDialog title="Change date" onSave={save} onClose={onClose}>
      {() => <MonthPicker value={day} onChange={setDay} />}
    </FormDialog>
  );
}

export function VariationDialog({ session, onClose }: Props) {
  const { sessions, edit, relabelUpTo } = useHistory();
  const [variation, setVariation] = useState(session.variation);
  const [withEarlier, setWithEarlier] = useState(false);
  const earlier = upToAndIncluding(sessions, session).filter(
    (other) => other.id !== session.id && other.variation !== variation,
  );
  const save = () => (withEarlier ? relabelUpTo(session, variation) : edit(session, { variation }));

  return (
    <FormDialog title="Change variation" onSave={save} onClose={onClose}>
      {() => (
        <>
          <VariationPicker exercise={session.exercise} value={variation} onChange={setVariation} />
          {earlier.length > 0 && (
            <SwitchRow
              label="Also all earlier sets"
              hint={`Marks ${plural(earlier.length, 'more set')} as ${VARIATION_NAMES[variation]}, back to ${formatDay(earlier[earlier.length - 1].day)}`}
              on={withEarlier}
              onChange={setWithEarlier}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}

export function DeleteDialog({ session, onClose, onDeleted }: Props & { onDeleted: () => void }) {
  const { attempt, busy, failed, error } = useAttempt();
  return (
    <Dialog
      title="Delete this set?"
      message={`This takes ${plural(countOf(session), 'rep')} out of your stats and challenges, and cannot be undone.`}
      busy={busy}
      onDismiss={onClose}
    >
      {failed && <ErrorText>The set could not be deleted. {saveRemedy(error)}</ErrorText>}
      <Button
        label={failed ? 'Retry' : 'Delete'}
        look="destructive"
        onPress={() => attempt(() => useHistory.getState().remove(session).then(onDeleted))}
      />
      <Button label="Cancel" look="outline" onPress={onClose} />
    </Dialog>
  );
}
