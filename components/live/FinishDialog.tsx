import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { plural } from '@/lib/locale/numbers';
import { live } from '@/stores/live';
import { useUnsaved } from './useUnsaved';

/** What Back asks during a workout, which it has paused. */
export function FinishDialog({ onClose }: { onClose: () => void }) {
  const { noun, reps } = useUnsaved();
  const closing = (action: () => void) => () => {
    onClose();
    action();
  };
  return (
    <Dialog
      title={`Finish this ${noun}?`}
      message={
        reps > 0
          ? `It is paused at ${plural(reps, 'rep')}. Finish it to save them.`
          : 'It is paused. Nothing has counted yet, but you can go back and keep the reps that were seen.'
      }
      onDismiss={onClose}
    >
      <Button label={`Finish ${noun}`} onPress={closing(live.finish)} />
      <Button label="Keep going" look="outline" onPress={closing(live.resume)} />
      <Button label={`Discard ${noun}`} look="destructive" onPress={live.discard} />
    </Dialog>
  );
}
