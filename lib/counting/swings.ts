import type { Moment } from './profile';

/** A change of angle smaller than this is a wobble, not an attempt at a rep. */
const MIN_SWING_DEG = 20;
/** A rise that stays short of the top is over once it sinks again by this much, or stalls. */
const TURN_DEG = 12;
const STALL_MS = 1200;
const STALL_DEG = 3;

/** One movement down and up again, however deep or high. */
export interface Swing {
  start: Moment;
  bottom: Moment;
  end: Moment;
}

/** Finds swings from the angle's turning points, so that reps that fall short can be explained. */
export function createSwingFinder(upAboveDeg: number) {
  let swing: Swing | null = null;
  /** The last moment at which the rise gained clearly. */
  let gain: Moment | null = null;
  let previousDeg = 0;

  function begin(start: Moment, now: Moment): void {
    swing = { start, bottom: now, end: now };
    gain = now;
  }

  /** Returns the swing that this moment ends, if any. */
  return function step(now: Moment): Swing | null {
    const rising = now.angleDeg >= previousDeg;
    previousDeg = now.angleDeg;
    if (!swing || !gain) {
      begin(now, now);
      return null;
    }
    const { start, bottom } = swing;
    const atTop = now.angleDeg > upAboveDeg;

    if (start.angleDeg - bottom.angleDeg < MIN_SWING_DEG) {
      if (now.angleDeg >= start.angleDeg || (atTop && rising)) begin(now, now);
      else if (now.angleDeg < bottom.angleDeg) begin(start, now);
      return null;
    }

    if (now.angleDeg > swing.end.angleDeg) swing.end = now;
    if (now.angleDeg > gain.angleDeg + STALL_DEG) gain = now;
    const { end } = swing;
    const cameBack = end.angleDeg - bottom.angleDeg >= MIN_SWING_DEG;
    const gaveUp = end.angleDeg - now.angleDeg > TURN_DEG || now.timeMs - gain.timeMs > STALL_MS;
    if ((atTop && rising) || (cameBack && gaveUp)) {
      begin(end, now);
      return { start, bottom, end };
    }
    if (now.angleDeg < bottom.angleDeg) begin(start, now);
    return null;
  };
}
