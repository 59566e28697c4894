import detector from '@/assets/generated/detector.tflite';
import detectorCrop from '@/assets/generated/detectorCrop.tflite';
import landmarkCrop from '@/assets/generated/landmarkCrop.tflite';
import landmarks from '@/assets/generated/landmarks.tflite';
import type { ModelName } from './tracker/models';

/** The models that ship inside the app. */
export const MODEL_ASSETS: Record<ModelName, number> = {
  detectorCrop,
  detector,
  landmarkCrop,
  landmarks,
};
