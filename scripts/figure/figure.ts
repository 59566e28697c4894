import type { ExerciseId } from '@/lib/model/exercise-id';
import {
  LIMB_JOINTS,
  SIDES,
  type Landmark,
  type Landmarks,
  type Point3,
  type PoseFrame,
} from '@/lib/pose/frame';
import { bodyCapsules } from './body';
import { drawCapsules, drawRoom, type Picture, type Rgb } from './canvas';
import { noseOf, onSide, POSTURES, type Posture } from './posture';
import { createTimeline, type Move, type Tempo } from './timeline';
import { radians } from './vector';

export interface Choreography extends Partial<Tempo> {
  exercise: ExerciseId;
  /** For example `[{ holdSec: 2 }, { reps: 10 }, { absentSec: 5 }, { reps: 3, bottomDeg: 130 }]`. */
  moves: readonly Move[];
  facing?: keyof typeof YAW_DEG;
  /** How far a push-up's body line bends at the hips: sagging above 0, piked below. */
  hipSagDeg?: number;
  width?: number;
  height?: number;
  /** Where the figure meets the floor, as shares of the frame's width and height. */
  centreX?: number;
  floorY?: number;
  /** At 1 the figure fits the frame with a margin. */
  scale?: number;
  shirt?: Rgb;
}

/** A drawn person whose true joint angles are known at every moment. */
export interface Figure {
  width: number;
  height: number;
  durationSec: number;
  /** The measured joint's true angle, or null while the figure is absent. */
  angleAt(timeSec: number): number | null;
  /** Draws into an empty room, or in front of what `onto` already shows. */
  pictureAt(timeSec: number, onto?: Picture): Picture;
  /** What a perfect tracker would report. */
  poseAt(timeSec: number): PoseFrame;
  /** Every frame time, in seconds, from start to end. */
  frameTimes(fps: number): number[];
  poseFrames(fps: number): PoseFrame[];
}

const YAW_DEG = { right: 0, camera: 90, left: 180 };

const STAGING: Record<ExerciseId, { bottomDeg: number; floorY: number; metres: number[] }> = {
  pushup: { bottomDeg: 72, floorY: 0.72, metres: [2.3, 1.4] },
  squat: { bottomDeg: 80, floorY: 0.92, metres: [1.5, 2.15] },
};

/** A camera's clock starts anywhere, so code must not rely on it starting at zero. */
const CLOCK_ORIGIN_MS = 86_400_000;

export function createFigure(choreography: Choreography): Figure {
  const staging = STAGING[choreography.exercise];
  const {
    exercise,
    moves,
    facing = 'right',
    hipSagDeg = 0,
    width = 640,
    height = 480,
    centreX = 0.5,
    floorY = staging.floorY,
    scale = 1,
    shirt = [200, 56, 52],
    topDeg = 174,
    bottomDeg = staging.bottomDeg,
    repSec = 2,
    bottomHoldSec = 0,
    topHoldSec = 0,
  } = choreography;
  const timeline = createTimeline(moves, { topDeg, bottomDeg, repSec, bottomHoldSec, topHoldSec });
  const pixelsPerMetre = scale * Math.min(width / staging.metres[0], height / staging.metres[1]);
  const cos = Math.cos(radians(YAW_DEG[facing]));
  const sin = Math.sin(radians(YAW_DEG[facing]));

  // No perspective, so that an angle in the picture is the true one from the side.
  const project = ({ x, y, z }: Point3): Point3 => ({
    x: centreX * width + (x * cos - z * sin) * pixelsPerMetre,
    y: floorY * height - y * pixelsPerMetre,
    z: -(x * sin + z * cos) * pixelsPerMetre,
  });

  function postureAt(timeSec: number) {
    const angleDeg = timeline.angleAt(timeSec);
    return angleDeg === null ? null : POSTURES[exercise](angleDeg, hipSagDeg);
  }

  function landmarksOf(posture: Posture): Landmarks {
    const hips = project(posture.Hip);
    const landmark = (point: Point3): Landmark => {
      const { x, y, z } = project(point);
      const confidence = x >= 0 && x < width && y >= 0 && y < height ? 0.99 : 0.05;
      const onFarSide = point.z * cos < -0.01;
      const world = {
        x: (x - hips.x) / pixelsPerMetre,
        y: (y - hips.y) / pixelsPerMetre,
        z: (z - hips.z) / pixelsPerMetre,
      };
      return { x, y, confidence, visibility: confidence * (onFarSide ? 0.3 : 1), world };
    };
    const limbs = SIDES.flatMap((side) =>
      LIMB_JOINTS.map((joint) => [side + joint, landmark(onSide(posture, side, joint))]),
    );
    return { nose: landmark(noseOf(posture)), ...Object.fromEntries(limbs) };
  }

  function pictureAt(timeSec: number, onto?: Picture) {
    const picture = onto ?? drawRoom(width, height, floorY * height - 0.25 * pixelsPerMetre);
    const posture = postureAt(timeSec);
    const capsules = (posture ? bodyCapsules(posture, shirt) : []).map((capsule) => ({
      from: project(capsule.from),
      to: project(capsule.to),
      fromRadius: capsule.fromRadius * pixelsPerMetre,
      toRadius: capsule.toRadius * pixelsPerMetre,
      color: capsule.color,
    }));
    drawCapsules(picture, capsules);
    return picture;
  }

  function poseAt(timeSec: number): PoseFrame {
    const posture = postureAt(timeSec);
    const timestampMs = CLOCK_ORIGIN_MS + timeSec * 1000;
    const landmarks = posture && landmarksOf(posture);
    return { timestampMs, width, height, landmarks, brightness: 0.65 };
  }

  const frameTimes = (fps: number) =>
    Array.from({ length: Math.round(timeline.durationSec * fps) + 1 }, (_, index) => index / fps);

  return {
    ...timeline,
    width,
    height,
    pictureAt,
    poseAt,
    frameTimes,
    poseFrames: (fps) => frameTimes(fps).map(poseAt),
  };
}
