import { useState } from 'react';
import { Line, Path } from 'react-native-svg';
import { extent } from 'simple-statistics';
import { Text } from '@/components/ui/Text';
import { formatDay, type DayStyle } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { countOf, type Session } from '@/lib/model/session';
import { dayNumbered, dayNumberOf } from '@/lib/stats/day-number';
import type { SetRecord } from '@/lib/stats/records';
import { holds, type Span } from '@/lib/stats/spans';
import type { Strength } from '@/lib/stats/strength/strength';
import { bestOfEach, type DayReps } from '@/lib/stats/strength/training-days';
import { followsBreak } from '@/lib/stats/strength/verdict';
import { colors } from '@/lib/theme/colors';
import { strengthTicks } from './axes';
import { KEY_HEIGHT, KEY_WIDTH, Legend } from './Legend';
import { Plot } from './Plot';
import { circlePath, starPath } from './shapes';
import { BestSetDots, BestSetLine, RecordMarks } from './StrengthMarks';

const MIN_DAYS = 7;
/** What is too high for the axis is drawn this far above it, on no grid line. */
const OFF_SCALE_LIFT = 12;
/** The longer the chart, the more days each point of its line is the best of. */
const SCALES: { upToDays: number; days: number; name: string }[] = [
  { upToDays: 21, days: 1, name: 'Daily best' },
  { upToDays: 200, days: 7, name: 'Weekly best' },
  { upToDays: 1500, days: 30, name: 'Monthly best' },
  { upToDays: Infinity, days: 91, name: 'Quarterly best' },
];
const GOAL_STROKE = { stroke: colors.success, strokeWidth: 1.5, strokeDasharray: '5 4' };
const KEY_LINE = `M0,${KEY_HEIGHT / 2}h${KEY_WIDTH}`;

function labelStyle(days: number): DayStyle {
  if (days <= 7) return 'weekday';
  return days <= 200 ? 'dayMonth' : 'shortMonthYear';
}

const pointOf = (set: Session): DayReps => ({ at: dayNumberOf(set.day), reps: countOf(set) });

function recordNote(record?: SetRecord): string {
  if (!record) return '';
  return record.previous > 0
    ? ` · record, up from ${formatNumber(record.previous)}`
    : ' · first set';
}

interface Props {
  name: string;
  strength: Strength;
  span: Span;
  /** Those of the same exercise and variation within the span, latest first. */
  records: SetRecord[];
  goal?: number;
}

/** The best sets of one exercise and variation, with its records and goal. It goes inside a card. */
export function StrengthChart({ name, strength: { days, outlier }, span, records, goal }: Props) {
  const [tapped, setTapped] = useState<number>();
  const [start, last] = [span.first, span.last].map(dayNumberOf);
  const bests = days.filter(({ at }) => start <= at && at <= last);
  if (bests.length === 0) return <Text kind="caption">No sets in this period.</Text>;

  const apart = outlier && holds(span, outlier.day) ? [pointOf(outlier)] : [];
  // The time before a first set is not worth the width.
  const began = Math.min(days[0].at, apart[0]?.at ?? Infinity);
  const first = Math.max(start, Math.min(began, last - MIN_DAYS + 1));
  const slots = last - first + 1;
  const scale = SCALES.find(({ upToDays }) => slots <= upToDays)!;
  const latest = bests[bests.length - 1];
  const line = bestOfEach(scale.days, bests, latest.at + 1);
  const returns = days.filter((_, index) => followsBreak(days, index)).map(({ at }) => at);
  const pickable = [...apart, ...bests];
  const isSame = (one: DayReps) => (other: DayReps) =>
    one.at === other.at && one.reps === other.reps;
  const recordPoints = records.map(({ session }) => pointOf(session));
  // A record that was beaten on the same day is no point of the chart.
  const marks = recordPoints.filter((point) => pickable.some(isSame(point)));
  const range = extent(bests.map(({ reps }) => reps));
  const ticks = strengthTicks(range, goal);
  const ceiling = ticks[ticks.length - 1];

  const picked = pickable.find(({ at }) => at === tapped) ?? latest;
  const record = records[recordPoints.findIndex(isSame(picked))];
  function pickNearest(slot: number) {
    const distance = ({ at }: DayReps) => Math.abs(at - first - slot);
    setTapped(pickable.reduce((near, best) => (distance(best) < distance(near) ? best : near)).at);
  }

  const [low, high] = range.map((reps) => formatNumber(reps));
  const goalKey =
    goal === undefined ? [] : [`Goal ${formatNumber(goal)}${goal > ceiling ? ' ↑' : ''}`];
  const summary = [
    `Best set of each day, ${name}: between ${low} and ${high}`,
    plural(records.length, 'record'),
    ...goalKey,
  ];

  return (
    <>
      <Text tabular aria-live="polite" kind="caption">
        <Text className="text-sm font-semibold">{formatNumber(picked.reps)}</Text> on{' '}
        {formatDay(dayNumbered(picked.at))}
        {recordNote(record)}
      </Text>
      <Plot
        summary={`${summary.join('. ')}.`}
        height={116}
        axis={{ ticks, format: (tick) => formatNumber(tick) }}
        peak={apart[0] && { slot: apart[0].at - first, value: apart[0].reps }}
        headroom={Math.max(goal ?? 0, apart[0]?.reps ?? 0) > ceiling ? OFF_SCALE_LIFT : 0}
        slots={slots}
        slotLabel={(slot) => formatDay(dayNumbered(first + slot), labelStyle(slots))}
        onPick={pickNearest}
      >
        {({ x, y, width, height }) => {
          const heightOf = (reps: number) => y(reps) - (reps > ceiling ? OFF_SCALE_LIFT : 0);
          const place = ({ at, reps }: DayReps): [number, number] => [
            x(at - first),
            heightOf(reps),
          ];
          const [pickedX, pickedY] = place(picked);
          return (
            <>
              <Line x1={pickedX} x2={pickedX} y2={height} stroke={colors.border} />
              {goal !== undefined && (
                <Path testID="goal-line" d={`M0,${heightOf(goal)}h${width}`} {...GOAL_STROKE} />
              )}
              <BestSetDots points={bests} place={place} />
              <BestSetLine points={line} place={place} returns={returns} />
              <Path d={circlePath(pickedX, pickedY, 4)} fill={colors.foreground} />
              <RecordMarks points={marks} place={place} />
            </>
          );
        }}
      </Plot>
      <Legend
        keys={[
          { label: scale.name, mark: <Path d={KEY_LINE} stroke={colors.accent} strokeWidth={3} /> },
          {
            label: 'Record',
            mark: <Path d={starPath(KEY_WIDTH / 2, KEY_HEIGHT / 2, 7)} fill={colors.amber} />,
          },
          ...goalKey.map((label) => ({ label, mark: <Path d={KEY_LINE} {...GOAL_STROKE} /> })),
        ]}
      />
    </>
  );
}
