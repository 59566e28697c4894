import CirclePause from 'lucide-react-native/icons/circle-pause';
import { View } from 'react-native';
import type { PauseReason } from '@/lib/live/workout';
import { framingAdvice } from '@/lib/live/wording';
import { useLive } from '@/stores/live';
import { Banner } from '@/components/stage/Banner';
import { CameraNotice } from '@/components/camera/CameraNotice';
import { FormTipsButton } from '@/components/stage/FormTipsButton';
import { SwitchExerciseButton } from './SwitchExerciseButton';

const MESSAGES: Record<PauseReason | 'resting', string> = {
  user: 'The timer and the count are on hold.',
  outOfFrame: 'Hold the start position to carry on',
  background: 'The camera stopped when you left the app. Tap Resume to carry on.',
  camera: 'The camera stopped. Tap Resume to carry on.',
  resting: 'The camera is off to save the battery. Tap Resume to carry on.',
};

export function PausedNotice({ reason }: { reason: PauseReason }) {
  const cause = useLive((state) => (state.camera === 'resting' ? 'resting' : reason));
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
      <SwitchExerciseButton />
      <FormTipsButton />
    </CameraNotice>
  );
}
