// The handler runs here as on a phone: from its serialised source, in a runtime of its own.
import { createContext, runInContext } from 'node:vm';
import { scheduleOnRN } from 'react-native-worklets';
import { createFigure } from '@/scripts/figure/figure';
import { loadNodeRunner } from '@/scripts/models/node-runner';
import { unpackWorklet } from '@/scripts/unpack-worklet';
import { isNativeBuffer, nitro } from '@/testing/fake-phone-nitro';
import { createPhoneFrame, mirror } from '@/testing/fake-phone-frame';
import { trackImage } from '../litert-runner';
import { MODEL_NAMES } from '../tracker/models';
import { createTracker } from '../tracker/tracker';
import { createFrameHandler } from './frame-handler';
import { allocateNative } from './native-buffer';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('@/testing/fake-phone-nitro').nitro,
);
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, ...args) => callback(...structuredClone(args)),
}));

const UPRIGHT = { width: 480, height: 640 };
const LANDSCAPE = { width: 640, height: 480 };

/** At this moment the detector is made to see nobody, as when a face is hidden. */
const BLIND_SEC = 18;

/** Each step is a time and who is in view, the one who should be tracked last. */
function storyboard(size, nextSize) {
  const person = (options) =>
    createFigure({ exercise: 'squat', moves: [{ reps: 10 }], ...size, ...options });
  const trainee = person({ centreX: 0.6 });
  const bystander = person({ centreX: 0.2, scale: 0.6, shirt: [40, 90, 190] });
  const nobody = person({ moves: [{ absentSec: 1 }] });
  return [
    [0, nobody],
    [0.1, nobody],
    [0.2, trainee],
    [0.25, trainee],
    [0.4, trainee],
    [0.7, trainee],
    [1, trainee],
    [1.3, trainee],
    [1.7, trainee],
    [2, trainee],
    [2.1, nobody],
    [12, nobody],
    [12.5, bystander, trainee],
    [16, trainee],
    [BLIND_SEC, trainee],
    [18.1, person(nextSize)],
  ];
}

const sameBytes = (a, b) => Buffer.from(a).equals(Buffer.from(b));

/** Tracks the storyboard in Node, keeping every model run. */
async function record(runner, steps, mirrorsPixels) {
  const tracker = createTracker();
  const recording = [];
  for (const [timeSec, ...figures] of steps) {
    const drawn = figures.reduce((onto, figure) => figure.pictureAt(timeSec, onto), undefined);
    const picture = mirrorsPixels ? mirror(drawn) : drawn;
    const timestampMs = 5_000_000 + timeSec * 1000;
    const runs = [];
    const image = { ...picture, bytesPerRow: 4 * picture.width, order: 'rgba', timestampMs };
    const recordRun = async (run) => {
      const outputs = (await runner(run)).map((output) => output.slice(0));
      if (timeSec === BLIND_SEC && run.model === 'detector') new Float32Array(outputs[1]).fill(-9);
      runs.push({ model: run.model, sizes: run.inputs.map((input) => input.byteLength), outputs });
      return outputs;
    };
    const frame = await trackImage(tracker, recordRun, image);
    recording.push({ picture, runs, frame, timestampMs, truth: figures.at(-1).poseAt(timeSec) });
  }
  return recording;
}

/** Like fast-tflite, these reuse their output buffers. They answer from `script`, in order. */
function replayingModels(script, seen) {
  const replay = (model) => {
    let reused;
    return {
      runSync(inputs) {
        const run = script.shift();
        const sizes = [...inputs].map((input) => input.byteLength);
        if (run.model !== model || String(sizes) !== String(run.sizes)) throw new Error('Bad run');
        if (![...inputs].every(isNativeBuffer)) throw new Error('Nitro would never forget these.');
        seen.push({
          model,
          inputs: [...inputs].map((input) => new Uint8Array(input).slice().buffer),
        });
        reused ??= run.outputs.map((output) => allocateNative(output.byteLength));
        run.outputs.forEach((output, i) => new Uint8Array(reused[i]).set(new Uint8Array(output)));
        return [...reused];
      },
    };
  };
  return Object.fromEntries(MODEL_NAMES.map((name) => [name, replay(name)]));
}

function onFrameThread(models, platform) {
  const run = { deliver: jest.fn(), fail: jest.fn() };
  const context = createContext();
  const [unpacked, reached] = [new Set(), new Set()];
  const runtime = { models, allocate: allocateNative };
  const handler = unpackWorklet(createFrameHandler(runtime, platform === 'android', run), {
    shared: [scheduleOnRN, nitro.NitroModules, run.deliver, run.fail, ...Object.values(models)],
    evaluate(source) {
      const worklet = runInContext(source, context);
      unpacked.add(worklet.name);
      return function (...args) {
        reached.add(worklet.name);
        return worklet.apply(this, args);
      };
    },
  });
  return { handler, run, unreached: () => [...unpacked].filter((name) => !reached.has(name)) };
}

let runner;
beforeAll(async () => {
  runner = await loadNodeRunner();
});

describe.each([
  ['upright', UPRIGHT, LANDSCAPE],
  ['landscape', LANDSCAPE, UPRIGHT],
])('%s', (_, size, nextSize) => {
  const recordings = new Map();

  test.each([
    ['android', 'back'],
    ['android', 'front'],
    ['ios', 'back'],
    ['ios', 'front'],
  ])('the %s %s camera is tracked as in Node', async (platform, facing) => {
    // For the front camera iOS mirrors the pixels, while Android only says that it should have.
    const mirrorsPixels = facing === 'front' && platform === 'ios';
    const isMirrored = facing === 'front' && platform === 'android';
    if (!recordings.has(mirrorsPixels)) {
      recordings.set(
        mirrorsPixels,
        await record(runner, storyboard(size, nextSize), mirrorsPixels),
      );
    }
    const [script, seen] = [[], []];
    const { handler, run, unreached } = onFrameThread(replayingModels(script, seen), platform);

    for (const { picture, runs, frame, timestampMs, truth } of recordings.get(mirrorsPixels)) {
      script.push(...runs);
      const phoneFrame = createPhoneFrame(platform, picture, timestampMs, isMirrored);
      run.deliver.mockClear();
      handler(phoneFrame);
      expect(run.fail).not.toHaveBeenCalled();
      expect(script).toHaveLength(0);
      expect(phoneFrame.dispose).toHaveBeenCalledTimes(1);

      // Runs come in pairs: a crop, then the pose model that takes it.
      for (let i = 0; seen.length > 0; i += 2) {
        const [crop, pose] = seen.splice(0, 2);
        const [nodeInput] = runs[i].outputs;
        expect(sameBytes((await runner(crop))[0], nodeInput)).toBe(true);
        expect(sameBytes(pose.inputs[0], nodeInput)).toBe(true);
      }

      expect(run.deliver).toHaveBeenCalledTimes(frame ? 1 : 0);
      if (!frame) continue;
      const [result] = run.deliver.mock.lastCall;
      expect(result).toEqual({
        ...frame,
        timestampMs: expect.closeTo(timestampMs),
        flipX: isMirrored,
      });
      expect(Boolean(result.landmarks)).toBe(Boolean(truth.landmarks));
      for (const joint of truth.landmarks ? ['nose', 'leftKnee', 'rightKnee'] : []) {
        const [drawn, shown] = [result.landmarks[joint], truth.landmarks[joint]];
        const overlayX = result.flipX ? result.width - drawn.x : drawn.x;
        const previewX = facing === 'front' ? truth.width - shown.x : shown.x;
        expect(Math.hypot(overlayX - previewX, drawn.y - shown.y)).toBeLessThan(20);
      }
    }
    // A new worklet function needs a step in the storyboard that reaches it.
    expect(unreached()).toEqual([]);
  });
});

test.each([
  ['tracking-failed', 'Failed to run TFLite Model', UPRIGHT, {}],
  ['tracking-failed', '1920×1080 frame is too large', { width: 1920, height: 1080 }, {}],
  ['camera-error', 'getPixelBuffer', UPRIGHT, { getPlanes: () => [] }],
])('%s keeps its cause "%s", and the frame is given back', (fault, cause, size, damage) => {
  const runSync = () => {
    throw new Error('TFLite: Failed to run TFLite Model!');
  };
  const { handler, run } = onFrameThread({ detectorCrop: { runSync } }, 'android');
  const picture = { ...size, pixels: new Uint8Array(4 * size.width * size.height) };
  const frame = { ...createPhoneFrame('android', picture, 0, false), ...damage };
  handler(frame);
  expect(run.fail).toHaveBeenCalledWith(fault, expect.stringContaining(cause));
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});
