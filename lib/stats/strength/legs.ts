// Segmented regression: one unbroken line of straight legs, each either level or sloped. A bend or
// a slope is kept only where it explains more than chance would.

export interface Point {
  x: number;
  y: number;
  /** One over the variance of `y`, so that misfit is in units of chance. */
  weight: number;
}

/** From one point to a later one, by their indices. */
interface Leg {
  from: number;
  to: number;
  sloped: boolean;
}

export interface Corner {
  /** Of the point that it lies on. */
  index: number;
  y: number;
  /** No level leg starts or ends here. */
  pointed: boolean;
}

export interface FitRules {
  /** The misfit that a bend must remove to be kept. */
  bendCost: number;
  /** The same for a slope. It is the square of the t statistic that the slope must reach. */
  slopeCost: number;
  /** Whether a leg may start or end at this point. */
  mayBendAt: (index: number) => boolean;
}

/** The least misfit of the points on one side of a bend, at each height v: av² − 2bv + c. */
interface Misfit {
  a: number;
  b: number;
  c: number;
}

const NO_MISFIT: Misfit = { a: 0, b: 0, c: 0 };
const MAX_SWEEPS = 8;
const EVEN_TRIALS = 8;
/** A smaller gain is rounding error. */
const MIN_GAIN = 0.01;

/** Running totals, which give any leg's least squares without a visit to its points. */
function totalsOf(points: readonly Point[]) {
  const [w, wx, wxx, wy, wxy] = Array.from({ length: 5 }, () => new Float64Array(points.length));
  for (let index = 1; index < points.length; index++) {
    const { x, y, weight } = points[index];
    w[index] = w[index - 1] + weight;
    wx[index] = wx[index - 1] + weight * x;
    wxx[index] = wxx[index - 1] + weight * x * x;
    wy[index] = wy[index - 1] + weight * y;
    wxy[index] = wxy[index - 1] + weight * x * y;
  }
  return { points, w, wx, wxx, wy, wxy };
}

type Totals = ReturnType<typeof totalsOf>;

function firstMisfit({ points: [{ y, weight }] }: Totals): Misfit {
  return { a: weight, b: weight * y, c: 0 };
}

/** Carries a misfit from one end of a leg to the other. A leg owns its last point, not its first. */
function across(totals: Totals, { a, b, c }: Misfit, leg: Leg, forwards: boolean): Misfit {
  const { from, to } = leg;
  const w = totals.w[to] - totals.w[from];
  const y = totals.wy[to] - totals.wy[from];
  if (!leg.sloped) return { a: a + w, b: b + y, c };

  // t runs from 0 at the end where the misfit is known to 1 at the other.
  const origin = totals.points[forwards ? from : to].x;
  const length = totals.points[forwards ? to : from].x - origin;
  const x = totals.wx[to] - totals.wx[from];
  const t = (x - origin * w) / length;
  const tt = (totals.wxx[to] - totals.wxx[from] - origin * (2 * x - origin * w)) / length / length;
  const ty = (totals.wxy[to] - totals.wxy[from] - origin * y) / length;
  const nearA = a + w - 2 * t + tt;
  const nearB = b + y - ty;
  const tie = (t - tt) / nearA;
  return { a: tt - tie * (t - tt), b: ty - tie * nearB, c: c - (nearB * nearB) / nearA };
}

/** The misfit at each corner in turn, of all the points passed on the way from one end. */
function misfitsAlong(totals: Totals, legs: readonly Leg[], forwards: boolean): Misfit[] {
  const misfits = [forwards ? firstMisfit(totals) : NO_MISFIT];
  for (const leg of forwards ? legs : [...legs].reverse()) {
    misfits.push(across(totals, misfits[misfits.length - 1], leg, forwards));
  }
  return misfits;
}

interface Option {
  legs: Leg[];
  cost: number;
}

const cheaper = (one: Option, other: Option) => (other.cost < one.cost ? other : one);

/** One leg or two that would fit better in place of `current`, or null. */
function betterLegs(totals: Totals, rules: FitRules, current: Leg[], left: Misfit, right: Misfit) {
  const { from } = current[0];
  const { to } = current[current.length - 1];

  function priced(legs: Leg[]): Option {
    let misfit = left;
    let cost = 0;
    for (let index = 0; index < legs.length; index++) {
      misfit = across(totals, misfit, legs[index], true);
      cost += rules.bendCost + (legs[index].sloped ? rules.slopeCost : 0);
    }
    const b = misfit.b + right.b;
    return { legs, cost: cost + misfit.c + right.c - (b * b) / (misfit.a + right.a) };
  }

  let bent: Option = { legs: [], cost: Infinity };
  function tryBendAt(at: number) {
    if (at <= from || at >= to || !rules.mayBendAt(at)) return;
    const pair = (first: boolean, second: boolean) =>
      priced([
        { from, to: at, sloped: first },
        { from: at, to, sloped: second },
      ]);
    bent = [pair(true, true), pair(true, false), pair(false, true)].reduce(cheaper, bent);
  }

  // Coarse trials, closer together near the end where a turn is news, then ever finer ones.
  const stride = Math.ceil((to - from) / EVEN_TRIALS);
  for (let back = 1; back < stride; back *= 2) tryBendAt(to - back);
  for (let at = to - stride; at > from; at -= stride) tryBendAt(at);
  for (let step = stride; step > 1 && bent.legs.length > 0;) {
    step = Math.ceil(step / 2);
    const around = bent.legs[0].to;
    tryBendAt(around - step);
    tryBendAt(around + step);
  }

  const straight = [false, true].map((sloped) => priced([{ from, to, sloped }]));
  const best = straight.reduce(cheaper, bent);
  return best.cost < priced(current).cost - MIN_GAIN ? best.legs : null;
}

/**
 * One pass along `legs`, which splits, straightens or levels each, and moves or drops each bend.
 * It skips legs in `settled`, and leaves there those that it found nothing to do around.
 */
function sweep(totals: Totals, rules: FitRules, legs: Leg[], settled: Set<Leg>) {
  // Counted from the far end, so that a change leaves those beyond it in place.
  const rights = misfitsAlong(totals, legs, false);
  let left = firstMisfit(totals);

  function rework(first: number, count: number) {
    const beyond = legs.length - first - count;
    if (beyond < 0) return;
    const better = betterLegs(
      totals,
      rules,
      legs.slice(first, first + count),
      left,
      rights[beyond],
    );
    if (!better) return;
    legs.splice(first, count, ...better);
    rights[beyond + 1] = across(totals, rights[beyond], better[better.length - 1], false);
    settled.delete(legs[first - 1]);
    settled.delete(legs[first + better.length]);
  }

  for (let index = 0; index < legs.length; index++) {
    if (!settled.has(legs[index])) {
      settled.add(legs[index]);
      rework(index, 2);
      rework(index, 1);
    }
    left = across(totals, left, legs[index], true);
  }
}

/**
 * The corners of the fitted line, from its first point to its last. `points` ascend in x.
 * The search starts with bends at `likelyBends`, ascending indices, and may move or drop them.
 */
export function fitLegs(
  points: readonly Point[],
  likelyBends: readonly number[],
  rules: FitRules,
): Corner[] {
  const totals = totalsOf(points);
  const ends = [...new Set([0, ...likelyBends, points.length - 1])];
  const legs = ends.slice(1).map((to, index) => ({ from: ends[index], to, sloped: true }));
  const settled = new Set<Leg>();
  for (let pass = 0; pass < MAX_SWEEPS && !legs.every((leg) => settled.has(leg)); pass++) {
    sweep(totals, rules, legs, settled);
  }

  const left = misfitsAlong(totals, legs, true);
  const right = misfitsAlong(totals, legs, false).reverse();
  return [0, ...legs.map(({ to }) => to)].map((index, corner) => ({
    index,
    y: (left[corner].b + right[corner].b) / (left[corner].a + right[corner].a),
    pointed: legs.slice(Math.max(0, corner - 1), corner + 1).every(({ sloped }) => sloped),
  }));
}
