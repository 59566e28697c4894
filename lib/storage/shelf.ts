import { parseDocument, printDocument } from './document';
import { asideKey } from './keys';
import type { RowCodec } from './rows';
import type { KeyValueStorage, StorageProblem } from './session-store';

/** In UTF-16 units, of at most three bytes each. */
const ASIDE_PIECE_LENGTH = 300_000;

/** What one key holds. It can be written only through here, and so only after it was read. */
export interface Slot<Item> {
  items: Item[];
  exists: boolean;
  /** Its content could not be read or set aside, so `write` rejects. */
  locked: boolean;
  write(items: readonly Item[]): Promise<void>;
}

export type Shelf = ReturnType<typeof createShelf>;

const lockedSlot = <Item>(items: Item[]): Slot<Item> => ({
  items,
  exists: true,
  locked: true,
  write: () => Promise.reject(new Error('A key that could not be read is not written over.')),
});

/** Reads and writes lists of records by key, without ever destroying what it cannot read. */
export function createShelf(storage: KeyValueStorage, report: (problem: StorageProblem) => void) {
  async function setAside(key: string, text: string) {
    let number = 0;
    for (let start = 0; start < text.length; start += ASIDE_PIECE_LENGTH) {
      const piece = text.slice(start, start + ASIDE_PIECE_LENGTH);
      let taken: string | null;
      do taken = await storage.getItem(asideKey(key, ++number));
      while (taken !== null && taken !== piece);
      await storage.setItem(asideKey(key, number), piece);
    }
  }

  async function open<Item>(key: string, codec: RowCodec<Item>): Promise<Slot<Item>> {
    const write = async (items: readonly Item[]) =>
      storage.setItem(key, printDocument(items, codec));
    let items: Item[] = [];
    try {
      const text = await storage.getItem(key);
      if (text === null) return { items, exists: false, locked: false, write };

      const document = parseDocument(text, codec);
      if (document.state === 'newer') {
        report('newer');
        return lockedSlot(items);
      }
      items = document.items;
      if (document.state === 'damaged') {
        // Mended at once, so that the damage is found and reported only this one time.
        await setAside(key, text);
        await write(items);
        report('damaged');
      }
      return { items, exists: true, locked: false, write };
    } catch {
      report('unreadable');
      return lockedSlot(items);
    }
  }

  /** The records of every key that starts with `prefix`, in the order of their keys. */
  async function readAll<Item>(prefix: string, codec: RowCodec<Item>): Promise<Item[]> {
    const keys = await storage.getAllKeys().catch(() => {
      report('unreadable');
      return [];
    });
    // One call a key: on Android, one unreadable value fails a whole multiGet.
    const slots = await Promise.all(
      keys
        .filter((key) => key.startsWith(prefix))
        .sort()
        .map((key) => open(key, codec)),
    );
    return slots.flatMap(({ items }) => items);
  }

  return { open, readAll };
}
