import Moon from 'lucide-react-native/icons/moon';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { isCameraFault } from '@/lib/live/camera-control';
import { colors } from '@/lib/theme/colors';
import { live, useLive } from '@/stores/live';
import { CueBanner } from '@/components/live/CueBanner';
import { RestTimer } from '@/components/live/RestTimer';
import { DepthGauge } from '@/components/live/DepthGauge';
import { FaultNotice } from '@/components/camera/FaultNotice';
import { StartingMessage } from '@/components/camera/StartingMessage';
import { CameraNotice } from '@/components/camera/CameraNotice';
import { PausedNotice } from '@/components/live/PausedNotice';
import { SmallRoomHint } from './SmallRoomHint';

/** The one thing that is said over the camera's picture. */
export function CameraOverlay() {
  const camera = useLive((state) => state.camera);
  const paused = useLive((state) => state.paused);
  const counting = useLive((state) => state.stage === 'live');
  const resting = useLive((state) => state.restedSec !== null);
  const otherExercise = useLive((state) => state.otherExercise);
  const lacksFeet = useLive((state) => state.stage !== 'live' && state.framing === 'feetOut');

  if (isCameraFault(camera)) return <FaultNotice fault={camera} />;
  if (paused) return <PausedNotice reason={paused} />;
  if (camera === 'idle') {
    return (
      <CameraNotice icon={Moon} title="Camera off" message="It stopped after five idle minutes.">
        <Button label="Turn camera on" look="outline" onPress={live.resume} />
      </CameraNotice>
    );
  }
  if (camera !== 'running') {
    return (
      <View className="absolute inset-0 items-center justify-center gap-3 bg-background/90 p-4">
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
        <StartingMessage />
      </View>
    );
  }
  if (!counting) return lacksFeet && <SmallRoomHint />;
  return (
    <>
      {resting ? <RestTimer /> : !otherExercise && <DepthGauge />}
      <CueBanner />
    </>
  );
}
