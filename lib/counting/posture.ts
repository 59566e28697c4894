// A camera does not say which way is up, so heights are taken along the working limb at the top of
// a rep, and in its lengths. They hold at any distance, and with the phone on its side.
import type { Exercise } from '@/lib/exercises';
import type { Point } from '@/lib/pose/tracker/plane';
import { along, minus } from './geometry';
import type { Profile } from './body-view';

/** The working limb, from its tip to its root. */
export const upOf = (pose: Profile, { limb: [root, , tip] }: Exercise): Point =>
  minus(pose[root], pose[tip]);

export function isStartPosture(pose: Profile, exercise: Exercise): boolean {
  const up = upOf(pose, exercise);
  return exercise.startPosture.every(({ joint, minHeight, maxHeight = Infinity }) => {
    const height = along(minus(pose[joint], pose[exercise.limb[2]]), up);
    return height > minHeight && height < maxHeight;
  });
}
