// All that the tracker remembers of one camera's view.
'worklet';
import type { PoseFrame } from '../frame';
import { TRACKING } from './config';
import type { Crop } from './crop';
import type { Box } from './plane';
import type { Image } from './image';
import { clearMotion, createMotionGrid, motionOutside, updateMotionGrid } from './motion-grid';
import { createPeople, dropLost, recentre, type Person } from './people';
import { isShifted, type LightProfile } from './shake';
import { createTiming, tick } from './timing';

function createScene({ width, height }: Image, overview: Image) {
  return {
    width,
    height,
    timing: createTiming(),
    grid: createMotionGrid(overview, width, height),
    profiles: [] as LightProfile[],
    people: createPeople(Math.min(width, height)),
    /** The unexplained motion at the last search. An empty picture keeps the last that there was. */
    motion: null as Box | null,
    /** When there last was any in an empty picture. */
    motionAtMs: -Infinity,
    shifted: false,
    shakenAtMs: -Infinity,
    searchedAtMs: -Infinity,
    /** The wait before motion beside the people tracked is searched. A fan makes it grow. */
    searchBackoffMs: TRACKING.movingMs,
    reportedAtMs: -Infinity,
  };
}

export type Scene = ReturnType<typeof createScene>;

/** The picture has changed between upright and sideways. The people in it are still the same. */
function resizeScene(old: Scene, image: Image, overview: Image): Scene {
  const { people, timing } = old;
  recentre(people, (image.width - old.width) / 2, (image.height - old.height) / 2, timing.nowMs);
  people.shortSide = Math.min(image.width, image.height);
  return { ...createScene(image, overview), people, timing };
}

/** What happens on every frame, skipped or not. `overview` is the image, or a small copy. */
export function advanceScene(last: Scene | null, image: Image, overview: Image): Scene {
  const old = last ?? createScene(image, overview);
  tick(old.timing, image.timestampMs);
  const isResized = old.width !== image.width || old.height !== image.height;
  const scene = isResized ? resizeScene(old, image, overview) : old;
  const { timing, grid, people } = scene;
  updateMotionGrid(grid, overview);
  dropLost(people, timing.nowMs);
  const wasShifted = scene.shifted;
  scene.shifted = isShifted(scene.profiles, grid.levels, grid.gain, timing.nowMs);
  // A true shift shows in the next frame too, and a chance match does not.
  if (wasShifted && scene.shifted) scene.shakenAtMs = timing.nowMs;
  return scene;
}

/** What has moved since the last search, apart from the people tracked. */
export function unexplainedMotion({ grid, people }: Scene): Box | null {
  const boxes = people.tracked.map(({ body }) => body.box);
  return motionOutside(grid, boxes);
}

/** Returns the unexplained motion, which the search is to account for. */
export function beginSearch(scene: Scene): Box | null {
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

const isSmall = ({ left, top, right, bottom }: Box, { width, height }: Scene): boolean =>
  Math.max(right - left, bottom - top) < TRACKING.zoom * Math.max(width, height);

/** Where someone too small for a search of the whole picture would be: what moved, or the middle. */
export function closeUpOf(scene: Scene): Crop | null {
  const { motion, people, width, height } = scene;
  const middle = { left: width / 2, top: height / 2, right: width / 2, bottom: height / 2 };
  const box = motion ?? (people.tracked.length === 0 ? middle : null);
  if (!box || !isSmall(box, scene)) return null;
  const radius = (TRACKING.zoom * Math.max(width, height)) / 2;
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2, upX: 0, upY: -radius };
}

/** Why nobody is tracked, although something moves. */
function faintnessOf(scene: Scene): PoseFrame['faint'] {
  const { motion, timing, grid, width, height } = scene;
  if (scene.people.tracked.length > 0) return undefined;
  if (!motion || timing.nowMs - scene.motionAtMs > TRACKING.searchMs) return undefined;
  if (grid.brightness < TRACKING.targetBrightness / 2) return 'dim';
  // At an edge, it is part of someone who is outside the picture.
  const { left, top, right, bottom } = motion;
  const isWhole = left > 0 && top > 0 && right < width && bottom < height;
  return isWhole && isSmall(motion, scene) ? 'small' : undefined;
}

/** The frame to deliver, for `checked` if they were seen. Null if it would say nothing new. */
export function reportOf(scene: Scene, checked?: Person): PoseFrame | null {
  const { people, timing, width, height } = scene;
  const present = people.tracked.filter(({ lost }) => !lost);
  const seen = present.filter(({ seenAtMs }) => seenAtMs === timing.nowMs);
  const person = seen.find((one) => one === checked) ?? seen[0];
  // A frame without landmarks says that nobody is there.
  if (!person && present.length > 0) return null;

  const frame: PoseFrame = {
    timestampMs: timing.timestampMs,
    width,
    height,
    landmarks: person ? person.body.landmarks : null,
    brightness: scene.grid.brightness,
  };
  if (person) {
    const { x, y, size } = person.body;
    frame.personId = person.id;
    frame.place = { x: x - width / 2, y: y - height / 2, size };
    if (person !== present[0]) frame.secondary = true;
  }
  if (present.filter(({ proven }) => proven).length > 1) frame.crowded = true;
  if (scene.shakenAtMs > scene.reportedAtMs) frame.shaken = true;
  const faint = faintnessOf(scene);
  if (faint) frame.faint = faint;
  scene.reportedAtMs = timing.nowMs;
  return frame;
}
