import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { EXAMPLES, filmExample } from '@/scripts/train/examples';
import { seededBetween, thereAndBack } from '@/scripts/train/examples/example';
import { ALL_FOURS, DOG, PLANK } from '@/scripts/train/examples/pushup';
import { STAND } from '@/scripts/train/examples/squat';
import { alterLandmarks, countSet, turned } from '@/testing/counting';
import { bend, perform, pose, poseAt } from '@/testing/puppet';

const repOf = (exercise, pauseSec = 0, points = {}) => [
  ...bend(exercise, 175, 72, 1, points),
  [pauseSec, pose(points, poseAt(exercise, 72))],
  ...bend(exercise, 72, 175, 1, points),
];
const pushup = repOf('pushup');

/** Twelve performances that the recogniser was not fitted on, from any side and any way up. */
function performancesOf(example) {
  const between = seededBetween(2027);
  return Array.from({ length: 12 }, (_, i) => turned(filmExample(example, between), 90 * i));
}

const resultsOf = (example, ids) =>
  performancesOf(example)
    .flatMap((frames) => ids.flatMap((id) => countSet(id, frames).events))
    .filter(({ type }) => type !== 'ready');

describe.each(EXERCISE_IDS)('%s', (id) => {
  test.each(Object.entries(EXAMPLES[id].lookAlikes))('%s hardly ever counts', (_, example) => {
    const results = resultsOf(example, EXERCISE_IDS);
    expect(results.filter(({ type }) => type === 'rep').length).toBeLessThanOrEqual(1);
    expect(results.length).toBeLessThanOrEqual(3);
  });

  test.each(Object.entries(EXAMPLES[id].reps))('%s is no other exercise', (_, example) => {
    const others = EXERCISE_IDS.filter((other) => other !== id);
    expect(resultsOf(example, others)).toEqual([]);
  });
});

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

const ON_KNEES = [pose(onKnees, PLANK), repOf('pushup', 0, onKnees)];
/** With the hands on a bench, the feet are lower than they are. */
const onBench = { Hip: [0.02, 0.25], Knee: [-0.34, 0.05], Ankle: [-0.7, -0.15] };

test.each([
  ['squat', 'held for 8 s at the bottom', STAND, repOf('squat', 8)],
  ['squat', 'held for a minute', STAND, repOf('squat', 60)],
  ['squat', 'with the hands on a support', pose(HOLDING_ON, STAND), repOf('squat', 0, HOLDING_ON)],
  ['pushup', 'held for 8 s at the bottom', PLANK, repOf('pushup', 8)],
  ['pushup', 'on the knees', ...ON_KNEES],
  ['pushup', 'on an incline', pose(onBench, PLANK), repOf('pushup', 0, onBench)],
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
  const keys = [...pushup, [0.5, PLANK], [3, null], [0.4, poseAt('pushup', 50)], [0.8, PLANK]];
  for (const fps of [5, 10, 15, 30]) {
    for (let offsetSec = 0; offsetSec < 0.2; offsetSec += 0.01) {
      expect(countSet('pushup', perform(PLANK, keys, { fps, offsetSec })).reps).toBe(1);
    }
  }
});

test('a push-up on all fours counts', () => {
  const legs = { Knee: [-0.1, 0.06], Ankle: [-0.52, 0.1], Hip: [-0.1, 0.48] };
  expect(countSet('pushup', perform(pose(legs, PLANK), repOf('pushup', 0, legs))).reps).toBe(1);
});

test('a rep says whether it looked like kneeling', () => {
  const isKneeling = (...keys) => countSet('pushup', perform(...keys)).events.at(-1).kneeling;
  expect([isKneeling(...ON_KNEES), isKneeling(PLANK, pushup)]).toEqual([true, false]);
});

test('getting down and up shows no cue on the hips, and all fours is not a held plank', () => {
  const arms = { Elbow: [0.33, 0.3], Wrist: [0.36, 0.04] };
  const crouch = pose(
    { Knee: [0.22, 0.41], Hip: [-0.2, 0.5], Shoulder: [0.3, 0.58], ...arms },
    STAND,
  );
  const down = [
    [1.5, crouch],
    [1, ALL_FOURS],
    [2, ALL_FOURS],
    [1, PLANK],
  ];
  const up = [
    [1, DOG],
    [1, DOG],
    [1, crouch],
    [1.5, STAND],
  ];
  const { readings, reps } = countSet('pushup', perform(STAND, [...down, ...pushup, ...up]));
  expect(reps).toBe(1);
  expect(readings.filter(({ hipsOutOfLine }) => hipsOutOfLine)).toEqual([]);
  const held = (first) => countSet('pushup', perform(first, [[1, first]])).readings.at(-1).holding;
  expect([held(PLANK), held(ALL_FOURS)]).toEqual([true, false]);
});
