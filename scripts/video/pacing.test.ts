import { dropFrames, holdLastFrame } from './pacing';

const video = (fps, count) =>
  Array.from({ length: count }, (_, index) => ({ timestampMs: Math.round((1000 * index) / fps) }));

async function timesOf(images) {
  const times = [];
  for await (const { timestampMs } of images) times.push(Math.round(timestampMs));
  return times;
}

test.each([
  [30, 15, 150],
  [24, 15, 150],
  [25, 7.5, 75],
  [10, 15, 100],
])('ten seconds at %d fps, dropped to %d, leave %d frames', async (own, wanted, count) => {
  expect(await timesOf(dropFrames(video(own, 10 * own), () => 1000 / wanted))).toHaveLength(count);
});

test('the last frame is held for half a second', async () => {
  const times = await timesOf(holdLastFrame(video(10, 3)));
  expect(times.slice(0, 4)).toEqual([0, 100, 200, 233]);
  expect(times.at(-1)).toBe(700);
});
