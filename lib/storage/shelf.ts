import { linesOf, parseDocument, printDocument } from './document';
import { asideKey, placeOf } from './keys';
import type { Codec } from './codec';
import { UnreadError, type StorageProblem } from './problems';
import type { KeyValueStorage } from './session-store';

/** Android cannot read back a value over about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;
/** A UTF-16 unit takes at most three bytes, so this many always fit. */
const SAFE_LENGTH = 300_000;

/** What one key holds. It can be written only through here, and so only after it was read. */
export interface Slot<Item> {
  items: Item[];
  exists: boolean;
  problem?: StorageProblem;
  /** Why `write` rejects, if the content could not be read or set aside. */
  lock?: unknown;
  write(items: readonly Item[]): Promise<void>;
}

export type Shelf = ReturnType<typeof createShelf>;

/** The text to store for these records. Throws if it could not be read back. */
export function valueOf<Item>(items: readonly Item[], codec: Codec<Item>): string {
  const text = printDocument(linesOf(items, codec), codec);
  if (text.length > SAFE_LENGTH && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new Error('The value is too large to store.');
  }
  return text;
}

const lockedSlot = <Item>(
  problem: StorageProblem,
  items: Item[] = [],
  lock: unknown = new UnreadError(problem),
): Slot<Item> => ({ items, exists: true, problem, lock, write: () => Promise.reject(lock) });

/** Reads and writes lists of records by key, without ever destroying what it cannot read. */
export function createShelf(storage: KeyValueStorage, report: (problem: StorageProblem) => void) {
  async function setAside(key: string, text: string) {
    let number = 0;
    for (let start = 0; start < text.length; start += SAFE_LENGTH) {
      const piece = text.slice(start, start + SAFE_LENGTH);
      let taken: string | null;
      do taken = await storage.getItem(asideKey(key, ++number));
      while (taken !== null && taken !== piece);
      await storage.setItem(asideKey(key, number), piece);
    }
  }

  async function read<Item>(key: string, codec: Codec<Item>): Promise<Slot<Item>> {
    const write = async (items: readonly Item[]) => storage.setItem(key, valueOf(items, codec));
    const text = await storage.getItem(key);
    if (text === null) return { items: [], exists: false, write };

    const { state, items } = parseDocument(text, codec);
    if (state === 'whole') return { items, exists: true, write };
    if (state === 'newer') return lockedSlot({ ...placeOf(key), fault: 'newer' });

    const problem = { ...placeOf(key), fault: 'damaged', rescued: items.length } as const;
    try {
      // Mended at once, so that the damage is found and reported only this one time.
      await setAside(key, text);
      await write(items);
      return { items, exists: true, problem, write };
    } catch (error) {
      return lockedSlot(problem, items, error);
    }
  }

  /** Never rejects. One call a key: on Android, one unreadable value fails a whole multiGet. */
  async function open<Item>(key: string, codec: Codec<Item>): Promise<Slot<Item>> {
    const slot = await read(key, codec).catch((cause) =>
      lockedSlot<Item>({ ...placeOf(key), fault: 'unreadable', cause }),
    );
    if (slot.problem) report(slot.problem);
    return slot;
  }

  /** Never rejects. */
  async function listKeys(): Promise<{ keys: readonly string[]; problem?: StorageProblem }> {
    try {
      return { keys: await storage.getAllKeys() };
    } catch (cause) {
      const problem = { part: 'sessions', fault: 'unreadable', cause } as const;
      report(problem);
      return { keys: [], problem };
    }
  }

  /** Those of `keys` that start with `prefix`, in order. */
  const openAll = <Item>(keys: readonly string[], prefix: string, codec: Codec<Item>) =>
    Promise.all(
      keys
        .filter((key) => key.startsWith(prefix))
        .sort()
        .map((key) => open(key, codec)),
    );

  return { open, listKeys, openAll };
}

export const itemsOf = <Item>(slots: readonly Slot<Item>[]): Item[] =>
  slots.flatMap(({ items }) => items);
