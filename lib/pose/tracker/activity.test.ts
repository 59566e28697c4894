import { loiter, perform, walk } from '@/scripts/figure/scenes';
import { createActivity, noteActivity } from './activity';

/** The figure's standing height in pixels. */
const SIZE = 400;

function activityOf([seconds, actor]) {
  const bodyAt = (tenths) => {
    const [figure, figureSec] = actor(tenths / 10);
    return { landmarks: figure.poseAt(figureSec).landmarks, size: SIZE };
  };
  const activity = createActivity(bodyAt(0));
  for (let tenths = 1; tenths <= 10 * seconds; tenths++) {
    noteActivity(activity, bodyAt(tenths - 1), bodyAt(tenths), 100, 100 * tenths);
  }
  return activity;
}

const oneRep = (choreography) => perform({ moves: [{ reps: 1 }], ...choreography });

test.each([
  ['a push-up', true, oneRep({ exercise: 'pushup' })],
  ['a squat', true, oneRep({ exercise: 'squat' })],
  ['a squat from the front', true, oneRep({ exercise: 'squat', facing: 'camera' })],
  ['half a squat', true, oneRep({ exercise: 'squat', bottomDeg: 125 })],
  ['swaying', false, loiter(5, { centreX: 0.5 })],
  ['walking', false, walk(3, { centreX: 0.1 }, { centreX: 0.9 })],
])('%s is activity: %s', (_, expected, act) => {
  expect(activityOf(act).activeAtMs > 0).toBe(expected);
});
