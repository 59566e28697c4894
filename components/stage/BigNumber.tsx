import type { TextProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { classes } from '@/components/ui/classes';
import { useStageMetrics } from './useStageMetrics';

const DIGIT_WIDTH_EM = 0.7;

export function BigNumber({ value, className, ...props }: TextProps & { value: number }) {
  const { numberFontSize, numberWidth } = useStageMetrics();
  const fittingSize = numberWidth / (String(value).length * DIGIT_WIDTH_EM);
  return (
    <Text
      tabular
      allowFontScaling={false}
      className={classes('text-center font-bold', className)}
      style={{ fontSize: Math.min(numberFontSize, fittingSize), lineHeight: numberFontSize }}
      {...props}
    >
      {value}
    </Text>
  );
}
