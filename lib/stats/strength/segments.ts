// Fits level and sloped straight lines to a short series, by optimal partitioning.
import type { DayReps } from './training-days';

/** Noise is a share of the count. Until the points show it, `weight` points of `usual` stand in. */
const NOISE = { usual: 0.05, weight: 3, least: 0.03, most: 0.2, roundingReps: 0.4 };
/** What a slope, and a further segment, must remove from χ². verdict.ts asks more of a fall. */
const COST = { rise: 5, fall: 3, segment: 18 };
const MIN_POINTS = 3;

/** One straight line through the points from `start` on. */
interface Segment {
  start: number;
  slope: number;
  endReps: number;
  /** Its own, and that of all segments before it. */
  cost: number;
}

/** From how far each point lies from its two neighbours, which a trend barely changes. */
function noiseOf(points: DayReps[]): number {
  const total = points.slice(2).reduce((sum, { reps }, index) => {
    const ratio = Math.sqrt(reps * points[index].reps) / points[index + 1].reps;
    return sum + Math.min(NOISE.most, Math.abs(Math.log(ratio)));
  }, NOISE.weight * NOISE.usual);
  return Math.max(NOISE.least, total / (points.length - 2 + NOISE.weight));
}

/** For each point, the last segment of the cheapest fit that ends on it. */
export function segmentsEndingAt(points: DayReps[]): Segment[] {
  const noise = noiseOf(points);
  const weights = points.map(({ reps }) => 1 / ((noise * reps) ** 2 + NOISE.roundingReps ** 2));
  const cheapest: Segment[] = [];
  for (let end = 0; end < points.length; end++) {
    // The sums of weighted least squares.
    let [w, x, y, xx, xy, yy] = [0, 0, 0, 0, 0, 0];
    for (let start = end; start >= 0; start--) {
      const { at, reps } = points[start];
      const time = at - points[end].at;
      w += weights[start];
      x += weights[start] * time;
      y += weights[start] * reps;
      xx += weights[start] * time * time;
      xy += weights[start] * time * reps;
      yy += weights[start] * reps * reps;
      const isLong = end - start + 1 >= MIN_POINTS;
      if (start > 0 && (start < MIN_POINTS || !isLong)) continue;

      const covariance = xy - (x * y) / w;
      const fitted = isLong ? covariance / (xx - (x * x) / w) : 0;
      const saving = Math.max(0, fitted * covariance - (fitted > 0 ? COST.rise : COST.fall));
      const before = start > 0 ? cheapest[start - 1].cost + COST.segment : 0;
      const cost = before + yy - (y * y) / w - saving;
      if (cheapest[end] && cheapest[end].cost <= cost) continue;
      const slope = saving > 0 ? fitted : 0;
      cheapest[end] = { start, slope, endReps: (y - slope * x) / w, cost };
    }
  }
  return cheapest;
}
