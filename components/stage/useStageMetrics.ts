import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Sizes for things read from two metres away. They follow the screen, not the text setting. */
export function useStageMetrics() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const landscape = width > height;
  const panelWidth = (width - left - right) * (landscape ? 0.46 : 1);
  const shortSide = Math.min(width, height);
  return {
    landscape,
    panelWidth,
    cameraWidth: width - left - right - (landscape ? panelWidth : 0),
    /** What the panel's padding and a correction button on either side leave for a number. */
    numberWidth: panelWidth - 2 * (16 + 48),
    // Digits stand about 0.72 of their font size, which makes them a third of the short side.
    numberFontSize: Math.round(0.46 * shortSide),
    bannerFontSize: Math.round(0.095 * shortSide),
  };
}
