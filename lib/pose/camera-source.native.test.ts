import { Platform } from 'react-native';
import { fastTflite, phone, resetPhone } from '@/testing/fake-phone-camera';
import { createPhoneFrame } from '@/testing/fake-phone-frame';
import { cameraSource } from './camera-source';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///m.tflite' }) }) },
}));

const settle = () => new Promise((resolve) => setTimeout(resolve, 0));
const openSessions = () => phone.sessions.filter((s) => s.isRunning || !s.isDisposed);

async function start(facing = 'front') {
  cameraSource.start(facing);
  await settle();
}

function sendFrame() {
  const picture = { width: 48, height: 64, pixels: new Uint8Array(4 * 48 * 64) };
  phone.frameOutputs[0].onFrame(createPhoneFrame(Platform.OS, picture, 90_000, false));
}

async function expectToRun() {
  await start();
  sendFrame();
  await settle();
  expect(statuses.at(-1)).toBe('running');
  expect(openSessions()).toMatchObject([{ isRunning: true }]);
}

let statuses, frames, unsubscribe;

beforeEach(() => {
  resetPhone();
  [statuses, frames] = [[], []];
  unsubscribe = cameraSource.subscribe({
    onStatus: (status) => statuses.push(status),
    onFrame: (frame) => frames.push(frame),
  });
});

afterEach(async () => {
  unsubscribe();
  cameraSource.stop();
  await settle();
  expect(openSessions()).toEqual([]);
  expect(phone.onRotate).toBeUndefined();
});

// First, since the models then stay loaded.
test('models that failed are tried again, and then load no more', async () => {
  fastTflite.loadTensorflowModel.mockRejectedValueOnce(new Error('Failed to create TFLite model'));
  await start();
  expect(statuses).toEqual(['starting', 'model-failed']);
  await expectToRun();
  expect(fastTflite.loadTensorflowModel).toHaveBeenLastCalledWith({ url: 'file:///m.tflite' }, []);

  fastTflite.loadTensorflowModel.mockClear();
  cameraSource.stop();
  await expectToRun();
  expect(fastTflite.loadTensorflowModel).not.toHaveBeenCalled();
});

test('asks for small upright RGB frames, and leaves haptics and music alone', async () => {
  await expectToRun();
  expect(frames).toMatchObject([{ timestampMs: 90_000, width: 48, height: 64, landmarks: null }]);
  const [output, ...others] = phone.frameOutputs;
  expect(others).toEqual([]);
  expect(output.options).toMatchObject({
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
  });
  const [{ connections, config }] = openSessions();
  expect(connections[0].constraints[0].resolutionBias).toBe(output);
  expect(config).toEqual({
    allowHapticsAndSystemSoundsPlayback: true,
    allowBackgroundAudioPlayback: true,
  });
});

test('frames turn with the interface', async () => {
  phone.orientation = 'left';
  await start();
  expect(phone.frameOutputs[0].outputOrientation).toBe('left');
  phone.onRotate('up');
  expect(phone.frameOutputs[0].outputOrientation).toBe('up');
});

test('switches camera, mirroring only the front one', async () => {
  for (const [position, mirrorMode] of [
    ['front', 'on'],
    ['back', 'off'],
  ]) {
    await start(position);
    const connection = { input: { position }, outputs: [{ mirrorMode }, { mirrorMode }] };
    expect(openSessions()).toMatchObject([{ isRunning: true, connections: [connection] }]);
  }
});

test('a refusal is reported, and permission given later works', async () => {
  Object.assign(phone, { permission: 'not-determined', answerPrompt: async () => false });
  await start();
  expect(statuses).toEqual(['starting', 'denied']);
  phone.permission = 'authorized';
  await expectToRun();
});

test.each(['denied', 'restricted'])('does not prompt once permission is %s', async (permission) => {
  Object.assign(phone, { permission, answerPrompt: jest.fn() });
  await start();
  expect(statuses.at(-1)).toBe('denied');
  expect(phone.answerPrompt).not.toHaveBeenCalled();
});

test('a restart during the prompt waits for the same answer', async () => {
  let answer;
  const answerPrompt = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  Object.assign(phone, { permission: 'not-determined', answerPrompt });
  await start();
  cameraSource.stop();
  await start();
  answer(true);
  await expectToRun();
  expect(answerPrompt).toHaveBeenCalledTimes(1);
});

test.each([
  ['no-camera', { cameras: [] }],
  ['camera-error', { configureError: new Error('No supported surface combination') }],
])('reports %s, and starts once that is over', async (fault, trouble) => {
  Object.assign(phone, trouble);
  await start();
  expect(statuses).toEqual(['starting', fault]);
  expect(openSessions()).toEqual([]);
  resetPhone();
  await expectToRun();
});

test.each([
  ['interrupted', 'interruption', 'video-device-in-use-by-another-client'],
  ['camera-error', 'error', new Error('Camera disabled')],
])('lets go of a running camera on %s, and starts again', async (fault, event, detail) => {
  await expectToRun();
  openSessions()[0].emit(event, detail);
  await settle();
  expect(statuses.at(-1)).toBe(fault);
  expect(openSessions()).toEqual([]);
  await expectToRun();
});

test('a frame that was under way at the stop is not delivered', async () => {
  await start();
  sendFrame();
  cameraSource.stop();
  await settle();
  expect(frames).toEqual([]);
  expect(statuses).toEqual(['starting', 'stopped']);
});

test('a stop or a switch at any moment of starting leaks no camera', async () => {
  for (let ticks = 0; ticks < 30; ticks++) {
    for (const [interrupt, expected] of [
      [() => cameraSource.stop(), []],
      [() => cameraSource.start('back'), [{ connections: [{ input: { position: 'back' } }] }]],
    ]) {
      cameraSource.start('front');
      for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
      interrupt();
      await settle();
      expect(openSessions()).toMatchObject(expected);
    }
  }
  expect(statuses).not.toContain('camera-error');
});
