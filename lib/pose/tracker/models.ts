/** Each is `assets/generated/<name>.tflite`. A crop model fills the input of its pose model. */
export const MODEL_NAMES = ['detectorCrop', 'detector', 'landmarkCrop', 'landmarks'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export const DETECTOR_SIDE = 224;
export const LANDMARK_SIDE = 256;

/**
 * Pixels that a crop model takes: 720p either way up, with padded rows.
 * The last one always stays black and stands for everything outside the frame.
 */
export const PIXEL_CAPACITY = 768 * 1280 + 1;

/** A model that the tracker wants run. Each input is a buffer of exactly the tensor's size. */
export interface ModelRun {
  model: ModelName;
  inputs: ArrayBuffer[];
}
