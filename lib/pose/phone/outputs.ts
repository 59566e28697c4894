import { CommonResolutions, VisionCamera } from 'react-native-vision-camera';
import { provider } from 'react-native-vision-camera-worklets';

function createOutputs() {
  const frames = VisionCamera.createFrameOutput({
    // Android's preview is 4:3 as well, and iOS's shares this format, so the two line up.
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    // Frames arrive upright, which `frame.orientation` could not be trusted to achieve on Android.
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    allowDeferredStart: true,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  return {
    frames,
    frameThread: provider.createRuntimeForThread(frames.thread),
    preview: VisionCamera.createPreviewOutput(),
  };
}

let outputs: ReturnType<typeof createOutputs> | undefined;

/** Made on first use and kept, since each frame output brings a JavaScript runtime of its own. */
export const cameraOutputs = () => (outputs ??= createOutputs());
