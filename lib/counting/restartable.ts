import type { PoseFrame } from '@/lib/pose/frame';
import type { Reading, RepCounter } from './reading';

const CUT_REP = { type: 'partial', reason: 'outOfView', hidden: 'picture' } as const;

const angleInRep = (reading: Reading) =>
  reading.inPosition && !reading.atTop ? reading.angleDeg! : Infinity;

/**
 * Starts again at the next top when told to, and when the picture turns between upright and
 * sideways, since places in it can then not be compared. A rep that a turn cuts is out of view.
 */
export function createRestartable(create: () => (frame: PoseFrame) => Reading): RepCounter {
  let read = create();
  let last: { frame: PoseFrame; reading: Reading } | undefined;
  /** The least angle from a turn until the next top. It is finite if a rep was under way. */
  let minAngle: number | undefined;

  return {
    read(frame) {
      if (last && (frame.width !== last.frame.width || frame.height !== last.frame.height)) {
        read = create();
        minAngle ??= angleInRep(last.reading);
      }
      const reading = read(frame);
      last = { frame, reading };
      if (minAngle === undefined) return reading;
      minAngle = Math.min(minAngle, angleInRep(reading));
      if (reading.events.length === 0) return reading;

      const cut = { ...CUT_REP, mayBeShallow: true, minAngle, durationSec: 0 };
      minAngle = undefined;
      return { ...reading, events: Number.isFinite(cut.minAngle) ? [cut] : [] };
    },
    restart() {
      read = create();
      last = minAngle = undefined;
    },
  };
}
