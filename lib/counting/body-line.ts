import type { Exercise } from '@/lib/exercises';
import { angleAt, distance } from './geometry';
import type { Moment, Profile } from './profile';

/** Knees bent further than this are on the floor, and the body line ends at them. */
const KNEELING_BELOW_DEG = 145;
/** Seen from the head or the feet, the body is shorter than this many arms, and its line is unknown. */
const MIN_SIDE_ON_LENGTH = 1.35;
/** The cue comes quickly and goes slowly, so that it never flickers. */
const SHOW_AFTER_MS = 400;
const HIDE_AFTER_MS = 900;

function isOutOfLine(pose: Profile, atTop: boolean, limitDeg: number): boolean {
  const { Shoulder, Elbow, Wrist, Hip, Knee, Ankle } = pose;
  const armLength = distance(Shoulder, Elbow) + distance(Elbow, Wrist);
  const bodyLength = distance(Shoulder, Hip) + distance(Hip, Knee);
  if (bodyLength < MIN_SIDE_ON_LENGTH * armLength) return false;
  const kneeling = angleAt(Knee, Hip, Ankle) < KNEELING_BELOW_DEG;
  // On all fours with straight arms is a rest, or the way down to the floor.
  if (kneeling && atTop) return false;
  return angleAt(Hip, Shoulder, kneeling ? Knee : Ankle) <= limitDeg;
}

/** Whether to show "Keep hips level". The moment is null while nobody is doing the exercise. */
export function createBodyLineWatch({ bodyLineAboveDeg, upAboveDeg }: Exercise) {
  let showing = false;
  let disagreedMs = 0;

  return function watch(now: Moment | null, elapsedMs: number): boolean {
    if (bodyLineAboveDeg === undefined) return false;
    const outOfLine =
      now !== null && isOutOfLine(now.pose, now.angleDeg > upAboveDeg, bodyLineAboveDeg);
    disagreedMs = outOfLine === showing ? 0 : disagreedMs + elapsedMs;
    if (disagreedMs >= (showing ? HIDE_AFTER_MS : SHOW_AFTER_MS)) {
      showing = outOfLine;
      disagreedMs = 0;
    }
    return showing;
  };
}
