import Play from 'lucide-react-native/icons/play';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { variationFor } from '@/lib/model/variation';
import { isCameraFault } from '@/lib/live/camera-control';
import { live, useLive } from '@/stores/live';
import { useSettings } from '@/stores/settings';
import { EarlierSets } from './EarlierSets';
import { PlacementHint } from './PlacementHint';
import { SetupSwitches } from './SetupSwitches';
import { useTarget } from './useTarget';
import { VariationPicker } from './VariationPicker';
import { Panel } from '@/components/stage/Panel';
import { useStageMetrics } from '@/components/stage/useStageMetrics';

export function SetupPanel({ exercise }: { exercise: ExerciseId }) {
  const canStart = useLive(({ camera }) => camera === 'running' || camera === 'idle');
  const faulty = useLive(({ camera }) => isCameraFault(camera));
  const variation = useSettings(({ settings }) => variationFor(exercise, settings.variation));
  const target = useTarget(exercise, variation);
  const { landscape } = useStageMetrics();

  function start() {
    if (target.choice === undefined) return;
    Keyboard.dismiss();
    live.start(target.choice);
  }

  const footer = (
    <View className="gap-1">
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Field
            label={target.isSuggested ? 'Suggested target' : 'Target reps'}
            aria-label="Target reps"
            placeholder="Optional"
            inputMode="numeric"
            returnKeyType="done"
            disableFullscreenUI
            value={target.text}
            onChangeText={target.type}
            className={target.error && 'border-danger'}
          />
        </View>
        <Button label="Start" icon={Play} className="flex-1" disabled={!canStart} onPress={start} />
      </View>
      {target.error !== undefined && <ErrorText>{target.error}</ErrorText>}
    </View>
  );

  // The explanation of a fault needs the room more than advice on a camera that is off.
  if (faulty && !landscape) return <Panel footer={footer} />;

  return (
    <Panel footer={footer}>
      <VariationPicker
        exercise={exercise}
        value={variation}
        onChange={(variation) => useSettings.getState().update({ variation })}
      />
      <PlacementHint />
      <EarlierSets
        {...{ exercise, variation }}
        recent={target.recent}
        suggested={target.suggested}
        onTakeSuggestion={target.takeSuggestion}
      />
      <SetupSwitches />
    </Panel>
  );
}
