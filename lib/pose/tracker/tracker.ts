// The tracker never calls a model. It asks for one run after another, so that the phone's
// synchronous runtime and LiteRT.js's asynchronous one share all of its logic:
//
//   for (let run = beginFrame(tracker, image); run; run = continueFrame(tracker, execute(run)));
//   deliver(tracker.frame);
import type { PoseFrame } from '../frame';
import {
  chooseCandidates,
  createAttention,
  dismissFurniture,
  isReviewDue,
  isSure,
  noteBody,
  type Attention,
} from './attention';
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
import { aimSampler, createSampler, describeImage, type Allocate, type Sampler } from './sampler';

/** Darker frames are brightened towards this level, by at most `MAX_GAIN`. */
const TARGET_BRIGHTNESS = 0.3;
const MAX_GAIN = 3;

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
}

export function createTracker(allocate: Allocate = (bytes) => new ArrayBuffer(bytes)): Tracker {
  'worklet';
  const pixels = new Uint8Array(allocate(4 * PIXEL_CAPACITY));
  return {
    frame: { timestampMs: 0, width: 0, height: 0, landmarks: null },
    pixels,
    detectorSampler: createSampler(allocate, pixels.buffer, DETECTOR_SIDE, -1),
    landmarkSampler: createSampler(allocate, pixels.buffer, LANDMARK_SIDE, 0),
    attention: createAttention(),
    body: null,
    running: 'detectorCrop',
    crop: frameCrop(0, 0),
    candidates: null,
  };
}

/** Forgets who was followed, as when the camera changes. */
export function resetTracker(tracker: Tracker): void {
  'worklet';
  tracker.body = null;
  tracker.attention = createAttention();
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
  const { width, height } = tracker.frame;
  tracker.crop = frameCrop(width, height);
  aimSampler(tracker.detectorSampler, tracker.crop);
  return request(tracker, 'detectorCrop', tracker.detectorSampler.inputs);
}

function follow(tracker: Tracker, body: Body | null): void {
  'worklet';
  tracker.body = body;
  tracker.frame.landmarks = body ? body.landmarks : null;
  if (body) noteBody(tracker.attention, body, tracker.frame.timestampMs);
}

function tryNextCandidate(tracker: Tracker, candidates: Crop[]): ModelRun | null {
  'worklet';
  const candidate = candidates.shift();
  return candidate ? lookAt(tracker, candidate) : null;
}

function afterDetector(tracker: Tracker, outputs: ArrayBuffer[]): ModelRun | null {
  'worklet';
  const { attention, body, frame } = tracker;
  const detections = readDetections(outputs, tracker.crop);
  tracker.candidates = chooseCandidates(attention, detections, body, frame.timestampMs);
  if (body && detections.length === 0 && dismissFurniture(attention, body, frame.timestampMs)) {
    follow(tracker, null);
  }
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
  if (!body || (tracker.body && !isSure(body))) {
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
  // The last row may lack its padding. Hermes allocates the whole length for a `subarray`.
  const { buffer, byteOffset, length } = image.pixels;
  tracker.pixels.set(new Uint8Array(buffer, byteOffset, Math.min(byteCount, length)));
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
