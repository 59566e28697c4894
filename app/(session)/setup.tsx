import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { CountdownPanel } from '@/components/setup/CountdownPanel';
import { SetupPanel } from '@/components/setup/SetupPanel';
import { useStageRoute } from '@/components/stage/useStageRoute';
import { EXERCISE_IDS } from '@/lib/model/exercise-id';
import { live, useLive } from '@/stores/live';

export default function SetupRoute() {
  const params = useLocalSearchParams();
  const asked = EXERCISE_IDS.find((id) => id === String(params.exercise).trim().toLowerCase());
  const exercise = useLive((state) => state.exercise);
  const started = useLive((state) => state.stage !== 'setup');

  useLayoutEffect(() => asked && live.open(asked), [asked]);
  useStageRoute('/setup');

  return started ? <CountdownPanel /> : <SetupPanel key={exercise} exercise={exercise} />;
}
