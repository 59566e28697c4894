import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { hasUnsavedReps, useLive } from '@/stores/live';
import { DiscardDialog } from './DiscardDialog';

/** Asks before the back button, the swipe or Android's back key drops reps. */
export function LeaveGuard() {
  const [asking, setAsking] = useState(false);
  usePreventRemove(useLive(hasUnsavedReps), () => setAsking(true));
  return asking && <DiscardDialog onKeep={() => setAsking(false)} />;
}
