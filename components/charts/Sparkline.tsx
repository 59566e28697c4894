import { scaleLinear } from 'd3-scale';
import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { extent } from 'simple-statistics';
import { Text } from '@/components/ui/Text';
import { formatDay } from '@/lib/locale/dates';
import { formatNumber } from '@/lib/locale/numbers';
import { dayNumbered } from '@/lib/stats/day-number';
import { stretchOf, type StrengthLine } from '@/lib/stats/strength/line';
import type { DayReps } from '@/lib/stats/strength/training-days';
import { isTrend, type Verdict } from '@/lib/stats/strength/verdict';
import { colors } from '@/lib/theme/colors';
import { strengthRange } from './axes';
import { circlePath } from './shapes';
import { BestSetDots, daysIn, StrengthCurve } from './StrengthMarks';

const INSET = 6;
const LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 9;
const MIN_DAYS = 7;
/** What is shown before the days that a verdict speaks of: half as many again, or this. */
const CONTEXT_DAYS = 56;

/** Far enough back to show all that the verdict mentions. */
function firstDayFor({ corners }: StrengthLine, verdict: Verdict, last: number): number {
  const mentioned = [corners[corners.length - 1]];
  if ('from' in verdict) mentioned.push(verdict.from);
  if ('left' in verdict) mentioned.push(verdict.left);
  if ('peak' in verdict && verdict.peak) mentioned.push(verdict.peak);
  const earliest = Math.min(...mentioned.map(({ at }) => at));
  const withContext = earliest - Math.max(CONTEXT_DAYS, Math.round((last - earliest) / 2));
  return Math.min(Math.max(corners[0].at, withContext), last - MIN_DAYS + 1);
}

interface Props {
  /** Of an exercise that has been trained. */
  line: StrengthLine;
  verdict: Verdict;
  /** The number of the day at the right edge. */
  last: number;
  /** Of the part that the verdict speaks of. */
  color: string;
  height: number;
}

/** The strength line in small, as the picture of a verdict. It has no axis, only its last value. */
export function Sparkline({ line, verdict, last, color, height }: Props) {
  const [outerWidth, setOuterWidth] = useState(0);
  const id = useId().replace(/\W/g, '');
  const first = firstDayFor(line, verdict, last);
  const corners = stretchOf(line, first, last);
  const end = line.corners[line.corners.length - 1];
  const endText = formatNumber(end.reps);
  const gutter = DIGIT_WIDTH * Math.max(2, endText.length) + 4;
  const width = outerWidth - gutter;

  const shown = [...daysIn(line.fitted, first, last), ...corners, end].map(({ reps }) => reps);
  const bests = daysIn(line.bests, first, last);
  const x = scaleLinear([first, last], [INSET, width - INSET]);
  const [low, high] = strengthRange(extent(shown), bests);
  const y = scaleLinear([low, high], [height - INSET, INSET]);
  const place = ({ at, reps }: DayReps): [number, number] => [x(at), y(reps)];
  const turnX = isTrend(verdict) ? x(verdict.from.at) : 0;
  const style = last - first > 300 ? 'shortMonthYear' : 'dayMonth';

  return (
    <View
      // The verdict beside it says the same in words.
      aria-hidden
      style={{ height: height + LABEL_HEIGHT, direction: 'ltr' }}
      onLayout={({ nativeEvent }) => setOuterWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            <Path d={`M0,${height - 0.5}H${width}`} stroke={colors.track} />
            <BestSetDots
              bests={bests.filter(({ reps }) => low <= reps && reps <= high)}
              place={place}
            />
            <Defs>
              <LinearGradient
                id={id}
                gradientUnits="userSpaceOnUse"
                x1={turnX - INSET}
                x2={turnX}
                y1={0}
                y2={0}
              >
                <Stop offset={0} stopColor={colors.action} />
                <Stop offset={1} stopColor={color} />
              </LinearGradient>
            </Defs>
            <StrengthCurve {...{ line, first, last, place }} color={`url(#${id})`} />
            <Path d={circlePath(...place(end), 4.5)} fill={color} stroke={colors.card} />
          </Svg>
          <Text
            maxFontSizeMultiplier={1}
            className="absolute text-sm font-bold"
            style={{ left: x(end.at) + 8, top: y(end.reps) - 10, color }}
          >
            {endText}
          </Text>
          <View className="flex-row justify-between" style={{ width }}>
            {[formatDay(dayNumbered(first), style), 'Today'].map((label) => (
              <Text key={label} maxFontSizeMultiplier={1.2} className="text-xs text-subtle">
                {label}
              </Text>
            ))}
          </View>
        </>
      )}
    </View>
  );
}
