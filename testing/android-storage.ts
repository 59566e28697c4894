import { memoryStorage } from '@/lib/storage/memory-storage';
import type { KeyValueStorage } from '@/lib/storage/session-store';

const MB = 1024 * 1024;
/** A larger value is written, but does not fit the cursor window that reads it back. */
const READABLE_BYTES = 2 * MB;

interface StorageCall {
  method: keyof KeyValueStorage;
  key?: string;
  bytes: number;
}

/** `fail` rejects and changes nothing; `fail-late` rejects after the call took effect. */
type Fault = 'fail' | 'fail-late' | undefined;

/** AsyncStorage with Android's size limits, a log of its calls, and faults on demand. */
export function androidStorage(initial: Iterable<[string, string]> = [], totalMb = 64) {
  const entries = new Map(initial);
  const memory = memoryStorage(entries);
  const bytesOf = (key: string) => Buffer.byteLength(entries.get(key) ?? '');
  let usedBytes = [...entries.keys()].reduce((sum, key) => sum + bytesOf(key), 0);

  const fake = {
    entries,
    calls: [] as StorageCall[],
    fault: (_call: StorageCall, _index: number): Fault => undefined,
    getItem: (key: string) =>
      run({ method: 'getItem', key, bytes: bytesOf(key) }, () => {
        if (bytesOf(key) > READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
        return memory.getItem(key);
      }),
    setItem: (key: string, value: string) =>
      run({ method: 'setItem', key, bytes: Buffer.byteLength(value) }, () => {
        const after = usedBytes - bytesOf(key) + Buffer.byteLength(value);
        if (after > totalMb * MB) throw new Error('database or disk is full');
        usedBytes = after;
        return memory.setItem(key, value);
      }),
    // One call an entry, so that a fault can stop it halfway, as in a browser or on iOS.
    async multiSet(pairs: [string, string][]) {
      if (pairs.length === 0) throw new Error('Expected array of key-value pairs');
      for (const [key, value] of pairs) await fake.setItem(key, value);
    },
    getAllKeys: () => run({ method: 'getAllKeys', bytes: 0 }, memory.getAllKeys),
    multiRemove: (keys: readonly string[]) =>
      run({ method: 'multiRemove', bytes: 0 }, () => {
        for (const key of keys) usedBytes -= bytesOf(key);
        return memory.multiRemove(keys);
      }),
  };

  async function run<Result>(call: StorageCall, effect: () => Promise<Result>) {
    const fault = fake.fault(call, fake.calls.push(call) - 1);
    if (fault === 'fail') throw new Error(`${call.method} failed`);
    const result = await effect();
    if (fault === 'fail-late') throw new Error(`${call.method} failed`);
    return result;
  }

  return fake;
}
