import { formatNumber } from '@/lib/locale/numbers';
import type { Session } from '@/lib/model/session';

/** "12 counted, 3 added by Lenient count, 1 taken off by you", or null for the camera's own count. */
export function correctionsText({
  reps,
  manualAdjust,
  lenientReps,
}: Pick<Session, 'reps' | 'manualAdjust' | 'lenientReps'>): string | null {
  const byHand = manualAdjust - lenientReps;
  const changes = [
    lenientReps > 0 && `${formatNumber(lenientReps)} added by Lenient count`,
    byHand !== 0 &&
      `${formatNumber(Math.abs(byHand))} ${byHand > 0 ? 'added' : 'taken off'} by you`,
  ].filter(Boolean);
  return changes.length > 0 ? [`${formatNumber(reps)} counted`, ...changes].join(', ') : null;
}
