import { curveMonotoneX, line } from 'd3-shape';
import { Path } from 'react-native-svg';
import type { DayReps } from '@/lib/stats/strength/training-days';
import { colors } from '@/lib/theme/colors';
import { circlePath, starPath } from './shapes';

/** More would only merge into a band, and be slow to draw. */
const MAX_DOTS = 200;
const FEW_DOTS = 40;
/** Up to this many records are all stars. Of more, only the highest is, and the rest are dots. */
const MAX_STARS = 4;

interface Props {
  points: DayReps[];
  place: (point: DayReps) => [x: number, y: number];
}

/** A line through real sets, dotted where it crosses one of the days that end a break. */
export function BestSetLine({ points, place, returns }: Props & { returns: number[] }) {
  const runs: DayReps[][] = [];
  const breaks: DayReps[][] = [];
  points.forEach((point, index) => {
    const before = points[index - 1];
    const crossesBreak = before && returns.some((at) => before.at < at && at <= point.at);
    if (crossesBreak) breaks.push([before, point]);
    if (crossesBreak || !before) runs.push([]);
    runs[runs.length - 1].push(point);
  });
  const pathOf = (parts: DayReps[][]) =>
    parts.map((part) => line().curve(curveMonotoneX)(part.map(place))).join('');
  const stroke = { fill: 'none', stroke: colors.accent, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...stroke} d={pathOf(breaks)} strokeWidth={1.5} strokeDasharray="1 5" />
      <Path {...stroke} d={pathOf(runs)} strokeWidth={3} />
    </>
  );
}

/** Each day's best set, fainter the more there are. */
export function BestSetDots({ points, place }: Props) {
  const stride = Math.ceil(points.length / MAX_DOTS);
  const few = points.length <= FEW_DOTS;
  const dots = points.filter((_, index) => index % stride === 0);
  return (
    <Path
      d={dots.map((best) => circlePath(...place(best), few ? 2.5 : 1.5)).join('')}
      fill={colors.subtle}
      fillOpacity={few ? 0.7 : 0.45}
    />
  );
}

/** `points` are latest first. */
export function RecordMarks({ points, place }: Props) {
  const stars = points.length <= MAX_STARS ? points : points.slice(0, 1);
  return (
    <>
      <Path
        d={points.map((point) => circlePath(...place(point), 2.5)).join('')}
        fill={colors.amber}
      />
      <Path
        testID="record-stars"
        d={stars.map((star) => starPath(...place(star), 7)).join('')}
        fill={colors.amber}
        stroke={colors.card}
      />
    </>
  );
}
