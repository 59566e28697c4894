import { EXERCISES } from '@/lib/exercises';
import { bend, perform, pose, poseAt } from '@/testing/puppet';
import { createRepCounter } from '../counter';
import { TUNING } from '../tuning';
import { featuresOf } from './features';
import networks from './networks.json';
import { createRecogniser } from './recogniser';

const { squat } = EXERCISES;

function movementOf(holdSec, points = {}) {
  const hold = [holdSec, pose(points, poseAt('squat', 80))];
  const keys = [...bend('squat', 175, 80, 1, points), hold, ...bend('squat', 80, 175, 1, points)];
  const movements = [];
  const counter = createRepCounter(squat, () => (movement) => movements.push(movement) > 0);
  perform(pose(points, poseAt('squat', 175)), keys).forEach((frame) => counter.read(frame));
  return movements[0];
}

/** A recogniser whose network gives each movement the score that comes with it. */
function scriptedRecogniser() {
  const network = { ...networks.squat, units: [] };
  const recognise = createRecogniser(squat, network);
  return (movement, score) => ((network.bias = score), recognise(movement));
}

const [DOUBTFUL, LIKELY, SURE] = [-1, 1, 10].map((margin) => TUNING.minScore + margin);
const REP = movementOf(0);

test('the networks were fitted on the features of today', () => {
  for (const { means } of Object.values(networks))
    expect(featuresOf(REP, squat)).toHaveLength(means.length);
});

test('a doubtful movement counts only after a sure rep that was like it', () => {
  const recognise = scriptedRecogniser();
  const answers = [DOUBTFUL, LIKELY, DOUBTFUL, SURE, DOUBTFUL].map((score) =>
    recognise(REP, score),
  );
  expect(answers).toEqual([false, true, false, true, true]);
  expect(recognise(movementOf(0, { Elbow: [0, 1.7], Wrist: [0, 2] }), DOUBTFUL)).toBe(false);
  expect(recognise(REP, -SURE)).toBe(false);
});

test('a movement that pauses at the bottom must be a sure rep', () => {
  const held = movementOf(2);
  expect([LIKELY, SURE].map((score) => scriptedRecogniser()(held, score))).toEqual([false, true]);
});
