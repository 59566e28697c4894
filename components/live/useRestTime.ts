import { formatClock } from '@/lib/locale/numbers';
import { useLive } from '@/stores/live';

/** A rest with a length counts down and then overruns. One without counts up. Null during a set. */
export function useRestTime() {
  const restedSec = useLive((state) => state.restedSec);
  const leftSec = useLive((state) => state.restLeftSec);
  if (restedSec === null) return null;
  const isOver = leftSec !== null && leftSec <= 0;
  const time = isOver ? `+${formatClock(Math.abs(leftSec))}` : formatClock(leftSec ?? restedSec);
  return { isOver, title: isOver ? 'Rest over' : 'Rest', time };
}
