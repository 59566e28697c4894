import { Slot } from 'expo-router';
import { StageFrame } from '@/components/stage/StageFrame';

export default function SessionLayout() {
  return (
    <StageFrame>
      <Slot />
    </StageFrame>
  );
}
