// A document is `{"format":3,"rows":[…]}` with one row a line, so that the rows before and after
// a break in the text can still be read.
import * as z from 'zod';
import type { Codec } from './codec';

const versioned = z.object({ format: z.int().min(1) });
const withRows = z.object({ rows: z.custom<unknown[]>(Array.isArray) });

/** Rows as they are stored, not yet checked or upgraded. */
export interface Rows {
  format: number;
  rows: readonly unknown[];
}

type ParsedDocument<Item> = { items: Item[] } & (
  { state: 'whole'; stored: Rows } | { state: 'damaged' | 'newer' }
);

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A document's rows, if its format is the current one or an older one. */
export function rowsOf(json: unknown, codec: Codec<unknown>): Rows | 'newer' | 'damaged' {
  const format = versioned.safeParse(json).data?.format;
  if (format && format > codec.format) return 'newer';
  return format && z.validate(withRows, json) ? { format, rows: json.rows } : 'damaged';
}

const validItems = <Item>({ rows, format }: Rows, codec: Codec<Item>): Item[] =>
  rows.map((row) => codec.fromRow(row, format)).filter((item) => item !== undefined);

/** The records of a document. Of broken text, it rescues the whole lines. */
export function parseDocument<Item>(text: string, codec: Codec<Item>): ParsedDocument<Item> {
  const stored = rowsOf(parseJson(text), codec);
  if (typeof stored === 'object') {
    const items = validItems(stored, codec);
    if (items.length === stored.rows.length) return { state: 'whole', items, stored };
    if (items.length > 0) return { state: 'damaged', items };
  }
  if (stored === 'newer' || Number(/^\{"format":(\d+)/.exec(text)?.[1]) > codec.format) {
    return { state: 'newer', items: [] };
  }

  // The heading cannot be trusted, so the format is the one that most rows fit.
  const rows = text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
  let items: Item[] = [];
  for (let format = codec.format; format > 0; format--) {
    const fitting = validItems({ rows, format }, codec);
    if (fitting.length > items.length) items = fitting;
  }
  return { state: 'damaged', items };
}

export const linesOf = <Item>(items: readonly Item[], codec: Codec<Item>): string[] =>
  items.map((item) => JSON.stringify(codec.toRow(item)));

export const printDocument = (lines: readonly string[], format: number): string =>
  `{"format":${format},"rows":[\n${lines.join(',\n')}\n]}`;
