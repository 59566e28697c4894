import { createFigure } from '@/scripts/figure/figure';
import { headSide, NO_SKELETON, skeletonPaths } from './skeleton-paths';

const poseOf = (choreography) =>
  createFigure({ exercise: 'pushup', moves: [{ holdSec: 1 }], ...choreography }).poseAt(0);

const dots = ({ joints }) =>
  [...joints.matchAll(/M(\S+) (\S+?)h/g)].map(([, x, y]) => [Number(x), Number(y)]);

function onlyWristAt(x, y, frame) {
  const unseen = Object.keys(poseOf().landmarks).map((joint) => [joint, { x, y, confidence: 0 }]);
  const landmarks = { ...Object.fromEntries(unseen), leftWrist: { x, y, confidence: 0.5 } };
  return { ...frame, landmarks };
}

test.each([
  ['a wide picture in a tall box', { width: 640, height: 480 }, [320, 600], [50, 205]],
  ['the same, mirrored', { width: 640, height: 480, flipX: true }, [320, 600], [270, 205]],
  ['a tall picture in a wide box', { width: 480, height: 640 }, [600, 320], [230, 25]],
  ['the same, mirrored', { width: 480, height: 640, flipX: true }, [600, 320], [370, 25]],
])('a joint lands on its pixel for %s', (_, frame, [width, height], expected) => {
  const paths = skeletonPaths(onlyWristAt(100, 50, frame), { width, height });
  expect(dots(paths)).toEqual([expected]);
  expect(paths.bones).toBe(NO_SKELETON.bones);
});

test('only what is tracked is drawn', () => {
  const box = { width: 640, height: 480 };
  expect(dots(skeletonPaths(poseOf(), box))).toHaveLength(12);
  expect(dots(skeletonPaths(poseOf({ centreX: 0.25 }), box))).toHaveLength(10);
  expect(skeletonPaths(onlyWristAt(NaN, 5, box), box)).toEqual(NO_SKELETON);
  expect(skeletonPaths({ ...box, landmarks: null }, box)).toEqual(NO_SKELETON);
});

test('the side of the head is the one that the preview shows', () => {
  expect(headSide(poseOf({ facing: 'right' }))).toBe(1);
  expect(headSide(poseOf({ facing: 'left' }))).toBe(-1);
  expect(headSide({ ...poseOf({ facing: 'right' }), flipX: true })).toBe(-1);
  expect(headSide(poseOf({ exercise: 'squat' }))).toBe(0);
});
