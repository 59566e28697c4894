import type { Exercise } from '@/lib/exercises';
import { isLowered, isBackAtStart, isStartPosture } from './movement';
import type { Moment } from './profile';
import type { CounterEvent, Phase } from './reading';
import { createSwingFinder, type Swing } from './swings';

const MIN_REP_GAP_MS = 600;
/** A straight limb in the wrong place may be a tracking glitch, for this long. */
const GLITCH_MS = 400;
/** An attempt at a rep goes at least this far below the top threshold. */
const MIN_DIP_DEG = 5;

/** The Up and Down states, and the attempts that fall short of them. */
export function createRepMachine(exercise: Exercise) {
  const { downBelowDeg, upAboveDeg } = exercise;
  const findSwing = createSwingFinder(upAboveDeg);
  let ready = false;
  /** Where the rep under way began. Null while the body is not in position. */
  let top: Moment | null = null;
  /** Its lowest point, once that is deep enough: the state is then Down. */
  let bottom: Moment | null = null;
  let countedAtMs = -Infinity;
  let bentAtMs = -Infinity;
  let previousDeg = 0;

  const cameBack = ({ start, bottom: low, end }: Swing) =>
    isLowered(end, low, exercise) && isBackAtStart(start.pose, end.pose, exercise);

  function count({ start, bottom: low, end }: Swing): CounterEvent {
    if (end.timeMs - countedAtMs < MIN_REP_GAP_MS)
      return { type: 'partial', reason: 'tooFast', minAngle: low.angleDeg };
    countedAtMs = end.timeMs;
    return { type: 'rep', minAngle: low.angleDeg, durationSec: (end.timeMs - start.timeMs) / 1000 };
  }

  function stepStraight(now: Moment): CounterEvent | null {
    const rep = top && bottom && { start: top, bottom, end: now };
    const complete = rep && cameBack(rep);
    if (rep && !complete && now.timeMs - bentAtMs < GLITCH_MS) return null;

    bottom = null;
    // A rep starts where the angle last stopped rising.
    if (rep || !top || now.angleDeg >= previousDeg) {
      top = isStartPosture(now.pose, exercise) ? now : null;
    }
    if (complete) return count(rep);
    if (ready || !top) return null;
    ready = true;
    return { type: 'ready' };
  }

  function stepBent(now: Moment): null {
    bentAtMs = now.timeMs;
    const deepest = now.angleDeg < (bottom?.angleDeg ?? downBelowDeg);
    if (top && deepest && isLowered(top, now, exercise)) bottom = now;
    return null;
  }

  function explain(swing: Swing): CounterEvent | null {
    const { start, bottom: low, end } = swing;
    const deep = low.angleDeg < downBelowDeg;
    const attempted =
      low.angleDeg < upAboveDeg - MIN_DIP_DEG &&
      isStartPosture(start.pose, exercise) &&
      isLowered(start, low, exercise) &&
      cameBack(swing);
    if (!attempted || (deep && end.angleDeg > upAboveDeg)) return null;
    return {
      type: 'partial',
      reason: deep ? 'notStraightened' : 'tooShallow',
      minAngle: low.angleDeg,
    };
  }

  return {
    phase: (): Phase => (bottom ? 'down' : 'up'),
    inPosition: () => top !== null,
    step(now: Moment): CounterEvent | null {
      const swing = findSwing(now);
      const event = now.angleDeg > upAboveDeg ? stepStraight(now) : stepBent(now);
      previousDeg = now.angleDeg;
      return event ?? (swing && explain(swing));
    },
  };
}
