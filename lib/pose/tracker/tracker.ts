// The tracker never calls a model. It yields one run after another and is handed the outputs, so
// the phone's synchronous runtime and LiteRT.js's asynchronous one share all of its logic.
'worklet';
import type { PoseFrame } from '../frame';
import { readBody, type Body } from './body';
import { TRACKING } from './config';
import { frameCrop, type Crop } from './crop';
import { readDetections, type Detection } from './detections';
import type { Image } from './image';
import { DETECTOR_SIDE, LANDMARK_SIDE, PIXEL_CAPACITY, type ModelRun } from './models';
import { clearMotion } from './motion-grid';
import { noteChecked } from './people';
import { aimSampler, createSampler, describeImage, type Allocate } from './sampler';
import { advanceScene, beginSearch, closeUpOf, reportOf, type Scene } from './scene';
import { duePerson, isSearchDue } from './schedule';
import { chooseCandidates, dropFurniture, lastSeen, noteFound, type Candidate } from './search';
import { isDue } from './timing';

type WithModels<Result> = Generator<ModelRun, Result, ArrayBuffer[]>;

export function createTracker(allocate: Allocate = (bytes) => new ArrayBuffer(bytes)) {
  const pixels = new Uint8Array(allocate(4 * PIXEL_CAPACITY));
  return {
    pixels,
    detectorSampler: createSampler(allocate, pixels.buffer, DETECTOR_SIDE, -1),
    landmarkSampler: createSampler(allocate, pixels.buffer, LANDMARK_SIDE, 0),
    /** Null until the first frame. */
    scene: null as Scene | null,
  };
}

export type Tracker = ReturnType<typeof createTracker>;

/** Forgets who was followed, as when the camera changes. */
export function resetTracker(tracker: Tracker): void {
  tracker.scene = null;
}

function* locate({ landmarkSampler }: Tracker, crop: Crop): WithModels<Body | null> {
  aimSampler(landmarkSampler, crop);
  const inputs = yield { model: 'landmarkCrop', inputs: landmarkSampler.inputs };
  return readBody(yield { model: 'landmarks', inputs }, crop);
}

function* detect({ detectorSampler }: Tracker, view: Crop): WithModels<Detection[]> {
  aimSampler(detectorSampler, view);
  const inputs = yield { model: 'detectorCrop', inputs: detectorSampler.inputs };
  return readDetections(yield { model: 'detector', inputs }, view);
}

function* check(tracker: Tracker, scene: Scene, candidates: Candidate[]): WithModels<void> {
  for (let i = 0; i < candidates.length; i++) {
    const body = yield* locate(tracker, candidates[i].crop);
    if (body) noteFound(scene.people, body, candidates[i], scene.timing.nowMs);
  }
}

/** Tries the whole picture, then where someone was last seen, then a close-up. */
function* search(tracker: Tracker, scene: Scene): WithModels<void> {
  const { people, timing } = scene;
  const motion = beginSearch(scene);
  const closeUp = closeUpOf(scene);
  const detections = yield* detect(tracker, frameCrop(scene.width, scene.height));
  const candidates = chooseCandidates(people, detections, motion);
  dropFurniture(people, detections, timing.nowMs);
  yield* check(tracker, scene, candidates);
  yield* check(tracker, scene, lastSeen(people));
  if (!closeUp || people.tracked.some(({ foundAtMs }) => foundAtMs === timing.nowMs)) return;
  yield* check(tracker, scene, chooseCandidates(people, yield* detect(tracker, closeUp), motion));
}

function takeImage(tracker: Tracker, image: Image, gain: number): void {
  // The last row may lack its padding. Hermes allocates the whole length for a `subarray`.
  const { buffer, byteOffset, length } = image.pixels;
  const byteCount = Math.min(image.bytesPerRow * image.height, length);
  tracker.pixels.set(new Uint8Array(buffer, byteOffset, byteCount));
  describeImage(tracker.detectorSampler, image, gain);
  describeImage(tracker.landmarkSampler, image, gain);
}

/**
 * Returns null for a frame that is skipped, and throws if it is too large. Outputs are read at once,
 * so the runtime may reuse them. Given a `thumbnail`, a skipped frame's own pixels stay unread.
 */
export function* trackFrame(
  tracker: Tracker,
  image: Image,
  thumbnail?: Image,
): WithModels<PoseFrame | null> {
  if (image.bytesPerRow * image.height >= tracker.pixels.length)
    throw new Error(`A ${image.width}×${image.height} frame is too large to track.`);
  const scene = (tracker.scene = advanceScene(tracker.scene, image, thumbnail ?? image));
  const { people, grid, timing } = scene;
  const person = duePerson(scene);
  if (!person && people.tracked.length > 0) return null;
  if (!person && !isSearchDue(scene))
    return isDue(timing, scene.reportedAtMs, TRACKING.stillMs) ? reportOf(scene) : null;

  takeImage(tracker, image, grid.gain);
  if (person && !person.lost) {
    const body = yield* locate(tracker, person.body.crop);
    clearMotion(grid, person.body.box);
    noteChecked(people, person, body, timing.nowMs);
    clearMotion(grid, person.body.box);
  }
  if (person) person.checkedAtMs = timing.nowMs;
  if (!person || person.lost || isSearchDue(scene)) yield* search(tracker, scene);
  return reportOf(scene, person);
}
