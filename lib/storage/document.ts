// Every stored value is `{"format":1,"rows":[…]}` with one row a line, so that the rows before
// and after a break in the text can still be read.
import * as z from 'zod';
import type { RowCodec } from './rows';

const FORMAT = 1;
const MAX_VALUE_BYTES = 1_000_000;

const versioned = z.object({ format: z.number() });
const current = z.object({ format: z.literal(FORMAT), rows: z.array(z.unknown()) });

type ParsedDocument<Item> = { state: 'whole' | 'damaged'; items: Item[] } | { state: 'newer' };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function formatOf(json: unknown, text: string): number {
  return versioned.safeParse(json).data?.format ?? Number(/^\{"format":(\d+)/.exec(text)?.[1]);
}

export function parseDocument<Item>(text: string, codec: RowCodec<Item>): ParsedDocument<Item> {
  const json = parseJson(text);
  const intactRows = current.safeParse(json).data?.rows;
  if (!intactRows && formatOf(json, text) > FORMAT) return { state: 'newer' };

  const rows = intactRows ?? text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
  const items = rows.map(codec.decode).filter((item) => item !== undefined);
  return { state: items.length === intactRows?.length ? 'whole' : 'damaged', items };
}

function isTooLarge(text: string): boolean {
  // A UTF-16 unit takes at most three bytes, which spares most values the encoding.
  if (text.length * 3 <= MAX_VALUE_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_VALUE_BYTES;
}

export function printDocument<Item>(items: readonly Item[], codec: RowCodec<Item>): string {
  const lines = items.map((item) => JSON.stringify(codec.encode(item)));
  const text = `{"format":${FORMAT},"rows":[\n${lines.join(',\n')}\n]}`;
  if (isTooLarge(text)) throw new Error('The value is too large to store.');
  return text;
}

/** The item as a later read will give it. Throws on one that a later read would refuse. */
export function asStored<Item>(item: Item, codec: RowCodec<Item>): Item {
  const stored = codec.decode(JSON.parse(JSON.stringify(codec.encode(item))));
  if (stored === undefined) throw new Error('The record is not valid.');
  return stored;
}
