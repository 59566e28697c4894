import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import type { ExerciseId } from '@/lib/model/exercise-id';
import { isCameraFault } from '@/lib/live/camera-control';
import { parseTarget } from '@/lib/targets/typed-target';
import { live, useLive } from '@/stores/live';
import { useSettings } from '@/stores/settings';
import { EarlierSets } from './EarlierSets';
import { SetupSwitches } from './SetupSwitches';
import { FormTipsButton } from '@/components/stage/FormTipsButton';
import { Panel } from '@/components/stage/Panel';
import { useStageMetrics } from '@/components/stage/useStageMetrics';

export function SetupPanel({ exercise }: { exercise: ExerciseId }) {
  const canStart = useLive(({ camera }) => camera === 'running' || camera === 'resting');
  const faulty = useLive(({ camera }) => isCameraFault(camera));
  const lastTarget = useSettings((state) => state.settings.targets[exercise]?.full);
  const [typed, setTyped] = useState(String(lastTarget ?? ''));
  const target = parseTarget(typed);
  const { landscape } = useStageMetrics();

  function start() {
    if (target.error !== undefined) return;
    Keyboard.dismiss();
    live.start(target.reps);
  }

  const footer = (
    <View className="gap-1">
      <View className="flex-row items-end gap-3">
        <View className="flex-1">
          <Field
            label="Target reps"
            placeholder="Optional"
            inputMode="numeric"
            returnKeyType="done"
            disableFullscreenUI
            value={typed}
            onChangeText={setTyped}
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
      <View className="flex-row items-center gap-2">
        <Text className="flex-1 text-sm">{EXERCISES[exercise].words.placementHint}</Text>
        <FormTipsButton compact />
      </View>
      <EarlierSets exercise={exercise} onTakeTarget={(reps) => setTyped(String(reps))} />
      <SetupSwitches />
    </Panel>
  );
}
