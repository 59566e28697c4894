import { useState } from 'react';
import { Line, Path } from 'react-native-svg';
import { extent } from 'simple-statistics';
import { formatDay, type DayStyle } from '@/lib/locale/dates';
import { formatNumber, plural } from '@/lib/locale/numbers';
import { dayNumbered, dayNumberOf } from '@/lib/stats/day-number';
import type { SetRecord } from '@/lib/stats/records';
import type { Span } from '@/lib/stats/spans';
import { stretchOf, type StrengthLine } from '@/lib/stats/strength/line';
import type { DayReps } from '@/lib/stats/strength/training-days';
import { colors } from '@/lib/theme/colors';
import { strengthRange, ticksAround } from './axes';
import { KEY_HEIGHT, KEY_WIDTH, Legend } from './Legend';
import { Plot } from './Plot';
import { Readout } from './Readout';
import { circlePath, starPath } from './shapes';
import { BestSetDots, daysIn, StrengthCurve } from './StrengthMarks';

const MIN_DAYS = 7;
/** Up to this many records are all stars. Of more, only the highest is, and the rest are dots. */
const MAX_STARS = 4;
/** A freak set is drawn this far above the axis, so that it lies on no grid line. */
const OFF_SCALE_LIFT = 12;

function labelStyle(days: number): DayStyle {
  if (days <= 7) return 'weekday';
  return days <= 200 ? 'dayMonth' : 'shortMonthYear';
}

function summaryOf(name: string, bests: DayReps[], corners: DayReps[], records: number): string {
  const [low, high] = extent(bests.map(({ reps }) => reps)).map((reps) => formatNumber(reps));
  const typical = corners.map(({ reps }) => formatNumber(reps));
  const course = typical.filter((text, index) => text !== typical[index - 1]).join(', then ');
  return [
    `Best set of each day, ${name}: between ${low} and ${high}.`,
    course && `Typically ${course}.`,
    `${plural(records, 'record')}.`,
  ].join(' ');
}

interface Props {
  name: string;
  line: StrengthLine;
  /** It must hold one of the line's `bests`. */
  span: Span;
  /** The exercise's records within the span, latest first. */
  records: SetRecord[];
}

/** One exercise's strength line, over each day's best set. It goes inside a card. */
export function StrengthChart({ name, line, span, records }: Props) {
  const [tapped, setTapped] = useState<number>();
  const last = dayNumberOf(span.last);
  // The time before a first set is not worth the width.
  const first = Math.max(dayNumberOf(span.first), Math.min(line.bests[0].at, last - MIN_DAYS + 1));
  const slots = last - first + 1;
  const bests = daysIn(line.bests, first, last);
  const corners = stretchOf(line, first, last);
  const marks = records.map(({ session, reps }) => ({ at: dayNumberOf(session.day), reps }));

  const picked = bests.find(({ at }) => at === tapped) ?? bests[bests.length - 1];
  const [typical] = stretchOf(line, picked.at, picked.at);
  const record = records.find((_, index) => marks[index].at === picked.at);
  const notes = [
    typical && `Typical ${formatNumber(typical.reps)}`,
    record && record.previous > 0 && `Record, up from ${formatNumber(record.previous)}`,
    record?.previous === 0 && 'First set',
  ];

  const believed = [...daysIn(line.fitted, first, last), ...corners];
  const shown = (believed.length > 0 ? believed : bests).map(({ reps }) => reps);
  const [low, high] = strengthRange(extent(shown), bests);
  const ticks = ticksAround(Math.min(low, ...[...bests, ...marks].map(({ reps }) => reps)), high);
  const highest = bests.reduce((top, best) => (best.reps > top.reps ? best : top));
  const peaks = Array<number>(slots).fill(0);
  peaks[highest.at - first] = highest.reps;

  function pickNearest(slot: number) {
    const distance = ({ at }: DayReps) => Math.abs(at - first - slot);
    setTapped(bests.reduce((near, best) => (distance(best) < distance(near) ? best : near)).at);
  }

  return (
    <>
      <Readout
        value={`${name}: best set ${formatNumber(picked.reps)}`}
        when={formatDay(dayNumbered(picked.at))}
        detail={notes.filter(Boolean).join(' · ') || 'Not on the line'}
      />
      <Plot
        summary={summaryOf(name, bests, corners, records.length)}
        height={140}
        axis={{ ticks, format: (tick) => formatNumber(tick) }}
        peaks={peaks}
        offScaleRoom={OFF_SCALE_LIFT}
        slots={slots}
        slotLabel={(slot) => formatDay(dayNumbered(first + slot), labelStyle(slots))}
        onPick={pickNearest}
      >
        {({ x, y, height }) => {
          const place = ({ at, reps }: DayReps): [number, number] => [
            x(at - first),
            y(reps) - (reps > ticks[ticks.length - 1] ? OFF_SCALE_LIFT : 0),
          ];
          const stars = marks.length <= MAX_STARS ? marks : marks.slice(0, 1);
          const [pickedX, pickedY] = place(picked);
          return (
            <>
              <Line x1={pickedX} x2={pickedX} y2={height} stroke={colors.border} />
              <BestSetDots bests={bests} place={place} />
              <Path
                d={marks.map((mark) => circlePath(...place(mark), 2.5)).join('')}
                fill={colors.amber}
              />
              <StrengthCurve {...{ line, first, last, place }} color={colors.accent} />
              <Path d={circlePath(pickedX, pickedY, 4)} fill={colors.foreground} />
              <Path
                testID="record-stars"
                d={stars.map((star) => starPath(...place(star), 7)).join('')}
                fill={colors.amber}
                stroke={colors.card}
              />
            </>
          );
        }}
      </Plot>
    </>
  );
}

const KEY_CENTRE = [KEY_WIDTH / 2, KEY_HEIGHT / 2] as const;

export const StrengthLegend = () => (
  <Legend
    keys={[
      {
        label: 'Typical',
        mark: (
          <Path d={`M0,${KEY_HEIGHT / 2}h${KEY_WIDTH}`} stroke={colors.accent} strokeWidth={3} />
        ),
      },
      { label: 'Day’s best', mark: <Path d={circlePath(...KEY_CENTRE, 3)} fill={colors.subtle} /> },
      { label: 'Record', mark: <Path d={starPath(...KEY_CENTRE, 7)} fill={colors.amber} /> },
    ]}
  />
);
