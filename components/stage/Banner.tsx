import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { classes } from '@/components/ui/classes';
import { useStageMetrics } from './useStageMetrics';

const TONES = {
  good: { surface: 'bg-success', text: 'text-background' },
  warning: { surface: 'bg-amber', text: 'text-background' },
  neutral: { surface: 'bg-track', text: 'text-foreground' },
};

interface Props {
  tone: keyof typeof TONES;
  message: string;
  detail?: string;
  /** Smaller, so that a longer message stays on one line. */
  compact?: boolean;
  testID: string;
}

/** One message across the camera's top, in a colour that tells its meaning before the words can be read. */
export function Banner({ tone, message, detail, compact, testID }: Props) {
  const { bannerFontSize } = useStageMetrics();
  const { surface, text } = TONES[tone];
  const line = (words: string, share: number) => (
    <Text
      allowFontScaling={false}
      className={classes('text-center font-bold', text)}
      style={{ fontSize: share * bannerFontSize, lineHeight: 1.2 * share * bannerFontSize }}
    >
      {words}
    </Text>
  );
  return (
    <View testID={testID} aria-live="polite" className={classes('px-2 py-2', surface)}>
      {line(message, compact ? 0.62 : 1)}
      {detail !== undefined && line(detail, 0.55)}
    </View>
  );
}
