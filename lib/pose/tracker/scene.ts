// All that the tracker remembers of one camera's view.
import type { PoseFrame } from '../frame';
import { createAttention, knownBoxes, passTime, type Attention } from './attention';
import { TRACKING } from './config';
import type { Box, Crop } from './crop';
import { createGlance, glanceAt, settle, stirOutside, type Glance } from './glance';
import type { Image } from './image';
import { tick, type Clock } from './schedule';
import { isShifted, type Outline } from './shake';

export interface Scene {
  width: number;
  height: number;
  clock: Clock;
  glance: Glance;
  outlines: Outline[];
  attention: Attention;
  /** The last movement in an otherwise empty picture. */
  stir: Box | null;
  stirredAtMs: number;
  /** When a clear person was last refused as too far away to be the trainee. */
  farAtMs: number;
  shifted: boolean;
  shakenAtMs: number;
  searchedAtMs: number;
  reportedAtMs: number;
}

export function createScene(image: Image): Scene {
  'worklet';
  const { width, height } = image;
  return {
    width,
    height,
    clock: { nowMs: 0, gapMs: 0, nextGapMs: 0, timestampMs: NaN },
    glance: createGlance(image),
    outlines: [],
    attention: createAttention(Math.min(width, height)),
    stir: null,
    stirredAtMs: -Infinity,
    farAtMs: -Infinity,
    shifted: false,
    shakenAtMs: -Infinity,
    searchedAtMs: -Infinity,
    reportedAtMs: -Infinity,
  };
}

/** What happens on every frame, skipped or not. */
export function advanceScene(scene: Scene, image: Image): void {
  'worklet';
  const { clock, glance, attention } = scene;
  tick(clock, image.timestampMs);
  glanceAt(glance, image);
  passTime(attention, clock.nowMs);
  const wasShifted = scene.shifted;
  scene.shifted = isShifted(scene.outlines, glance.levels, glance.gain, clock.nowMs);
  // A true shift shows in the next frame too, and a chance likeness does not.
  if (wasShifted && scene.shifted) scene.shakenAtMs = clock.nowMs;
}

/** Returns what has stirred since the last search, apart from the people known. */
export function beginSearch(scene: Scene): Box | null {
  'worklet';
  const { attention, glance, clock, width, height } = scene;
  const stir = stirOutside(glance, knownBoxes(attention));
  if (stir && attention.people.length === 0) {
    scene.stir = stir;
    scene.stirredAtMs = clock.nowMs;
  }
  scene.searchedAtMs = clock.nowMs;
  settle(glance, { left: 0, top: 0, right: width, bottom: height });
  return stir;
}

function isSmall({ left, top, right, bottom }: Box, { width, height }: Scene): boolean {
  'worklet';
  return Math.max(right - left, bottom - top) < TRACKING.zoom * Math.max(width, height);
}

/** Where someone too small for a search of the whole picture would be: what moved, or the middle. */
export function closeUpOf(scene: Scene): Crop | null {
  'worklet';
  const { width, height } = scene;
  const box = scene.stir ?? {
    left: width / 2,
    top: height / 2,
    right: width / 2,
    bottom: height / 2,
  };
  if (!isSmall(box, scene)) return null;
  const radius = (TRACKING.zoom * Math.max(width, height)) / 2;
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, upX: 0, upY: -radius };
}

/** Why nobody is tracked, although something moves. */
export function faintnessOf(scene: Scene): PoseFrame['faint'] {
  'worklet';
  const { stir, clock, glance, width, height } = scene;
  if (scene.attention.people.length > 0) return undefined;
  if (clock.nowMs - scene.farAtMs <= TRACKING.routineMs) return 'small';
  // A screen's picture moves beyond the person in it.
  if (scene.attention.hold?.bystanders.length) return undefined;
  if (!stir || clock.nowMs - scene.stirredAtMs > TRACKING.routineMs) return undefined;
  if (glance.brightness < TRACKING.targetBrightness / 2) return 'dim';
  // At an edge, it is part of someone who is outside the picture.
  const isWhole = stir.left > 0 && stir.top > 0 && stir.right < width && stir.bottom < height;
  return isWhole && isSmall(stir, scene) ? 'small' : undefined;
}
