import { useUnsaved } from '@/components/live/useUnsaved';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { plural } from '@/lib/locale/numbers';
import { live } from '@/stores/live';

export function DiscardDialog({ onKeep }: { onKeep: () => void }) {
  const { noun, reps } = useUnsaved();
  return (
    <Dialog
      title={`Discard this ${noun}?`}
      message={reps > 0 ? `Your ${plural(reps, 'rep')} will not be saved.` : 'It has no reps.'}
      onDismiss={onKeep}
    >
      <Button label={`Discard ${noun}`} look="destructive" onPress={live.discard} />
      <Button label="Cancel" look="outline" onPress={onKeep} />
    </Dialog>
  );
}
