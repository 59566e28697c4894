// The tracker never calls a model. It asks for one run after another, so that the phone's
// synchronous runtime and LiteRT.js's asynchronous one share all of its logic:
//
//   for (let run = beginFrame(tracker, image); run; run = continueFrame(tracker, execute(run)));
//   if (tracker.frame) deliver(tracker.frame);
import type { PoseFrame } from '../frame';
import { isCrowded, notePerson, type Person } from './attention';
import { readBody } from './body';
import { TRACKING } from './config';
import { frameCrop, type Box, type Crop } from './crop';
import { readDetections } from './detections';
import { settle } from './glance';
import type { Image } from './image';
import { awaitedCrop, chooseLeads, dismissFurniture, noteFound, type Lead } from './leads';
import {
  DETECTOR_SIDE,
  LANDMARK_SIDE,
  PIXEL_CAPACITY,
  type ModelName,
  type ModelRun,
} from './models';
import { aimSampler, createSampler, describeImage, type Allocate, type Sampler } from './sampler';
import {
  advanceScene,
  beginSearch,
  closeUpOf,
  createScene,
  faintnessOf,
  type Scene,
} from './scene';
import { duePerson, isDue, searchIntervalMs } from './schedule';

/** What is left to try of a search, in this order. */
interface Search {
  stir: Box | null;
  /** The first is the one being looked at. */
  leads: Lead[];
  hasTriedAwaited: boolean;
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
  /** Whose turn this frame is. */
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

function lookAt(tracker: Tracker, crop: Crop): ModelRun {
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
  const stir = beginSearch(scene);
  tracker.search = { stir, leads: [], hasTriedAwaited: false, closeUp: closeUpOf(scene) };
  return detectIn(tracker, frameCrop(scene.width, scene.height));
}

function isSearchDue({ attention, glance, clock, searchedAtMs }: Scene): boolean {
  'worklet';
  return isDue(clock, searchedAtMs, searchIntervalMs(attention, glance));
}

function finish(tracker: Tracker, scene: Scene): null {
  'worklet';
  const { attention, clock, width, height } = scene;
  const seen = attention.people.filter(({ seenAtMs }) => seenAtMs === clock.nowMs);
  const person = seen.find((one) => one === tracker.person) ?? seen[0];
  const [shown] = attention.people;
  // A miss of someone else says nothing about the person shown.
  if (!person && shown && !shown.lost) return null;

  const frame: PoseFrame = {
    timestampMs: clock.timestampMs,
    width,
    height,
    landmarks: person ? person.body.landmarks : null,
    brightness: scene.glance.brightness,
  };
  if (person) frame.personId = person.id;
  if (person && person !== shown) frame.aside = true;
  if (isCrowded(attention)) frame.crowded = true;
  if (scene.shakenAtMs > scene.reportedAtMs) frame.shaken = true;
  const faint = faintnessOf(scene);
  if (faint) frame.faint = faint;
  scene.reportedAtMs = clock.nowMs;
  tracker.frame = frame;
  return null;
}

function continueSearch(tracker: Tracker, scene: Scene, search: Search): ModelRun | null {
  'worklet';
  const { leads, closeUp } = search;
  if (leads.length === 0 && !search.hasTriedAwaited) {
    search.hasTriedAwaited = true;
    const crop = awaitedCrop(scene.attention);
    if (crop) leads.push({ crop, clear: false, moving: false });
  }
  if (leads.length > 0) return lookAt(tracker, leads[0].crop);
  search.closeUp = null;
  const isEmpty = scene.attention.people.length === 0;
  return closeUp && isEmpty ? detectIn(tracker, closeUp) : finish(tracker, scene);
}

function afterDetector(tracker: Tracker, scene: Scene, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const { attention, clock } = scene;
  const search = tracker.search!;
  const detections = readDetections(outputs, tracker.crop);
  search.leads = chooseLeads(attention, detections, search.stir, clock.nowMs);
  dismissFurniture(attention, detections, clock.nowMs);
  return continueSearch(tracker, scene, search);
}

function afterLandmarks(tracker: Tracker, scene: Scene, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const { attention, glance, clock } = scene;
  const body = readBody(outputs, tracker.crop);
  if (tracker.search) {
    const lead = tracker.search.leads.shift()!;
    const isTooFar = body && noteFound(attention, body, lead, clock.nowMs);
    if (isTooFar && lead.clear && attention.people.length === 0) scene.farAtMs = clock.nowMs;
    return continueSearch(tracker, scene, tracker.search);
  }
  const person = tracker.person!;
  settle(glance, person.body.box);
  notePerson(attention, person, body, clock.nowMs);
  settle(glance, person.body.box);
  const isMissed = person.lost && person === attention.people[0];
  return isMissed || isSearchDue(scene) ? startSearch(tracker, scene) : finish(tracker, scene);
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

/** Copies what it needs of the image, which may be released afterwards. Throws if it is too large. */
export function beginFrame(tracker: Tracker, image: Image): ModelRun | null {
  'worklet';
  const { width, height } = image;
  if (image.bytesPerRow * height >= tracker.pixels.length) {
    throw new Error(`A ${width}×${height} frame is too large to track.`);
  }
  let { scene } = tracker;
  if (!scene || scene.width !== width || scene.height !== height) scene = createScene(image);
  advanceScene(scene, image);
  const { attention, glance, clock } = scene;
  const person = duePerson(attention, glance, clock);
  tracker.scene = scene;
  tracker.frame = null;
  tracker.person = person;
  tracker.search = null;

  if (!person && attention.people.length > 0) return null;
  if (!person && !isSearchDue(scene)) {
    return isDue(clock, scene.reportedAtMs, TRACKING.stillMs) ? finish(tracker, scene) : null;
  }
  takeImage(tracker, image, glance.gain);
  if (person && !person.lost) return lookAt(tracker, person.body.crop);
  if (person) person.lookedAtMs = clock.nowMs;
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
