import type { Point3 } from '@/lib/pose/frame';
import { FOREARM, SHIN, THIGH, TORSO, UPPER_ARM } from '@/scripts/figure/posture';
import { apex, radians, step } from '@/scripts/figure/vector';
import { mapPose, pose, poseAt, sweep, type Key, type Points, type Pose } from '@/testing/puppet';
import { flat, poseOf, thereAndBack, type Between, type Example, type Examples } from './example';

const ANKLE = { x: -0.05, y: 0.09, z: 0 };

/** A torso with its arms held in one of many ways, which then say nothing of the movement. */
function upperBodyOf(between: Between) {
  const [armDeg, elbowBendDeg] = [between(-90, 10), between(0, 130)];
  return (Hip: Point3, leanDeg: number, raised: number): Points => {
    const Shoulder = step(Hip, 90 - leanDeg, TORSO);
    const headingDeg = -85 + raised * (armDeg + 85);
    const Elbow = step(Shoulder, headingDeg, UPPER_ARM);
    const Wrist = step(Elbow, headingDeg + raised * elbowBendDeg, FOREARM);
    return { Hip: flat(Hip), Shoulder: flat(Shoulder), Elbow: flat(Elbow), Wrist: flat(Wrist) };
  };
}

/** One person's way of squatting: their pose at any angle of the knee. */
function styleOf(between: Between) {
  const upperBody = upperBodyOf(between);
  const [shinShare, splay, raised] = [between(0.28, 0.42), radians(between(0, 35)), between(0, 2)];
  // The further back the hips go, the more the torso leans to stay over the feet.
  const leanShare = 0.75 - shinShare + between(-0.12, 0.1);
  const stance = between(0.1, 0.25);
  return (kneeDeg: number): Pose => {
    const bendDeg = 180 - kneeDeg;
    const Knee = step(ANKLE, 90 - shinShare * bendDeg, SHIN);
    const Hip = step(Knee, 90 + (1 - shinShare) * bendDeg, THIGH);
    const kneeOut = (0.1 + stance) / 2 + Math.sin(splay) * (Knee.x - Hip.x);
    Hip.x = Knee.x - Math.cos(splay) * (Knee.x - Hip.x);
    return pose({
      ...upperBody(Hip, leanShare * bendDeg, raised > 1 ? 1 : bendDeg / 110),
      leftKnee: [...flat(Knee), -kneeOut],
      rightKnee: [...flat(Knee), kneeOut],
      leftAnkle: [...flat(ANKLE), -stance],
      rightAnkle: [...flat(ANKLE), stance],
    });
  };
}

function repOf(between: Between, holdSec = 0): ReturnType<Example> {
  const at = styleOf(between);
  const [topDeg, bottomDeg] = [between(148, 178), between(50, holdSec ? 100 : 135)];
  return thereAndBack(at(topDeg), ...sweep(at, topDeg, bottomDeg, between(0.45, 1.8)), [
    holdSec / 2,
    at(bottomDeg),
  ]);
}

/** The feet come towards the hips, as in knee tucks, and do not carry the body. */
function tuckOf(between: Between): ReturnType<Example> {
  const [first, keys] = repOf(between);
  const share = between(0.8, 1);
  const lifted = (body: Pose) =>
    mapPose(body, ([x, y, z]) => [x, y + share * (first.leftHip[1] - body.leftHip[1]), z]);
  return [first, keys.map(([seconds, body]) => [seconds, body && lifted(body)])];
}

/** The left foot stays, and the right one is or goes `stride` behind it. */
function lungeOf(between: Between, split: boolean): ReturnType<Example> {
  const upperBody = upperBodyOf(between);
  const [stride, leanDeg, raised] = [between(0.6, 0.9), between(0, 25), between(0, 1)];
  const at = (behind: number, hipHeight: number) => {
    const back = { x: ANKLE.x - behind, y: 0.09 + 0.08 * behind, z: 0 };
    const Hip = { x: ANKLE.x - 0.45 * behind, y: hipHeight, z: 0 };
    return pose({
      ...upperBody(Hip, leanDeg * (1.4 - 1.5 * hipHeight), raised),
      leftAnkle: flat(ANKLE),
      rightAnkle: flat(back),
      leftKnee: flat(apex(ANKLE, Hip, SHIN, THIGH, -1)),
      rightKnee: flat(apex(back, Hip, SHIN, THIGH, -1)),
    });
  };
  const top = split ? at(stride, 0.88 - 0.03 * stride) : at(0, 0.938);
  return thereAndBack(top, [between(0.6, 1.5), at(stride, between(0.48, 0.62))]);
}

export const STAND = poseAt('squat', 175);
const standingAt = (x: number, y: number): Points => ({
  Hip: [x, y],
  Shoulder: [x + 0.03, y + 0.5],
  Elbow: [x + 0.03, y + 0.2],
  Wrist: [x + 0.2, y + 0.02],
});
const WIDE = pose({
  ...standingAt(-0.05, 0.82),
  leftKnee: [-0.05, 0.46, -0.3],
  rightKnee: [-0.05, 0.46, 0.3],
  leftAnkle: [-0.05, 0.09, -0.5],
  rightAnkle: [-0.05, 0.09, 0.5],
});
const SIDE_LUNGE = pose(
  {
    leftShoulder: [0, 0.94, 0.12],
    rightShoulder: [0, 0.94, 0.48],
    leftElbow: [0.05, 0.65, 0.12],
    rightElbow: [0.05, 0.65, 0.48],
    Wrist: [0.25, 0.7, 0.3],
    leftHip: [-0.25, 0.5, 0.2],
    rightHip: [-0.25, 0.5, 0.4],
    leftKnee: [-0.15, 0.3, -0.15],
    rightKnee: [0.12, 0.47, 0.5],
  },
  WIDE,
);

/** Down on the haunches, with the hands on the floor. */
function crouchOf(between: Between): Pose {
  const Knee = step(ANKLE, between(35, 65), SHIN);
  const Hip = step(Knee, between(150, 185), THIGH);
  const Shoulder = step(Hip, Math.asin((between(0.52, 0.62) - Hip.y) / TORSO) / radians(1), TORSO);
  const Wrist = { x: Shoulder.x + between(-0.1, 0.12), y: 0.05, z: 0 };
  const Elbow = apex(Shoulder, Wrist, UPPER_ARM, FOREARM, -1);
  return poseOf({ Knee, Hip, Shoulder, Elbow, Wrist }, STAND);
}

/** The feet jump back into a plank, and forwards again. */
function burpeeOf(between: Between): ReturnType<Example> {
  const crouch = crouchOf(between);
  const [x] = crouch.leftWrist;
  const plank = pose(
    {
      Ankle: [x - 1.24, 0.19],
      Knee: [x - 0.85, 0.32],
      Hip: [x - 0.46, between(0.35, 0.6)],
      Shoulder: [x, 0.61],
      Elbow: [x - 0.02, 0.32],
    },
    crouch,
  );
  const holdSec = between(0, 0.4);
  return thereAndBack(
    STAND,
    [between(0.4, 1), crouch],
    [between(0.3, 0.7), plank],
    [holdSec, plank],
  );
}

/** Hops that land on soft knees, with the feet apart and together in turn. */
function jumpingJacksOf(between: Between): ReturnType<Example> {
  const [kneeDeg, halfSec, stance] = [between(135, 160), between(0.2, 0.3), between(0.3, 0.45)];
  const at = (angleDeg: number, lift: number, open: number) =>
    mapPose(poseAt('squat', angleDeg), ([x, y, z], joint) => {
      const out = Math.sign(z) * open;
      if (/Knee|Ankle/.test(joint)) return [x, y + lift, z + out * (stance - 0.1) * (1 - y)];
      const reach = /Wrist/.test(joint) ? 0.55 : /Elbow/.test(joint) ? 0.3 : 0;
      if (reach === 0) return [x, y + lift, z];
      const armRad = radians(10 + 150 * open);
      return [
        -0.05,
        1.4 + lift - reach * Math.cos(armRad),
        z + Math.sign(z) * reach * Math.sin(armRad),
      ];
    });
  const inAir: Key = [halfSec, at(175, 0.06, 0.5)];
  const jack: Key[] = [inAir, [halfSec, at(kneeDeg, 0, 1)], inAir, [halfSec, at(kneeDeg, 0, 0)]];
  return [at(175, 0, 0), [...jack, ...jack, [halfSec, at(175, 0, 0)]]];
}

const KNEELING = pose({ ...standingAt(0.35, 0.5), Knee: [0.37, 0.07] }, STAND);

/** Leans forwards to sit down, settles back with the hands on the thighs, and gets up again. */
function sitOf(between: Between, seconds: number): ReturnType<Example> {
  const Knee = step(ANKLE, between(78, 98), SHIN);
  const Hip = step(Knee, between(165, 185), THIGH);
  const at = (leanDeg: number) => {
    const Shoulder = step(Hip, 90 - leanDeg, TORSO);
    const Wrist = { x: Knee.x - 0.12, y: Knee.y + 0.1, z: 0 };
    const Elbow = apex(Shoulder, Wrist, UPPER_ARM, FOREARM, -1);
    return poseOf({ Hip, Knee, Shoulder, Elbow, Wrist }, STAND);
  };
  const seated = at(between(-12, 25));
  return thereAndBack(
    STAND,
    [between(0.7, 1.4), at(between(30, 45))],
    [between(0.4, 0.8), seated],
    [seconds / 2, seated],
  );
}

/** Walks up and turns round, before the movement. */
function walkingUp(between: Between, [first, keys]: ReturnType<Example>): ReturnType<Example> {
  const at = (ahead: number, turnDeg: number) => {
    const [cos, sin] = [Math.cos(radians(turnDeg)), Math.sin(radians(turnDeg))];
    return mapPose(first, ([x, y, z]) => [ahead + x * cos - z * sin, y, x * sin + z * cos]);
  };
  const turnSec = between(0.3, 0.6);
  const turn = [120, 60, 0].map((deg): Key => [turnSec, at(deg / 600, deg)]);
  const arrive: Key[] = [[1, at(0.3, 180)], ...turn, [between(0, 1), first]];
  return [at(1.1, 180), [...arrive, ...keys]];
}

export const squatExamples: Examples = {
  reps: {
    plain: (between) => repOf(between),
    'after walking up': (between) => walkingUp(between, repOf(between)),
    'held at the bottom': (between) => repOf(between, between(1, 10)),
  },
  lookAlikes: {
    'a split lunge': (between) => lungeOf(between, true),
    'a reverse lunge': (between) => lungeOf(between, false),
    'a side lunge': (between) => thereAndBack(WIDE, [between(0.7, 1.5), SIDE_LUNGE]),
    'a burpee': burpeeOf,
    'a knee tuck': tuckOf,
    'jumping jacks': jumpingJacksOf,
    'getting down and up': (between) => {
      const crouch = crouchOf(between);
      return thereAndBack(STAND, [between(0.8, 2), crouch], [between(0.1, 2), crouch]);
    },
    'kneeling and getting up': (between) =>
      thereAndBack(STAND, [1, poseAt('squat', 90)], [0.5, KNEELING], [between(0.5, 3), KNEELING]),
    'a short sit on a chair': (between) => sitOf(between, between(1, 3)),
    'walking up to a chair': (between) => walkingUp(between, sitOf(between, between(0.3, 3))),
    'a long sit on a chair': (between) => sitOf(between, between(3, 12)),
  },
};
