import { readFileSync } from 'node:fs';
import { DETECTOR_SIDE, LANDMARK_SIDE, type ModelName } from '@/lib/pose/tracker/models';
import { buildCropModel } from './crop-model';
import { dropOutput } from './drop-output';

export type LandmarkModel = 'full' | 'lite';

const MASK_OUTPUT = 2;

const blazePoseFile = (name: string) => readFileSync(require.resolve(`@mediapipe/pose/${name}`));

/** The tracker's models. The app ships Full; Lite is built only to be measured against it. */
export function buildModels(size: LandmarkModel = 'full'): Record<ModelName, Uint8Array> {
  return {
    detectorCrop: buildCropModel(DETECTOR_SIDE),
    // This packed-assets file holds the detector and nothing else.
    detector: blazePoseFile('pose_solution_packed_assets.data'),
    landmarkCrop: buildCropModel(LANDMARK_SIDE),
    landmarks: dropOutput(blazePoseFile(`pose_landmark_${size}.tflite`), MASK_OUTPUT),
  };
}
