import { Path } from 'react-native-svg';
import { colors } from '@/lib/theme/colors';
import type { PlotArea } from './Plot';
import { barWidthIn } from './shapes';

/** The slash through a bar that runs off the top of its axis. */
export function BarBreak({ area }: { area: PlotArea }) {
  if (area.offScale < 0) return null;
  const width = barWidthIn(area.slotWidth) + 1;
  const start = `${area.x(area.offScale) - width / 2},${area.y(Number.MAX_SAFE_INTEGER) + 14}`;
  return <Path d={`M${start}l${width},-6v4l${-width},6Z`} fill={colors.card} />;
}
