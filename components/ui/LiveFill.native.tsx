import { useImperativeHandle } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { LiveFillProps } from './LiveFill';

export function LiveFill({ ref, color }: LiveFillProps) {
  const percent = useSharedValue(0);
  const height = useAnimatedStyle(() => ({ height: `${percent.get()}%` }));
  useImperativeHandle(
    ref,
    () => ({
      fillTo: (next, duration) =>
        percent.set(withTiming(next, { duration, easing: Easing.linear })),
    }),
    [percent],
  );
  return <Animated.View testID="live-fill" style={[{ backgroundColor: color }, height]} />;
}
