import { renameSync, writeFileSync } from 'node:fs';
import type { PoseFrame } from '@/lib/pose/frame';
import type { ModelRunner } from '@/lib/pose/litert-runner';
import { loadNodeRunner } from '@/scripts/models/node-runner';
import { decodeVideo } from '@/scripts/video/decode';
import { trackVideo } from '@/scripts/video/track-video';
import { frameIntervals, VARIANTS, type Conditions } from './conditions';

export interface TrackingJob {
  video: string;
  conditions: Conditions;
  output: string;
}

let runner: ModelRunner | undefined;

process.on('message', async ({ video, conditions, output }: TrackingJob) => {
  runner ??= await loadNodeRunner(conditions.model);
  const images = decodeVideo(video, { filter: VARIANTS[conditions.variant] });
  const frames: PoseFrame[] = [];
  for await (const frame of trackVideo(images, runner, frameIntervals(conditions))) {
    frames.push(frame);
  }
  // An interrupted run must not leave half a file in the cache.
  writeFileSync(`${output}.part`, JSON.stringify(frames));
  renameSync(`${output}.part`, output);
  process.send?.('done');
});
