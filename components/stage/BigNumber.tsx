import type { TextProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { classes } from '@/components/ui/classes';
import { useStageMetrics } from './useStageMetrics';

const DIGIT_WIDTH_EM = 0.7;
/** The panel's padding, and a correction button on either side. */
const MARGINS = 2 * (16 + 48);

export function BigNumber({ value, className, ...props }: TextProps & { value: number }) {
  const { numberFontSize, panelWidth } = useStageMetrics();
  const fittingSize = (panelWidth - MARGINS) / (String(value).length * DIGIT_WIDTH_EM);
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
