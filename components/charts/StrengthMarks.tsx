import { curveBasis, line as pathThrough } from 'd3-shape';
import { Path } from 'react-native-svg';
import { stretchOf, type StrengthLine } from '@/lib/stats/strength/line';
import type { DayReps } from '@/lib/stats/strength/training-days';
import { colors } from '@/lib/theme/colors';
import { circlePath } from './shapes';

type Point = [x: number, y: number];

/** A chart's days, by their numbers, and where a day's reps lie on it. */
export interface DayFrame {
  first: number;
  last: number;
  place: (point: DayReps) => Point;
}

/** How far from a corner its rounding starts. */
const BEND_WIDTH = 28;
/** More would only merge into a band, and be slow to draw. */
const MAX_DOTS = 200;
const FEW_DOTS = 40;

export const daysIn = (days: readonly DayReps[], first: number, last: number): DayReps[] =>
  days.filter(({ at }) => first <= at && at <= last);

/** A spline follows each leg between two points set on it, and so only rounds the corners. */
function roundedPath(corners: Point[]): string {
  const points = corners.flatMap(([x, y], index): Point[] => {
    if (index === 0) return [[x, y]];
    const [fromX, fromY] = corners[index - 1];
    const share = Math.min(1 / 3, BEND_WIDTH / (x - fromX));
    return [share, 1 - share, 1].map((t) => [fromX + t * (x - fromX), fromY + t * (y - fromY)]);
  });
  return pathThrough().curve(curveBasis)(points) ?? '';
}

interface CurveProps extends DayFrame {
  line: StrengthLine;
  color: string;
}

/** The strength line, dotted across breaks in training. */
export function StrengthCurve({ line, color, first, last, place }: CurveProps) {
  const edges = [first, ...line.breaks.flatMap(({ left, back }) => [left, back]), last];
  const pieces = edges
    .slice(1)
    .map((to, index) => stretchOf(line, Math.max(first, edges[index]), Math.min(last, to)))
    .map((corners) => roundedPath(corners.map(place)));
  const everyOther = (start: number) => pieces.filter((_, index) => index % 2 === start).join('');
  const stroke = { fill: 'none', stroke: color, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...stroke} d={everyOther(1)} strokeWidth={1.5} strokeDasharray="1 5" />
      <Path {...stroke} d={everyOther(0)} strokeWidth={3} />
    </>
  );
}

/** Each day's best set, fainter the more there are. */
export function BestSetDots({ bests, place }: Pick<DayFrame, 'place'> & { bests: DayReps[] }) {
  const stride = Math.ceil(bests.length / MAX_DOTS);
  const few = bests.length <= FEW_DOTS;
  const dots = bests.filter((_, index) => index % stride === 0);
  return (
    <Path
      d={dots.map((best) => circlePath(...place(best), few ? 2.5 : 1.5)).join('')}
      fill={colors.subtle}
      fillOpacity={few ? 0.7 : 0.45}
    />
  );
}
