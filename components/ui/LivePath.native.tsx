import { useImperativeHandle } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import type { LivePathProps } from './LivePath';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function LivePath({ ref, ...stroke }: LivePathProps) {
  const path = useSharedValue('M0 0');
  const shape = useAnimatedProps(() => ({ d: path.get() }));
  useImperativeHandle(ref, () => ({ draw: (next) => path.set(next) }), [path]);
  return <AnimatedPath animatedProps={shape} {...stroke} />;
}
