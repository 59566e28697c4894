import type { Joint } from '@/lib/pose/frame';

/** A drawn push-up. `scripts/test-picture.ts` makes it at install time, as unpadded RGBA rows. */
export const TEST_PICTURE = { width: 320, height: 240 };

/** Where some of its joints are drawn, in pixels. */
export const DRAWN_JOINTS: [joint: Joint, x: number, y: number][] = [
  ['nose', 264, 93],
  ['leftWrist', 224, 167],
  ['leftHip', 167, 110],
  ['leftAnkle', 54, 146],
];
