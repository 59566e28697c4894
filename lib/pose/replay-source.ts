import type { PoseFrame } from './frame';
import { createListeners } from './listeners';
import type { PoseSource } from './source';

/** Plays recorded frames on timers, at their own pace. After a stop it goes on where it was. */
export function createReplaySource(frames: readonly PoseFrame[]): PoseSource {
  const { subscribe, emitFrame, emitStatus } = createListeners();
  let next = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function play() {
    if (next >= frames.length) return;
    const frame = frames[next++];
    // Rounding each time, not each gap, keeps a long replay from drifting.
    if (next < frames.length) {
      const gapMs = Math.round(frames[next].timestampMs) - Math.round(frame.timestampMs);
      timer = setTimeout(play, gapMs);
    }
    emitFrame(frame);
  }

  return {
    subscribe,
    start() {
      clearTimeout(timer);
      timer = setTimeout(play, 0);
      emitStatus('running');
    },
    stop() {
      clearTimeout(timer);
      emitStatus('stopped');
    },
  };
}
