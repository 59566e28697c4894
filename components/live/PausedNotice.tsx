import CirclePause from 'lucide-react-native/icons/circle-pause';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { PauseReason } from '@/lib/live/workout';
import { framingAdvice } from '@/lib/live/wording';
import { useLive } from '@/stores/live';
import { Banner } from '@/components/stage/Banner';
import { CameraNotice } from '@/components/camera/CameraNotice';
import { FormTipsButton } from '@/components/stage/FormTipsButton';
import { SwitchExerciseButton } from './SwitchExerciseButton';
import { useRestTime } from './useRestTime';

const MESSAGES: Record<PauseReason | 'idle', string> = {
  user: 'Nothing is counted until you tap Resume.',
  outOfFrame: 'Your next rep carries on',
  background: 'The camera stopped when you left the app. Tap Resume to carry on.',
  camera: 'The camera stopped. Tap Resume to carry on.',
  idle: 'The camera is off to save the battery. Tap Resume to carry on.',
};

/** A pause does not stop a rest. */
function RestLine() {
  const rest = useRestTime();
  if (!rest) return null;
  return (
    <Text tabular kind="figure" role="timer" className="w-full text-center text-lilac">
      {rest.title}{' '}
      <Text tabular kind="figure" testID="rest-timer" className="text-lilac">
        {rest.time}
      </Text>
    </Text>
  );
}

export function PausedNotice({ reason }: { reason: PauseReason }) {
  const cause = useLive((state) => (state.camera === 'idle' ? 'idle' : reason));
  const advice = useLive((state) => framingAdvice(state.framing));
  if (cause === 'outOfFrame') {
    // This pause is ended from the floor, so the picture stays clear and the words large.
    return (
      <View className="flex-1 justify-between">
        <Banner
          testID="auto-pause"
          tone="neutral"
          message="Paused"
          detail={advice ?? MESSAGES[cause]}
        />
        <View className="items-center gap-3 p-3">
          <SwitchExerciseButton />
          <FormTipsButton />
        </View>
      </View>
    );
  }
  return (
    <CameraNotice icon={CirclePause} title="Paused" message={MESSAGES[cause]}>
      <RestLine />
      <SwitchExerciseButton />
      <FormTipsButton />
    </CameraNotice>
  );
}
