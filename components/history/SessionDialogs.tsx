import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { useAttempt } from '@/components/ui/useAttempt';
import { plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { checkCount, checkNote, MAX_NOTE_CHARACTERS, noteLength } from '@/lib/storage/edits';
import { saveRemedy } from '@/lib/storage/wording';
import { useHistory } from '@/stores/history';
import { EditDialog } from './EditDialog';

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
      hint={() => `The camera counted ${plural(session.reps, 'rep')}.`}
      check={(typed) => checkCount(typed, session)}
    />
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
