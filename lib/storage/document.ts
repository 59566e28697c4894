// A document is `{"format":2,"rows":[…]}` with one row a line, so that the rows before and after
// a break in the text can still be read.
import * as z from 'zod';
import type { Kind } from './kind';

const versioned = z.object({ format: z.int().min(1) });
const withRows = z.object({ rows: z.custom<unknown[]>(Array.isArray) });

interface Document<Item> {
  state: 'whole' | 'damaged' | 'newer';
  items: Item[];
  /** Counted from 1. */
  firstBadRow?: number;
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readRows<Item>(rows: unknown[], format: number, kind: Kind<Item>): Document<Item> {
  const read = rows.map((row) => kind.fromRow(row, format));
  const firstBadRow = read.indexOf(undefined) + 1;
  const items = read.filter((item) => item !== undefined);
  return firstBadRow ? { state: 'damaged', items, firstBadRow } : { state: 'whole', items };
}

/** The records of a document in any format up to the current one. */
export function readDocument<Item>(json: unknown, kind: Kind<Item>): Document<Item> {
  const format = versioned.safeParse(json).data?.format;
  if (format && format > kind.format) return { state: 'newer', items: [] };
  if (!format || !z.validate(withRows, json)) return { state: 'damaged', items: [] };
  return readRows(json.rows, format, kind);
}

/** As `readDocument`, and rescues the whole lines of broken text. */
export function parseDocument<Item>(text: string, kind: Kind<Item>): Document<Item> {
  const document = readDocument(parseJson(text), kind);
  if (document.state !== 'damaged' || document.items.length > 0) return document;
  if (Number(/^\{"format":(\d+)/.exec(text)?.[1]) > kind.format)
    return { state: 'newer', items: [] };

  // The heading cannot be trusted, so the format is the latest one that the rows fit.
  const rows = text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
  let items: Item[] = [];
  for (let format = kind.format; format > 0 && items.length === 0; format--) {
    items = readRows(rows, format, kind).items;
  }
  return { state: 'damaged', items };
}

export function printDocument<Item>(items: readonly Item[], kind: Kind<Item>): string {
  const lines = items.map((item) => JSON.stringify(kind.toRow(item)));
  return `{"format":${kind.format},"rows":[\n${lines.join(',\n')}\n]}`;
}
