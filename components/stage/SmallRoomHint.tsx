import { View } from 'react-native';
import Svg from 'react-native-svg';
import { OutlineParts } from '@/components/camera/BodyOutline';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { colors } from '@/lib/theme/colors';
import { useLive } from '@/stores/live';
import { useStageMetrics } from './useStageMetrics';

/** Goes under "Step back" when the feet are out of view, for those who cannot. */
export function SmallRoomHint() {
  const { words, drawings } = useLive((state) => EXERCISES[state.exercise]);
  const { bannerFontSize } = useStageMetrics();
  const outline = drawings.headOnOutline ?? drawings.outline;
  const [fontSize, height] = [0.5 * bannerFontSize, 1.4 * bannerFontSize];
  return (
    <View
      testID="small-room-hint"
      className="flex-row items-center justify-center gap-2 bg-background/80 px-2 py-1"
    >
      <Svg
        aria-hidden
        width={(height * outline.width) / outline.height}
        height={height}
        viewBox={`0 0 ${outline.width} ${outline.height}`}
      >
        <OutlineParts outline={outline} stroke={colors.lilac} />
      </Svg>
      <Text
        allowFontScaling={false}
        className="shrink font-bold"
        style={{ fontSize, lineHeight: 1.2 * fontSize }}
      >
        {words.smallRoomHint}
      </Text>
    </View>
  );
}
