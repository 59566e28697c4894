// Whether the phone itself has moved. Then the picture's left and right margins shift alike, which
// neither a person, however near, nor a change of light brings about.
'worklet';
import { TRACKING } from './config';
import { GRID_SIDE } from './motion-grid';

const MARGIN = GRID_SIDE / 4;

/** A picture's mean light level in each row of its two margins, and in each of its columns. */
export interface LightProfile {
  atMs: number;
  left: number[];
  right: number[];
  columns: number[];
}

function profileOf(levels: Float32Array, atMs: number): LightProfile {
  const side = GRID_SIDE;
  const margin = MARGIN;
  const profile: LightProfile = { atMs, left: [], right: [], columns: [] };
  for (let i = 0; i < side; i++) {
    let left = 0;
    let right = 0;
    let column = 0;
    for (let j = 0; j < margin; j++) {
      left += levels[i * side + j];
      right += levels[i * side + side - 1 - j];
      column += levels[4 * j * side + i];
    }
    profile.left.push(left / margin);
    profile.right.push(right / margin);
    profile.columns.push(column / margin);
  }
  return profile;
}

/** One margin, then and now. */
interface Strip {
  before: number[];
  after: number[];
  /** The first cell and the count of those to compare, when they lie `reach` apart. */
  span(reach: number): number[];
}

/** The mean difference between two profiles, had the second moved on by `shift`. */
function mismatch(strip: Strip, other: number[], shift: number): number {
  const { before } = strip;
  const span = strip.span(Math.abs(shift));
  const first = span[0] - Math.min(0, shift);
  let sum = 0;
  for (let i = first, end = first + span[1]; i < end; i++) {
    const difference = other[i + shift] - before[i];
    sum += difference < 0 ? -difference : difference;
  }
  return sum / span[1];
}

/** The shift, in cells, that explains at least half of the change in both strips; else 0. */
function bestShift(strips: Strip[], noise: number): number {
  const changes = strips.map((strip) => mismatch(strip, strip.after, 0));
  if (changes.some((change) => change < noise)) return 0;
  let best = 0;
  let leastShare = 1 / 2;
  for (let shift = -MARGIN; shift <= MARGIN; shift++) {
    const shares = strips.map((strip, i) => {
      // A bare wall matches itself at any shift, which proves nothing.
      const expected = Math.min(changes[i], mismatch(strip, strip.before, shift));
      return expected < noise ? 1 : mismatch(strip, strip.after, shift) / expected;
    });
    const share = Math.max(shares[0], shares[1]);
    if (share >= leastShare) continue;
    leastShare = share;
    best = shift;
  }
  return best;
}

/** Adds this picture to the `recent` ones, and tells whether it has shifted against the oldest. */
export function isShifted(
  recent: LightProfile[],
  levels: Float32Array,
  gain: number,
  nowMs: number,
) {
  const now = profileOf(levels, nowMs);
  while (recent.length > 1 && nowMs - recent[0].atMs > TRACKING.stillMs) recent.shift();
  recent.push(now);
  const then = recent[0];
  const rows = (reach: number) => [0, GRID_SIDE - reach];
  const rightMargin = (reach: number) => [GRID_SIDE - MARGIN - reach, MARGIN];
  const upright: Strip[] = [
    { before: then.left, after: now.left, span: rows },
    { before: then.right, after: now.right, span: rows },
  ];
  const across: Strip[] = [
    { before: then.columns, after: now.columns, span: () => [0, MARGIN] },
    { before: then.columns, after: now.columns, span: rightMargin },
  ];
  // Each level is the mean of several cells, which lowers the noise.
  const noise = TRACKING.motionLevel / gain / 4;
  const shift = Math.hypot(bestShift(upright, noise), bestShift(across, noise));
  return shift >= TRACKING.shakeShift * GRID_SIDE;
}
