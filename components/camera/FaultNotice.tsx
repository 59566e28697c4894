import CameraOff from 'lucide-react-native/icons/camera-off';
import { AddSetButton } from '@/components/history/AddSetButton';
import { Button } from '@/components/ui/Button';
import type { SourceFault } from '@/lib/pose/source';
import { live, useLive } from '@/stores/live';
import { CameraNotice } from './CameraNotice';
import { OpenSettingsButton } from './OpenSettingsButton';

const EXPLANATIONS: Record<SourceFault, { title: string; message: string }> = {
  denied: {
    title: 'Camera access is off',
    message: 'Reps are counted through the camera. Its picture is never stored or sent anywhere.',
  },
  'no-camera': {
    title: 'No camera found',
    message: 'Reps are counted through a camera, and this device has none that the app can use.',
  },
  insecure: {
    title: 'The camera needs HTTPS',
    message:
      'A browser offers its camera only to a secure page. Open the app at an address that begins with https://.',
  },
  'download-failed': {
    title: 'The download stopped',
    message:
      'Pose detection is not stored on this device yet. Check your connection and try again.',
  },
  'model-failed': {
    title: 'Pose detection did not load',
    message: 'The model that finds your body could not start. Close other apps and try again.',
  },
  'tracking-failed': {
    title: 'Pose detection stopped',
    message: 'The model that finds your body failed on the camera’s picture. Try again.',
  },
  'camera-error': {
    title: 'The camera stopped',
    message: 'It reported a problem. If another app is using it, close that app and try again.',
  },
  'no-frames': {
    title: 'No picture from the camera',
    message: 'The camera has sent nothing for 10 seconds. Try again, or restart the app.',
  },
  interrupted: {
    title: 'The camera was interrupted',
    message: 'A call or another app took the camera. Try again when it is free.',
  },
};

export function FaultNotice({ fault }: { fault: SourceFault }) {
  const cause = useLive((state) => state.faultCause);
  const exercise = useLive((state) => state.exercise);
  return (
    <CameraNotice icon={CameraOff} {...EXPLANATIONS[fault]} smallPrint={cause}>
      {fault === 'denied' && <OpenSettingsButton />}
      {fault !== 'insecure' && <Button label="Try again" look="outline" onPress={live.resume} />}
      <AddSetButton exercise={exercise} />
    </CameraNotice>
  );
}
