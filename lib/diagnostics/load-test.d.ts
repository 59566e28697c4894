import type { TrackTestPicture } from './self-test';

/** Loads the test picture, and the same models and runtime that the camera uses. */
export function loadTest(): Promise<TrackTestPicture>;
