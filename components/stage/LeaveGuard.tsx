import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { FinishDialog } from '@/components/live/FinishDialog';
import { DiscardDialog } from '@/components/summary/DiscardDialog';
import { hasRepsToLose, live, useLive } from '@/stores/live';

/** Pauses and asks before the back button, the swipe or Android's back key drops reps. */
export function LeaveGuard() {
  const [asking, setAsking] = useState(false);
  const finished = useLive((state) => state.stage === 'summary');
  usePreventRemove(useLive(hasRepsToLose), () => {
    live.pause();
    setAsking(true);
  });
  if (!asking) return null;
  const close = () => setAsking(false);
  return finished ? <DiscardDialog onKeep={close} /> : <FinishDialog onClose={close} />;
}
