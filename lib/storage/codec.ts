import * as z from 'zod';
import { layoutOf, type RowLayout } from './row-layout';

/** Writes one type of record in its latest format, and reads it from that or any earlier one. */
export interface Codec<Item> {
  /** The format that is written, from 1. */
  format: number;
  toRow(item: Item): unknown;
  /** Undefined for a row that is not valid in that format. */
  fromRow(row: unknown, format: number): Item | undefined;
}

type Schema<Item> = z.ZodType<Item, Item>;

/** The codec of format 1. */
export function firstFormat<Item>(schema: Schema<Item>, layout = layoutOf(schema)): Codec<Item> {
  let compiled: Schema<Item> | undefined;
  return {
    format: 1,
    toRow: layout.pack,
    fromRow(row) {
      // A launch checks every session. Compiling halves the time of that in Hermes.
      compiled ??= z.compile(schema);
      const item = layout.unpack(row);
      return z.validate(compiled, item) ? item : undefined;
    },
  };
}

/** The codec of the format after `earlier`. An older row is checked as it was, then upgraded. */
export function nextFormat<Old, Item>(
  earlier: Codec<Old>,
  upgrade: (old: Old) => NoInfer<Item>,
  schema: Schema<Item>,
  layout?: RowLayout,
): Codec<Item> {
  const latest = firstFormat(schema, layout);
  return {
    format: earlier.format + 1,
    toRow: latest.toRow,
    fromRow(row, format) {
      if (format > earlier.format) return latest.fromRow(row, format);
      const old = earlier.fromRow(row, format);
      return old === undefined ? undefined : upgrade(old);
    },
  };
}

/** The item as a later read will give it. Throws on one that a later read would refuse. */
export function asStored<Item>(item: Item, codec: Codec<Item>): Item {
  const stored = codec.fromRow(JSON.parse(JSON.stringify(codec.toRow(item))), codec.format);
  if (stored === undefined) throw new Error('The record is not valid.');
  return stored;
}
