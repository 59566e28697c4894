// These run the real models on the drawn figure.
import { EXERCISES } from '@/lib/exercises';
import { framingProblem } from '@/lib/counting/framing';
import { figureImages } from '@/scripts/count/figure-images';
import { createFigure } from '@/scripts/figure/figure';
import { drawScene, loiter, perform } from '@/scripts/figure/scenes';
import { loadNodeRunner } from '@/scripts/models/node-runner';
import { countSet } from '@/testing/counting';
import { trackImage } from '../litert-runner';
import { createTracker, trackFrame } from './tracker';

const FPS = 6;
const HOLD = { holdSec: 0.5 };
const TWO_REPS = [HOLD, { reps: 2 }, HOLD];

let execute;
beforeAll(async () => {
  execute = await loadNodeRunner();
});

async function track(choreography, alter = (image) => image) {
  const tracker = createTracker();
  const frames = [];
  for (const image of figureImages(createFigure(choreography), FPS)) {
    frames.push(await trackImage(tracker, execute, alter(image)));
  }
  return frames.filter(Boolean);
}

function turn(image, clockwise) {
  const { width, height } = image;
  const from = new Uint32Array(image.pixels.buffer);
  const to = new Uint32Array(from.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      to[clockwise ? x * height + height - 1 - y : (width - 1 - x) * height + y] =
        from[y * width + x];
    }
  }
  const pixels = new Uint8Array(to.buffer);
  return { ...image, pixels, width: height, height: width, bytesPerRow: 4 * height };
}

describe.each([
  [EXERCISES.pushup, 'left', true],
  [EXERCISES.squat, 'right', false],
])('$name', ({ id: exercise, downBelowDeg, upAboveDeg }, facing, clockwise) => {
  const holds = { exercise, facing, moves: TWO_REPS, topHoldSec: 0.3, bottomHoldSec: 0.3 };

  test.each([
    ['10° past both thresholds', 10, 10, 2],
    ['10° short at the bottom', 19, -10, 0],
    ['15° short at the top', -15, 20, 0],
  ])('%s', async (_, pastTopDeg, pastBottomDeg, reps) => {
    const angles = { topDeg: upAboveDeg + pastTopDeg, bottomDeg: downBelowDeg - pastBottomDeg };
    const counted = countSet(exercise, await track({ ...holds, ...angles }));
    expect(counted.reps).toBe(reps);
    expect(counted.partials.length > 0).toBe(reps === 0);
  });

  test(`count in frames turned by ${clockwise ? 90 : 270}°`, async () => {
    const frames = await track({ exercise, moves: TWO_REPS }, (image) => turn(image, clockwise));
    expect(countSet(exercise, frames).reps).toBe(2);
  });
});

test('keeps the trainee, and loses no frame, when the picture turns in mid-set', async () => {
  const frames = await track({ exercise: 'pushup', moves: TWO_REPS }, (image) =>
    image.timestampMs % 2000 > 1200 ? turn(image, true) : image,
  );
  expect(new Set(frames.map(({ width }) => width)).size).toBe(2);
  expect([...new Set(frames.map(({ personId }) => personId))]).toEqual([1]);
});

test('finds someone who is already lying down, and again within a second of their return', async () => {
  const moves = [HOLD, { absentSec: 2 }, { holdSec: 1 }];
  const frames = await track({ exercise: 'pushup', topDeg: 70, moves });
  const frameAt = (sec) => frames.findLast(({ timestampMs }) => timestampMs <= 1000 * sec);
  const usableAt = (sec) => framingProblem(frameAt(sec), EXERCISES.pushup) === null;
  expect([0, 1, 2, 3].map(usableAt)).toEqual([true, false, false, true]);
});

test('stays on the trainee while someone passes behind', async () => {
  const trainee = createFigure({ exercise: 'squat', moves: TWO_REPS });
  const passerBy = {
    exercise: 'squat',
    moves: [HOLD],
    scale: 0.7,
    floorY: 0.85,
    shirt: [40, 90, 200],
  };
  const frames = await track({ exercise: 'squat', moves: TWO_REPS }, (image) => {
    const timeSec = image.timestampMs / 1000;
    const behind = createFigure({ ...passerBy, centreX: 0.1 + 0.16 * timeSec }).pictureAt(0);
    return { ...image, ...trainee.pictureAt(timeSec, behind) };
  });
  for (const { landmarks, timestampMs } of frames.filter(({ secondary }) => !secondary)) {
    const { x, y } = trainee.poseAt(timestampMs / 1000).landmarks.rightAnkle;
    expect(Math.hypot(landmarks.rightAnkle.x - x, landmarks.rightAnkle.y - y)).toBeLessThan(25);
  }
  expect(countSet('squat', frames).reps).toBe(2);
});

test('counts the squatter beside a taller bystander, from the first rep', async () => {
  const bystander = loiter(1, { centreX: 0.75, facing: 'camera', shirt: [40, 90, 200] });
  const trainee = { exercise: 'squat', centreX: 0.25, scale: 0.85, moves: TWO_REPS };
  const frames = await track(trainee, (image) => ({
    ...image,
    ...drawScene(image.timestampMs / 1000, bystander, perform(trainee)),
  }));
  expect(countSet('squat', frames).reps).toBe(2);
  expect(frames[0].crowded).toBe(true);
});

test('finds someone a fifth of the picture high', async () => {
  const frames = await track({ exercise: 'squat', scale: 0.25, floorY: 0.6, moves: TWO_REPS });
  expect(countSet('squat', frames).reps).toBe(2);
});

test('a face close to the lens has no body', async () => {
  const closeUp = { exercise: 'squat', facing: 'camera', scale: 6, floorY: 5, moves: [HOLD] };
  const frames = await track(closeUp);
  expect(frames.at(-1).landmarks.nose.confidence).toBeGreaterThan(0.5);
  for (const exercise of Object.values(EXERCISES)) {
    expect(frames.map((frame) => framingProblem(frame, exercise))).not.toContain(null);
  }
});

test('refuses a frame that is too large', () => {
  const image = { pixels: new Uint8Array(), width: 1920, height: 1080, bytesPerRow: 7680 };
  expect(() => trackFrame(createTracker(), image).next()).toThrow('1920×1080 frame is too large');
});
