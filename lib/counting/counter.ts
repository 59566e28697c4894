import type { Exercise } from './exercises';
import { trackedSides } from './framing';
import { angleAt } from './geometry';
import type { CounterEvent, Phase, RepCounter } from './reading';

const MIN_REP_GAP_MS = 600;

export function createRepCounter(exercise: Exercise): RepCounter {
  const { limb, downBelowDeg, upAboveDeg } = exercise;
  let phase: Phase | null = null;
  let minAngle = 180;
  let leftTopAtMs = 0;
  let countedAtMs = -Infinity;

  function advance(angle: number, nowMs: number): CounterEvent[] {
    minAngle = Math.min(minAngle, angle);
    if (phase && angle < downBelowDeg) phase = 'down';
    if (angle <= upAboveDeg) return [];
    const before = phase;
    const rep = { type: 'rep', minAngle, durationSec: (nowMs - leftTopAtMs) / 1000 } as const;
    phase = 'up';
    minAngle = angle;
    leftTopAtMs = nowMs;
    if (before !== 'down') return before ? [] : [{ type: 'ready' }];
    if (nowMs - countedAtMs < MIN_REP_GAP_MS) return [{ type: 'partial', reason: 'tooFast' }];
    countedAtMs = nowMs;
    return [rep];
  }

  return {
    read({ landmarks, timestampMs }) {
      const [side] = landmarks ? trackedSides(landmarks, exercise.neededJoints) : [];
      const [root, hinge, tip] = landmarks && side ? limb.map((j) => landmarks[`${side}${j}`]) : [];
      const angle = side ? angleAt(hinge, root, tip) : upAboveDeg;
      const events = side ? advance(angle, timestampMs) : [];
      return {
        usable: side !== undefined,
        atTop: angle > upAboveDeg,
        phase: phase ?? 'up',
        depth: Math.max(0, (upAboveDeg - angle) / (upAboveDeg - downBelowDeg)),
        hipsOutOfLine: false,
        events,
      };
    },
    restart() {
      phase = null;
      countedAtMs = -Infinity;
    },
  };
}
