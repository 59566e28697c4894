// Stand-ins for VisionCamera 5.2.3 and fast-tflite 3.0.1, written from their Swift, Kotlin and C++.
// They refuse what the real ones refuse.
import { Platform, View } from 'react-native';

const freshPhone = () => ({
  permission: 'authorized',
  /** Resolves to 'allow', 'refuse' or, on Android, 'back'. */
  answerPrompt: async () => 'allow',
  /** The system shows no more prompts. */
  isRefusedForGood: false,
  isSceneActive: true,
  cameras: ['front', 'back'],
  orientation: 'up',
  onRotate: undefined,
  configureError: undefined,
});

/** The state of the pretend phone, for tests to set and read. */
export const phone = { ...freshPhone(), frameOutputs: [], sessions: [], aborts: [] };
export const resetPhone = () => Object.assign(phone, freshPhone());

function createSession() {
  const listeners = { error: new Set(), interruption: new Set(), interruptionEnd: new Set() };
  const listen = (set) => (listener) => {
    set.add(listener);
    return { remove: () => set.delete(listener) };
  };
  const outputsOf = ({ connections }) =>
    connections.flatMap(({ outputs }) => outputs.map(({ output }) => output));
  const session = {
    isRunning: false,
    isDisposed: false,
    connections: [],
    config: undefined,
    async configure(connections, config) {
      await Promise.resolve();
      if (phone.permission !== 'authorized') throw new Error('Camera Permission not yet granted!');
      if (phone.configureError && connections.length > 0) throw phone.configureError;
      const taken = phone.sessions.filter((other) => other !== session).flatMap(outputsOf);
      if (outputsOf({ connections }).some((output) => taken.includes(output))) {
        throw new Error('The output belongs to another session.');
      }
      for (const output of outputsOf({ connections })) {
        // Even after `configure([])`, AVFoundation aborts once the earlier session is collected.
        if (Platform.OS === 'ios' && (output.firstSession ??= session) !== session) {
          phone.aborts.push('detachFromFigCaptureSession');
        }
      }
      Object.assign(session, { connections, config });
      return [];
    },
    start: async () => void (session.isRunning = !session.isDisposed),
    stop: async () => void (session.isRunning = false),
    dispose: () => void (session.isDisposed = true),
    addOnErrorListener: listen(listeners.error),
    addOnInterruptionStartedListener: listen(listeners.interruption),
    addOnInterruptionEndedListener: listen(listeners.interruptionEnd),
    emit: (event, detail) => listeners[event].forEach((listener) => listener(detail)),
  };
  phone.sessions.push(session);
  return session;
}

/** As patched. iOS's reads the interface when made and when any orientation is set. */
function createPreviewOutput() {
  let shown = 'up';
  const look = () => phone.isSceneActive && (shown = phone.orientation);
  look();
  return {
    get shownOrientation() {
      // Android's view turns the picture by itself.
      return Platform.OS === 'ios' ? shown : phone.orientation;
    },
    set outputOrientation(_) {
      look();
    },
  };
}

export const visionCamera = {
  CommonResolutions: { VGA_4_3: { width: 480, height: 640 } },
  NativePreviewView: View,
  getDefaultCameraDevice: async (position) =>
    phone.cameras.includes(position) ? { position } : undefined,
  VisionCamera: {
    get cameraPermissionStatus() {
      return phone.permission;
    },
    async requestCameraPermission() {
      if (phone.isRefusedForGood) return false;
      const answer = await phone.answerPrompt();
      // Android asks again after one refusal or after Back, which VisionCamera takes as final.
      phone.isRefusedForGood = answer === 'refuse' && Platform.OS === 'ios';
      const refused = phone.isRefusedForGood || answer === 'back' ? 'denied' : 'not-determined';
      phone.permission = answer === 'allow' ? 'authorized' : refused;
      return answer === 'allow';
    },
    createCameraSession: async () => createSession(),
    createPreviewOutput,
    createFrameOutput(options) {
      const output = { options, thread: {}, outputOrientation: 'up', onFrame: undefined };
      phone.frameOutputs.push(output);
      return output;
    },
    createOrientationManager: () => ({
      startOrientationUpdates(onChanged) {
        phone.onRotate = onChanged;
        if (phone.isSceneActive) onChanged(phone.orientation);
      },
      stopOrientationUpdates: () => void (phone.onRotate = undefined),
    }),
  },
};

export const visionCameraWorklets = {
  provider: {
    createRuntimeForThread: () => ({
      setOnFrameCallback: (output, onFrame) => void (output.onFrame = onFrame),
    }),
  },
};

export const fastTflite = {
  loadTensorflowModel: jest.fn(async () => ({
    // Zeros are a picture of nobody, whichever model is asked.
    runSync: () => [new ArrayBuffer(4), new ArrayBuffer(4)],
  })),
};
