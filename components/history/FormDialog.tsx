import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { useAttempt } from '@/components/ui/useAttempt';
import { saveRemedy } from '@/lib/storage/wording';

interface Props {
  title: string;
  /** Something was typed, which Cancel then drops only after a question. */
  typed?: boolean;
  /** Returns nothing while a field is wrong. */
  onSave: () => Promise<unknown> | undefined;
  onClose: () => void;
  /** The fields. `submit` does what Save does. */
  children: (submit: () => void) => ReactNode;
}

/** Fields with Save and Cancel. It closes once saved, and a failed save keeps it open. */
export function FormDialog({ title, typed, onSave, onClose, children }: Props) {
  const [leaving, setLeaving] = useState(false);
  const { attempt, busy, failed, error } = useAttempt();
  const submit = () => void attempt(async () => onSave()?.then(onClose));
  const cancel = () => (typed ? setLeaving(true) : onClose());

  if (leaving) {
    const stay = () => setLeaving(false);
    return (
      <Dialog title="Discard your changes?" message="They have not been saved." onDismiss={stay}>
        <Button label="Discard changes" look="destructive" onPress={onClose} />
        <Button label="Keep editing" look="outline" onPress={stay} />
      </Dialog>
    );
  }

  return (
    <Dialog title={title} busy={busy} onDismiss={cancel}>
      {children(submit)}
      {failed && <ErrorText>The change could not be saved. {saveRemedy(error)}</ErrorText>}
      <Button label={failed ? 'Retry' : 'Save'} onPress={submit} />
      <Button label="Cancel" look="outline" onPress={cancel} />
    </Dialog>
  );
}
