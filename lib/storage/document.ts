// A document is `{"format":2,"rows":[…]}` with one row a line, so that the rows before and after
// a break in the text can still be read.
import * as z from 'zod';
import type { Codec } from './codec';

const versioned = z.object({ format: z.int().min(1) });
const withRows = z.object({ rows: z.custom<unknown[]>(Array.isArray) });

interface Document<Item> {
  state: 'whole' | 'damaged' | 'newer';
  items: Item[];
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A document's rows, not yet checked, if its format is the current one or an older one. */
export function rowsOf(json: unknown, codec: Codec<unknown>) {
  const format = versioned.safeParse(json).data?.format;
  if (format && format > codec.format) return 'newer';
  return format && z.validate(withRows, json) ? { format, rows: json.rows } : 'damaged';
}

const validItems = <Item>(rows: unknown[], format: number, codec: Codec<Item>): Item[] =>
  rows.map((row) => codec.fromRow(row, format)).filter((item) => item !== undefined);

/** The records of a document. Of broken text, it rescues the whole lines. */
export function parseDocument<Item>(text: string, codec: Codec<Item>): Document<Item> {
  const found = rowsOf(parseJson(text), codec);
  if (typeof found === 'object') {
    const items = validItems(found.rows, found.format, codec);
    if (items.length === found.rows.length) return { state: 'whole', items };
    if (items.length > 0) return { state: 'damaged', items };
  }
  if (found === 'newer' || Number(/^\{"format":(\d+)/.exec(text)?.[1]) > codec.format) {
    return { state: 'newer', items: [] };
  }

  // The heading cannot be trusted, so the format is the latest one that the rows fit.
  const rows = text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
  let items: Item[] = [];
  for (let format = codec.format; format > 0 && items.length === 0; format--) {
    items = validItems(rows, format, codec);
  }
  return { state: 'damaged', items };
}

export const linesOf = <Item>(items: readonly Item[], codec: Codec<Item>): string[] =>
  items.map((item) => JSON.stringify(codec.toRow(item)));

export const printDocument = (lines: readonly string[], { format }: Codec<unknown>): string =>
  `{"format":${format},"rows":[\n${lines.join(',\n')}\n]}`;
