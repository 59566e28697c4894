import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '@/lib/theme/colors';
import { liveDepth, useLive } from '@/stores/live';

/** How far down the gauge the line lies that a rep must pass. */
const LINE_PERCENT = 80;
/** Bridges the gap between a slow phone's frames. */
const GLIDE = { duration: 70, easing: Easing.linear };

/** Fills downwards with the body, and turns green from the moment a rep is deep enough. */
export function DepthGauge() {
  const deepEnough = useLive((state) => state.phase === 'down');
  const percent = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ height: `${percent.get()}%` }));

  useEffect(
    () =>
      liveDepth.subscribe((depth) =>
        percent.set(withTiming(Math.min(100, Math.max(0, depth * LINE_PERCENT)), GLIDE)),
      ),
    [percent],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={deepEnough ? 'Depth: deep enough' : 'Depth: not yet deep enough'}
      className="absolute bottom-3 right-3 top-[30%] w-8 overflow-hidden rounded-full border border-border bg-background/70"
    >
      <Animated.View
        testID="depth-fill"
        style={[{ backgroundColor: deepEnough ? colors.success : colors.accent }, fill]}
      />
      <View
        className="absolute inset-x-0 bottom-0 items-center justify-center border-t-2 border-foreground"
        style={{ top: `${LINE_PERCENT}%` }}
      >
        <Check size={18} strokeWidth={3} color={deepEnough ? colors.foreground : colors.subtle} />
      </View>
    </View>
  );
}
