import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAttempt } from '@/components/ui/useAttempt';
import { backup, useBackup } from '@/stores/backup';
import { useHistory } from '@/stores/history';
import { storedData } from '@/stores/stored-data';

const CONFIRMATION = 'DELETE';

function DeleteAllDialog({ onClose, onDeleted }: { onClose: () => void; onDeleted: () => void }) {
  const [typed, setTyped] = useState('');
  const { attempt, busy, failed } = useAttempt();
  const confirmed = typed.trim().toUpperCase() === CONFIRMATION;

  return (
    <Dialog
      title="Delete all data?"
      message="Every set, challenge and setting is removed from this device. This cannot be undone."
      busy={busy}
      onDismiss={onClose}
    >
      <Field
        label={`Type ${CONFIRMATION} to confirm`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {failed && <ErrorText>Not everything could be deleted.</ErrorText>}
      <Button
        label={failed ? 'Retry' : 'Delete everything'}
        look="destructive"
        disabled={!confirmed}
        onPress={() => attempt(() => storedData.deleteAll().then(onDeleted))}
      />
      <Button label="Cancel" look="outline" onPress={onClose} />
    </Dialog>
  );
}

/** Goes for good as soon as there is other news: a set, an import or an export. */
function DeletedMessage({ onOutdated }: { onOutdated: () => void }) {
  const hasSets = useHistory((state) => state.sessions.length > 0);
  const hasOutcome = useBackup((state) => state.status !== 'idle');
  useEffect(() => {
    if (hasSets || hasOutcome) onOutdated();
  }, [hasSets, hasOutcome, onOutdated]);
  return (
    <Text role="alert" className="text-sm text-success">
      All data has been deleted.
    </Text>
  );
}

export function DataCard() {
  const [step, setStep] = useState<'idle' | 'asking' | 'deleted'>('idle');

  function onDeleted() {
    backup.dismiss();
    setStep('deleted');
  }

  return (
    <Card title="Your data">
      <Text kind="caption">
        Camera pictures are never stored or sent. Your sets stay on this device, in your phone’s own
        backup if that is on, and in files that you export.
      </Text>
      {step === 'deleted' && <DeletedMessage onOutdated={() => setStep('idle')} />}
      <Button
        label="Delete all data"
        icon={Trash}
        look="destructive"
        onPress={() => setStep('asking')}
      />
      {step === 'asking' && (
        <DeleteAllDialog onClose={() => setStep('idle')} onDeleted={onDeleted} />
      )}
    </Card>
  );
}
