// The tracker never calls a model. It asks for one run after another, so that the phone's
// synchronous runtime and LiteRT.js's asynchronous one share all of its logic:
//
//   for (let run = beginFrame(tracker, image); run; run = continueFrame(tracker, execute(run)));
//   if (tracker.frame) deliver(tracker.frame);
import type { PoseFrame } from '../frame';
import { readBody } from './body';
import { TRACKING } from './config';
import { frameCrop, type Box, type Crop } from './crop';
import { readDetections } from './detections';
import type { Image } from './image';
import {
  DETECTOR_SIDE,
  LANDMARK_SIDE,
  PIXEL_CAPACITY,
  type ModelName,
  type ModelRun,
} from './models';
import { clearMotion } from './motion-grid';
import { noteChecked, type Person } from './people';
import { aimSampler, createSampler, describeImage, type Allocate, type Sampler } from './sampler';
import {
  advanceScene,
  beginSearch,
  closeUpOf,
  createScene,
  faintnessOf,
  resizeScene,
  type Scene,
} from './scene';
import { duePerson, isSearchDue } from './schedule';
import {
  chooseCandidates,
  dropFurniture,
  lastSeenCandidates,
  noteFound,
  type Candidate,
} from './search';
import { isDue, tick } from './timing';

/** What is left to try of a search, in this order. */
interface Search {
  motion: Box | null;
  /** The landmark model is running on the first. */
  candidates: Candidate[];
  hasTriedLastSeen: boolean;
  closeUp: Crop | null;
}

export interface Tracker {
  /** The result, once no more runs are asked for. Null when the frame was skipped. */
  frame: PoseFrame | null;
  pixels: Uint8Array;
  detectorSampler: Sampler;
  landmarkSampler: Sampler;
  /** Null until the first frame. */
  scene: Scene | null;
  running: ModelName;
  /** The crop that `running` works on. */
  crop: Crop;
  /** Whom this frame is for. */
  person: Person | undefined;
  /** Null until the detector is asked in this frame. */
  search: Search | null;
}

export function createTracker(allocate: Allocate = (bytes) => new ArrayBuffer(bytes)): Tracker {
  'worklet';
  const pixels = new Uint8Array(allocate(4 * PIXEL_CAPACITY));
  return {
    frame: null,
    pixels,
    detectorSampler: createSampler(allocate, pixels.buffer, DETECTOR_SIDE, -1),
    landmarkSampler: createSampler(allocate, pixels.buffer, LANDMARK_SIDE, 0),
    scene: null,
    running: 'detectorCrop',
    crop: frameCrop(0, 0),
    person: undefined,
    search: null,
  };
}

/** Forgets who was followed, as when the camera changes. */
export function resetTracker(tracker: Tracker): void {
  'worklet';
  tracker.scene = null;
}

function request(tracker: Tracker, model: ModelName, inputs: ArrayBuffer[]): ModelRun {
  'worklet';
  tracker.running = model;
  return { model, inputs };
}

function locateIn(tracker: Tracker, crop: Crop): ModelRun {
  'worklet';
  tracker.crop = crop;
  aimSampler(tracker.landmarkSampler, crop);
  return request(tracker, 'landmarkCrop', tracker.landmarkSampler.inputs);
}

function detectIn(tracker: Tracker, view: Crop): ModelRun {
  'worklet';
  tracker.crop = view;
  aimSampler(tracker.detectorSampler, view);
  return request(tracker, 'detectorCrop', tracker.detectorSampler.inputs);
}

function startSearch(tracker: Tracker, scene: Scene): ModelRun {
  'worklet';
  const motion = beginSearch(scene);
  const closeUp = closeUpOf(scene);
  tracker.search = { motion, candidates: [], hasTriedLastSeen: false, closeUp };
  return detectIn(tracker, frameCrop(scene.width, scene.height));
}

function finish(tracker: Tracker, scene: Scene): null {
  'worklet';
  const { people, timing, width, height } = scene;
  const present = people.tracked.filter(({ lost }) => !lost);
  const seen = present.filter(({ seenAtMs }) => seenAtMs === timing.nowMs);
  const person = seen.find((one) => one === tracker.person) ?? seen[0];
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
  tracker.frame = frame;
  return null;
}

function continueSearch(tracker: Tracker, scene: Scene, search: Search): ModelRun | null {
  'worklet';
  const { people, timing } = scene;
  if (search.candidates.length === 0 && !search.hasTriedLastSeen) {
    search.hasTriedLastSeen = true;
    search.candidates = lastSeenCandidates(people);
  }
  if (search.candidates.length > 0) return locateIn(tracker, search.candidates[0].crop);
  const { closeUp } = search;
  search.closeUp = null;
  const hasFound = people.tracked.some(({ foundAtMs }) => foundAtMs === timing.nowMs);
  return closeUp && !hasFound ? detectIn(tracker, closeUp) : finish(tracker, scene);
}

function afterDetector(tracker: Tracker, scene: Scene, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const { people, timing } = scene;
  const search = tracker.search!;
  const detections = readDetections(outputs, tracker.crop);
  search.candidates = chooseCandidates(people, detections, search.motion);
  // A close-up leaves out most of the picture.
  if (!search.hasTriedLastSeen) dropFurniture(people, detections, timing.nowMs);
  return continueSearch(tracker, scene, search);
}

function afterLandmarks(tracker: Tracker, scene: Scene, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const { people, grid, timing } = scene;
  const body = readBody(outputs, tracker.crop);
  if (tracker.search) {
    const candidate = tracker.search.candidates.shift()!;
    if (body) noteFound(people, body, candidate, timing.nowMs);
    return continueSearch(tracker, scene, tracker.search);
  }
  const person = tracker.person!;
  clearMotion(grid, person.body.box);
  noteChecked(people, person, body, timing.nowMs);
  clearMotion(grid, person.body.box);
  return person.lost || isSearchDue(scene) ? startSearch(tracker, scene) : finish(tracker, scene);
}

function takeImage(tracker: Tracker, image: Image, gain: number): void {
  'worklet';
  // The last row may lack its padding. Hermes allocates the whole length for a `subarray`.
  const { buffer, byteOffset, length } = image.pixels;
  const byteCount = Math.min(image.bytesPerRow * image.height, length);
  tracker.pixels.set(new Uint8Array(buffer, byteOffset, byteCount));
  describeImage(tracker.detectorSampler, image, gain);
  describeImage(tracker.landmarkSampler, image, gain);
}

/**
 * Copies what it needs of the image, which may be released afterwards. Throws if it is too large.
 * Given a `thumbnail` of it, a skipped frame leaves the image's own pixels unread.
 */
export function beginFrame(tracker: Tracker, image: Image, thumbnail?: Image): ModelRun | null {
  'worklet';
  const { width, height } = image;
  if (image.bytesPerRow * height >= tracker.pixels.length) {
    throw new Error(`A ${width}×${height} frame is too large to track.`);
  }
  const overview = thumbnail ?? image;
  let scene = tracker.scene ?? createScene(overview, width, height);
  tick(scene.timing, image.timestampMs);
  if (scene.width !== width || scene.height !== height) {
    scene = resizeScene(scene, overview, width, height);
  }
  advanceScene(scene, overview);
  const person = duePerson(scene);
  tracker.scene = scene;
  tracker.frame = null;
  tracker.person = person;
  tracker.search = null;

  if (!person && scene.people.tracked.length > 0) return null;
  if (!person && !isSearchDue(scene)) {
    const isReportDue = isDue(scene.timing, scene.reportedAtMs, TRACKING.stillMs);
    return isReportDue ? finish(tracker, scene) : null;
  }
  takeImage(tracker, image, scene.grid.gain);
  if (person && !person.lost) return locateIn(tracker, person.body.crop);
  if (person) person.checkedAtMs = scene.timing.nowMs;
  return startSearch(tracker, scene);
}

/** Takes the outputs of the last run. They are read at once, so the runtime may reuse them. */
export function continueFrame(tracker: Tracker, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  switch (tracker.running) {
    case 'detectorCrop':
      return request(tracker, 'detector', outputs);
    case 'detector':
      return afterDetector(tracker, tracker.scene!, outputs);
    case 'landmarkCrop':
      return request(tracker, 'landmarks', outputs);
    case 'landmarks':
      return afterLandmarks(tracker, tracker.scene!, outputs);
  }
}
