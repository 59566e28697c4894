import { away, drawScene, perform, sequence, walk } from '@/scripts/figure/scenes';
import { countSet } from '@/testing/counting';
import { trackActs } from '@/testing/ideal-models';
import { advanceScene } from './scene';

const squats = (staging) =>
  perform({
    exercise: 'squat',
    moves: [{ holdSec: 1 }, { reps: 2 }, { holdSec: 0.5 }],
    ...staging,
  });
const faintness = (frames) => [...new Set(frames.map(({ faint }) => faint))];

describe('someone hard to make out', () => {
  test('is found by a close-up of where the picture changes', async () => {
    const corner = { centreX: 0.15, floorY: 0.4, scale: 0.2 };
    const act = sequence(walk(1, { ...corner, centreX: 0.05 }, corner), squats(corner));
    expect(countSet('squat', (await trackActs([act])).frames).reps).toBe(2);
  });

  test('is too small when that fails too', async () => {
    const { between } = await trackActs([squats({ scale: 0.2, floorY: 0.6 })], { isBlind: true });
    expect(faintness(between(2.5, 5))).toEqual(['small']);
  });

  test('needs light in a dim room', async () => {
    const { between } = await trackActs([squats()], { isBlind: true, light: 0.17 });
    expect(faintness(between(2.5, 5))).toEqual(['dim']);
  });

  test('is not imagined in a dim, empty room, or after someone has walked out', async () => {
    const leaving = sequence(squats(), walk(2, { centreX: 0.5 }, { centreX: 1.2 }), away(4));
    expect(faintness((await trackActs([leaving])).frames)).toEqual([undefined]);
    expect(faintness((await trackActs([away(4)], { light: 0.17 })).frames)).toEqual([undefined]);
  });
});

describe('the picture is shaken', () => {
  const [WIDTH, HEIGHT, FPS] = [640, 480, 15];
  const ROOM = drawScene(0).pixels;
  /** Furniture of uneven sizes and shades. */
  const shade = (x, y) =>
    130 + 45 * Math.sin(x / 37 + Math.sin(x / 83)) + 45 * Math.sin(y / 29 + Math.sin(y / 71));

  /** Two seconds of a room, from a camera that is turned by `offsetAt` pixels. */
  function isEverShaken({ offsetAt = () => [0, 0], lightAt = () => 1, act = away(2) }) {
    let scene;
    for (let timeSec = 0; timeSec < 2; timeSec += 1 / FPS) {
      const { pixels } = drawScene(timeSec, act);
      const [dx, dy] = offsetAt(timeSec);
      // Only the pixels of the motion grid.
      for (let y = 7; y < HEIGHT; y += 15) {
        for (let x = 10; x < WIDTH; x += 20) {
          const at = 4 * (y * WIDTH + x);
          const isRoom = pixels[at] === ROOM[at];
          if (isRoom) pixels.fill(lightAt(timeSec) * shade(x + dx, y + dy), at, at + 3);
        }
      }
      const image = {
        pixels,
        width: WIDTH,
        height: HEIGHT,
        bytesPerRow: 4 * WIDTH,
        timestampMs: 1000 * timeSec,
      };
      scene = advanceScene(scene, image, image);
    }
    return scene.shakenAtMs > 0;
  }
  const slip = (pixels, timeSec) => pixels * Math.min(1, Math.max(0, (timeSec - 1) / 0.2));
  const near = { scale: 3, floorY: 2.4 };

  test.each([
    ['by a slip downwards', true, { offsetAt: (sec) => [0, slip(70, sec)], act: squats() }],
    ['by a knock sideways', true, { offsetAt: (sec) => [slip(-90, sec), 0] }],
    ['by a hand', false, { offsetAt: (sec) => [12 * Math.sin(5 * sec), 10 * Math.sin(7 * sec)] }],
    ['by a lamp', false, { lightAt: (sec) => (sec < 1 ? 1 : 0.5) }],
    [
      'by someone who fills it',
      false,
      {
        act: perform({
          exercise: 'squat',
          facing: 'camera',
          repSec: 1,
          moves: [{ reps: 2 }],
          ...near,
        }),
      },
    ],
    [
      'by someone who crosses it',
      false,
      { act: walk(2, { centreX: 0, ...near }, { centreX: 1, ...near }) },
    ],
  ])('%s: %s', (_, expected, options) => expect(isEverShaken(options)).toBe(expected));
});
