import { Slot } from 'expo-router';
import { SessionFrame } from '@/components/session/SessionFrame';

export default function SessionLayout() {
  return (
    <SessionFrame>
      <Slot />
    </SessionFrame>
  );
}
