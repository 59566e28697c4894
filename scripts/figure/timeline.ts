import { mix } from './vector';

export interface Tempo {
  topDeg: number;
  bottomDeg: number;
  /** Down and up again, without the holds. */
  repSec: number;
  bottomHoldSec: number;
  topHoldSec: number;
}

export type Move =
  /** Reps, which may differ from the set's own angles and tempo. */
  | ({ reps: number } & Partial<Tempo>)
  /** Stays as it is. */
  | { holdSec: number }
  /** The room is empty. */
  | { absentSec: number };

interface Stretch {
  endSec: number;
  seconds: number;
  fromDeg: number;
  toDeg: number;
  present: boolean;
}

export function createTimeline(moves: readonly Move[], tempo: Tempo) {
  const stretches: Stretch[] = [];
  const add = (seconds: number, targetDeg?: number, present = true) => {
    const { endSec, toDeg: fromDeg } = stretches.at(-1) ?? { endSec: 0, toDeg: tempo.topDeg };
    const toDeg = targetDeg ?? fromDeg;
    if (seconds > 0) stretches.push({ endSec: endSec + seconds, seconds, fromDeg, toDeg, present });
  };

  for (const move of moves) {
    if ('holdSec' in move) add(move.holdSec);
    else if ('absentSec' in move) add(move.absentSec, tempo.topDeg, false);
    else {
      const { topDeg, bottomDeg, repSec, bottomHoldSec, topHoldSec } = { ...tempo, ...move };
      for (let rep = 0; rep < move.reps; rep++) {
        add(repSec / 2, bottomDeg);
        add(bottomHoldSec);
        add(repSec / 2, topDeg);
        add(topHoldSec);
      }
    }
  }
  const last = stretches[stretches.length - 1];

  return {
    durationSec: last.endSec,
    /** The measured joint's true angle, or null while absent. The end lasts for ever. */
    angleAt(timeSec: number): number | null {
      const { endSec, seconds, fromDeg, toDeg, present } =
        stretches.find((stretch) => timeSec < stretch.endSec) ?? last;
      const share = Math.min(1, 1 - (endSec - timeSec) / seconds);
      return present ? mix(fromDeg, toDeg, (1 - Math.cos(share * Math.PI)) / 2) : null;
    },
  };
}
