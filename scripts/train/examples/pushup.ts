import { FOREARM, SHIN, THIGH, TORSO, UPPER_ARM } from '@/scripts/figure/posture';
import { apex, between as along, radians, span, step } from '@/scripts/figure/vector';
import { pose, poseAt, sweep, type Pose } from '@/testing/puppet';
import { flat, thereAndBack, type Between, type Example, type Examples } from './example';

/** One person's way of doing push-ups: their pose at any angle of the elbow. */
function styleOf(between: Between, { kneeling = false, handHeight = 0.04 } = {}) {
  const pivot = { x: 0, y: kneeling ? 0.06 : 0.16, z: 0 };
  const legs = kneeling ? THIGH : THIGH + SHIN;
  const bodyLine = span(legs, TORSO, 180 - between(0, kneeling ? 45 : 25));
  const armDeg = between(68, 82) + 18 * handHeight;
  const handsAway = span(bodyLine, UPPER_ARM + FOREARM, armDeg);
  const Wrist = { x: Math.sqrt(handsAway ** 2 - (handHeight - pivot.y) ** 2), y: handHeight, z: 0 };
  const [shinDeg, flare, hipTurn] = [between(110, 175), radians(between(0, 65)), between(-2, 1)];

  return (elbowDeg: number): Pose => {
    const Shoulder = apex(pivot, Wrist, bodyLine, span(UPPER_ARM, FOREARM, elbowDeg), 1);
    const Hip = apex(pivot, Shoulder, legs, TORSO, kneeling || hipTurn < 0 ? 1 : -1);
    const tucked = apex(Wrist, Shoulder, FOREARM, UPPER_ARM, 1);
    const onAxis = along(Wrist, Shoulder, FOREARM / (FOREARM + UPPER_ARM));
    const elbow = flat(along(onAxis, tucked, Math.cos(flare)));
    const out = 0.18 + Math.sin(flare) * Math.hypot(tucked.x - onAxis.x, tucked.y - onAxis.y);
    return pose({
      Shoulder: flat(Shoulder),
      leftElbow: [...elbow, -out],
      rightElbow: [...elbow, out],
      Wrist: flat(Wrist),
      Hip: flat(Hip),
      Knee: flat(kneeling ? pivot : along(pivot, Hip, SHIN / legs)),
      Ankle: flat(kneeling ? step(pivot, shinDeg, SHIN) : pivot),
    });
  };
}

function repOf(between: Between, at: (deg: number) => Pose, holdSec = 0): ReturnType<Example> {
  const [topDeg, bottomDeg] = [between(140, 178), holdSec ? between(68, 90) : between(50, 130)];
  return thereAndBack(at(topDeg), ...sweep(at, topDeg, bottomDeg, between(0.35, 1.6)), [
    holdSec / 2,
    at(bottomDeg),
  ]);
}

export const PLANK = poseAt('pushup', 175);
const LYING = pose({ Hip: [0.04, 0.11], Knee: [-0.38, 0.08] }, poseAt('pushup', 40));
export const ALL_FOURS = pose(
  { Knee: [-0.2, 0.06], Ankle: [-0.62, 0.1], Hip: [-0.08, 0.48], Shoulder: [0.4, 0.6] },
  PLANK,
);
export const DOG = pose(
  {
    Ankle: [-0.76, 0.12],
    Knee: [-0.58, 0.5],
    Hip: [-0.3, 0.85],
    Shoulder: [0.12, 0.5],
    Elbow: [0.29, 0.26],
  },
  PLANK,
);
const DOLPHIN = pose({ Hip: [-0.4, 0.75], Shoulder: [0.08, 0.25], Elbow: [0.2, 0.05] }, DOG);
const UPWARD_DOG = pose({ Hip: [0.08, 0.03], Knee: [-0.35, 0.06], Ankle: [-0.76, 0.08] }, PLANK);
const KNEE_PLANK = pose({ Knee: [-0.32, 0.06], Ankle: [-0.74, 0.12], Hip: [0.04, 0.3] }, PLANK);
const SUPINE = pose({
  Ankle: [0.6, 0.08],
  Knee: [0.32, 0.38],
  Hip: [0, 0.1],
  Shoulder: [-0.5, 0.1],
  Elbow: [-0.3, 0.3],
  Wrist: [-0.55, 0.2],
});
const SAT_UP = pose({ Shoulder: [0, 0.6], Elbow: [0.28, 0.5], Wrist: [0.05, 0.65] }, SUPINE);

/** Dips off a seat, with the legs anywhere from bent to straight. */
function dipsOf(between: Between) {
  const Wrist = { x: 0, y: between(0.4, 0.55), z: 0 };
  const Ankle = { x: between(0.65, 0.88), y: 0.1, z: 0 };
  const [armDeg, torsoDeg] = [between(72, 90), between(-90, -65)];
  return (elbowDeg: number): Pose => {
    const Shoulder = step(Wrist, armDeg, span(UPPER_ARM, FOREARM, elbowDeg));
    const Hip = step(Shoulder, torsoDeg, TORSO);
    return pose({
      Shoulder: flat(Shoulder),
      Elbow: flat(apex(Wrist, Shoulder, FOREARM, UPPER_ARM, 1)),
      Wrist: flat(Wrist),
      Hip: flat(Hip),
      Knee: flat(apex(Hip, Ankle, THIGH, SHIN, 1)),
      Ankle: flat(Ankle),
    });
  };
}

/** Onto one forearm and then the other, and up again. */
function plankToElbowsOf(between: Between): ReturnType<Example> {
  const plank = styleOf(between)(175);
  const [handX] = plank.leftWrist;
  const elbowX = handX - between(0, 0.22);
  const Shoulder = [elbowX + between(-0.08, 0.08), 0.35];
  const sunk = (share: number) =>
    along({ x: 0, y: 0.16, z: 0 }, { x: Shoulder[0], y: 0.35, z: 0 }, share);
  const [Elbow, Wrist] = [
    [elbowX, 0.05],
    [elbowX + FOREARM, 0.04],
  ];
  const down = pose(
    { Shoulder, Elbow, Wrist, Hip: flat(sunk(0.63)), Knee: flat(sunk(0.31)) },
    plank,
  );
  const halfWay = pose(
    {
      rightShoulder: [Shoulder[0], 0.48],
      rightElbow: [handX - 0.15, 0.26],
      rightWrist: plank.rightWrist,
    },
    down,
  );
  return thereAndBack(
    plank,
    [between(0.4, 0.9), halfWay],
    [between(0.3, 0.7), down],
    [between(0, 1.7) ** 3, down],
  );
}

export const pushupExamples: Examples = {
  reps: {
    full: (between) => repOf(between, styleOf(between)),
    'on the knees': (between) => repOf(between, styleOf(between, { kneeling: true })),
    'on an incline': (between) =>
      repOf(between, styleOf(between, { handHeight: between(0.2, 0.75) })),
    'held at the bottom': (between) => repOf(between, styleOf(between), between(1, 10)),
    'held on the knees': (between) =>
      repOf(between, styleOf(between, { kneeling: true }), between(1, 10)),
    'held with tucked elbows': (between) =>
      repOf(between, (elbowDeg) => poseAt('pushup', elbowDeg), between(0.1, 2) ** 3),
  },
  lookAlikes: {
    'a dip': (between) => repOf(between, dipsOf(between)),
    'a sit-up': (between) => thereAndBack(SUPINE, [between(0.6, 1.5), SAT_UP]),
    'a plank on the elbows': plankToElbowsOf,
    'a downward dog onto the forearms': (between) => thereAndBack(DOG, [between(0.7, 2), DOLPHIN]),
    'a flow through upward dog': (between) => [
      PLANK,
      [
        [between(0.8, 2), poseAt('pushup', 70)],
        [1, UPWARD_DOG],
        [between(1, 3), UPWARD_DOG],
        [1.5, DOG],
      ],
    ],
    'lying down for a rest': (between) =>
      thereAndBack(PLANK, [between(0.8, 2), LYING], [between(2.5, 6), LYING]),
    'failing and getting up on all fours': (between) => [
      PLANK,
      [
        [between(0.6, 1.5), LYING],
        [between(1, 3), LYING],
        [between(1, 2), ALL_FOURS],
      ],
    ],
    'resting flat and getting up by the knees': (between) => [
      PLANK,
      [
        [between(0.6, 1.5), LYING],
        [between(3, 8), LYING],
        [1, KNEE_PLANK],
        [1, ALL_FOURS],
      ],
    ],
  },
};
