import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { plural } from '@/lib/locale/numbers';
import { live, useLive } from '@/stores/live';

export function DiscardDialog({ onKeep }: { onKeep: () => void }) {
  const count = useLive((state) => state.count);
  return (
    <Dialog
      title="Discard this set?"
      message={count > 0 ? `Your ${plural(count, 'rep')} will not be saved.` : 'It has no reps.'}
      onDismiss={onKeep}
    >
      <Button label="Discard set" look="destructive" onPress={live.discard} />
      <Button label="Cancel" look="outline" onPress={onKeep} />
    </Dialog>
  );
}
