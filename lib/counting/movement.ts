// Tells the exercise from other movements that bend the same joint. Everything is measured along
// the limb and in limb lengths, so it holds at any distance and whichever way up the phone is.
import type { LimbJoint } from '@/lib/pose/frame';
import type { Exercise } from '@/lib/exercises';
import { cross, distance, dot, lengthOf, minus } from './geometry';
import type { Moment, Profile } from './profile';

/** Shares of the body's descent by which a planted hand or foot may seem to sink, and to slip. */
const PLANTED_SHARE = 0.7;
const SLIP_SHARE = 1.2;
/** A carried joint sinks at least this share of the way that the limb's root does. */
const CARRIED_SHARE = 0.4;
/** Limb lengths from the body's line, beyond which a hand is not merely hanging beside it. */
const PROP_REACH = 0.3;
/** Limb lengths between where a rep starts and where it ends. */
const MAX_DRIFT = 0.7;

/** The limb from tip to root: "up", at the top of a rep. */
const upOf = (pose: Profile, { limb: [root, , tip] }: Exercise) => minus(pose[root], pose[tip]);

export function isStartPosture(pose: Profile, exercise: Exercise): boolean {
  const up = upOf(pose, exercise);
  return exercise.startPosture.every(({ joint, minHeight, maxHeight = Infinity }) => {
    const height = dot(minus(pose[joint], pose[exercise.limb[2]]), up) / dot(up, up);
    return height > minHeight && height < maxHeight;
  });
}

/** Whether the body at the second moment is lowered from the first onto planted hands or feet. */
export function isLowered(
  { pose: top }: Moment,
  { pose: low, splayDeg }: Moment,
  exercise: Exercise,
): boolean {
  const { limb, maxTipLift, carriedJoint, freeJoint, maxSplayDeg = 180 } = exercise;
  const [root, , tip] = limb;
  const up = upOf(top, exercise);
  const sink = (joint: LimbJoint) => dot(minus(top[joint], low[joint]), up) / lengthOf(up);
  const sank = sink(root);
  const isPlanted = (joint: LimbJoint) =>
    sink(joint) < PLANTED_SHARE * sank &&
    -sink(joint) < maxTipLift * sank &&
    distance(top[joint], low[joint]) < SLIP_SHARE * sank;
  // Sinking back from a plank onto the knees is a squat on its side, but for the propping hands.
  const liesAcrossFrame = Math.abs(up.x) > Math.abs(up.y);
  const isProp = (joint: LimbJoint) =>
    isPlanted(joint) && Math.abs(cross(minus(top[joint], top[tip]), up)) > PROP_REACH * dot(up, up);

  return (
    isPlanted(tip) &&
    splayDeg <= maxSplayDeg &&
    !(carriedJoint && sink(carriedJoint) < CARRIED_SHARE * sank) &&
    !(freeJoint && liesAcrossFrame && isProp(freeJoint))
  );
}

export function isBackAtStart(start: Profile, end: Profile, exercise: Exercise): boolean {
  const [root, , tip] = exercise.limb;
  const drift = Math.max(distance(start[root], end[root]), distance(start[tip], end[tip]));
  return drift < MAX_DRIFT * lengthOf(upOf(start, exercise)) && isStartPosture(end, exercise);
}
