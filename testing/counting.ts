import { createRepCounter } from '@/lib/counting/counter';
import { EXERCISES } from '@/lib/exercises';

/** Runs frames through a fresh counter. */
export function countSet(exercise, frames) {
  const counter = createRepCounter(EXERCISES[exercise]);
  const readings = frames.map((frame) => counter.read(frame));
  const events = readings.flatMap((reading) => reading.events);
  return {
    readings,
    events,
    reps: events.filter(({ type }) => type === 'rep').length,
    partials: events.filter(({ type }) => type === 'partial').map(({ reason }) => reason),
  };
}

/** A copy of the frame with `change(landmark, joint)` merged into each landmark. */
export const alterLandmarks = (frame, change) => ({
  ...frame,
  landmarks:
    frame.landmarks &&
    Object.fromEntries(
      Object.entries(frame.landmarks).map(([joint, landmark]) => [
        joint,
        { ...landmark, ...change(landmark, joint) },
      ]),
    ),
});

/** The frames as a camera that is turned clockwise by this angle would give them, in a square. */
export function turned(frames, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f((degrees * Math.PI) / 180));
  const turn = ({ x, y }) => ({ x: cos * x - sin * y, y: sin * x + cos * y });
  return frames.map((frame) => {
    const side = Math.hypot(frame.width, frame.height);
    const turnedFrame = alterLandmarks(frame, ({ x, y, world }) => {
      const at = turn({ x: x - frame.width / 2, y: y - frame.height / 2 });
      return { x: at.x + side / 2, y: at.y + side / 2, world: { ...world, ...turn(world) } };
    });
    return { ...turnedFrame, width: side, height: side };
  });
}
