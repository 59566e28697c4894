import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect } from 'react';
import { CountdownPanel } from '@/components/session/CountdownPanel';
import { SetupPanel } from '@/components/session/SetupPanel';
import { useStageRoute } from '@/components/session/use-stage-route';
import { EXERCISE_IDS } from '@/lib/counting/exercises';
import { session, useSession } from '@/stores/session';

export default function SetupRoute() {
  const params = useLocalSearchParams();
  const asked = EXERCISE_IDS.find((id) => id === String(params.exercise).trim().toLowerCase());
  const exercise = useSession((state) => state.exercise);
  const started = useSession((state) => state.stage !== 'setup');

  useLayoutEffect(() => asked && session.open(asked), [asked]);
  useStageRoute('/setup');

  return started ? <CountdownPanel /> : <SetupPanel key={exercise} exercise={exercise} />;
}
