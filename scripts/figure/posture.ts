import type { ExerciseId } from '@/lib/model/exercise-id';
import type { LimbJoint, Point3, Side } from '@/lib/pose/frame';
import { apex, between, headingDeg, span, step } from './vector';

type BodyPoint = LimbJoint | 'Fingers' | 'Heel' | 'Toes';

/** A body seen from its side, in metres: x forwards, y up from the floor, z to its right. */
export type Posture = Record<BodyPoint, Point3> & {
  /** The heading from the neck to the crown. */
  headDeg: number;
};

export const SHIN = 0.42;
export const THIGH = 0.43;
export const TORSO = 0.5;
export const UPPER_ARM = 0.3;
export const FOREARM = 0.27;
const HAND = 0.15;

const HALF_WIDTH: Record<BodyPoint, number> = {
  Shoulder: 0.18,
  Elbow: 0.18,
  Wrist: 0.18,
  Fingers: 0.18,
  Hip: 0.1,
  Knee: 0.1,
  Ankle: 0.1,
  Heel: 0.1,
  Toes: 0.13,
};

export const onSide = (posture: Posture, side: Side, point: BodyPoint): Point3 => ({
  ...posture[point],
  z: side === 'right' ? HALF_WIDTH[point] : -HALF_WIDTH[point],
});

/** A point of the head, in metres above the shoulders and in front of the neck. */
export const onHead = (posture: Posture, up: number, forwards: number, right = 0): Point3 => ({
  ...step(step(posture.Shoulder, posture.headDeg, up), posture.headDeg - 90, forwards),
  z: right,
});

export const noseOf = (posture: Posture) => onHead(posture, 0.19, 0.125);

function pushup(elbowDeg: number, hipSagDeg: number): Posture {
  const Ankle = { x: -0.76, y: 0.19, z: 0 };
  const bodyLine = span(SHIN + THIGH, TORSO, 180 - Math.abs(hipSagDeg));
  // The hands lie a little behind the shoulders, as they do under a real chest.
  const Wrist = { x: Ankle.x + bodyLine - 0.13, y: 0.04, z: 0 };
  const Shoulder = apex(Ankle, Wrist, bodyLine, span(UPPER_ARM, FOREARM, elbowDeg), 1);
  const Hip = apex(Ankle, Shoulder, SHIN + THIGH, TORSO, -Math.sign(hipSagDeg));
  return {
    Shoulder,
    Elbow: apex(Wrist, Shoulder, FOREARM, UPPER_ARM, 1),
    Wrist,
    Fingers: step(Wrist, -8, HAND),
    Hip,
    Knee: between(Ankle, Hip, SHIN / (SHIN + THIGH)),
    Ankle,
    Heel: step(Ankle, 140, 0.06),
    Toes: step(Ankle, -80, 0.165),
    headDeg: headingDeg(Hip, Shoulder) + 8,
  };
}

function squat(kneeDeg: number): Posture {
  const bendDeg = 180 - kneeDeg;
  const Ankle = { x: -0.05, y: 0.09, z: 0 };
  // The shins tip forwards, the hips go back, and the torso leans to stay over the feet.
  const shinDeg = 90 - 0.36 * bendDeg;
  const Knee = step(Ankle, shinDeg, SHIN);
  const Hip = step(Knee, shinDeg + bendDeg, THIGH);
  const Shoulder = step(Hip, 90 - 0.4 * bendDeg, TORSO);
  const armDeg = Math.min(-5, -75 + 0.8 * bendDeg);
  const Elbow = step(Shoulder, armDeg, UPPER_ARM);
  const Wrist = step(Elbow, armDeg + 15, FOREARM);
  return {
    Shoulder,
    Elbow,
    Wrist,
    Fingers: step(Wrist, armDeg + 15, HAND),
    Hip,
    Knee,
    Ankle,
    Heel: step(Ankle, -125, 0.06),
    Toes: step(Ankle, -20, 0.18),
    headDeg: 88 - 0.15 * bendDeg,
  };
}

/** Each exercise's posture, given the angle of its measured joint. */
export const POSTURES: Record<ExerciseId, (angleDeg: number, hipSagDeg: number) => Posture> = {
  pushup,
  squat,
};
