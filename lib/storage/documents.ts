// Reads and writes a list of records under a key, and never destroys what it cannot read.
import type { Codec } from './codec';
import { linesOf, parseDocument, printDocument, type Rows } from './document-text';
import { damagedCopyKey, placeOf } from './keys';
import { UnreadError, type StorageProblem } from './problems';
import type { KeyValueStorage } from './session-store';

/** Android cannot read back a value over about 2 MB. */
const MAX_VALUE_BYTES = 1_000_000;
/** A UTF-16 unit takes at most three bytes, so this many always fit. */
const SAFE_LENGTH = 300_000;

/** What one key holds. It can be written only through here, and so only after it was read. */
export interface OpenDocument<Item> {
  items: Item[];
  exists: boolean;
  problem?: StorageProblem;
  /** What a change rejects with, if the content could be neither read nor copied. */
  writeError?: unknown;
  write(items: readonly Item[]): Promise<void>;
  /** Keeps the stored format, whose rows may be shorter, so that it needs no room. */
  removeWhere(isRemoved: (item: Item) => boolean): Promise<void>;
}

export type Documents = ReturnType<typeof createDocuments>;

/** The text to store for these records. Throws if it could not be read back. */
export function valueOf<Item>(items: readonly Item[], codec: Codec<Item>): string {
  const text = printDocument(linesOf(items, codec), codec.format);
  if (text.length > SAFE_LENGTH && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new Error('The value is too large to store.');
  }
  return text;
}

function readOnly<Item>(
  problem: StorageProblem,
  items: Item[] = [],
  writeError: unknown = new UnreadError(problem),
): OpenDocument<Item> {
  const refuse = () => Promise.reject(writeError);
  return { items, exists: true, problem, writeError, write: refuse, removeWhere: refuse };
}

export function createDocuments(
  storage: KeyValueStorage,
  report: (problem: StorageProblem) => void,
) {
  async function copyDamagedText(key: string, text: string) {
    let number = 0;
    for (let start = 0; start < text.length; start += SAFE_LENGTH) {
      const piece = text.slice(start, start + SAFE_LENGTH);
      let taken: string | null;
      do taken = await storage.getItem(damagedCopyKey(key, ++number));
      while (taken !== null && taken !== piece);
      await storage.setItem(damagedCopyKey(key, number), piece);
    }
  }

  async function read<Item>(key: string, codec: Codec<Item>): Promise<OpenDocument<Item>> {
    const writable = (items: Item[], { format, rows }: Rows): OpenDocument<Item> => ({
      items,
      exists: true,
      write: async (next) => storage.setItem(key, valueOf(next, codec)),
      removeWhere(isRemoved) {
        const kept = rows.filter((_, index) => !isRemoved(items[index]));
        const lines = kept.map((row) => JSON.stringify(row));
        return storage.setItem(key, printDocument(lines, format));
      },
    });
    const inLatestFormat = (items: Item[]) =>
      writable(items, { format: codec.format, rows: items.map(codec.toRow) });

    const text = await storage.getItem(key);
    if (text === null) return { ...inLatestFormat([]), exists: false };

    const parsed = parseDocument(text, codec);
    const { items } = parsed;
    if (parsed.state === 'whole') return writable(items, parsed.stored);
    if (parsed.state === 'newer') return readOnly({ ...placeOf(key), fault: 'newer' });

    const problem = { ...placeOf(key), fault: 'damaged', rescued: items.length } as const;
    try {
      // Repaired at once, so that the damage is found and reported only this one time.
      await copyDamagedText(key, text);
      const repaired = inLatestFormat(items);
      await repaired.write(items);
      return { ...repaired, problem };
    } catch (error) {
      return readOnly(problem, items, error);
    }
  }

  /** Never rejects. One call a key: on Android, one unreadable value fails a whole multiGet. */
  async function open<Item>(key: string, codec: Codec<Item>): Promise<OpenDocument<Item>> {
    const document = await read(key, codec).catch((cause) =>
      readOnly<Item>({ ...placeOf(key), fault: 'unreadable', cause }),
    );
    if (document.problem) report(document.problem);
    return document;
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

export const itemsOf = <Item>(documents: readonly OpenDocument<Item>[]): Item[] =>
  documents.flatMap(({ items }) => items);
