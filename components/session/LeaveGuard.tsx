import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { hasUnsavedReps, useSession } from '@/stores/session';
import { DiscardDialog } from './DiscardDialog';

/** Asks before any way back, whether button, gesture or key, drops reps. */
export function LeaveGuard() {
  const [asking, setAsking] = useState(false);
  usePreventRemove(useSession(hasUnsavedReps), () => setAsking(true));
  return asking && <DiscardDialog onKeep={() => setAsking(false)} />;
}
