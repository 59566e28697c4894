import { Rect } from 'react-native-svg';
import { colors } from '@/lib/theme/colors';
import type { PlotArea } from './Plot';

/** The band behind the slot that the readout describes. */
export function SlotHighlight({ area, slot }: { area: PlotArea; slot: number }) {
  const width = Math.max(2, Math.min(44, area.slotWidth));
  return (
    <Rect
      x={area.x(slot) - width / 2}
      width={width}
      height={area.height}
      rx={4}
      fill={colors.foreground}
      fillOpacity={0.08}
    />
  );
}
