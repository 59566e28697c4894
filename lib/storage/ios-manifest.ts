import { DRAFT_PREFIX, REPS_PREFIX } from './keys';
import type { KeyValueStorage } from './session-store';

/** `RCTInlineValueThreshold` in RNCAsyncStorage.mm. */
const LONGEST_INLINE_VALUE = 1024;

function padded(key: string, value: string): string {
  const ownFile = key.startsWith(REPS_PREFIX) || key.startsWith(DRAFT_PREFIX);
  return ownFile ? value.padEnd(LONGEST_INLINE_VALUE + 1) : value;
}

/**
 * On iOS, AsyncStorage keeps all short values in one manifest, which it reads at launch and
 * rewrites at each change. Trailing spaces give rep events and drafts files of their own, so that
 * a checkpoint during a set does not rewrite every rep of the past years.
 */
export function sparingIosManifest(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setItem: (key, value) => storage.setItem(key, padded(key, value)),
    multiSet: (entries) =>
      storage.multiSet(entries.map(([key, value]) => [key, padded(key, value)])),
  };
}
