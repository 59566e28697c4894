import { createFigure, type Choreography, type Figure } from '@/scripts/figure/figure';
import type { ExerciseId } from '@/lib/model/exercise-id';

/** One person in front of one phone: the same size and floor for either exercise. */
const STAGING: Record<ExerciseId, Partial<Choreography>> = {
  pushup: { scale: 0.8, floorY: 0.92 },
  squat: { scale: 1, floorY: 0.92 },
};

/** The parts one after another, as one figure. */
export function drawnWorkout(parts: Choreography[]): Figure {
  let durationSec = 0;
  const timed = parts.map((part) => {
    const figure = createFigure({ ...STAGING[part.exercise], ...part });
    const startSec = durationSec;
    durationSec += figure.durationSec;
    return { figure, startSec, pictures: new Map() };
  });
  const partAt = (timeSec: number) => timed.findLast(({ startSec }) => startSec <= timeSec);
  const [{ figure: first }] = timed;
  const frameTimes = (fps: number) =>
    Array.from({ length: Math.round(durationSec * fps) + 1 }, (_, index) => index / fps);

  function angleAt(timeSec: number) {
    const { figure, startSec } = partAt(timeSec);
    return figure.angleAt(timeSec - startSec);
  }

  function poseAt(timeSec: number) {
    const { figure, startSec } = partAt(timeSec);
    return { ...figure.poseAt(timeSec - startSec), timestampMs: first.poseAt(timeSec).timestampMs };
  }

  return {
    ...first,
    durationSec,
    angleAt,
    poseAt,
    frameTimes,
    poseFrames: (fps) => frameTimes(fps).map(poseAt),
    // Most of a workout is rest and repeats, so each posture is drawn once.
    pictureAt(timeSec) {
      const { figure, startSec, pictures } = partAt(timeSec);
      const angle = angleAt(timeSec)?.toFixed(1);
      if (!pictures.has(angle)) pictures.set(angle, figure.pictureAt(timeSec - startSec));
      return pictures.get(angle);
    },
  };
}
