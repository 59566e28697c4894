import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { CameraRun } from '../camera-run';
import type { Image } from '../tracker/image';
import type { ModelName } from '../tracker/models';
import { beginFrame, continueFrame, createTracker, type Tracker } from '../tracker/tracker';

export type PhoneModels = Record<ModelName, TfliteModel>;

/** A worklet gets copies of what it captures, so lasting state is a global of the frame thread. */
interface FrameThread {
  tracking?: { handlerId: number; tracker: Tracker };
}

function readImage(frame: Frame, isAndroid: boolean): Image {
  'worklet';
  // Android's whole-frame buffer may stay locked until garbage collection; iOS has no planes.
  const plane = isAndroid ? frame.getPlanes()[0] : frame;
  return {
    pixels: new Uint8Array(plane.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    bytesPerRow: plane.bytesPerRow,
    order: frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
    // Nanoseconds on Android, seconds on iOS.
    timestampMs: isAndroid ? frame.timestamp / 1e6 : frame.timestamp * 1e3,
  };
}

let handlerCount = 0;

/** The worklet that tracks each camera frame. The camera drops frames for as long as it runs. */
export function createFrameHandler(
  models: PhoneModels,
  isAndroid: boolean,
  { deliver, fail }: Pick<CameraRun, 'deliver' | 'fail'>,
) {
  const handlerId = ++handlerCount;
  return (frame: Frame) => {
    'worklet';
    try {
      const thread = globalThis as FrameThread;
      if (thread.tracking?.handlerId !== handlerId) {
        thread.tracking = { handlerId, tracker: createTracker() };
      }
      const { tracker } = thread.tracking;
      let run = beginFrame(tracker, readImage(frame, isAndroid));
      while (run) run = continueFrame(tracker, models[run.model].runSync(run.inputs));
      scheduleOnRN(deliver, { ...tracker.frame, flipX: frame.isMirrored });
    } catch {
      scheduleOnRN(fail, 'camera-error');
    } finally {
      // A frame that is not given back stalls the camera.
      frame.dispose();
    }
  };
}
