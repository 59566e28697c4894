// Whether a body is exercising, in either exercise: it sinks towards planted hands or feet, and
// rises from them. This decides only whom to watch and how often; the counter judges the reps.
import type { Landmark, LimbJoint, Point3 } from '../frame';
import type { Body } from './body';
import { TRACKING } from './config';
import { distanceBetween, type Point } from './crop';

interface LimbKind {
  /** Root first. */
  joints: LimbJoint[];
  /** Its length, as a share of the body's height. */
  share: number;
  /** Both sides must be seen to work alike. The far arm is too often misread for that. */
  paired: boolean;
}

/** The limbs that can carry the body. */
const LIMBS: LimbKind[] = [
  { joints: ['Shoulder', 'Elbow', 'Wrist'], share: 0.32, paired: false },
  { joints: ['Hip', 'Knee', 'Ankle'], share: 0.48, paired: true },
];

type Chain = Required<Landmark>[];

/** Both arms or both legs at one moment. */
interface Limbs {
  /** Midway between the two sides. */
  root: Point;
  tip: Point;
  left: Chain;
  right: Chain;
}

interface Stroke {
  kind: LimbKind;
  latest: Limbs;
  /** Where they were when they had last moved by more than jitter. */
  mark: Limbs;
  /** Where the way down began, and its lowest point so far. */
  top: Limbs;
  bottom: Limbs;
}

export interface Effort {
  strokes: Stroke[];
  notedAtMs: number;
  /** When the body last moved along a limb. */
  workedAtMs: number;
  /** The shortest time that a stride has taken lately, and when that was. */
  strideMs: number;
  strideAtMs: number;
}

/** Someone new may be in the middle of a rep, and the model needs a few looks to settle on them. */
export function createEffort(nowMs: number): Effort {
  'worklet';
  return {
    strokes: [],
    notedAtMs: nowMs,
    workedAtMs: nowMs,
    strideMs: Infinity,
    strideAtMs: nowMs,
  };
}

function limbsOf({ landmarks }: Body, joints: LimbJoint[]): Limbs {
  'worklet';
  const left = joints.map((joint) => landmarks[`left${joint}`]);
  const right = joints.map((joint) => landmarks[`right${joint}`]);
  const middle = (i: number) => ({
    x: (left[i].x + right[i].x) / 2,
    y: (left[i].y + right[i].y) / 2,
  });
  return { root: middle(0), tip: middle(2), left, right };
}

/** Pixels from one point to another, counted along the limbs from root to tip. */
function along({ root, tip }: Limbs, from: Point, to: Point): number {
  'worklet';
  const product = (to.x - from.x) * (tip.x - root.x) + (to.y - from.y) * (tip.y - root.y);
  return product / (distanceBetween(root, tip) || 1);
}

function sinkOf(before: Limbs, after: Limbs): number {
  'worklet';
  return along(before, before.root, after.root);
}

function slipOf(before: Limbs, after: Limbs): number {
  'worklet';
  const left = distanceBetween(before.left[2], after.left[2]);
  return (left + distanceBetween(before.right[2], after.right[2])) / 2;
}

function isBent(chain: Chain): boolean {
  'worklet';
  const span = (a: Point3, b: Point3) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
  const [root, hinge, tip] = chain.map(({ world }) => world);
  return span(root, tip) < TRACKING.repReach * (span(root, hinge) + span(hinge, tip));
}

/** Jumping jacks bend the legs too little, and lunges bend them unalike. */
function isRepBottom({ kind, top, bottom }: Stroke, length: number): boolean {
  'worklet';
  const { left, right } = bottom;
  const isLevel = Math.abs(along(top, left[1], right[1])) < TRACKING.lungeGap * length;
  return (
    (kind.paired ? isLevel && isBent(left) && isBent(right) : isBent(left) || isBent(right)) &&
    slipOf(top, bottom) < sinkOf(top, bottom) / 2 &&
    // The model places joints outside the picture too, as of someone who bends over the phone.
    Math.max(left[2].confidence, right[2].confidence) >= 0.5
  );
}

function notePace(effort: Effort, stroke: Stroke, now: Limbs, length: number, nowMs: number): void {
  'worklet';
  const { mark, latest } = stroke;
  const moved = distanceBetween(mark.root, now.root);
  if (moved < TRACKING.jitter * length) return;
  stroke.mark = now;
  // Walking moves the body across its limbs.
  if (Math.abs(sinkOf(mark, now)) < moved / 2) return;
  effort.workedAtMs = nowMs;
  const bent = distanceBetween(latest.root, latest.tip) - distanceBetween(now.root, now.tip);
  const travel = Math.min(Math.abs(bent), Math.abs(sinkOf(latest, now)));
  const strideMs = ((nowMs - effort.notedAtMs) * TRACKING.stride * length) / travel;
  if (strideMs < effort.strideMs || nowMs - effort.strideAtMs > TRACKING.graceMs) {
    effort.strideMs = strideMs;
    effort.strideAtMs = nowMs;
  }
}

/** Whether the body has just come half way up from a rep's bottom. */
function noteDepth(stroke: Stroke, now: Limbs, length: number): boolean {
  'worklet';
  const depth = TRACKING.repDepth * length;
  const sank = sinkOf(stroke.top, now);
  const deepest = sinkOf(stroke.top, stroke.bottom);
  const isPlanted = slipOf(stroke.top, now) < Math.max(depth, sank);
  const hasRisen = deepest > depth && sank < deepest / 2;
  const isRep = isPlanted && hasRisen && isRepBottom(stroke, length);
  if (!isPlanted || hasRisen || sank < 0) stroke.top = stroke.bottom = now;
  else if (sank > deepest) stroke.bottom = now;
  return isRep;
}

/** Returns whether the body is rising from a rep. That is so once for each. */
export function noteEffort(effort: Effort, body: Body, nowMs: number): boolean {
  'worklet';
  const { strokes } = effort;
  let isRep = false;
  for (let i = 0; i < LIMBS.length; i++) {
    const kind = LIMBS[i];
    const now = limbsOf(body, kind.joints);
    const length = kind.share * body.size;
    if (!strokes[i]) strokes[i] = { kind, latest: now, mark: now, top: now, bottom: now };
    notePace(effort, strokes[i], now, length, nowMs);
    if (noteDepth(strokes[i], now, length)) isRep = true;
    strokes[i].latest = now;
  }
  // Arms that hold a support bend with the legs, in the same rep.
  if (isRep) strokes.forEach((stroke) => (stroke.top = stroke.bottom = stroke.latest));
  effort.notedAtMs = nowMs;
  return isRep;
}
