import { alterLandmarks, countSet, turned } from '@/testing/counting';
import { bend, perform, pose, poseAt } from '@/testing/puppet';

const STAND = poseAt('squat', 175);
const PLANK = poseAt('pushup', 175);
const LYING = poseAt('pushup', 50);
const squat = (pauseSec = 0, points = {}) => [
  ...bend('squat', 175, 75, 1, points),
  [pauseSec, pose(points, poseAt('squat', 75))],
  ...bend('squat', 75, 175, 1, points),
];
const pushup = [...bend('pushup', 175, 70), ...bend('pushup', 70, 175)];
const thereAndBack = (start, ...keys) => {
  const back = keys.map(([seconds], index) => [seconds, keys[index - 1]?.[1] ?? start]).reverse();
  return [start, [...keys, ...back]];
};

const upright = (x, y) => ({
  Hip: [x, y],
  Shoulder: [x + 0.03, y + 0.5],
  Elbow: [x + 0.03, y + 0.2],
  Wrist: [x + 0.2, y + 0.02],
});
const SPLIT = pose({
  ...upright(-0.05, 0.84),
  leftKnee: [0.2, 0.5],
  leftAnkle: [0.35, 0.1],
  rightKnee: [-0.2, 0.44],
  rightAnkle: [-0.45, 0.12],
});
const SPLIT_LOW = pose(
  { ...upright(-0.08, 0.52), leftKnee: [0.35, 0.52], rightKnee: [-0.05, 0.1] },
  SPLIT,
);
const REVERSE_LUNGE = pose(
  {
    ...upright(-0.45, 0.52),
    leftKnee: [-0.03, 0.51],
    rightKnee: [-0.45, 0.1],
    rightAnkle: [-0.86, 0.15],
  },
  STAND,
);
const WIDE = pose({
  ...upright(-0.05, 0.82),
  leftKnee: [-0.05, 0.46, -0.3],
  rightKnee: [-0.05, 0.46, 0.3],
  leftAnkle: [-0.05, 0.09, -0.5],
  rightAnkle: [-0.05, 0.09, 0.5],
});
const SIDE_LUNGE = pose(
  {
    ...upright(-0.25, 0.5),
    leftHip: [-0.25, 0.5, 0.2],
    rightHip: [-0.25, 0.5, 0.4],
    leftKnee: [-0.15, 0.3, -0.15],
    rightKnee: [0.12, 0.47, 0.5],
  },
  WIDE,
);
const CROUCH = pose(
  {
    Knee: [0.22, 0.41],
    Hip: [-0.2, 0.5],
    Shoulder: [0.3, 0.58],
    Elbow: [0.33, 0.3],
    Wrist: [0.36, 0.04],
  },
  STAND,
);
const SPRAWL = pose(
  { Ankle: [-0.9, 0.19], Knee: [-0.5, 0.32], Hip: [-0.1, 0.45], Shoulder: [0.36, 0.61] },
  CROUCH,
);
const KNEELING = pose({ ...upright(0.35, 0.5), Knee: [0.37, 0.07] }, STAND);
const SEATED = pose({ ...upright(-0.45, 0.5), Knee: [-0.02, 0.51] }, STAND);

const LEANING = pose({ Shoulder: [-0.08, 0.84], Elbow: [0, 0.6], Wrist: [0.1, 0.55] }, SEATED);
const sit = (seconds) => thereAndBack(STAND, [1, LEANING], [0.5, SEATED], [seconds / 2, SEATED]);

const ON_ELBOWS = pose(
  { Elbow: [0.2, 0.05], Shoulder: [0.25, 0.35], Hip: [-0.2, 0.3], Knee: [-0.5, 0.24] },
  PLANK,
);
const DOG = pose(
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
const ALL_FOURS = pose(
  { Knee: [-0.2, 0.06], Ankle: [-0.62, 0.1], Hip: [-0.08, 0.48], Shoulder: [0.4, 0.6] },
  PLANK,
);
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
const DIP_TOP = pose({
  Wrist: [0, 0.45],
  Elbow: [0.02, 0.72],
  Shoulder: [0.06, 1.02],
  Hip: [0.2, 0.53],
  Knee: [0.62, 0.5],
  Ankle: [0.75, 0.1],
});
const DIP_LOW = pose({ Elbow: [-0.14, 0.68], Shoulder: [0.16, 0.72], Hip: [0.22, 0.23] }, DIP_TOP);
const WALL = pose({
  Ankle: [-0.5, 0.09],
  Knee: [-0.43, 0.5],
  Hip: [-0.36, 0.92],
  Shoulder: [-0.27, 1.41],
  Elbow: [0.03, 1.39],
  Wrist: [0.3, 1.38],
});
const WALL_IN = pose(
  { Knee: [-0.34, 0.48], Hip: [-0.18, 0.88], Shoulder: [0, 1.34], Elbow: [0.17, 1.13] },
  WALL,
);

const ANY_WAY = [0, 90, 270];

describe.each([
  ['squat', 'a split lunge', [0, 45, 90], thereAndBack(SPLIT, [1, SPLIT_LOW])],
  ['squat', 'a reverse lunge', [0, 45, 90], thereAndBack(STAND, [1, REVERSE_LUNGE])],
  ['squat', 'a side lunge', [45, 90], thereAndBack(WIDE, [1, SIDE_LUNGE])],
  ['squat', 'a burpee', [0, 45, 90], thereAndBack(STAND, [0.6, CROUCH], [0.4, SPRAWL])],
  ['squat', 'getting down and up', [0, 45, 90], thereAndBack(STAND, [1.5, CROUCH], [1, CROUCH])],
  [
    'squat',
    'kneeling and getting up',
    [0, 45, 90],
    thereAndBack(STAND, [1, poseAt('squat', 90)], [0.5, KNEELING], [1, KNEELING]),
  ],
  ['squat', 'a short sit on a chair', [0, 45, 90], sit(2)],
  ['squat', 'a long sit on a chair', [0, 45, 90], sit(7)],
  ['squat', 'a push-up', [0, 45, 90], [PLANK, pushup]],
  ['pushup', 'a squat', [0, 45, 90], [STAND, squat()]],
  [
    'pushup',
    'a plank on the elbows',
    [0, 45],
    thereAndBack(PLANK, [1, ON_ELBOWS], [0.5, ON_ELBOWS]),
  ],
  ['pushup', 'a downward dog onto the forearms', [0], thereAndBack(DOG, [1, DOLPHIN])],
  [
    'pushup',
    'a flow through upward dog',
    [0],
    [PLANK, [...bend('pushup', 175, 70), [1, UPWARD_DOG], [2, UPWARD_DOG], [1.5, DOG]]],
  ],
  ['pushup', 'a sit-up', [0, 45], thereAndBack(SUPINE, [1, SAT_UP])],
  ['pushup', 'a bench dip', [0, 45, 90], thereAndBack(DIP_TOP, [1, DIP_LOW])],
  [
    'pushup',
    'failing and getting up on all fours',
    [0, 45, 90],
    [PLANK, [...bend('pushup', 175, 50), [1.5, LYING], [1.5, ALL_FOURS]]],
  ],
  [
    'pushup',
    'resting flat and getting up by the knees',
    [0, 45],
    [PLANK, [...bend('pushup', 175, 50), [4, LYING], [1, KNEE_PLANK], [1, ALL_FOURS]]],
  ],
])('as a %s, %s', (exercise, _name, yaws, [first, keys]) => {
  test.each(yaws)('is nothing at a yaw of %d°, however the phone lies', (yawDeg) => {
    for (const degrees of ANY_WAY) {
      const frames = turned(perform(first, keys, { yawDeg }), degrees);
      expect(countSet(exercise, frames)).toMatchObject({ reps: 0, partials: [] });
    }
  });
});

test('a push-up against a wall is nothing, with the feet in view or not', () => {
  const frames = perform(...thereAndBack(WALL, [1, WALL_IN]));
  const feetOut = frames.map((frame) =>
    alterLandmarks(frame, (_, joint) => (/Ankle/.test(joint) ? { confidence: 0.1 } : {})),
  );
  expect(countSet('pushup', frames)).toMatchObject({ reps: 0, partials: [] });
  expect(countSet('pushup', feetOut)).toMatchObject({ reps: 0, partials: [] });
});

const HOLDING_ON = { Wrist: [0.55, 1], Elbow: [0.3, 1.05] };
const onKnees = { Knee: [-0.32, 0.06], Ankle: [-0.6, 0.35], Hip: [0.04, 0.2] };

test.each([
  ['squat', 'with a 5 s pause at the bottom', STAND, squat(5)],
  ['squat', 'with the hands on a support', pose(HOLDING_ON, STAND), squat(0, HOLDING_ON)],
  [
    'pushup',
    'with a 3 s pause at the bottom',
    PLANK,
    [...bend('pushup', 175, 70), [3, poseAt('pushup', 70)], ...bend('pushup', 70, 175)],
  ],
  [
    'pushup',
    'on the knees',
    pose(onKnees, PLANK),
    [...bend('pushup', 175, 70, 1, onKnees), ...bend('pushup', 70, 175, 1, onKnees)],
  ],
  ['pushup', 'that runs straight into getting up', PLANK, [...pushup, [0.8, ALL_FOURS]]],
])('a %s %s counts from any side, however the phone lies', (exercise, _name, first, keys) => {
  for (const yawDeg of [0, 45, 90, 180]) {
    for (const degrees of ANY_WAY) {
      const frames = turned(perform(first, keys, { yawDeg }), degrees);
      expect([yawDeg, degrees, countSet(exercise, frames).reps]).toEqual([yawDeg, degrees, 1]);
    }
  }
});

test('walking back in and getting into a plank adds no rep, whichever frames arrive', () => {
  // Half seen, a person who is getting down passes for someone at the bottom of a push-up.
  const keys = [...pushup, [0.5, PLANK], [3, null], [0.4, LYING], [0.8, PLANK]];
  for (const fps of [5, 10, 15, 30]) {
    for (let offsetSec = 0; offsetSec < 0.2; offsetSec += 0.01) {
      expect(countSet('pushup', perform(PLANK, keys, { fps, offsetSec })).reps).toBe(1);
    }
  }
});

test('a push-up with folded hips counts only when the arms are plainly seen', () => {
  const legs = { Knee: [-0.1, 0.06], Ankle: [-0.52, 0.1], Hip: [-0.1, 0.48] };
  const keys = [...bend('pushup', 175, 70, 1, legs), ...bend('pushup', 70, 175, 1, legs)];
  const frames = perform(pose(legs, PLANK), keys);
  const guessed = frames.map((frame) => alterLandmarks(frame, () => ({ visibility: 0.2 })));
  expect(countSet('pushup', frames).reps).toBe(1);
  expect(countSet('pushup', guessed)).toMatchObject({ reps: 0, partials: [] });
});

test('getting down and up shows no cue on the hips, and all fours is not a held plank', () => {
  const down = [
    [1.5, CROUCH],
    [1, ALL_FOURS],
    [2, ALL_FOURS],
    [1, PLANK],
  ];
  const up = [
    [1, DOG],
    [1, DOG],
    [1, CROUCH],
    [1.5, STAND],
  ];
  const { readings, reps } = countSet('pushup', perform(STAND, [...down, ...pushup, ...up]));
  expect(reps).toBe(1);
  expect(readings.filter(({ hipsOutOfLine }) => hipsOutOfLine)).toEqual([]);
  const held = (first) => countSet('pushup', perform(first, [[1, first]])).readings.at(-1).holding;
  expect([held(PLANK), held(ALL_FOURS)]).toEqual([true, false]);
});
