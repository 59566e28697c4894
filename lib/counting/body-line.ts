import type { Exercise } from '@/lib/exercises';
import { distance } from '@/lib/pose/tracker/plane';
import { along, angleAt, minus, mix } from './geometry';
import { hasLeftTop, type Movement, type Step } from './movement';
import { TUNING } from './tuning';

/** How the hips are out of line, if they are. From the front that is unknown. */
function faultOf({ pose, length }: Step, { up }: Movement, limitDeg: number) {
  const { Shoulder, Hip, Knee, Ankle } = pose;
  if (distance(Shoulder, Hip) + distance(Hip, Knee) < TUNING.minSideOnLength * length) return null;
  const kneeling = angleAt(Knee, Hip, Ankle) < TUNING.foldedBelowDeg;
  const foot = kneeling ? Knee : Ankle;
  if (angleAt(Hip, Shoulder, foot) > limitDeg) return null;
  const share = along(minus(Hip, Shoulder), minus(foot, Shoulder));
  const onLine = { x: mix(Shoulder.x, foot.x, share), y: mix(Shoulder.y, foot.y, share) };
  return along(minus(Hip, onLine), up) < 0 && !kneeling ? 'sagging' : 'raised';
}

/** Whether to show "Keep hips level". The movement is null while nobody is doing the exercise. */
export function createBodyLineWatch({ bodyLineAboveDeg, upAboveDeg }: Exercise) {
  let showing = false;
  let agreedAtMs = 0;
  let loweredAtMs = -Infinity;

  return function watch(now: Step, movement: Movement | null): boolean {
    if (bodyLineAboveDeg === undefined) return false;
    const fault = movement && faultOf(now, movement, bodyLineAboveDeg);
    const lowering = movement?.bottom === now && hasLeftTop(movement) && now.angleDeg < upAboveDeg;
    if (lowering && fault) loweredAtMs = now.timeMs;
    // Raised hips are also how one gets up, gets down and rests, so only a rep made so is a fault.
    const inRep = showing ? now.timeMs - loweredAtMs < TUNING.patienceMs / 2 : lowering;
    const outOfLine = fault === 'sagging' || (fault === 'raised' && inRep);
    if (
      outOfLine !== showing &&
      now.timeMs - agreedAtMs >= (showing ? TUNING.cueLingerMs : TUNING.blinkMs)
    )
      showing = outOfLine;
    if (outOfLine === showing) agreedAtMs = now.timeMs;
    return showing;
  };
}
