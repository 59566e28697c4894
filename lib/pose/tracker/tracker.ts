// The tracker never calls a model. It asks for one run after another, so that the phone's
// synchronous runtime and LiteRT.js's asynchronous one share all of its logic:
//
//   for (let run = beginFrame(tracker, image); run; run = continueFrame(tracker, execute(run)));
//   deliver(tracker.frame);
import type { PoseFrame } from '../frame';
import { isContender, isReviewDue, noteMovement, replaces, type Attention } from './attention';
import { readBody, type Body } from './body';
import { frameCrop, type Crop } from './crop';
import { readDetections } from './detections';
import { brightnessOf, type Image } from './image';
import {
  DETECTOR_SIDE,
  LANDMARK_SIDE,
  PIXEL_CAPACITY,
  type ModelName,
  type ModelRun,
} from './models';
import { aimSampler, createSampler, describeImage, type Sampler } from './sampler';

/** Darker frames are brightened towards this level, by at most `MAX_GAIN`. */
const TARGET_BRIGHTNESS = 0.3;
const MAX_GAIN = 3;
/** The detector favours upright faces, so a search that finds nobody turns the picture. */
const SEARCH_TURNS = [0, 1, 0, 3, 0, 2];
const MAX_CANDIDATES = 2;

export interface Tracker {
  /** The result, complete once no more runs are asked for. A new object for every frame. */
  frame: PoseFrame;
  pixels: Uint8Array;
  detectorSampler: Sampler;
  landmarkSampler: Sampler;
  attention: Attention;
  body: Body | null;
  running: ModelName;
  /** The crop that `running` works on. */
  crop: Crop;
  /** Detections still to try in this frame; null until the detector has run on it. */
  candidates: Crop[] | null;
  searchTurn: number;
}

export function createTracker(): Tracker {
  'worklet';
  const pixels = new Uint8Array(4 * PIXEL_CAPACITY);
  return {
    frame: { timestampMs: 0, width: 0, height: 0, landmarks: null },
    pixels,
    detectorSampler: createSampler(pixels.buffer, DETECTOR_SIDE, -1),
    landmarkSampler: createSampler(pixels.buffer, LANDMARK_SIDE, 0),
    attention: { searchedAtMs: 0, movedAtMs: 0, restingCrop: null },
    body: null,
    running: 'detectorCrop',
    crop: frameCrop(0, 0, 0),
    candidates: null,
    searchTurn: 0,
  };
}

/** Forgets who was followed, as when the camera changes. */
export function resetTracker(tracker: Tracker): void {
  'worklet';
  tracker.body = null;
  tracker.searchTurn = 0;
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

function search(tracker: Tracker): ModelRun {
  'worklet';
  const { width, height, timestampMs } = tracker.frame;
  tracker.attention.searchedAtMs = timestampMs;
  tracker.crop = frameCrop(width, height, SEARCH_TURNS[tracker.searchTurn]);
  aimSampler(tracker.detectorSampler, tracker.crop);
  return request(tracker, 'detectorCrop', tracker.detectorSampler.inputs);
}

function follow(tracker: Tracker, body: Body | null): void {
  'worklet';
  tracker.body = body;
  tracker.frame.landmarks = body ? body.landmarks : null;
  if (body) noteMovement(tracker.attention, body, tracker.frame.timestampMs);
}

function tryNextCandidate(tracker: Tracker, candidates: Crop[]): ModelRun | null {
  'worklet';
  const candidate = candidates.shift();
  if (candidate) return lookAt(tracker, candidate);
  if (!tracker.body) tracker.searchTurn = (tracker.searchTurn + 1) % SEARCH_TURNS.length;
  return null;
}

function afterDetector(tracker: Tracker, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const followed = tracker.body;
  tracker.candidates = readDetections(outputs, tracker.crop)
    .filter((crop) => !followed || isContender(crop, followed))
    .slice(0, MAX_CANDIDATES);
  return tryNextCandidate(tracker, tracker.candidates);
}

function afterLandmarks(tracker: Tracker, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const body = readBody(outputs, tracker.crop);
  if (!tracker.candidates) {
    follow(tracker, body);
    const { width, height, timestampMs } = tracker.frame;
    const settled =
      body && !isReviewDue(tracker.attention, body, Math.min(width, height), timestampMs);
    return settled ? null : search(tracker);
  }
  if (!body || (tracker.body && !replaces(body, tracker.body))) {
    return tryNextCandidate(tracker, tracker.candidates);
  }
  follow(tracker, body);
  return null;
}

/** Copies the image, which may be released afterwards. Throws if it is too large. */
export function beginFrame(tracker: Tracker, image: Image): ModelRun | null {
  'worklet';
  const { width, height, timestampMs } = image;
  const byteCount = image.bytesPerRow * height;
  if (byteCount >= tracker.pixels.length) {
    throw new Error(`A ${width}×${height} frame is too large to track.`);
  }
  tracker.pixels.set(image.pixels.subarray(0, byteCount));
  if (width !== tracker.frame.width || height !== tracker.frame.height) resetTracker(tracker);

  const brightness = brightnessOf(image);
  const gain = Math.min(MAX_GAIN, Math.max(1, TARGET_BRIGHTNESS / brightness));
  describeImage(tracker.detectorSampler, image, gain);
  describeImage(tracker.landmarkSampler, image, gain);
  tracker.frame = { timestampMs, width, height, landmarks: null, brightness };
  tracker.candidates = null;
  return tracker.body ? lookAt(tracker, tracker.body.crop) : search(tracker);
}

/** Takes the outputs of the last run. They are read at once, so the runtime may reuse them. */
export function continueFrame(tracker: Tracker, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  switch (tracker.running) {
    case 'detectorCrop':
      return request(tracker, 'detector', outputs);
    case 'detector':
      return afterDetector(tracker, outputs);
    case 'landmarkCrop':
      return request(tracker, 'landmarks', outputs);
    case 'landmarks':
      return afterLandmarks(tracker, outputs);
  }
}
