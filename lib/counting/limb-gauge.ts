// A bent limb that points at the camera looks straight, so its angle is read in three ways:
//   flat:  the angle in the picture, true only from the side;
//   world: the model's own 3D guess, right from any direction but timid at both ends;
//   reach: how far the limb has shortened against its straight length, which gives the angle in
//          the limb's own plane, but is vague near straight and needs that length.
import type { Landmark, Landmarks } from '@/lib/pose/frame';
import type { Exercise } from '@/lib/exercises';
import { angleAt, angleAt3, angleOfSides, clamp, distance, mix } from './geometry';
import type { SideShare } from './profile';

/** A limb that looks this straight both ways shows its full length. */
const STRAIGHT_DEG = 130;
/** Reading a limb as longer is rarely a mistake; reading it as shorter may be a bend. */
const GROW_MS = 150;
const SHRINK_MS = 1000;
/** The length jitters by a few per cent, which near straight would be many degrees. */
const LENGTH_TOLERANCE = 0.97;

const median = (a: number, b: number, c: number) => clamp(c, Math.min(a, b), Math.max(a, b));

function worldAngle([root, hinge, tip]: Landmark[]): number | undefined {
  return root.world && hinge.world && tip.world && angleAt3(hinge.world, root.world, tip.world);
}

/** Estimates the working joint's true angle, frame by frame. NaN when the joints coincide. */
export function createLimbGauge(exercise: Exercise) {
  let straightLength = 0;

  return function measure(landmarks: Landmarks, shares: SideShare[], elapsedMs: number): number {
    let flatDeg = 0;
    let worldDeg = 0;
    let reach = 0;
    let length = 0;
    for (const { side, share } of shares) {
      const limb = exercise.limb.map((joint) => landmarks[`${side}${joint}`]);
      const [root, hinge, tip] = limb;
      const flat = angleAt(hinge, root, tip);
      flatDeg += share * flat;
      worldDeg += share * (worldAngle(limb) ?? flat);
      reach += share * distance(root, tip);
      length += share * (distance(root, hinge) + distance(hinge, tip));
    }
    if (!Number.isFinite(flatDeg + worldDeg + length)) return NaN;

    if (Math.min(flatDeg, worldDeg) > STRAIGHT_DEG) {
      const settleMs = length > straightLength ? GROW_MS : SHRINK_MS;
      const share = straightLength === 0 ? 1 : 1 - Math.exp(-elapsedMs / settleMs);
      straightLength = mix(straightLength, length, share);
    }

    // Foreshortening only ever shortens a limb, so it is at least as long as it looks.
    const extension = reach / Math.max(LENGTH_TOLERANCE * straightLength, length);
    const reachDeg = angleOfSides(0.5, 0.5, extension);
    const agreedDeg = median(flatDeg, worldDeg, reachDeg);
    // The more a limb is bent, the more exactly its reach tells the angle.
    const bendDeg = exercise.timidIn3D ? reachDeg : agreedDeg;
    const bend = Math.cos((bendDeg * Math.PI) / 360) ** 2;
    return mix(agreedDeg, reachDeg, bend);
  };
}
