import { Asset } from 'expo-asset';
import picture from '@/assets/generated/testPicture.rgba';
import { loadWorker } from '@/lib/pose/browser/load-worker';
import type { TrackTestPicture } from './self-test';
import { TEST_PICTURE } from './test-picture';

export async function loadTest(): Promise<TrackTestPicture> {
  const track = await loadWorker();
  const bytes = await (await fetch(Asset.fromModule(picture).uri)).arrayBuffer();
  const image = new ImageData(new Uint8ClampedArray(bytes), TEST_PICTURE.width);
  return async (timestampMs) =>
    track({ bitmap: await createImageBitmap(image), timestampMs, isFirst: timestampMs === 0 });
}
