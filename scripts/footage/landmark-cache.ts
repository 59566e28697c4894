import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { PoseFrame } from '@/lib/pose/frame';
import { buildModels } from '@/scripts/models/build-models';
import { describeConditions, type Conditions } from './conditions';
import type { TrackingJob } from './tracking-worker';

const CACHE_FOLDER = '.cache/landmarks';
const SOURCE_FOLDERS = ['lib/pose/tracker', 'scripts/video'];

/** Changes whenever the landmarks could. */
function fingerprint({ model }: Conditions): string {
  const hash = createHash('sha256');
  for (const folder of SOURCE_FOLDERS) {
    for (const file of readdirSync(folder).filter((name) => !name.includes('.test.'))) {
      hash.update(readFileSync(path.join(folder, file)));
    }
  }
  hash.update(readFileSync(path.join(__dirname, 'conditions.ts')));
  for (const bytes of Object.values(buildModels(model))) hash.update(bytes);
  return hash.digest('hex').slice(0, 12);
}

async function work(queue: TrackingJob[]): Promise<void> {
  const worker = fork(path.join(__dirname, 'tracking-worker.ts'));
  const crashed = once(worker, 'exit').then(() => 'crashed');
  for (let job = queue.pop(); job; job = queue.pop()) {
    worker.send(job);
    if ((await Promise.race([once(worker, 'message'), crashed])) === 'crashed') {
      throw new Error(`Could not track ${job.video}`);
    }
    if (process.stderr.isTTY) process.stderr.write(`\rTracking: ${queue.length} clips to go \r`);
  }
  worker.disconnect();
}

/** Tracks the videos that are not cached yet. Returns a reader of any video's frames. */
export async function cacheLandmarks(videos: string[], conditions: Conditions, workers: number) {
  const folder = path.join(CACHE_FOLDER, fingerprint(conditions), describeConditions(conditions));
  mkdirSync(folder, { recursive: true });
  const cacheOf = (video: string) =>
    path.join(folder, `${path.parse(video).name}-${statSync(video).size}.json`);

  const queue = videos
    .map((video) => ({ video, conditions, output: cacheOf(video) }))
    .filter(({ output }) => !existsSync(output));
  await Promise.all(Array.from({ length: Math.min(workers, queue.length) }, () => work(queue)));
  return (video: string): PoseFrame[] => JSON.parse(readFileSync(cacheOf(video), 'utf8'));
}
