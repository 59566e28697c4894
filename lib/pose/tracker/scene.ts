// All that the tracker remembers of one camera's view.
import type { PoseFrame } from '../frame';
import { TRACKING } from './config';
import type { Box, Crop } from './crop';
import type { Image } from './image';
import {
  clearMotion,
  createMotionGrid,
  motionOutside,
  updateMotionGrid,
  type MotionGrid,
} from './motion-grid';
import { createPeople, dropLost, recentre, type People } from './people';
import { isShifted, type LightProfile } from './shake';
import type { FrameTiming } from './timing';

export interface Scene {
  width: number;
  height: number;
  timing: FrameTiming;
  grid: MotionGrid;
  profiles: LightProfile[];
  people: People;
  /** The unexplained motion at the last search. An empty picture keeps the last that there was. */
  motion: Box | null;
  /** When there last was any in an empty picture. */
  motionAtMs: number;
  shifted: boolean;
  shakenAtMs: number;
  searchedAtMs: number;
  /** The wait before motion beside the people tracked is searched. A fan makes it grow. */
  searchBackoffMs: number;
  reportedAtMs: number;
}

export function createScene(overview: Image, width: number, height: number): Scene {
  'worklet';
  return {
    width,
    height,
    timing: { nowMs: 0, gapMs: 0, nextGapMs: 0, timestampMs: NaN },
    grid: createMotionGrid(overview, width, height),
    profiles: [],
    people: createPeople(Math.min(width, height)),
    motion: null,
    motionAtMs: -Infinity,
    shifted: false,
    shakenAtMs: -Infinity,
    searchedAtMs: -Infinity,
    searchBackoffMs: TRACKING.movingMs,
    reportedAtMs: -Infinity,
  };
}

/** The picture has changed between upright and sideways. The people in it are still the same. */
export function resizeScene(old: Scene, overview: Image, width: number, height: number): Scene {
  'worklet';
  const { people, timing } = old;
  recentre(people, (width - old.width) / 2, (height - old.height) / 2, timing.nowMs);
  people.shortSide = Math.min(width, height);
  return { ...createScene(overview, width, height), people, timing };
}

/** What happens on every frame, skipped or not. */
export function advanceScene(scene: Scene, overview: Image): void {
  'worklet';
  const { timing, grid, people } = scene;
  updateMotionGrid(grid, overview);
  dropLost(people, timing.nowMs);
  const wasShifted = scene.shifted;
  scene.shifted = isShifted(scene.profiles, grid.levels, grid.gain, timing.nowMs);
  // A true shift shows in the next frame too, and a chance match does not.
  if (wasShifted && scene.shifted) scene.shakenAtMs = timing.nowMs;
}

/** What has moved since the last search, apart from the people tracked. */
export function unexplainedMotion({ grid, people }: Scene): Box | null {
  'worklet';
  const boxes = people.tracked.map(({ body }) => body.box);
  return motionOutside(grid, boxes);
}

/** Returns the unexplained motion, which the search is to account for. */
export function beginSearch(scene: Scene): Box | null {
  'worklet';
  const { people, grid, timing, width, height } = scene;
  const { movingMs, searchMs } = TRACKING;
  const motion = unexplainedMotion(scene);
  const isEmpty = people.tracked.length === 0;
  if (motion || !isEmpty) scene.motion = motion;
  if (motion && isEmpty) scene.motionAtMs = timing.nowMs;
  scene.searchBackoffMs =
    motion && !isEmpty ? Math.min(searchMs, 2 * scene.searchBackoffMs) : 2 * movingMs;
  scene.searchedAtMs = timing.nowMs;
  people.tracked.forEach((person) => (person.searchedAt = person.body));
  clearMotion(grid, { left: 0, top: 0, right: width, bottom: height });
  return motion;
}

function isSmall({ left, top, right, bottom }: Box, { width, height }: Scene): boolean {
  'worklet';
  return Math.max(right - left, bottom - top) < TRACKING.zoom * Math.max(width, height);
}

/** Where someone too small for a search of the whole picture would be: what moved, or the middle. */
export function closeUpOf(scene: Scene): Crop | null {
  'worklet';
  const { motion, people, width, height } = scene;
  const middle = { left: width / 2, top: height / 2, right: width / 2, bottom: height / 2 };
  const box = motion ?? (people.tracked.length === 0 ? middle : null);
  if (!box || !isSmall(box, scene)) return null;
  const radius = (TRACKING.zoom * Math.max(width, height)) / 2;
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, upX: 0, upY: -radius };
}

/** Why nobody is tracked, although something moves. */
export function faintnessOf(scene: Scene): PoseFrame['faint'] {
  'worklet';
  const { motion, timing, grid, width, height } = scene;
  if (scene.people.tracked.length > 0) return undefined;
  if (!motion || timing.nowMs - scene.motionAtMs > TRACKING.searchMs) return undefined;
  if (grid.brightness < TRACKING.targetBrightness / 2) return 'dim';
  // At an edge, it is part of someone who is outside the picture.
  const { left, top, right, bottom } = motion;
  const isWhole = left > 0 && top > 0 && right < width && bottom < height;
  return isWhole && isSmall(motion, scene) ? 'small' : undefined;
}
