import { median } from 'simple-statistics';
import type { PoseFrame } from '@/lib/pose/frame';
import { DRAWN_JOINTS } from './test-picture';

const FRAMES = 20;
/** Frames this far apart are never skipped to save power. */
const FRAME_GAP_MS = 500;
/** About a hand's length of the drawn figure. */
const MAX_MISS_PX = 20;

/** Tracks the test picture as if the camera had just sent it. The first call is at 0. */
export type TrackTestPicture = (timestampMs: number) => Promise<PoseFrame | null>;

export interface SelfTest {
  /** Null for a pass. */
  failure: string | null;
  /** The median. Null if the models did not run. */
  frameMs: number | null;
}

function judge(frame: PoseFrame | null): string | null {
  const landmarks = frame?.landmarks;
  if (!landmarks) return 'The models ran, but found nobody in the test picture.';
  for (const [joint, x, y] of DRAWN_JOINTS) {
    const missPx = Math.hypot(landmarks[joint].x - x, landmarks[joint].y - y);
    // Written so that NaN fails too.
    if (!(missPx <= MAX_MISS_PX)) return `The models put ${joint} ${missPx.toFixed(0)} px off.`;
  }
  return null;
}

/** Runs the bundled models on the test picture. It never rejects. */
export async function runSelfTest(
  load: () => Promise<TrackTestPicture>,
  signal: AbortSignal,
): Promise<SelfTest> {
  let stage = 'Loading the test';
  try {
    const track = await load();
    stage = 'Running the models';
    const timesMs: number[] = [];
    let frame = null;
    for (let index = 0; index < FRAMES; index++) {
      // On a phone the models hold the JavaScript thread, so taps get their turn in between.
      await new Promise((resolve) => setTimeout(resolve, 0));
      // The camera shares these models, and must have them to itself.
      if (signal.aborted) return { failure: 'The test was stopped.', frameMs: null };
      const startMs = performance.now();
      frame = await track(index * FRAME_GAP_MS);
      timesMs.push(performance.now() - startMs);
    }
    return { failure: judge(frame), frameMs: median(timesMs) };
  } catch (error) {
    return { failure: `${stage} failed: ${String(error)}`, frameMs: null };
  }
}
