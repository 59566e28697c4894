// Altered copies of what there is to fit on, for what it has too little of.
import { beginMovement, extendMovement, type Movement } from '@/lib/counting/movement';
import type { Exercise } from '@/lib/exercises';
import type { Joint, Landmark, Landmarks, PoseFrame } from '@/lib/pose/frame';
import type { Between } from './examples/example';

const STEP_MS = 1000 / 30;

/** A real rep without its deep part. */
export function shallowCopy(rep: Movement, share: number, exercise: Exercise): Movement {
  const { start, steps, bottom, up, before } = rep;
  const copy = beginMovement(start, up, before);
  for (const step of steps.slice(1).filter(({ drop }) => drop <= share * bottom.drop))
    extendMovement(copy, { ...step, seenMs: start.seenMs + copy.steps.length * STEP_MS }, exercise);
  return copy;
}

/** Metres by which the pose model misplaces a joint: across the picture, and in depth. */
const ERROR = { across: 0.04, depth: 0.12 };
const PIXELS_PER_METRE = 100;

/** Exact joints with errors like the pose model's, which last for a second or so. */
export function withModelErrors(frames: PoseFrame[], between: Between): PoseFrame[] {
  const [depthScale, visibility] = [between(0.6, 1.2), between(0.6, 1)];
  const drift = (size: number) => {
    const [offset, phase, periodMs] = [between(-0.7, 0.7), between(0, 7), between(1500, 4000)];
    return (ms: number) => size * (offset + 0.6 * Math.sin(phase + (2 * Math.PI * ms) / periodMs));
  };
  const drifts: Partial<Record<Joint, ((ms: number) => number)[]>> = {};

  function misplace(joint: Joint, at: Landmark, ms: number): Landmark {
    drifts[joint] ??= [ERROR.across, ERROR.across, ERROR.depth].map(drift);
    const [x, y, z] = drifts[joint].map((errorAt) => errorAt(ms));
    const world = at.world!;
    return {
      x: at.x + PIXELS_PER_METRE * x,
      y: at.y + PIXELS_PER_METRE * y,
      confidence: at.confidence,
      visibility: visibility * at.confidence,
      world: { x: world.x + x, y: world.y + y, z: depthScale * world.z + z },
    };
  }

  return frames.map(({ landmarks, ...frame }) => ({
    ...frame,
    landmarks:
      landmarks &&
      (Object.fromEntries(
        Object.entries(landmarks).map(([joint, at]) => [
          joint,
          misplace(joint as Joint, at, frame.timestampMs),
        ]),
      ) as Landmarks),
  }));
}
