import { createFigure } from './figure';

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

function angleDeg(landmarks, joints) {
  const [a, b, c] = joints.map((joint) => landmarks[`right${joint}`].world);
  const [ab, bc, ac] = [distance(a, b), distance(b, c), distance(a, c)];
  return (Math.acos(Math.max(-1, (ab ** 2 + bc ** 2 - ac ** 2) / (2 * ab * bc))) * 180) / Math.PI;
}

const BONES = [
  ['Wrist', 'Elbow'],
  ['Elbow', 'Shoulder'],
  ['Shoulder', 'Hip'],
  ['Hip', 'Knee'],
  ['Knee', 'Ankle'],
];

describe.each([
  ['pushup', ['Shoulder', 'Elbow', 'Wrist'], ['leftWrist', 'rightAnkle']],
  ['squat', ['Hip', 'Knee', 'Ankle'], ['leftAnkle', 'rightAnkle']],
])('a drawn %s', (exercise, limb, planted) => {
  test.each(['right', 'left', 'camera'])('facing %s moves as a body does', (facing) => {
    const figure = createFigure({ exercise, facing, bottomDeg: 70, moves: [{ reps: 1 }] });
    const first = figure.poseAt(0).landmarks;
    const lengths = (landmarks) =>
      BONES.map(([a, b]) => distance(landmarks[`left${a}`].world, landmarks[`left${b}`].world));

    expect([0, 1, 2].map(figure.angleAt)).toEqual([174, 70, 174]);
    for (const timeSec of figure.frameTimes(10)) {
      const { landmarks } = figure.poseAt(timeSec);
      expect(angleDeg(landmarks, limb)).toBeCloseTo(figure.angleAt(timeSec));
      expect(lengths(landmarks)).toEqual(lengths(first).map((length) => expect.closeTo(length)));
      for (const joint of planted) {
        expect(landmarks[joint]).toMatchObject({ x: first[joint].x, y: first[joint].y });
      }
    }
  });
});

test.each([35, -35])('a hip sag of %d° bends the body line that way', (hipSagDeg) => {
  const moves = [{ holdSec: 1 }];
  const level = createFigure({ exercise: 'pushup', moves }).poseAt(0).landmarks;
  const bent = createFigure({ exercise: 'pushup', moves, hipSagDeg }).poseAt(0).landmarks;
  Object.values(bent).forEach(({ world }) => (world.z = 0));
  expect(angleDeg(bent, ['Shoulder', 'Hip', 'Ankle'])).toBeCloseTo(145);
  expect(Math.sign(bent.rightHip.y - level.rightHip.y)).toBe(Math.sign(hipSagDeg));
});

test('an absent figure leaves an empty room, and a second one can be drawn into it', () => {
  const absent = createFigure({ exercise: 'squat', moves: [{ absentSec: 1 }] });
  const present = createFigure({ exercise: 'squat', moves: [{ holdSec: 1 }] });
  const same = (a, b) => Buffer.compare(a.pixels, b.pixels) === 0;
  expect(absent.poseAt(0).landmarks).toBeNull();
  expect(same(absent.pictureAt(0), present.pictureAt(0))).toBe(false);
  expect(same(present.pictureAt(0, absent.pictureAt(0)), present.pictureAt(0))).toBe(true);
});
