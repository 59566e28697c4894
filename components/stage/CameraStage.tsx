import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { View } from 'react-native';
import { BodyOutline } from '@/components/camera/BodyOutline';
import { CameraPreview } from '@/components/camera/CameraPreview';
import { Skeleton } from '@/components/camera/Skeleton';
import type { Size } from '@/components/camera/skeleton-paths';
import { isCameraOn } from '@/lib/live/camera-control';
import { useLive } from '@/stores/live';
import { CameraOverlay } from './CameraOverlay';
import { FramingBanner } from '@/components/setup/FramingBanner';

function KeepAwake() {
  // A browser may refuse the lock, and releasing one that was refused would throw.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function SetupOutline({ box }: { box: Size }) {
  const exercise = useLive((state) => state.exercise);
  const picture = useLive((state) => state.picture);
  const detected = useLive((state) => state.framing === 'detected');
  return picture && <BodyOutline {...{ exercise, picture, box, detected }} />;
}

/** The camera's picture and all that is drawn on it. It stays mounted from Setup to Finish. */
export function CameraStage() {
  const camera = useLive((state) => state.camera);
  const live = useLive((state) => state.stage === 'live');
  const [box, setBox] = useState<Size>();
  const running = camera === 'running';
  return (
    <View className="min-h-[40%] flex-1">
      {isCameraOn(camera) && <KeepAwake />}
      {/* Above the picture, not on it: while framing, all of it must be in view. */}
      {running && !live && <FramingBanner />}
      <View
        testID="camera-stage"
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          setBox({ width: layout.width, height: layout.height })
        }
      >
        <CameraPreview />
        {box && running && !live && <SetupOutline box={box} />}
        {box && running && <Skeleton box={box} />}
        <CameraOverlay />
      </View>
    </View>
  );
}
