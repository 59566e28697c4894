import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { LivePath, type LivePathHandle } from '@/components/ui/LivePath';
import { cameraSource } from '@/lib/pose/camera-source';
import { colors } from '@/lib/theme/colors';
import { useLive } from '@/stores/live';
import { skeletonPaths, type Size } from './skeleton-paths';

/** The tracked body, over a preview of size `box`. Frames reach it without a React render. */
export function Skeleton({ box }: { box: Size }) {
  const bones = useRef<LivePathHandle>(null);
  const jointRims = useRef<LivePathHandle>(null);
  const joints = useRef<LivePathHandle>(null);

  useEffect(
    () =>
      cameraSource.subscribe({
        onFrame(frame) {
          const { traineeId } = useLive.getState();
          const isOther = traineeId ? frame.personId !== traineeId : frame.secondary;
          if (frame.landmarks && isOther) return;
          const shown = traineeId === null ? { ...frame, landmarks: null } : frame;
          const paths = skeletonPaths(shown, box);
          bones.current?.draw(paths.bones);
          jointRims.current?.draw(paths.joints);
          joints.current?.draw(paths.joints);
        },
      }),
    [box],
  );

  return (
    <Svg testID="skeleton" aria-hidden style={StyleSheet.absoluteFill} {...box}>
      <G fill="none" strokeLinecap="round">
        <LivePath ref={bones} stroke={colors.foreground} strokeWidth={3} />
        <LivePath ref={jointRims} stroke={colors.foreground} strokeWidth={12} />
        <LivePath ref={joints} stroke={colors.action} strokeWidth={8} />
      </G>
    </Svg>
  );
}
