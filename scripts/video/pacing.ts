import type { Image } from '@/lib/pose/tracker/image';

/** Many videos end on the last rep's top, where a person would stay a moment. */
const HOLD_MS = 500;
const HOLD_STEP_MS = 1000 / 30;
/** Containers round timestamps, so a frame may be due a little after its stated time. */
const ROUNDING_MS = 1;

type Images = AsyncIterable<Image> | Iterable<Image>;

export async function* holdLastFrame(images: Images) {
  let last: Image | undefined;
  for await (last of images) yield last;
  for (let heldMs = HOLD_STEP_MS; last && heldMs < HOLD_MS + ROUNDING_MS; heldMs += HOLD_STEP_MS) {
    yield { ...last, timestampMs: last.timestampMs + heldMs };
  }
}

/** Drops frames as a device does that needs `nextIntervalMs()` for each. */
export async function* dropFrames(images: Images, nextIntervalMs: () => number) {
  let dueMs = -Infinity;
  for await (const image of images) {
    if (image.timestampMs < dueMs - ROUNDING_MS) continue;
    const intervalMs = nextIntervalMs();
    // Keep to the schedule, unless the source fell a whole interval behind it.
    dueMs = (image.timestampMs - dueMs < intervalMs ? dueMs : image.timestampMs) + intervalMs;
    yield image;
  }
}
