import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { colors } from '@/lib/theme/colors';
import { labelledSlots, type Peak, type ValueAxis } from './axes';

const MAX_FONT_SCALE = 1.2;
const LABEL_HEIGHT = 20;
const CHARACTER_WIDTH = 7.5;
/** Room for a mark that lies on the first or last grid line, or in a narrow slot at the edge. */
const INSET = 8;

export interface PlotArea {
  width: number;
  height: number;
  slotWidth: number;
  /** The centre of a slot. */
  x: (slot: number) => number;
  y: (value: number) => number;
  /** The slot that runs off the top, or -1. */
  offScale: number;
}

interface Props {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  axis: ValueAxis;
  /** The x axis is this many equal slots: days, weeks or reps. */
  slots: number;
  slotLabel: (slot: number) => string;
  onPick: (slot: number) => void;
  /** The highest value. Above the axis, it is drawn at the top and written out. */
  peak?: Peak;
  /** Room above the axis, for marks that lie beyond it. */
  headroom?: number;
  children: (area: PlotArea) => ReactNode;
}

/** The axes, grid and touch handling of every chart. Its children draw the marks. */
export function Plot(props: Props) {
  const { summary, height, axis, slots, slotLabel, onPick, peak, headroom = 0, children } = props;
  const [outerWidth, setOuterWidth] = useState(0);
  const { ticks, format } = axis;
  const tickLabels = ticks.map(format);
  const gutter = 6 + CHARACTER_WIDTH * Math.max(3, ...tickLabels.map((text) => text.length));
  const width = outerWidth - gutter;
  const side = Math.max(0, INSET - width / slots / 2);
  const slotWidth = (width - 2 * side) / slots;
  const x = (slot: number) => side + (slot + 0.5) * slotWidth;
  const ceiling = ticks[ticks.length - 1];
  const offScale = peak && peak.value > ceiling ? peak.slot : -1;
  const top = INSET + headroom + (offScale >= 0 ? LABEL_HEIGHT : 0);
  const y = scaleLinear([ticks[0], ceiling], [height - INSET, top]).clamp(true);
  // Labels differ in length, so a few are tried.
  const labelLengths = () =>
    [0, 0.4, 0.7, 1].map((share) => slotLabel(Math.round(share * (slots - 1))).length);
  const labelWidth = () => 8 + CHARACTER_WIDTH * Math.max(...labelLengths());

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A right-to-left phone would mirror the labels, but not the marks.
      style={{ height: height + LABEL_HEIGHT, direction: 'ltr' }}
      onLayout={({ nativeEvent }) => setOuterWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {ticks.map((tick, index) => (
              <Line
                key={tick}
                x2={width}
                y1={y(tick)}
                y2={y(tick)}
                stroke={index === 0 ? colors.border : colors.track}
              />
            ))}
            {children({ width, height, slotWidth, x, y, offScale })}
          </Svg>
          {ticks.map((tick, index) => (
            <AxisLabel key={tick} left={width + 6} top={y(tick) - LABEL_HEIGHT / 2}>
              {tickLabels[index]}
            </AxisLabel>
          ))}
          {labelledSlots(slots, width, labelWidth()).map((slot) => (
            <AxisLabel key={slot} centred left={x(slot)} top={height}>
              {slotLabel(slot)}
            </AxisLabel>
          ))}
          {peak && offScale >= 0 && (
            <AxisLabel centred left={Math.max(12, x(offScale))} top={0}>
              <Text className="text-[12px] font-semibold leading-[20px]">{format(peak.value)}</Text>
            </AxisLabel>
          )}
          {/* Empty and on top, so that `locationX` is measured from the plot's own edge. */}
          <View
            testID="plot-touch"
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              onPick(
                Math.max(
                  0,
                  Math.min(slots - 1, Math.floor((nativeEvent.locationX - side) / slotWidth)),
                ),
              )
            }
          />
        </>
      )}
    </View>
  );
}

const LABEL_BOX = 88;

function AxisLabel(props: { left: number; top: number; centred?: boolean; children: ReactNode }) {
  const { left, top, centred, children } = props;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="absolute text-[12px] leading-[20px] text-subtle"
      style={
        centred
          ? { top, left: left - LABEL_BOX / 2, width: LABEL_BOX, textAlign: 'center' }
          : { top, left }
      }
    >
      {children}
    </Text>
  );
}
