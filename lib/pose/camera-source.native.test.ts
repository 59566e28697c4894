import { AppState, Platform } from 'react-native';
import { lastFault } from '@/lib/diagnostics/last-fault';
import { fastTflite, phone, resetPhone } from '@/testing/fake-phone-camera';
import { createPhoneFrame } from '@/testing/fake-phone-frame';
import { cameraSource } from './camera-source';
import { cameraOutputs } from './phone/outputs';

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///m.tflite' }) }) },
}));

jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const onAndroid = isAndroid ? test : () => {};
const settle = (ms = 1) => jest.advanceTimersByTimeAsync(ms);
/** An Android session holds on to the activity until it is disposed of. */
const openSessions = () =>
  phone.sessions.filter((s) => s.isRunning || (isAndroid && !s.isDisposed));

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

let statuses, cause, frames, unsubscribe;

beforeEach(() => {
  resetPhone();
  [statuses, frames] = [[], []];
  unsubscribe = cameraSource.subscribe({
    onStatus: (status, itsCause) => {
      statuses.push(status);
      cause = itsCause;
    },
    onFrame: (frame) => frames.push(frame),
  });
});

afterEach(async () => {
  unsubscribe();
  cameraSource.stop();
  await settle();
  expect(openSessions()).toEqual([]);
  expect(phone.onRotate).toBeUndefined();
  expect(phone.aborts).toEqual([]);
});

// First, since the models then stay loaded.
test('models that failed are tried again, and then load no more', async () => {
  fastTflite.loadTensorflowModel.mockRejectedValueOnce(new Error('Failed to create TFLite model'));
  await start();
  expect(statuses).toEqual(['starting', 'model-failed']);
  expect(cause).toBe('Error: Failed to create TFLite model');
  expect(lastFault()).toBe('model-failed: Error: Failed to create TFLite model');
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

test('frames and preview find the orientation once the scene is active, as after the prompt', async () => {
  await start();
  cameraSource.stop();
  Object.assign(phone, { orientation: 'right', isSceneActive: false });
  await start();
  expect(phone.frameOutputs[0].outputOrientation).toBe('up');
  phone.isSceneActive = true;
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('active');
  expect(phone.frameOutputs[0].outputOrientation).toBe('right');
  expect(cameraOutputs().preview.shownOrientation).toBe('right');
});

test('iOS keeps one session for good, and Android makes one for each run', async () => {
  await expectToRun();
  const [first] = openSessions();
  cameraSource.stop();
  await expectToRun();
  expect(openSessions()[0] === first).toBe(!isAndroid);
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
  Object.assign(phone, { permission: 'not-determined', answerPrompt: async () => 'refuse' });
  await start();
  expect(statuses).toEqual(['starting', 'denied']);
  phone.permission = 'authorized';
  await expectToRun();
});

test.each(['denied', 'restricted'])('permission that is %s for good', async (permission) => {
  Object.assign(phone, { permission, isRefusedForGood: true });
  await start();
  expect(statuses).toEqual(['starting', 'denied']);
});

onAndroid('a prompt dismissed with Back is shown again', async () => {
  const answerPrompt = jest.fn().mockResolvedValueOnce('back').mockResolvedValueOnce('allow');
  Object.assign(phone, { permission: 'not-determined', answerPrompt });
  await start();
  expect(statuses).toEqual(['starting', 'denied']);
  await expectToRun();
});

test('a restart during the prompt waits for the same answer', async () => {
  let answer;
  const answerPrompt = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  Object.assign(phone, { permission: 'not-determined', answerPrompt });
  await start();
  cameraSource.stop();
  await start();
  await settle(60_000);
  expect(statuses.at(-1)).toBe('starting');
  answer('allow');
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
  expect(cause).toBe(trouble.configureError?.toString());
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
  await settle(isAndroid && event === 'interruption' ? 3000 : 1);
  expect(statuses.at(-1)).toBe(fault);
  expect(cause).toBe(String(detail));
  expect(openSessions()).toEqual([]);
  await expectToRun();
});

onAndroid('an error that CameraX gets over within 3 s does not end the run', async () => {
  await expectToRun();
  const [session] = openSessions();
  for (const event of ['interruption', 'interruption', 'interruptionEnd']) {
    await settle(1400);
    session.emit(event, 'unknown');
  }
  await settle(4000);
  expect(statuses).toEqual(['starting', 'running']);
});

test.each([
  ['never sends a frame', start],
  [
    'falls silent',
    () =>
      start()
        .then(() => settle(9000))
        .then(expectToRun),
  ],
])('a camera that %s is a fault after 10 s', async (_, begin) => {
  await begin();
  await settle(9000);
  expect(statuses).not.toContain('no-frames');
  await settle(1000);
  expect(statuses.at(-1)).toBe('no-frames');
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
