import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { cameraSource } from '@/lib/pose/camera-source';
import { colors } from '@/lib/theme/colors';
import { NO_SKELETON, skeletonPaths, type Size } from './skeleton-paths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The tracked body, over a preview of size `box`. Frames reach it without a React render. */
export function Skeleton({ box }: { box: Size }) {
  const paths = useSharedValue(NO_SKELETON);
  const bones = useAnimatedProps(() => ({ d: paths.get().bones }));
  const joints = useAnimatedProps(() => ({ d: paths.get().joints }));

  useEffect(
    () =>
      cameraSource.subscribe({
        onFrame(frame) {
          if (!frame.aside) paths.set(skeletonPaths(frame, box));
        },
      }),
    [box, paths],
  );

  return (
    <Svg testID="skeleton" aria-hidden style={StyleSheet.absoluteFill} {...box}>
      <G fill="none" strokeLinecap="round">
        <AnimatedPath animatedProps={bones} stroke={colors.foreground} strokeWidth={3} />
        <AnimatedPath animatedProps={joints} stroke={colors.foreground} strokeWidth={12} />
        <AnimatedPath animatedProps={joints} stroke={colors.action} strokeWidth={8} />
      </G>
    </Svg>
  );
}
