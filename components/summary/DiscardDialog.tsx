import { useUnsaved } from '@/components/live/useUnsaved';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { plural } from '@/lib/locale/numbers';
import { useHistory } from '@/stores/history';
import { live } from '@/stores/live';

export function DiscardDialog({ onKeep }: { onKeep: () => void }) {
  const { noun, reps } = useUnsaved();
  // Back can lead here during a slow save, which a Discard could not stop.
  const saving = useHistory((state) => state.saving);
  return (
    <Dialog
      title={`Discard this ${noun}?`}
      message={
        reps > 0 ? `Your ${plural(reps, 'rep')} will not be saved.` : 'Nothing in it counted.'
      }
      busy={saving}
      onDismiss={onKeep}
    >
      <Button label={`Discard ${noun}`} look="destructive" onPress={live.discard} />
      <Button label="Cancel" look="outline" onPress={onKeep} />
    </Dialog>
  );
}
