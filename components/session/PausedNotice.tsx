import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { PauseReason } from '@/lib/session/live-set';
import { useSession } from '@/stores/session';
import { FormTipsButton } from './FormTipsButton';
import { CameraNotice } from './CameraNotice';

const MESSAGES: Record<PauseReason, string> = {
  user: 'The timer and the count are on hold.',
  outOfFrame: 'You were out of view for a minute. Hold the start position to carry on.',
  background: 'The camera stopped when you left the app. Tap Resume to carry on.',
  camera: 'The camera stopped. Tap Resume to carry on.',
};
const RESTING = 'The camera is off to save the battery. Tap Resume to carry on.';

export function PausedNotice({ reason }: { reason: PauseReason }) {
  const resting = useSession((state) => state.camera === 'resting');
  return (
    <CameraNotice icon={CirclePause} title="Paused" message={resting ? RESTING : MESSAGES[reason]}>
      <FormTipsButton />
    </CameraNotice>
  );
}
