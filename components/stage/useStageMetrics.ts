import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Holds the timer, the phase and Pause on one line. */
const MIN_PANEL_WIDTH = 330;

/** Sizes for things read from two metres away. They follow the screen, not the text setting. */
export function useStageMetrics() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const landscape = width > height;
  const safeWidth = width - left - right;
  const panelWidth = landscape ? Math.max(MIN_PANEL_WIDTH, 0.46 * safeWidth) : safeWidth;
  const shortSide = Math.min(width, height);
  return {
    landscape,
    panelWidth,
    cameraWidth: landscape ? safeWidth - panelWidth : safeWidth,
    /** What the panel's padding and a correction button on either side leave for a number. */
    numberWidth: panelWidth - 2 * (16 + 48),
    // Digits stand about 0.72 of their font size, which makes them a third of the short side.
    numberFontSize: Math.round(0.46 * shortSide),
    bannerFontSize: Math.round(0.095 * shortSide),
  };
}
