import { trackImage, type ModelRunner } from '@/lib/pose/litert-runner';
import type { Image } from '@/lib/pose/tracker/image';
import { createTracker } from '@/lib/pose/tracker/tracker';
import { dropFrames, holdLastFrame } from './pacing';

/** The landmarks that the app would get from these pictures. */
export async function* trackVideo(
  images: AsyncIterable<Image> | Iterable<Image>,
  execute: ModelRunner,
  nextIntervalMs: () => number = () => 0,
) {
  const tracker = createTracker();
  for await (const image of dropFrames(holdLastFrame(images), nextIntervalMs)) {
    const frame = await trackImage(tracker, execute, image);
    if (frame) yield frame;
  }
}
