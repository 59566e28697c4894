import type { KeyValueStorage } from './session-store';

const TICK_MS = 1000;
const SILENT_TICKS = 4;
/** A call on many keys answers only at its end, and on iOS each key may be a file. */
const KEYS_PER_TICK = 100;

/** Storage did not answer. If the call was a write, it may still take effect. */
export class SilenceError extends Error {
  constructor() {
    super('Storage does not answer.');
  }
}

/**
 * Makes calls reject once storage has answered none for four seconds, and then after one, until it
 * answers again. A long queue keeps answering, and time in the background is one tick, so neither
 * is taken for silence. AsyncStorage runs calls in order, so a late write never undoes a newer one.
 */
export function givingUpOnSilence(storage: KeyValueStorage): KeyValueStorage {
  /** For each waiting call, what rejects it and after how many silent ticks. */
  const waiting = new Map<(error: Error) => void, number>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let silentTicks = 0;

  function tick() {
    silentTicks++;
    for (const [giveUp, patience] of waiting) {
      if (silentTicks >= patience) giveUp(new SilenceError());
    }
  }

  function watched<Result>(call: () => Promise<Result>, keys = 1): Promise<Result> {
    let giveUp: (error: Error) => void;
    return new Promise<Result>((resolve, reject) => {
      waiting.set((giveUp = reject), SILENT_TICKS + Math.floor(keys / KEYS_PER_TICK));
      timer ??= setInterval(tick, TICK_MS);
      call()
        .finally(() => (silentTicks = 0))
        .then(resolve, reject);
    }).finally(() => {
      waiting.delete(giveUp);
      if (waiting.size > 0) return;
      clearInterval(timer);
      timer = undefined;
    });
  }

  return {
    getItem: (key) => watched(() => storage.getItem(key)),
    setItem: (key, value) => watched(() => storage.setItem(key, value)),
    getAllKeys: () => watched(() => storage.getAllKeys()),
    multiSet: (entries) => watched(() => storage.multiSet(entries), entries.length),
    multiRemove: (keys) => watched(() => storage.multiRemove(keys), keys.length),
  };
}
