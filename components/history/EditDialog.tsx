import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Field } from '@/components/ui/Field';
import type { Session } from '@/lib/model/session';
import type { CheckedEdit } from '@/lib/storage/edits';
import { useHistory } from '@/stores/history';
import { FormDialog } from './FormDialog';

interface Props {
  title: string;
  session: Session;
  initial: string;
  field: TextInputProps & { label: string };
  hint: (typed: string) => string | undefined;
  check: (typed: string) => CheckedEdit;
  onClose: () => void;
}

/** A browser's Back button closes the screen with no chance to ask, so the text waits here. */
const unfinished = new Map<string, string>();

/** Changes one typed field of a saved session. */
export function EditDialog({ title, session, initial, field, hint, check, onClose }: Props) {
  const key = `${session.id} ${field.label}`;
  const [typed, setTyped] = useState(unfinished.get(key) ?? initial);
  const [triedSaving, setTriedSaving] = useState(false);
  const checked = check(typed);

  function type(text: string) {
    unfinished.set(key, text);
    setTyped(text);
  }

  function close() {
    unfinished.delete(key);
    onClose();
  }

  function save() {
    setTriedSaving(true);
    if (checked.error === undefined) return useHistory.getState().edit(session, checked.edit);
  }

  return (
    <FormDialog title={title} typed={typed.trim() !== initial} onSave={save} onClose={close}>
      {(submit) => (
        <Field
          autoFocus
          value={typed}
          onChangeText={type}
          onSubmitEditing={field.multiline ? undefined : submit}
          hint={hint(typed)}
          // A field is empty for a moment while its value is replaced, which is no mistake yet.
          error={typed !== '' || triedSaving ? checked.error : undefined}
          {...field}
        />
      )}
    </FormDialog>
  );
}
