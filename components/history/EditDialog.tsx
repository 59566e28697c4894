import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { useAttempt } from '@/components/ui/useAttempt';
import type { Session } from '@/lib/model/session';
import type { CheckedEdit } from '@/lib/storage/edits';
import { saveRemedy } from '@/lib/storage/wording';
import { useHistory } from '@/stores/history';

interface Props {
  title: string;
  session: Session;
  initial: string;
  field: TextInputProps & { label: string };
  hint: (typed: string) => string;
  check: (typed: string) => CheckedEdit;
  onClose: () => void;
}

/** A browser's Back button closes the screen with no chance to ask, so the text waits here. */
const unfinished = new Map<string, string>();

/** Changes one field of a saved session. What was typed is dropped only after a question. */
export function EditDialog({ title, session, initial, field, hint, check, onClose }: Props) {
  const slot = `${session.id} ${field.label}`;
  const [typed, setTyped] = useState(unfinished.get(slot) ?? initial);
  const [leaving, setLeaving] = useState(false);
  const [triedSaving, setTriedSaving] = useState(false);
  const { attempt, busy, failed, error } = useAttempt();
  const checked = check(typed);

  function type(text: string) {
    unfinished.set(slot, text);
    setTyped(text);
  }

  function close() {
    unfinished.delete(slot);
    onClose();
  }

  function save() {
    setTriedSaving(true);
    if (checked.error !== undefined) return;
    void attempt(() => useHistory.getState().edit(session, checked.edit).then(close));
  }
  const changed = typed.trim() !== initial;
  const cancel = () => (changed ? setLeaving(true) : close());

  if (leaving) {
    const stay = () => setLeaving(false);
    return (
      <Dialog title="Discard your changes?" message="They have not been saved." onDismiss={stay}>
        <Button label="Discard changes" look="destructive" onPress={close} />
        <Button label="Keep editing" look="outline" onPress={stay} />
      </Dialog>
    );
  }

  return (
    <Dialog title={title} busy={busy} onDismiss={cancel}>
      <Field
        autoFocus
        value={typed}
        onChangeText={type}
        onSubmitEditing={field.multiline ? undefined : save}
        hint={hint(typed)}
        // A field is empty for a moment while its value is replaced, which is no mistake yet.
        error={typed !== '' || triedSaving ? checked.error : undefined}
        {...field}
      />
      {failed && <ErrorText>The change could not be saved. {saveRemedy(error)}</ErrorText>}
      <Button label={failed ? 'Retry' : 'Save'} onPress={save} />
      <Button label="Cancel" look="outline" onPress={cancel} />
    </Dialog>
  );
}
