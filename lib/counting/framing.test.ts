import { createFigure } from '@/scripts/figure/figure';
import { alterLandmarks } from '@/testing/counting';
import { EXERCISES } from '@/lib/exercises';
import { framingProblem } from './framing';

function problemWith(exercise, joints, confidence, extra = {}) {
  const frame = alterLandmarks(
    createFigure({ exercise, moves: [{ holdSec: 1 }] }).poseAt(0),
    (_, joint) => (joints.test(joint) ? { confidence } : {}),
  );
  return framingProblem({ ...frame, ...extra }, EXERCISES[exercise]);
}

test.each([
  ['pushup', 'Shoulder', 'bodyOut'],
  ['pushup', 'Elbow', 'bodyOut'],
  ['pushup', 'Wrist', 'handsOut'],
  ['pushup', 'Hip', 'bodyOut'],
  ['pushup', 'Knee', null],
  ['pushup', 'Ankle', 'feetOut'],
  ['squat', 'Shoulder', null],
  ['squat', 'Wrist', null],
  ['squat', 'Hip', 'bodyOut'],
  ['squat', 'Knee', 'bodyOut'],
  ['squat', 'Ankle', 'feetOut'],
])('%s with the %s under 0.5: %s', (exercise, joint, problem) => {
  expect(problemWith(exercise, new RegExp(joint), 0.5)).toBeNull();
  expect(problemWith(exercise, new RegExp(joint), 0.499)).toBe(problem);
});

test('one whole side is enough, and two halves are not', () => {
  expect(problemWith('squat', /left/, 0)).toBeNull();
  expect(problemWith('squat', /leftKnee|rightHip/, 0)).toBe('bodyOut');
});

test('blames the light only when the body is not tracked', () => {
  expect(problemWith('squat', /./, 1, { brightness: 0.03 })).toBeNull();
  expect(problemWith('squat', /./, 0, { brightness: 0.03 })).toBe('tooDark');
  expect(problemWith('squat', /./, 0, { landmarks: null })).toBe('nobody');
});

test('someone who cannot be made out is not told to step into view', () => {
  expect(problemWith('squat', /./, 0, { landmarks: null, faint: 'small' })).toBe('tooFar');
  expect(problemWith('squat', /./, 0, { landmarks: null, faint: 'dim' })).toBe('tooDark');
});
