import { createCameraSource } from '../camera-run';
import { feedFrames } from './feed';

const settle = () => new Promise(setImmediate);

/** A source over a 1280×720 video and a model that answers only when told to. */
function startFeed() {
  let onVideoFrame;
  const video = {
    videoWidth: 1280,
    videoHeight: 720,
    requestVideoFrameCallback: (callback) => (onVideoFrame = callback),
  };
  const [bitmaps, sent, delivered] = [[], [], []];
  globalThis.createImageBitmap = async (_, size) => {
    bitmaps.push({ ...size, close: jest.fn() });
    return bitmaps.at(-1);
  };
  const track = (snapshot) => new Promise((answer) => sent.push({ ...snapshot, answer }));
  const source = createCameraSource(async (run) => feedFrames(video, run, track));
  source.subscribe({ onFrame: (frame) => delivered.push({ ...frame, sentSoFar: sent.length }) });
  source.start('front');

  async function show(...times) {
    for (const captureTime of times) {
      onVideoFrame(0, { captureTime });
      await settle();
    }
  }
  return { source, show, bitmaps, sent, delivered };
}

test('a busy model gets only the newest frame, and gets it before the screen is redrawn', async () => {
  const { show, bitmaps, sent, delivered } = startFeed();
  await show(100, 133, 166, 200);
  expect(sent).toHaveLength(1);

  sent[0].answer({ timestampMs: 100 });
  await settle();
  expect(sent).toMatchObject([
    { timestampMs: 100, isFirst: true, bitmap: { resizeWidth: 640, resizeHeight: 360 } },
    { timestampMs: 200, isFirst: false },
  ]);
  expect(delivered).toEqual([{ timestampMs: 100, flipX: true, sentSoFar: 2 }]);
  expect(bitmaps.map(({ close }) => close.mock.calls.length)).toEqual([0, 1, 1, 0]);
});

test('a skipped frame delivers nothing, and the next one follows', async () => {
  const { show, sent, delivered } = startFeed();
  await show(100, 133);
  sent[0].answer(null);
  await settle();
  expect(sent).toHaveLength(2);
  expect(delivered).toEqual([]);
});

test('after a stop nothing is sent or delivered, and the waiting frame is freed', async () => {
  const { source, show, bitmaps, sent, delivered } = startFeed();
  await show(100, 133);
  source.stop();
  sent[0].answer({ timestampMs: 100 });
  await settle();
  expect(sent).toHaveLength(1);
  expect(delivered).toEqual([]);
  expect(bitmaps[1].close).toHaveBeenCalled();
});
