import { trackImage } from '@/lib/pose/litert-runner';
import { createTracker } from '@/lib/pose/tracker/tracker';
import { loadNodeRunner } from '@/scripts/models/node-runner';
import { testFigure } from '@/scripts/test-picture';
import { runSelfTest } from './self-test';
import { DRAWN_JOINTS } from './test-picture';

const truth = testFigure.poseAt(0);
const selfTest = (track, { signal } = new AbortController()) =>
  runSelfTest(async () => track, signal);
const withNose = (nose) => async () => ({ ...truth, landmarks: { ...truth.landmarks, nose } });

test.each(DRAWN_JOINTS)('%s is where the picture has it', (joint, x, y) => {
  expect(truth.landmarks[joint]).toMatchObject({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
  });
});

test('the bundled models pass', async () => {
  const [runner, tracker] = [await loadNodeRunner(), createTracker()];
  const picture = testFigure.pictureAt(0);
  const image = { ...picture, bytesPerRow: 4 * picture.width, order: 'rgba' };
  const result = await selfTest((timestampMs) =>
    trackImage(tracker, runner, { ...image, timestampMs }),
  );
  expect(result).toEqual({ failure: null, frameMs: expect.any(Number) });
});

test.each([
  ['found nobody', async () => ({ ...truth, landmarks: null })],
  ['put nose 100 px off', withNose({ x: 164, y: 93 })],
  ['put nose NaN px off', withNose({ x: NaN, y: 93 })],
  ['Running the models failed: Error: No memory', () => Promise.reject(new Error('No memory'))],
])('a failure says "%s"', async (failure, track) => {
  expect((await selfTest(track)).failure).toContain(failure);
});

test('it lets go of the models when stopped', async () => {
  const leaving = new AbortController();
  const track = jest.fn(async () => leaving.abort());
  await selfTest(track, leaving);
  expect(track).toHaveBeenCalledTimes(1);
});
