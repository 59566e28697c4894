import { View } from 'react-native';
import { useStageMetrics } from '@/components/stage/useStageMetrics';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { framingAdvice } from '@/lib/live/wording';
import { formatClock } from '@/lib/locale/numbers';
import { useLive } from '@/stores/live';

/** Of "00:00", with a margin. */
const CLOCK_WIDTH_EM = 3.5;

/** Counts up over the dimmed picture, which still shows whether the trainee fits in it. */
export function RestTimer() {
  const restSec = useLive((state) => state.restSec ?? 0);
  const framing = useLive((state) => state.framing);
  const { cameraWidth, numberFontSize, bannerFontSize } = useStageMetrics();
  const clockSize = Math.min(numberFontSize, cameraWidth / CLOCK_WIDTH_EM);
  const sized = (fontSize: number) => ({
    allowFontScaling: false,
    style: { fontSize, lineHeight: 1.15 * fontSize },
  });

  return (
    <View className="absolute inset-0 items-center justify-center bg-background/80 px-2">
      <Text role="heading" aria-level={2} className="font-bold" {...sized(bannerFontSize)}>
        Rest
      </Text>
      <Text
        tabular
        testID="rest-timer"
        role="timer"
        className="font-bold text-lilac"
        {...sized(clockSize)}
      >
        {formatClock(restSec)}
      </Text>
      <Text
        className={classes('text-center font-semibold', framing === 'detected' && 'text-success')}
        {...sized(0.55 * bannerFontSize)}
      >
        {framingAdvice(framing) ?? 'Your next rep starts a set'}
      </Text>
    </View>
  );
}
