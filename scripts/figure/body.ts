import type { Point3, Side } from '@/lib/pose/frame';
import type { Capsule, Rgb } from './canvas';
import { onHead, onSide, type Posture } from './posture';
import { between, headingDeg, step } from './vector';

const SKIN: Rgb = [226, 172, 138];
const LIPS: Rgb = [170, 88, 84];
const HAIR: Rgb = [52, 36, 28];
const EYE: Rgb = [250, 250, 250];
const SHORTS: Rgb = [44, 48, 62];
const SHOE: Rgb = [240, 240, 240];

const capsule = (
  color: Rgb,
  from: Point3,
  fromRadius: number,
  to = from,
  toRadius = fromRadius,
): Capsule => ({ from, to, fromRadius, toRadius, color });

function halfBody(posture: Posture, side: Side, shirt: Rgb): Capsule[] {
  const at = (point: Parameters<typeof onSide>[2]) => onSide(posture, side, point);
  const outwards = side === 'right' ? 1 : -1;
  const spine = (share: number, metresOut: number) => ({
    ...between(posture.Hip, posture.Shoulder, share),
    z: outwards * metresOut,
  });
  const face = (up: number, forwards: number, out: number) =>
    onHead(posture, up, forwards, outwards * out);
  // The flesh lies slightly in front of these two joints, which is where the pose model expects it.
  const elbow = step(at('Elbow'), headingDeg(posture.Wrist, posture.Shoulder) - 90, 0.011);
  const knee = step(at('Knee'), headingDeg(posture.Ankle, posture.Hip) - 90, 0.012);
  const calf = between(knee, at('Ankle'), 0.3);
  const forearm = between(elbow, at('Wrist'), 0.25);
  return [
    capsule(shirt, spine(0.25, 0.05), 0.102, spine(0.8, 0.065), 0.115),
    capsule(shirt, spine(1.03, 0.04), 0.06, at('Shoulder'), 0.058),
    capsule(shirt, at('Shoulder'), 0.062, between(at('Shoulder'), elbow, 0.25), 0.055),
    capsule(SKIN, at('Shoulder'), 0.054, elbow, 0.039),
    capsule(SKIN, elbow, 0.039, forearm, 0.042),
    capsule(SKIN, forearm, 0.042, at('Wrist'), 0.026),
    capsule(SKIN, at('Wrist'), 0.03, at('Fingers'), 0.016),
    capsule(SHORTS, spine(0.02, 0.065), 0.112, spine(0.15, 0.05), 0.1),
    capsule(SHORTS, at('Hip'), 0.095, between(at('Hip'), knee, 0.45), 0.08),
    capsule(SKIN, at('Hip'), 0.088, knee, 0.053),
    capsule(SKIN, knee, 0.052, calf, 0.058),
    capsule(SKIN, calf, 0.058, at('Ankle'), 0.032),
    capsule(SHOE, at('Heel'), 0.042, at('Toes'), 0.029),
    capsule(SHOE, at('Ankle'), 0.038, at('Toes'), 0.029),
    capsule(SKIN, face(0.2, 0.005, 0.085), 0.02),
    capsule(EYE, face(0.222, 0.083, 0.042), 0.016),
    capsule(HAIR, face(0.222, 0.092, 0.046), 0.01),
    capsule(HAIR, face(0.246, 0.102, 0.022), 0.006, face(0.246, 0.078, 0.062)),
    capsule(LIPS, face(0.148, 0.105, 0), 0.009, face(0.149, 0.088, 0.034), 0.006),
  ];
}

/** The solids of a dressed body, in the posture's own metres. */
export function bodyCapsules(posture: Posture, shirt: Rgb): Capsule[] {
  const head = (up: number, forwards: number) => onHead(posture, up, forwards);
  return [
    ...halfBody(posture, 'left', shirt),
    ...halfBody(posture, 'right', shirt),
    capsule(SKIN, head(0.03, 0), 0.054, head(0.16, 0.01), 0.05),
    capsule(SKIN, head(0.22, 0.02), 0.086, head(0.15, 0.05), 0.055),
    capsule(HAIR, head(0.245, 0.008), 0.088, head(0.21, -0.02), 0.078),
    capsule(SKIN, head(0.22, 0.1), 0.01, head(0.186, 0.116), 0.016),
  ];
}
