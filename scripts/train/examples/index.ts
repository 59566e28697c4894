import type { ExerciseId } from '@/lib/model/exercise-id';
import type { PoseFrame } from '@/lib/pose/frame';
import { animate, mapPose } from '@/testing/puppet';
import { film, FILM_FPS } from '../film';
import type { Between, Example, Examples } from './example';
import { pushupExamples } from './pushup';
import { squatExamples } from './squat';

export const EXAMPLES: Record<ExerciseId, Examples> = {
  pushup: pushupExamples,
  squat: squatExamples,
};

/** One performance, by a body of its own build, from any side. */
export function filmExample(example: Example, between: Between): PoseFrame[] {
  const [first, keys] = example(between);
  const build = mapPose(first, (point) => point.map(() => between(-0.015, 0.015)));
  const poses = animate(first, keys, FILM_FPS).map(
    (body) =>
      body &&
      mapPose(body, (point, joint) => point.map((value, axis) => value + build[joint][axis])),
  );
  const camera = { yawDeg: between(0, 360), heightM: between(0.4, 1), distanceM: between(2.9, 4) };
  return film(poses, camera);
}
