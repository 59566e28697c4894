import { Platform } from 'react-native';
import { VisionCamera, type CameraSession } from 'react-native-vision-camera';

interface SessionPolicy {
  take(): Promise<CameraSession>;
  /** The session has been stopped. */
  giveBack(session: CameraSession): Promise<void>;
  /** How long an interruption may last before it ends the run. */
  patienceMs: number;
}

let kept: CameraSession | undefined;

const IOS: SessionPolicy = {
  // An output that moves to a second session aborts the app when the first is collected:
  // https://github.com/margelo/react-native-vision-camera/issues/4156
  take: async () => (kept ??= await VisionCamera.createCameraSession(false)),
  giveBack: async () => {},
  patienceMs: 0,
};

const ANDROID: SessionPolicy = {
  // A session is destroyed together with its activity, which the app can outlive.
  take: () => VisionCamera.createCameraSession(false),
  async giveBack(session) {
    await session.configure([]).finally(() => session.dispose());
  },
  // Here an interruption is an error that CameraX is already retrying.
  patienceMs: 3000,
};

export const sessions = Platform.OS === 'ios' ? IOS : ANDROID;
