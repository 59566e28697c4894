import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { FinishDialog } from '@/components/live/FinishDialog';
import { DiscardDialog } from '@/components/summary/DiscardDialog';
import { hasRepsToLose, live, useLive } from '@/stores/live';

/** Asks before Finish, the back button, the swipe or Android's back key drops reps. */
export function LeaveGuard() {
  const stage = useLive((state) => state.stage);
  const askingToKeep = useLive((state) => state.askingToKeep);
  const [leaving, setLeaving] = useState(false);
  const [lastStage, setLastStage] = useState(stage);
  if (stage !== lastStage) {
    setLastStage(stage);
    setLeaving(false);
  }
  usePreventRemove(useLive(hasRepsToLose), () => {
    live.pause();
    setLeaving(true);
  });
  if (!leaving && !askingToKeep) return null;
  const stay = () => setLeaving(false);
  return stage === 'summary' ? <DiscardDialog onKeep={stay} /> : <FinishDialog onClose={stay} />;
}
