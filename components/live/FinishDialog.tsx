import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { deservesAsking, hasReps, willBeSaved } from '@/lib/live/live-set';
import { plural } from '@/lib/locale/numbers';
import { keepLabel, unsavedSetText } from '@/lib/summary/unsaved-sets';
import { live, useLive } from '@/stores/live';
import { useUnsaved } from './useUnsaved';

function KeepChoices({ keepGoing }: { keepGoing: () => void }) {
  const sets = useLive((state) => state.sets);
  const unsaved = sets.filter((set) => hasReps(set) && !willBeSaved(set));
  return (
    <>
      <View testID="unsaved-sets">
        {unsaved.map((set) => (
          <Text key={set.id} className="font-semibold">
            {unsavedSetText(set)}
            {!deservesAsking(set) && <Text kind="caption"> (not plainly deep enough)</Text>}
          </Text>
        ))}
      </View>
      <Button label={keepLabel(sets.filter(deservesAsking))} onPress={live.keepAndFinish} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Finish without them"
          look="outline"
          className="grow"
          onPress={live.finishWithoutKeeping}
        />
        <Button label="Keep going" look="outline" className="grow" onPress={keepGoing} />
      </View>
    </>
  );
}

/** What Back asks during a workout, and what Finish asks before it drops reps. Both have paused it. */
export function FinishDialog({ onClose }: { onClose: () => void }) {
  const askingToKeep = useLive((state) => state.askingToKeep);
  const { noun, reps } = useUnsaved();
  function keepGoing() {
    onClose();
    live.resume();
  }

  if (askingToKeep) {
    return (
      <Dialog title="Keep these reps?" message="They are not in your count." onDismiss={keepGoing}>
        <KeepChoices keepGoing={keepGoing} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={`Finish this ${noun}?`}
      message={
        reps > 0
          ? `It is paused at ${plural(reps, 'rep')}. Finish it to save them.`
          : 'It is paused. Nothing has counted yet, but you can still keep the reps that were seen.'
      }
      onDismiss={onClose}
    >
      <Button label={`Finish ${noun}`} onPress={live.finish} />
      <Button label="Keep going" look="outline" onPress={keepGoing} />
      <Button label={`Discard ${noun}`} look="destructive" onPress={live.discard} />
    </Dialog>
  );
}
