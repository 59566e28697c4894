import Moon from 'lucide-react-native/icons/moon';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { isCameraFault } from '@/lib/session/camera-control';
import { colors } from '@/lib/theme/colors';
import { session, useSession } from '@/stores/session';
import { CueBanner } from './CueBanner';
import { DepthGauge } from './DepthGauge';
import { FaultNotice } from './FaultNotice';
import { CameraNotice } from './CameraNotice';
import { PausedNotice } from './PausedNotice';

/** The one thing that is said over the camera's picture. */
export function CameraOverlay() {
  const camera = useSession((state) => state.camera);
  const paused = useSession((state) => state.paused);
  const live = useSession((state) => state.stage === 'live');

  if (isCameraFault(camera)) return <FaultNotice fault={camera} />;
  if (paused) return <PausedNotice reason={paused} />;
  if (camera === 'resting') {
    return (
      <CameraNotice icon={Moon} title="Camera off" message="It stopped after five idle minutes.">
        <Button label="Turn camera on" look="outline" onPress={session.resume} />
      </CameraNotice>
    );
  }
  if (camera !== 'running') {
    return (
      <View className="absolute inset-0 items-center justify-center gap-3 bg-background/90 p-4">
        <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
        <Text className="text-center text-subtle">Starting the camera…</Text>
      </View>
    );
  }
  if (!live) return null;
  return (
    <>
      <DepthGauge />
      <CueBanner />
    </>
  );
}
