import type { KeyValueStorage } from './session-store';

const TICK_MS = 1000;
const SILENT_TICKS = 4;

/**
 * Makes reads reject once storage has answered none for four seconds. A long queue of reads keeps
 * answering, and time in the background is one tick, so neither is taken for silence.
 */
export function givingUpOnSilence(storage: KeyValueStorage): KeyValueStorage {
  const waiting = new Set<(error: Error) => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let silentTicks = 0;

  function tick() {
    if (++silentTicks < SILENT_TICKS) return;
    for (const reject of waiting) reject(new Error('Storage does not answer.'));
  }

  function watched<Result>(read: () => Promise<Result>): Promise<Result> {
    let giveUp: (error: Error) => void;
    return new Promise<Result>((resolve, reject) => {
      waiting.add((giveUp = reject));
      timer ??= setInterval(tick, TICK_MS);
      read().then(resolve, reject);
    }).finally(() => {
      silentTicks = 0;
      waiting.delete(giveUp);
      if (waiting.size > 0) return;
      clearInterval(timer);
      timer = undefined;
    });
  }

  return {
    ...storage,
    getItem: (key) => watched(() => storage.getItem(key)),
    getAllKeys: () => watched(() => storage.getAllKeys()),
  };
}
