import { line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import { Line, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { EXERCISES } from '@/lib/exercises';
import { formatNumber, plural } from '@/lib/locale/numbers';
import type { ExerciseId } from '@/lib/model/exercise-id';
import type { MeasuredRep } from '@/lib/model/session';
import { colors } from '@/lib/theme/colors';
import { peakOf, reachFor, ticksAround } from './axes';
import { BarBreak } from './BarBreak';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { barPath, barWidthIn, circlePath } from './shapes';
import { SlotHighlight } from './SlotHighlight';

const PLOT_HEIGHT = 96;
const MIN_SLOT_FOR_DOTS = 7;

const seconds = (value: number, decimals = 1) => `${formatNumber(value, decimals)} s`;
const degrees = (value: number) => `${formatNumber(value)}°`;

interface Props {
  reps: readonly MeasuredRep[];
  exercise: ExerciseId;
}

/** Each rep's time and depth. It goes inside a card. */
export function RepChart({ reps, exercise }: Props) {
  const [picked, setPicked] = useState<number>();
  if (reps.length === 0) return <Text kind="caption">The camera counted no reps in this set.</Text>;

  const { downBelowDeg, limb } = EXERCISES[exercise];
  const joint = limb[1].toLowerCase();
  const times = reps.map((rep) => rep.durationSec);
  const angles = reps.map((rep) => rep.minAngle);
  const [slowest, deepest, shallowest] = [
    Math.max(...times),
    Math.min(...angles),
    Math.max(...angles),
  ];
  const slot = Math.min(picked ?? Infinity, reps.length - 1);
  const shared = {
    height: PLOT_HEIGHT,
    slots: reps.length,
    slotLabel: (index: number) => formatNumber(index + 1),
    onPick: setPicked,
  };

  return (
    <View className="gap-2">
      <Readout
        value={`${seconds(times[slot])} · ${degrees(angles[slot])}`}
        detail={`Rep ${formatNumber(slot + 1)} of ${formatNumber(reps.length)}`}
      />
      <Text kind="caption">Time of each rep</Text>
      <Plot
        {...shared}
        summary={`Time of ${plural(reps.length, 'rep')}: from ${seconds(Math.min(...times))} to ${seconds(slowest)}.`}
        axis={{ ticks: ticksAround(0, reachFor(times)), format: (tick) => seconds(tick, 0) }}
        peak={peakOf(times)}
      >
        {(area) => (
          <>
            <SlotHighlight area={area} slot={slot} />
            <Path
              fill={colors.accent}
              d={times
                .map((time, index) =>
                  barPath(area.x(index), barWidthIn(area.slotWidth), area.y(time), area.y(0)),
                )
                .join('')}
            />
            <BarBreak area={area} />
          </>
        )}
      </Plot>
      <Text kind="caption">
        Depth: {joint} angle, which counts below {degrees(downBelowDeg)}
      </Text>
      <Plot
        {...shared}
        summary={`Depth of ${plural(reps.length, 'rep')}: ${joint} angle from ${degrees(deepest)} to ${degrees(shallowest)}.`}
        axis={{ ticks: ticksAround(deepest, Math.max(shallowest, downBelowDeg)), format: degrees }}
      >
        {(area) => {
          const { x, y } = area;
          const points = angles.map((angle, index): [number, number] => [x(index), y(angle)]);
          const dots = area.slotWidth >= MIN_SLOT_FOR_DOTS ? points : [points[slot]];
          return (
            <>
              <SlotHighlight area={area} slot={slot} />
              <Line
                x2={area.width}
                y1={y(downBelowDeg)}
                y2={y(downBelowDeg)}
                stroke={colors.subtle}
                strokeDasharray="4 4"
              />
              <Path d={line()(points) ?? ''} fill="none" stroke={colors.lilac} strokeWidth={1.5} />
              <Path d={dots.map((dot) => circlePath(...dot, 3)).join('')} fill={colors.lilac} />
            </>
          );
        }}
      </Plot>
    </View>
  );
}
