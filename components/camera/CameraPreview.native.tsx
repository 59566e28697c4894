import { StyleSheet } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';
import { cameraOutputs } from '@/lib/pose/phone/outputs';

export function CameraPreview() {
  return (
    <NativePreviewView
      style={StyleSheet.absoluteFill}
      previewOutput={cameraOutputs().preview}
      resizeMode="contain"
      // Android's default surface ignores rounded corners and screen transitions.
      implementationMode="compatible"
    />
  );
}
