import type { KeyValueStorage } from './session-store';

const TICK_MS = 1000;
export const READ_TIMEOUT_SEC = 15;

/**
 * Makes the waiting reads reject once storage has answered no read for `READ_TIMEOUT_SEC`, so that
 * a lost answer does not hold up every later call. It counts ticks, so that time in the background
 * is only one. A write is waited for however long it takes: it may still take effect.
 */
export function withReadTimeout(storage: KeyValueStorage): KeyValueStorage {
  const waiting = new Set<(error: Error) => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let ticksSinceAnswer = 0;

  function tick() {
    if (++ticksSinceAnswer < READ_TIMEOUT_SEC) return;
    for (const reject of waiting) reject(new Error('Storage does not answer.'));
  }

  function timed<Result>(read: Promise<Result>): Promise<Result> {
    let giveUp: (error: Error) => void;
    return new Promise<Result>((resolve, reject) => {
      waiting.add((giveUp = reject));
      timer ??= setInterval(tick, TICK_MS);
      read.then(resolve, reject);
    }).finally(() => {
      ticksSinceAnswer = 0;
      waiting.delete(giveUp);
      if (waiting.size > 0) return;
      clearInterval(timer);
      timer = undefined;
    });
  }

  return {
    ...storage,
    getItem: (key) => timed(storage.getItem(key)),
    getAllKeys: () => timed(storage.getAllKeys()),
  };
}
