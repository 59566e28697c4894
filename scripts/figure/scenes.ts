// Drawn people who move about a room, for what one figure on one spot cannot show.
import type { ExerciseId } from '@/lib/model/exercise-id';
import { drawRoom, type Picture } from './canvas';
import { createFigure, type Choreography, type Figure } from './figure';
import { mix } from './vector';

/** Someone at any moment: a figure and its own time, or null while they are away. */
export type Actor = (timeSec: number) => [Figure, number] | null;

/** Part of an actor's day, whose time starts at 0. */
export type Act = [seconds: number, actor: Actor];

type Staging = Omit<Choreography, 'exercise' | 'moves'>;
type Place = { centreX: number; scale?: number; floorY?: number };

const [WIDTH, HEIGHT] = [640, 480];
const FLOOR_Y = 0.92;
const HOLD = [{ holdSec: 1 }];

export function perform(choreography: Choreography): Act {
  const figure = createFigure({ floorY: FLOOR_Y, ...choreography });
  return [figure.durationSec, (timeSec) => [figure, timeSec]];
}

const posed = (staging: Staging): [Figure, number] => [
  createFigure({ exercise: 'squat', moves: HOLD, floorY: FLOOR_Y, ...staging }),
  0,
];

export const away = (seconds: number): Act => [seconds, () => null];

/** Stands, shifting from foot to foot. */
export const loiter = (seconds: number, staging: Staging & Place): Act => [
  seconds,
  (timeSec) =>
    posed({
      ...staging,
      centreX: staging.centreX + 0.015 * Math.sin(1.3 * timeSec),
      topDeg: 172 + 4 * Math.sin(2.1 * timeSec),
    }),
];

/** Goes from one place to another, bobbing with each step. A larger scale is nearer. */
export function walk(seconds: number, from: Place, to: Place, staging: Staging = {}): Act {
  const heading = to.centreX < from.centreX ? 'left' : 'right';
  return [
    seconds,
    (timeSec) => {
      const share = timeSec / seconds;
      return posed({
        facing: to.centreX === from.centreX ? 'camera' : heading,
        centreX: mix(from.centreX, to.centreX, share),
        scale: mix(from.scale ?? 1, to.scale ?? 1, share),
        floorY: mix(from.floorY ?? FLOOR_Y, to.floorY ?? FLOOR_Y, share),
        topDeg: 168 + 8 * Math.cos(11 * timeSec),
        ...staging,
      });
    },
  ];
}

const crouch = (fromDeg: number, toDeg: number): Act => [
  1.5,
  (timeSec) => posed({ topDeg: mix(fromDeg, toDeg, timeSec / 1.5) }),
];

/** One act after another. The last goes on for ever. */
export function sequence(...acts: Act[]): Act {
  const actor: Actor = (timeSec) => {
    let index = 0;
    while (index < acts.length - 1 && timeSec >= acts[index][0]) timeSec -= acts[index++][0];
    return acts[index][1](timeSec);
  };
  return [acts.reduce((total, [seconds]) => total + seconds, 0), actor];
}

/** The room with these people in it, each drawn in front of the one before. */
export function drawScene(timeSec: number, ...acts: Act[]): Picture {
  const picture = drawRoom(WIDTH, HEIGHT, 0.8 * HEIGHT);
  for (const [, actor] of acts) {
    const [figure, figureSec] = actor(timeSec) ?? [];
    figure?.pictureAt(figureSec!, picture);
  }
  return picture;
}

const MAT = { centreX: 0.5 };
const DOOR = { centreX: 1.15 };
const WINDOW = { centreX: 0.2 };
const PHONE = { centreX: 0.5, scale: 2.2, floorY: 2 };
const plank = (holdSec: number) =>
  perform({ exercise: 'pushup', scale: 0.9, moves: [{ holdSec }] });

const SETS = [
  { exercise: 'pushup', scale: 0.9, repSec: 2, moves: [{ reps: 15 }] },
  { exercise: 'squat', repSec: 2.5, moves: [{ reps: 12 }] },
  { exercise: 'pushup', scale: 0.9, repSec: 1.5, moves: [{ reps: 20 }] },
] as const;

/** What the workout should count. */
export const WORKOUT_REPS: Record<ExerciseId, number> = { pushup: 15 + 20, squat: 12 };

/** Three sets of 30 s with two rests of 60 s, and a moment in the plank at either end. */
export const WORKOUT = sequence(
  plank(0.5),
  perform(SETS[0]),
  // Gets up, fetches water, drinks it and strolls about.
  plank(1.5),
  crouch(60, 174),
  loiter(6, MAT),
  walk(3, MAT, DOOR),
  away(12),
  walk(3, DOOR, MAT),
  loiter(17, { ...MAT, facing: 'camera' }),
  walk(2, MAT, WINDOW),
  loiter(8, { ...WINDOW, facing: 'left' }),
  walk(2, WINDOW, MAT),
  loiter(4, MAT),
  perform(SETS[1]),
  // Catches breath, looks at the phone, paces and gets down.
  loiter(15, MAT),
  walk(3, MAT, PHONE),
  loiter(8, { ...PHONE, facing: 'camera' }),
  walk(3, PHONE, MAT),
  walk(3, MAT, WINDOW),
  walk(3, WINDOW, MAT),
  loiter(21.5, MAT),
  crouch(174, 60),
  plank(2),
  perform(SETS[2]),
  plank(0.5),
);
