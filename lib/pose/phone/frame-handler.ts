import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { CameraRun } from '../camera-run';
import type { SourceFault } from '../source';
import type { Image } from '../tracker/image';
import type { ModelName } from '../tracker/models';
import type { Allocate } from '../tracker/sampler';
import { createTracker, trackFrame, type Tracker } from '../tracker/tracker';

export interface PhoneRuntime {
  models: Record<ModelName, TfliteModel>;
  /** A worklet. */
  allocate: Allocate;
}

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

export function trackImageSync(tracker: Tracker, models: PhoneRuntime['models'], image: Image) {
  'worklet';
  const runs = trackFrame(tracker, image);
  let run = runs.next();
  while (!run.done) run = runs.next(models[run.value.model].runSync(run.value.inputs));
  return run.value;
}

let handlerCount = 0;

/** The worklet that tracks each camera frame. The camera drops frames for as long as it runs. */
export function createFrameHandler(
  { models, allocate }: PhoneRuntime,
  isAndroid: boolean,
  { deliver, fail }: Pick<CameraRun, 'deliver' | 'fail'>,
) {
  const handlerId = ++handlerCount;
  return (frame: Frame) => {
    'worklet';
    let fault: SourceFault = 'camera-error';
    try {
      const image = readImage(frame, isAndroid);
      fault = 'tracking-failed';
      const thread = globalThis as FrameThread;
      if (thread.tracking?.handlerId !== handlerId) {
        thread.tracking = { handlerId, tracker: createTracker(allocate) };
      }
      const { tracker } = thread.tracking;
      const tracked = trackImageSync(tracker, models, image);
      if (tracked) scheduleOnRN(deliver, { ...tracked, flipX: frame.isMirrored });
    } catch (error) {
      scheduleOnRN(fail, fault, String(error));
    } finally {
      // A frame that is not given back stalls the camera.
      frame.dispose();
    }
  };
}
