import { File } from 'expo-file-system';
import picture from '@/assets/generated/testPicture.rgba';
import { trackImageSync } from '@/lib/pose/phone/frame-handler';
import { fileOf, loadModels } from '@/lib/pose/phone/models';
import { createTracker } from '@/lib/pose/tracker/tracker';
import type { TrackTestPicture } from './self-test';
import { TEST_PICTURE } from './test-picture';

export async function loadTest(): Promise<TrackTestPicture> {
  const { models, allocate } = await loadModels();
  const pixels = await new File(await fileOf(picture)).bytes();
  const tracker = createTracker(allocate);
  const image = { ...TEST_PICTURE, pixels, bytesPerRow: 4 * TEST_PICTURE.width };
  return async (timestampMs) =>
    trackImageSync(tracker, models, { ...image, order: 'rgba', timestampMs });
}
