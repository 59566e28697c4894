import { View } from 'react-native';
import { useStageMetrics } from '@/components/stage/useStageMetrics';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/Text';
import { framingAdvice } from '@/lib/live/wording';
import { formatNumber } from '@/lib/locale/numbers';
import { useLive } from '@/stores/live';
import { useRestTime } from './useRestTime';

/** Of "+00:00", with a margin. */
const CLOCK_WIDTH_EM = 4.1;

/** Over the dimmed picture, which still shows whether the trainee fits in it. */
export function RestTimer() {
  const rest = useRestTime();
  const target = useLive((state) => state.targetReps);
  const framing = useLive((state) => state.framing);
  const { cameraWidth, numberFontSize, bannerFontSize } = useStageMetrics();
  const clockSize = Math.min(numberFontSize, cameraWidth / CLOCK_WIDTH_EM);
  const sized = (fontSize: number) => ({
    allowFontScaling: false,
    style: { fontSize, lineHeight: 1.15 * fontSize },
  });
  if (!rest) return null;

  return (
    <View className="absolute inset-0 items-center justify-center bg-background/80 px-2">
      <Text role="heading" aria-level={2} className="font-bold" {...sized(bannerFontSize)}>
        {rest.title}
      </Text>
      <Text
        tabular
        testID="rest-timer"
        role="timer"
        className={classes('font-bold', rest.isOver ? 'text-success' : 'text-lilac')}
        {...sized(clockSize)}
      >
        {rest.time}
      </Text>
      {target !== null && (
        <Text testID="next-target" className="font-bold" {...sized(bannerFontSize)}>
          Next: aim for {formatNumber(target)}
        </Text>
      )}
      <Text
        className={classes('text-center font-semibold', framing === 'detected' && 'text-success')}
        {...sized(0.55 * bannerFontSize)}
      >
        {framingAdvice(framing) ?? 'Your next rep starts a set'}
      </Text>
    </View>
  );
}
